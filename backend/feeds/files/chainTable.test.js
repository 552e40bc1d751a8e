import { describe, expect, test } from 'vitest'
import { readMarketText } from './index.js'

const read = (text, name = 'download.csv', options) =>
  readMarketText(text, name, { rate: 0, ...options }).snapshots
const one = (...args) => read(...args)[0]
const lines = (...rows) => `${rows.join('\n')}\n`
const figures = ({ chains }) =>
  chains.flatMap(({ contracts }) =>
    contracts.map((c) => [c.contractSymbol, c.bid, c.ask, c.volume, c.openInterest]),
  )

const EXPECTED = [
  ['ACME250620C00100000', 3.1, 3.3, 1234, 20500],
  ['ACME250620P00100000', 2.1, 2.3, 0, 7],
  ['ACME250620C00102500', 1.5, 1.6, 15, 0],
  ['ACME250620P00102500', 4, 4.4, 3, 1001],
]
const SIDE = 'Last Sale,Net,Bid,Ask,Volume,IV,Open Interest'
const cboe = (stamp, title = 'Acme Corp,Last: 99.5,Change:  1.25') =>
  lines(
    '',
    title,
    `"Date: ${stamp}",Bid: 99.4,Ask: 99.6,Size: 2*3,"Volume: 5,000,100"`,
    `Expiration Date,Calls,${SIDE},Strike,Puts,${SIDE}`,
    'Fri Jun 20 2025,ACME250620C00100000,3.2,0,3.1,3.3,1234,0.3,20500,100.00,ACME250620P00100000,0,0,2.1,2.3,0,0.3,7',
    'Fri Jun 20 2025,ACME250620C00102500,1.5,0,1.5,1.6,15,0.3,0,102.50,ACME250620P00102500,4,0,4,4.4,3,0.3,1001',
  )
const MIDDAY = 'June 13, 2025 at 1:05 PM EDT'
const DUMP = [
  ['Trade Date', 'Symbol', 'Exp Date', 'Call/Put', 'Strike', 'Bid Price', 'Ask Price', 'Volume', 'Open Int'],
  ['2025-06-13', 'ACME', '2025-06-20', 'c', '100', '3.10', '3.30', '1234', '20500'],
  ['2025-06-13', 'ACME', '2025-06-20', 'p', '100', '2.10', '2.30', '0', '7'],
  ['2025-06-13', 'ACME', '2025-06-20', 'c', '102.5', '1.50', '1.60', '15', '0'],
  ['2025-06-13', 'ACME', '2025-06-20', 'p', '102.5', '4.00', '4.40', '3', '1001'],
]
const dump = (rows = DUMP, separator = ',') => lines(...rows.map((row) => row.join(separator)))
const BARCHART_NAME = 'acme-options-exp-2025-06-20-monthly-show-all-stacked-06-14-2025.csv'
const BARCHART_FOOTER = '"Downloaded from Barchart.com as of 06-13-2025 12:05pm CDT"'
const STACKED = [
  'Strike,Moneyness,Bid,Ask,Latest,Change,Volume,"Open Int","OI Chg",IV,Type,Time',
  '100.00,+1%,3.10,3.30,3.20,unch,"1,234","20,500",+4,35.2%,Call,06/12/25',
  '102.50,-2%,1.50,1.60,1.50,unch,15,0,unch,30%,Call,06/11/25',
  '100.00,-1%,2.10,2.30,0.00,unch,N/A,7,unch,30%,Put,N/A',
  '102.50,+2%,4.00,4.40,4.00,-0.10,3,"1,001",unch,30%,Put,06/12/25',
]

