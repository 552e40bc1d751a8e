import {
  counted,
  daysToExpiry,
  expiryTag,
  isAdjustedRoot,
  isIndex,
  isSameSeries,
  seriesToAdd,
  settlementOf,
  standardSeries,
  underlyingOfRoot,
} from '@ovc/shared'
import { formatDate } from '@/src/utils/formatDates'

/** 'SPXW PM' for an index, an adjusted root or a date with two series; else null. */
export function rootLabel({ root, expiry }, list) {
  const isTold =
    isIndex(underlyingOfRoot(root)) ||
    isAdjustedRoot(root) ||
    list.some((other) => other.expiry === expiry && other.root !== root)
  return isTold ? `${root} ${settlementOf(root).toUpperCase()}` : null
}

/** 'As of Jul 22' for a series that newer data has left behind; else null. */
export const oldSeriesLabel = ({ isOld, volumeDate }) =>
  isOld ? `As of ${formatDate(volumeDate, 'MMM d')}` : null

export const timeLeftLabel = (series, time) =>
  `${series.expired ? 'Expired' : counted(daysToExpiry(series, time), 'day')} · ${expiryTag(series, time)}`

export const countedSeries = (count) => counted(count, 'series', 'series')

function placeLabel(series, list, stops) {
  for (const among of [stops, standardSeries(list)]) {
    const index = among.findIndex((stop) => isSameSeries(stop, series))
    if (index >= 0) return `${index + 1} of ${among.length}`
  }
  return 'adjusted'
}

export function seriesTitle({ series, list, from, through }, isNarrow = false) {
  const dateOf = (date) => formatDate(date, isNarrow ? 'MMM d ’yy' : 'EEE, MMM d, yyyy')
  if (!through) return [dateOf(series.expiry), rootLabel(series, list)].filter(Boolean).join(' · ')
  if (through === 'all') return from ? `From ${dateOf(from)}` : 'All expiries'
  return from === through ? `${dateOf(through)} · both roots` : `Through ${dateOf(through)}`
}

export function seriesDetail({ series, list, stops, time, from, through }) {
  const isLoaded = list.length > 0
  if (!through) {
    return [timeLeftLabel(series, time), isLoaded && placeLabel(series, list, stops)]
      .filter(Boolean)
      .join(' · ')
  }
  if (!isLoaded) return 'Added by strike'
  const added = seriesToAdd(list, { from, through })
  return from === through
    ? added.map(({ root }) => root).join(' + ')
    : `${countedSeries(added.length)} from ${formatDate(added[0].expiry, 'MMM d')}`
}
