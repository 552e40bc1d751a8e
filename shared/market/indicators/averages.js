import { blankColumn } from './columns.js'

/**
 * Visits each full window with the sums of its values' distances from `origin`: plain, squared, and weighted 1 to
 * `period`. They are taken afresh once a period, which is still linear and keeps rounding from building up.
 */
function slideWindow(values, period, visit) {
  let origin, sum, squares, weighted
  for (let end = period - 1; end < values.length; end++) {
    const start = end - period + 1
    if (start % period === 0) {
      origin = values[end]
      sum = squares = weighted = 0
      for (let index = start; index <= end; index++) {
        const distance = values[index] - origin
        sum += distance
        squares += distance * distance
        weighted += distance * (index - start + 1)
      }
    } else {
      const entering = values[end] - origin
      const leaving = values[start - 1] - origin
      weighted += entering * period - sum
      sum += entering - leaving
      squares += entering * entering - leaving * leaving
    }
    visit(end, origin, sum, squares, weighted)
  }
}

export function simpleAverage(values, period) {
  const averages = blankColumn(values.length)
  slideWindow(values, period, (index, origin, sum) => (averages[index] = origin + sum / period))
  return averages
}

export function weightedAverage(values, period) {
  const averages = blankColumn(values.length)
  const totalWeight = (period * (period + 1)) / 2
  slideWindow(values, period, (index, origin, sum, squares, weighted) => {
    averages[index] = origin + weighted / totalWeight
  })
  return averages
}

/** Starts from the simple average of the first period. */
export function exponentialAverage(values, period) {
  const averages = blankColumn(values.length)
  const share = 2 / (period + 1)
  let average = simpleAverage(values.slice(0, period), period)[period - 1]
  for (let index = period - 1; index < values.length; index++) {
    if (index >= period) average += share * (values[index] - average)
    averages[index] = average
  }
  return averages
}

/** Of the window as a whole population, as Bollinger has it. */
export function standardDeviation(values, period) {
  const deviations = blankColumn(values.length)
  slideWindow(values, period, (index, origin, sum, squares) => {
    deviations[index] = Math.sqrt(Math.max(0, squares / period - (sum / period) ** 2))
  })
  return deviations
}
