// Reads each row of a chain table into its contracts.
import { isSymbol, normalizeSymbol, underlyingOfRoot } from '../../../shared/market/symbols.js'
import { ROOT } from '../../config/market.js'
import { checkCount, MAX_STRIKE } from '../../snapshots/limits.js'
import { chainLayout } from './chainLayout.js'
import { parseContractName, parseType, rootFor } from '../contractNames.js'
import { quoted, refuse } from '../../errors.js'
import { isEmptyCell } from './numbers.js'
import { cellText, eachRow } from './table.js'

const OWN_FIELDS = ['contract', 'bid', 'ask', 'last', 'volume', 'openInterest']

function remembered(compute) {
  const results = new Map()
  return (key) => results.get(key) ?? results.set(key, compute(key)).get(key)
}

/** `{ contracts, footers }`. A contract also has its `symbol`, and what its row says of the time and the underlying. */
export function readContracts(table, { numbers, moments, fromName, fallbackSymbol, asOf }) {
  const layout = chainLayout(table)
  const symbolOfRoot = remembered(underlyingOfRoot)
  const isTicker = remembered((text) => isSymbol(normalizeSymbol(text)))
  const rootOn = remembered((written) => remembered((expiry) => rootFor(written, expiry, fromName.isWeekly)))
  const readObserved = asOf ? moments.optional : moments.required
  const contracts = []

  const tickerIn = (cells, column) =>
    column && isTicker(cellText(cells, column)) ? cellText(cells, column) : null

  function fromColumns(cells, columns) {
    const strike = numbers.price(cells, columns.strike)
    const name = cellText(cells, columns.contract ?? columns.symbol)
    if (strike === null)
      refuse(columns.strike ? 'it has no strike' : `${quoted(name)} is not a contract symbol`)
    const expiry = columns.expiry
      ? moments.required(cellText(cells, columns.expiry), columns.expiry.title)?.date
      : fromName.expiry
    if (!expiry) refuse('it has no expiry: it needs an expiry column or a contract symbol')
    const typeText = cellText(cells, columns.type)
    const type = typeText ? parseType(typeText) : (columns.typeByPlace ?? fromName.type)
    if (!type)
      refuse(typeText ? `${quoted(typeText)} is neither call nor put` : 'it does not say call or put')
    const naming = [columns.root, columns.symbol, columns.underlying].filter(Boolean)
    const written = naming.map((column) => tickerIn(cells, column)).find(Boolean)
    // A damaged contract symbol may hide another root, so its row cannot pass for the standard one.
    if (/\d{6}[CP]\d/i.test(name)) refuse(`${quoted(name)} is not a contract symbol`)
    const other = written ? '' : cellText(cells, columns.symbol ?? columns.root)
    if (other && !other.startsWith(fallbackSymbol)) refuse(`${quoted(other)} is not a symbol`)
    if (!written && !fallbackSymbol) refuse('it does not name its underlying; pass --symbol')
    return {
      root: rootOn(written ?? fallbackSymbol)(expiry),
      expiry,
      type,
      strike,
      written: written ?? fallbackSymbol,
    }
  }

  function readContract(cells, columns) {
    const named =
      parseContractName(cellText(cells, columns.contract)) ??
      parseContractName(cellText(cells, columns.symbol)) ??
      parseContractName(cellText(cells, columns.root))
    const { root, expiry, type, strike, exchange, written } = named ?? fromColumns(cells, columns)
    if (!(strike >= 0.001 && strike <= MAX_STRIKE)) refuse(`the strike ${strike} is out of range`)
    if (!expiry.startsWith('20')) refuse(`the expiry ${expiry} is out of range`)
    if (!ROOT.test(root)) refuse(`${quoted(root)} is not an option root`)
    const { observed } = columns
    return {
      symbol: symbolOfRoot(written ?? root),
      root,
      expiry,
      type,
      strike,
      bid: numbers.price(cells, columns.bid),
      ask: numbers.price(cells, columns.ask),
      last: numbers.price(cells, columns.last),
      volume: numbers.count(cells, columns.volume),
      openInterest: numbers.count(cells, columns.openInterest),
      iv: numbers.number(cells, columns.iv),
      exchange,
      observed: observed ? readObserved(cellText(cells, observed), observed.title) : null,
      lastTrade: cellText(cells, columns.lastTrade),
      spot: numbers.price(cells, columns.spot),
      spotClose: numbers.price(cells, columns.spotClose),
    }
  }

  const isBlank = (cells, columns) =>
    OWN_FIELDS.every((field) => isEmptyCell(cellText(cells, columns[field])))

  const footers = eachRow(table, (cells) => {
    for (const columns of layout) {
      // One side of a pair may not be listed.
      if (layout.length > 1 && isBlank(cells, columns)) continue
      contracts.push(readContract(cells, columns))
    }
    checkCount(contracts.length, 'contracts')
  })
  return { contracts: withoutSingleExchanges(contracts), footers }
}

export const contractKey = ({ root, expiry, type, strike }) => `${root} ${expiry} ${type} ${strike}`

// Old Cboe files follow a contract's total with a row for each exchange.
function withoutSingleExchanges(contracts) {
  if (!contracts.some(({ exchange }) => exchange)) return contracts
  const totals = new Set(contracts.filter(({ exchange }) => !exchange).map(contractKey))
  return contracts.filter((contract) => !contract.exchange || !totals.has(contractKey(contract)))
}
