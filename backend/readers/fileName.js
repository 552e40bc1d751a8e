import { isDate } from '../../shared/market/dates.js'
import { symbolIn } from './jsonFields.js'

const BARCHART = /^(.+?)-(?:options|volatility-greeks)-exp-(\d{4}-\d\d-\d\d)(?:-(weekly|monthly))?/i
// Cboe's chains, and Barchart's price histories.
const SYMBOL_FIRST = /^(.+?)_(?:quotedata|price-history|[\w-]+_historical-data)/i
const THINKORSWIM = /OptionQuoteFor([A-Z.]+?)(?![A-Z]|\.[A-Z]\b)/
const EXPIRY = /exp(?:iry|iration)?[-_ ]?(\d{4})-?(\d\d)-?(\d\d)/i
const FIRST_WORD = /^[$^_]?[a-z]{1,5}([.-][ab](?![a-z]))?(?![a-z0-9])/i
// How people name any file: "data.csv" is not of a stock called DATA.
const PLAIN_WORD = /^(bars|book|chart|copy|daily|data|file|my|ohlcv?|price|quote|sheet|stock|table|test)$/i
const YEAR_FIRST = /(?<!\d)(?<year>20\d\d)([-_.]?)(?<month>\d\d)\2(?<day>\d\d)(?!\d)/g
const YEAR_LAST = /(?<!\d)(?<month>\d\d)([-_.])(?<day>\d\d)\2(?<year>20\d\d)(?!\d)/g

const datesIn = (text) =>
  [...text.matchAll(YEAR_FIRST), ...text.matchAll(YEAR_LAST)]
    .map(({ groups: { year, month, day } }) => `${year}-${month}-${day}`)
    .filter(isDate)
    .sort()

function typeIn(text) {
  const types = ['call', 'put'].filter((type) => new RegExp(`(?<![a-z])${type}s?(?![a-z])`, 'i').test(text))
  return types.length === 1 ? types[0] : null
}

/**
 * What a file's name says. `symbol` is from a vendor's naming scheme, so it is certain; `firstWord` may be a
 * symbol, and `isShouted` says that it was written as one, in capitals. `dates` are those not marked as the
 * `expiry`, earliest first.
 */
export function readFileName(path) {
  const name = path.split(/[/\\]/).at(-1)
  const barchart = BARCHART.exec(name)
  const expiry = EXPIRY.exec(name)?.slice(1).join('-')
  const word = FIRST_WORD.exec(name)?.[0]
  const isShouted = word === word?.toUpperCase()
  return {
    symbol: symbolIn((barchart ?? SYMBOL_FIRST.exec(name) ?? THINKORSWIM.exec(name))?.[1]),
    firstWord: !isShouted && PLAIN_WORD.test(word) ? null : symbolIn(word),
    isShouted,
    expiry: isDate(expiry) ? expiry : null,
    isWeekly: barchart?.[3]?.toLowerCase() === 'weekly',
    type: typeIn(name),
    dates: datesIn(name.replace(EXPIRY, ' ')),
  }
}

/** The `type` and `expiry` in the name of a sheet or a JSON list, where it has them: "2026-03-20 calls". */
export function readSheetName(name = '') {
  const [type, expiry] = [typeIn(name), datesIn(name).at(-1)]
  return { ...(type && { type }), ...(expiry && { expiry }) }
}
