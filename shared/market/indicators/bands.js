import { simpleAverage, standardDeviation } from './averages.js'
import { blankColumn } from './columns.js'

export function bollingerBands({ close }, period, deviations) {
  const middle = simpleAverage(close, period)
  const spread = standardDeviation(close, period)
  const band = (side) => middle.map((mean, index) => mean + side * deviations * spread[index])
  return { upper: band(1), middle, lower: band(-1) }
}

// The queue holds the candles that may yet be a window's extreme, best first. Each enters and leaves it once.
function rollingExtreme(values, period, side) {
  const extremes = blankColumn(values.length)
  const queue = new Int32Array(values.length)
  let head = 0
  let tail = 0
  for (let index = 0; index < values.length; index++) {
    while (tail > head && side * values[queue[tail - 1]] <= side * values[index]) tail--
    queue[tail++] = index
    if (queue[head] <= index - period) head++
    if (index >= period - 1) extremes[index] = values[queue[head]]
  }
  return extremes
}

export function donchianChannel({ high, low }, period) {
  const upper = rollingExtreme(high, period, 1)
  const lower = rollingExtreme(low, period, -1)
  return { upper, middle: upper.map((top, index) => (top + lower[index]) / 2), lower }
}
