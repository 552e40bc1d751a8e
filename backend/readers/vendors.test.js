// Each vendor's own traps. What they share is in conformance.test.js.
import { describe, expect, test } from 'vitest'
import { bytesOf, FORMATS, listed, MONDAY_AFTERNOON } from '../testing/chainFormats.js'
import { lines, one } from '../testing/chainTables.js'
import { readMarketBytes } from './index.js'

const CLOSE = Date.parse('2026-03-02T21:00Z')
const EVENING = Date.parse('2026-03-03T00:30Z')
const PAIR = [listed('XYZ260320C00100000'), listed('XYZ260320P00100000')]

/** A vendor's reply, after `edit` has changed it. */
function reply(format, edit = () => {}, chain = {}) {
  const json = FORMATS[format].write({
    symbol: 'XYZ',
    time: MONDAY_AFTERNOON,
    price: 104.5,
    contracts: PAIR,
    ...chain,
  })
  edit(json)
  return json
}
const read = (...args) => one(JSON.stringify(reply(...args)), 'chain.json')
const firstOf = ({ chains }) => chains[0].contracts[0]

describe('Cboe', () => {
  const prices = ({ data }) =>
    Object.assign(data, { close: 103.9, prev_day_close: 103.9, price_change: 3.3, volume: 900 })

  test('after hours the price is the close', () => {
    expect(read('Cboe', prices, { time: EVENING }).quote).toMatchObject({
      last: 103.9,
      previousClose: 100.6,
      extPrice: 104.5,
      volume: 900,
      priceIsImplied: false,
    })
  })

  test('a date given by the user does not turn an evening price into a regular one', () => {
    const text = JSON.stringify(reply('Cboe', prices, { time: EVENING }))
    expect(one(text, 'a.json', { asOf: '2026-03-02' })).toMatchObject({
      time: '2026-03-02T19:00:00.000Z',
      underlyingPrice: 103.9,
    })
  })

  test('a price too small to divide by is no price', () => {
    expect(read('Cboe', undefined, { price: 5e-324 })).toMatchObject({
      underlyingPrice: 100,
      priceIsImplied: true,
    })
  })

  test.each([undefined, '20:42:28', '08/06/2025 00:42:28'])(
    'with the timestamp %s, the time is the latest trade',
    (timestamp) => {
      expect(read('Cboe', (json) => Object.assign(json, { timestamp })).time).toBe('2026-03-02T19:00:00.000Z')
    },
  )
})

describe('Yahoo', () => {
  const result = (json) => json.optionChain.result[0]

  test("a morning reply has the new day's OI and the last close, with that close's change", () => {
    const morning = {
      preMarketTime: Date.parse('2026-03-03T13:00Z') / 1000,
      preMarketPrice: 106,
      regularMarketChange: -0.5,
      longName: 'Xyz Inc.',
    }
    expect(read('Yahoo', (json) => Object.assign(result(json).quote, morning))).toMatchObject({
      name: 'Xyz Inc.',
      oiDate: '2026-03-03',
      volumeDate: '2026-03-02',
      quote: { last: 104.5, previousClose: 105, extPrice: 106 },
    })
  })

  test("the morning's price outranks the evening's that the reply still holds", () => {
    const sessions = {
      postMarketTime: EVENING / 1000,
      postMarketPrice: 103,
      preMarketTime: Date.parse('2026-03-03T13:00Z') / 1000,
      preMarketPrice: 106,
    }
    expect(read('Yahoo', (json) => Object.assign(result(json).quote, sessions)).quote.extPrice).toBe(106)
  })

  test('an absent count is 0, and a formatted value is its raw one', () => {
    const edit = (json) =>
      Object.assign(result(json).options[0].calls[0], {
        volume: undefined,
        openInterest: { raw: 1200, fmt: '1.2k' },
      })
    expect(firstOf(read('Yahoo', edit))).toMatchObject({ volume: 0, openInterest: 1200 })
  })
})

describe('Schwab', () => {
  const call = (json) => json.callExpDateMap['2026-03-20:18']['100.0'][0]

  test('IV is a percentage, and -999 is missing', () => {
    const edit = (json) => Object.assign(call(json), { volatility: 23.245, openInterest: -999 })
    expect(firstOf(read('Schwab', edit))).toMatchObject({ iv: 0.23245, openInterest: null })
  })

  test("beside closing quotes, a stock's price may be the evening's, so it is implied", () => {
    expect(read('Schwab', undefined, { time: CLOSE - 73 })).toMatchObject({
      underlyingPrice: 100,
      priceIsImplied: true,
    })
  })

  test('a close that was rolled forward, with a change of 0, is not the previous close', () => {
    const previousCloseWith = (underlying) =>
      read('Schwab', (json) => Object.assign(json, { underlying })).quote.previousClose
    expect(previousCloseWith({ close: 102, change: 2.5 })).toBe(102)
    expect(previousCloseWith({ close: 104.5, change: 0 })).toBeNull()
  })

  test.each(['$SPX', '$SPX.X'])('%s keeps its level', (symbol) => {
    const chain = { symbol, time: CLOSE, price: 5000, contracts: [listed('SPXW260320C05000000')] }
    expect(read('TD Ameritrade', undefined, chain)).toMatchObject({ symbol: 'SPX', underlyingPrice: 5000 })
  })
})

