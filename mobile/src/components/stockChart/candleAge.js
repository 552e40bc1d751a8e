import { INTERVAL_MINUTES, MINUTE, pricedAtOf } from '@ovc/shared'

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
