// How far some candles reach, and what is missing between them.
import {
  counted,
  DAY,
  INTERVAL_MINUTES,
  marketClose,
  marketOpen,
  memoizeByObject,
  MINUTE,
  newYorkDate,
  nextTradingDay,
  pricedAtOf,
  tradingDayOnOrBefore,
  WEEKDAY,
} from '@ovc/shared'

// A thin stock often goes some minutes without a trade.
const SHORTEST_GAP = 30 * MINUTE

/**
 * The ISO time that some candles are good to. That is their quote's, if they reach it or the close before it.
 * Otherwise it is the newest candle's own, so that a fresh quote never makes old candles pass for live ones.
 */
export function candlesAsOf({ times, interval }, quote) {
  const start = times.at(-1)
  const end = start + INTERVAL_MINUTES[interval] * MINUTE
  const keepsUp = quote && end + MINUTE >= pricedAtOf(Date.parse(quote.time))
  return keepsUp ? quote.time : new Date(start).toISOString()
}

// The regular hours between two instants, in words, or null if they are too few to count.
function tradingTimeBetween(from, to) {
  let days = 0
  let rest = 0
  for (
    let date = tradingDayOnOrBefore(newYorkDate(from));
    marketOpen(date) < to;
    date = nextTradingDay(date)
  ) {
    const [open, close] = [marketOpen(date), marketClose(date)]
    if (from <= open && to >= close) days++
    else rest += Math.max(0, Math.min(close, to) - Math.max(open, from))
  }
  if (days > 0) return counted(days, 'trading day')
  return rest >= SHORTEST_GAP ? `${Math.round(rest / MINUTE)} min` : null
}

// Decades of daily candles have thousands, which the calendar is slow to explain one by one.
const isWeekend = (before, after) =>
  after - before === 3 * DAY && new Date(after).getUTCDay() === WEEKDAY.monday

/** A Map from the index of each candle that follows a gap to the gap's length in words. A closed market is no gap. */
export const gapsOf = memoizeByObject(({ times, clocks, count, interval }) => {
  const gaps = new Map()
  for (let index = 1; index < count; index++) {
    if (interval === '1D' && isWeekend(clocks[index - 1], clocks[index])) continue
    const from = times[index - 1] + INTERVAL_MINUTES[interval] * MINUTE
    const missing = times[index] - from >= SHORTEST_GAP && tradingTimeBetween(from, times[index])
    if (missing) gaps.set(index, missing)
  }
  return gaps
})
