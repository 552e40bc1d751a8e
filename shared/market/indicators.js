// An indicator is `{ name, params }`: a key of INDICATORS, and a number for each of its parameters.
import { exponentialAverage, simpleAverage, weightedAverage } from './indicators/averages.js'
import { bollingerBands, donchianChannel } from './indicators/bands.js'
import { fibonacciLines, pivotPoints } from './indicators/levels.js'
import { parabolicSar } from './indicators/parabolicSar.js'
import { PERIOD_CHOICES, periodFor } from './indicators/periods.js'
import { vwap } from './indicators/vwap.js'

export { candleColumns } from './indicators/columns.js'
export { CALENDAR_PERIODS } from './indicators/periods.js'

export const MAX_INDICATORS = 6

const whole = (label, initial, min, max) => ({ label, initial, min, max, whole: true })
const length = (initial) => whole('Length', initial, 2, 500)
const period = { ...whole('Period', 0, 0, PERIOD_CHOICES.length - 1), choices: PERIOD_CHOICES }

const average = (title, short, initial, compute) => ({
  title,
  short,
  shape: 'line',
  parameters: [length(initial)],
  lines: ({ close }, candles) => [{ values: compute(close, candles) }],
})

const bandLines = (bands) => Object.entries(bands).map(([name, values]) => ({ name, values }))

/** `shape` is 'line', 'band' (upper, middle and lower), 'dots' or 'levels'. */
export const INDICATORS = {
  sma: average('Simple moving average', 'SMA', 20, simpleAverage),
  ema: average('Exponential moving average', 'EMA', 9, exponentialAverage),
  wma: average('Weighted moving average', 'WMA', 9, weightedAverage),
  bollinger: {
    title: 'Bollinger bands',
    short: 'BB',
    shape: 'band',
    parameters: [length(20), { label: 'Deviations', initial: 2, min: 0.1, max: 5 }],
    lines: (...inputs) => bandLines(bollingerBands(...inputs)),
  },
  donchian: {
    title: 'Donchian channel',
    short: 'DC',
    shape: 'band',
    parameters: [length(20)],
    lines: (...inputs) => bandLines(donchianChannel(...inputs)),
  },
  vwap: {
    title: 'Volume-weighted average price',
    short: 'VWAP',
    shape: 'line',
    needsVolume: true,
    parameters: [period],
    lines: (...inputs) => [vwap(...inputs)],
  },
  sar: {
    title: 'Parabolic SAR',
    short: 'SAR',
    shape: 'dots',
    parameters: [
      { label: 'Step', initial: 0.02, min: 0.001, max: 0.5 },
      { label: 'Maximum', initial: 0.2, min: 0.001, max: 1, notBelow: 0 },
    ],
    lines: (...inputs) => [{ values: parabolicSar(...inputs) }],
  },
  fibonacci: {
    title: 'Fibonacci lines',
    short: 'Fib',
    shape: 'levels',
    parameters: [whole('Lookback', 50, 2, 2000)],
    lines: fibonacciLines,
  },
  pivots: {
    title: 'Pivot points',
    short: 'Pivots',
    shape: 'levels',
    parameters: [period, whole('Levels', 2, 1, 3)],
    lines: pivotPoints,
  },
}

export const defaultIndicator = (name) => ({
  name,
  params: INDICATORS[name].parameters.map(({ initial }) => initial),
})

export const describeRange = ({ min, max, whole }) => `${whole ? 'whole ' : ''}number from ${min} to ${max}`

/** For each parameter, what is wrong with it or null. */
export function parameterProblems({ name, params }) {
  const { parameters } = INDICATORS[name]
  return parameters.map((parameter, place) => {
    const { min, max, whole, notBelow } = parameter
    const value = params[place]
    const fits = (whole ? Number.isInteger(value) : Number.isFinite(value)) && value >= min && value <= max
    if (!fits) return `Enter a ${describeRange(parameter)}.`
    return value < params[notBelow]
      ? `Enter no less than the ${parameters[notBelow].label.toLowerCase()}.`
      : null
  })
}

const settingsOf = ({ name, params }, interval) =>
  INDICATORS[name].parameters.map(({ choices }, place) =>
    choices ? periodFor(params[place], interval) : params[place],
  )

/** As it stands on candles of this interval: "BB 20, 2", "VWAP day". */
export const indicatorLabel = (indicator, interval) =>
  `${INDICATORS[indicator.name].short} ${settingsOf(indicator, interval).join(', ')}`

/** Its lines over `candleColumns`, as `[{ name?, values, starts? }]`. A candle without a value has NaN. */
export function computeIndicator(indicator, columns) {
  const problem = parameterProblems(indicator).find(Boolean)
  const { title, lines } = INDICATORS[indicator.name]
  if (problem) throw new RangeError(`${title}: ${problem}`)
  return lines(columns, ...settingsOf(indicator, columns.interval))
}
