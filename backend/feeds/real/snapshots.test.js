import { expect, test } from 'vitest'
import { contract, JULY, JUNE, openTestFeed, sheetOf, snapshot } from '../../testing/realFeed.js'
import { describeEachStore } from '../../testing/stores.js'
import { MAX_SERIES_CONTRACTS } from '../../snapshots/limits.js'

const MONDAY = '2025-06-09T15:00:00.000Z'
const MONDAY_LATER = '2025-06-09T17:00:00.000Z'
const TUESDAY = '2025-06-10T15:00:00.000Z'

const ladder = (...interests) =>
  interests.map((openInterest, index) => contract({ strike: 90 + 10 * index, openInterest }))
const interestsOf = async (feed, series = JUNE) =>
  (await feed.chain('ACME', series)).contracts.map(({ strike, openInterest }) => [strike, openInterest])

describeEachStore('snapshots', (openStore) => {
  const openFeed = async () => openTestFeed(await openStore())

  test('a chain pushed after hours leaves the extended price, until the next session', async () => {
    const feed = await openFeed()
    const afterPush = async (...body) => {
      await feed.push(snapshot(...body))
      return (await feed.quotes(['ACME']))[0]
    }
    await afterPush('2025-06-09T21:00:00Z', [], { quote: { last: 100, extPrice: 101 } })
    expect(await afterPush('2025-06-09T21:00:05Z')).toMatchObject({ session: 'post', extPrice: 101 })
    expect(await afterPush('2025-06-10T12:00:00Z')).toMatchObject({ session: 'pre', extPrice: null })
  })

  test('a push becomes a chain, a listing, a quote and a directory entry', async () => {
    const feed = await openFeed()
    await feed.push(
      snapshot(
        MONDAY,
        [contract({ type: 'put', strike: 102.5, bid: null }), contract({ strike: 102.5, iv: 0.3 })],
        { rate: 0.043 },
      ),
    )
    const shared = {
      underlying: 'ACME',
      expiry: JUNE.expiry,
      strike: 102.5,
      ask: 2.1,
      last: 2.05,
      volume: 10,
      openInterest: 50,
      oiChange: null,
    }
    const times = {
      time: MONDAY,
      pricedAt: MONDAY,
      oiDate: '2025-06-09',
      volumeDate: '2025-06-09',
      hasClockTime: true,
    }
    const prices = { underlyingPrice: 100, priceIsImplied: false, previousClose: null }
    expect(await feed.chain('ACME', JUNE)).toEqual({
      symbol: 'ACME',
      ...JUNE,
      settlement: 'pm',
      ...times,
      ...prices,
      rate: 0.043,
      isOld: false,
      carriedShare: 0,
      carriedFrom: null,
      previousOiDate: null,
      previousMaxPain: null,
      contracts: [
        { ...shared, contractSymbol: 'ACME250620C00102500', type: 'call', bid: 2, iv: 0.3 },
        { ...shared, contractSymbol: 'ACME250620P00102500', type: 'put', bid: null, iv: null },
      ],
    })
    expect(await feed.listing('ACME')).toEqual({ ...times, ...prices, series: [JUNE], expiredToday: [] })
    const entry = { symbol: 'ACME', name: 'ACME', type: 'stock', sector: null, marketValue: null }
    expect(await feed.directory()).toEqual([entry])
    expect(await feed.optionSymbols()).toEqual(['ACME'])
    expect(await feed.quotes(['NONE', 'ACME'])).toEqual([
      {
        ...entry,
        hasClockTime: true,
        last: 100,
        priceIsImplied: false,
        change: null,
        changePct: null,
        previousClose: null,
        session: 'regular',
        extPrice: null,
        volume: null,
        time: MONDAY,
      },
    ])
  })

  test('an unknown symbol has nothing', async () => {
    const feed = await openFeed()
    const answers = [
      feed.version('X'),
      feed.listing('X'),
      feed.chain('X', JUNE),
      feed.dailyStats('X'),
      feed.candles('X', '1D'),
      feed.contractHistory('X250620C00100000'),
      feed.contractHistory('?'),
      feed.ivHistory('X'),
      sheetOf(feed, 'X', JUNE),
    ]
    expect(await Promise.all(answers)).toEqual([
      null,
      null,
      null,
      [],
      [],
      [],
      [],
      { points: [], previousClose: null },
      null,
    ])
  })

  test('snapshots merge by contract, and other series stay with their own times', async () => {
    const feed = await openFeed()
    await feed.push(snapshot(MONDAY, [...ladder(1, 2, 3), contract({ expiry: JULY.expiry })]))
    await feed.push(snapshot(MONDAY_LATER, [contract({ openInterest: 9 })]))
    expect(await interestsOf(feed)).toEqual([
      [90, 1],
      [100, 9],
      [110, 3],
    ])

    await feed.push(snapshot(TUESDAY, ladder(5, 6)))
    expect(await interestsOf(feed)).toEqual([
      [90, 5],
      [100, 6],
      [110, 3],
    ])
    expect(await feed.chain('ACME', JULY)).toMatchObject({ time: MONDAY, oiDate: '2025-06-09' })
    expect(await feed.listing('ACME')).toMatchObject({ time: TUESDAY, series: [JUNE, JULY] })
  })

  test('an older snapshot fills history and gaps, and replaces nothing newer', async () => {
    const feed = await openFeed()
    await feed.push(snapshot('2025-06-10T19:00:00Z', ladder(7), { underlyingPrice: 105 }))
    await feed.push(snapshot(TUESDAY, ladder(5, 6)))
    await feed.push(snapshot(MONDAY, ladder(1, 2, 3)))
    expect(await interestsOf(feed)).toEqual([
      [90, 7],
      [100, 6],
      [110, 3],
    ])
    expect(await feed.chain('ACME', JUNE)).toMatchObject({
      underlyingPrice: 105,
      time: '2025-06-10T19:00:00.000Z',
    })
    expect((await feed.quotes(['ACME']))[0].last).toBe(105)
    expect((await feed.dailyStats('ACME')).map(({ date, totalCallOI }) => [date, totalCallOI])).toEqual([
      ['2025-06-09', 6],
      ['2025-06-10', 16],
    ])
  })

  test('the same snapshot twice changes nothing, however old', async () => {
    const feed = await openFeed()
    const pair = [contract(), contract({ type: 'put' })]
    const bodies = ['2025-01-06T21:00:00Z', MONDAY, '2025-06-09T15:00:30Z', TUESDAY].map((time) =>
      snapshot(time, pair),
    )
    bodies.push(snapshot('2025-01-03T15:00:00Z', [contract({ expiry: '2025-01-10' })]))
    for (const body of bodies) expect((await feed.push(body)).changed).toBe(true)
    const version = await feed.version('ACME')
    for (const body of bodies) expect((await feed.push(body)).changed).toBe(false)
    expect(await feed.version('ACME')).toBe(version)
  })

  test('a chain and the directory stay the same objects until they change', async () => {
    const feed = await openFeed()
    await feed.push(snapshot(MONDAY, [contract(), contract({ expiry: JULY.expiry })]))
    const look = () =>
      Promise.all([
        feed.chain('ACME', JUNE),
        feed.chain('ACME', JULY),
        feed.directory(),
        feed.version('ACME'),
      ])
    const before = await look()
    await feed.push(snapshot(MONDAY_LATER))
    expect((await look()).map((value, index) => value === before[index])).toEqual([false, true, true, false])
  })

  test('live series follow the newest snapshot: at noon on a third Friday SPX has expired and SPXW has not', async () => {
    const feed = await openFeed()
    const contracts = ['SPXW250620C05000000', 'SPX250620C05000000'].map((contractSymbol) =>
      contract({ contractSymbol, strike: 5000 }),
    )
    const rootsAt = async (time) => {
      await feed.push(snapshot(time, contracts, { symbol: '^spx' }))
      return (await feed.listing('SPX')).series.map(({ root }) => root)
    }
    expect(await rootsAt(MONDAY)).toEqual(['SPX', 'SPXW'])
    expect(await rootsAt('2025-06-20T16:00:00Z')).toEqual(['SPXW'])
  })

  test("a day's stat is replaced only when its open interest is corrected", async () => {
    const feed = await openFeed()
    const tie = (putInterest) => [
      contract({ strike: 90, openInterest: 10 }),
      contract({ strike: 110, type: 'put', openInterest: putInterest }),
    ]
    const stat = { underlying: 'ACME', ...JUNE, date: '2025-06-09', totalCallOI: 10 }
    await feed.push(snapshot(MONDAY, tie(10), { underlyingPrice: 95 }))
    await feed.push(snapshot(MONDAY_LATER, tie(10), { underlyingPrice: 108 }))
    expect(await feed.dailyStats('ACME')).toMatchObject([
      { ...stat, maxPain: 90, totalPutOI: 10, underlyingPrice: 108 },
    ])
    await feed.push(snapshot('2025-06-09T18:00:00Z', tie(11), { underlyingPrice: 95 }))
    expect(await feed.dailyStats('ACME')).toMatchObject([{ ...stat, maxPain: 110, totalPutOI: 11 }])
  })

  test("the previous close is yesterday's price at the bell, unless a quote states it", async () => {
    const feed = await openFeed()
    const change = async () => (await feed.quotes(['ACME']))[0].change
    await feed.push(snapshot(TUESDAY, undefined, { underlyingPrice: 102 }))
    await feed.push(snapshot(MONDAY, undefined, { underlyingPrice: 90 }))
    expect([await change(), (await feed.chain('ACME', JUNE)).previousClose]).toEqual([null, null])
    await feed.push(snapshot('2025-06-09T20:00:00Z'))
    expect([await change(), (await feed.chain('ACME', JUNE)).previousClose]).toEqual([2, 100])

    const quote = {
      last: 102,
      change: 1.5,
      extPrice: 103,
      volume: 7,
      name: 'Acme Corp',
      sector: 'Industrials',
    }
    await feed.push({ symbol: 'ACME', time: '2025-06-10T22:00:00Z', quote })
    expect(await feed.quotes(['ACME'])).toMatchObject([
      { ...quote, previousClose: 100.5, changePct: 1.4925, session: 'post' },
    ])
    expect((await feed.listing('ACME')).time).toBe(TUESDAY)
  })

  test('a snapshot is stored whole or not at all', async () => {
    const feed = await openFeed()
    const tooMany = Array.from({ length: MAX_SERIES_CONTRACTS + 1 }, (_, index) =>
      contract({ expiry: JULY.expiry, strike: index + 1 }),
    )
    await expect(feed.push(snapshot(MONDAY, [contract(), ...tooMany]))).rejects.toThrow(
      'the limit of a series',
    )
    expect([await feed.version('ACME'), await feed.directory(), await feed.dailyStats('ACME')]).toEqual([
      null,
      [],
      [],
    ])
  })

  test('servers that share a store see each other, and pushes at once lose nothing', async () => {
    const store = await openStore()
    const feeds = await Promise.all([1, 2, 3].map(() => openTestFeed(store)))
    expect(await feeds[0].directory()).toEqual([])
    const strikes = Array.from({ length: 24 }, (_, index) => 80 + index)
    await Promise.all([
      ...strikes.map((strike) => feeds[strike % 3].push(snapshot(MONDAY, [contract({ strike })]))),
      ...feeds.map((feed, index) => feed.push(snapshot(MONDAY, undefined, { symbol: 'BCD'[index] }))),
    ])
    for (const feed of feeds) {
      expect((await interestsOf(feed)).map(([strike]) => strike)).toEqual(strikes)
      expect(await feed.optionSymbols()).toEqual(['ACME', 'B', 'C', 'D'])
    }
  })
})
