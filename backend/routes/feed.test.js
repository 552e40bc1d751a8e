import supertest from 'supertest'
import { describe, expect, inject, onTestFinished, test } from 'vitest'
import { createTestApp } from '../testing/app.js'
import { startServerProcess } from '../testing/processes.js'
import { contract, openTestFeed, snapshot } from '../testing/realFeed.js'
import { newMongoUrl, openTestStore } from '../testing/stores.js'

const TOKEN = 'a-long-feed-token'
const TIME = '2025-06-09T15:00:00.000Z'
const CHAIN = '/options/chain?symbol=ACME&expiry=2025-06-20'

async function realApp(settings = { feedToken: TOKEN }) {
  const store = await openTestStore()
  return createTestApp({ store, feed: await openTestFeed(store), settings })
}
const push = (api, body, token = TOKEN) =>
  api.post('/feed').auth(token, { type: 'bearer' }).type('json').send(body)

test('a push is served at once, marked as real', async () => {
  const { api } = await realApp()
  const { body } = await push(api, snapshot(TIME, undefined, { rate: undefined })).expect(200)
  expect(body).toEqual({
    success: true,
    source: 'real',
    symbol: 'ACME',
    time: TIME,
    oiDate: '2025-06-09',
    series: 1,
    contracts: 1,
    changed: true,
  })
  expect((await api.get(CHAIN)).body).toMatchObject({
    source: 'real',
    rate: 0.04,
    contracts: [{ openInterest: 50 }],
  })
  await push(api, snapshot('2025-06-09T15:00:05Z', [contract({ openInterest: 60 })]))
  expect((await api.get(CHAIN)).body.contracts[0].openInterest).toBe(60)
})

test('it is off without FEED_TOKEN', async () => {
  const { api } = await realApp({})
  for (const token of [TOKEN, '', 'undefined'])
    expect((await push(api, snapshot(TIME), token)).status).toBe(404)
})

test('a wrong token is refused before the body is parsed', async () => {
  const { api } = await realApp()
  for (const token of ['', 'x', `${TOKEN}x`, TOKEN.toUpperCase()])
    expect((await push(api, '{broken', token)).status).toBe(401)
  expect((await api.post('/feed').send(snapshot(TIME))).status).toBe(401)
  expect((await push(api, '{broken')).status).toBe(400)
})

const withContract = (fields) => ({ contracts: [contract({ strike: 90 }), contract(fields)] })
const withCandle = (fields) => ({
  candles: [{ time: TIME, open: 2, high: 3, low: 1, close: 2, volume: 5, ...fields }],
})

test.each([
  ['"symbol"', { symbol: undefined }],
  ['"symbol"', { symbol: { $ne: '' } }],
  ['"time"', { time: '09/06/2025' }],
  ['"time"', { time: '2025-02-30T15:00:00Z' }],
  ['"time"', { time: 1749481200 }],
  ['time 2098', { time: '2098-06-09T15:00:00Z' }],
  ['"underlyingPrice"', { underlyingPrice: -1 }],
  ['"rate"', { rate: 4.3 }],
  ['"contracts"', { contracts: 'all' }],
  ['"contracts"', { contracts: [], underlyingPrice: null }],
  ['"contracts[0]"', { contracts: [null] }],
  ['"contracts[1].contractSymbol"', withContract({ contractSymbol: 'ACME' })],
  [
    '"contracts[1].contractSymbol" is not an option on ACME',
    withContract({ contractSymbol: 'AAPL250620C00100000' }),
  ],
  ['"contracts[1].strike" must be 105', withContract({ contractSymbol: 'ACME250620C00105000' })],
  ['"contracts[1].strike"', withContract({ strike: 0 })],
  ['"contracts[1].underlying" must be ACME', withContract({ underlying: 'AAPL' })],
  ['"contracts[1].expiry"', withContract({ expiry: '20250620' })],
  ['"contracts[1].type"', withContract({ type: 'straddle' })],
  ['"contracts[1].bid"', withContract({ bid: '2.00' })],
  ['"contracts[1].volume"', withContract({ volume: 1.5 })],
  ['"contracts[1].openInterest"', withContract({ openInterest: -1 })],
  ['"contracts[1].openInterest"', withContract({ openInterest: undefined })],
  ['contracts has the 2025-06-20 90 call twice', withContract({ strike: 90, volume: 11 })],
  ['"quote.last"', { quote: { change: 1 } }],
  ['"candles[0].time"', withCandle({ time: 'noon' })],
  ['"candles[0].high"', withCandle({ high: undefined })],
  ['"candles[0]" is not a candle', withCandle({ close: 9 })],
  ['"interval"', { ...withCandle(), interval: '2m' }],
])('a bad push names %s and stores nothing', async (field, change) => {
  const { api, feed } = await realApp()
  const { status, body } = await push(api, { ...snapshot(TIME), ...change })
  expect([status, body.message]).toEqual([400, expect.stringContaining(field)])
  expect(await feed.directory()).toEqual([])
})

test('a push past the limits gets 413', async () => {
  const { api } = await realApp()
  const many = await push(api, snapshot(TIME, Array(200_001).fill(0)))
  expect([many.status, many.body.message]).toEqual([
    413,
    expect.stringContaining('"contracts" may hold at most 200000'),
  ])
  expect((await push(api, ' '.repeat(64 * 2 ** 20 + 1))).status).toBe(413)
})

describe.skipIf(!inject('mongoUrl'))('two servers on one MongoDB', () => {
  test('take pushes at once, and each acknowledged one outlives a killed server', async () => {
    const env = { DATABASE_URL: newMongoUrl(), FEED_TOKEN: TOKEN }
    const servers = await Promise.all([1, 2].map(() => startServerProcess(['--feed', 'real'], env)))
    for (const server of servers) onTestFinished(() => server.stop())
    const apis = servers.map(({ url }) => supertest(url))
    const strikes = Array.from({ length: 30 }, (_, index) => 80 + index)

    await Promise.all(
      strikes.map((strike) => push(apis[strike % 2], snapshot(TIME, [contract({ strike })])).expect(200)),
    )
    await servers[0].stop('SIGKILL')
    expect((await apis[1].get(CHAIN)).body.contracts.map(({ strike }) => strike)).toEqual(strikes)
  })
})