describe('layouts', () => {
  test.each([
    ['Cboe CSV', cboe(MIDDAY)],
    ['an end-of-day dump', dump()],
    ['Barchart stacked', lines(...STACKED, BARCHART_FOOTER), BARCHART_NAME],
    [
      'Barchart side by side',
      lines(
        'Type,Bid,Ask,Volume,"Open Int",Strike,Type,Bid,Ask,Volume,"Open Int"',
        'Call,3.10,3.30,"1,234","20,500",100.00,Put,2.10,2.30,0,7',
        'Call,1.50,1.60,15,0,102.50,Put,4.00,4.40,3,"1,001"',
      ),
      BARCHART_NAME,
    ],
    [
      'puts on the left, named by a title',
      lines(
        'Puts,,,,,Calls,,,',
        'Bid,Ask,Vol,OI,Strike,Bid,Ask,Vol,OI',
        '2.1,2.3,0,7,100,3.1,3.3,1234,20500',
        '4,4.4,3,1001,102.5,1.5,1.6,15,0',
      ),
      BARCHART_NAME,
    ],
    [
      'a side named in each header',
      lines(
        'strike,put_oi,call_oi,put_volume,call_volume,volume,[C_BID],[P_BID],Ask Call,Ask Put',
        '100,7,20500,0,1234,1234,3.1,2.1,3.3,2.3',
        '102.5,1001,0,3,15,18,1.5,4,1.6,4.4',
      ),
      BARCHART_NAME,
    ],
    [
      'yfinance',
      lines(
        ',contractSymbol,lastTradeDate,bid,ask,volume,openInterest',
        ...EXPECTED.map(([symbol, bid, ask, volume, interest], index) =>
          [
            index,
            symbol,
            '2025-06-13 17:00:00+00:00',
            bid,
            ask,
            volume ? `${volume}.0` : '',
            interest,
          ].join(),
        ),
      ),
    ],
    [
      "Cboe's DAT before OCC symbols, with its rows for single exchanges",
      lines(
        'ACME (ACME CORP),99.50,+1.25,',
        'Jun 13 2025 @ 13:05 ET,Bid,99.40,Ask,99.60,Size,1x2,Vol,5000100,',
        'Calls,Last Sale,Bid,Ask,Vol,Open Int,Puts,Last Sale,Bid,Ask,Vol,Open Int,',
        '25 Jun 100.00 (ACME2520F100),3,3.1,3.3,1234,20500,25 Jun 100.00 (ACME2520R100),0,2.1,2.3,0,7,',
        '25 Jun 100.00 (ACME2520F100-E),3,3,3.4,12,20500,25 Jun 100.00 (ACME2520R100-E),0,2,2.4,0,7,',
        '25 Jun 102.50 (ACME2520F102.5),1,1.5,1.6,15,0,25 Jun 102.50 (ACME2520R102.5),4,4,4.4,3,1001,',
      ),
    ],
  ])('%s', (_, text, name) => expect(figures(one(text, name))).toEqual(EXPECTED))

  test('a side that is not listed makes no contract', () => {
    const text = lines('Vol,OI,Strike,Vol,OI', '1,2,100,,', 'N/A,N/A,105,3,4')
    expect(figures(one(text, BARCHART_NAME)).map(([symbol]) => symbol)).toEqual([
      'ACME250620C00100000',
      'ACME250620P00105000',
    ])
  })

  test('a percentage is a fraction, and a last price of zero is no trade', () => {
    const [call, put] = one(lines(...STACKED), BARCHART_NAME).chains[0].contracts
    expect([call.iv, call.last, put.last]).toEqual([0.352, 3.2, null])
  })
})

