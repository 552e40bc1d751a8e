import { isSymbol, normalizeSymbol } from '../../../shared/market/symbols.js'
import { refuse } from '../../errors.js'
import { MAX_NAME_LENGTH } from '../../snapshots/limits.js'
import { isEmptyCell, numberReaders } from './numbers.js'
import { cellText, eachRow } from './table.js'

/** `[{ symbol, name, sector, marketValue }]`, null where the table does not say. */
export function readDirectoryTable(table) {
  const {
    symbol: [symbolColumn],
    name,
    sector,
    marketValue,
  } = table.fields
  const numbers = numberReaders(table, ['marketValue'])
  const listings = []
  let rowCount = 0

  eachRow(table, (cells) => {
    rowCount++
    const text = (columns) => {
      const value = cellText(cells, columns?.[0]).slice(0, MAX_NAME_LENGTH)
      return isEmptyCell(value) ? null : value
    }
    const symbol = normalizeSymbol(cellText(cells, symbolColumn))
    // Exchanges' lists also hold preferred shares and warrants (ABR^D), which have no options.
    if (!isSymbol(symbol)) return
    const value = numbers.number(cells, marketValue?.[0])
    listings.push({ symbol, name: text(name), sector: text(sector), marketValue: value > 0 ? value : null })
  })
  if (listings.length * 2 <= rowCount)
    refuse('its symbol column holds no stock symbols', { isUnrelated: true })
  return listings
}
