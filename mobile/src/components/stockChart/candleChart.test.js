import { candleColumns, MINUTE } from '@ovc/shared'
import { describe, expect, it } from 'vitest'
import { risingCandles } from '@/testing/candles'
import { mergeIntoBars } from './candleBars'
import { candlesAsOf, gapsOf } from './candleCoverage'
import { candleScene } from './candleScene'
import { candleTooltip } from './candleTooltip'
import { candlesIn, openingView, refreshedView, viewLimits } from './candleView'
import { computeStudies, legendLabel } from './studies'
import { timeTicks } from './timeTicks'

const SIZE = { width: 360, height: 400 }
const MINUTES = { start: '2026-03-10T13:30:00Z', length: MINUTE }
const days = (first, end) => candleColumns(risingCandles(first, end), '1D')
const minutes = (end) => candleColumns(risingCandles(0, end, MINUTES), '1m')
const viewOf = (columns, from, to) => ({ columns, origin: 0, window: { from, to } })
function closesIn(view) {
  const [first, end] = candlesIn(view, view.window)
  return [view.columns.close[first], view.columns.close[end - 1]]
}

describe('a refresh', () => {
  it('follows the newest candle from the right edge', () => {
    const view = openingView(days(0, 200), 360)
    expect(closesIn(view)).toEqual([241, 299])
    expect(closesIn(refreshedView(view, days(0, 200), 360))).toEqual([241, 299])
    expect(closesIn(refreshedView(view, days(50, 203), 360))).toEqual([244, 302])
  })

  it.each([
    ['adds new candles', 0, 205],
    ['drops old ones', 30, 205],
    ['brings older ones', -40, 200],
  ])('leaves a view of the past alone when it %s', (_, first, end) => {
    const view = viewOf(days(0, 200), 100.3, 140.3)
    const next = refreshedView(view, days(first, end), 360)
    expect(next.window).toBe(view.window)
    expect(closesIn(next)).toEqual([200, 240])
  })

  it('opens on the newest candles when those in view are gone', () =>
    expect(closesIn(refreshedView(viewOf(days(0, 200), 0, 20), days(100, 300), 360))).toEqual([341, 399]))
})

describe('the scene', () => {
  const sceneOf = (view, ...indicators) =>
    candleScene({ view, size: SIZE, studies: computeStudies(indicators, view.columns) })

  it('draws one flat candle, with distinct price labels', () => {
    const columns = candleColumns(
      [{ time: MINUTES.start, open: 5, high: 5, low: 5, close: 5, volume: 0 }],
      '1m',
    )
    const { paths, yTicks, lastPrice } = sceneOf(openingView(columns, 360))
    expect(paths.up.candles).toMatch(/^M[-\d. VhMz]+$/)
    expect(lastPrice.label).toBe('5.00')
    expect(new Set(yTicks.map(({ label }) => label)).size).toBe(yTicks.length)
  })

  it('draws no more than the screen can show, however far it is zoomed out', () => {
    const view = openingView(days(0, 10_000), 360)
    const { paths, frame } = sceneOf({ ...view, window: viewLimits(view) })
    expect(paths.up.candles.split('M').length).toBeLessThan(frame.width)
  })

  it('keeps the extremes and the volume of candles that merge', () => {
    const bars = mergeIntoBars({ columns: days(0, 6), origin: 0 }, [1, 6], {
      pixelsPerUnit: 0.5,
      x: (x) => x,
    })
    expect(bars).toMatchObject({
      open: [99, 103],
      high: [105, 107],
      low: [97, 101],
      close: [103, 105],
      volume: [6000, 3000],
    })
  })

  it('fits the price axis to the candles in view, and tags the last price only when it is on it', () => {
    const { yTicks, lastPrice } = sceneOf(viewOf(days(0, 200), 20, 40))
    expect(yTicks.map(({ label }) => label)).toEqual(['120.00', '125.00', '130.00', '135.00', '140.00'])
    expect(lastPrice).toBe(null)
  })

  it('labels levels with their prices', () => {
    const { labels } = sceneOf(openingView(days(0, 46), 360), { name: 'fibonacci', params: [46] })
    expect(labels.map(({ text }) => text)).toEqual(
      expect.arrayContaining(['0% 147.00', '50% 122.00', '100% 97.00']),
    )
  })

  it('breaks the VWAP line where a period starts', () => {
    const { marks } = sceneOf(openingView(days(0, 21), 360), { name: 'vwap', params: [2] })
    expect(marks[0].line.match(/M/g)).toHaveLength(3)
  })
})

