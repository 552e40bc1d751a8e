import { describe, expect, test } from 'vitest'
import { readMarketText } from '../index.js'

const read = (rows, name = 'ACME_prices.csv', options = {}) =>
  readMarketText(`${rows.join('\n')}\n`, { name, ...options })

describe('candle tables', () => {
  const HEADER = 'Date,Open,High,Low,Close,Volume'
  const at = (...times) => [HEADER, ...times.map((time) => `${time},10,12,9,11,500`)]
  const outline = (rows) => {
    const [{ interval, candles }] = read(rows).candleSets
    return [interval, ...candles.map(({ time }) => time.slice(0, 16))]
  }

  test("zoneless times are New York's, and the symbol is the name's first word", () => {
    expect(read(at('2025-01-06 09:31:00', '2025-01-06 09:30:00'), 'brk-b 1min.csv').candleSets).toEqual([
      {
        symbol: 'BRK.B',
        interval: '1m',
        candles: ['14:30', '14:31'].map((clock) => ({
          time: `2025-01-06T${clock}:00.000Z`,
          open: 10,
          high: 12,
          low: 9,
          close: 11,
          volume: 500,
        })),
      },
    ])
  })

  test.each([
    ['2025-01-06', '2025-01-07'],
    ['01/06/2025', '01/07/2025'],
    ['2025-01-06 00:00:00-05:00', '2025-01-07 00:00:00-05:00'],
    ['2025-01-05 23:00:00-06:00', '2025-01-06 23:00:00-06:00'],
    ['2025-01-06T00:00:00Z', '2025-01-07T00:00:00Z'],
    ['1736173800', '1736260200'],
  ])("a daily candle of %s starts at New York's midnight", (...dates) => {
    expect(outline(at(...dates))).toEqual(['1D', '2025-01-06T05:00', '2025-01-07T05:00'])
  })

  test('the spacing gives the interval', () => {
    const clocks = (...list) => at(...list.map((clock) => `2025-01-06 ${clock}`))
    expect(outline(clocks('09:30', '09:35', '10:00'))[0]).toBe('5m')
    expect(outline(clocks('09:30', '09:32', '09:39'))[0]).toBe('1m')
    expect(outline(clocks('08:00', '09:00', '09:30', '10:30', '11:30'))[0]).toBe('1h')
    expect(outline(at('2025-01-06', '2025-01-13'))[0]).toBe('1W')
  })

  test("yfinance's three header rows, a day without trades, and a separate clock column", () => {
    const yahoo = [
      'Price,Close,High,Low,Open,Volume',
      'Ticker,ACME,ACME,ACME,ACME,ACME',
      'Date,,,,,',
      '2025-01-06,11,12,9,10,5',
      '2025-01-07,null,null,null,null,null',
    ]
    expect(read(yahoo).candleSets[0].candles).toEqual([
      { time: '2025-01-06T05:00:00.000Z', open: 10, high: 12, low: 9, close: 11, volume: 5 },
    ])
    expect(
      outline(['Date,Time,Open,High,Low,Close', '20250106,093000,1,1,1,1', '20250106,094500,1,1,1,1']),
    ).toEqual(['15m', '2025-01-06T14:30', '2025-01-06T14:45'])
  })

  test.each([
    ['daily.csv', 'ZED'],
    ['ACME daily.csv', 'ACME'],
    ['acme_daily_historical-data-01-07-2025.csv', 'ACME'],
    ['acme_price-history-01-07-2025.csv', 'ACME'],
  ])('with --symbol ZED, %s is of %s', (name, symbol) => {
    expect(read(at('2025-01-06'), name, { symbol: 'ZED' }).candleSets[0].symbol).toBe(symbol)
  })

  test.each(['data.csv', 'Book 1.csv', 'table (2).csv'])('%s names no symbol', (name) => {
    expect(() => read(at('2025-01-06'), name)).toThrow(expect.objectContaining({ needs: 'symbol' }))
  })

  test('a symbol column outranks the name, and may hold several', () => {
    const rows = [`Ticker,${HEADER}`, 'AA,2025-01-06,1,1,1,1,1.5M', 'BB,2025-01-06,2,2,2,2,7']
    expect(read(rows).candleSets.map(({ symbol, candles }) => [symbol, candles[0].volume])).toEqual([
      ['AA', 1_500_000],
      ['BB', 7],
    ])
  })

  test.each([
    [[HEADER, '2025-01-06,10,9,12,11,5'], 'row 2: it needs an open and a close'],
    [[...at('2025-01-06'), '2025-01-06,10,12,9,10,5'], 'twice, with different figures'],
    [at('2025-01-06 09:30', '2025-01-06 09:32'), '2 minutes apart'],
    [at('2025-03-07 13:30', '2025-03-07 15:30', '2025-03-10 09:30', '2025-03-10 11:30'), '120 minutes apart'],
    [at('2025-01-01', '2025-02-01'), 'more than a week apart'],
    [[`${HEADER},Open Int`, '2025-01-06,10,12,9,11,5,200'], 'it has open interest'],
    [at('2025-01-06'), 'name no symbol', 'HistoricalData_17.csv'],
  ])('refusal %#', (rows, cause, name) => expect(() => read(rows, name)).toThrow(cause))
})

describe('symbol directories', () => {
  test('give names, sectors and market values, and leave out what is no stock', () => {
    const rows = [
      'Symbol,Security,GICS Sector,Market Cap',
      'BRK/B,"Berkshire, Inc.",Financials,"1,000,000"',
      'ABR^D,Arbor preferred,,',
      'acme,Acme <b>,N/A,2.5B',
    ]
    expect(read(rows).listings).toEqual([
      { symbol: 'BRK.B', name: 'Berkshire, Inc.', sector: 'Financials', marketValue: 1e6 },
      { symbol: 'ACME', name: 'Acme <b>', sector: null, marketValue: 2.5e9 },
    ])
  })

  test('a table of other symbols is not one', () => {
    expect(() => read(['Symbol,Name', '€,Euro', '£,Pound'])).toThrow('holds no stock symbols')
  })
})
