import { nextTradingDay } from '../market/calendar.js'
import { median } from '../median.js'
import { toTicks } from './strikes.js'

/** Under this many expiries or estimates, a record is too short to judge by. */
export const SHORTEST_RECORD = 10

/** How far a guess at the close was from it, as a fraction of the close. */
export const missOf = (guess, close) => Math.abs(guess - close) / close

/**
 * Max pain against its rival, "the price stays put", over rows of `{ maxPain, close, previousClose }`.
 * `compared` counts the rows that have a previous close, and `wins` those where max pain was strictly nearer.
 */
export function judgeMaxPain(expiries) {
  const compared = expiries.filter(({ previousClose }) => previousClose > 0)
  const ticksOff = (guess, close) => Math.abs(toTicks(guess) - toTicks(close))
  return {
    count: expiries.length,
    medianMiss: median(expiries.map(({ maxPain, close }) => missOf(maxPain, close))),
    medianStayPutMiss: median(compared.map(({ previousClose, close }) => missOf(previousClose, close))),
    compared: compared.length,
    wins: compared.filter((row) => ticksOff(row.maxPain, row.close) < ticksOff(row.previousClose, row.close))
      .length,
  }
}

export const NO_ESTIMATES = Object.freeze({ count: 0, inRange: 0, estimateError: 0, noChangeError: 0 })

/**
 * Adds to `record` how the next-max-pain estimate did over one series' daily stats, oldest first. A day counts when
 * the next trading day's max pain is on record. Errors are sums of fractions of that figure.
 */
export function scoreEstimates(stats, record = NO_ESTIMATES) {
  return stats.reduce((sums, { date, maxPain, nextMaxPain: estimate }, index) => {
    const next = stats[index + 1]
    if (!estimate || !next?.maxPain || next.date !== nextTradingDay(date)) return sums
    return {
      count: sums.count + 1,
      inRange: sums.inRange + (estimate.low <= next.maxPain && next.maxPain <= estimate.high),
      estimateError: sums.estimateError + missOf(estimate.strike, next.maxPain),
      noChangeError: sums.noChangeError + missOf(maxPain, next.maxPain),
    }
  }, record)
}