describe('time ticks', () => {
  const labels = (columns, pixels) =>
    timeTicks(columns, [0, columns.count], (index) => index * pixels, {
      pixelsPerUnit: pixels,
      width: 300,
    }).map(({ label }) => label)

  it("fall on round times of New York's clock", () =>
    expect(labels(minutes(50), 5)).toEqual(['09:45', '10:00', '10:15']))

  it('name months, and a year where it starts', () =>
    expect(labels(days(-60, 30), 3)).toEqual(['Dec', '2026', 'Feb']))
})

describe('figures in words', () => {
  const columns = days(0, 30)
  const studies = computeStudies(
    [
      { name: 'sma', params: [3] },
      { name: 'sma', params: [200] },
      { name: 'donchian', params: [2] },
      { name: 'fibonacci', params: [30] },
    ],
    columns,
  )
  const rowsAt = (height) =>
    candleTooltip(columns, studies, { width: 360, height })
      .tooltipAt(14)
      .rows.map(({ label, value }) => `${label}: ${value}`)

  it('give the newest value in the legend, or why there is none', () =>
    expect(studies.map((study) => legendLabel(study, columns))).toEqual([
      'SMA 3: 128.00',
      'SMA 200: too few candles',
      'DC 2: 131.00 / 128.00 / 125.00',
      'Fib 30: 0% 131.00',
    ]))

  it('fold the tooltip in a short chart', () => {
    expect(rowsAt(400).slice(5)).toEqual([
      'SMA 3: 113.00',
      'DC 2 upper: 116.00',
      'DC 2 middle: 113.00',
      'DC 2 lower: 110.00',
      'Fib 50%: 114.00',
    ])
    expect(rowsAt(120)).toEqual([
      'Open / Close: 113.00 / 114.00',
      'High / Low: 116.00 / 111.00',
      'SMA 3: 113.00',
      'DC 2: 116.00 / 113.00 / 110.00',
      'Fib 50%: 114.00',
    ])
  })
})

describe("the candles' age", () => {
  it("is the quote's while they keep up, overnight too", () => {
    for (const [count, time] of [
      [31, '2026-03-10T14:00:20Z'],
      [390, '2026-03-11T02:00:00Z'],
    ])
      expect(candlesAsOf(minutes(count), { time })).toBe(time)
  })

  it('is their own when the quote has left them behind', () =>
    expect(candlesAsOf(minutes(31), { time: '2026-03-10T15:00:00Z' })).toBe('2026-03-10T14:00:00.000Z'))
})

describe('gaps', () => {
  const at = (interval, ...times) =>
    candleColumns(
      times.map((time) => ({ time, open: 1, high: 2, low: 1, close: 2, volume: 1 })),
      interval,
    )

  it.each([
    ['a weekend and a holiday', '1D', '2026-01-16T05:00Z', '2026-01-20T05:00Z', undefined],
    ['a weekend on which the clocks go back', '1D', '2026-10-30T04:00Z', '2026-11-02T05:00Z', undefined],
    ['a missing Wednesday', '1D', '2026-01-20T05:00Z', '2026-01-22T05:00Z', '1 trading day'],
    ['a missing week', '1W', '2026-01-12T05:00Z', '2026-01-26T05:00Z', '4 trading days'],
    ['a night', '1m', '2026-01-20T20:59Z', '2026-01-21T14:30Z', undefined],
    ['the afternoon of a half-day', '1h', '2026-11-27T17:30Z', '2026-11-30T14:30Z', undefined],
    ['a quiet pre-market', '1m', '2026-01-20T09:00Z', '2026-01-20T14:30Z', undefined],
    ['ten minutes without a trade', '1m', '2026-01-20T15:00Z', '2026-01-20T15:11Z', undefined],
    ['a day that stops at 14:00', '5m', '2026-01-20T18:55Z', '2026-01-21T14:30Z', '120 min'],
  ])('over %s', (_, interval, before, after, gap) =>
    expect(gapsOf(at(interval, before, after)).get(1)).toBe(gap),
  )

  it('are drawn, labelled and read out', () => {
    const columns = at('1D', '2025-09-25T04:00Z', '2025-09-26T04:00Z', '2026-01-26T05:00Z')
    const { gaps, labels, frame } = candleScene({ view: openingView(columns, 360), size: SIZE, studies: [] })
    expect(gaps).toBe(`M${Math.round(frame.x(1.5))} 0V${frame.height}`)
    expect(labels).toMatchObject([{ text: 'Gap: 81 trading days' }])
    const { tooltipAt } = candleTooltip(columns, [], SIZE)
    expect([1, 2].map((index) => tooltipAt(index).rows.at(-1).label)).toEqual(['Volume', 'Gap before'])
  })
})