test('Tradier writes a list of one as the item, and 0 for no trade', () => {
  const edit = ({ options }) => (options.option = { ...options.option[0], trade_date: 0, last: null })
  expect(firstOf(read('Tradier', edit))).toMatchObject({ volume: 5, last: null })
})

describe('Polygon', () => {
  const NEXT = 'https://source.invalid/chain?cursor=2'
  const page = (contracts, next_url) =>
    bytesOf(reply('Polygon', (json) => Object.assign(json, { next_url }), { contracts }))
  const poll = (...pages) => readMarketBytes(pages, { rate: 0, fetchedAt: MONDAY_AFTERNOON })
  const first = page([PAIR[0]], NEXT)

  test('pages make one snapshot, once the last is there', async () => {
    expect(await poll(first)).toMatchObject({ snapshots: [], nextUrl: NEXT })
    expect(await poll(first, page([PAIR[1]], NEXT), page([]))).toEqual(await poll(page(PAIR)))
  })

  test('a page that failed refuses them all', async () => {
    await expect(poll(first, bytesOf({ status: 'ERROR', error: 'Too many requests' }))).rejects.toThrow(
      'Too many requests',
    )
  })

  test('a plan without quotes is dated by its volume', () => {
    function edit({ results }) {
      for (const option of results)
        Object.assign(option, { last_quote: undefined, underlying_asset: { ticker: 'I:SPX', value: 5001 } })
      results[0].day = {}
    }
    const snapshot = read('Polygon', edit, {
      contracts: ['C', 'P'].map((type) => listed(`SPXW260320${type}05000000`)),
    })
    expect(snapshot).toMatchObject({
      symbol: 'SPX',
      underlyingPrice: 5001,
      volumeDate: '2026-03-02',
      hasClockTime: false,
    })
    expect(snapshot.chains[0].contracts).toMatchObject([
      { bid: null, volume: 0 },
      { bid: null, volume: 5 },
    ])
  })
})

describe('the OCC', () => {
  const list = (...rows) =>
    lines(
      'Series Search Results for XYZ',
      'ProductSymbol\tyear\tMonth\tDay\tInteger\tDec\tC/P\tCall\tPut\tPosition Limit\t',
      ...rows,
    )
  const BOTH = 'XYZ   \t\t2026\t03\t20\t22\t500\tC P \t41\t700\t25000000'
  const readList = (text) => one(text, '2026-03-02.txt')

  test('a row holds both sides, and FLEX series are left out', () => {
    expect(readList(list(BOTH, '2XYZ  \t\t2026\t03\t19\t21\t760\tC   \t9\t0\t0')).chains).toMatchObject([
      {
        contracts: [
          { strike: 22.5, type: 'call', openInterest: 41 },
          { type: 'put', openInterest: 700 },
        ],
      },
    ])
  })

  test('a list that stops inside a figure is refused', () => {
    expect(() => readList(list(BOTH).slice(0, -11))).toThrow(/row 3: .* the download may be unfinished/)
  })
})

test.each([
  [
    { finance: { result: null, error: { code: 'Unauthorized', description: 'Invalid Crumb' } } },
    'error reply instead of a chain: "Invalid Crumb"',
  ],
  [{ optionChain: { result: [], error: null } }, 'the chain has no contracts'],
  [
    { errors: [{ status: 401, title: 'Unauthorized', detail: 'Client not authorized' }] },
    '"Client not authorized"',
  ],
  [{ symbol: 'NOPE', status: 'FAILED', callExpDateMap: {}, putExpDateMap: {} }, 'may not know the symbol'],
  [{ fault: { faultstring: 'Invalid Access Token' } }, '"Invalid Access Token"'],
  [{ options: null }, 'the chain has no contracts'],
  [{ status: 'NOT_AUTHORIZED', request_id: '1', message: 'Upgrade your plan.' }, '"Upgrade your plan."'],
  [{ Information: 'Your key A1B2C3D4E5F6G7H8 is past its limit.' }, '"Your key … is past its limit."'],
  [
    reply('Alpha Vantage', (json) => (json.message = 'This sample is artificial.')),
    '"This sample is artificial."',
  ],
  [
    reply('Cboe', ({ data }) => data.options.forEach((option) => delete option.open_interest)),
    'no open interest',
  ],
  [reply('Cboe', ({ data }) => data.options.push(null)), 'option 3: it is not a contract'],
  [reply('Cboe', ({ data }) => (data.current_price = 'high')), "the underlying's price"],
  [JSON.stringify(reply('Yahoo')).slice(0, -40), 'damaged or cut off'],
  [
    '<?xml version="1.0"?><options><option><symbol>XYZ260320C00100000</symbol>',
    'it is XML; download the chain as JSON',
  ],
  [
    '<Error><Code>AccessDenied</Code><Message>Access Denied</Message></Error>',
    'the download failed: "Access Denied"',
  ],
  ['UnavailableUnavailable', 'so the download failed'],
])('a failed reply is refused as what it is: case %#', async (content, cause) => {
  const error = await readMarketBytes(bytesOf(content), { name: 'chain.json', rate: 0 }).catch(
    (refusal) => refusal,
  )
  expect([error.status, error.message, Boolean(error.isUnrelated)]).toEqual([
    400,
    expect.stringContaining(cause),
    false,
  ])
})

test.each(['{"name":"x"}', '[1, 2]', '{"options":["a"]}', '{"half":'])(
  '%s is no market data at all',
  (text) => {
    expect(() => one(text)).toThrow(expect.objectContaining({ isUnrelated: true }))
  },
)
