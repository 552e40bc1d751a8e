import { describe, expect, test, vi } from 'vitest'
import { ladder, snapshot } from '../../e2e/support/snapshots.js'
import { currentIv, DAY, MINUTE, previousTradingDay, SCAN_KINDS } from '../../shared/index.js'
import { openRealFeed } from '../feeds/real/index.js'
import { MAX_HITS } from '../services/scans.js'
import { createTestClock } from '../testing/app.js'
import { openTestStore } from '../testing/stores.js'
import { createUserApp } from '../testing/users.js'

const TODAY = '2026-03-10'
const EXPIRY = '2026-04-17'
const CALL = 'ACME260417C00100000'
const at = (minutes, date = TODAY) =>
  new Date(Date.parse(`${date}T15:00:00Z`) + minutes * MINUTE).toISOString()
const daysAgo = (count) => (count === 0 ? TODAY : previousTradingDay(daysAgo(count - 1)))

async function subscribe(app) {
  const user = await app.guest()
  await user.verify('receipt').expect(200)
  const get = async (path, query) => (await user.call('get', path).query(query).expect(200)).body
  const check = async (alerts) =>
    (await user.call('post', '/options/crossings').send({ alerts }).expect(200)).body.results
  return { ...app, user, get, check }
}

const simulated = async () => subscribe(await createUserApp())

async function real() {
  const store = await openTestStore()
  const clock = createTestClock(at(0))
  const feed = { ...(await openRealFeed({ store })), now: clock }
  const push = (time, figures, strikes = [100]) =>
    feed.push(snapshot({ time, series: [{ expiry: EXPIRY, strikes, figures }] }))
  const pushMid = (time, mid) => push(time, () => ({ bid: mid - 0.05, ask: mid + 0.05 }))
  return { ...(await subscribe(await createUserApp({ store, feed, clock }))), push, pushMid }
}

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
    const baselines = vi.spyOn(feed, 'baselines')
    await push(at(0))
    await feed.push(snapshot({ symbol: 'BOLT', series: [{ expiry: EXPIRY, strikes: [100] }] }))
    expect(baselines).not.toHaveBeenCalled()

    const askAll = () =>
      Promise.all(SCAN_KINDS.flatMap((kind) => ['call', 'put'].map((type) => get('/scans', { kind, type }))))
    await askAll()
    await push(at(1))
    await askAll()
    expect(baselines.mock.calls.map(([symbol]) => symbol).sort()).toEqual(['ACME', 'ACME', 'BOLT'])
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

describe('crossings', () => {
  const alert = {
    id: 'a',
    contractSymbol: CALL,
    condition: 'above',
    price: 2,
    source: 'real',
    createdAt: at(1),
  }

  test.each([
    ['minutes apart', 3],
    ['within one minute', 2.5],
  ])('2.05 and then 1.90, %s, still crosses above 2.00', async (_, later) => {
    const { check, pushMid } = await real()
    await pushMid(at(0.5), 3)
    await pushMid(at(2), 2.05)
    await pushMid(at(later), 1.9)
    expect(await check([alert])).toEqual([
      { id: 'a', crossing: { time: at(2), price: 2.05 }, checkedTo: at(later) },
    ])
  })

  test('a check goes on from where the last one ended', async () => {
    const { check, pushMid, feed } = await real()
    expect(await check([alert])).toEqual([{ id: 'a', crossing: null, checkedTo: null }])
    await pushMid(at(2), 1.9)
    const [{ checkedTo }] = await check([alert])
    await pushMid(at(3), 2)

    const history = vi.spyOn(feed, 'contractHistory')
    expect((await check([{ ...alert, checkedTo }]))[0].crossing).toEqual({ time: at(3), price: 2 })
    expect(history.mock.calls).toEqual([[CALL, Date.parse(at(2)), { above: 2 }]])
  })

  test('an alert set on the other feed does not fire on this one', async () => {
    const { check, pushMid } = await real()
    await pushMid(at(2), 2.05)
    expect(await check([{ ...alert, source: 'simulated' }])).toEqual([])
  })

  test('a price reached while the plan had lapsed does not count after subscribing again', async () => {
    const { check, pushMid, clock, user } = await real()
    await pushMid(at(0, '2026-04-13'), 2.05)
    await pushMid(at(5, '2026-04-13'), 1.9)
    clock.set(at(0, '2026-04-14'))
    await user.verify('another receipt').expect(200)
    expect((await check([alert]))[0].crossing).toBeNull()

    await pushMid(at(1, '2026-04-14'), 2.1)
    expect((await check([alert]))[0].crossing.price).toBe(2.1)
  })

  test("the plan's start is read on the feed's clock, when that is not the wall's", async () => {
    const { check, pushMid, feed } = await real()
    feed.now = () => Date.parse(at(0, daysAgo(3)))
    await pushMid(at(2, daysAgo(3)), 2.05)
    expect((await check([{ ...alert, createdAt: at(1, daysAgo(3)) }]))[0].crossing.price).toBe(2.05)
  })

  test('one request takes 50 alerts and no more', async () => {
    const { check, user } = await real()
    const alerts = ladder(0, 1, 51).map((number) => ({ ...alert, id: `a${number}` }))
    expect(await check(alerts.slice(1))).toHaveLength(50)
    await user.call('post', '/options/crossings').send({ alerts }).expect(400)
  })
})
