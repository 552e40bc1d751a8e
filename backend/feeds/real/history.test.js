import { expect, test } from 'vitest'
import { nextTradingDay } from '../../../shared/index.js'
import {
  baselinesOf,
  contract,
  JULY,
  JUNE,
  openTestFeed,
  snapshot,
  straddleAt,
} from '../../testing/realFeed.js'
import { describeEachStore } from '../../testing/stores.js'

const CALL = 'ACME250620C00100000'

function tradingDays(first, count) {
  const days = [first]
  while (days.length < count) days.push(nextTradingDay(days.at(-1)))
  return days
}
const pushPrice = (feed, time, price) => feed.push(snapshot(time, [contract({ bid: price, ask: price })]))
const pricesOf = async (feed, since) =>
  (await feed.contractHistory(CALL, since && Date.parse(since))).map(({ bid }) => bid)

describeEachStore('history', (openStore) => {
  const openFeed = async () => openTestFeed(await openStore())

  test('points are by the minute for five trading days, and daily before that', async () => {
    const feed = await openFeed()
    for (const [index, date] of tradingDays('2025-06-02', 7).entries()) {
      await pushPrice(feed, `${date}T15:00:00Z`, index + 1)
      await pushPrice(feed, `${date}T15:01:00Z`, index + 1.5)
    }
    expect(await pricesOf(feed)).toEqual([1.5, 2.5, 3, 3.5, 4, 4.5, 5, 5.5, 6, 6.5, 7, 7.5])
    expect(await pricesOf(feed, '2025-06-10T15:00:30Z')).toEqual([7.5])
    expect((await pricesOf(feed, '2025-06-03T00:00:00Z')).slice(0, 2)).toEqual([2.5, 3])
    expect((await feed.contractHistory(CALL)).at(-1)).toEqual({
      time: '2025-06-10T15:01:00.000Z',
      bid: 7.5,
      ask: 7.5,
      last: 2.05,
      volume: 10,
    })
    expect((await feed.ivHistory('ACME')).points).toHaveLength(10)
  })

  test("a minute shows its last price, and a search for a crossing also gets the minute's extremes", async () => {
    const feed = await openFeed()
    for (const [index, price] of [1.95, 2.05, 2, 1.8, 1.9].entries())
      await pushPrice(feed, `2025-06-09T15:00:${index}0Z`, price)
    expect(await pricesOf(feed)).toEqual([1.9])
    expect(await pricesOf(feed, '2025-06-09T15:00:00Z')).toEqual([2.05, 1.8, 1.9])
  })

  test("an expired series' days stay for good", async () => {
    const feed = await openFeed()
    await pushPrice(feed, '2025-06-09T15:00:00Z', 3)
    await feed.push(snapshot('2025-07-10T15:00:00Z', [contract({ expiry: JULY.expiry })]))
    expect((await feed.listing('ACME')).series).toEqual([JULY])
    expect(await pricesOf(feed)).toEqual([3])
    expect(await feed.dailyStats('ACME')).toHaveLength(2)
  })

  test("a share class's contract finds its symbol", async () => {
    const feed = await openFeed()
    await feed.push(snapshot('2025-06-09T15:00:00Z', undefined, { symbol: 'LGF.A' }))
    expect(await feed.contractHistory('LGFA250620C00100000')).toHaveLength(1)
  })

  test("baselines cover a contract's last 20 days on record before today, zero days included", async () => {
    const feed = await openFeed()
    const days = tradingDays('2025-05-05', 24)
    for (const [index, date] of days.entries()) {
      const contracts = [contract({ volume: index % 2 ? index : 0, openInterest: 100 + index })]
      if (index < 2 || index === 23) contracts.push(contract({ strike: 105, volume: 4 }))
      if (index !== 22) await feed.push(snapshot(`${date}T19:00:00Z`, contracts))
    }
    const odd = (first) => Array.from({ length: 10 }, (_, index) => first + 2 * index).reduce((a, b) => a + b)
    expect(await baselinesOf(feed, 'ACME', JUNE)).toEqual(
      new Map([
        [CALL, { days: 20, totalVolume: odd(3), previousOpenInterest: null }],
        ['ACME250620C00105000', { days: 2, totalVolume: 8, previousOpenInterest: null }],
      ]),
    )
    await feed.push(snapshot(`${days[22]}T19:00:00Z`, [contract({ volume: 1000, openInterest: 122 })]))
    expect((await baselinesOf(feed, 'ACME', JUNE)).get(CALL)).toEqual({
      days: 20,
      totalVolume: odd(3) + 1000,
      previousOpenInterest: 122,
    })
  })

  test('current IV is kept by the minute, beside the previous close', async () => {
    const feed = await openFeed()
    const push = (time, iv) => feed.push(snapshot(time, straddleAt(time, iv)))
    const all = (iv) => ({
      call: expect.closeTo(iv, 8),
      put: expect.closeTo(iv, 8),
      both: expect.closeTo(iv, 8),
    })
    await push('2025-06-09T15:00:00Z', 0.4)
    await push('2025-06-09T15:00:40Z', 0.42)
    expect((await feed.ivHistory('ACME')).previousClose).toBeNull()
    await push('2025-06-06T20:00:00Z', 0.3)
    await push('2025-06-06T15:00:00Z', 0.25)
    expect(await feed.ivHistory('ACME')).toMatchObject({
      points: [
        { time: '2025-06-06T15:00:00.000Z', ...all(0.25) },
        { time: '2025-06-06T20:00:00.000Z', ...all(0.3) },
        { time: '2025-06-09T15:00:40.000Z', ...all(0.42) },
      ],
      previousClose: all(0.3),
    })
  })

  const candle = (time, close, volume = 10) => ({ time, open: 10, high: 20, low: 5, close, volume })
  const pushCandles = (feed, candles, interval) =>
    feed.push({ symbol: 'ACME', time: '2025-06-11T00:00:00Z', candles, interval })
  const closesOf = async (feed, interval) =>
    (await feed.candles('ACME', interval)).map(({ time, close, volume }) => [
      time.slice(5, 16),
      close,
      volume,
    ])

  test('larger intervals are built from smaller ones, and given candles win', async () => {
    const feed = await openFeed()
    await pushCandles(feed, [
      candle('2025-06-09T13:30:00Z', 11),
      candle('2025-06-09T13:31:00Z', 12),
      candle('2025-06-10T13:30:00Z', 13),
    ])
    await pushCandles(feed, [candle('2025-06-09T13:31:00Z', 14)], '1m')
    expect(await closesOf(feed, '1h')).toEqual([
      ['06-09T13:30', 14, 20],
      ['06-10T13:30', 13, 10],
    ])
    await pushCandles(feed, [candle('2025-06-06', 9, 500), candle('2025-06-09', 15, 900)])
    expect(await closesOf(feed, '1D')).toEqual([
      ['06-06T04:00', 9, 500],
      ['06-09T04:00', 15, 900],
      ['06-10T04:00', 13, 10],
    ])
    expect(await closesOf(feed, '1W')).toEqual([
      ['06-02T04:00', 9, 500],
      ['06-09T04:00', 13, 910],
    ])
    expect(await closesOf(feed, '1m')).toHaveLength(3)
  })

  test('a late push of a forming bar does not replace the finished one', async () => {
    const feed = await openTestFeed(await openStore())
    const push = (time, close, volume) =>
      feed.push({ symbol: 'ACME', time, candles: [candle('2025-06-09T15:30:00Z', close, volume)] })
    await push('2025-06-09T15:31:00Z', 14, 900)
    expect((await push('2025-06-09T15:30:10Z', 11, 50)).changed).toBe(false)
    expect(await feed.candles('ACME', '1m')).toEqual([candle('2025-06-09T15:30:00.000Z', 14, 900)])
    expect((await feed.quotes(['ACME']))[0]).toMatchObject({ last: 14, volume: 900 })
  })

  test("the closing minute is in the day's candle and in its quote", async () => {
    const feed = await openFeed()
    const minutes = ['19:59', '20:00', '20:01'].map((time, place) =>
      candle(`2025-06-10T${time}:00Z`, 11 + place),
    )
    await pushCandles(feed, minutes, '1m')
    expect(await feed.candles('ACME', '1D')).toMatchObject([{ close: 12, volume: 20 }])
    expect(await feed.quotes(['ACME'])).toMatchObject([{ last: 12, volume: 20, extPrice: 13 }])
  })

  test('candles alone give a quote, whose last price is that of regular hours', async () => {
    const feed = await openFeed()
    const bars = [
      ['09T19:59', 10],
      ['09T23:00', 19],
      ['10T13:30', 11],
      ['10T19:59', 12],
      ['10T21:00', 13],
    ]
    await pushCandles(
      feed,
      bars.map(([time, close]) => candle(`2025-06-${time}:00Z`, close)),
      '1m',
    )
    expect(await feed.quotes(['ACME'])).toMatchObject([
      {
        last: 12,
        change: 2,
        changePct: 20,
        session: 'post',
        extPrice: 13,
        volume: 20,
        time: '2025-06-10T21:01:00.000Z',
      },
    ])
    expect([await feed.listing('ACME'), await feed.optionSymbols()]).toEqual([null, []])
  })
})
