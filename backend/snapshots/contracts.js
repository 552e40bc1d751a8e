// The one validator of contracts, whichever reader found them.
import { isDate } from '../../shared/market/dates.js'
import { isRootOf, normalizeSymbol, underlyingOfRoot } from '../../shared/market/symbols.js'
import { compareSeries, seriesKey } from '../../shared/options/series.js'
import { ROOT } from '../config/market.js'
import { quoted, refuse } from '../errors.js'
import { parseContractName } from './contractNames.js'
import { checkCount, MAX_COUNT, MAX_PRICE, MAX_STRIKE, MIN_PRICE, MIN_STRIKE } from './limits.js'

const FIGURES = ['bid', 'ask', 'last', 'volume', 'openInterest']
const LABELS = { contractSymbol: 'contract', openInterest: 'open interest', last: 'last price', iv: 'IV' }
const BLANKED = { contracts: 10, share: 0.9 }

export const compareContracts = (a, b) => a.strike - b.strike || (a.type === 'put') - (b.type === 'put')
export const labelOf = (field) => LABELS[field] ?? field

function fail(field, value, rule) {
  const shown = typeof value === 'string' ? quoted(value) : typeof value === 'object' ? 'a group' : value
  refuse(`must be ${rule}, and is ${value == null ? 'missing' : shown}`, { field })
}

// Vendors write -1 for no quote, and 0 for a contract that has never traded or has no IV.
function price(field, value, least) {
  if (value == null) return null
  if (typeof value !== 'number' || !(Math.abs(value) <= MAX_PRICE))
    fail(field, value, `a number up to ${MAX_PRICE}`)
  return value >= least ? value : null
}

function count(field, value) {
  if (value == null) return null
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

function toContract(given, identity, underlying) {
  const { expiry, type, strike } = identity
  if (type !== 'call' && type !== 'put') fail('type', type, 'call or put')
  if (typeof strike !== 'number' || !(strike >= MIN_STRIKE && strike <= MAX_STRIKE))
    fail('strike', strike, `a number from ${MIN_STRIKE} to ${MAX_STRIKE}`)
  const stated = given.underlying
  if (typeof stated === 'string' && stated !== underlying && normalizeSymbol(stated) !== underlying)
    fail('underlying', stated, underlying)
  return {
    expiry,
    strike: Math.round(strike * 1000) / 1000,
    type,
    bid: price('bid', given.bid, 0),
    ask: price('ask', given.ask, 0),
    last: price('last', given.last, MIN_PRICE),
    volume: count('volume', given.volume),
    openInterest: count('openInterest', given.openInterest),
    iv: price('iv', given.iv, MIN_PRICE),
  }
}

function sortedWithoutRepeats(contracts) {
  if (
    contracts.every((contract, index) => index === 0 || compareContracts(contracts[index - 1], contract) < 0)
  )
    return contracts
  return contracts.sort(compareContracts).filter((contract, index) => {
    const previous = index > 0 && contracts[index - 1]
    if (!previous || compareContracts(previous, contract) !== 0) return true
    const field = FIGURES.find((name) => previous[name] !== contract[name])
    if (!field) return false
    const { strike, type, expiry } = contract
    return refuse(
      `the list of contracts has the ${expiry} ${strike} ${type} twice, with ${labelOf(field)} ${previous[field] ?? 'missing'} and ${contract[field] ?? 'missing'}`,
    )
  })
}

/**
 * Each of `givens` has a `contractSymbol`, or a root, expiry, type and strike, and any figures. Without a
 * `symbol`, the first one's underlying is taken. `nameOf(index, field)` starts the message of a refusal.
 * Gives `{ symbol, contracts, seriesList }`: clean contracts in the order given, and the same ones by series.
 */
export function validateContracts(givens, symbol, nameOf) {
  checkCount(givens.length, 'contracts')
  const bySeries = new Map()
  const contracts = []
  let series

  function seriesOf(identity, given) {
    const { root, expiry } = identity
    const key = typeof root === 'string' && typeof expiry === 'string' && seriesKey(identity)
    if (bySeries.has(key)) return bySeries.get(key)
    checkSeries(identity, symbol, given)
    symbol ??= underlyingOfRoot(root)
    return bySeries.set(key, { root, expiry, contracts: [] }).get(key)
  }

  try {
    for (const given of givens) {
      const identity = identify(given)
      if (!series || series.root !== identity.root || series.expiry !== identity.expiry)
        series = seriesOf(identity, given)
      const contract = toContract(given, identity, symbol)
      series.contracts.push(contract)
      contracts.push(contract)
    }
  } catch (error) {
    if (error.field) refuse(`${nameOf(contracts.length, error.field)} ${error.message}`)
    throw error
  }
  const seriesList = [...bySeries.values()]
    .sort(compareSeries)
    .map(({ root, expiry, contracts }) => ({ root, expiry, contracts: sortedWithoutRepeats(contracts) }))
  return { symbol, contracts, seriesList }
}

/** Whether a vendor has zeroed a series' open interest, as far as that shows with none on record. */
export function looksBlanked(contracts) {
  const traded = contracts.filter(({ volume }) => volume > 0)
  const without = traded.filter(({ openInterest }) => !openInterest).length
  return without >= BLANKED.contracts && without >= BLANKED.share * traded.length
}
