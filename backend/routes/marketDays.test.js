import { describe, expect, test } from 'vitest'
import { analyzeChain, marketClose, sumKnown } from '../../shared/index.js'
import { createTestApp } from '../testing/app.js'
import { contract, JULY, JUNE, openTestFeed, snapshot, STRIKES } from '../testing/realFeed.js'
import { openTestStore } from '../testing/stores.js'

const get = async (api, path) => (await api.get(path).expect(200)).body
const names = (series) => series.map(({ root, expiry }) => `${root} ${expiry}`)

describe('on the real feed', () => {
  const heaped = (series, peak, size, volume = 5) =>
    STRIKES.flatMap((strike) =>
      ['call', 'put'].map((type) =>
        contract({ ...series, strike, type, volume, openInterest: strike === peak ? size : 10 }),
      ),
    )
  const ADJUSTED = { root: 'ACME1', expiry: JULY.expiry }
  const EARLY = { root: 'ACME', expiry: '2025-06-17' }

  // Tuesday the 17th has no snapshot, and the 19th is a holiday. Each is taken in the last minute of its day.
  const DAYS = [
    ['2025-06-16', 98, [heaped(EARLY, 90, 900), heaped(JUNE, 95, 1000), heaped(JULY, 110, 2000)]],
    ['2025-06-18', 101, [heaped(JUNE, 100, 1100), heaped(JULY, 110, 2100, 7), heaped(ADJUSTED, 90, 50)]],
    ['2025-06-20', 102, [heaped(JUNE, 105, 1200), heaped(JULY, 110, 2200), heaped(ADJUSTED, 90, 60)]],
    ['2025-06-23', 104, [heaped(JULY, 105, 2300), heaped(ADJUSTED, 90, 70)]],
  ]

  async function serve(days = DAYS, clockTime = '19:59') {
    const store = await openTestStore()
    const feed = await openTestFeed(store)
    for (const [date, underlyingPrice, series] of days)
      await feed.push(snapshot(`${date}T${clockTime}:00Z`, series.flat(), { underlyingPrice }))
    return (await createTestApp({ store, feed })).api
  }

  test('the days are those with a snapshot, and any other is refused', async () => {
    const api = await serve()
    expect((await get(api, '/options/days?symbol=acme')).days).toEqual(DAYS.map(([date]) => date))
    expect((await get(api, '/options/days?symbol=NOPE')).days).toEqual([])
    for (const path of ['expiries?', 'strikes?', `chain?expiry=${JULY.expiry}&`]) {
      const { body } = await api.get(`/options/${path}symbol=ACME&date=2025-06-17`).expect(404)
      expect(body.message).toBe('"date" 2025-06-17 is not on record for ACME')
    }
  })

  test("a dated reply has that day's series and figures, and its change is against the day before on record", async () => {
    const api = await serve()
    const listing = await get(api, '/options/expiries?symbol=ACME&date=2025-06-18')
    expect(listing).toMatchObject({ date: '2025-06-18', oiDate: '2025-06-18', underlyingPrice: 101 })
    expect(listing.series).toMatchObject([
      { ...JUNE, maxPain: 100, previousMaxPain: 95, previousOiDate: '2025-06-16', callOIChange: 100 },
      { ...JULY, maxPain: 110, callVolume: 35, totalCallOI: 2140 },
      { ...ADJUSTED, previousMaxPain: null, callOIChange: null },
    ])
    const chain = await get(api, `/options/chain?symbol=ACME&expiry=${JUNE.expiry}&date=2025-06-18`)
    expect([chain.date, analyzeChain(chain).maxPain.strike]).toEqual(['2025-06-18', 100])
    await api.get(`/options/chain?symbol=ACME&expiry=${JUNE.expiry}`).expect(404)
    await api.get(`/options/chain?symbol=ACME&expiry=${EARLY.expiry}&date=2025-06-18`).expect(404)
  })

  test("an evening snapshot keeps that day's 0DTE, under its date", async () => {
    const api = await serve(DAYS.slice(0, 3), '23:00')
    expect(names((await get(api, '/options/expiries?symbol=ACME')).series)).toEqual(names([JULY, ADJUSTED]))
    const { series } = await get(api, '/options/expiries?symbol=ACME&date=2025-06-20')
    expect(series[0]).toMatchObject({ ...JUNE, expired: true, maxPain: 105 })
  })

  test('a sum leaves out adjusted roots and what lies beyond its dates', async () => {
    const api = await serve()
    const sumOf = (query) => get(api, `/options/strikes?symbol=ACME&date=2025-06-18${query}`)
    const all = await sumOf('&through=all')
    expect(names(all.series)).toEqual(names([JUNE, JULY]))
    expect(all.strikes.map(({ callOI }) => callOI)).toEqual([20, 20, 1110, 20, 2110])
    expect(all.strikes[2]).toMatchObject({ strike: 100, callVolume: 12, callOIChange: 1090 })
    expect(names((await sumOf('&through=2025-07-17')).series)).toEqual(names([JUNE]))
    expect(names((await sumOf(`&from=${JULY.expiry}`)).series)).toEqual(names([JULY]))
    await api.get('/options/strikes?symbol=ACME&from=2025-07-18&through=2025-06-20').expect(400)
  })

  test('the record has the expiries with both figures, and counts the others', async () => {
    const api = await serve()
    expect(await get(api, '/options/record?symbol=ACME')).toMatchObject({
      expiries: [{ ...JUNE, maxPain: 105, close: 102, previousClose: 101 }],
      withoutMaxPain: 1,
      withoutClose: 0,
    })
    expect((await get(api, '/options/expired?symbol=ACME')).series).toMatchObject([
      { ...EARLY, lastDate: '2025-06-16' },
      { ...JUNE, lastDate: JUNE.expiry },
    ])
  })

  test('a midday price is no close', async () => {
    expect(await get(await serve(DAYS, '16:00'), '/options/record?symbol=ACME')).toMatchObject({
      expiries: [],
      withoutClose: 1,
    })
  })

  test("a contract's days outlast it", async () => {
    expect(await get(await serve(), '/options/contract-days?contract=ACME250620C00100000')).toMatchObject({
      liveDate: null,
      days: [
        { date: '2025-06-16', openInterest: 10, volume: 5 },
        { date: '2025-06-18', openInterest: 1100, volume: 5 },
        { date: '2025-06-20', openInterest: 10, volume: 5 },
      ],
    })
  })

  test('the morning round has the nearest standard series of each symbol with a chain', async () => {
    expect((await get(await serve(), '/options/nearest?symbols=NOPE,ACME')).series).toMatchObject([
      { symbol: 'ACME', ...JULY, maxPain: 105, previousMaxPain: 110, underlyingPrice: 104 },
    ])
  })
})

