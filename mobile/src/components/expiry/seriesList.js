// Rules over a symbol's series on one day, which come in order of settlement.
// A view is `{ series, from, through }`: one series or, with `through`, the sum of several.
import {
  compareSeries,
  daysBetween,
  defaultSeriesOn,
  expiryCycle,
  groupBy,
  isSameSeries,
  seriesToAdd,
  settlementOf,
  standardSeries,
} from '@ovc/shared'

export const EXPIRY_FILTERS = [
  { value: 'all', label: 'All', cycles: ['weekly', 'monthly', 'quarterly', 'LEAPS'] },
  { value: 'weekly', label: 'Weekly', cycles: ['weekly'] },
  { value: 'monthly', label: 'Monthly', cycles: ['monthly', 'quarterly'] },
  { value: 'leaps', label: 'LEAPS', cycles: ['LEAPS'] },
]

export const identify = ({ root, expiry }) => ({ root, expiry })

export function filterSeries(list, filter, time) {
  if (filter === 'all') return list
  const { cycles } = EXPIRY_FILTERS.find(({ value }) => value === filter)
  return list.filter((series) => cycles.includes(expiryCycle(series, time)))
}

/** The series that the arrows stop at, and the filter in force. One that matches nothing gives way to 'all'. */
export function stopsOf(list, filter, time) {
  const standard = standardSeries(list)
  const stops = filterSeries(standard, filter, time)
  return stops.length > 0 ? { stops, filter } : { stops: standard, filter: 'all' }
}

/** The series that `date` probably lists, from another day's list, with none of that day's figures. */
export function guessSeries(otherList, date, wanted) {
  const outlasting = otherList.filter(({ expiry }) => !date || expiry >= date)
  const wasLive = date && wanted?.root && wanted.expiry >= date && !(outlasting[0]?.expiry <= wanted.expiry)
  const guessed = wasLive ? [wanted, ...outlasting] : outlasting
  return (guessed.length > 0 ? guessed : otherList).map(({ root, expiry }) => ({
    root,
    expiry,
    settlement: settlementOf(root),
  }))
}

/**
 * The series to show for a `wanted` date and optional root, or for the date that it should be `near`. When a date
 * is not listed, `isMissing` is set and the next series stands in, or the last if there is no next.
 */
export function resolveSeries(list, wanted) {
  if (!wanted || list.length === 0) return { series: standardSeries(list)[0], isMissing: false }
  if (wanted.near) {
    const standard = standardSeries(list)
    const distance = ({ expiry }) => Math.abs(daysBetween(wanted.near, expiry))
    const { expiry } = standard.reduce((best, series) => (distance(series) < distance(best) ? series : best))
    return { series: defaultSeriesOn(standard, expiry), isMissing: false }
  }
  const exact = wanted.root
    ? list.find((series) => isSameSeries(series, wanted))
    : defaultSeriesOn(list, wanted.expiry)
  if (exact) return { series: exact, isMissing: false }
  const standard = standardSeries(list)
  return {
    series: standard.find(({ expiry }) => expiry >= wanted.expiry) ?? standard.at(-1),
    isMissing: true,
  }
}

/** The view for a choice. A sum with no series left in it gives way to one series. */
export function resolveView(list, { wanted, from = null, through = null }) {
  const adds = through && seriesToAdd(list, { from, through }).length > 0
  return { ...resolveSeries(list, wanted), from: adds ? from : null, through: adds ? through : null }
}

/** The dates that have series to add, each with them: `[[expiry, series]]`. */
export const addableByDate = (list) => [...groupBy(seriesToAdd(list, {}), ({ expiry }) => expiry)]

function sumsBeyond(stops, { from, through }, direction) {
  const byDate = addableByDate(stops)
  const last = through === 'all' ? byDate.at(-1)?.[0] : through
  const isOneDate = from === through
  return byDate
    .filter(([expiry]) => (direction > 0 ? expiry > last : expiry < last))
    .filter(([expiry, onDate]) => (isOneDate ? onDate.length > 1 : !from || expiry >= from))
    .map(([expiry, onDate]) => ({ series: onDate.at(-1), from: isOneDate ? expiry : from, through: expiry }))
}

/**
 * Up to `count` views after `view` (direction 1) or before it (-1), nearest first. It need not be a stop itself.
 * A sum moves its last date, and both roots of a date move to the next date that has two.
 */
export function neighbourViews(stops, view, direction, count = 1) {
  const beyond = view.through
    ? sumsBeyond(stops, view, direction)
    : stops.filter((stop) => compareSeries(stop, view.series) * direction > 0).map((series) => ({ series }))
  return (direction > 0 ? beyond : beyond.reverse()).slice(0, count).map((next) => ({ ...view, ...next }))
}
