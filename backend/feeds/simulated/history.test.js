import { describe, expect, test } from 'vitest'
import {
  analyzeChain,
  currentIv,
  describeSeries,
  firstCrossing,
  marketClose,
  previousTradingDay,
} from '../../../shared/index.js'
import { baselinesOf } from '../../testing/realFeed.js'
import { chainsOf, feedAt } from '../../testing/simulated.js'

const NOW = '2026-07-15T16:02:20.000Z'
const AUGUST = { root: 'AAPL', expiry: '2026-08-21' }
const closeOf = (date) => new Date(marketClose(date)).toISOString()
const CALL = 'AAPL260821C00210000'
// Half-way strikes are listed 50 days before expiry.
const LATE_CALL = 'AAPL260821C00212500'
const contractAt = async (time, name) =>
  (await feedAt(time).chain('AAPL', AUGUST)).contracts.find(({ contractSymbol }) => contractSymbol === name)

test("30 days of daily stats match each day's own chain", async () => {
  const stats = await feedAt(NOW).dailyStats('AAPL')
  expect(stats.map(({ date }) => date)).toEqual(stats.map(({ date }) => date).sort())
  const august = stats.filter(({ expiry }) => expiry === AUGUST.expiry)
  expect([august.length, august.at(-1).date]).toEqual([30, '2026-07-15'])
  for (const stat of august) {
    const chain = await feedAt(NOW).chain('AAPL', AUGUST, stat.date)
    expect(chain).toEqual(
      await feedAt(stat === august.at(-1) ? NOW : closeOf(stat.date)).chain('AAPL', AUGUST),
    )
    const { maxPain, totalCallOI, totalPutOI, nextMaxPain } = describeSeries(chain)
    const { walls } = analyzeChain(chain)
    expect(stat).toEqual({
      underlying: 'AAPL',
      ...AUGUST,
      date: stat.date,
      maxPain,
      totalCallOI,
      totalPutOI,
      nextMaxPain,
      underlyingPrice: chain.underlyingPrice,
      callWall: walls.call.strike,
      putWall: walls.put.strike,
    })
  }
})

describe('a contract', () => {
  test('has daily points, then minutes, and each is what the chain showed then', async () => {
    const feed = feedAt(NOW)
    const points = await feed.contractHistory(CALL)
    const times = points.map(({ time }) => time)
    expect(times).toEqual([...new Set(times)].sort())
    expect([...times.slice(24, 27), times.at(-1)]).toEqual([
      closeOf('2026-07-08'),
      '2026-07-09T13:30:00.000Z',
      '2026-07-09T13:31:00.000Z',
      NOW,
    ])
    for (const { time, ...prices } of [points[0], points[100], points.at(-400), points.at(-1)]) {
      expect(await contractAt(time, CALL)).toMatchObject(prices)
    }
    expect(await feed.contractHistory(CALL, Date.parse('2026-07-15T16:01Z'))).toEqual(points.slice(-3))
  })

  test('keeps its history after it expires, and one that was never listed has none', async () => {
    const later = feedAt('2026-08-25T16:00:00Z')
    expect((await later.contractHistory(CALL)).at(-1).time).toBe('2026-08-21T19:59:00.000Z')
    for (const name of ['AAPL260918C00201230', 'AAPL260919C00200000', 'NOPE260918C00200000', 'AAPL']) {
      expect(await later.contractHistory(name)).toEqual([])
    }
  })

  test("has baselines that add up the last 20 days' own chains, however lately its strike was added", async () => {
    const past = []
    for (let date = '2026-07-14'; past.length < 20; date = previousTradingDay(date)) {
      past.push((await feedAt(closeOf(date)).chain('AAPL', AUGUST)).contracts)
    }
    const baselines = await baselinesOf(feedAt(NOW), 'AAPL', AUGUST)
    for (const [name, baseline] of baselines) {
      const days = past.map((contracts) => contracts.find(({ contractSymbol }) => contractSymbol === name))
      expect(baseline).toEqual({
        days: days.filter(Boolean).length,
        totalVolume: days.reduce((sum, contract) => sum + (contract?.volume ?? 0), 0),
        previousOpenInterest: days[0]?.openInterest ?? null,
      })
    }
    expect([baselines.get(CALL).days, baselines.get(LATE_CALL).days]).toEqual([20, 8])
  })

  test("gives an alert the week's first crossing and newest price, and little else", async () => {
    const feed = feedAt(NOW)
    const createdAt = '2026-07-08T15:00:00.000Z'
    const all = await feed.contractHistory(CALL, Date.parse(createdAt))
    const asks = all.map(({ ask }) => ask).sort((a, b) => a - b)
    const thresholds = { above: [asks.at(-500), 9999], below: [asks[500], 0.001] }
    for (const [condition, [near, far]] of Object.entries(thresholds)) {
      for (const price of [near, far]) {
        const alert = { condition, price, createdAt }
        const read = await feed.contractHistory(CALL, Date.parse(createdAt), { [condition]: price })
        expect(firstCrossing(alert, read)).toEqual(firstCrossing(alert, all))
        expect(firstCrossing(alert, read) !== null).toBe(price === near)
        expect(read.at(-1)).toEqual(all.at(-1))
        expect(read.length).toBeLessThan(20)
      }
    }
  })

  test('has no history from before its strike was added', async () => {
    expect((await feedAt(NOW).contractHistory(LATE_CALL))[0].time).toBe(closeOf('2026-07-02'))
  })

  test('has no record on the day it is listed', async () => {
    const baselines = await baselinesOf(feedAt('2026-07-16T16:00:00Z'), 'AAPL', {
      root: 'AAPL',
      expiry: '2026-08-28',
    })
    expect([...baselines.values()][0]).toEqual({ days: 0, totalVolume: 0, previousOpenInterest: null })
  })
})

test("every symbol's IV history ends on the current IV of its chains", async () => {
  const [feed, yesterday] = [feedAt(NOW), feedAt(closeOf('2026-07-14'))]
  const ivOf = async (source, symbol) =>
    currentIv((await chainsOf(source, symbol)).map((chain) => describeSeries(chain).atTheMoney))
  for (const symbol of await feed.optionSymbols()) {
    const { points, previousClose } = await feed.ivHistory(symbol, Date.parse(NOW))
    expect(points).toMatchObject([{ time: NOW, both: expect.closeTo(await ivOf(feed, symbol), 9) }])
    expect(previousClose.both).toBeCloseTo(await ivOf(yesterday, symbol), 9)
  }
  const { points } = await feed.ivHistory('AAPL')
  // Every five minutes from 04:05, each minute from the open, and now.
  expect(points).toHaveLength(65 + 153 + 1)
  expect(points[0].both).toBeCloseTo(await ivOf(feedAt(points[0].time), 'AAPL'), 9)
})
