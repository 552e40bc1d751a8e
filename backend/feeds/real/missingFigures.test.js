import { describe, expect, test } from 'vitest'
import { scanSeries } from '../../../shared/index.js'
import { baselinesOf, contract, feedOf, JULY, JUNE, straddleAt, wholeChain } from '../../testing/realFeed.js'

const [FRIDAY, MONDAY, TUESDAY, WEDNESDAY] = ['06', '09', '10', '11'].map((day) => `2025-06-${day}`)
const at = (date, clock) => new Date(`${date}T${clock}-04:00`).toISOString()
const grown = ({ openInterest }) => ({ openInterest: openInterest + 50 })
const zeroed = (field) => () => ({ [field]: 0 })

describe('volume and OI have their own dates', () => {
  test("a morning download has yesterday's volume and today's OI", async () => {
    const { feed, row } = await feedOf(
      [at(MONDAY, '14:00'), wholeChain()],
      [at(TUESDAY, '08:00'), wholeChain((usual) => ({ ...grown(usual), volume: 9 }))],
    )
    const morning = { oiDate: TUESDAY, totalCallOI: 2650, callOIChange: 250, nextMaxPain: null }
    expect(await row()).toMatchObject({ ...morning, volumeDate: MONDAY, callVolume: 45, isOld: false })
    expect(await row(TUESDAY)).toMatchObject({ ...morning, callVolume: null, previousMaxPain: 100 })
    expect(await row(MONDAY)).toMatchObject({ totalCallOI: 2400, callVolume: 45, callOIChange: null })
    expect(await feed.contractDays('ACME250620C00100000')).toEqual([
      { date: MONDAY, openInterest: 1000, volume: 9 },
      { date: TUESDAY, openInterest: 1050, volume: null },
    ])
  })

  test('a date with only the volume of a morning download is no day on record', async () => {
    const { feed } = await feedOf([at(TUESDAY, '08:00'), wholeChain()])
    expect([await feed.days('ACME'), await feed.listing('ACME', MONDAY)]).toEqual([[TUESDAY], null])
  })

  test("one day's burst counts once in the baseline, and never against itself", async () => {
    const quietDays = ['02', '03', '04', '05', '06'].map((day) => [at(`2025-06-${day}`, '16:00')])
    const { feed, push } = await feedOf(...quietDays, [at(MONDAY, '16:00'), [contract({ volume: 903 })]])
    const hits = async () => (await feed.scanSheets('ACME', [JUNE], scanSeries))[0].unusualVolume.hits
    await push(at(TUESDAY, '08:00'), [contract({ volume: 903, openInterest: 800 })])
    expect(await hits()).toMatchObject([{ multiplier: 90.3 }])
    await push(at(WEDNESDAY, '16:00'))
    expect([...(await baselinesOf(feed, 'ACME', JUNE)).values()]).toEqual([
      { days: 6, totalVolume: 953, previousOpenInterest: 800 },
    ])
  })
})

test('a series left out of a day keeps its last move, and has none on that day', async () => {
  const { feed, june } = await feedOf(
    [at(FRIDAY, '14:00'), wholeChain()],
    [at(MONDAY, '14:00'), wholeChain(grown)],
    [at(TUESDAY, '14:00'), [contract(JULY)]],
  )
  expect(await june()).toMatchObject({ oiDate: MONDAY, previousMaxPain: 100 })
  expect(await feed.chain('ACME', JUNE, TUESDAY)).toMatchObject({ carriedShare: 1, previousMaxPain: null })
})

