import { randomUUID } from 'node:crypto'
import { isDeepStrictEqual } from 'node:util'
import {
  groupBy,
  INTERVAL_MINUTES,
  isIntraday,
  isTradingDay,
  marketClose,
  marketOpen,
  MINUTE,
  newYorkDate,
} from '../../../shared/index.js'
import { toIso } from '../../times.js'
import { keyOf } from './layout.js'
import { quoteChange } from './prices.js'

// Years of daily candles give their closes, and a whole quote only for the last few days.
const DAYS_QUOTED = 5

const dateOf = ({ time }) => newYorkDate(Date.parse(time))

// What a day's candles say of the price. A bar that is still forming counts from its start.
function dayQuote(date, candles, interval) {
  const [open, close] = [marketOpen(date), marketClose(date)]
  const spanOf = ({ time }) =>
    isIntraday(interval)
      ? [Date.parse(time), Date.parse(time) + INTERVAL_MINUTES[interval] * MINUTE]
      : [open, close]
  const regular = candles.filter((candle) => spanOf(candle)[0] < close && spanOf(candle)[1] > open)
  // As in the day's built candle, the closing auction's minute counts.
  if (interval === '1m' && regular.length > 0)
    regular.push(...candles.filter((candle) => spanOf(candle)[0] === close))
  const latest = candles.at(-1)
  const [start, end] = spanOf(latest)
  return {
    time: toIso(end <= latest.knownAt ? end : start),
    last: regular.at(-1)?.close,
    extPrice: latest === regular.at(-1) ? null : latest.close,
    volume: regular.length > 0 ? regular.reduce((sum, { volume }) => sum + volume, 0) : null,
  }
}

// A day with only extended-hours bars has no price of its own, and borrows none.
function priceChanges(candles, interval) {
  const days = [...groupBy(candles, dateOf)].filter(([date]) => isTradingDay(date))
  const quoteOf = ([date, own]) => quoteChange(dayQuote(date, own, interval))
  if (isIntraday(interval)) return days.map(quoteOf)
  const finished = days.filter(([date, [candle]]) => candle.knownAt >= marketClose(date))
  const closes = finished.map(([date, [{ close }]]) => ({ date, apply: () => ({ candle: close }) }))
  return [...closes, ...days.slice(-DAYS_QUOTED).map(quoteOf)]
}

// A file of candles does not say when it was saved. The one that reaches further is the newer.
const reachOf = (candles, interval) =>
  Math.min(Date.now(), Date.parse(candles.at(-1).time) + INTERVAL_MINUTES[interval] * MINUTE)

// Each stored candle keeps when it was observed, so that a late copy of a forming bar never replaces the finished one.
function mergePeriod(stored, given, knownAt) {
  const byTime = new Map(stored.map((candle) => [candle.time, candle]))
  for (const candle of given) {
    if (!(byTime.get(candle.time)?.knownAt > knownAt)) byTime.set(candle.time, { knownAt, ...candle })
  }
  return [...byTime.keys()].sort().map((time) => byTime.get(time))
}

/** Writes candles, observed at `knownAt` (ms), into their symbol's draft. Gives the head, and changes for `mergePrices`. */
export async function mergeCandles(draft, head, { interval, candles, knownAt = reachOf(candles, interval) }) {
  const periodOf = isIntraday(interval) ? dateOf : (candle) => dateOf(candle).slice(0, 4)
  const periods = [...groupBy(candles, periodOf)]
  const keys = periods.map(([period]) => keyOf.candles(interval, period))
  const stored = await draft.get(keys)
  const merged = periods.map(([, own], index) => mergePeriod(stored[index] ?? [], own, knownAt))
  if (isDeepStrictEqual(merged, stored)) return { head, prices: [] }

  keys.forEach((key, index) => draft.set(key, merged[index]))
  const prices = interval === '1W' ? [] : priceChanges(merged.flat(), interval)
  return { head: { ...head, candleRevision: randomUUID() }, prices }
}
