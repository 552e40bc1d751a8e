import { describe, expect, test } from 'vitest'
import { atTheMoney, currentIv } from './atTheMoney.js'
import { parityAt, pricingInputs, valueContract } from './chainValues.js'
import { chanceInTheMoney, moneyPrice, priceBreakdown } from './priceBreakdown.js'
import { yearsToExpiry } from './series.js'
import { pairByStrike } from './strikes.js'
import { optionPrice, valueOption } from './valueOption.js'

// A Tuesday, at 14:00 in New York.
const PRICED_AT = '2026-03-10T18:00:00Z'

/** A series quoted a hair either side of fair at 30%, with its rows and inputs. `edit` replaces fields of a quote. */
function priced({
  symbol = 'ACME',
  root = symbol,
  expiry = '2027-03-10',
  spot = 100,
  dividends = 0,
  edit,
  ...rest
} = {}) {
  const rate = 0.04
  const years = yearsToExpiry({ root, expiry }, Date.parse(PRICED_AT))
  const forward = spot * Math.exp((rate - dividends) * years)
  const contracts = [98, 99, 100, 101, 102, 104].flatMap((strike) =>
    ['call', 'put'].map((type) => {
      const fair = optionPrice({ type, forward, strike, years, rate, iv: 0.3 })
      const quote = { strike, type, bid: fair * 0.999, ask: fair * 1.001 }
      return { ...quote, ...edit?.(quote) }
    }),
  )
  const chain = { symbol, root, expiry, rate, underlyingPrice: spot, pricedAt: PRICED_AT, contracts, ...rest }
  const rows = pairByStrike(contracts)
  return {
    rows,
    inputs: pricingInputs(chain, rows),
    at: (wanted) => rows.find(({ strike }) => strike === wanted),
  }
}

describe('valuing a contract', () => {
  test('a dividend is read from the forward, so calls and puts agree', () => {
    const { at, inputs } = priced({ dividends: 0.06 })
    expect(inputs.model).toBe('black-scholes')
    expect(valueContract(at(102).call, inputs).iv).toBeCloseTo(0.3, 8)
    expect(valueContract(at(102).put, inputs).iv).toBeCloseTo(0.3, 8)
  })

  test('an index takes Black-76', () => {
    const { at, inputs } = priced({ symbol: 'SPX', root: 'SPXW', underlyingPrice: null })
    expect(inputs.model).toBe('black-76')
    expect(valueContract(at(100).put, inputs).iv).toBeCloseTo(0.3, 8)
  })

  test('two hours out, a spot five cents behind the options leaves theta alone', () => {
    const { at, inputs } = priced({ expiry: '2026-03-10', underlyingPrice: 99.95 })
    const { put } = at(101)
    expect(valueContract(put, inputs).theta).toBeCloseTo(-0.09, 2)
    const onTheBareSpot = { ...inputs, ...put, spot: 99.95, price: (put.bid + put.ask) / 2 }
    expect(valueOption(onTheBareSpot).theta).toBeCloseTo(0.5, 1)
  })

  test('from seven days out, the Greeks take the spot itself', () => {
    expect(priced({ expiry: '2026-03-17', underlyingPrice: 99.95 }).inputs.spot).toBe(99.95)
    expect(priced({ expiry: '2026-03-16', underlyingPrice: 99.95 }).inputs.spot).toBeCloseTo(100, 8)
  })

  test.each([
    ['a zero bid', { bid: 0 }],
    ['a negative bid', { bid: -1 }],
    ['no bid', { bid: null }],
    ['no ask', { ask: null }],
    ['a crossed quote', { bid: 14, ask: 13 }],
  ])('%s has no IV or parity, and harms nothing else', (_, fault) => {
    const { at, inputs } = priced({ edit: ({ strike, type }) => strike === 104 && type === 'call' && fault })
    expect(valueContract(at(104).call, inputs)).toBeNull()
    expect(parityAt(at(104), inputs)).toBeNull()
    expect(priceBreakdown(at(104).call, inputs)).toMatchObject({
      mid: null,
      timeValue: null,
      breakEven: null,
    })
    expect(valueContract(at(104).put, inputs).iv).toBeCloseTo(0.3, 8)
  })

  test.each([
    ['adjusted', { root: 'ACME1' }],
    ['expired', { pricedAt: '2027-03-10T21:00:00Z' }],
  ])('an %s series has no figures', (_, series) => {
    const { at, rows, inputs } = priced(series)
    expect(valueContract(at(100).call, inputs)).toBeNull()
    expect(parityAt(at(100), inputs)).toBeNull()
    expect(atTheMoney(rows, inputs)).toBeNull()
    expect(priceBreakdown(at(98).call, inputs)).toMatchObject({ intrinsic: null, breakEven: null })
  })
})

