import { describe, expect, test } from 'vitest'
import {
  analyzeChain,
  optionPrice,
  summarizeChain,
  valueContract,
  yearsToExpiry,
} from '../../shared/index.js'
import { readPush } from '../readers/index.js'
import { csvOf, listed } from '../testing/chainFormats.js'
import { one, spelledOut } from '../testing/chainTables.js'
import { looksBlanked } from './contracts.js'

// 2026-03-02 is a Monday, and New York is five hours behind UTC.
const row = (contract, fields) => ({ contract, bid: 2.6, ask: 2.7, volume: 5, oi: 100, ...fields })
const call = (fields) => row('XYZ260320C00100000', fields)
const read = (rows, options, name) => one(csvOf(rows), name, options)
const datesOf = ({ time, pricedAt, oiDate, volumeDate, hasClockTime }) =>
  `${time.slice(5, 16)}${hasClockTime ? '' : '?'} priced ${pricedAt.slice(5, 16)} volume ${volumeDate.slice(5)} OI ${oiDate.slice(5)}`
const volumesOf = ({ chains }) => chains[0].contracts.map(({ volume }) => volume)

describe('dates', () => {
  test.each([
    [{ timestamp: '2026-03-03 02:00' }, '03-03T07:00 priced 03-02T21:00 volume 03-02 OI 03-02'],
    [{ timestamp: '2026-03-03 08:00' }, '03-03T13:00 priced 03-02T21:00 volume 03-02 OI 03-03'],
    [
      { timestamp: '2026-03-03 10:00', lastTrade: '2026-03-03 10:20' },
      '03-03T15:20 priced 03-03T15:20 volume 03-03 OI 03-03',
    ],
    [
      { date: '2026-03-03', lastTrade: '2026-03-03 11:26' },
      '03-03T16:26 priced 03-03T16:26 volume 03-03 OI 03-03',
    ],
    [
      { date: '2026-03-03', lastTrade: '2026-03-02 15:59' },
      '03-03T14:00? priced 03-02T21:00 volume 03-02 OI 03-03',
    ],
    [
      { date: '2026-03-01', lastTrade: '2026-02-27 15:59' },
      '03-01T17:00? priced 02-27T21:00 volume 02-27 OI 02-27',
    ],
    [
      { date: '2026-03-03', lastTrade: '2026-02-20 15:59' },
      '03-03T21:00? priced 03-03T21:00 volume 03-03 OI 03-03',
    ],
    [
      { date: '2026-03-02', lastTrade: '2026-03-03 10:00' },
      '03-03T15:00 priced 03-03T15:00 volume 03-03 OI 03-03',
    ],
    [{ lastTrade: '03/03/26' }, '03-03T21:00? priced 03-03T21:00 volume 03-03 OI 03-03'],
  ])('of %j', (fields, dates) => expect(datesOf(read([call(fields)]))).toBe(dates))

  test("today's date, or Tokyo's, is no later than now; a later one is refused", () => {
    const now = Date.parse('2026-03-03T17:00Z')
    for (const date of ['2026-03-03', '2026-03-04'])
      expect(read([call({ date })], { now }).time).toBe('2026-03-03T17:00:00.000Z')
    expect(() => read([call({ date: '2026-03-05' })], { now })).toThrow('in the future')
  })

  test("a date in the name counts, unless it is the file's only expiry or yet to come", () => {
    const asksForDate = expect.objectContaining({ needs: 'asOf' })
    expect(read([call()], {}, 'XYZ_2026-03-02.csv').oiDate).toBe('2026-03-02')
    expect(read([call()], {}, 'xyz-options-exp-2026-03-20-monthly-03-20-2026.csv').oiDate).toBe('2026-03-20')
    expect(() => read([call()], {}, '2026-03-02/XYZ_2026-03-20.csv')).toThrow(asksForDate)
    expect(() => read([call()], { now: Date.parse('2026-03-02') }, 'XYZ_2026-03-13.csv')).toThrow(asksForDate)
  })

  test.each([
    ['2026-03-03T11:00Z', '2026-03-02'],
    ['2026-03-03T13:00Z', '2026-03-03'],
    ['2026-03-03T14:40Z', '2026-03-03'],
    ['2026-03-04T13:00Z', '2026-03-02'],
  ])("Monday's closing quotes, polled at %s, come with the OI of %s", (fetchedAt, oiDate) => {
    expect(read([call({ timestamp: '2026-03-02 16:00' })], { fetchedAt })).toMatchObject({
      oiDate,
      volumeDate: '2026-03-02',
    })
  })

  test('a poll that gives no time is of when it was fetched', () => {
    expect(read([call()], { fetchedAt: Date.parse('2026-03-03T15:00Z') }).time).toBe(
      '2026-03-03T15:00:00.000Z',
    )
  })

  test('a push may state when it was priced, and leave out what has not changed', () => {
    const body = {
      symbol: 'SPX',
      time: '2026-03-03T03:00:00Z',
      pricedAt: '2026-03-03T02:59:00Z',
      changesOnly: true,
      contracts: [{ contractSymbol: 'SPXW260303C05000000', bid: 1 }],
    }
    const push = (changes) => spelledOut(readPush({ ...body, ...changes }, { rate: 0 }).snapshots[0])
    expect(datesOf(push())).toBe('03-03T03:00 priced 03-03T02:59 volume 03-03 OI 03-02')
    expect(push()).toMatchObject({
      changesOnly: true,
      chains: [{ contracts: [{ bid: 1, volume: null, openInterest: null }] }],
    })
    expect(() => push({ changesOnly: false })).toThrow('"contracts[0].volume" is required')
    expect(() => push({ pricedAt: '2026-03-03T03:01:00Z' })).toThrow('"pricedAt" must not be after')
    expect(() => push({ quote: { last: 1, time: '2098-01-01T00:00:00Z' } })).toThrow('in the future')
  })
})

