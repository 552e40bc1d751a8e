// A candle is `{ time, open, high, low, close, volume }`, where `time` is the bar's start as an ISO string.
import { isTradingDay, marketClose, marketOpen } from './calendar.js'
import { addDays, MINUTE, weekdayOf } from './dates.js'
import { newYorkDate, newYorkInstant } from './newYork.js'

/** Each interval's length in minutes, shortest first. */
export const INTERVAL_MINUTES = { '1m': 1, '5m': 5, '15m': 15, '1h': 60, '1D': 1440, '1W': 10_080 }
export const INTERVALS = Object.keys(INTERVAL_MINUTES)

export const isIntraday = (interval) => INTERVAL_MINUTES[interval] < INTERVAL_MINUTES['1D']

// The candles of each New York date, with their times parsed once.
function splitByDay(candles) {
  const days = []
  let day
  for (const candle of candles) {
    const ms = Date.parse(candle.time)
    if (!day || ms >= day.end) {
      const date = newYorkDate(ms)
      const start = newYorkInstant(date, 0)
      const [open, close] = isTradingDay(date) ? [marketOpen(date), marketClose(date)] : [start, start]
      day = { date, start, open, close, end: newYorkInstant(addDays(date, 1), 0), entries: [] }
      days.push(day)
    }
    day.entries.push({ ms, candle })
  }
  return days
}

const inRegularHours = (day, ms) => ms >= day.open && ms < day.close

function barStart(day, ms, interval) {
  if (interval === '1D') return day.start
  const length = INTERVAL_MINUTES[interval] * MINUTE
  const anchor = inRegularHours(day, ms) ? day.open : day.start
  return ms - ((ms - anchor) % length)
}

const weekStart = ({ date }) => newYorkInstant(addDays(date, -((weekdayOf(date) + 6) % 7)), 0)

function countedEntries(day, interval, minuteAt) {
  if (isIntraday(interval)) return day.entries
  const regular = day.entries.filter(({ ms }) => inRegularHours(day, ms))
  if (regular.length === 0) return day.entries
  const closing = minuteAt.get(day.close)
  return closing ? [...regular, { ms: day.close, candle: closing }] : regular
}

/**
 * Builds longer bars from shorter ones, oldest first, cut on New York time. Hours count from the 09:30 open,
 * days start at midnight and weeks on Monday. A day or week leaves out extended hours, as the official one does.
 * The closing auction prints just after the bell, so a day also takes the one of `minutes` that starts then. A longer
 * bar from the bell is mostly after-hours trading.
 */
export function resampleCandles(candles, interval, minutes = []) {
  const minuteAt = new Map(minutes.map((candle) => [Date.parse(candle.time), candle]))
  const bars = []
  let bar
  let currentStart
  for (const day of splitByDay(candles)) {
    const week = interval === '1W' ? weekStart(day) : null
    for (const { ms, candle } of countedEntries(day, interval, minuteAt)) {
      const start = week ?? barStart(day, ms, interval)
      if (start === currentStart) {
        bar.high = Math.max(bar.high, candle.high)
        bar.low = Math.min(bar.low, candle.low)
        bar.close = candle.close
        bar.volume += candle.volume
      } else {
        currentStart = start
        bar = { ...candle, time: new Date(start).toISOString() }
        bars.push(bar)
      }
    }
  }
  return bars
}
