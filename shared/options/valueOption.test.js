import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { normalCdf } from './normal.js'
import { optionPrice, valueOption } from './valueOption.js'

const RUNS = { seed: 20260310, numRuns: 20_000 }
const TWO_HOURS = 2 / (24 * 365)
const A_YEAR_AT_THE_MONEY = {
  model: 'black-scholes',
  type: 'call',
  price: 10.4506,
  spot: 100,
  forward: 100 * Math.exp(0.05),
  strike: 100,
  years: 1,
  rate: 0.05,
}

test.each([
  [0, 0.5],
  [0.5, 0.6914624612740131],
  [-1, 0.15865525393145707],
  [-5, 2.866515718791939e-7],
  [-10, 7.619853024160527e-24],
  [-30, 4.906713927148187e-198],
])('the normal distribution at %d keeps 13 digits', (x, expected) => {
  expect(normalCdf(x) / expected).toBeCloseTo(1, 12)
})

describe('worked examples', () => {
  test('Black-Scholes, a year out and at the money', () => {
    const { iv, delta, gamma, theta, vega, rho } = valueOption(A_YEAR_AT_THE_MONEY)
    expect(iv).toBeCloseTo(0.2, 5)
    expect(delta).toBeCloseTo(0.6368, 4)
    expect(gamma).toBeCloseTo(0.018762, 6)
    expect(theta).toBeCloseTo(-0.01757, 5)
    expect(vega).toBeCloseTo(0.3752, 4)
    expect(rho).toBeCloseTo(0.5323, 4)
  })

  test('Black-76 with two hours left needs no spot', () => {
    const input = { type: 'put', price: 10, forward: 5000, strike: 5000, years: TWO_HOURS, rate: 0 }
    expect(valueOption({ model: 'black-76', ...input }).iv).toBeCloseTo(0.3318, 4)
  })

  test.each([
    ['a zero price', { price: 0 }],
    ['a missing price', { price: null }],
    ['a negative price', { price: -1 }],
    ['a price under the intrinsic value', { price: 4.87 }],
    ['a price at the intrinsic value', { price: 10, forward: 110, rate: 0 }],
    ['a call dearer than the stock', { price: 100.01 }],
    ['a put dearer than its discounted strike', { type: 'put', price: 95.2 }],
    ['an expired contract', { years: 0 }],
    ['no forward', { forward: null }],
    ['no spot', { spot: null }],
    ['no rate', { rate: NaN }],
    ['an endless strike', { strike: Infinity }],
  ])('%s has no answer', (_, change) => {
    expect(valueOption({ ...A_YEAR_AT_THE_MONEY, ...change })).toBeNull()
  })
})

const share = fc.integer({ min: 0, max: 1e6 }).map((n) => n / 1e6)
const between = (low, high) => share.map((along) => low + (high - low) * along)
const spread = (low, high) => share.map((along) => low * (high / low) ** along)

/** Contracts priced at a known `iv`, with the strike up to `reach` deviations from the forward. */
const contracts = ({ years, iv, reach }) =>
  fc
    .record({
      model: fc.constantFrom('black-scholes', 'black-76'),
      type: fc.constantFrom('call', 'put'),
      spot: spread(0.05, 700_000),
      rate: between(-0.02, 0.2),
      dividends: between(-0.05, 0.3),
      distance: fc.oneof({ arbitrary: between(-reach, reach), weight: 9 }, fc.constantFrom(0, 1e-12, -1e-7)),
      years,
      iv,
    })
    .map((drawn) => {
      const forward = drawn.spot * Math.exp((drawn.rate - drawn.dividends) * drawn.years)
      const strike = forward * Math.exp(drawn.distance * drawn.iv * Math.sqrt(drawn.years))
      return { ...drawn, forward, strike, price: optionPrice({ ...drawn, forward, strike }) }
    })

// From a second to ten years, and from 1% to 1,000%.
const extreme = contracts({ years: spread(1 / 31_536_000, 10), iv: spread(0.01, 10), reach: 12 })
const ordinary = contracts({ years: spread(1 / 365, 3), iv: spread(0.05, 1.5), reach: 3 })

