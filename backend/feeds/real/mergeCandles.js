import { randomUUID } from 'node:crypto'
import { isDeepStrictEqual } from 'node:util'
import {
  INTERVAL_MINUTES,
  isIntraday,
  isTradingDay,
  marketClose,
  marketOpen,
  MINUTE,
  newYorkDate,
} from '../../../shared/index.js'
import { toIso } from '../../times.js'
import { groupBy } from '../../../shared/groupBy.js'
import { mergeQuote } from './mergeQuote.js'
import { prefixes } from './records.js'

const dateOf = ({ time }) => newYorkDate(Date.parse(time))

// What a day's candles say of the price. A bar that is still forming counts from its start.
function dayQuote(date, candles, interval) {
  const [open, close] = [marketOpen(date), marketClose(date)]
  const spanOf = ({ time }) =>
    isIntraday(interval)
      ? [Date.parse(time), Date.parse(time) + INTERVAL_MINUTES[interval] * MINUTE]
      : [open, close]
  const regular = candles.filter((candle) => spanOf(candle)[0] < close && spanOf(candle)[1] > open)
  const latest = candles.at(-1)
  const [start, end] = spanOf(latest)
  return {
    time: toIso(end <= latest.knownAt ? end : start),
    last: regular.at(-1)?.close,
    extPrice: latest === regular.at(-1) ? null : latest.close,
    volume: regular.length > 0 ? regular.reduce((sum, { volume }) => sum + volume, 0) : null,
  }
}

// The last three days give the price, and the close before it even when the last has only pre-market bars.
function withQuotes(head, candles, interval) {
  const days = [...groupBy(candles, dateOf)].filter(([date]) => isTradingDay(date)).slice(-3)
  let last
  return days.reduce((current, [date, own]) => {
    const quote = dayQuote(date, own, interval)
    last = quote.last ?? last
    return last ? mergeQuote(current, { ...quote, last }) : current
  }, head)
}

// A file of candles does not say when it was saved. The one that reaches further is the newer.
const reachOf = (candles, interval) =>
  Math.min(Date.now(), Date.parse(candles.at(-1).time) + INTERVAL_MINUTES[interval] * MINUTE)

// Each stored candle keeps when it was observed, so that a late copy of a forming bar never replaces the finished one.
function mergePeriod(stored, given, knownAt) {
  const byTime = new Map(stored.map((candle) => [candle.time, candle]))
  for (const candle of given) {
    if (!(byTime.get(candle.time)?.knownAt > knownAt)) byTime.set(candle.time, { ...candle, knownAt })
  }
  return [...byTime.keys()].sort().map((time) => byTime.get(time))
}

/** Writes candles into their symbol's draft, and gives the new head. `knownAt` is when they were observed, in ms. */
export async function mergeCandles(draft, head, { interval, candles, knownAt = reachOf(candles, interval) }) {
  const periodOf = isIntraday(interval) ? dateOf : (candle) => dateOf(candle).slice(0, 4)
  const periods = [...groupBy(candles, periodOf)]
  const keys = periods.map(([period]) => prefixes.candles(interval) + period)
  const stored = await draft.get(keys)
  const merged = periods.map(([, own], index) => mergePeriod(stored[index] ?? [], own, knownAt))
  if (isDeepStrictEqual(merged, stored)) return head

  keys.forEach((key, index) => draft.set(key, merged[index]))
  const revised = { ...head, candleRevision: randomUUID() }
  return interval === '1W' ? revised : withQuotes(revised, merged.slice(-5).flat(), interval)
}
