import { describe, expect, test } from 'vitest'
import {
  BARCHART_FOOTER,
  BARCHART_NAME,
  cboe,
  DUMP,
  dump,
  figures,
  lines,
  MIDDAY,
  one,
  read,
  STACKED,
} from '../../testing/chainTables.js'

const needing = (needs) => expect.objectContaining({ needs })

describe('symbols and roots', () => {
  const rootsOf = (symbol, expiry, name) =>
    read(
      lines('Date,Symbol,Expiry,Type,Strike,Volume,OI', `2025-06-13,${symbol},${expiry},C,25,1,1`),
      name,
    ).map((found) => [found.symbol, figures(found)[0][0]])

  test.each([
    ['SPY|20210115|25.00C', 'SPY', 'SPY210115C00025000'],
    ['$SPX|20250620|5000.00WP', 'SPX', 'SPXW250620P05000000'],
    ['BABA2251017C00145000', 'BABA', 'BABA2251017C00145000'],
    ['AAPL  250620P00200000', 'AAPL', 'AAPL250620P00200000'],
    ['O:SPY250620C00600000', 'SPY', 'SPY250620C00600000'],
    ['.SPY250620C602.5', 'SPY', 'SPY250620C00602500'],
    ['BRK/B', 'BRK.B', 'BRKB250620C00025000'],
    ['SPXW', 'SPX', 'SPXW250620C00025000'],
    ['^SPX', 'SPX', 'SPX250620C00025000'],
    ['AMD1', 'AMD', 'AMD1250620C00025000'],
  ])('%s', (written, symbol, contract) =>
    expect(rootsOf(written, '2025-06-20')).toEqual([[symbol, contract]]),
  )

  test('an index without a root takes its weekly one off the monthly date', () => {
    expect(rootsOf('SPX', '2025-06-18')[0][1]).toMatch(/^SPXW2/)
    expect(rootsOf('VIX', '2025-06-18')[0][1]).toMatch(/^VIX2/)
    expect(rootsOf('VIX', '2025-06-25')[0][1]).toMatch(/^VIXW2/)
    const weekly = one(
      lines(...STACKED),
      '$spx-options-exp-2025-06-20-weekly-show-all-stacked-06-14-2025.csv',
    )
    expect(weekly.chains[0]).toMatchObject({ symbol: 'SPX', root: 'SPXW', settlement: 'pm' })
  })

  test('the file outranks its name, and its name outranks --symbol', () => {
    const unnamed = dump(DUMP.map((row) => row.toSpliced(1, 1)))
    expect(one(dump(), 'xyz_quotedata.csv', { symbol: 'ZZ' }).symbol).toBe('ACME')
    expect(one(unnamed, 'xyz_quotedata.csv', { symbol: 'ZZ' }).symbol).toBe('XYZ')
    expect(one(unnamed, 'chain.csv', { symbol: 'zz' }).symbol).toBe('ZZ')
    expect(one(unnamed, 'MSFT options.csv').symbol).toBe('MSFT')
    expect(() => read(unnamed, 'my_options.csv')).toThrow(needing('symbol'))
  })
})

