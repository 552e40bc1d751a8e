import { expect, test } from 'vitest'
import { testChain } from '@/testing/market'
import { contractFacts, formatTimeLeft } from './contractFacts'

const CALL = { strike: 90, type: 'call' }
const factsWith = (quote, fields) =>
  contractFacts(
    testChain({
      expiry: '2026-04-17',
      figures: ({ strike, type }) => strike === 90 && type === 'call' && quote,
      ...fields,
    }),
    CALL,
  )

test.each([
  [{ bid: 0 }, {}, /no bid/],
  [{ ask: null }, {}, /no ask/],
  [{ bid: 12, ask: 11 }, {}, /crossed/],
  [{ bid: 9, ask: 9.5 }, {}, /no-arbitrage/],
  [{ oldQuoteTime: '2026-03-10T14:00:00Z' }, {}, /older/],
  [{}, { root: 'ACME1' }, /adjusted/],
  [{}, { expiry: '2026-03-09' }, /expired/],
])('a contract without IV says why: %j %j', (quote, fields, reason) => {
  expect(factsWith(quote, fields)).toMatchObject({
    valuations: [{ values: null }, { values: null }],
    unvalued: expect.stringMatching(reason),
  })
})

test('a stock has both models, and an index one', () => {
  const models = (symbol) => factsWith({}, { symbol }).valuations.map(({ inputs }) => inputs.model)
  expect([models('ACME'), models('SPX')]).toEqual([['black-scholes', 'american'], ['black-76']])
})

test('a strike that is not listed has no facts', () => {
  expect(contractFacts(testChain({ expiry: '2026-04-17' }), { ...CALL, strike: 91 })).toBeNull()
})

test('time left is in days and hours, then hours and minutes', () => {
  const hours = (count) => formatTimeLeft(count / (365 * 24))
  expect([665.5, 24, 1.99, -1].map(hours)).toEqual(['27 days 17 h', '1 day 0 h', '1 h 59 min', '0 h 0 min'])
})
