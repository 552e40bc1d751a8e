// The one validator of contracts, whichever reader found them.
import { isDate } from '../../shared/market/dates.js'
import { isRootOf, normalizeSymbol, underlyingOfRoot } from '../../shared/market/symbols.js'
import { compareSeries } from '../../shared/options/series.js'
import { ROOT } from '../config/market.js'
import { quoted, refuse } from '../errors.js'
import { COLUMNS, countRows, emptyColumns, idOf, orNull, strikeOf, typeOf } from './columns.js'
import { parseContractName } from './contractNames.js'
import { checkCount, MAX_COUNT, MAX_PRICE, MAX_STRIKE, MIN_PRICE, MIN_STRIKE } from './limits.js'

const FIGURES = ['bid', 'ask', 'last', 'volume', 'openInterest']
const LABELS = { contractSymbol: 'contract', openInterest: 'open interest', last: 'last price', iv: 'IV' }
const BLANKED = { contracts: 10, share: 0.9 }

export const labelOf = (field) => LABELS[field] ?? field

function fail(field, value, rule) {
  const shown = typeof value === 'string' ? quoted(value) : typeof value === 'object' ? 'a group' : value
  refuse(`must be ${rule}, and is ${value == null ? 'missing' : shown}`, { field })
}

// Vendors write -1 for no quote, and 0 for a contract that has never traded or has no IV.
function price(field, value, least) {
  if (value == null) return NaN
  if (typeof value !== 'number' || !(Math.abs(value) <= MAX_PRICE))
    fail(field, value, `a number up to ${MAX_PRICE}`)
  return value >= least ? value : NaN
}

function count(field, value) {
  if (value == null) return NaN
  const isCount = Number.isInteger(value) && value >= 0 && value <= MAX_COUNT
  return isCount ? value : fail(field, value, `a whole number from 0 to ${MAX_COUNT}`)
}

function checkAgrees(field, stated, named) {
  if (stated != null && stated !== named) fail(field, stated, `${named}, as its contract symbol says`)
}

function identify(given) {
  const { contractSymbol } = given
  if (contractSymbol == null) return given
  const named = typeof contractSymbol === 'string' && parseContractName(contractSymbol)
  if (!named) fail('contractSymbol', contractSymbol, 'a symbol such as AAPL260717C00200000')
  checkAgrees('root', given.root, named.root)
  checkAgrees('expiry', given.expiry, named.expiry)
  checkAgrees('type', given.type, named.type)
  checkAgrees('strike', given.strike, named.strike)
  return named
}

function checkSeries({ root, expiry }, symbol, given) {
  if (!isDate(expiry) || !expiry.startsWith('20')) fail('expiry', expiry, 'a date such as 2026-07-17')
  if (typeof root !== 'string' || !ROOT.test(root)) fail('root', root, 'an option root such as SPXW')
  if (!symbol || isRootOf(root, symbol)) return
  const field = given.contractSymbol ? 'contractSymbol' : 'root'
  refuse(`is not an option on ${symbol} but on ${underlyingOfRoot(root)}`, { field })
}

function setRow(columns, row, given, identity, underlying) {
  const { type, strike } = identity
  if (type !== 'call' && type !== 'put') fail('type', type, 'call or put')
  if (typeof strike !== 'number' || !(strike >= MIN_STRIKE && strike <= MAX_STRIKE))
    fail('strike', strike, `a number from ${MIN_STRIKE} to ${MAX_STRIKE}`)
  const stated = given.underlying
  if (typeof stated === 'string' && stated !== underlying && normalizeSymbol(stated) !== underlying)
    fail('underlying', stated, underlying)
  columns.ids[row] = idOf(identity)
  columns.bid[row] = price('bid', given.bid, 0)
  columns.ask[row] = price('ask', given.ask, 0)
  columns.last[row] = price('last', given.last, MIN_PRICE)
  columns.volume[row] = count('volume', given.volume)
  columns.openInterest[row] = count('openInterest', given.openInterest)
  columns.iv[row] = price('iv', given.iv, MIN_PRICE)
}

function sortedWithoutRepeats({ expiry, places }, all) {
  const { ids } = all
  if (places.every((place, index) => index === 0 || ids[places[index - 1]] < ids[place])) return places
  return places
    .sort((a, b) => ids[a] - ids[b])
    .filter((place, index) => {
      if (index === 0 || ids[places[index - 1]] !== ids[place]) return true
      for (const field of FIGURES) {
        const [first, second] = [places[index - 1], place].map((at) => orNull(all[field][at]) ?? 'missing')
        if (first === second) continue
        refuse(
          `the list of contracts has the ${expiry} ${strikeOf(ids[place])} ${typeOf(ids[place])} twice, with ${labelOf(field)} ${first} and ${second}`,
        )
      }
      return false
    })
}

function toSeries(series, all) {
  const places = sortedWithoutRepeats(series, all)
  const columns = emptyColumns(places.length)
  for (const name of COLUMNS) {
    const [from, to] = [all[name], columns[name]]
    for (let row = 0; row < places.length; row++) to[row] = from[places[row]]
  }
  return { ...series, places, columns }
}

/**
 * Each of `givens` has a `contractSymbol`, or a root, expiry, type and strike, and any figures. Without a
 * `symbol`, the first one's underlying is taken. `nameOf(index, field)` starts the message of a refusal.
 * Gives the `symbol`, and a `seriesList` of `{ root, expiry, columns, places }`: a row's place is that in `givens`.
 */
export function validateContracts(givens, symbol, nameOf) {
  checkCount(givens.length, 'contracts')
  const byRoot = new Map()
  const all = emptyColumns(givens.length)
  let place = 0
  let series

  function seriesOf(identity, given) {
    const { root, expiry } = identity
    const known = byRoot.get(root)?.get(expiry)
    if (known) return known
    checkSeries(identity, symbol, given)
    symbol ??= underlyingOfRoot(root)
    if (!byRoot.has(root)) byRoot.set(root, new Map())
    return byRoot.get(root).set(expiry, { root, expiry, places: [] }).get(expiry)
  }

  try {
    for (; place < givens.length; place++) {
      const given = givens[place]
      const identity = identify(given)
      if (!series || series.root !== identity.root || series.expiry !== identity.expiry)
        series = seriesOf(identity, given)
      setRow(all, place, given, identity, symbol)
      series.places.push(place)
    }
  } catch (error) {
    if (error.field) refuse(`${nameOf(place, error.field)} ${error.message}`)
    throw error
  }
  const found = [...byRoot.values()].flatMap((byExpiry) => [...byExpiry.values()])
  return { symbol, seriesList: found.sort(compareSeries).map((one) => toSeries(one, all)) }
}

/** Whether a vendor has zeroed a series' open interest, as far as that shows with none on record. */
export function looksBlanked({ volume, openInterest }) {
  const without = countRows(volume, (row) => volume[row] > 0 && !openInterest[row])
  return (
    without >= BLANKED.contracts && without >= BLANKED.share * countRows(volume, (row) => volume[row] > 0)
  )
}
