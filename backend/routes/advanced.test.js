import { describe, expect, test, vi } from 'vitest'
import { ladder, snapshot } from '../../e2e/support/snapshots.js'
import { currentIv, DAY, SCAN_KINDS } from '../../shared/index.js'
import { MAX_HITS } from '../services/scans.js'
import { at, CALL, daysAgo, EXPIRY, real, simulated, TODAY } from '../testing/subscriber.js'

test.each([
  ['get', '/scans?kind=bigMoney'],
  ['get', `/options/history?contract=${CALL}`],
  ['get', '/iv/intraday?symbol=ACME'],
  ['post', '/options/crossings'],
])('%s %s is for subscribers only, even once its reply is cached', async (method, path) => {
  const { api, guest, user, clock } = await real()
  await user.call(method, path).send({ alerts: [] }).expect(200)
  await api[method](path).expect(403)
  await (await guest()).call(method, path).expect(403)
  clock.advance(32 * DAY)
  expect((await user.call(method, path).expect(403)).body.message).toMatch('Advanced plan')
})

test.each([
  ['/scans', 'kind'],
  ['/scans?kind=sweeps', 'kind'],
  ['/scans?kind=unusualVolume&type=straddle', 'type'],
  ['/scans?kind=unusualVolume&minMultiplier=lots', 'minMultiplier'],
  ['/scans?kind=unusualVolume&sort=ivNow', 'sort'],
  ['/options/history?contract=ACME', 'contract'],
  [`/options/history?contract=${CALL}&range=2Y`, 'range'],
  ['/iv/intraday', 'symbol'],
])('%s is refused, naming %s', async (path, field) => {
  const { user } = await real()
  expect((await user.call('get', path).expect(400)).body.message).toMatch(`"${field}"`)
})

describe('scans of the real feed', () => {
  test('volume has no multiplier until five days are on record, and OI none until the day before is', async () => {
    const { get, push } = await real()
    await push(at(0), ({ type }) => (type === 'put' ? { volume: 600, openInterest: 700, last: 20 } : {}))
    const short = { hits: [], scanned: 2, shortHistory: 2 }
    expect(await get('/scans', { kind: 'unusualOI' })).toMatchObject(short)
    expect((await get('/scans', { kind: 'bigMoney' })).hits).toMatchObject([{ premium: 1_200_000 }])

    for (const age of [2, 3, 4, 5]) await push(at(0, daysAgo(age)))
    expect(await get('/scans', { kind: 'unusualVolume' })).toMatchObject(short)
    expect(await get('/scans', { kind: 'unusualOI' })).toMatchObject(short)

    await push(at(0, daysAgo(1)), () => ({ volume: 0 }))
    expect(await get('/scans', { kind: 'unusualVolume' })).toMatchObject({
      source: 'real',
      time: at(0),
      shortHistory: 0,
      hits: [{ type: 'put', volume: 600, avgVolume: 8, multiplier: 75 }],
    })
    expect((await get('/scans', { kind: 'unusualOI' })).hits).toMatchObject([
      { oiChange: 600, multiplier: 7 },
    ])
  })

  test('the average covers the last 20 trading days and no more', async () => {
    const { get, push } = await real()
    await push(at(0, daysAgo(21)), () => ({ volume: 90_000 }))
    for (let age = 20; age >= 0; age--)
      await push(at(0, daysAgo(age)), () => ({ volume: age === 0 ? 500 : 250 }))
    const { hits } = await get('/scans', { kind: 'unusualVolume', type: 'call' })
    expect(hits).toMatchObject([{ contractSymbol: CALL, avgVolume: 250, multiplier: 2 }])
  })

  test('filters and sorting come before the cap on rows', async () => {
    const { get, push } = await real()
    const figures = ({ strike, type }) => ({ last: 10, volume: (type === 'call' ? 5000 : 1000) + strike })
    await push(at(0), figures, ladder(1, 1, MAX_HITS + 10))

    const all = await get('/scans', { kind: 'bigMoney' })
    expect([all.total, all.hits.length]).toEqual([2 * (MAX_HITS + 10), MAX_HITS])
    expect(all.hits.some(({ type }) => type === 'put')).toBe(false)
    expect((await get('/scans', { kind: 'bigMoney', type: 'put' })).hits[0].volume).toBe(1010 + MAX_HITS)
    expect((await get('/scans', { kind: 'bigMoney', sort: 'volume', order: 'asc' })).hits[0].volume).toBe(
      1001,
    )
  })

  test('Top IV has no change without a previous close, and then measures against it', async () => {
    const { get, push } = await real()
    await push(at(0))
    expect(await get('/scans', { kind: 'topIV' })).toMatchObject({
      shortHistory: 1,
      hits: [{ contractSymbol: CALL, ivNow: expect.closeTo(0.25), ivChange: null }],
    })

    await push(at(0, daysAgo(1)), () => ({ bid: 6, ask: 6.2 }))
    expect((await get('/scans', { kind: 'topIV', direction: 'up' })).hits).toEqual([])
    const [hit] = (await get('/scans', { kind: 'topIV', direction: 'down', ivType: 'put' })).hits
    const { previousClose } = await get('/iv/intraday', { symbol: 'ACME' })
    expect(hit).toMatchObject({ type: 'put', ivChange: hit.ivNow - previousClose.put })
  })

  test('a contract whose volume is unknown has no premium', async () => {
    const { get, push } = await real()
    await push(at(0), () => ({ volume: null }))
    expect((await get('/scans', { kind: 'topIV' })).hits).toMatchObject([{ volume: null, premium: null }])
  })

  test('an empty feed has no hits', async () => {
    const { get } = await real()
    expect(await get('/scans', { kind: 'topIV' })).toMatchObject({
      time: null,
      scanned: 0,
      total: 0,
      hits: [],
    })
  })

  test('a snapshot is scanned once for all kinds and filters, and not until someone asks', async () => {
    const { get, push, feed } = await real()
    const sheets = vi.spyOn(feed, 'scanSheets')
    await push(at(0))
    await feed.push(snapshot({ symbol: 'BOLT', series: [{ expiry: EXPIRY, strikes: [100] }] }))
    expect(sheets).not.toHaveBeenCalled()

    const askAll = () =>
      Promise.all(SCAN_KINDS.flatMap((kind) => ['call', 'put'].map((type) => get('/scans', { kind, type }))))
    await askAll()
    await push(at(1))
    await askAll()
    expect(sheets.mock.calls.map(([symbol]) => symbol).sort()).toEqual(['ACME', 'ACME', 'BOLT'])
  })
})

