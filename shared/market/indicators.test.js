import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import {
  candleColumns,
  computeIndicator,
  defaultIndicator,
  indicatorLabel,
  INDICATORS,
  parameterProblems,
} from './indicators.js'
import { DAY } from './dates.js'
import { newYorkInstant } from './newYork.js'

const [AUTO, BY_DAY, BY_WEEK, BY_MONTH] = [0, 1, 2, 3]

function bar(when, high, low, close, volume = 100) {
  const [date, hours = 0, minutes = 0] = when.split(/[ :]/)
  const time = new Date(newYorkInstant(date, hours * 60 + Number(minutes))).toISOString()
  return { time, open: close, high, low, close, volume }
}
const daily = (rows) =>
  rows.map((row, index) =>
    bar(new Date(Date.UTC(2026, 0, 5) + index * DAY).toISOString().slice(0, 10), ...row),
  )
const closes = (prices) => daily(prices.map((price) => [price, price, price]))

const compute = (name, params, candles, interval = '1D') =>
  computeIndicator({ name, params }, candleColumns(candles, interval))
const rounded = (values) =>
  Array.from(values, (value) => (Number.isNaN(value) ? null : Number(value.toFixed(4))))
const linesOf = (...inputs) => compute(...inputs).map(({ values }) => rounded(values))
const levelsAt = (index, ...inputs) =>
  Object.fromEntries(compute(...inputs).map(({ name, values }) => [name, rounded(values).at(index)]))

describe('averages and bands', () => {
  const prices = closes([10, 13, 16, 10, 22])

  it.each([
    ['sma', [null, null, 13, 13, 16]],
    ['ema', [null, null, 13, 11.5, 16.75]],
    ['wma', [null, null, 14, 12.5, 17]],
  ])('gives the 3-candle %s', (name, expected) => expect(linesOf(name, [3], prices)).toEqual([expected]))

  it("sets Bollinger bands by the population's deviation", () => {
    const candles = closes([2, 4, 4, 4, 5, 5, 7, 9])
    expect(levelsAt(7, 'bollinger', [8, 1.5], candles)).toEqual({ upper: 8, middle: 5, lower: 2 })
  })

  it('keeps a one-cent spread on a very dear stock', () => {
    const candles = closes(Array.from({ length: 2001 }, (_, index) => 700_000 + (index % 2) * 0.02))
    expect(levelsAt(-1, 'bollinger', [20, 2], candles).upper).toBe(700_000.03)
  })

  it('counts the current candle in a Donchian channel, and lets old extremes go', () => {
    const candles = daily([
      [15, 9, 10],
      [12, 10, 11],
      [11, 10, 11],
      [13, 6, 7],
    ])
    expect(linesOf('donchian', [2], candles)).toEqual([
      [null, 15, 12, 13],
      [null, 12, 11, 9.5],
      [null, 9, 10, 6],
    ])
  })

  it('agrees with each window worked out afresh', () => {
    const price = fc.integer({ min: 1, max: 1_000_000 }).map((cents) => cents / 100)
    const total = (values) => values.reduce((sum, value) => sum + value, 0)
    fc.assert(
      fc.property(
        fc.array(price, { minLength: 12, maxLength: 80 }),
        fc.integer({ min: 2, max: 12 }),
        (all, n) => {
          const [[sma], [wma], [upper], [top, , bottom]] = ['sma', 'wma', 'bollinger', 'donchian'].map(
            (name) => compute(name, [n, 1], closes(all)).map(({ values }) => values),
          )
          for (let end = n - 1; end < all.length; end++) {
            const window = all.slice(end - n + 1, end + 1)
            const mean = total(window) / n
            expect(sma[end]).toBeCloseTo(mean, 8)
            expect(wma[end]).toBeCloseTo(
              total(window.map((value, at) => value * (at + 1))) / ((n * (n + 1)) / 2),
              8,
            )
            expect(upper[end]).toBeCloseTo(
              mean + Math.sqrt(total(window.map((value) => (value - mean) ** 2)) / n),
              2,
            )
            expect([top[end], bottom[end]]).toEqual([Math.max(...window), Math.min(...window)])
          }
        },
      ),
    )
  })
})

describe('parabolic SAR', () => {
  const rows = [
    [11, 9, 10],
    [12, 10, 11],
    [14, 11, 13],
    [16, 13, 15],
    [18, 15, 17],
    [17, 12, 12],
    [13, 10, 11],
    [12, 9, 10],
  ]
  // Held at the first low, then 9 + 0.2 × 5, 10 + 0.2 × 6 held at the low of 11, and a reversal to the high of 18.
  const stops = [null, null, 9, 10, 11, 18, 18, 17]

  it('stays out of the last two ranges and reverses to the extreme', () =>
    expect(linesOf('sar', [0.1, 0.2], daily(rows))).toEqual([stops]))

  it('speeds up no further than its maximum', () => {
    const climb = daily([
      [11, 10, 10],
      [12, 11, 12],
      [30, 29, 30],
      [40, 39, 40],
      [50, 49, 50],
      [60, 59, 60],
    ])
    expect(linesOf('sar', [0.1, 0.2], climb)).toEqual([[null, null, 10, 11, 16.8, 23.44]])
  })

  it('reverses on a touch', () =>
    expect(linesOf('sar', [0.1, 0.2], daily([...rows.slice(0, 2), [11, 9, 10]]))).toEqual([[null, null, 12]]))

  it('treats a fall as the mirror of a rise', () => {
    const mirrored = rows.map(([high, low, close]) => [30 - low, 30 - high, 30 - close])
    expect(linesOf('sar', [0.1, 0.2], daily(mirrored))).toEqual([stops.map((stop) => stop && 30 - stop)])
  })
})

