import { sumByStrike, valueOption } from '@ovc/shared'
import { describe, expect, test } from 'vitest'
import { barAtPoint } from '@/src/components/charts/pairedBars'
import { testChain } from '@/testing/market'
import { farWalls } from '../../../../e2e/support/examples.js'
import { ladder } from '../../../../e2e/support/snapshots.js'
import { METRICS } from './measures'
import { seriesFigures } from './seriesFigures'
import { strikeReadout } from './strikeReadout'
import { placeFlags, strikeScene } from './strikeScene'
import { strikeView } from './strikeView'
import {
  createAxisMemory,
  createWindowMemory,
  openingWindow,
  strikeLimits,
  windowOfRange,
} from './strikeWindow'

const STYLES = ['grouped', 'mixed', 'stacked']
const chainOf = (options) => testChain({ expiry: '2026-03-20', ...options })
const INDEX = { ...chainOf(farWalls), underlyingPrice: 4370 }

function sceneOf(reply, options) {
  const view = strikeView(reply)
  const size = { width: 390, height: 410 }
  const window = openingWindow(view, size.width)
  return strikeScene({ view, size, window, metric: 'both', style: 'grouped', painCurve: true, ...options })
}

const barsIn = (path) =>
  [...path.matchAll(/M(\S+) ([^V]+)V([^h]+)h([^V]+)V/g)].map((match) => {
    const [left, base, end, width] = match.slice(1).map(Number)
    return { left, base, end, width }
  })

describe('the window', () => {
  test('opens with the spot and a far max pain both in view', () => {
    const figures = ({ strike }) => ({ openInterest: strike === 250 ? 900_000 : 1 })
    const { marks } = sceneOf(chainOf({ strikes: ladder(50, 1, 300), figures }))
    expect(marks.map(({ label, side }) => [label, side])).toEqual([
      ['Spot 100.00 ±3.33', null],
      ['Max pain 250', null],
    ])
  })

  test('names an implied price as such', () => {
    expect(sceneOf({ ...chainOf(), priceIsImplied: true }).marks.map(({ label }) => label)).toContain(
      'Implied 100.00 ±3.33',
    )
  })

  test('opens on the strikes that trade, not on empty wings', () => {
    const figures = ({ strike }) => (Math.abs(strike - 100) > 8 ? { volume: 0, openInterest: 0 } : {})
    const view = strikeView(chainOf({ strikes: ladder(50, 1, 100), figures }))
    expect(openingWindow(view, 336)).toEqual({ from: 91, to: 109 })
  })

  test('is fitted once for a series, whatever day or refresh follows', () => {
    const windowFor = createWindowMemory()
    const first = windowFor(strikeView(INDEX), 390)
    expect(windowFor(strikeView({ ...INDEX, underlyingPrice: 5100, date: '2026-03-09' }), 390)).toBe(first)
    const other = strikeView(chainOf({ expiry: '2026-04-17' }))
    expect(windowFor.copy()(strikeView(INDEX), 390)).toBe(first)
    expect(windowFor.copy()(other, 390).to).toBeLessThan(130)
    expect(windowFor(strikeView(INDEX), 390)).toBe(first)
    expect(windowFor(other, 390).to).toBeLessThan(130)
  })

  test('comes from a link only when its range is sound', () => {
    expect(windowOfRange('-2.5-4500')).toEqual({ from: -2.5, to: 4500 })
    for (const range of ['5-5', '9-1', 'a-b', '1.2.3-4', '1-1e400', '', ['1-2', '3-4']])
      expect(windowOfRange(range)).toBeNull()
  })
})