/** Far enough inside the no-arbitrage bounds that rounding has left some time value in the price. */
function hasAnswer({ type, price, forward, strike, years, rate }) {
  const undiscounted = price * Math.exp(rate * years)
  const intrinsic = Math.max(0, type === 'call' ? forward - strike : strike - forward)
  const ceiling = type === 'call' ? forward : strike
  return Math.min(undiscounted - intrinsic, ceiling - undiscounted) > 1e-11 * undiscounted
}

describe('over extreme inputs', () => {
  const solvable = extreme.filter(hasAnswer)

  test('a price gives an IV that gives the price back', () => {
    fc.assert(
      fc.property(solvable, (contract) => {
        const { iv } = valueOption(contract)
        // Pricing is a difference of two terms as large as the forward, which limits what it can confirm.
        const rounding = 1e-15 * (contract.forward + contract.strike)
        expect(Math.abs(optionPrice({ ...contract, iv }) - contract.price)).toBeLessThan(
          1e-9 * contract.price + rounding,
        )
      }),
      RUNS,
    )
  })

  test('the IV is the one that made the price, however small the price', () => {
    const outOfTheMoney = ({ type, distance }) => distance > 0 === (type === 'call')
    fc.assert(
      fc.property(
        solvable.filter((contract) => outOfTheMoney(contract) && contract.iv ** 2 * contract.years < 36),
        (contract) => void expect(valueOption(contract).iv / contract.iv).toBeCloseTo(1, 7),
      ),
      RUNS,
    )
  })

  test('each Greek is within its bounds', () => {
    fc.assert(
      fc.property(solvable, (contract) => {
        const { model, type, price, spot, forward, strike, years, rate } = contract
        const { iv, delta, gamma, theta, vega, rho } = valueOption(contract)
        const within = (value, least, most, rounding = 0) => {
          const slack = 1e-9 * Math.max(-least, most) + rounding
          expect(value).toBeGreaterThanOrEqual(least - slack)
          expect(value).toBeLessThanOrEqual(most + slack)
        }
        const sign = type === 'call' ? 1 : -1
        const underlying = model === 'black-76' ? forward : spot
        const asset = forward * Math.exp(-rate * years)
        const cash = strike * Math.exp(-rate * years)
        const peak = asset / Math.sqrt(2 * Math.PI)
        const carry = (Math.abs(rate) + Math.abs(contract.dividends)) * (asset + cash)

        within(sign * delta, 0, asset / underlying)
        within(gamma, 0, peak / (underlying ** 2 * iv * Math.sqrt(years)))
        within(100 * vega, 0, peak * Math.sqrt(years))
        within(365 * theta, -carry - (peak * iv) / (2 * Math.sqrt(years)), carry)
        if (model === 'black-76') within(100 * rho, -years * price, 0)
        else within(100 * sign * rho, 0, years * cash, 1e-12 * years * price)
      }),
      RUNS,
    )
  })
})

test('each Greek is the slope of the price, in its stated unit', () => {
  fc.assert(
    fc.property(ordinary, (contract) => {
      const { model, spot, forward, years, rate, iv, dividends, price } = contract
      const index = model === 'black-76'
      const base = { underlying: index ? forward : spot, years, rate, iv }
      function priceWith(name, change) {
        const at = { ...base, [name]: base[name] + change }
        const growth = index ? 1 : Math.exp((at.rate - dividends) * at.years)
        return optionPrice({ ...contract, ...at, forward: at.underlying * growth })
      }
      const slope = (name, step) => (priceWith(name, step) - priceWith(name, -step)) / (2 * step)
      const move = 1e-3 * base.underlying * Math.min(1, iv * Math.sqrt(years))
      const slopes = {
        delta: slope('underlying', move),
        gamma: (priceWith('underlying', move) - 2 * price + priceWith('underlying', -move)) / move ** 2,
        theta: -slope('years', 1e-4 * years) / 365,
        vega: slope('iv', 1e-4 * iv) / 100,
        rho: slope('rate', 1e-5) / 100,
      }
      const greeks = valueOption(contract)
      for (const [name, expected] of Object.entries(slopes)) {
        // Theta passes through zero in the money.
        const floor = name === 'theta' ? 1e-9 * (price + forward) : 0
        expect(Math.abs(greeks[name] - expected), name).toBeLessThan(1e-3 * Math.abs(expected) + floor)
      }
    }),
    { ...RUNS, numRuns: 3000 },
  )
})
