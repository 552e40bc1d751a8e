import { isSymbol, normalizeSymbol } from '../../../shared/market/symbols.js'
import { buildCandleSet, candleFault } from '../candleSet.js'
import { groupBy } from '../../../shared/groupBy.js'
import { quoted, refuse } from '../../errors.js'
import { dateReaders } from './dates.js'
import { numberReaders } from './numbers.js'
import { cellText, eachRow } from './table.js'

const PRICES = ['open', 'high', 'low', 'close']

/** `[{ symbol, interval, candles }]`, with each candle's start in ms. */
export function readCandleTable(table, options) {
  const columns = Object.fromEntries(Object.entries(table.fields).map(([field, [first]]) => [field, first]))
  if (table.fields.close.length > 1) refuse('it has several close columns; save one symbol to a file')
  // yfinance heads its date column "Price", or not at all.
  const dateColumn = columns.barDate ?? columns.barTime ?? { index: 0, title: 'the date' }
  const numbers = numberReaders(table, PRICES)
  const moments = dateReaders(table, [dateColumn], numbers.mark)
  // A first word in small letters may be no symbol at all: "daily.csv".
  const { symbol: certain, firstWord, isShouted } = options.fromName
  const fallbackSymbol = certain ?? (isShouted ? firstWord : null) ?? options.symbol ?? firstWord
  const bars = []

  eachRow(table, (cells) => {
    // Yahoo lists a day without trades with "null" for each price.
    if (!PRICES.some((field) => /\d/.test(cellText(cells, columns[field])))) return
    const [open, high, low, close] = PRICES.map((field) => numbers.price(cells, columns[field]))
    const fault = candleFault({ open, high, low, close })
    if (fault) refuse(fault)
    if (numbers.number(cells, columns.openInterest) > 0)
      refuse('it has open interest, so it is not a stock or an index')
    const date = cellText(cells, dateColumn)
    const clock = columns.barDate && !date.includes(':') ? cellText(cells, columns.barTime) : ''
    const moment = moments.required(`${date} ${clock}`.trim(), dateColumn.title) ?? refuse('it has no date')
    const written = cellText(cells, columns.symbol) || fallbackSymbol
    // In a watched folder, such prices may be anything of the user's.
    if (!written) refuse('its prices name no symbol', { needs: 'symbol', isUnrelated: true })
    const symbol = normalizeSymbol(written.replace(/\.US$/i, ''))
    if (!isSymbol(symbol)) refuse(`${quoted(written)} is not a symbol`)
    const volume = Math.round(numbers.number(cells, columns.volume) ?? 0)
    if (volume < 0) refuse('its volume is negative')
    bars.push({ symbol, moment, open, high, low, close, volume })
  })
  if (bars.length === 0) refuse('it has no candles')
  return [...groupBy(bars, ({ symbol }) => symbol)].map(([symbol, own]) => buildCandleSet(symbol, own))
}
