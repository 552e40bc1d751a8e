import { counted, daysToExpiry, expiryTag, isAdjustedRoot } from '@ovc/shared'
import { formatDate } from '@/src/utils/formatDates'
import { isSameSeries, standardSeries } from './seriesList'

/** 'SPXW PM' where a date has two series or the root is adjusted; else null. */
export function rootLabel(series, list) {
  const shared = list.some(({ root, expiry }) => expiry === series.expiry && root !== series.root)
  return shared || isAdjustedRoot(series.root) ? `${series.root} ${series.settlement.toUpperCase()}` : null
}

export const timeLeftLabel = (series, time) =>
  `${counted(daysToExpiry(series, time), 'day')} · ${expiryTag(series, time)}`

function placeLabel(series, list, stops) {
  for (const among of [stops, standardSeries(list)]) {
    const index = among.findIndex((stop) => isSameSeries(stop, series))
    if (index >= 0) return `${index + 1} of ${among.length}`
  }
  return 'adjusted'
}

export const seriesTitle = ({ series, list }) =>
  [formatDate(series.expiry, 'EEE, MMM d, yyyy'), rootLabel(series, list)].filter(Boolean).join(' · ')

export const seriesDetail = ({ series, list, stops, time }) =>
  `${timeLeftLabel(series, time)} · ${placeLabel(series, list, stops)}`
