import fc from 'fast-check'
import { expect, test } from 'vitest'
import { fairPrice } from '../testing/americanTree.js'
import { analyzeChain } from './analyzeChain.js'
import { americanInputs, valueContract } from './chainValues.js'
import { yearsToExpiry } from './series.js'
import { valueOption } from './valueOption.js'

function valued(option, price = fairPrice(option), model = 'american') {
  const forward = option.spot * Math.exp((option.rate - option.dividends) * option.years)
  return valueOption({ ...option, model, forward, price })
}

const PUT = { type: 'put', spot: 100, strike: 120, years: 1, rate: 0.05, dividends: 0, iv: 0.25 }

test.each([
  ['a put in the money', {}],
  ['a put out of the money', { strike: 90, years: 0.1, dividends: 0.013 }],
  ['a put on a negative yield', { strike: 105, rate: 0, dividends: -0.03 }],
  ['a put on a yield above the rate', { strike: 150, years: 2, dividends: 0.08, iv: 0.6 }],
  ['a call on a high yield', { type: 'call', strike: 85, rate: 0.01, dividends: 0.06 }],
])('%s has the IV and Greeks of a long tree', (_, fields) => {
  const option = { ...PUT, ...fields }
  const moved = (name, by) => fairPrice({ ...option, [name]: option[name] + by })
  const slope = (name, by) => (moved(name, by) - moved(name, -by)) / (2 * by)
  const { iv, delta, ...others } = valued(option)
  expect(Math.abs(iv - option.iv)).toBeLessThan(0.0003)
  expect(Math.abs(delta - slope('spot', 1))).toBeLessThan(0.001)
  // Wide enough to see past the tree's own ripples.
  const reach = 12 * option.iv * Math.sqrt(option.years)
  const expected = {
    gamma: (moved('spot', reach) - 2 * fairPrice(option) + moved('spot', -reach)) / reach ** 2,
    theta: -slope('years', option.years / 10) / 365,
    vega: slope('iv', 0.01) / 100,
    rho: slope('rate', 0.003) / 100,
  }
  for (const name in expected) expect(Math.abs(others[name] / expected[name] - 1), name).toBeLessThan(0.03)
})

test('a put two cents from being exercised keeps its IV, and a delta that Black-Scholes misses', () => {
  const option = { ...PUT, strike: 113.57, years: 0.67, rate: 0.054, dividends: 0.023, iv: 0.14 }
  expect(fairPrice(option) - 13.57).toBeCloseTo(0.02, 2)
  expect(valued(option)).toMatchObject({ iv: expect.closeTo(0.14, 3), delta: expect.closeTo(-0.96, 2) })
  expect(valued(option, fairPrice(option), 'black-scholes').delta).toBeGreaterThan(-0.75)
})

test('a call without dividends is European, and a price at or under intrinsic value has no IV', () => {
  const call = { ...PUT, type: 'call' }
  expect(valued(call, 4)).toEqual(valued(call, 4, 'black-scholes'))
  expect([20, 19, 0, 120, NaN].map((price) => valued(PUT, price))).toEqual(Array(5).fill(null))
})

test('an unknown model is refused by name', () => {
  for (const model of ['binomial', 'toString', null])
    expect(() => valued(PUT, 25, model)).toThrow(`"${model}" is not a pricing model`)
})

test('any quote gives sound figures or none, and never more IV than Black-Scholes', () => {
  const between = (min, max, unit) => fc.noBias(fc.integer({ min, max })).map((count) => count * unit)
  const quotes = fc.record({
    type: fc.constantFrom('call', 'put'),
    strike: between(2, 60, 5),
    years: between(1, 160, 1).map((root) => root ** 2 / 8760),
    rate: between(-2, 20, 0.005),
    dividends: between(-10, 40, 0.005),
    timeValue: between(1, 60, 1).map((root) => root ** 2 / 200),
  })
  const isSound = ({ timeValue, ...fields }) => {
    const option = { spot: 100, ...fields }
    const sign = option.type === 'call' ? 1 : -1
    const price = Math.max(0, sign * (100 - option.strike)) + timeValue
    const values = valued(option, price)
    if (values === null) return
    expect(Object.values(values).every(Number.isFinite)).toBe(true)
    expect(Math.min(values.iv, values.gamma, values.vega, sign * values.delta)).toBeGreaterThan(0)
    expect(sign * values.delta).toBeLessThanOrEqual(Math.max(1, Math.exp(-option.dividends * option.years)))
    expect(values.iv).toBeLessThan((valued(option, price, 'black-scholes')?.iv ?? Infinity) + 0.0005)
  }
  fc.assert(fc.property(quotes, isSound), { seed: 16, numRuns: 3000 })
})

test("a chain's American yield is the one that its prices were made with", () => {
  const series = { symbol: 'ACME', root: 'ACME', expiry: '2027-03-10', pricedAt: '2026-03-10T18:00:00Z' }
  const market = { ...PUT, years: yearsToExpiry(series, Date.parse(series.pricedAt)), dividends: 0.01 }
  const contracts = [95, 100, 105, 120].flatMap((strike) =>
    ['call', 'put'].map((type) => {
      const fair = fairPrice({ ...market, type, strike })
      return { type, strike, bid: fair - 0.05, ask: fair + 0.05 }
    }),
  )
  const chain = { ...series, rate: market.rate, underlyingPrice: 100, contracts }
  const inputs = americanInputs(analyzeChain(chain))
  expect(market.rate - Math.log(inputs.forward / 100) / market.years).toBeCloseTo(0.01, 3)
  for (const contract of contracts) expect(valueContract(contract, inputs).iv).toBeCloseTo(0.25, 3)
  expect(valueContract(contracts.at(-1), analyzeChain(chain).inputs).iv).toBeGreaterThan(0.26)

  expect(americanInputs(analyzeChain({ ...chain, symbol: 'SPX', root: 'SPXW' })).model).toBe('black-76')
})