describe('what a scan covers', () => {
  const big = () => ({ last: 10, volume: 2000 })
  const pushOf = (symbol, time, expiries, figures = big) =>
    snapshot({ symbol, time, series: expiries.map((expiry) => ({ expiry, strikes: [100], figures })) })
  const bigCalls = (get) => get('/scans', { kind: 'bigMoney', type: 'call', sort: 'symbol' })
  const named = ({ hits }) => hits.map(({ symbol, expiry }) => `${symbol} ${expiry}`)

  test("that day's expiry stays after the close and overnight, until the next day trades", async () => {
    const { get, feed } = await real()
    const both = [`ACME ${TODAY}`, `ACME ${EXPIRY}`]
    await feed.push(pushOf('ACME', at(320), [TODAY, EXPIRY]))
    expect(named(await bigCalls(get))).toEqual(both)

    await feed.push(pushOf('ACME', at(-180, '2026-03-11'), [EXPIRY]))
    expect(named(await bigCalls(get))).toEqual(both)

    await feed.push(pushOf('ACME', at(0, '2026-03-11'), [EXPIRY]))
    expect(named(await bigCalls(get))).toEqual([`ACME ${EXPIRY}`])
  })

  test.each(SCAN_KINDS)('%s leaves out a symbol that is months old, and counts it', async (kind) => {
    const { get, feed } = await real()
    await feed.push(pushOf('OLD', at(0, '2025-11-04'), [EXPIRY]))
    const alone = await get('/scans', { kind })
    expect(alone.leftOut).toBe(0)

    await feed.push(pushOf('ACME', at(0), [EXPIRY]))
    const scan = await get('/scans', { kind })
    expect(scan).toMatchObject({ leftOut: 1, scanned: alone.scanned, time: at(0) })
    expect(scan.hits.filter(({ symbol }) => symbol === 'OLD')).toEqual([])
  })

  test('a series last priced on an earlier day stays out', async () => {
    const { get, feed } = await real()
    await feed.push(pushOf('ACME', at(0, daysAgo(1)), ['2026-04-10', EXPIRY]))
    await feed.push(pushOf('ACME', at(0), [EXPIRY]))
    expect(named(await bigCalls(get))).toEqual([`ACME ${EXPIRY}`])
    expect(named(await get('/scans', { kind: 'topIV' }))).toEqual([`ACME ${EXPIRY}`])
  })

  test("an index's night does not push out the day that the others last traded", async () => {
    const { get, feed } = await real()
    const night = at(660)
    for (const symbol of ['ACME', 'SPX']) await feed.push(pushOf(symbol, at(0), [EXPIRY]))
    await feed.push({ ...pushOf('SPX', night, [EXPIRY]), pricedAt: night })
    expect(await bigCalls(get)).toMatchObject({
      leftOut: 0,
      volumeDate: '2026-03-11',
      hits: [
        { symbol: 'ACME', volumeDate: TODAY },
        { symbol: 'SPX', volumeDate: '2026-03-11' },
      ],
    })
  })

  test("a morning's download has yesterday's unusual volume and today's unusual OI", async () => {
    const { get, push } = await real()
    for (let age = 6; age >= 1; age--)
      await push(at(0, daysAgo(age)), () => ({ volume: 100, openInterest: 100 + age }))
    await push(at(310), () => ({ volume: 903, openInterest: 100 }))
    const volume = () => get('/scans', { kind: 'unusualVolume', type: 'call' })
    const unusualToday = { volumeDate: TODAY, hits: [{ volume: 903, avgVolume: 100, volumeDate: TODAY }] }
    expect(await volume()).toMatchObject(unusualToday)

    await push(at(-180, '2026-03-11'), () => ({ volume: 903, openInterest: 1000 }))
    expect(await volume()).toMatchObject(unusualToday)
    expect(await get('/scans', { kind: 'unusualOI', type: 'call' })).toMatchObject({
      oiDate: '2026-03-11',
      hits: [{ oiChange: 900 }],
    })

    await push(at(0, '2026-03-11'), () => ({ volume: 50, openInterest: 1000 }))
    expect(await volume()).toMatchObject({ volumeDate: '2026-03-11', hits: [] })
  })

  test("the simulated feed keeps that day's expiry after the close too", async () => {
    const { get } = await simulated({ now: '2026-07-17T20:30:00Z' })
    const { hits } = await get('/scans', { kind: 'bigMoney', sort: 'volume' })
    expect(hits.map(({ expiry }) => expiry)).toContain('2026-07-17')
  })
})