describe('time', () => {
  const stacked = (rows, name = BARCHART_NAME, options) => one(lines(...rows), name, options).time
  const withoutTrades = STACKED.map((row) => row.replace(/,[^,]*$/, ''))

  test('is --as-of, else stated, else the latest trade, else in the name', () => {
    const stated = [...STACKED, BARCHART_FOOTER]
    expect(stacked(stated, undefined, { asOf: '2025-06-10T14:00:00Z' })).toBe('2025-06-10T14:00:00.000Z')
    expect(stacked(stated)).toBe('2025-06-13T17:05:00.000Z')
    expect(stacked(STACKED)).toBe('2025-06-12T20:00:00.000Z')
    expect(stacked(withoutTrades)).toBe('2025-06-14T16:00:00.000Z')
    expect(() => stacked(withoutTrades, 'acme-options-exp-2025-06-20.csv')).toThrow(needing('asOf'))
    expect(() => stacked(stated, undefined, { asOf: 'soon' })).toThrow('"soon" is not a date')
  })

  test("a trade given as a clock alone is today's, so yesterday's trades do not date the file", () => {
    expect(stacked([...STACKED.slice(0, 4), STACKED[4].replace('06/12/25', '14:32 ET')])).toBe(
      '2025-06-14T16:00:00.000Z',
    )
  })

  test("Sunday's download is Friday's close", () => {
    expect(one(cboe('June 15, 2025 at 10:35 PM EDT'))).toMatchObject({
      time: '2025-06-16T02:20:00.000Z',
      pricedAt: '2025-06-13T20:00:00.000Z',
      oiDate: '2025-06-13',
    })
  })

  const LANGUAGES =
    'en-US en-GB en-CA en-AU de fr fr-CA es es-MX pt-BR it nl sv da nb fi pl cs hr hu ro el ru uk tr he ja zh-CN zh-TW ko vi id'
  test.each(LANGUAGES.split(' '))("Cboe's stamp in %s", (language) => {
    const style = { year: 'numeric', month: 'long', day: 'numeric', hour: 'numeric', minute: 'numeric' }
    const { format } = new Intl.DateTimeFormat(language, {
      ...style,
      timeZoneName: 'short',
      timeZone: 'America/New_York',
    })
    for (const time of ['2024-11-11T23:55:00.000Z', '2024-10-01T04:07:00.000Z', '2025-05-21T16:12:00.000Z']) {
      expect(Date.parse(one(cboe(format(new Date(time)))).time)).toBe(Date.parse(time) - 15 * 60_000)
    }
  })

  test.each(['June 13, 2025 at 1:05 PM', '13 Blorp 2025 13:05 GMT-4', 'June 31, 2025 at 1:05 PM EDT'])(
    '%s is not guessed at',
    (stamp) => expect(() => read(cboe(stamp))).toThrow(needing('asOf')),
  )

  const HEADER = 'Date,Symbol,Volume,OI'
  const outline = (found) =>
    found.map(({ symbol, oiDate, chains }) => [
      symbol,
      oiDate,
      chains.flatMap((chain) => chain.contracts).length,
    ])

  test('several symbols and trade dates make a snapshot each, and --as-of picks a date', () => {
    const text = lines(
      HEADER,
      '2025-06-13,AA250620C00010000,1,2',
      '2025-06-12,AA250620C00010000,3,4',
      '2025-06-12,BB250620C00010000,5,6',
    )
    expect(outline(read(text))).toEqual([
      ['AA', '2025-06-12', 1],
      ['AA', '2025-06-13', 1],
      ['BB', '2025-06-12', 1],
    ])
    expect(outline(read(text, 'a.csv', { asOf: '2025-06-12' }))).toEqual([
      ['AA', '2025-06-12', 1],
      ['BB', '2025-06-12', 1],
    ])
    expect(outline(read(text, 'a.csv', { asOf: '2025-06-13' }))).toEqual([['AA', '2025-06-13', 1]])
    expect(() => read(text, 'a.csv', { asOf: '2025-06-02' })).toThrow('none is 2025-06-02')
  })

  test('rows stamped seconds apart are one snapshot, until a contract comes again', () => {
    const text = lines(
      HEADER,
      '2025-06-13 10:00:01,AA250620C00010000,1,2',
      '2025-06-13 10:00:03,AA250718C00010000,1,2',
      '2025-06-13 11:00:00,AA250620C00010000,9,2',
    )
    expect(read(text).map(({ time, chains }) => [time, chains.length])).toEqual([
      ['2025-06-13T14:00:03.000Z', 2],
      ['2025-06-13T15:00:00.000Z', 1],
    ])
  })

  test('dates that differ within one listing of a series are last trades', () => {
    const text = lines(HEADER, '2025-06-13,AA250620C00010000,1,2', '2025-05-01,AA250620C00011000,0,4')
    expect(outline(read(text))).toEqual([['AA', '2025-06-13', 2]])
  })

  test('--as-of gets past a time column that cannot be read', () => {
    const text = lines(HEADER, '15:30,AA250620C00010000,1,2')
    expect(() => read(text)).toThrow('Date is "15:30", which is not a date')
    expect(outline(read(text, 'a.csv', { asOf: '2025-06-13' }))).toEqual([['AA', '2025-06-13', 1]])
  })

  test('a Date column that holds the expiry does not date the file', () => {
    expect(() =>
      read(lines(HEADER, '2025-06-20,AA250620C00010000,1,2', '2025-07-18,AA250718C00010000,1,2')),
    ).toThrow(needing('asOf'))
  })
})

describe("the underlying's price", () => {
  test('in regular hours it is Last', () => {
    expect(one(cboe(MIDDAY))).toMatchObject({
      name: 'Acme Corp',
      underlyingPrice: 99.5,
      quote: { last: 99.5, previousClose: 98.25, extPrice: null, volume: 5_000_100 },
    })
  })

  test('after hours it is implied by the nearest series, with no change, and Last is the extended price', () => {
    expect(one(cboe('June 13, 2025 at 7:23 PM EDT'))).toMatchObject({
      underlyingPrice: 101,
      priceIsImplied: true,
      quote: { extPrice: 99.5, previousClose: null, priceIsImplied: true },
    })
    const discounted = one(cboe('June 13, 2025 at 7:23 PM EDT'), 'a.csv', { rate: 0.0365 })
    expect(discounted.underlyingPrice).toBeCloseTo(100 * Math.exp(-0.0007) + 1, 4)
  })

  test("before the open, the new day's change says nothing of the close before", () => {
    expect(one(cboe('June 13, 2025 at 7:00 AM EDT')).quote.previousClose).toBeNull()
  })

  test('an index keeps its stated level', () => {
    expect(one(cboe('June 13, 2025 at 7:23 PM EDT').replaceAll('ACME', 'SPXW')).underlyingPrice).toBe(99.5)
  })

  test("an end-of-day table's price is the close; with none it is implied", () => {
    expect(one(dump(DUMP.map((row, index) => [...row, index ? '100.75' : 'spot']))).underlyingPrice).toBe(
      100.75,
    )
    expect(one(dump()).underlyingPrice).toBe(101)
    expect(one(dump(DUMP.slice(0, 2)))).toMatchObject({ underlyingPrice: null, quote: null })
  })
})
