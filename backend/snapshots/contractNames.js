// The ways in which vendors spell a contract, and the root of one that only names its underlying.
import { tradingDayOnOrBefore } from '../../shared/market/calendar.js'
import { addDays, dateParts, isDate } from '../../shared/market/dates.js'
import { INDEXES, isIndex, normalizeSymbol, standardRoot } from '../../shared/market/symbols.js'
import { expiryOf, parseContractSymbol } from '../../shared/options/contractSymbol.js'
import { monthlyExpiry } from '../../shared/options/series.js'

const BARCHART = /^([$^]?[A-Z][A-Z0-9.]{0,6})\|(\d{4})(\d\d)(\d\d)\|(\d+(?:\.\d+)?)(W?)([CP])$/
const BROKER = /^[.-]([A-Z]{1,5}\d?)(\d{6})([CP])(\d{1,5}(?:\.\d+)?)$/
const AMERITRADE = /^([A-Z]{1,5}\d?)_(\d{6})([CP])(\d{1,5}(?:\.\d+)?)$/
// Cboe until 2019: year, day, a letter for month and type, strike, and perhaps one exchange's letter.
const OLD_CBOE = /\(([A-Z]{1,5}\d?)(\d\d)(\d\d)([A-X])(\d+(?:\.\d+)?)(-\w+)?\)$/
const TYPES = new Map(
  ['call', 'put'].flatMap((type) => [type, `${type}s`, type[0]].map((word) => [word, type])),
)

export const parseType = (text) => TYPES.get(text.toLowerCase()) ?? null

function isMonthly(symbol, expiry) {
  const [year, month] = dateParts(expiry)
  if (symbol === 'VIX') return expiry === tradingDayOnOrBefore(addDays(monthlyExpiry(year, month + 1), -30))
  // Until 2015 a monthly was dated the Saturday after.
  return [0, 1].some((days) => expiry === addDays(monthlyExpiry(year, month), days))
}

/** The root that `written` (SPX, $SPX, SPXW, BRK/B) means on a date. An index has one for its weeklies. */
export function rootFor(written, expiry, isWeekly = false) {
  const symbol = normalizeSymbol(written)
  if (!isIndex(symbol)) return standardRoot(symbol)
  const roots = [...INDEXES[symbol].am, ...INDEXES[symbol].pm]
  const named = written.toUpperCase().replace(/[^A-Z]/g, '')
  if (named !== symbol && roots.includes(named)) return named
  return isWeekly || !isMonthly(symbol, expiry) ? (roots[1] ?? symbol) : symbol
}

function fromBarchart([, symbol, year, month, day, strike, weekly, type]) {
  const expiry = `${year}-${month}-${day}`
  if (!isDate(expiry)) return null
  return {
    root: rootFor(symbol, expiry, weekly !== ''),
    expiry,
    type: parseType(type),
    strike: Number(strike),
  }
}

function fromBroker({ 1: root, 2: digits, 3: side, 4: strike }, expiry = expiryOf(digits)) {
  return { root, expiry, type: side === 'C' ? 'call' : 'put', strike: Number(strike) }
}

// Its dates are month, day and year.
const fromAmeritrade = (match) => fromBroker(match, expiryOf(match[2].slice(4) + match[2].slice(0, 4)))

function fromOldCboe([, root, year, day, letter, strike, exchange]) {
  const code = letter.charCodeAt(0) - 'A'.charCodeAt(0)
  const expiry = expiryOf(year + String((code % 12) + 1).padStart(2, '0') + day)
  return { root, expiry, type: code < 12 ? 'call' : 'put', strike: Number(strike), exchange }
}

const SPELLINGS = [
  { pattern: AMERITRADE, read: fromAmeritrade },
  { pattern: BROKER, read: fromBroker },
  { pattern: BARCHART, read: fromBarchart },
  { pattern: OLD_CBOE, read: fromOldCboe },
]

/** `{ root, expiry, type, strike }` from any known spelling, or null. */
export function parseContractName(text) {
  if (text.length < 10 || text.length > 60) return null
  const standard = parseContractSymbol(text.startsWith('O:') ? text.slice(2) : text)
  if (standard) return standard
  const upper = text.toUpperCase()
  for (const { pattern, read } of SPELLINGS) {
    const match = pattern.exec(upper)
    const contract = match && read(match)
    if (contract?.expiry) return contract
  }
  return null
}