describe('the value axis', () => {
  const window = { from: 104, to: 121 }
  const oiPane = (options) => sceneOf(chainOf(), { metric: 'oi', window, ...options }).panes[0]

  test('fits the strikes in view, and says how tall a bar that it cuts is', () => {
    expect(oiPane()).toMatchObject({ scale: { high: 100 }, cutAt: null })
    expect(oiPane({ style: 'stacked' }).scale.high).toBe(200)
    expect(oiPane({ extentFor: () => ({ low: 0, high: 40 }) })).toMatchObject({
      scale: { high: 40 },
      cutAt: '100',
    })
  })

  test('counts the strike on the right-hand edge', () => {
    expect(oiPane({ window: { from: 80, to: 100 } }).scale.high).toBe(5000)
  })

  test('is not moved by a neighbour that is drawn ahead', () => {
    const extentFor = createAxisMemory()
    const highOf = (memory, high, place, date) =>
      memory('oi', { low: 0, high }, { holdsDays: true, place, date }).high
    highOf(extentFor, 900, 'here', null)
    expect(highOf(extentFor.copy(), 300, 'here', '03-09')).toBe(900)
    expect(highOf(extentFor.copy(), 50, 'next expiry', null)).toBe(50)
    expect(highOf(extentFor, 300, 'here', '03-09')).toBe(900)
  })

  test('holds from day to day, but follows a refresh, a pan and an empty first day', () => {
    const extentFor = createAxisMemory()
    const highOn = (date, high, place = 'here') =>
      extentFor('oi', { low: 0, high }, { holdsDays: true, place, date }).high
    expect([highOn(null, 900), highOn(null, 950), highOn('03-09', 300), highOn('03-06', 2000)]).toEqual([
      900, 950, 950, 950,
    ])
    expect([highOn('03-06', 0, 'there'), highOn('03-05', 70, 'there')]).toEqual([0, 70])
  })
})

describe('a far wall', () => {
  test('has a marker at the edge, with its strike and size', () => {
    const [pane] = sceneOf(INDEX, { metric: 'oi' }).panes
    expect(pane.markers).toEqual([
      { strike: 4000, side: 'put', label: '4000 put 160K' },
      { strike: 5000, side: 'call', label: '5000 call 105K' },
    ])
  })

  test('has none once in view, and nor have the small bars beyond it', () => {
    const [pane] = sceneOf(INDEX, { metric: 'oi', window: { from: 3900, to: 5100 } }).panes
    expect(pane.markers).toEqual([null, null])
  })
})

describe.each(STYLES)('in the %s style, the tooltip', (style) => {
  const view = strikeView(INDEX)
  const SPANS = [30, 120, 300, 580, 620, 900, 1400, 2100]

  test.each(SPANS)('gives the figure that each bar is drawn to, with %d points in view', (span) => {
    const { panes, bars, frame } = sceneOf(INDEX, { style, window: { from: 3990, to: 3990 + span } })
    let tried = 0
    for (const { key, paths, scale } of panes) {
      for (const side of ['calls', 'puts']) {
        for (const { left, width, base, end } of barsIn(paths[side])) {
          // A mixed call shows beside its put.
          const x = left + width * (style === 'mixed' && side === 'calls' ? 0.12 : 0.5)
          if (x < 2 || x > frame.width - 2 || base - end < 2 || end < scale.top) continue
          const value = view.sides(key)[side][barAtPoint(bars, x, (base + end) / 2)]
          expect(Math.abs(scale.y(0) - scale.y(value) - (base - end))).toBeLessThan(0.15)
          tried++
        }
      }
    }
    expect(tried).toBeGreaterThan(2)
  })

  test('finds the wall of 159,894, zoomed out, from a finger that is a little off it', () => {
    const { bars, frame } = sceneOf(INDEX, { style, metric: 'oi', window: strikeLimits(view) })
    for (const off of [-3, 0, 3]) {
      const { strike, columns } = strikeReadout(view, 'oi', barAtPoint(bars, frame.x(4000) + off, 250))
      expect([strike, columns[1].put]).toEqual([4000, '159,894'])
    }
  })
})