describe('blanked columns', () => {
  test('a night of zeros leaves the day as it was, and adds none to history', async () => {
    const noQuotes = { bid: 0, ask: 0 }
    const { feed, june, row, column, statDates } = await feedOf(
      [at(MONDAY, '14:00'), wholeChain()],
      [at(MONDAY, '22:30'), wholeChain(() => ({ ...noQuotes, openInterest: 0 }))],
      [
        at(TUESDAY, '08:00'),
        wholeChain(({ strike, type }) => ({
          ...noQuotes,
          volume: 0,
          openInterest: strike + type === '90call' ? 7 : 0,
        })),
      ],
    )
    expect(await row()).toMatchObject({ maxPain: 100, totalCallOI: 2400, totalPutOI: 2400, callVolume: 25 })
    expect(await june()).toMatchObject({
      carriedShare: 1,
      carriedFrom: MONDAY,
      previousMaxPain: null,
      pricedAt: at(MONDAY, '14:00'),
    })
    expect(new Set(await column('bid'))).toEqual(new Set([2]))
    expect([await statDates(), await feed.days('ACME')]).toEqual([[MONDAY], [MONDAY]])
  })

  test.each([
    ['openInterest', 10, 9, true],
    ['openInterest', 10, 8, false],
    ['openInterest', 5, 5, true],
    ['openInterest', 4, 4, false],
    ['volume', 10, 9, true],
    ['volume', 10, 8, false],
    ['volume', 4, 4, false],
  ])('%s of %i contracts, %i of them zeroed: blanked is %s', async (field, count, zeros, isBlanked) => {
    const later = wholeChain().map((usual, index) => (index < zeros ? { ...usual, [field]: 0 } : usual))
    const { column } = await feedOf(
      [at(MONDAY, '15:00'), later.slice(0, count)],
      [at(MONDAY, '14:00'), wholeChain()],
    )
    expect((await column(field)).filter((value) => value === 0)).toHaveLength(isBlanked ? 0 : zeros)
  })

  test('zeros are true of a new day’s volume, and of bids in regular hours', async () => {
    const { row, column } = await feedOf(
      [at(MONDAY, '14:00'), wholeChain()],
      [at(TUESDAY, '09:30'), wholeChain((usual) => ({ ...grown(usual), volume: 0 }))],
      [at(TUESDAY, '09:31'), wholeChain((usual) => ({ ...grown(usual), volume: 0, bid: 0 }))],
    )
    expect([(await row()).callVolume, new Set(await column('bid'))]).toEqual([0, new Set([0])])
  })

  test('with nothing on record, traded contracts without OI have unknown OI', async () => {
    const { row, statDates } = await feedOf([at(MONDAY, '22:00'), wholeChain(zeroed('openInterest'))])
    expect(await row()).toMatchObject({ maxPain: null, totalCallOI: null, callVolume: 25 })
    expect(await statDates()).toEqual([])
  })

  test('OI that the vendor has not yet updated is carried, even beside a later update of other strikes', async () => {
    const { push, row, statDates } = await feedOf(
      [at(MONDAY, '14:00'), wholeChain()],
      [at(TUESDAY, '07:00'), wholeChain()],
    )
    expect([await statDates(), (await row()).carriedShare]).toEqual([[MONDAY], 1])
    await push(at(TUESDAY, '10:00'), wholeChain(grown).slice(2))
    expect([await statDates(), (await row()).carriedShare]).toEqual([[MONDAY, TUESDAY], 400 / 5200])
  })

  test('a quiet series waits for the update with the busy ones, and is updated with them', async () => {
    const quiet = contract({ expiry: JULY.expiry })
    const { feed, push } = await feedOf(
      [at(TUESDAY, '07:00'), [...wholeChain(), quiet]],
      [at(MONDAY, '14:00'), [...wholeChain(), quiet]],
    )
    const state = async () => [await feed.days('ACME'), (await feed.chain('ACME', JULY)).carriedShare]
    expect(await state()).toEqual([[MONDAY], 1])
    await push(at(TUESDAY, '08:00'), [...wholeChain(grown), quiet])
    expect(await state()).toEqual([[MONDAY, TUESDAY], 0])
  })

  test('a series that is new to the record keeps its OI while others wait for the update', async () => {
    const { feed } = await feedOf(
      [at(MONDAY, '14:00'), wholeChain()],
      [at(TUESDAY, '07:00'), wholeChain()],
      [at(TUESDAY, '08:00'), [contract({ expiry: JULY.expiry })]],
    )
    expect((await feed.chain('ACME', JULY)).contracts).toMatchObject([{ openInterest: 50 }])
  })

  test('after a whole day of a live feed, zeros are still judged by what came before', async () => {
    const { push, row } = await feedOf()
    const quiet = Array.from({ length: 12 }, (_, index) => contract({ strike: 200 + index, volume: 0 }))
    for (let minute = 10; minute < 45; minute++)
      await push(at(MONDAY, `15:${minute}`), [
        ...wholeChain(() => ({ volume: minute, openInterest: minute })),
        ...quiet,
      ])
    await push(
      at(MONDAY, '23:00'),
      wholeChain(() => ({ volume: 0, openInterest: 0 })),
    )
    expect(await row()).toMatchObject({ putVolume: 5 * 44, totalPutOI: 5 * 44 })
  })
})

