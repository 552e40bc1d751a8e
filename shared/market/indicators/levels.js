// Each gives `[{ name, values }]`, a column for each level.
import { blankColumn } from './columns.js'
import { regularHoursTest, splitByPeriod } from './periods.js'

const RETRACEMENTS = [0, 23.6, 38.2, 50, 61.8, 78.6, 100]

/** Retracements of the range of the last `lookback` candles, with 0% at whichever of its ends came later. */
export function fibonacciLines({ high, low, count }, lookback) {
  const first = Math.max(0, count - lookback)
  let highest = first
  let lowest = first
  for (let index = first; index < count; index++) {
    if (high[index] >= high[highest]) highest = index
    if (low[index] <= low[lowest]) lowest = index
  }
  const [from, to] = highest >= lowest ? [high[highest], low[lowest]] : [low[lowest], high[highest]]
  return RETRACEMENTS.map((percent) => ({
    name: `${percent}%`,
    values: blankColumn(count).fill(from + ((to - from) * percent) / 100, first),
  }))
}

const PIVOT_LEVELS = [
  ['P', (pivot) => pivot],
  ['R1', (pivot, { low }) => 2 * pivot - low],
  ['S1', (pivot, { high }) => 2 * pivot - high],
  ['R2', (pivot, { high, low }) => pivot + (high - low)],
  ['S2', (pivot, { high, low }) => pivot - (high - low)],
  ['R3', (pivot, { high, low }) => high + 2 * (pivot - low)],
  ['S3', (pivot, { high, low }) => low - 2 * (high - pivot)],
]

function rangeOf(columns, { first, end }, counts) {
  const range = { high: -Infinity, low: Infinity, close: NaN }
  for (let index = first; index < end; index++) {
    if (!counts(index)) continue
    range.high = Math.max(range.high, columns.high[index])
    range.low = Math.min(range.low, columns.low[index])
    range.close = columns.close[index]
  }
  return range
}

/** Floor pivots, `depth` levels each way, from the regular hours of the period before, if that is on record. */
export function pivotPoints(columns, period, depth) {
  const levels = PIVOT_LEVELS.slice(0, 1 + 2 * depth)
  const lines = levels.map(([name]) => ({ name, values: blankColumn(columns.count) }))
  const inRegularHours = regularHoursTest(columns)
  splitByPeriod(columns, period).forEach((run, place, runs) => {
    const before = runs[place - 1]
    if (!before?.opened || !run.follows) return
    const range = rangeOf(columns, before, inRegularHours)
    const pivot = (range.high + range.low + range.close) / 3
    levels.forEach(([, level], row) => lines[row].values.fill(level(pivot, range), run.first, run.end))
  })
  return lines
}
