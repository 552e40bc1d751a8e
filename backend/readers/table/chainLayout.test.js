import { describe, expect, test } from 'vitest'
import {
  BARCHART_FOOTER,
  BARCHART_NAME,
  cboe,
  DUMP,
  dump,
  EXPECTED,
  figures,
  lines,
  MIDDAY,
  one,
  read,
  STACKED,
} from '../../testing/chainTables.js'

describe('layouts', () => {
  test.each([
    ['Cboe CSV', cboe(MIDDAY)],
    ['an end-of-day dump', dump()],
    ['Barchart stacked', lines(...STACKED, BARCHART_FOOTER).replace(/06\/1\d/g, '06/13'), BARCHART_NAME],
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

describe('refusals name the row and the cause', () => {
  const withCell = (column, cell) => dump(DUMP.with(2, DUMP[2].with(column, cell)))
  const without = (...columns) =>
    dump(DUMP.map((row) => row.filter((_, column) => !columns.includes(column))))

  test.each([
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
    [withCell(4, '0'), 'row 3: the strike must be a number from 0.001'],
    [withCell(5, '#DIV/0!'), 'row 3: Bid Price is "#DIV/0!", which is not a price'],
    [withCell(7, '-4'), 'row 3: the volume must be a whole number from 0 to 1000000000, and is -4'],
    [withCell(8, '1.5'), 'row 3: the open interest must be a whole number'],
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
  ])('case %#', (text, cause) => expect(() => read(text)).toThrow(cause))
})

test.each([
  ['Volume,OI,Strike,Puts,Volume,OI', '1,10,100,ACME250620P00100000,2,20'],
  ['Puts,Volume,OI,Strike,Volume,OI', 'ACME250620P00100000,2,20,100,1,10'],
  ['Volume,OI,Strike,Calls,Volume,OI', '2,20,100,ACME250620C00100000,1,10'],
  ['Calls,Volume,OI,Strike,Volume,OI', 'ACME250620C00100000,1,10,100,2,20'],
])('a side that is named alone is the one where its name stands: %s', (header, row) => {
  const snapshot = one(lines(`Expiry,${header}`, `2025-06-20,${row}`), 'ACME 2025-06-13.csv')
  expect(figures(snapshot)).toEqual([
    ['ACME250620C00100000', null, null, 1, 10],
    ['ACME250620P00100000', null, null, 2, 20],
  ])
})
