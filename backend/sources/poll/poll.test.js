import { gzipSync } from 'node:zlib'
import { describe, expect, onTestFinished, test } from 'vitest'
import { MAX_BYTES } from '../../snapshots/limits.js'
import { startServerProcess, waitUntil } from '../../testing/processes.js'
import { openTestFeed } from '../../testing/realFeed.js'
import { chainCsv, EXPIRY, startStandInSource } from '../../testing/standInSource.js'
import { openTestStore } from '../../testing/stores.js'
import { alert, createUserApp, watchlist } from '../../testing/users.js'
import { defaultPeriodAt, startPolling } from './index.js'
import { followSavedSymbols } from './savedSymbols.js'

const KEY = 'Zx81kQp0secret'
const TIME = '2026-03-10T15:00:00Z'
const serveChain = (res, { symbol }) => res.end(chainCsv({ symbol, time: TIME }))
const refuseWith = (status, headers) => (res) => res.writeHead(status, headers).end(`Bad key ${KEY}`)

async function standIn(answer) {
  const source = await startStandInSource(answer)
  onTestFinished(source.stop)
  return source
}

async function poll(answer, options) {
  const source = await standIn(answer)
  const feed = await openTestFeed(await openTestStore())
  const poller = startPolling({
    url: `${source.url}/{symbol}?apiKey=${KEY}`,
    header: `Authorization: Bearer ${KEY}`,
    symbols: ['ACME'],
    everySeconds: 0.01,
    maxRequests: 60_000,
    take: feed.take,
    log: (line) => feed.logs.push(line),
    ...options,
  })
  onTestFinished(poller.close)
  const failing = () => poller.publicStatus().failing
  return {
    source,
    feed,
    poller,
    failing,
    asked: () => source.requests.map(({ symbol }) => symbol),
    requests: (count) => waitUntil(() => source.requests.length >= count, `${count} requests`),
    fetched: () => waitUntil(() => poller.polls().every(({ okAt }) => okAt), 'every symbol'),
    cause: () => waitUntil(() => failing().length > 0, 'a failure').then(() => failing()[0].error),
  }
}

test.each([
  ['2026-03-10T13:29:00Z', 900],
  ['2026-03-10T13:30:00Z', 15],
  ['2026-03-10T20:30:00Z', 15],
  ['2026-03-10T20:31:00Z', 900],
  ['2026-03-14T15:00:00Z', 900],
])('at %s the default period is %i s', (time, seconds) => {
  expect(defaultPeriodAt(Date.parse(time))).toBe(seconds * 1000)
})

test.each([
  ['etag', 'if-none-match', '"one"'],
  ['last-modified', 'if-modified-since', 'Tue, 10 Mar 2026 15:00:00 GMT'],
])('a chain is stored, and asked for again by its %s', async (name, condition, value) => {
  const { source, feed, requests, failing } = await poll((res, request) =>
    request.headers[condition] ? res.writeHead(304).end() : serveChain(res.setHeader(name, value), request),
  )
  await requests(3)
  expect(source.requests.slice(0, 3).map(({ headers }) => headers[condition])).toEqual([
    undefined,
    value,
    value,
  ])
  expect(source.requests[0].headers.authorization).toBe(`Bearer ${KEY}`)
  expect(await feed.optionSymbols()).toEqual(['ACME'])
  expect(failing()).toEqual([])
})