describe('figures outlive a snapshot', () => {
  test("a partial day carries OI, and not the day before's volume or prices", async () => {
    const { june, row, column } = await feedOf(
      [at(MONDAY, '14:00'), wholeChain()],
      [at(TUESDAY, '14:00'), wholeChain(grown).slice(6)],
    )
    expect(await row()).toMatchObject({ maxPain: 100, totalCallOI: 2500, carriedShare: 0.68, callVolume: 10 })
    expect(await june()).toMatchObject({ carriedFrom: MONDAY, previousOiDate: MONDAY })
    expect((await june()).contracts[0]).toMatchObject({
      openInterest: 200,
      volume: null,
      bid: null,
      last: null,
    })
    expect(await column('oiChange')).toEqual([...Array(6).fill(null), 50, 50, 50, 50])
  })

  test("OI carried from two days is dated by the older, and stays out of a contract's days", async () => {
    const { feed, june } = await feedOf(
      [at(FRIDAY, '14:00'), wholeChain()],
      [at(MONDAY, '14:00'), wholeChain(grown).slice(2)],
      [at(TUESDAY, '14:00'), wholeChain(() => ({ openInterest: 300 })).slice(6)],
      [at(TUESDAY, '14:01'), [contract({ strike: 95, openInterest: null, volume: 8 })]],
    )
    // A side has Friday's 200 at 90, Monday's 550 and 1,050, and Tuesday's 300 twice.
    expect(await june()).toMatchObject({ carriedFrom: FRIDAY, carriedShare: 1800 / 2400 })
    expect(await feed.contractDays('ACME250620C00095000')).toEqual([
      { date: FRIDAY, openInterest: 500, volume: 5 },
      { date: MONDAY, openInterest: 550, volume: 5 },
      { date: TUESDAY, openInterest: null, volume: 8 },
    ])
  })

  test('calls and puts saved apart make one series', async () => {
    const side = (wanted) => wholeChain().filter(({ type }) => type === wanted)
    const { push, row } = await feedOf([at(MONDAY, '14:00'), side('call')])
    expect(await row()).toMatchObject({ maxPain: null, totalPutOI: null })
    await push(at(FRIDAY, '14:00'), side('put'))
    expect(await row()).toMatchObject({ maxPain: 100, totalCallOI: 2400, totalPutOI: 2400 })
  })

  test('a new contract counts from 0 only between strikes of its side, and a carried one has no change', async () => {
    const calls = (interests) =>
      Object.entries(interests).map(([strike, openInterest]) =>
        contract({ strike: Number(strike), openInterest }),
      )
    const { column } = await feedOf(
      [at(FRIDAY, '14:00'), calls({ 90: 1, 100: 1, 110: 1 })],
      [at(MONDAY, '14:00'), calls({ 90: 2, 100: 2 })],
      [
        at(WEDNESDAY, '14:00'),
        [...calls({ 85: 9, 90: 9, 95: 9, 105: 9, 110: 9 }), contract({ strike: 95, type: 'put' })],
      ],
    )
    expect(await column('strike')).toEqual([85, 90, 95, 95, 100, 105, 110])
    expect(await column('oiChange')).toEqual([null, 7, 9, null, null, null, null])
  })

  test('a quote is old after five minutes, unless a push of changes says that it stands', async () => {
    const { push, june } = await feedOf([at(MONDAY, '14:00'), wholeChain()], [at(MONDAY, '14:05')])
    const oldTimes = async () => (await june()).contracts.flatMap(({ oldQuoteTime }) => oldQuoteTime ?? [])
    expect(await oldTimes()).toEqual([])
    await push(at(MONDAY, '14:06'))
    expect(await oldTimes()).toEqual(Array(9).fill(at(MONDAY, '14:00')))
    await push(at(MONDAY, '14:30'), [contract({ expiry: JULY.expiry })], {
      changesOnly: true,
      underlyingPrice: 101,
    })
    expect(await oldTimes()).toEqual([])
    expect(await june()).toMatchObject({ pricedAt: at(MONDAY, '14:30'), underlyingPrice: 101 })
  })

  test('quotes of one close are equally fresh, whenever they were downloaded', async () => {
    const { column } = await feedOf([at(MONDAY, '16:30'), wholeChain()], [at(MONDAY, '21:00')])
    expect((await column('oldQuoteTime')).filter(Boolean)).toEqual([])
  })

  test('an ask without a bid does not pair up with an older bid', async () => {
    const { june } = await feedOf(
      [at(MONDAY, '14:00')],
      [at(MONDAY, '14:01'), [contract({ bid: -1, ask: 3, last: null })]],
    )
    expect((await june()).contracts).toMatchObject([{ bid: null, ask: 3, last: 2.05 }])
  })

  test('an old series keeps its own dates, and stays out of current IV', async () => {
    const [monday, tuesday] = [at(MONDAY, '14:00'), at(TUESDAY, '14:00')]
    const { feed } = await feedOf(
      [monday, [...straddleAt(monday, 0.6), ...straddleAt(monday, 0.6, JULY)]],
      [tuesday, straddleAt(tuesday, 0.3)],
    )
    expect(await feed.chain('ACME', JULY)).toMatchObject({
      isOld: true,
      volumeDate: MONDAY,
      oiDate: MONDAY,
      carriedShare: 0,
    })
    expect(await feed.chain('ACME', JULY, TUESDAY)).toMatchObject({
      carriedShare: 1,
      contracts: [{ volume: null }, {}],
    })
    expect((await feed.ivHistory('ACME')).points).toMatchObject([
      { both: expect.closeTo(0.6, 6), days: 30 },
      { both: expect.closeTo(0.3, 6), days: 10 },
    ])
  })

  test('a day without a price borrows none from another', async () => {
    const noQuote = [contract({ bid: null, ask: null })]
    const { feed, june } = await feedOf(
      [at(MONDAY, '15:59')],
      [at(TUESDAY, '14:00'), noQuote, { underlyingPrice: undefined }],
    )
    const afterHours = { time: at(TUESDAY, '17:00'), open: 99, high: 99, low: 99, close: 99, volume: 1 }
    await feed.push({ symbol: 'ACME', time: at(TUESDAY, '18:00'), interval: '1m', candles: [afterHours] })
    expect([(await june()).underlyingPrice, (await feed.listing('ACME')).underlyingPrice]).toEqual([
      null,
      null,
    ])
    expect(await feed.quotes(['ACME'])).toMatchObject([
      { last: 100, time: at(MONDAY, '15:59'), change: null },
    ])
  })
})
