import { describe, expect, test } from 'vitest'
import { analyzeChain } from './analyzeChain.js'
import { valueContract } from './chainValues.js'
import { yearsToExpiry } from './series.js'
import { sumByStrike } from './sumByStrike.js'
import { optionPrice } from './valueOption.js'

const PRICED_AT = '2026-03-10T18:00:00Z'
const RATE = 0.04
const IV = 0.3
const STRIKES = [90, 95, 100, 105, 110]
const NO_QUOTE = { bid: 0, ask: 0 }

/** A series on a spot of 100, quoted at 30%. `held` maps 'call 100' to its OI, or to fields of its own. */
function priced({ symbol = 'ACME', expiry = '2026-04-17', held, ...fields }) {
  const years = yearsToExpiry({ root: symbol, expiry }, Date.parse(PRICED_AT))
  const forward = 100 * Math.exp(RATE * years)
  const contracts = STRIKES.flatMap((strike) =>
    ['call', 'put'].map((type) => {
      const price = optionPrice({ type, forward, strike, years, rate: RATE, iv: IV })
      const own = held[`${type} ${strike}`] ?? 0
      const figures = typeof own === 'number' ? { openInterest: own } : own
      return { strike, type, bid: price, ask: price, volume: 0, oiChange: null, ...figures }
    }),
  )
  const market = { rate: RATE, underlyingPrice: 100, pricedAt: PRICED_AT }
  return { symbol, root: symbol, expiry, ...market, contracts, ...fields }
}

// Straight from the definition, with the spot at `price`.
function totalAt(chains, price) {
  let total = 0
  for (const chain of chains) {
    const years = yearsToExpiry(chain, Date.parse(PRICED_AT))
    const deviation = IV * Math.sqrt(years)
    for (const { strike, type, openInterest } of chain.contracts) {
      const d1 = (Math.log(price / strike) + RATE * years) / deviation + deviation / 2
      const gamma = Math.exp((-d1 * d1) / 2) / Math.sqrt(2 * Math.PI) / (price * deviation)
      total += (type === 'call' ? 1 : -1) * gamma * openInterest * price ** 2
    }
  }
  return total
}

describe('gamma exposure', () => {
  test.each([
    ['a stock', 'ACME', '2026-04-17', 'spot'],
    ['a stock under seven days out', 'ACME', '2026-03-13', 'spot'],
    ['an index', 'SPX', '2027-03-19', 'forward'],
  ])('of %s is gamma × OI × U², with puts negative', (_, symbol, expiry, against) => {
    const chain = priced({ symbol, expiry, held: { 'call 105': 700, 'put 95': 300 } })
    const { gamma, rows, inputs } = analyzeChain(chain)
    const dollars = (contract) =>
      valueContract(contract, inputs).gamma * contract.openInterest * inputs[against] ** 2
    expect(gamma.calls).toEqual([0, 0, 0, expect.closeTo(dollars(rows[3].call), 3), 0])
    expect(gamma.puts).toEqual([0, expect.closeTo(-dollars(rows[1].put), 3), 0, 0, 0])
    expect(gamma).toMatchObject({ callTotal: gamma.calls[3], putTotal: gamma.puts[1], leftOutShare: 0 })
  })

  test("borrows the other side's IV, and leaves out a strike with none", () => {
    const held = {
      'call 90': { openInterest: 600, ...NO_QUOTE },
      'put 90': 200,
      'call 110': { openInterest: 150, ...NO_QUOTE },
      'put 110': { openInterest: 50, ...NO_QUOTE },
    }
    const { calls, puts, leftOutShare } = analyzeChain(priced({ held })).gamma
    expect(calls[0]).toBeCloseTo(-3 * puts[0], 6)
    expect([calls[4], puts[4], leftOutShare]).toEqual([null, null, 0.2])
  })

  test('of an expired series is unknown, not zero', () => {
    const chain = priced({ held: { 'call 100': 10, 'put 100': 10 }, pricedAt: '2026-04-17T20:00:00Z' })
    expect(analyzeChain(chain)).toMatchObject({
      gamma: { callTotal: null, putTotal: null, leftOutShare: 1 },
      gammaFlip: null,
    })
  })
})

