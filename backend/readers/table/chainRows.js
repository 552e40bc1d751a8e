// Reads each row of a chain table into its contracts.
import { isSymbol, normalizeSymbol, underlyingOfRoot } from '../../../shared/market/symbols.js'
import { quoted, refuse } from '../../errors.js'
import { parseContractName, parseType, rootFor } from '../../snapshots/contractNames.js'
import { readSheetName } from '../fileName.js'
import { isWholeDay } from '../moments.js'
import { chainLayout } from './chainLayout.js'
import { dateReaders } from './dates.js'
import { isEmptyCell, numberReaders } from './numbers.js'
import { cellText, eachRow } from './table.js'
import { statedMoment, statedUnderlying } from './titles.js'

const OWN_FIELDS = ['contract', 'bid', 'ask', 'last', 'volume', 'openInterest']
const ROWS_SAMPLED = 20

export const contractKey = ({ root, expiry, type, strike }) => `${root} ${expiry} ${type} ${strike}`

function remembered(compute) {
  const results = new Map()
  return (key) => results.get(key) ?? results.set(key, compute(key)).get(key)
}

// Contract symbols are known by sight, under any header or none, as in the index column of pandas.
function withContractColumn(table) {
  const { fields, header } = table
  if (fields.contract) return table
  const found = new Set()
  const note = (cell, index) => parseContractName(String(cell).trim()) && found.add(index)
  eachRow(table, (cells) => cells.forEach(note), ROWS_SAMPLED)
  const contract = [...found]
    .sort((a, b) => a - b)
    .map((index) => ({ index, title: header[index], side: null }))
  return contract.length === fields.openInterest?.length
    ? { ...table, fields: { ...fields, contract } }
    : table
}

// OptionMetrics, known by its cp_flag, gives strikes in thousandths, unless a script has since divided them.
function hasStrikesInThousandths(table, numbers) {
  const { type, strike } = table.fields
  if (type?.[0].key !== 'cpflag' || !strike) return false
  let balance = 0
  eachRow(table, (cells) => (balance += numbers.price(cells, strike[0]) % 500 === 0 ? 1 : -4))
  return balance > 0
}

// Old Cboe files follow a contract's total with a row for each exchange.
function withoutSingleExchanges(contracts) {
  if (!contracts.some(({ exchange }) => exchange)) return contracts
  const totals = new Set(contracts.filter(({ exchange }) => !exchange).map(contractKey))
  return contracts.filter((contract) => !contract.exchange || !totals.has(contractKey(contract)))
}

// A script that loops over expiries may head them "Date".
function areExpiries({ expiry, observed }, contracts) {
  const isExpiry = (row) => row.observed?.date === row.expiry && isWholeDay(row.observed)
  return !expiry && observed?.[0].key === 'date' && contracts.every(isExpiry)
}

/** Gives the reader of a contract that its row names by columns, with `named` for what they leave unsaid. */
function identityReader({ numbers, dates, named, fallbackSymbol, isInThousandths }) {
  const isTicker = remembered((text) => isSymbol(normalizeSymbol(text)))
  const rootOn = remembered((written) => remembered((expiry) => rootFor(written, expiry, named.isWeekly)))
  const tickerIn = (cells, column) =>
    column && isTicker(cellText(cells, column)) ? cellText(cells, column) : null

  function expiryIn(cells, columns) {
    const text = cellText(cells, columns.expiry)
    if (!/^\d{6}$/.test(text)) return dates.required(text, columns.expiry.title)?.date
    // Six digits are in the order of a contract symbol's, unless the option would then have expired.
    const expiry = dates.optional(`20${text}`)?.date
    if (expiry && !(expiry < dates.optional(cellText(cells, columns.observed))?.date)) return expiry
    return refuse(`the expiry ${quoted(text)} is not year, month and day; write dates as YYYY-MM-DD`)
  }

  return (cells, columns) => {
    const strike = numbers.price(cells, columns.strike)
    const name = cellText(cells, columns.contract ?? columns.symbol)
    if (strike === null)
      refuse(columns.strike ? 'it has no strike' : `${quoted(name)} is not a contract symbol`)
    // Its contract symbols, "SPXW 260320C950000", are the OCC's without the padding.
    if (isInThousandths && /\d|\.\w\w$/.test(name)) {
      const padded = name.replace(/\d+$/, (digits) => digits.padStart(8, '0'))
      return parseContractName(padded) ?? refuse(`${quoted(name)} is not a contract symbol`)
    }
    const expiry = columns.expiry ? expiryIn(cells, columns) : named.expiry
    if (!expiry) refuse('it has no expiry: it needs an expiry column or a contract symbol')
    const typeText = cellText(cells, columns.type)
    const type = typeText ? parseType(typeText) : (columns.typeByPlace ?? named.type)
    if (!type)
      refuse(typeText ? `${quoted(typeText)} is neither call nor put` : 'it does not say call or put')
    const ticker =
      tickerIn(cells, columns.root) ?? tickerIn(cells, columns.symbol) ?? tickerIn(cells, columns.underlying)
    // A damaged contract symbol may hide another root, so its row cannot pass for the standard one.
    if (/\d{6}[CP]\d/i.test(name)) refuse(`${quoted(name)} is not a contract symbol`)
    const other = ticker ? '' : cellText(cells, columns.symbol ?? columns.root)
    if (other && !other.startsWith(fallbackSymbol)) refuse(`${quoted(other)} is not a symbol`)
    const written =
      ticker ?? fallbackSymbol ?? refuse('it does not name its underlying symbol', { needs: 'symbol' })
    return {
      root: rootOn(written)(expiry),
      expiry,
      type,
      strike: isInThousandths ? strike / 1000 : strike,
      written,
    }
  }
}

