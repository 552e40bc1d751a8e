// Pivot points and VWAP work by calendar periods, on New York's clock.
import { marketClose, marketOpen, nextTradingDay, previousTradingDay } from '../calendar.js'
import { isIntraday } from '../candles.js'
import { addDays, DAY, daysBetween, makeDate, utcToDate } from '../dates.js'

// Day 0, 1 January 1970, was three days after a Monday.
const PAST_MONDAY = 3

const days = (length, offset) => ({
  numberAt: ({ clocks }, index) => Math.floor((clocks[index] / DAY + offset) / length),
  firstDate: (number) => utcToDate((number * length - offset) * DAY),
})
const months = (length) => ({
  numberAt: (columns, index) => Math.floor(columns.months[index] / length),
  firstDate: (number) => makeDate(Math.floor((number * length) / 12), ((number * length) % 12) + 1, 1),
})

/** Each numbers its periods in order: `numberAt(columns, index)` is a candle's, and `firstDate(number)` starts one. */
export const CALENDAR_PERIODS = {
  day: days(1, 0),
  week: days(7, PAST_MONDAY),
  month: months(1),
  year: months(12),
}

/** A stored parameter is an index of these. */
export const PERIOD_CHOICES = ['auto', ...Object.keys(CALENDAR_PERIODS)]

/** The period in force. One that is no longer than a candle gives way to the automatic one. */
export function periodFor(choice, interval) {
  const [automatic, ...tooShort] = { '1D': ['month', 'day'], '1W': ['year', 'day', 'week'] }[interval] ?? [
    'day',
  ]
  const chosen = PERIOD_CHOICES[choice]
  return chosen === 'auto' || tooShort.includes(chosen) ? automatic : chosen
}

const dateAt = ({ clocks }, index) => utcToDate(clocks[index])

function opensPeriod(columns, index, firstDate) {
  const date = dateAt(columns, index)
  if (columns.interval === '1W') return daysBetween(firstDate, date) < 7
  if (date > nextTradingDay(addDays(firstDate, -1))) return false
  // A thin stock may not trade at the open, so only the very first candle is taken as a cut.
  return index > 0 || columns.times[0] <= marketOpen(date)
}

function leadsUpTo(columns, index, firstDate) {
  const date = dateAt(columns, index)
  if (columns.interval === '1W') return daysBetween(date, firstDate) <= 7
  return date >= previousTradingDay(firstDate)
}

/**
 * The candles `[first, end)` of each period. `opened` says that they reach back to its start, and `follows` that
 * the candles before them reach the last trading day before it.
 */
export function splitByPeriod(columns, period) {
  const { numberAt, firstDate } = CALENDAR_PERIODS[period]
  const runs = []
  for (let first = 0, end = 0; first < columns.count; first = end) {
    const number = numberAt(columns, first)
    while (end < columns.count && numberAt(columns, end) === number) end++
    const start = firstDate(number)
    const follows = first > 0 && leadsUpTo(columns, first - 1, start)
    runs.push({ first, end, opened: opensPeriod(columns, first, start), follows })
  }
  return runs
}

/** Gives a test of whether a candle is in regular hours, which is quick when they are asked in order. */
export function regularHoursTest(columns) {
  if (!isIntraday(columns.interval)) return () => true
  let day, open, close
  return (index) => {
    const today = CALENDAR_PERIODS.day.numberAt(columns, index)
    if (today !== day) {
      day = today
      open = marketOpen(dateAt(columns, index))
      close = marketClose(dateAt(columns, index))
    }
    return columns.times[index] >= open && columns.times[index] < close
  }
}
