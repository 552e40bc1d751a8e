import { isDate } from '../market/dates.js'

// Read from the right, since an adjusted root ends in a digit. The OCC pads roots with spaces.
const STEM = /^([A-Z][A-Z0-9]{0,5}) {0,5}(\d{6})$/
const TYPES = { C: 'call', c: 'call', P: 'put', p: 'put' }
const STRIKE_DIGITS = 8
// A chain repeats a few dozen dates over thousands of contracts, a series at a time, or an index's two by turns.
const expiries = new Map()
let latest = { stem: '', root: null, expiry: null }
let other = latest

/** The date that `251017` spells, or null. */
export function expiryOf(digits) {
  if (expiries.has(digits)) return expiries.get(digits)
  const date = `20${digits.slice(0, 2)}-${digits.slice(2, 4)}-${digits.slice(4)}`
  if (!isDate(date)) return null
  expiries.set(digits, date)
  return date
}

function seriesOf(stem) {
  if (stem === latest.stem) return latest
  if (stem === other.stem) return other
  other = latest
  const match = STEM.exec(stem.toUpperCase())
  return (latest = { stem, root: match && match[1], expiry: match && expiryOf(match[2]) })
}

/** `BABA2251017C00145000` gives `{ root: 'BABA2', expiry: '2025-10-17', type: 'call', strike: 145 }`; else null. */
export function parseContractSymbol(text) {
  const symbol = text.trim()
  const typeAt = symbol.length - STRIKE_DIGITS - 1
  const type = typeAt > 0 && TYPES[symbol[typeAt]]
  if (!type) return null
  let thousandths = 0
  for (let index = typeAt + 1; index < symbol.length; index++) {
    const digit = symbol.charCodeAt(index) - 48
    if (digit < 0 || digit > 9) return null
    thousandths = thousandths * 10 + digit
  }
  const { root, expiry } = seriesOf(symbol.slice(0, typeAt))
  return expiry && thousandths > 0 ? { root, expiry, type, strike: thousandths / 1000 } : null
}

/** What the symbols of a series' contracts all start with. */
export const contractStem = ({ root, expiry }) =>
  root + expiry.slice(2, 4) + expiry.slice(5, 7) + expiry.slice(8)

/** What follows the stem. */
export const contractSuffix = ({ type, strike }) =>
  (type === 'call' ? 'C' : 'P') + String(Math.round(strike * 1000)).padStart(STRIKE_DIGITS, '0')

export const formatContractSymbol = (contract) => contractStem(contract) + contractSuffix(contract)
