import { isSymbol, normalizeSymbol, underlyingOfRoot } from '../../shared/market/symbols.js'
import { parseContractSymbol } from '../../shared/options/contractSymbol.js'
import { checkCount, MAX_COUNT, MAX_PRICE } from '../snapshots/limits.js'
import { buildSnapshot } from '../snapshots/snapshot.js'
import { locate, quoted, refuse, Refusal } from '../errors.js'
import { instantOf, parseIsoMoment } from './moments.js'
import { isEmptyCell, parseNumber } from './table/numbers.js'

const asText = (value) => (typeof value === 'string' ? value.trim() : (JSON.stringify(value) ?? ''))

function figure(record, key, isValid = (value) => Math.abs(value) <= MAX_PRICE) {
  const given = record[key]
  if (given == null) return null
  const value = typeof given === 'number' ? given : parseNumber(asText(given), '.')
  if (isValid(value)) return value
  return isEmptyCell(asText(given)) ? null : refuse(`${key} cannot be ${quoted(asText(given))}`)
}

const isCount = (value) => Number.isInteger(value) && value >= 0 && value <= MAX_COUNT

function readOption(option) {
  const name = asText(option?.option)
  const { root, expiry, type, strike } =
    parseContractSymbol(name) ?? refuse(`${quoted(name)} is not a contract symbol`)
  return {
    root,
    expiry,
    type,
    strike,
    bid: figure(option, 'bid'),
    ask: figure(option, 'ask'),
    last: figure(option, 'last_trade_price'),
    volume: figure(option, 'volume', isCount),
    openInterest: figure(option, 'open_interest', isCount),
    iv: figure(option, 'iv'),
  }
}

function parse(text) {
  try {
    return JSON.parse(text)
  } catch {
    return refuse('its JSON is damaged or cut off, so the download may be unfinished')
  }
}

// The file's own timestamp is UTC, though it does not say so. Its trade times are New York's.
function timeOf(file, data, fromName) {
  const stated = parseIsoMoment(`${asText(file.timestamp)}Z`) ?? parseIsoMoment(file.timestamp)
  if (stated) return stated.time ?? instantOf(stated)
  const trades = [data, ...data.options].map((record) => parseIsoMoment(record.last_trade_time))
  const known = trades.filter(Boolean).map(instantOf)
  if (known.length > 0) return known.reduce((a, b) => Math.max(a, b))
  if (!fromName.date) refuse('it has no timestamp in ISO form; pass --as-of with the date')
  return instantOf({ date: fromName.date, time: null })
}

/** Cboe's delayed quotes: `{ timestamp, data: { symbol, current_price, close, options: [...] } }`. */
export function readCboeJson(text, fromName, { asOf, rate }) {
  const notCboe = new Refusal(400, "its JSON is not one of Cboe's option chains", { isUnrelated: true })
  if (!text.includes('"options"')) throw notCboe
  const file = parse(text)
  const data = file.data ?? file
  if (!Array.isArray(data.options) || !(data.options[0]?.option || 'current_price' in data)) throw notCboe
  if (data.options.length === 0) refuse('the chain has no contracts')
  checkCount(data.options.length, 'contracts')

  const contracts = data.options.map((option, index) =>
    locate(
      () => `option ${index + 1}`,
      () => readOption(option),
    ),
  )
  for (const [key, label] of [
    ['volume', 'volume'],
    ['open_interest', 'open interest'],
  ]) {
    if (!data.options.some((option) => key in option)) refuse(`its options have no ${label}`)
  }
  const stated = normalizeSymbol(asText(data.symbol ?? file.symbol ?? ''))
  return buildSnapshot({
    symbol: isSymbol(stated) ? stated : underlyingOfRoot(contracts[0].root),
    time: asOf ? instantOf(asOf) : timeOf(file, data, fromName),
    rate,
    contracts,
    // Overnight, prev_day_close is rolled forward to equal the close, so the change is the one to trust.
    underlying: {
      last: figure(data, 'current_price'),
      close: figure(data, 'close'),
      change: figure(data, 'price_change'),
      volume: figure(data, 'volume', (value) => Number.isSafeInteger(value) && value >= 0),
    },
  })
}
