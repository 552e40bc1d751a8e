// Reads each row of a chain table into its contracts.
import { isSymbol, normalizeSymbol, underlyingOfRoot } from '../../../shared/market/symbols.js'
import { quoted, refuse } from '../../errors.js'
import { parseContractName, parseType, rootFor } from '../../snapshots/contractNames.js'
import { readSheetName } from '../fileName.js'
import { isWholeDay } from '../moments.js'
import { chainLayout } from './chainLayout.js'
import { dateReaders } from './dates.js'
import { isEmptyCell, numberReaders } from './numbers.js'
import { cellText, eachRow, remembered } from './table.js'
import { statedMoment, statedUnderlying } from './titles.js'

const OWN_FIELDS = ['contract', 'bid', 'ask', 'last', 'volume', 'openInterest']
const ROWS_SAMPLED = 20

export const contractKey = ({ root, expiry, type, strike }) => `${root} ${expiry} ${type} ${strike}`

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

export const contractsIn = (runs) =>
  runs.length === 1 ? runs[0].contracts : runs.flatMap(({ contracts }) => contracts)

// Old Cboe files follow a contract's total with a row for each exchange.
function withoutSingleExchanges(runs, singles) {
  if (singles.size === 0) return runs
  const totals = new Set(
    contractsIn(runs).flatMap((contract) => (singles.has(contract) ? [] : contractKey(contract))),
  )
  const isKept = (contract) => !singles.has(contract) || !totals.has(contractKey(contract))
  return runs
    .map((run) => ({ ...run, contracts: run.contracts.filter(isKept) }))
    .filter(({ contracts }) => contracts.length > 0)
}

// A script that loops over expiries may head them "Date".
function areExpiries({ expiry, observed }, runs) {
  const isExpiry = ({ observed: moment, contracts }) =>
    moment && isWholeDay(moment) && contracts.every((contract) => contract.expiry === moment.date)
  return !expiry && observed?.[0].key === 'date' && runs.every(isExpiry)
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
 * `{ runs, stamp, title, hasCounts, hasUndatedTrades }`. A run is the `contracts` of neighbouring rows that agree on
 * the `symbol`, the time and the underlying's price. `stamp` and `title` are what the lines around the table say.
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
  const runs = []
  const singleExchanges = new Set()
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
    const ofRun = [observed, spot, spotClose].map((column) => column?.index)

    // One side of a pair may not be listed.
    const isUnlisted = (cells) => own.every((column) => isEmptyCell(cellText(cells, column)))

    function identify(cells) {
      for (const column of names) {
        const identity = parseContractName(cellText(cells, column))
        if (identity) return identity
      }
      return fromColumns(cells, columns)
    }

    function continues(run, cells, symbol) {
      if (run?.symbol !== symbol) return false
      for (let place = 0; place < ofRun.length; place++)
        if (ofRun[place] !== undefined && cells[ofRun[place]] !== run.said[place]) return false
      return true
    }

    function startRun(cells, symbol) {
      runs.push({
        symbol,
        tableName,
        observed: observed ? readObserved(cellText(cells, observed), observed.title) : null,
        spot: numbers.price(cells, spot),
        spotClose: numbers.price(cells, spotClose),
        said: ofRun.map((index) => cells[index]),
        contracts: [],
      })
    }

    return (cells, row) => {
      if (layout.length > 1 && isUnlisted(cells)) return
      const { root, expiry, type, strike, exchange, written } = identify(cells)
      const contract = {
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
        row,
        trade: lastTrade ? dates.trade(cells[lastTrade.index]) : null,
      }
      const owner = symbolOfRoot(written ?? root)
      if (!continues(runs.at(-1), cells, owner)) startRun(cells, owner)
      runs.at(-1).contracts.push(contract)
      if (exchange) singleExchanges.add(contract)
    }
  }

  const sides = layout.map(sideReader)
  const footers = eachRow(table, (cells, row) => {
    for (const read of sides) read(cells, row)
  })

  if (areExpiries(fields, runs)) for (const run of runs) run.observed = null
  const stamp = statedMoment(table, footers)
  const hasUndatedTrades = dates.settleTrades(contractsIn(runs), stamp)
  return { runs: withoutSingleExchanges(runs, singleExchanges), stamp, title, hasCounts, hasUndatedTrades }
}
