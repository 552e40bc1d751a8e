// A series is a root plus an expiry date: `{ root, expiry }`.
import { marketClose, marketOpen, tradingDayOnOrBefore } from '../market/calendar.js'
import { dateParts, DAY, daysBetween, makeDate, nthWeekday, WEEKDAY } from '../market/dates.js'
import { newYorkDate } from '../market/newYork.js'
import { isAdjustedRoot, settlementOf } from '../market/symbols.js'

export const YEAR = 365 * DAY

export const seriesKey = ({ root, expiry }) => `${root} ${expiry}`

export const isSameSeries = (a, b) => a?.root === b?.root && a?.expiry === b?.expiry

export const settlementTime = ({ root, expiry }) =>
  settlementOf(root) === 'am' ? marketOpen(expiry) : marketClose(expiry)

export const isExpired = (series, pricedAt) => settlementTime(series) <= pricedAt
export const yearsToExpiry = (series, pricedAt) => (settlementTime(series) - pricedAt) / YEAR
export const daysToExpiry = ({ expiry }, time) => daysBetween(newYorkDate(time), expiry)

const compareText = (a, b) => (a < b ? -1 : Number(a > b))

/** Order of settlement; a standard root comes before its adjusted ones. */
export const compareSeries = (a, b) =>
  compareText(a.expiry, b.expiry) ||
  compareText(settlementOf(a.root), settlementOf(b.root)) ||
  compareText(a.root, b.root)

/** The series without the adjusted ones, which count only where a symbol has no others. */
export function standardSeries(seriesList) {
  const standard = seriesList.filter(({ root }) => !isAdjustedRoot(root))
  return standard.length > 0 ? standard : seriesList
}

/** The series that a sum by strike takes in. An adjusted root's strikes mean something else, so it stays out. */
export const seriesToAdd = (seriesList, { from, through }) =>
  seriesList.filter(
    ({ root, expiry }) =>
      !isAdjustedRoot(root) &&
      (!from || expiry >= from) &&
      (!through || through === 'all' || expiry <= through),
  )

/** The series that a date means when no root is named: standard before adjusted, PM before AM. */
export function defaultSeriesOn(seriesList, expiry) {
  const rank = ({ root }) => 2 * isAdjustedRoot(root) + (settlementOf(root) === 'am')
  return seriesList.filter((series) => series.expiry === expiry).sort((a, b) => rank(a) - rank(b))[0] ?? null
}

export const monthlyExpiry = (year, month) => tradingDayOnOrBefore(nthWeekday(year, month, WEEKDAY.friday, 3))
export const lastTradingDayOf = (year, month) => tradingDayOnOrBefore(makeDate(year, month + 1, 0))

/** 'LEAPS', 'monthly', 'quarterly' or 'weekly', as seen at `time`. */
export function expiryCycle({ root, expiry }, time) {
  const [thisYear, thisMonth, today] = dateParts(newYorkDate(time))
  if (expiry > makeDate(thisYear + 1, thisMonth, today)) return 'LEAPS'
  if (root === 'VIX') return 'monthly'
  if (root === 'VIXW') return 'weekly'
  const [year, month] = dateParts(expiry)
  if (expiry === monthlyExpiry(year, month)) return 'monthly'
  return month % 3 === 0 && expiry === lastTradingDayOf(year, month) ? 'quarterly' : 'weekly'
}

export const expiryTag = (series, time) =>
  daysToExpiry(series, time) === 0 ? '0DTE' : expiryCycle(series, time)
