import { expect, test } from 'vitest'
import { readMarketText } from './index.js'

const option = (name, fields) => ({
  option: name,
  bid: 3,
  ask: 3.2,
  iv: 0.3,
  volume: 2.0,
  open_interest: 24.0,
  last_trade_price: 3.1,
  last_trade_time: '2025-06-06T10:35:03',
  ...fields,
})
const file = (timestamp, fields) =>
  JSON.stringify({
    timestamp,
    data: {
      symbol: 'ACME',
      current_price: 104.5,
      close: 103.9,
      prev_day_close: 103.9,
      price_change: 3.3,
      volume: 900,
      options: [option('ACME250620P00100000'), option('ACME1250620C00100000'), option('ACME250620C00100000')],
      ...fields,
    },
  })
const read = (text, options) => readMarketText(text, 'acme.json', { rate: 0.04, ...options }).snapshots[0]

test('the timestamp is UTC, and after hours the price is the close', () => {
  expect(read(file('2025-06-08 00:42:28'))).toMatchObject({
    symbol: 'ACME',
    time: '2025-06-08T00:42:28.000Z',
    pricedAt: '2025-06-06T20:00:00.000Z',
    underlyingPrice: 103.9,
    quote: { last: 103.9, previousClose: 100.6, extPrice: 104.5, volume: 900 },
  })
})

test('in regular hours the price is the current one', () => {
  expect(read(file('2025-06-06 15:00:00')).underlyingPrice).toBe(104.5)
})

test('a price too small to divide by is no price', () => {
  expect(read(file('2025-06-08 00:42:28', { close: 5e-324 })).underlyingPrice).toBeCloseTo(
    100 * Math.exp((-0.04 * 14) / 365),
    4,
  )
})

test('an adjusted root is its own series, and contracts come call first', () => {
  const { chains } = read(file('2025-06-06 15:00:00'))
  expect(chains.map(({ root, contracts }) => [root, contracts.map(({ type }) => type)])).toEqual([
    ['ACME', ['call', 'put']],
    ['ACME1', ['call']],
  ])
  expect(chains[0].contracts[0]).toEqual({
    contractSymbol: 'ACME250620C00100000',
    underlying: 'ACME',
    expiry: '2025-06-20',
    strike: 100,
    type: 'call',
    bid: 3,
    ask: 3.2,
    last: 3.1,
    volume: 2,
    openInterest: 24,
    iv: 0.3,
  })
})

test.each([undefined, '20:42:28', '08/06/2025 00:42:28'])(
  'with the timestamp %s, the time is the latest trade',
  (timestamp) => {
    expect(read(file(timestamp)).time).toBe('2025-06-06T14:35:03.000Z')
  },
)

test('--as-of outranks the timestamp, and a bare date is the end of that day', () => {
  expect(read(file('2025-06-08 00:42:28'), { asOf: '2025-06-02' }).time).toBe('2025-06-03T03:59:59.000Z')
})

test.each([
  ['UnavailableUnavailable', 'so the download failed'],
  [file('2025-06-06 15:00:00').slice(0, -40), 'damaged or cut off'],
  [file('2025-06-06 15:00:00', { options: [] }), 'no contracts'],
  [
    file('2025-06-06 15:00:00', { options: [option('ACME250620C00100000'), null] }),
    'option 2: "" is not a contract symbol',
  ],
  [
    file('2025-06-06 15:00:00', { options: [option('ACME250620C00100000', { open_interest: -1 })] }),
    'option 1: open_interest cannot be "-1"',
  ],
  [
    file('2025-06-06 15:00:00', { options: [{ option: 'ACME250620C00100000', volume: 1 }] }),
    'no open interest',
  ],
])('refusal %#', (text, cause) => expect(() => read(text)).toThrow(cause))

test('other JSON is unrelated', () => {
  for (const text of ['{"name":"x"}', '[1, 2]', '{"options":["a"]}'])
    expect(() => read(text)).toThrow(expect.objectContaining({ isUnrelated: true }))
})
