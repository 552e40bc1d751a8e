import { expect, test } from 'vitest'
import { valueContract } from './chainValues.js'
import { valueSpread } from './spread.js'

const INPUTS = { model: 'black-scholes', underlyingPrice: 100, spot: 100, forward: 100, years: 0.1, rate: 0 }
const MIDS = { '95 put': 1.2, '100 put': 3, '100 call': 3, '105 call': 1.2 }

function leg(text, fields) {
  const [action, strike, type] = text.split(' ')
  const mid = MIDS[`${strike} ${type}`]
  const contract = { strike: Number(strike), type, bid: mid - 0.05, ask: mid + 0.05, ...fields }
  return { contract, sign: action === 'buy' ? 1 : -1 }
}

test.each([
  ['sell 100 put', 'buy 95 put', -1.8, 180, 320, [98.2]],
  ['buy 100 call', 'sell 105 call', 1.8, 320, 180, [101.8]],
  ['buy 100 call', 'buy 100 put', 6, Infinity, 600, [94, 106]],
  ['sell 105 call', 'sell 95 put', -2.4, 240, Infinity, [92.6, 107.4]],
  ['sell 100 put', 'sell 95 put', -4.2, 420, 19_080, [95.8]],
  ['buy 100 call', 'buy 105 call', 4.2, Infinity, 420, [104.2]],
  ['buy 105 call', 'sell 95 put', 0, Infinity, 9500, [95, 105]],
])('%s and %s', (first, second, cost, mostMade, mostLost, breakEvens) => {
  expect(valueSpread([leg(first), leg(second)], INPUTS).atMid).toEqual({
    cost,
    mostMade,
    mostLost,
    breakEvens,
  })
})

test('at the bid and ask each leg gives up half its spread, and Greeks are net', () => {
  const legs = [leg('sell 100 put'), leg('buy 95 put')]
  const { atQuote, greeks } = valueSpread(legs, INPUTS)
  expect(atQuote).toEqual({ cost: -1.7, mostMade: 170, mostLost: 330, breakEvens: [98.3] })
  const [sold, bought] = legs.map(({ contract }) => valueContract(contract, INPUTS))
  expect(greeks.delta).toBeCloseTo(bought.delta - sold.delta, 12)
  expect([greeks.delta > 0, greeks.theta > 0, greeks.vega < 0]).toEqual([true, true, true])
})

test('a leg without a bid can be bought but not sold, and an old quote neither', () => {
  const costs = (second) => {
    const { atMid, atQuote, greeks } = valueSpread([leg('sell 100 put'), second], INPUTS)
    return [atMid.cost, atQuote.cost, greeks.delta]
  }
  expect(costs(leg('buy 95 put', { bid: 0, ask: 0.05 }))).toEqual([null, -2.9, null])
  expect(costs(leg('sell 95 put', { bid: 0, ask: 0.05 }))).toEqual([null, null, null])
  expect(costs(leg('buy 95 put', { oldQuoteTime: '2026-03-10T14:00:00Z' }))).toEqual([null, null, null])
})

test('an adjusted series has a cost but no known payout', () => {
  const { atMid } = valueSpread([leg('sell 100 put'), leg('buy 95 put')], { ...INPUTS, forward: null })
  expect(atMid).toEqual({ cost: -1.8, mostMade: null, mostLost: null, breakEvens: null })
})