describe('scans of the simulated feed', () => {
  test('every scan has hits, which agree with the chains that the app shows', async () => {
    const { get } = await simulated()
    for (const kind of SCAN_KINDS) {
      const [hit] = (await get('/scans', { kind })).hits
      const { contracts } = await get('/options/chain', {
        symbol: hit.symbol,
        expiry: hit.expiry,
        root: hit.root,
      })
      const { contractSymbol, volume, openInterest, last } = hit
      expect(contracts).toContainEqual(
        expect.objectContaining({ contractSymbol, volume, openInterest, last }),
      )
    }
  })

  test("Top IV has one row a symbol, with the IV tab's current IV", async () => {
    const { get, feed } = await simulated()
    const { hits } = await get('/scans', { kind: 'topIV', ivType: 'put' })
    expect(hits.map(({ symbol }) => symbol).sort()).toEqual([...(await feed.optionSymbols())].sort())
    for (const { symbol, ivNow } of hits) {
      const { series } = await get('/options/expiries', { symbol })
      const terms = series.map(({ atTheMoney }) => atTheMoney)
      expect(ivNow, symbol).toBeCloseTo(currentIv(terms, 'put'), 6)
    }
  })
})

describe('history', () => {
  test("a contract's prices come by range, counted back from its newest", async () => {
    const { get, pushMid } = await real()
    await pushMid(at(0, daysAgo(5)), 1)
    await pushMid(at(0, daysAgo(4)), 2)
    await pushMid(at(0), 3)
    await pushMid(at(1), 4)
    const prices = async (range) =>
      (await get('/options/history', { contract: CALL.toLowerCase(), range })).points.map(
        ({ price }) => price,
      )
    expect(await prices()).toEqual([1, 2, 3, 4])
    expect(await prices('5D')).toEqual([2, 3, 4])
    expect(await prices('1D')).toEqual([3, 4])
    expect(await prices('daily')).toEqual([1, 2, 4])

    await pushMid(at(2), 5)
    expect(await prices('1D')).toEqual([3, 4, 5])
  })

  test('intraday IV holds the newest session alone', async () => {
    const { get, push } = await real()
    for (const time of [at(0, daysAgo(1)), at(0), at(1)]) await push(time)
    const { points, previousClose } = await get('/iv/intraday', { symbol: 'acme' })
    expect(points).toMatchObject([{ time: at(0), both: expect.closeTo(0.25) }, { time: at(1) }])
    expect(previousClose.both).toBeCloseTo(0.25)
  })

  test('what the feed does not know has no points', async () => {
    const { get } = await real()
    expect((await get('/options/history', { contract: CALL, range: '1D' })).points).toEqual([])
    expect((await get('/iv/intraday', { symbol: 'ACME' })).points).toEqual([])
  })
})