describe('the way that a file was saved changes nothing', () => {
  const cells = (change) => DUMP.map((row, index) => (index === 0 ? row : row.map(change)))
  const dates = (spell) => cells((cell) => cell.replace(/^(\d{4})-(\d\d)-(\d\d)$/, spell))
  const grouped = (mark) => (cell) => cell.replace(/^(\d+)(\d{3})$/, `$1${mark}$2`)
  const [header, ...body] = DUMP

  test.each([
    ['semicolons', dump(DUMP, ';')],
    ['tabs', dump(DUMP, '\t')],
    ['bars', dump(DUMP, '|')],
    ['spaces after separators', dump(DUMP, ', ')],
    ['CRLF', dump().replaceAll('\n', '\r\n')],
    ['CR', dump().replaceAll('\n', '\r')],
    ['no last line end', dump().trimEnd()],
    ['capitals', dump().toUpperCase()],
    ['small letters', dump().toLowerCase()],
    ['reversed columns', dump(DUMP.map((row) => row.toReversed()))],
    ['an extra column', dump(DUMP.map((row, index) => [...row, index ? 'checked' : 'Note']))],
    ['titles', lines('sep=,', 'My options, printed 2031-01-01', 'An "odd title,"unclosed', '') + dump()],
    [
      'footers and totals',
      dump() + lines('Total,,,,,,,1252,21508', '', 'Data is delayed, see our terms of 2020'),
    ],
    [
      'blank and unit rows',
      dump([header, ['', '', '', '', '$', '$', '$', '-', '-'], [], ['', '', ''], ...body]),
    ],
    ['a repeated header and row', dump([...DUMP, header, body[0]])],
    [
      'decimal commas',
      dump(
        cells((cell) => cell.replace('.', ',')),
        ';',
      ),
    ],
    [
      'decimal commas and thousands points',
      dump(
        cells((cell) => grouped('.')(cell.replace('.', ','))),
        ';',
      ),
    ],
    [
      'decimal commas in only some columns',
      dump(
        cells((cell, column) => (column > 4 ? cell.replace('.', ',') : cell)),
        ';',
      ),
    ],
    ['thousands commas', dump(cells((cell) => `"${grouped(',')(cell)}"`))],
    ['thousands spaces', dump(cells(grouped('\u202f')))],
    ['dollar signs', dump(cells((cell, column) => (column > 3 && column < 7 ? `$${cell}` : cell)))],
    ['US dates', dump(dates('$2/$3/25'))],
    ['day-first dates', dump(dates('$3/$2/$1'))],
    ['dotted dates', dump(dates('$3.$2.$1'))],
    ['compact dates', dump(dates('$1$2$3'))],
    ['worded dates', dump(dates('"Jun $3, $1"'))],
    ['spreadsheet dates', dump(dates('$3-Jun-25'))],
    ['dates with midnight', dump(dates('$1-$2-$3 00:00:00'))],
    ['serial dates', dump(dates((_, year, month, day) => String(45808 + Number(day))))],
  ])('%s', (_, text) => expect(read(text)).toEqual(read(dump())))

  test('dates that read both ways follow the calendar, then the US', () => {
    const dated = (date, expiry) =>
      one(lines('Date,Symbol,Expiry,Type,Strike,Volume,OI', `${date},ACME,${expiry},C,5,1,1`))
    expect(dated('02/06/2025', '06/06/2025').oiDate).toBe('2025-02-06')
    expect(dated('05/06/2025', '04/12/2025').chains[0].expiry).toBe('2025-12-04')
  })
})

describe('symbols and roots', () => {
  const rootsOf = (symbol, expiry, name) =>
    read(
      lines('Date,Symbol,Expiry,Type,Strike,Volume,OI', `2025-06-13,${symbol},${expiry},C,25,1,1`),
      name,
    ).map((found) => [found.symbol, found.chains[0].contracts[0].contractSymbol])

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
    expect(() => read(unnamed, 'my_options.csv')).toThrow('pass --symbol')
  })
})

