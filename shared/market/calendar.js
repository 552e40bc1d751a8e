import { addDays, lastWeekday, makeDate, nthWeekday, WEEKDAY, weekdayOf } from './dates.js'
import { newYorkDate, newYorkInstant, newYorkMinutes } from './newYork.js'

const { sunday, monday, thursday, saturday } = WEEKDAY
const PRE_MARKET_START = 4 * 60
const OI_PUBLISHED = 6 * 60 + 30
const OPEN = 9 * 60 + 30
const CLOSE = 16 * 60
const EARLY_CLOSE = 13 * 60
const NIGHT_START = 20 * 60 + 15
// Days of mourning and Hurricane Sandy, which no rule predicts.
const SPECIAL_CLOSURES = ['2007-01-02', '2012-10-29', '2012-10-30', '2018-12-05', '2025-01-09']
const years = new Map()

// Gauss's Easter algorithm, with its constants for 1900 to 2099.
function easter(year) {
  const moon = (19 * (year % 19) + 24) % 30
  const toSunday = (2 * (year % 4) + 4 * (year % 7) + 6 * moon + 5) % 7
  const weekEarly = toSunday === 6 && (moon === 29 || (moon === 28 && year % 19 > 10))
  return makeDate(year, 3, 22 + moon + toSunday - (weekEarly ? 7 : 0))
}

const observed = (date) => addDays(date, { [saturday]: -1, [sunday]: 1 }[weekdayOf(date)] ?? 0)

function buildYear(year) {
  const thanksgiving = nthWeekday(year, 11, thursday, 4)
  const holidays = [
    // A Saturday New Year lands in the year before, where it is never looked up: the NYSE stays open.
    observed(`${year}-01-01`),
    nthWeekday(year, 1, monday, 3),
    nthWeekday(year, 2, monday, 3),
    addDays(easter(year), -2),
    lastWeekday(year, 5, monday),
    ...(year >= 2022 ? [observed(`${year}-06-19`)] : []),
    observed(`${year}-07-04`),
    nthWeekday(year, 9, monday, 1),
    thanksgiving,
    observed(`${year}-12-25`),
  ]
  return {
    closed: new Set([...holidays, ...SPECIAL_CLOSURES]),
    early: new Set([`${year}-07-03`, addDays(thanksgiving, 1), `${year}-12-24`]),
  }
}

function yearOf(date) {
  const year = Number(date.slice(0, 4))
  if (!years.has(year)) years.set(year, buildYear(year))
  return years.get(year)
}

export function isTradingDay(date) {
  const weekday = weekdayOf(date)
  return weekday !== saturday && weekday !== sunday && !yearOf(date).closed.has(date)
}

export const isHalfDay = (date) => isTradingDay(date) && yearOf(date).early.has(date)

function stepToTradingDay(date, step) {
  let day = addDays(date, step)
  while (!isTradingDay(day)) day = addDays(day, step)
  return day
}

export const previousTradingDay = (date) => stepToTradingDay(date, -1)
export const nextTradingDay = (date) => stepToTradingDay(date, 1)
export const tradingDayOnOrBefore = (date) => (isTradingDay(date) ? date : previousTradingDay(date))

export const marketOpen = (date) => newYorkInstant(date, OPEN)
export const marketClose = (date) => newYorkInstant(date, isHalfDay(date) ? EARLY_CLOSE : CLOSE)
/** When the night after `date` begins, for the options that trade in it. */
export const nightStart = (date) => newYorkInstant(date, NIGHT_START)

/** 'pre', 'regular' or 'post'. Nights and closed days are 'post': their last trade was after hours. */
export function marketSession(ms) {
  const date = newYorkDate(ms)
  if (!isTradingDay(date) || ms >= marketClose(date)) return 'post'
  if (ms >= marketOpen(date)) return 'regular'
  return newYorkMinutes(ms) >= PRE_MARKET_START ? 'pre' : 'post'
}

/** The trading day that a trade or a price at `ms` belongs to. A night belongs to the day that follows it. */
export function volumeDateOf(ms) {
  const date = newYorkDate(ms)
  return isTradingDay(date) && newYorkMinutes(ms) < NIGHT_START ? date : nextTradingDay(date)
}

/**
 * When the prices seen at `ms` were made: the last moment of regular hours at or before it. For options that
 * trade overnight, pass their `latestTrade`: one from this night shows that the prices are live.
 */
export function pricedAtOf(ms, latestTrade = null) {
  const date = newYorkDate(ms)
  const hasOpened = isTradingDay(date) && ms >= marketOpen(date)
  const regular = hasOpened ? Math.min(ms, marketClose(date)) : marketClose(previousTradingDay(date))
  const isFromTonight =
    latestTrade !== null && volumeDateOf(Math.min(latestTrade, ms)) > volumeDateOf(regular)
  return isFromTonight ? ms : regular
}

/** The trading day whose open interest a snapshot taken at `ms` carries. It is published each morning. */
export function oiDateOf(ms) {
  const date = newYorkDate(ms)
  return isTradingDay(date) && newYorkMinutes(ms) >= OI_PUBLISHED ? date : previousTradingDay(date)
}
