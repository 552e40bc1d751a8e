import {
  INTERVAL_MINUTES,
  INTERVALS,
  isIntraday,
  lowerBound,
  MINUTE,
  resampleCandles,
} from '../../../shared/index.js'
import { createCache } from '../../cache.js'
import { keyOf, under } from './layout.js'

const MAX_CANDLES = 10_000
// Days of an intraday interval, years of a longer one.
const PERIODS_READ = 120
const CANDLES_IN_MEMORY = 500_000

// Given candles win. Built ones fill the times that those leave uncovered.
function overlay(given, built, interval) {
  // A day can be an hour short, when the clocks change.
  const length = INTERVAL_MINUTES[interval] * MINUTE * (isIntraday(interval) ? 1 : 0.5)
  const starts = given.map(({ time }) => Date.parse(time))
  const isUncovered = ({ time }) => {
    const start = Date.parse(time)
    return !(starts[lowerBound(starts, start - length + 1)] < start + length)
  }
  return [...given, ...built.filter(isUncovered)].sort((a, b) => (a.time < b.time ? -1 : 1))
}

/** Gives `candles(symbol, interval)`: those stored at that interval, and those built from the next smaller one. */
export function createCandleReader(market, openSymbol) {
  const recall = createCache(CANDLES_IN_MEMORY, (candles) => candles.length)

  const candlesAt = (symbol, revision, interval) =>
    recall(`${symbol} ${interval}`, revision, async () => {
      const smaller = INTERVALS[INTERVALS.indexOf(interval) - 1]
      const periods = await market.list(symbol, under(keyOf.candles(interval)), PERIODS_READ)
      const given = periods.flatMap(({ value }) => value.map(({ knownAt, ...candle }) => candle))
      const parts = smaller ? await candlesAt(symbol, revision, smaller) : []
      const minutes = interval === '1D' ? await candlesAt(symbol, revision, '1m') : []
      const built = resampleCandles(parts, interval, minutes)
      return overlay(interval === '1W' ? resampleCandles(given, interval) : given, built, interval)
    })

  return async function candles(symbol, interval) {
    const { candleRevision } = (await openSymbol(symbol)).head
    return candleRevision ? (await candlesAt(symbol, candleRevision, interval)).slice(-MAX_CANDLES) : []
  }
}