describe('the signed measures', () => {
  test('OI change has bars either side of zero, and is in the tooltip with its date', () => {
    const figures = ({ strike, type }) => ({ oiChange: strike !== 100 ? null : type === 'call' ? 600 : -200 })
    const chain = { ...chainOf({ figures }), previousOiDate: '2026-03-09' }
    const [{ title, paths, scale }] = sceneOf(chain, { metric: 'change' }).panes
    const ends = (side) => barsIn(paths[side]).map(({ end }) => end)
    expect(title).toBe('OI change since Mar 9')
    expect(ends('calls')).toEqual([expect.closeTo(scale.y(600), 0)])
    expect(ends('puts')).toEqual([expect.closeTo(scale.y(-200), 0)])
    const changeAt = (index) => strikeReadout(strikeView(chain), 'oi', index).columns[2]
    expect([changeAt(4), changeAt(3)]).toMatchObject([
      { call: '+600', put: '−200' },
      { call: '—', put: '—' },
    ])
  })

  test('OI change says so when there is no earlier day', () => {
    const { panes, yTicks } = sceneOf(chainOf(), { metric: 'change' })
    expect([panes[0].note, yTicks]).toEqual(['No earlier day’s OI to compare with', []])
  })

  test('gamma is dollars for a 1% move, calls up and puts down, with the flip between them', () => {
    const open = { 'call 105': 2000, 'put 95': 2000 }
    const chain = chainOf({
      figures: ({ type, strike }) => ({ openInterest: open[`${type} ${strike}`] ?? 0 }),
    })
    const view = strikeView(chain)
    const { bid, ask } = chain.contracts.find(({ type, strike }) => type === 'call' && strike === 105)
    const { gamma } = valueOption({
      ...view.analysis.inputs,
      type: 'call',
      strike: 105,
      price: (bid + ask) / 2,
    })
    expect(view.totals('gamma').calls / ((gamma * 2000 * 100 * 100 ** 2) / 100)).toBeCloseTo(1, 6)

    const { panes, marks } = sceneOf(chain, { metric: 'gamma' })
    const [[call], [put]] = [barsIn(panes[0].paths.calls), barsIn(panes[0].paths.puts)]
    expect([call.end < call.base, put.end > put.base]).toEqual([true, true])
    expect(marks.find(({ kind }) => kind === 'flip').value).toBeCloseTo(99.6, 0)
    expect(sceneOf(chain).marks.map(({ kind }) => kind)).not.toContain('flip')
  })
})

test('a sum has no max pain, and its tooltip names the expiries in a bar', () => {
  const sized = (root, expiry, openInterest) => testChain({ root, expiry, figures: () => ({ openInterest }) })
  const chains = [
    sized('SPX', '2026-03-20', 9000),
    sized('SPXW', '2026-03-20', 500),
    sized('SPXW', '2026-03-27', 40),
    sized('SPX', '2027-01-15', 700),
  ]
  const sum = { through: 'all', underlyingPrice: 100, ...sumByStrike(chains, 100) }
  expect(sceneOf(sum)).toMatchObject({ marks: [{ kind: 'spot' }], zone: null, move: null, curve: null })
  expect(strikeReadout(strikeView(sum), 'oi', 0)).toMatchObject({
    columns: [{ call: '40' }, { call: '10,240' }, { call: '—' }],
    notes: ['OI in Mar 20 SPX: 18K · Jan 15 ’27: 1.4K · Mar 20 SPXW: 1K · others: 80'],
  })
})

test('flags stay apart and inside the plot, and shorten where three would not fit', () => {
  for (const x of [-500, 3, 120, 282, 900]) {
    const flags = placeFlags(
      [
        { x, label: 'Max pain 4450', short: 'Pain 4450' },
        { x: x + 1, label: 'Spot 4,369.71 ±140', short: 'Spot 4370' },
        { x: x + 2, label: 'Flip 4496', side: 'right' },
      ],
      282,
    )
    const edges = [0, ...flags.flatMap(({ left, width }) => [left, left + width]), 282]
    expect(edges).toEqual([...edges].sort((a, b) => a - b))
    expect(flags[1].label).toBe('Spot 4370')
  }
})

test.each([
  ['one strike', chainOf({ strikes: [100] })],
  ['only puts', { ...chainOf(), contracts: chainOf().contracts.filter(({ type }) => type === 'put') }],
  ['no OI', chainOf({ figures: () => ({ openInterest: 0 }) })],
  ['unknown OI', chainOf({ figures: () => ({ openInterest: null }) })],
  ['unknown volume and prices', chainOf({ figures: () => ({ volume: null, bid: null, ask: null }) })],
  ['no spot', { ...chainOf(), underlyingPrice: null, previousClose: null }],
])('a series with %s draws bars, and no broken number under any metric', (_, chain) => {
  const view = strikeView(chain)
  const { from, to, minSpan } = strikeLimits(view)
  expect(sceneOf(chain).panes.some(({ paths }) => paths.puts !== '')).toBe(true)
  expect(Math.min(to - from, minSpan)).toBeGreaterThan(0)
  for (const { value: metric } of METRICS) {
    const shown = [
      { ...sceneOf(chain, { metric }), view: null },
      seriesFigures(view),
      strikeReadout(view, metric, 0),
    ]
    const everything = JSON.stringify(shown, (_key, value) =>
      typeof value === 'number' ? String(value) : value,
    )
    expect(everything).not.toMatch(/NaN|Infinity|undefined/)
  }
})