describe('which symbols', () => {
  test('the named come first, then the open, alerted and listed, up to the limit', async () => {
    const { poller, asked, fetched, failing } = await poll(serveChain, {
      any: true,
      maxSymbols: 4,
      everySeconds: 60,
    })
    poller.want('EEE', 'listed')
    poller.want('DDD', 'quoted')
    poller.want('SPX', 'alert')
    for (const text of [...Array(1000).fill('brk/b'), '../x', 'A?b=c', '']) poller.want(text, 'open')
    await fetched()
    expect(poller.polls().map(({ symbol }) => symbol)).toEqual(['ACME', 'BRK.B', 'SPX', 'DDD'])
    expect(asked().sort()).toEqual(['ACME', 'BRK.B', 'DDD', 'SPX'])
    expect(failing()).toEqual([{ symbol: 'EEE', error: expect.stringContaining('4 symbols') }])
  })

  test('users choose none unless the operator allows it', async () => {
    const { poller } = await poll(serveChain)
    poller.want('BOLT', 'open')
    expect(poller.polls().map(({ symbol }) => symbol)).toEqual(['ACME'])
  })

  test('one that the source has never had gives up its place', async () => {
    const answer = (res, request) => (request.symbol === 'TYPO' ? refuseWith(404) : serveChain)(res, request)
    const { poller, requests, asked } = await poll(answer, {
      symbols: [],
      any: true,
      maxSymbols: 1,
      everySeconds: 60,
    })
    for (const symbol of ['TYPO', 'BOLT']) poller.want(symbol, 'open')
    await requests(2)
    expect(asked()).toEqual(['TYPO', 'BOLT'])
  })

  test('one that the source once had keeps its place through a 404', async () => {
    const { source, poller, fetched, cause } = await poll(serveChain, { any: true, maxSymbols: 1 })
    await fetched()
    source.answer = refuseWith(404)
    await cause()
    poller.want('BOLT', 'open')
    expect(poller.polls().map(({ symbol }) => symbol)).toEqual(['ACME'])
  })

  test('asking for a symbol again does not send it to the back of the queue', async () => {
    const { poller } = await poll(serveChain, { symbols: [], any: true, maxSymbols: 1, everySeconds: 60 })
    for (const symbol of ['ACME', 'BOLT', 'ACME']) poller.want(symbol, 'open')
    expect(poller.polls().map(({ symbol }) => symbol)).toEqual(['ACME'])
  })

  test('synced lists and real alerts are followed with no app open', async () => {
    const { signUp, store } = await createUserApp()
    const onSymbol = (root, fields) =>
      alert(root, { contractSymbol: `${root}350119C00100000`, source: 'real', ...fields })
    await (
      await signUp('a@example.com')
    ).push({
      watchlists: [
        watchlist('kept', { symbols: ['LIST'] }),
        watchlist('gone', { symbols: ['GONE'], deleted: true }),
      ],
      alerts: [
        onSymbol('REAL'),
        onSymbol('SIM', { source: 'simulated' }),
        onSymbol('OVER', { state: 'cancelled' }),
      ],
    })
    const { poller } = await poll(serveChain, { symbols: [], any: true })
    await followSavedSymbols(poller, store.records, await openTestFeed(store))()
    expect(poller.polls().map(({ symbol }) => symbol)).toEqual(['REAL', 'LIST'])
  })
})

// A timer never fires early, so only the least that each wait may be is checked.
describe('pace', () => {
  test('requests keep to their limit a minute', async () => {
    const start = Date.now()
    const { source, requests } = await poll(serveChain, { symbols: ['A', 'B', 'C', 'D'], maxRequests: 200 })
    await requests(4)
    expect(source.requests[3].at - start).toBeGreaterThanOrEqual(3 * 300)
  })

  test('each failure doubles the wait', async () => {
    const { source, requests } = await poll(refuseWith(500), { everySeconds: 0.15 })
    await requests(4)
    expect(source.requests[3].at - source.requests[2].at).toBeGreaterThanOrEqual(600)
  })

  test('Retry-After holds back every symbol, and the log tells of the failure and the recovery', async () => {
    const { source, feed, poller, cause, fetched, failing } = await poll(
      refuseWith(429, { 'Retry-After': '1' }),
      { any: true },
    )
    expect(await cause()).toBe('The source asked for fewer requests (429).')
    source.answer = serveChain
    poller.want('BOLT', 'open')
    await fetched()
    expect(source.requests[1].at - source.requests[0].at).toBeGreaterThanOrEqual(1000)
    expect(failing()).toEqual([])
    expect(feed.logs).toEqual([
      'Polling ACME: The source asked for fewer requests (429).',
      'Polling ACME: The source is back.',
    ])
  })
})

