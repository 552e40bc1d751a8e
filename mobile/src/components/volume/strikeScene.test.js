import { expect, test } from 'vitest'
import { testChain } from '@/testing/market'
import { ladder } from '../../../../e2e/support/snapshots.js'
import { seriesFigures } from './seriesFigures'
import { strikeColumns } from './strikeColumns'
import { placeFlags, strikeScene } from './strikeScene'
import { openingWindow, strikeLimits } from './strikeWindow'

const chainOf = (options) => testChain({ expiry: '2026-03-20', ...options })

function sceneOf(chain, options) {
  const columns = strikeColumns(chain)
  return strikeScene({
    columns,
    size: { width: 336, height: 340 },
    window: openingWindow(columns, 336),
    metric: 'both',
    style: 'grouped',
    painCurve: true,
    ...options,
  })
}

test('opens with the spot and a far max pain both in view', () => {
  const figures = ({ strike }) => ({ openInterest: strike === 250 ? 900_000 : 1 })
  const { marks } = sceneOf(chainOf({ strikes: ladder(50, 1, 300), figures }))
  expect(marks.map(({ label, side }) => [label, side])).toEqual([
    ['Spot 100.00', null],
    ['Max pain 250', null],
  ])
})

test('opens on the strikes that trade, not on empty wings', () => {
  const figures = ({ strike }) => (Math.abs(strike - 100) > 8 ? { volume: 0, openInterest: 0 } : {})
  expect(openingWindow(strikeColumns(chainOf({ strikes: ladder(50, 1, 100), figures })), 336)).toEqual({
    from: 91,
    to: 109,
  })
})

test('the value axis fits the strikes in view, unless it is locked', () => {
  const window = { from: 104, to: 121 }
  const oiPane = (options) => sceneOf(chainOf(), { metric: 'oi', window, ...options }).panes[0]
  expect(oiPane().scale.high).toBe(100)
  expect(oiPane({ style: 'stacked' }).scale.high).toBe(200)
  expect(oiPane({ locked: { oi: 40 } })).toMatchObject({
    scale: { high: 40 },
    title: 'Open interest (up to 100)',
  })
  expect(sceneOf(chainOf(), { window }).marks.map(({ side }) => side)).toEqual(['left', 'left'])
})

test('flags stay apart and inside the plot', () => {
  for (const x of [-500, 3, 120, 236, 900]) {
    const [left, right] = placeFlags(
      [
        { x, label: 'Max pain 4450' },
        { x: x + 1, label: 'Spot 4,369.71' },
      ],
      236,
    )
    expect([left.left >= 0, left.left + left.width < right.left, right.left + right.width <= 236]).toEqual([
      true,
      true,
      true,
    ])
  }
})

test.each([
  ['one strike', chainOf({ strikes: [100] })],
  ['only puts', { ...chainOf(), contracts: chainOf().contracts.filter(({ type }) => type === 'put') }],
  ['no OI', chainOf({ figures: () => ({ openInterest: 0 }) })],
  ['no volume', chainOf({ figures: () => ({ volume: 0 }) })],
  ['no spot', { ...chainOf(), underlyingPrice: null, previousClose: null }],
])('a series with %s draws bars and no broken number', (_, chain) => {
  const scene = sceneOf(chain)
  const { from, to, minSpan } = strikeLimits(strikeColumns(chain))
  expect(scene.panes.some(({ paths }) => paths.puts !== '')).toBe(true)
  expect(Math.min(to - from, minSpan)).toBeGreaterThan(0)
  const everything = JSON.stringify([scene, seriesFigures(chain)], (_key, value) =>
    typeof value === 'number' ? String(value) : value,
  )
  expect(everything).not.toMatch(/NaN|Infinity|undefined/)
})

test('without open interest there is no max pain and no line', () => {
  const chain = chainOf({ figures: () => ({ openInterest: 0 }) })
  expect(seriesFigures(chain)).toMatchObject({ maxPain: '—', oiRatio: '—', largestCallStrike: '—' })
  expect(sceneOf(chain)).toMatchObject({ marks: [{ kind: 'spot' }], zone: null, curve: null })
})

test('the tiles keep calls and puts, and volume and OI, apart', () => {
  const figures = ({ type, strike }) =>
    type === 'call'
      ? { volume: 100, openInterest: strike === 110 ? 3000 : 0 }
      : { volume: 50, openInterest: strike === 95 ? 6000 : 0 }
  expect(seriesFigures(chainOf({ figures }))).toEqual({
    maxPain: '100',
    painDistance: 'At the spot',
    painZone: 'Zone 95–110 · 9 strikes',
    oiDate: 'OI of Mar 10, 2026',
    callVolume: '900',
    putVolume: '450',
    callOI: '3K',
    putOI: '6K',
    volumeRatio: '0.50',
    oiRatio: '2.00',
    largestCallStrike: '110',
    largestCallCount: '3,000 contracts',
    largestPutStrike: '95',
    largestPutCount: '6,000 contracts',
  })
})