describe('live at odd hours', () => {
  function ivRead(stem, timestamp, fields) {
    const years = yearsToExpiry(listed(`${stem}C05000000`), Date.parse(timestamp))
    const price = optionPrice({ type: 'call', forward: 5000, strike: 5000, years, rate: 0, iv: 0.2 })
    const rows = ['C', 'P'].map((type) =>
      row(`${stem}${type}05000000`, { bid: price, ask: price, timestamp, ...fields }),
    )
    const [chain] = read(rows).chains
    return valueContract(chain.contracts[0], analyzeChain(chain).inputs).iv
  }

  test("a file of only today's expiry", () =>
    expect(ivRead('SPXW260302', '2026-03-02T16:00Z')).toBeCloseTo(0.2, 4))

  test('SPX with a trade from this night, but not without one, and no stock', () => {
    const [night, trade] = ['2026-03-03T10:00Z', { lastTrade: '2026-03-03 04:58' }]
    expect(ivRead('SPXW260303', night, trade)).toBeCloseTo(0.2, 4)
    expect(ivRead('SPXW260303', night, { lastTrade: '2026-03-02 16:14' })).toBeCloseTo(0.1354, 4)
    expect(ivRead('XYZ260303', night, trade)).toBeCloseTo(0.1354, 4)
  })
})

describe('old volume', () => {
  const traded = (root, ...times) =>
    times.map((lastTrade, index) => row(`${root}260320C0010${index}000`, { lastTrade }))

  test('a contract with no known last trade keeps its volume', () => {
    expect(volumesOf(read(traded('XYZ', '03/02/26', '02/27/26', 'N/A')))).toEqual([5, 0, 5])
  })

  test("SPX's day begins the evening before", () => {
    const rows = traded('SPXW', '2026-03-03 10:00:00', '2026-03-02 21:00:00', '2026-03-02 16:10:00')
    expect(volumesOf(read(rows))).toEqual([5, 5, 0])
  })

  test('trade times that only make sense as UTC are read so', () => {
    const snapshot = read(traded('SPXW', '2026-03-02 20:59:00', '2026-03-02 18:00:00', '2026-02-27 20:30:00'))
    expect([snapshot.time, ...volumesOf(snapshot)]).toEqual(['2026-03-02T20:59:00.000Z', 5, 5, 0])
  })
})

describe('what a faulty chain sums up to', () => {
  const pair = (strike, callQuote, putQuote) =>
    Object.entries({ C: callQuote, P: putQuote }).map(([type, [bid, ask]]) =>
      row(`XYZ260320${type}00${strike}000`, { bid, ask, spot: 100, timestamp: '2026-03-02 14:00' }),
    )
  const summary = (...rows) => summarizeChain(read(rows.flat()).chains[0])
  const sound = pair(100, [2.65, 2.69], [2.64, 2.68])

  test('neither a leftover pair nor a very wide one sets the forward', () => {
    expect(summary(sound, pair(105, [0.9, 1], [5.9, 6]), pair(400, [1, 1.1], [1, 1.1])).forward).toBeCloseTo(
      100.01,
      6,
    )
    expect(summary(pair(100, [2.64, 50], [2.64, 2.68])).forward).toBe(100)
  })

  test('one side has no max pain, and the other side is unknown', () => {
    expect(summary(sound[0])).toMatchObject({
      maxPain: null,
      totalCallOI: 100,
      totalPutOI: null,
      putVolume: null,
    })
  })

  test.each([
    [10, 1, true],
    [9, 0, false],
    [10, 2, false],
  ])('%i traded contracts without OI and %i with it look blanked: %s', (without, others, isBlanked) => {
    const contracts = [
      [without, 1, 0],
      [others, 1, 7],
      [50, 0, 7],
    ].flatMap(([count, volume, openInterest]) => Array(count).fill({ volume, openInterest }))
    const column = (name) => Float64Array.from(contracts, (contract) => contract[name])
    expect(looksBlanked({ volume: column('volume'), openInterest: column('openInterest') })).toBe(isBlanked)
  })
})
