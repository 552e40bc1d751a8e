// New York's clock from the US daylight-saving rule, because Hermes has no dependable time-zone data.
import { dateToUtc, DAY, lastWeekday, MINUTE, nthWeekday, utcToDate, WEEKDAY } from './dates.js'

const HOUR = 60 * MINUTE
const STANDARD = -5 * HOUR
const DAYLIGHT = -4 * HOUR
const summers = new Map()

function summerOf(year) {
  if (!summers.has(year)) {
    const { sunday } = WEEKDAY
    const [start, end] =
      year >= 2007
        ? [nthWeekday(year, 3, sunday, 2), nthWeekday(year, 11, sunday, 1)]
        : [nthWeekday(year, 4, sunday, 1), lastWeekday(year, 10, sunday)]
    summers.set(year, [dateToUtc(start) + 2 * HOUR - STANDARD, dateToUtc(end) + 2 * HOUR - DAYLIGHT])
  }
  return summers.get(year)
}

/** Milliseconds to add to UTC for New York's wall clock. Right from 1987 on. */
export function newYorkOffset(ms) {
  const [start, end] = summerOf(new Date(ms).getUTCFullYear())
  return ms >= start && ms < end ? DAYLIGHT : STANDARD
}

export const newYorkDate = (ms) => utcToDate(ms + newYorkOffset(ms))

/** Minutes since New York's midnight, with their fraction. */
export const newYorkMinutes = (ms) => ((ms + newYorkOffset(ms)) % DAY) / MINUTE

/** The instant at which New York's clock shows `minutes` past midnight on `date`. */
export function newYorkInstant(date, minutes) {
  const wall = dateToUtc(date) + minutes * MINUTE
  return wall - newYorkOffset(wall - DAYLIGHT)
}
