import { lowerBound, nearestIndex } from '@ovc/shared'

// A strike that was asked for is never the last row.
const BEYOND_TARGET = 2

/** The `{ low, high }` strikes of `count` rows around the money, stretched to take in a `target` strike. */
export function rangeAround(strikes, money, count, target) {
  if (count === 'all' || strikes.length <= count) return { low: 0, high: Infinity }
  let first = Math.max(0, Math.min(lowerBound(strikes, money) - count / 2, strikes.length - count))
  let last = first + count - 1
  if (target) {
    const index = nearestIndex(strikes, target)
    if (index < first) first = Math.max(0, index - BEYOND_TARGET)
    if (index > last) last = Math.min(strikes.length - 1, index + BEYOND_TARGET)
  }
  return { low: strikes[first], high: strikes[last] }
}

/** Whether the money has left a range for strikes that it does not hold. */
export const hasLeft = ({ low, high }, strikes, money) =>
  (money < low && strikes[0] < low) || (money > high && strikes.at(-1) > high)

export const strikesWithin = (strikes, { low, high }) =>
  strikes.filter((strike) => strike >= low && strike <= high)
