import { describe, expect, test, vi } from 'vitest'
import { maxPain } from '../../shared/index.js'
import { createTestApp } from '../testing/app.js'

const CHAIN = '/options/chain?symbol=AAPL&expiry=2026-08-21'

test('quotes come in the order asked, under one spelling, without unknown or malformed symbols', async () => {
  const { api } = await createTestApp()
  const { body } = await api.get('/quotes').query({ symbols: 'brk/b, ^spx,NOPE,<b>,SPXW,' }).expect(200)
  expect(body).toMatchObject({
    success: true,
    source: 'simulated',
    quotes: [{ symbol: 'BRK.B' }, { symbol: 'SPX' }],
  })
})

test('search suggests 20 symbols before anything is typed', async () => {
  const { api } = await createTestApp()
  expect((await api.get('/symbols?q=')).body.symbols).toHaveLength(20)
  expect((await api.get('/symbols?q=apple')).body.symbols).toEqual([
    { symbol: 'AAPL', name: 'Apple Inc.', type: 'stock', sector: 'Information Technology' },
  ])
})

test('the expiry list, the chain and the daily stats give one max pain', async () => {
  const { api } = await createTestApp()
  const chain = (await api.get(CHAIN)).body
  const { series } = (await api.get('/options/expiries?symbol=aapl')).body
  const { stats } = (await api.get('/oi-stats?symbol=AAPL&expiry=2026-08-21')).body
  const { strike } = maxPain(chain.contracts, chain.previousClose)
  expect(series.find(({ expiry }) => expiry === chain.expiry)).toMatchObject({
    maxPain: strike,
    strikeCount: chain.contracts.length / 2,
    oiDate: '2026-07-15',
    expired: false,
  })
  expect([stats.length, stats.at(-1).maxPain]).toEqual([30, strike])
})

test('a date without a root means the PM series', async () => {
  const { api } = await createTestApp()
  const path = '/options/chain?symbol=SPX&expiry=2026-08-21'
  expect((await api.get(path)).body).toMatchObject({ root: 'SPXW', settlement: 'pm' })
  expect((await api.get(`${path}&root=spx`)).body).toMatchObject({ root: 'SPX', settlement: 'am' })
})

test.each(['NVR', 'NOPE'])('%s has an empty expiry list', async (symbol) => {
  const { api } = await createTestApp()
  const { body } = await api.get('/options/expiries').query({ symbol }).expect(200)
  expect(body).toMatchObject({ symbol, time: null, underlyingPrice: null, series: [] })
})

test.each([
  ['/quotes', 400, 'symbols'],
  ['/quotes?symbols=,', 400, 'symbols'],
  [`/quotes?symbols=${'A,'.repeat(201)}`, 400, 'symbols'],
  [`/symbols?q=${'a'.repeat(101)}`, 400, 'q'],
  ['/options/expiries?symbol=A&symbol=B', 400, 'symbol'],
  ['/options/expiries?symbol=%00', 400, 'symbol'],
  ['/options/chain?symbol=AAPL', 400, 'expiry'],
  ['/options/chain?symbol=AAPL&expiry=2026-02-30', 400, 'expiry'],
  [`${CHAIN}&root=a.b`, 400, 'root'],
  ['/candles?symbol=AAPL&interval=2m', 400, 'interval'],
  ['/oi-stats', 400, 'symbol'],
  ['/options/chain?symbol=AAPL&expiry=2026-07-10', 404, 'expiry'],
  [`${CHAIN}&root=MSFT`, 404, 'root'],
  ['/options/chain?symbol=NVR&expiry=2026-08-21', 404, 'symbol'],
])('%s gets %i and names "%s"', async (path, status, field) => {
  const { api } = await createTestApp()
  const { body } = await api.get(path).expect(status)
  expect(body).toEqual({ success: false, message: expect.stringMatching(`^"${field}" `) })
})

describe('polling', () => {
  test('a snapshot is built once for all clients, however they spell the request', async () => {
    const { api, feed, clock } = await createTestApp()
    const chain = vi.spyOn(feed, 'chain')
    await Promise.all(
      [CHAIN, CHAIN, '/options/chain?expiry=2026-08-21&symbol=aapl&_=1'].map((path) =>
        api.get(path).expect(200),
      ),
    )
    expect(chain).toHaveBeenCalledTimes(1)
    clock.advance(5000)
    expect((await api.get(CHAIN)).body.time).toBe('2026-07-15T15:00:05.000Z')
  })

  test("an unchanged chain gets a 304 that still carries the feed's time", async () => {
    const { api, clock, url } = await createTestApp()
    const { etag } = (await api.get(CHAIN)).headers
    clock.advance(2000)
    const again = await fetch(url + CHAIN, { headers: { 'If-None-Match': etag } })
    expect([again.status, again.headers.get('X-Feed-Now')]).toEqual([304, '2026-07-15T15:00:02.000Z'])
    clock.advance(3000)
    await api.get(CHAIN).set('If-None-Match', etag).expect(200)
  })

  test('a reply is gzipped only for a client that accepts it', async () => {
    const { api } = await createTestApp()
    const zipped = await api.get(CHAIN).expect('Content-Encoding', 'gzip').expect('Vary', 'Accept-Encoding')
    const plain = await api.get(CHAIN).set('Accept-Encoding', 'gzip;q=0')
    expect([plain.headers['content-encoding'], plain.body]).toEqual([undefined, zipped.body])
  })

  test('a failure is not remembered', async () => {
    const { api, feed } = await createTestApp()
    vi.spyOn(feed, 'chain').mockRejectedValueOnce(new Error('Once.'))
    await api.get(CHAIN).expect(500)
    expect((await api.get(CHAIN)).status).toBe(200)
  })
})