describe('the flip', () => {
  const expectSignChange = (chains, flip) =>
    expect(totalAt(chains, flip - 0.01) * totalAt(chains, flip + 0.01)).toBeLessThan(0)

  test.each(['2026-03-11', '2026-04-17', '2026-09-18'])(
    'is where the total changes sign, for %s',
    (expiry) => {
      const chain = priced({ expiry, held: { 'put 95': 1100, 'call 105': 1000 } })
      expectSignChange([chain], analyzeChain(chain).gammaFlip)
    },
  )

  test('is the nearer of two', () => {
    const held = { 'put 90': 1000, 'call 100': 1000, 'put 105': 1000 }
    const chain = priced({ expiry: '2026-03-13', held })
    const flip = analyzeChain(chain).gammaFlip
    expectSignChange([chain], flip)
    expect([totalAt([chain], 92) < 0, Math.floor(flip)]).toEqual([true, 102])
  })

  test('does not exist past 15%, with one side, or without a spot', () => {
    const far = priced({ expiry: '2027-03-19', held: { 'put 95': 1300, 'call 105': 1000 } })
    expect(totalAt([far], 115) * totalAt([far], 300)).toBeLessThan(0)
    const held = { 'put 95': 1100, 'call 105': 1000 }
    for (const chain of [far, priced({ held: { 'call 100': 5 } }), priced({ held, underlyingPrice: null })])
      expect(analyzeChain(chain).gammaFlip).toBeNull()
  })

  test('of several series is that of their total', () => {
    const chains = [
      priced({ expiry: '2026-03-20', held: { 'put 95': 900 } }),
      priced({ expiry: '2026-04-17', held: { 'call 105': 1000 } }),
    ]
    expectSignChange(chains, sumByStrike(chains, 100).gammaFlip)
    // Series from an earlier file keep their own price.
    expectSignChange(chains, sumByStrike(chains, 104).gammaFlip)
  })
})

describe('a sum by strike', () => {
  const call = (openInterest, volume, oiChange = null) => ({ 'call 100': { openInterest, volume, oiChange } })
  const at100 = ({ strikes }) => strikes.find(({ strike }) => strike === 100)

  test('adds each measure, names the three largest parts, and has no max pain', () => {
    const chains = [
      priced({ expiry: '2026-03-13', held: call(10, 400, 5) }),
      priced({ expiry: '2026-03-20', held: call(40, 0, -30) }),
      priced({ expiry: '2026-03-27', held: { ...call(20, 7), 'put 90': 500 } }),
      priced({ expiry: '2026-04-17', held: call(30, 1, 2) }),
    ]
    const sum = sumByStrike(chains, 100)
    const callGamma = chains.reduce((total, chain) => total + analyzeChain(chain).gamma.calls[2], 0)
    expect(at100(sum)).toMatchObject({
      callOI: 100,
      putOI: 0,
      callVolume: 408,
      callOIChange: -23,
      putOIChange: null,
      callGamma: expect.closeTo(callGamma, -1),
      seriesCount: 4,
    })
    const placesOf = (measure) => at100(sum).parts[measure].map(([place]) => place)
    expect(['oi', 'volume', 'change'].map(placesOf)).toEqual([
      [1, 3, 2],
      [0, 2, 3],
      [1, 0, 3],
    ])
    expect(sum.walls).toEqual({ call: { strike: 100, count: 100 }, put: { strike: 90, count: 500 } })
    expect(sum.totals).toMatchObject({ totalCallOI: 100, totalPutOI: 500, putOIChange: null })
    expect(sum).not.toHaveProperty('maxPain')
  })

  test("takes an old series' OI but not its volume", () => {
    const old = priced({ expiry: '2026-03-20', held: call(40, 900), isOld: true })
    expect(at100(sumByStrike([priced({ held: call(10, 5) }), old], 100))).toMatchObject({
      callOI: 50,
      callVolume: 5,
    })
    expect(sumByStrike([old], 100).totals.callVolume).toBeNull()
  })

  test('of no series knows nothing', () => {
    expect(sumByStrike([], null)).toMatchObject({
      strikes: [],
      totals: { totalCallOI: null },
      gamma: { callTotal: null },
      gammaFlip: null,
    })
  })
})
