import { DAY } from '@ovc/shared'

/** Candles `first` to `end - 1` of an endless series, in which candle n closes at 100 + n. */
export function risingCandles(first, end, { start = '2026-01-05T05:00:00Z', length = DAY } = {}) {
  return Array.from({ length: end - first }, (_, index) => {
    const close = 100 + first + index
    const time = new Date(Date.parse(start) + (first + index) * length).toISOString()
    return { time, open: close - 1, high: close + 2, low: close - 3, close, volume: 1500 }
  })
}
