import { DAY, MINUTE } from '../dates.js'
import { newYorkOffset } from '../newYork.js'

const HOUR = 60 * MINUTE
const COLUMNS = ['times', 'clocks', 'months', 'open', 'high', 'low', 'close', 'volume']

/**
 * Candles as columns of numbers, which is what indicators and charts read. `times` are ms, `clocks` are the same
 * instants on New York's wall clock, and `months` count from January of the year 0.
 */
export function candleColumns(candles, interval) {
  const count = candles.length
  const columns = Object.fromEntries(COLUMNS.map((name) => [name, new Float64Array(count)]))
  let hour, offset, day, month
  let dayCount = 0
  candles.forEach(({ time, open, high, low, close, volume }, index) => {
    const ms = Date.parse(time)
    // The clocks change only on the hour.
    if (Math.floor(ms / HOUR) !== hour) {
      hour = Math.floor(ms / HOUR)
      offset = newYorkOffset(ms)
    }
    const clock = ms + offset
    if (Math.floor(clock / DAY) !== day) {
      const date = new Date(clock)
      day = Math.floor(clock / DAY)
      dayCount++
      month = date.getUTCFullYear() * 12 + date.getUTCMonth()
    }
    columns.times[index] = ms
    columns.clocks[index] = clock
    columns.months[index] = month
    columns.open[index] = open
    columns.high[index] = high
    columns.low[index] = low
    columns.close[index] = close
    columns.volume[index] = volume ?? 0
  })
  return { interval, count, dayCount, ...columns }
}

/** A column with no value yet. */
export const blankColumn = (count) => new Float64Array(count).fill(NaN)
