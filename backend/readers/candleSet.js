// Files and pushes both become sets of candles here.
import { INTERVAL_MINUTES, INTERVALS, isIntraday } from '../../shared/market/candles.js'
import { dateToUtc, DAY, MINUTE } from '../../shared/market/dates.js'
import { newYorkDate, newYorkInstant, newYorkMinutes } from '../../shared/market/newYork.js'
import { toIso } from '../times.js'
import { refuse } from '../errors.js'
import { isWholeDay } from './moments.js'
import { MIN_PRICE } from '../snapshots/limits.js'

// Adjusted prices are rounded one by one, which can leave a close a hair above the high.
const ROUNDING = 1.001
const FIGURES = ['open', 'high', 'low', 'close', 'volume']

/** What is wrong with a candle's prices, or null. */
export function candleFault({ open, high, low, close }) {
  const [bottom, top] = [Math.min(open, close), Math.max(open, close)]
  const isSound = bottom >= MIN_PRICE && low > 0 && low <= bottom * ROUNDING && top <= high * ROUNDING
  return isSound ? null : 'it needs an open and a close above zero, between its low and its high'
}

function sortedGaps(times) {
  const sorted = Float64Array.from(new Set(times)).sort()
  return sorted
    .subarray(1)
    .map((time, index) => time - sorted[index])
    .sort()
}

// A daily bar's date is the one written, unless it is New York's midnight on another zone's clock.
const dateOf = ({ date, time }) => (time !== null && newYorkMinutes(time) === 0 ? newYorkDate(time) : date)

const commonDivisor = (a, b) => (b === 0 ? a : commonDivisor(b, a % b))

function intervalOf(bars) {
  const dates = bars.map(({ moment }) => dateToUtc(dateOf(moment)))
  const onePerDay = bars.length > 1 && new Set(dates).size === bars.length
  if (onePerDay || bars.every(({ moment }) => isWholeDay(moment))) {
    const [gap = DAY] = sortedGaps(dates)
    if (gap > 7 * DAY) refuse('candles are more than a week apart; daily or weekly ones are needed')
    // No two trading days in a row lie more than four days apart.
    return gap > 4 * DAY ? '1W' : '1D'
  }
  const gaps = sortedGaps(bars.map(({ moment }) => moment.time))
  // Hourly bars have one short gap a day, at the open.
  const [shortest = MINUTE, usual] = [gaps[0], gaps[gaps.length >> 1]]
  // A quiet stock has no bar for a minute without trades. Nights are left out, since a clock change shifts them.
  const step = gaps.filter((gap) => gap < DAY / 4).reduce(commonDivisor, 0)
  const named = (gap) => INTERVALS.find((interval) => INTERVAL_MINUTES[interval] * MINUTE === gap)
  return (
    named(shortest) ??
    named(usual) ??
    named(step) ??
    refuse(
      `candles are ${shortest / MINUTE} minutes apart, and the interval must be one of ${INTERVALS.join(', ')}`,
    )
  )
}

/** `{ symbol, interval, candles }`, oldest first, from bars that each have a `moment`. Their spacing gives the interval. */
export function buildCandleSet(symbol, bars, interval = intervalOf(bars)) {
  const byTime = new Map()
  for (const { moment, open, high, low, close, volume } of bars) {
    if (isIntraday(interval) && moment.time === null)
      refuse(`candles of ${interval} need a time of day, and ${moment.date} has none`)
    const start = isIntraday(interval) ? moment.time : newYorkInstant(dateOf(moment), 0)
    const candle = { time: toIso(start), open, high, low, close, volume }
    const twin = byTime.get(start)
    if (twin && FIGURES.some((name) => twin[name] !== candle[name])) {
      refuse(`candles has ${candle.time} twice, with different figures`)
    }
    byTime.set(start, candle)
  }
  return { symbol, interval, candles: [...byTime].sort(([a], [b]) => a - b).map(([, candle]) => candle) }
}
