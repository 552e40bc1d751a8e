import { isIntraday } from '@ovc/shared'
import { formatCompact, MISSING } from '@/src/utils/format'
import { formatMarketClock, formatMarketDate, formatMarketTime } from '@/src/utils/formatDates'
import { gapsOf } from './candleCoverage'
import { nearestLevel, priceFormat } from './studies'

const ROW_HEIGHT = 18
// The title, five figures and the padding.
const FIXED_ROWS = 7
const WIDTHS = { plain: 176, foldedPrices: 230, foldedBands: 280 }
const PRICES = ['open', 'high', 'low', 'close']

export function candleTime(time, interval) {
  if (isIntraday(interval)) return formatMarketTime(time)
  return (interval === '1W' ? 'Week of ' : '') + formatMarketDate(time)
}

export const briefCandleTime = (time, interval) =>
  isIntraday(interval)
    ? `${formatMarketDate(time, 'MMM d')} ${formatMarketClock(time)} ET`
    : formatMarketDate(time)

function priceRows(columns, index, format, folded) {
  const [open, high, low, close] = PRICES.map((name) => format(columns[name][index]))
  const tone = columns.close[index] >= columns.open[index] ? 'call' : 'put'
  if (folded) {
    return [
      { label: 'Open / Close', value: `${open} / ${close}`, tone },
      { label: 'High / Low', value: `${high} / ${low}` },
    ]
  }
  const volume = columns.volume[index]
  return [
    { label: 'Open', value: open },
    { label: 'High', value: high },
    { label: 'Low', value: low },
    { label: 'Close', value: close, tone },
    { label: 'Volume', value: volume > 0 ? formatCompact(volume) : MISSING },
  ]
}

function studyRows({ short, label, shape, lines }, { columns, studies, format, folded }, index) {
  if (shape === 'levels') {
    const level = nearestLevel(lines, index, columns.close[index])
    const hasTwin = studies.filter((other) => other.short === short).length > 1
    return level ? [{ label: `${hasTwin ? label : short} ${level.name}`, value: format(level.value) }] : []
  }
  const figures = lines.map(({ values }) => format(values[index]))
  if (folded || lines.length === 1) return [{ label, value: figures.join(' / ') }]
  return lines.map(({ name }, line) => ({ label: `${label} ${name}`, value: figures[line] }))
}

/** A Plot's `tooltipAt` and `tooltipWidth`. In a short, wide chart, rows fold into fewer and longer ones. */
export function candleTooltip(columns, studies, { width, height }) {
  const format = priceFormat(columns)
  const listed = studies.filter(({ lack }) => !lack)
  const bands = listed.filter(({ shape }) => shape === 'band').length
  const spareRows = height / ROW_HEIGHT - FIXED_ROWS - listed.length
  const foldBands = bands > 0 && spareRows < 2 * bands
  const foldPrices = spareRows < 0 && width >= WIDTHS.foldedPrices
  const gaps = gapsOf(columns)
  const narrow = width < WIDTHS.plain

  const tooltipAt = (index) => ({
    title: (narrow ? briefCandleTime : candleTime)(columns.times[index], columns.interval),
    rows: [
      ...priceRows(columns, index, format, foldPrices),
      ...listed.flatMap((study) => studyRows(study, { columns, studies, format, folded: foldBands }, index)),
      ...(gaps.has(index) ? [{ label: 'Gap before', value: gaps.get(index), tone: 'warning' }] : []),
    ],
  })
  return {
    tooltipAt,
    tooltipWidth: foldBands ? WIDTHS.foldedBands : foldPrices ? WIDTHS.foldedPrices : WIDTHS.plain,
  }
}