/**
 * `{ contracts, stamp, title, hasCounts, hasUndatedTrades }`. A contract also has its `symbol`, its place, and what
 * its row says of the time and the underlying. `stamp` and `title` are what the lines around the table say of those.
 */
export function readChainRows(found, { fromName, symbol, asOf }) {
  const table = withContractColumn(found)
  const { fields, name: tableName } = table
  const layout = chainLayout(table)
  const numbers = numberReaders(
    table,
    ['bid', 'ask', 'last', 'strike', 'iv', 'spot'],
    ['volume', 'openInterest'],
  )
  const dates = dateReaders(table, [fields.expiry, fields.observed, fields.lastTrade].flat(), numbers.mark)
  const title = statedUnderlying(table.titles, numbers.mark)
  const fromColumns = identityReader({
    numbers,
    dates,
    isInThousandths: hasStrikesInThousandths(table, numbers),
    named: { ...fromName, ...readSheetName(tableName) },
    fallbackSymbol:
      title.symbol ?? fromName.symbol ?? (symbol || (fromName.isShouted ? fromName.firstWord : null)),
  })
  const symbolOfRoot = remembered(underlyingOfRoot)
  const readObserved = asOf ? dates.optional : dates.required
  const contracts = []
  let hasCounts = false

  // An empty cell in a column of counts is 0. With no such column, the count is unknown.
  function countIn(cells, column) {
    const count = numbers.count(cells, column)
    hasCounts ||= count !== null
    return column ? (count ?? 0) : null
  }

  // The columns are looked up once for each side, not for each row.
  function sideReader(columns) {
    const { bid, ask, last, volume, openInterest, iv, spot, spotClose, observed, lastTrade } = columns
    const names = [columns.contract, columns.symbol, columns.root].filter(Boolean)
    const own = OWN_FIELDS.map((field) => columns[field])

    function identify(cells) {
      for (const column of names) {
        const identity = parseContractName(cellText(cells, column))
        if (identity) return identity
      }
      return fromColumns(cells, columns)
    }

    return (cells, row) => {
      // One side of a pair may not be listed.
      if (layout.length > 1 && own.every((column) => isEmptyCell(cellText(cells, column)))) return
      const { root, expiry, type, strike, exchange, written } = identify(cells)
      contracts.push({
        symbol: symbolOfRoot(written ?? root),
        root,
        expiry,
        type,
        strike,
        bid: numbers.price(cells, bid),
        ask: numbers.price(cells, ask),
        last: numbers.price(cells, last),
        volume: countIn(cells, volume),
        openInterest: countIn(cells, openInterest),
        iv: numbers.number(cells, iv),
        exchange,
        tableName,
        row,
        observed: observed ? readObserved(cellText(cells, observed), observed.title) : null,
        trade: lastTrade ? cells[lastTrade.index] : null,
        spot: numbers.price(cells, spot),
        spotClose: numbers.price(cells, spotClose),
      })
    }
  }

  const sides = layout.map(sideReader)
  const footers = eachRow(table, (cells, row) => {
    for (const read of sides) read(cells, row)
  })

  if (areExpiries(fields, contracts)) for (const contract of contracts) contract.observed = null
  const stamp = statedMoment(table, footers)
  // A column of last trades is read as a whole: its zone shows only in all of it, and its day may be in a footer.
  const { trades, hasUndatedTrades } = dates.trades(
    fields.lastTrade ? contracts.map(({ trade }) => trade) : [],
    stamp,
  )
  trades.forEach((trade, index) => (contracts[index].trade = trade))
  return { contracts: withoutSingleExchanges(contracts), stamp, title, hasCounts, hasUndatedTrades }
}