describe('parity', () => {
  test('a dividend makes the gap negative, but not the gap against the forward', () => {
    const { at, inputs } = priced({ dividends: 0.02 })
    const { gap, forwardGap, beyondSpread } = parityAt(at(98), inputs)
    expect(gap).toBeCloseTo(100 * (Math.exp(-0.02 * inputs.years) - 1), 8)
    expect(forwardGap).toBeCloseTo(0, 8)
    expect(beyondSpread).toBe(false)
  })

  test('a gap is flagged only beyond half of each spread', () => {
    const inputs = { underlyingPrice: 100, forward: 100, years: 1, rate: 0 }
    const row = (bid) => ({ strike: 100, call: { bid, ask: bid + 0.2 }, put: { bid: 5, ask: 5.1 } })
    expect(parityAt(row(5.1), inputs).beyondSpread).toBe(false)
    expect(parityAt(row(5.11), inputs).beyondSpread).toBe(true)
    expect(parityAt(row(4.79), inputs).beyondSpread).toBe(true)
  })
})

describe('the parts of a price', () => {
  const HALF_A_YEAR = { underlyingPrice: 100, forward: 101, years: 0.5 }

  test.each([
    ['call', { intrinsic: 5, timeValue: 2, breakEven: 102, sellerYield: 0.03 }],
    ['put', { intrinsic: 0, timeValue: 7, breakEven: 88, sellerYield: 13 / 95 }],
  ])('of a %s', (type, parts) => {
    const contract = { type, strike: 95, bid: 6.5, ask: 7.5 }
    expect(priceBreakdown(contract, HALF_A_YEAR)).toEqual({ mid: 7, spread: 1, spreadShare: 1 / 7, ...parts })
  })

  test('a bid under intrinsic value yields nothing known, and such a mid has no time value', () => {
    const parts = (ask) => priceBreakdown({ type: 'call', strike: 95, bid: 4.8, ask }, HALF_A_YEAR)
    expect(parts(5.6)).toMatchObject({ timeValue: expect.closeTo(0.2), sellerYield: null })
    expect(parts(5).timeValue).toBeNull()
  })

  test('an index put under its value against the spot still has time value', () => {
    const inputs = {
      symbol: 'SPX',
      model: 'black-76',
      underlyingPrice: 4370,
      forward: 4388,
      rate: 0.05,
      years: 0.08,
    }
    const { intrinsic, timeValue } = priceBreakdown({ type: 'put', strike: 4750, bid: 362, ask: 366 }, inputs)
    expect([intrinsic, timeValue]).toEqual([expect.closeTo(360.55), expect.closeTo(3.45)])
  })

  test('VIX is in the money against its forward, and other indexes against the spot', () => {
    const money = (symbol) => moneyPrice(priced({ symbol, dividends: 0.02 }).inputs)
    expect([money('VIX'), money('SPX')]).toEqual([expect.closeTo(102.02), 100])
  })

  test('the chances of a call and a put add up to one', () => {
    const chance = (type) =>
      chanceInTheMoney({ type, strike: 100 }, 0.2, { forward: 100 * Math.exp(0.05), years: 1 })
    expect([chance('call'), chance('put')]).toEqual([expect.closeTo(0.5596, 4), expect.closeTo(0.4404, 4)])
  })
})

describe('at the money', () => {
  test('is the strike nearest the forward, whose straddle is the expected move', () => {
    const { at, rows, inputs } = priced()
    const { strike, iv, expectedMove } = atTheMoney(rows, inputs)
    const { call, put } = at(104)
    expect(strike).toBe(104)
    expect(iv.both).toBeCloseTo(0.3, 8)
    expect(expectedMove).toBeCloseTo((call.bid + call.ask + put.bid + put.ask) / 2, 10)
  })

  test('without quotes there, IV comes from the next strike and there is no expected move', () => {
    const { rows, inputs } = priced({ edit: ({ strike }) => strike === 104 && { bid: 0 } })
    expect(atTheMoney(rows, inputs)).toMatchObject({ strike: 102, expectedMove: null })
  })
})

describe('current IV', () => {
  const point = (days, call, put = call) => ({ years: days / 365, iv: { call, put, both: (call + put) / 2 } })

  test('is linear in total variance between the series around 30 days', () => {
    const term = [point(60, 0.9), point(40, 0.3), null, point(20, 0.2), point(2, 0.8)]
    expect(currentIv(term)).toBeCloseTo(Math.sqrt((0.04 * 20 + 0.09 * 40) / 2 / 30), 12)
  })

  test('follows the IV type', () => {
    const term = [point(30, 0.2, 0.3)]
    expect(['call', 'put', 'both'].map((type) => currentIv(term, type))).toEqual([0.2, 0.3, 0.25])
  })

  test('is the nearest series when all lie on one side, and null without any', () => {
    expect(currentIv([point(3, 0.5), point(10, 0.4)])).toBe(0.4)
    expect(currentIv([point(90, 0.5), point(45, 0.4)])).toBe(0.4)
    expect(currentIv([null])).toBeNull()
  })
})
