// Rules over a symbol's live series, which come in order of settlement.
import { compareSeries, defaultSeriesOn, expiryCycle, isAdjustedRoot } from '@ovc/shared'

export const EXPIRY_FILTERS = [
  { value: 'all', label: 'All', cycles: ['weekly', 'monthly', 'quarterly', 'LEAPS'] },
  { value: 'weekly', label: 'Weekly', cycles: ['weekly'] },
  { value: 'monthly', label: 'Monthly', cycles: ['monthly', 'quarterly'] },
  { value: 'leaps', label: 'LEAPS', cycles: ['LEAPS'] },
]

export const isSameSeries = (a, b) => a?.root === b?.root && a?.expiry === b?.expiry

export function filterSeries(list, filter, time) {
  const { cycles } = EXPIRY_FILTERS.find(({ value }) => value === filter)
  return list.filter((series) => cycles.includes(expiryCycle(series, time)))
}

/** The series that the arrows stop at. Adjusted ones count only where a symbol has no others. */
export function standardSeries(list) {
  const standard = list.filter(({ root }) => !isAdjustedRoot(root))
  return standard.length > 0 ? standard : list
}

/**
 * The series to show for a `wanted` date and optional root. When that is not live, `missing` is set and
 * the next live series stands in, or the last if there is no next.
 */
export function resolveSeries(list, wanted) {
  const standard = standardSeries(list)
  if (!wanted) return { series: standard[0], missing: false }
  const exact = wanted.root
    ? list.find((series) => isSameSeries(series, wanted))
    : defaultSeriesOn(list, wanted.expiry)
  if (exact) return { series: exact, missing: false }
  return { series: standard.find(({ expiry }) => expiry >= wanted.expiry) ?? standard.at(-1), missing: true }
}

/** Up to `count` stops after `series` (direction 1) or before it (-1), nearest first. It need not be a stop itself. */
export function neighbours(stops, series, direction, count = 1) {
  const beyond = stops.filter((stop) => compareSeries(stop, series) * direction > 0)
  return (direction > 0 ? beyond : beyond.reverse()).slice(0, count)
}
