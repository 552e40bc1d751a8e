import { describe, expect, test } from 'vitest'
import { describeSeries, formatContractSymbol, scanSeries } from '../../../shared/index.js'
import { createMarketService } from '../../services/market.js'
import {
  contract,
  JULY,
  JUNE,
  openTestFeed,
  snapshot,
  straddleAt,
  wholeChain,
} from '../../testing/realFeed.js'
import { openTestStore } from '../../testing/stores.js'

const [MONDAY, TUESDAY, WEDNESDAY] = ['09', '10', '11'].map((day) => `2025-06-${day}`)
const at = (date, clock) => new Date(`${date}T${clock}-04:00`).toISOString()
const WEEKLY = { root: 'ACME', expiry: '2025-06-13' }
const NO_PRICE = { underlyingPrice: null }

/** Each of `bodies` is the arguments of `snapshot`. */
async function feedOf(...bodies) {
  const feed = await openTestFeed(await openTestStore())
  for (const body of bodies) await feed.push(snapshot(...body))
  return feed
}
const rowOf = async (feed, series = JUNE) => describeSeries(await feed.chain('ACME', series))

describe('a file dated by its last trade, and its copy zeroed overnight', () => {
  function fileOf(contracts) {
    const rows = contracts.map(({ bid, ask, volume, openInterest, ...identity }) =>
      [
        formatContractSymbol({ ...JUNE, ...identity }),
        at(MONDAY, '15:59'),
        bid,
        ask,
        volume,
        openInterest,
      ].join(),
    )
    const text = ['contractSymbol,lastTradeDate,bid,ask,volume,openInterest', ...rows, ''].join('\n')
    return { bytes: Buffer.from(text), name: 'chain.csv', origin: 'import' }
  }
  const evening = fileOf(wholeChain())
  const zeroed = fileOf(wholeChain(() => ({ bid: 0, ask: 0, openInterest: 0 })))

  test.each([
    ['after', [evening, zeroed]],
    ['before', [zeroed, evening]],
  ])('the copy wipes nothing when it comes %s', async (_, files) => {
    const feed = await feedOf()
    for (const file of files) await feed.take(file)
    expect(await rowOf(feed)).toMatchObject({ maxPain: 100, totalCallOI: 2400, carriedShare: 0 })
    expect((await feed.chain('ACME', JUNE)).contracts[0]).toMatchObject({ bid: 2, ask: 2.1 })
  })
})

describe("the underlying's price", () => {
  const time = at(MONDAY, '11:00')

  test('is implied by calls and puts that came apart', async () => {
    const feed = await feedOf(...straddleAt(time, 0.3).map((side) => [time, [side], NO_PRICE]))
    expect(await feed.listing('ACME')).toMatchObject({ underlyingPrice: 100, priceIsImplied: true })
    expect(await feed.quotes(['ACME'])).toMatchObject([{ last: 100, priceIsImplied: true, change: null }])
    expect((await rowOf(feed)).atTheMoney.iv.both).toBeCloseTo(0.3, 4)
  })

  test('is implied by the nearest series, though a far one came last', async () => {
    const far = [
      contract({ expiry: JULY.expiry }),
      contract({ expiry: JULY.expiry, type: 'put', bid: 5, ask: 5.1 }),
    ]
    const feed = await feedOf([time, straddleAt(time, 0.3), NO_PRICE], [at(MONDAY, '11:01'), far, NO_PRICE])
    expect((await feed.listing('ACME')).underlyingPrice).toBe(100)
    expect((await feed.quotes(['ACME']))[0].last).toBe(100)
    expect(await feed.chain('ACME', JULY)).toMatchObject({ underlyingPrice: 100 })

    await feed.push(snapshot(at(MONDAY, '14:00'), far, NO_PRICE))
    expect((await feed.listing('ACME')).underlyingPrice).toBe(97)
    expect((await feed.chain('ACME', JUNE)).underlyingPrice).toBe(100)
  })

  test('stays with the quotes that outlive a snapshot', async () => {
    const evening = [at(MONDAY, '21:00'), wholeChain(() => ({ bid: 0, ask: 0 })), { underlyingPrice: 104 }]
    const feed = await feedOf([time, wholeChain()], evening)
    expect(await feed.chain('ACME', JUNE)).toMatchObject({ pricedAt: time, underlyingPrice: 100 })
    expect((await feed.listing('ACME')).underlyingPrice).toBe(104)
  })

  test('moves with a push in which no contract changed', async () => {
    const next = at(MONDAY, '11:10')
    const feed = await feedOf([time, wholeChain()], [next, [], { changesOnly: true, underlyingPrice: 100.5 }])
    expect(await feed.chain('ACME', JUNE)).toMatchObject({ time: next, underlyingPrice: 100.5, rate: 0 })
  })

  test("breaks a morning's tie as that day's history does", async () => {
    const tied = (openInterest) => [
      contract({ strike: 110, openInterest }),
      contract({ strike: 90, type: 'put', openInterest }),
    ]
    const feed = await feedOf(
      [at(MONDAY, '16:00'), tied(10), { underlyingPrice: 108 }],
      [at(WEDNESDAY, '08:00'), tied(11), { underlyingPrice: 92 }],
    )
    expect([(await rowOf(feed)).maxPain, (await feed.dailyStats('ACME')).at(-1).maxPain]).toEqual([90, 90])
  })

  test("at night is not the day's close", async () => {
    const contracts = wholeChain(() => ({ root: 'SPXW' }))
    const night = at(MONDAY, '23:00')
    const feed = await feedOf(
      [at(MONDAY, '15:59'), contracts, { symbol: 'SPX' }],
      [night, contracts, { symbol: 'SPX', pricedAt: night, underlyingPrice: 101 }],
    )
    expect(await feed.listing('SPX')).toMatchObject({ volumeDate: TUESDAY, previousClose: 100 })
  })
})