describe('Fibonacci lines', () => {
  it('retraces a rise from its high, within the lookback alone', () => {
    const candles = closes([500, 100, 200, 180])
    expect(levelsAt(3, 'fibonacci', [3], candles)).toEqual({
      '0%': 200,
      '23.6%': 176.4,
      '38.2%': 161.8,
      '50%': 150,
      '61.8%': 138.2,
      '78.6%': 121.4,
      '100%': 100,
    })
    expect(levelsAt(0, 'fibonacci', [3], candles)['50%']).toBe(null)
  })

  it('retraces a fall from its low', () =>
    expect(levelsAt(0, 'fibonacci', [50], closes([200, 100]))).toMatchObject({ '0%': 100, '23.6%': 123.6 }))
})

describe('pivot points', () => {
  const friday = [
    bar('2026-03-06 08:00', 150, 50, 100),
    bar('2026-03-06 09:30', 110, 100, 105),
    bar('2026-03-06 15:55', 104, 90, 103),
    bar('2026-03-06 16:00', 140, 60, 70),
  ]
  const pivotOn = (when, before, period = AUTO, interval = '5m') =>
    levelsAt(-1, 'pivots', [period, 1], [...before, bar(when, 1, 1, 1)], interval).P

  it("come from the last day's regular hours, across a weekend and a change of the clocks", () => {
    const candles = [...friday, bar('2026-03-09 09:30', 1, 1, 1)]
    expect(levelsAt(4, 'pivots', [AUTO, 3], candles, '5m')).toEqual({
      P: 101,
      R1: 112,
      S1: 92,
      R2: 121,
      S2: 81,
      R3: 132,
      S3: 72,
    })
    expect(levelsAt(3, 'pivots', [AUTO, 1], candles, '5m')).toEqual({ P: null, R1: null, S1: null })
  })

  it('are left out after a day that is cut short at the start, or missing', () => {
    expect(pivotOn('2026-03-09 09:30', friday.slice(2))).toBe(null)
    expect(pivotOn('2026-03-10 09:30', friday)).toBe(null)
  })

  it('end a half-day at 13:00', () => {
    const halfDay = [bar('2025-11-28 09:30', 12, 9, 9), bar('2025-11-28 13:00', 50, 50, 50)]
    expect(pivotOn('2025-12-01 09:30', halfDay)).toBe(10)
  })

  it('count a week that opens after a holiday as whole, but not one that lacks its Monday', () => {
    const week = (tuesday, friday) => [bar(tuesday, 30, 20, 25), bar(friday, 22, 10, 20)]
    expect(pivotOn('2026-01-26', week('2026-01-20', '2026-01-23'), BY_WEEK, '1D')).toBe(20)
    expect(pivotOn('2026-02-02', week('2026-01-27', '2026-01-30'), BY_WEEK, '1D')).toBe(null)
  })

  it('go by month on daily candles and by year on weekly ones', () => {
    expect(pivotOn('2026-02-02', [bar('2026-01-02', 9, 3, 4), bar('2026-01-30', 7, 5, 6)], AUTO, '1D')).toBe(
      6,
    )
    expect(pivotOn('2026-01-05', [bar('2025-01-06', 9, 3, 4), bar('2025-12-29', 7, 5, 6)], AUTO, '1W')).toBe(
      6,
    )
  })
})

describe('VWAP', () => {
  const candles = [
    bar('2026-01-05 09:30', 12, 8, 10, 100),
    // Already the next day in UTC.
    bar('2026-01-05 19:30', 24, 18, 18, 300),
    bar('2026-01-06 09:30', 30, 30, 30, 0),
    bar('2026-01-06 09:35', 40, 40, 40, 100),
  ]

  it("weights the typical price, and starts again with New York's day", () =>
    expect(linesOf('vwap', [AUTO], candles, '5m')).toEqual([[10, 17.5, null, 40]]))

  it('runs on through a week', () =>
    expect(linesOf('vwap', [BY_WEEK], candles, '5m')).toEqual([[10, 17.5, 17.5, 22]]))

  it('has no value in a period whose start is missing', () => {
    expect(linesOf('vwap', [BY_DAY], candles.slice(1), '5m')).toEqual([[null, null, 40]])
    expect(linesOf('vwap', [BY_MONTH], candles, '5m')).toEqual([[null, null, null, null]])
  })
})

describe('parameters', () => {
  it.each(Object.keys(INDICATORS))('%s has valid defaults, and copes with few candles or none', (name) => {
    const { params } = defaultIndicator(name)
    for (const prices of [[], [5], [5, 6]])
      for (const values of linesOf(name, params, closes(prices))) expect(values).toHaveLength(prices.length)
  })

  it.each([1, 501, 2.5, NaN, Infinity, '20', undefined])('refuses a length of %s', (length) => {
    expect(parameterProblems({ name: 'sma', params: [length] })).toEqual([
      'Enter a whole number from 2 to 500.',
    ])
    expect(() => compute('sma', [length], [])).toThrow(RangeError)
  })

  it("refuses a SAR's maximum below its step", () =>
    expect(parameterProblems({ name: 'sar', params: [0.1, 0.05] })).toEqual([
      null,
      'Enter no less than the step.',
    ]))

  it('names the period in force', () => {
    const labels = ['1h', '1D', '1W'].map((interval) =>
      indicatorLabel({ name: 'vwap', params: [BY_DAY] }, interval),
    )
    expect(labels).toEqual(['VWAP day', 'VWAP month', 'VWAP year'])
  })
})