test.each([
  ['refused the key (401)', refuseWith(401)],
  ['did not answer within 0.1 seconds', () => {}, { timeoutSeconds: 0.1 }],
  ['did not answer within 0.2 seconds', (res) => res.write('Strike,'), { timeoutSeconds: 0.2 }],
  ['cannot be reached', (res) => res.destroy()],
  ['keeps redirecting', refuseWith(302, { Location: '/again' })],
  [
    'over the limit of 64 MB',
    (res) => res.setHeader('Content-Encoding', 'gzip').end(gzipSync(Buffer.alloc(MAX_BYTES + 1))),
  ],
  ['Unknown key …', (res) => res.end(JSON.stringify({ status: 'ERROR', error: `Unknown key ${KEY}` }))],
  ['ACME', (res) => serveChain(res, { symbol: 'BOLT' })],
])('a failing source gives its cause, %s, and never the key', async (words, answer, options) => {
  const { feed, poller, cause } = await poll(answer, { everySeconds: 60, ...options })
  expect(await cause()).toContain(words)
  expect(JSON.stringify([poller.polls(), feed.logs, await feed.receipts()])).not.toContain(KEY.slice(0, 6))
})

describe('pages', () => {
  const page = (strike, nextUrl) =>
    JSON.stringify({
      status: 'OK',
      next_url: nextUrl,
      results: ['call', 'put'].map((type) => ({
        details: {
          ticker: `O:ACME350119${type[0].toUpperCase()}00${strike}000`,
          contract_type: type,
          expiration_date: EXPIRY,
          strike_price: strike,
        },
        day: { volume: 5 },
        last_quote: { bid: 1, ask: 1.1, last_updated: Date.parse(TIME) * 1e6 },
        open_interest: 50,
        underlying_asset: { ticker: 'ACME', price: 100 },
      })),
    })

  test('are followed with the key, and stored as one chain', async () => {
    const { source, feed, requests } = await poll((res, { url }) =>
      res
        .setHeader('ETag', '"same"')
        .end(url.searchParams.has('cursor') ? page(105) : page(100, `${url.origin}/ACME?cursor=2`)),
    )
    await requests(3)
    expect(source.requests[1].url.search).toBe(`?cursor=2&apiKey=${KEY}`)
    expect(source.requests[2].headers).not.toHaveProperty('if-none-match')
    expect((await feed.chain('ACME', { root: 'ACME', expiry: EXPIRY })).contracts).toHaveLength(4)
  })

  test.each([
    ['a next page', (link) => (res) => res.end(page(100, link))],
    ['a redirect', (link) => refuseWith(302, { Location: link })],
  ])('%s on another origin is never asked for', async (_, pointAt) => {
    const other = await standIn(serveChain)
    const { feed, cause } = await poll(pointAt(`${other.url}/ACME`))
    expect(await cause()).toContain('another site')
    expect([other.requests, await feed.optionSymbols()]).toEqual([[], []])
  })
})

test('--poll on a sandbox fetches what clients open on the real feed, once for all of them', async () => {
  const source = await standIn(serveChain)
  const { url, stop } = await startServerProcess(
    ['--memory', '--sandbox', '--poll', `${source.url}/{symbol}?k={key}`, '--poll-every', '600'],
    { POLL_HEADER: `X-Key: ${KEY}`, POLL_KEY: 'a&b' },
  )
  onTestFinished(() => stop())
  const expiries = async (query) => (await fetch(`${url}/options/expiries?${query}`)).json()
  await expiries('symbol=AAPL&source=simulated')
  await Promise.all(Array.from({ length: 50 }, () => expiries('symbol=spy')))
  await waitUntil(async () => (await expiries('symbol=SPY')).series[0]?.maxPain === 100, 'the chain')
  expect(source.requests).toMatchObject([{ symbol: 'SPY', headers: { 'x-key': KEY } }])
  expect(source.requests[0].url.search).toBe('?k=a%26b')
})
