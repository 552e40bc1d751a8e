// What leaves the app when a chart is shared.
import { counted, isIndex, settlementOf } from '@ovc/shared'
import { formatAsOf } from '@/src/components/common/feedWords'
import { formatDate } from '@/src/utils/formatDates'
import { MEASURES } from './measures'

function sumWords({ from, through, series }) {
  const span =
    through === 'all'
      ? 'All expiries'
      : `${from === through ? 'Both roots of' : 'Through'} ${formatDate(through, 'EEE, MMM d, yyyy')}`
  return `${span} · ${counted(series.length, 'series', 'series')}`
}

function seriesWords({ symbol, root, expiry }) {
  const named = root !== symbol || isIndex(symbol) ? ` · ${root} ${settlementOf(root).toUpperCase()}` : ''
  return `Expires ${formatDate(expiry, 'EEE, MMM d, yyyy')}${named}`
}

/** The words that make a picture stand on its own. */
export function pictureCaptions({ reply, isSum }) {
  const { symbol, source, time, hasClockTime, oiDate, volumeDate } = reply
  const dates = [volumeDate && `Volume ${formatDate(volumeDate)}`, oiDate && `OI ${formatDate(oiDate)}`]
  const asOf = time && `as of ${formatAsOf({ time, hasClockTime }, { seconds: false })}`
  return {
    symbol,
    expiry: isSum ? sumWords(reply) : seriesWords(reply),
    feed: [source === 'simulated' ? 'Simulated feed: not real prices' : 'Real feed', asOf]
      .filter(Boolean)
      .join(' · '),
    dates: dates.filter(Boolean).join(' · '),
  }
}

/** SPX-2023-09-15-oi-2023-08-18, with "simulated" in front when it is. */
export function fileNameOf({ reply, isSum }) {
  const subject = isSum ? [reply.symbol, 'through', reply.through] : [reply.root, reply.expiry]
  return [reply.source === 'simulated' && 'simulated', ...subject, 'oi', reply.oiDate]
    .filter(Boolean)
    .join('-')
}

/** A row for every strike, with every measure. An unknown figure is an empty cell. */
export function strikesCsv(view) {
  const { reply, isSum, strikes } = view
  const about = {
    symbol: reply.symbol,
    ...(isSum
      ? { firstExpiry: reply.series[0]?.expiry, lastExpiry: reply.series.at(-1)?.expiry }
      : { root: reply.root, expiry: reply.expiry }),
    feed: reply.source,
    volumeDate: reply.volumeDate,
    oiDate: reply.oiDate,
    previousOiDate: reply.previousOiDate,
  }
  const columns = Object.entries(MEASURES).flatMap(([key, { field }]) => [
    { name: `call${field}`, values: view.sides(key).calls },
    { name: `put${field}`, values: view.sides(key).puts },
  ])
  const whole = (value) => (Number.isFinite(value) ? Math.round(value) : null)
  // No cell is free text, so none needs quoting.
  return [
    ['strike', ...columns.map(({ name }) => name), ...Object.keys(about)],
    ...strikes.map((strike, index) => [
      strike,
      ...columns.map(({ values }) => whole(values[index])),
      ...Object.values(about),
    ]),
  ]
    .map((cells) => `${cells.join(',')}\r\n`)
    .join('')
}

/** The path and query that open this view again. */
export function viewPath({ view: { reply, isSum }, window, strike, metric, style, painCurve }) {
  const ends = [window.from, window.to].map((end) => Number(end.toFixed(3)))
  const params = {
    feed: reply.source,
    tab: 'volume',
    ...(isSum ? { from: reply.from, through: reply.through } : { expiry: reply.expiry, root: reply.root }),
    date: reply.date,
    metric,
    style,
    curve: painCurve ? 'on' : 'off',
    range: ends.join('-'),
    strike: strike >= window.from && strike <= window.to ? strike : null,
  }
  const query = new URLSearchParams(Object.entries(params).filter(([, value]) => value))
  return `/symbol/${encodeURIComponent(reply.symbol)}?${query}`
}
