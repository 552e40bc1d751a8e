import { isDate } from '../market/dates.js'

// Read from the right, since an adjusted root ends in a digit. The OCC pads roots with spaces.
const OCC_SYMBOL = /^([A-Z][A-Z0-9]{0,5}) {0,5}(\d{6})([CP])(\d{8})$/
// A chain repeats a few dozen dates over thousands of contracts.
const expiries = new Map()

function expiryOf(digits) {
  if (expiries.has(digits)) return expiries.get(digits)
  const date = `20${digits.slice(0, 2)}-${digits.slice(2, 4)}-${digits.slice(4)}`
  if (!isDate(date)) return null
  expiries.set(digits, date)
  return date
}

/** `BABA2251017C00145000` gives `{ root: 'BABA2', expiry: '2025-10-17', type: 'call', strike: 145 }`; else null. */
export function parseContractSymbol(text) {
  const match = OCC_SYMBOL.exec(text.trim().toUpperCase())
  const expiry = match && expiryOf(match[2])
  const strike = expiry && Number(match[4]) / 1000
  return strike ? { root: match[1], expiry, type: match[3] === 'C' ? 'call' : 'put', strike } : null
}

export function formatContractSymbol({ root, expiry, type, strike }) {
  const date = expiry.slice(2, 4) + expiry.slice(5, 7) + expiry.slice(8)
  return root + date + (type === 'call' ? 'C' : 'P') + String(Math.round(strike * 1000)).padStart(8, '0')
}
