import { marketClose, marketOpen, MINUTE, nextTradingDay } from '../../shared/index.js'

const cents = (price) => Math.round(price * 100) / 100
const priceAt = (minute) =>
  cents(100 + 8 * Math.sin(minute / 400) + Math.sin(minute / 17) + 0.2 * Math.sin(minute))

/** The first `count` regular-hours minutes from 5 January 2026, on a price that wanders. */
export function minuteCandles(count) {
  const candles = []
  for (let date = '2026-01-05'; candles.length < count; date = nextTradingDay(date)) {
    for (let ms = marketOpen(date); ms < marketClose(date) && candles.length < count; ms += MINUTE) {
      const [open, close] = [priceAt(candles.length), priceAt(candles.length + 1)]
      const [high, low] = [cents(Math.max(open, close) + 0.05), cents(Math.min(open, close) - 0.05)]
      candles.push({
        time: new Date(ms).toISOString(),
        open,
        high,
        low,
        close,
        volume: 1000 + (candles.length % 7) * 300,
      })
    }
  }
  return candles
}

/** A body for POST /feed. */
export const candlePush = (candles, symbol = 'ACME') => ({
  symbol,
  time: candles.at(-1).time,
  contracts: [],
  candles,
})