describe('time', () => {
  const stacked = (rows, name = BARCHART_NAME, options) => one(lines(...rows), name, options).time
  const withoutTrades = STACKED.map((row) => row.replace(/,[^,]*$/, ''))

  test('is --as-of, else stated, else the latest trade, else in the name', () => {
    const stated = [...STACKED, BARCHART_FOOTER]
    expect(stacked(stated, undefined, { asOf: '2025-06-10T14:00:00Z' })).toBe('2025-06-10T14:00:00.000Z')
    expect(stacked(stated)).toBe('2025-06-13T17:05:00.000Z')
    expect(stacked(STACKED)).toBe('2025-06-13T03:59:59.000Z')
    expect(stacked(withoutTrades)).toBe('2025-06-15T03:59:59.000Z')
    expect(() => stacked(withoutTrades, 'acme-options-exp-2025-06-20.csv')).toThrow('pass --as-of')
    expect(() => stacked(stated, undefined, { asOf: 'soon' })).toThrow('--as-of "soon" is not a date')
  })

  test("a trade given as a clock alone is today's, so yesterday's trades do not date the file", () => {
    expect(stacked([...STACKED.slice(0, 4), STACKED[4].replace('06/12/25', '14:32 ET')])).toBe(
      '2025-06-15T03:59:59.000Z',
    )
  })

  test("Sunday's download is Friday's close", () => {
    expect(one(cboe('June 15, 2025 at 10:35 PM EDT'))).toMatchObject({
      time: '2025-06-16T02:35:00.000Z',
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
      expect(one(cboe(format(new Date(time)))).time).toBe(time)
    }
  })

  test.each(['June 13, 2025 at 1:05 PM', '13 Blorp 2025 13:05 GMT-4', 'June 31, 2025 at 1:05 PM EDT'])(
    '%s is not guessed at',
    (stamp) => expect(() => read(cboe(stamp))).toThrow('pass --as-of'),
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
    ).toThrow('pass --as-of')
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

  test('after hours it is implied by the nearest series, and Last is the extended price', () => {
    expect(one(cboe('June 13, 2025 at 7:23 PM EDT'))).toMatchObject({
      underlyingPrice: 101,
      quote: { extPrice: 99.5 },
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

describe('refusals name the file and the cause', () => {
  const withCell = (column, cell) => dump(DUMP.with(2, DUMP[2].with(column, cell)))
  const without = (...columns) =>
    dump(DUMP.map((row) => row.filter((_, column) => !columns.includes(column))))

  test.each([
    [without(7, 8), 'it has no volume or open interest column'],
    [without(8), 'it has no open interest column'],
    [without(2), 'row 2: it has no expiry'],
    [without(3), 'row 2: it does not say call or put'],
    [
      dump(DUMP.map((row, index) => (index ? row.with(7, '').with(8, '') : row))),
      'its volume and open interest columns are empty',
    ],
    [withCell(3, 'c'), 'contracts has the 2025-06-20 100 call twice, with bid 3.1 and 2.1'],
    [withCell(3, 'x'), 'row 3: "x" is neither call nor put'],
    [withCell(1, 'AC!ME'), 'row 3: "AC!ME" is not a symbol'],
    [withCell(1, 'ACME1251320P00100000'), 'row 3: "ACME1251320P00100000" is not a contract symbol'],
    [withCell(2, '2025-02-30'), 'row 3: Exp Date is "2025-02-30", which is not a date'],
    [withCell(4, ''), 'row 3: it has no strike'],
    [withCell(4, '0'), 'row 3: the strike 0 is out of range'],
    [withCell(5, '#DIV/0!'), 'row 3: Bid Price is "#DIV/0!", which is not a price'],
    [withCell(7, '-4'), 'row 3: Volume is "-4", which is not an exact count'],
    [withCell(8, '1.5'), 'row 3: Open Int is "1.5", which is not an exact count'],
    [withCell(8, '1.2K'), 'row 3: Open Int is "1.2K", which is not an exact count'],
    [withCell(7, '1,234'), 'row 3: it has 10 cells, and the header has 9'],
    [withCell(0, ''), 'some rows have a date and others have none'],
    [dump().slice(0, -12), 'row 5: the file stops in the middle of this row'],
    [`${dump()}2025-0`, 'row 6: the file stops in the middle of this row'],
    [`${cboe(MIDDAY)}Fri Jun 2`, 'row 7: the file stops in the middle of this row'],
    [`${cboe(MIDDAY)}Mon Jun 23 2025,ACME25`, 'row 7: the file stops in the middle of this row'],
    [`${dump()}2025-06-13,"AC`, 'row 6: a quotation mark is out of place'],
    [
      dump() + dump(DUMP.map((row) => row.toReversed())),
      'row 6: a second table with other columns starts here',
    ],
    [dump() + dump(DUMP.slice(1), ';'), 'row 6: its cells are not separated as those of the header are'],
    [dump(DUMP.slice(0, 1)), 'the chain has no contracts'],
    [
      lines('Date;Symbol;Expiry;Type;Strike;Volume;OI', '2025-06-13;A;2025-06-20;C;1.500;1;2'),
      'row 2: Strike "1.500" could be 1.5 or 1500',
    ],
    [
      lines('Date;Symbol;Expiry;Type;Strike;Volume;OI', '02/06/2025;A;06/06/2025;C;1,5;1;2'),
      'row 2: the date "02/06/2025" could be day or month first',
    ],
    [
      lines('Strike,Volume,Volume,OI,OI', '1,2,3,4,5'),
      'its columns do not show which are for calls and which for puts',
    ],
    ['', 'it is empty'],
    ['<!DOCTYPE html><html>', 'it is a web page, so the download failed'],
    [lines('Item,Cost', 'Milk,2'), 'no header row of an option chain'],
  ])('case %#', (text, cause) => expect(() => read(text)).toThrow(`download.csv: ${cause}`))
})
