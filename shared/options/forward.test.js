import { expect, test } from 'vitest'
import { pairByStrike } from './strikes.js'
import { chainForward } from './forward.js'

const quote = (type, strike, bid, ask) => ({ type, strike, bid, ask })
// Exactly a year before the close of 2027-03-10.
const CHAIN = {
  root: 'ACME',
  expiry: '2027-03-10',
  pricedAt: '2026-03-10T21:00:00Z',
  rate: 0.05,
  underlyingPrice: 100,
}
const PAIRS = [
  quote('call', 100, 9.9, 10.1),
  quote('put', 100, 6.9, 7.1),
  quote('call', 105, 7.4, 7.6),
  quote('put', 105, 9.4, 9.6),
]
const forwardOf = (contracts, changes) => chainForward({ ...CHAIN, ...changes }, pairByStrike(contracts))

test('comes from the strike where the two mids are closest', () => {
  expect(forwardOf(PAIRS)).toBeCloseTo(105 - 2 * Math.exp(0.05), 10)
})

test('passes over zero bids, crossed quotes and lone sides', () => {
  const unusable = [
    quote('call', 101, 0, 16),
    quote('put', 101, 7.9, 8.1),
    quote('call', 102, 8.1, 7.9),
    quote('put', 102, 7.9, 8.1),
    quote('call', 103, 8, 8),
  ]
  expect(forwardOf([...PAIRS, ...unusable])).toBe(forwardOf(PAIRS))
  expect(forwardOf(unusable)).toBeCloseTo(100 * Math.exp(0.05), 10)
})

test('expired and adjusted series have none, nor has one without any price', () => {
  expect([
    forwardOf(PAIRS, { expiry: '2026-03-10' }),
    forwardOf(PAIRS, { root: 'ACME1' }),
    forwardOf([], { underlyingPrice: null }),
  ]).toEqual([null, null, null])
})