describe('on the simulated feed', () => {
  test('there are 30 trading days, without the holidays', async () => {
    const { api } = await createTestApp()
    const { days } = await get(api, '/options/days?symbol=AAPL')
    expect([days.length, days[0], days.at(-1)]).toEqual([30, '2026-06-02', '2026-07-15'])
    expect(days.filter((date) => ['2026-06-19', '2026-07-03'].includes(date))).toEqual([])
    await api.get('/options/expiries?symbol=AAPL&date=2026-06-01').expect(404)
    await api.get('/options/expiries?symbol=AAPL&date=2026-07-16').expect(404)
    await api.get('/options/expiries?symbol=AAPL&date=2026-02-30').expect(400)
  })

  test("a past day holds still, and the next day's change is the difference between them", async () => {
    const { api, clock } = await createTestApp()
    const on = (date) => get(api, `/options/chain?symbol=AAPL&expiry=2026-07-17&date=${date}`)
    const [before, after] = [await on('2026-07-02'), await on('2026-07-06')]
    expect(before.time).toBe(new Date(marketClose('2026-07-02')).toISOString())
    expect(after).toMatchObject({
      previousOiDate: '2026-07-02',
      previousMaxPain: analyzeChain(before).maxPain.strike,
      previousClose: before.underlyingPrice,
    })
    const held = new Map(after.contracts.map((one) => [one.contractSymbol, one.openInterest - one.oiChange]))
    for (const { contractSymbol, openInterest } of before.contracts)
      expect(held.get(contractSymbol)).toBe(openInterest)

    clock.set('2026-07-22T15:00:00Z')
    expect(await on('2026-07-02')).toEqual(before)
  })

  test("the record has PM series only, and agrees with their last day's chain and the candles", async () => {
    const { api } = await createTestApp()
    const { expiries, estimates } = await get(api, '/options/record?symbol=RUT')
    expect([expiries.length, new Set(expiries.map(({ root }) => root))]).toEqual([29, new Set(['RUTW'])])
    expect(estimates.count).toBeGreaterThan(100)

    const { expiry, maxPain, close, previousClose } = expiries.at(-1)
    const chain = await get(api, `/options/chain?symbol=RUT&expiry=${expiry}&date=${expiry}`)
    const { candles } = await get(api, '/candles?symbol=RUT&interval=1D')
    expect([maxPain, close, previousClose]).toEqual([
      analyzeChain(chain).maxPain.strike,
      candles.at(-2).close,
      candles.at(-3).close,
    ])
  })

  test('both roots of a date add up to their rows in the expiry list', async () => {
    const { api } = await createTestApp()
    const { series } = await get(api, '/options/expiries?symbol=RUT&date=2026-07-10')
    const both = series.filter(({ expiry }) => expiry === '2026-07-17')
    const sum = await get(
      api,
      '/options/strikes?symbol=RUT&date=2026-07-10&from=2026-07-17&through=2026-07-17',
    )
    expect(names(sum.series)).toEqual(['RUT 2026-07-17', 'RUTW 2026-07-17'])
    for (const [field, total] of Object.entries(sum.totals))
      expect(total, field).toBe(sumKnown(both.map((one) => one[field])))
  })
})
