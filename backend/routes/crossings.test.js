import supertest from 'supertest'
import { expect, test, vi } from 'vitest'
import { ladder, snapshot } from '../../e2e/support/snapshots.js'
import { createApp } from '../app.js'
import { at, CALL, daysAgo, EXPIRY, real, TODAY } from '../testing/subscriber.js'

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
  expect(await check([alert])).toMatchObject([
    { id: 'a', status: 'watching', crossing: { time: at(2), price: 2.05 }, checkedTo: at(later) },
  ])
})

test('a check goes on from where the last one ended', async () => {
  const { check, pushMid, feed, clock } = await real()
  clock.set(at(5))
  expect(await check([alert])).toMatchObject([{ status: 'unlisted', crossing: null, checkedTo: null }])
  await pushMid(at(2), 1.9)
  const [{ checkedTo }] = await check([alert])
  await pushMid(at(3), 2)

  const history = vi.spyOn(feed, 'contractHistory')
  expect((await check([{ ...alert, checkedTo }]))[0].crossing).toEqual({ time: at(3), price: 2 })
  expect(history.mock.calls).toEqual([[CALL, Date.parse(at(2)), { above: 2 }]])
})

test('an alert of a feed that the server lacks gets no result', async () => {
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

const resumed = ({ checkedTo, backfillMark }) => ({ ...alert, checkedTo, backfillMark })

test('a quote of 0.00/0.05 after a trade at 2.50 is below 0.10, and not above 2.00', async () => {
  const { check, push } = await real()
  await push(at(2), () => ({ bid: 0, ask: 0.05, last: 2.5, volume: 10 }))
  const results = await check([alert, { ...alert, id: 'b', condition: 'below', price: 0.1 }])
  expect(results.map(({ crossing }) => crossing)).toEqual([null, { time: at(2), price: 0.05 }])
})

test('on a feed 15 minutes behind, the next snapshot counts, even for a new subscriber', async () => {
  const { check, pushMid } = await real()
  const delayed = { ...alert, pricesAfter: at(-14) }
  await pushMid(at(-14), 2.5)
  expect(await check([delayed])).toMatchObject([{ status: 'watching', crossing: null }])
  await pushMid(at(-13), 2.05)
  expect((await check([delayed]))[0].crossing).toEqual({ time: at(-13), price: 2.05 })
})

test('a snapshot that arrives after a later one was checked is not missed', async () => {
  const { check, pushMid, clock } = await real()
  clock.set(at(10))
  await pushMid(at(5), 1.9)
  const [first] = await check([alert])
  await pushMid(at(3), 2.05)
  expect((await check([resumed(first)]))[0].crossing).toEqual({ time: at(3), price: 2.05 })
})

test("progress from later than the feed's clock is not believed", async () => {
  const { check, pushMid } = await real()
  await pushMid(at(2), 2.05)
  expect((await check([{ ...alert, checkedTo: at(60) }]))[0].crossing.price).toBe(2.05)
})

test('while files are being read, nothing counts as checked', async () => {
  const { check, pushMid, feed } = await real()
  await pushMid(at(2), 1.9)
  feed.ready = async () => false
  expect(await check([alert])).toEqual([{ id: 'a', status: 'reading', crossing: null, checkedTo: null }])
})

test('each alert is checked on its own feed, whichever the request names', async () => {
  const { user, get, feed } = await real({ withSimulated: true })
  const { series } = await get('/options/expiries', { symbol: 'AAPL', source: 'simulated' })
  const { expiry } = series.at(-1)
  const { contracts } = await get('/options/chain', { symbol: 'AAPL', expiry, source: 'simulated' })
  const { contractSymbol, strike } = contracts.find(({ bid }) => bid > 10)
  const figures = () => ({ bid: 1, ask: 1.1 })
  await feed.push(snapshot({ symbol: 'AAPL', time: at(0), series: [{ expiry, strikes: [strike], figures }] }))

  const alerts = ['real', 'simulated'].map((source) => ({
    ...alert,
    id: source,
    contractSymbol,
    source,
    pricesAfter: at(-5),
  }))
  for (const source of ['real', 'simulated']) {
    const { body } = await user.call('post', '/options/crossings').query({ source }).send({ alerts })
    expect(body.results).toMatchObject([
      { id: 'real', status: 'watching', crossing: null },
      { id: 'simulated', crossing: { price: expect.any(Number) } },
    ])
  }
})

test.each([
  ['its last prices are in', 300, 301, 'expired'],
  ['a delayed feed is still bringing them', 290, 305, 'watching'],
  ['the feed has stopped', 290, 330, 'expired'],
])('after the close on its expiry day, when %s', async (_, pushed, now, status) => {
  const { check, feed, clock } = await real()
  const series = [TODAY, EXPIRY].map((expiry) => ({ expiry, strikes: [100] }))
  await feed.push(snapshot({ time: at(pushed), series }))
  clock.set(at(now))
  const expiring = { ...alert, contractSymbol: 'ACME260310C00100000', price: 50 }
  expect(await check([expiring])).toMatchObject([{ status, crossing: null }])
})

test('a root that shortens its symbol has its chain, its days and its alerts', async () => {
  const { feed, get, check } = await real()
  const contractSymbol = 'CMCS1260417C00100000'
  const push = (time, bid) =>
    feed.push({
      symbol: 'CMCSA',
      time,
      underlyingPrice: 100,
      contracts: [{ contractSymbol, bid, ask: bid, volume: 1, openInterest: 5 }],
    })
  const chain = () => get('/options/chain', { symbol: 'CMCS', root: 'CMCS1', expiry: EXPIRY })

  await push(at(0), 1)
  expect(await chain()).toMatchObject({ symbol: 'CMCSA', contracts: [{ contractSymbol, bid: 1 }] })
  expect(await get('/options/contract-days', { contract: contractSymbol })).toMatchObject({ liveDate: TODAY })
  expect(await check([{ ...alert, contractSymbol }])).toMatchObject([{ status: 'watching', crossing: null }])

  await push(at(2), 3)
  expect(await chain()).toMatchObject({ contracts: [{ bid: 3 }] })
  expect(await check([{ ...alert, contractSymbol }])).toMatchObject([{ crossing: { price: 3 } }])
})

test('an adjusted root belongs to the symbol that has it, and is polled as that', async () => {
  const { feed, store, settings } = await real()
  const push = (symbol, root) =>
    feed.push({
      symbol,
      time: at(0),
      contracts: [{ contractSymbol: `${root}260417C00100000`, volume: 1, openInterest: 5 }],
    })
  await push('GOOGL', 'GOOGL')
  expect(await feed.ownerOf({ root: 'GOOG1' })).toBe('GOOG')
  await push('GOOG', 'GOOG')
  await push('GOOGL', 'GOOG1')
  expect(await feed.ownerOf({ root: 'GOOG1' })).toBe('GOOGL')

  const poller = { fetchesAny: true, want: vi.fn() }
  await supertest(createApp({ feeds: [feed], poller, store, settings }))
    .get(`/options/chain?symbol=GOOG&root=GOOG1&expiry=${EXPIRY}`)
    .expect(200)
  expect(poller.want.mock.calls).toEqual([['GOOGL', 'open']])
})