describe('adjustments', () => {
  const monday = [at(MONDAY, '11:00'), wholeChain()]
  const adjusted = wholeChain(() => ({ root: 'ACME1' }))

  test('a reverse split leaves no OI behind under the standard root', async () => {
    const relisted = wholeChain(({ strike }) => ({ strike: strike * 10, openInterest: 5 }))
    const feed = await feedOf(
      monday,
      [
        at(TUESDAY, '11:00'),
        wholeChain(() => ({ root: 'ACME1', openInterest: 7 })),
        { underlyingPrice: 1000 },
      ],
      [at(WEDNESDAY, '11:00'), relisted, { underlyingPrice: 1000 }],
    )
    expect(await rowOf(feed)).toMatchObject({ maxPain: 1000, totalCallOI: 25 })
  })

  test('OI that a spin-off moved to an adjusted root is not counted twice', async () => {
    const relisted = wholeChain(() => ({ openInterest: 0, volume: 0 }))
    const feed = await feedOf(monday, [
      at(TUESDAY, '11:00'),
      [...relisted, ...adjusted],
      { underlyingPrice: 95 },
    ])
    expect(await rowOf(feed)).toMatchObject({ maxPain: null, totalCallOI: 0, callOIChange: null })
    expect(await rowOf(feed, { ...JUNE, root: 'ACME1' })).toMatchObject({ totalCallOI: 2400 })
  })

  test('an adjusted root that earlier files left out changes nothing', async () => {
    const grown = wholeChain(({ openInterest }) => ({ openInterest: openInterest + 10 }))
    const feed = await feedOf(monday, [at(TUESDAY, '11:00'), [...grown, ...adjusted]])
    expect(await rowOf(feed)).toMatchObject({ callOIChange: 50 })
  })

  test("a split ends the history of a series that its day's file left out", async () => {
    const july = (fields) => contract({ expiry: JULY.expiry, strike: 50, ...fields })
    const halved = wholeChain(({ strike }) => ({ strike: strike / 2 }))
    const feed = await feedOf(
      ...[2, 3, 4, 5, 6].map((day) => [
        at(`2025-06-0${day}`, '15:00'),
        [...wholeChain(), july({ openInterest: day })],
      ]),
      [at(MONDAY, '15:00'), halved, { underlyingPrice: 50 }],
      [at(TUESDAY, '15:00'), [july({ volume: 900 })], { underlyingPrice: 50 }],
    )
    const scans = (await feed.scanSheets('ACME', [JULY], scanSeries))[0]
    expect(scans.unusualVolume).toMatchObject({ hits: [], shortHistory: 1 })
    expect(await feed.contractDays('ACME250718C00050000')).toMatchObject([{ date: TUESDAY }])
    expect(await feed.contractHistory('ACME250718C00050000')).toMatchObject([{ volume: 900 }])
    expect(await feed.contractHistory('ACME250620C00100000')).toHaveLength(5)
  })

  test("a five-letter symbol's adjusted root is its own", async () => {
    const feed = await feedOf([monday[0], [contract({ root: 'ACME1' })], { symbol: 'ACMEA' }])
    expect(await feed.contractDays('ACME1250620C00100000')).toMatchObject([{ openInterest: 50 }])
  })
})

describe('a day that lists fewer series than the one before', () => {
  test("adds no earlier day's OI change to its sums", async () => {
    const both = (openInterest) => [JUNE, JULY].map(({ expiry }) => contract({ expiry, openInterest }))
    const feed = await feedOf(
      [at(MONDAY, '11:00'), both(100)],
      [at(TUESDAY, '11:00'), both(600)],
      [at(WEDNESDAY, '11:00'), [contract({ openInterest: 601 })]],
    )
    const { totals } = await createMarketService({ feed }).strikes({ symbol: 'ACME' })
    expect(totals).toMatchObject({ totalCallOI: 1201, callOIChange: 1 })
  })

  const short = (time) => [time, straddleAt(time, 0.8, WEEKLY)]
  const whole = (time) => [
    time,
    [...short(time)[1], ...[JUNE, JULY].flatMap((series) => straddleAt(time, 0.3, series))],
  ]

  test("compares its IV with the same series' the day before", async () => {
    const feed = await feedOf(whole(at(MONDAY, '15:59')), short(at(TUESDAY, '11:00')))
    expect((await feed.ivHistory('ACME')).previousClose.both).toBeCloseTo(0.8, 4)
  })

  test('gives the next day no IV of another term to compare with', async () => {
    const feed = await feedOf(short(at(MONDAY, '15:59')), whole(at(TUESDAY, '11:00')))
    expect((await feed.ivHistory('ACME')).previousClose).toBeNull()
  })
})
