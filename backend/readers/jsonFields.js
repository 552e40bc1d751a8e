// What the readers of vendors' JSON share. A value of the wrong kind passes through, for the validator to refuse.
import { isSymbol, normalizeSymbol } from '../../shared/market/symbols.js'
import { quoted, refuse } from '../errors.js'
import { checkNoComplaint } from './document.js'
import { tradeTime } from './moments.js'
import { isEmptyCell, parseNumber } from './table/numbers.js'

export const isRecord = (value) => typeof value === 'object' && value !== null && !Array.isArray(value)

/** Vendors write a list of one as the item itself, and an empty one as null. */
export const listOf = (value) => (Array.isArray(value) ? value : isRecord(value) ? [value] : [])

/** A number, also when written as text. "NaN" and the like are null. */
export function figure(value) {
  if (typeof value !== 'string') return value ?? null
  const number = parseNumber(value.trim(), '.')
  if (!Number.isNaN(number)) return number
  return isEmptyCell(value.trim()) ? null : value
}

/** A time in ms, from ISO text or an epoch in any unit. Null for none, which vendors also write as 0 or -999. */
export function instant(value) {
  if (value == null || (typeof value === 'number' && value <= 0)) return null
  const written = typeof value === 'object' ? JSON.stringify(value) : value
  const time = tradeTime(typeof written === 'number' ? written : String(written).trim())
  if (time !== null || !figure(written)) return time
  return refuse(`${quoted(String(written))} is not a time`)
}

export function symbolIn(value) {
  const symbol = typeof value === 'string' && normalizeSymbol(value)
  return symbol && isSymbol(symbol) ? symbol : null
}

/** Refuses a reply whose `options` are none, are not records, or all lack the `interestKey`. */
export function checkOptions(json, options, interestKey) {
  if (options.length === 0) {
    checkNoComplaint(json)
    refuse('the chain has no contracts, so the source may not know the symbol or the expiry')
  }
  const stray = options.findIndex((option) => !isRecord(option))
  if (stray >= 0) refuse(`option ${stray + 1}: it is not a contract`)
  if (interestKey && !options.some((option) => option[interestKey] != null))
    refuse('its options have no open interest')
}

/** What an absent count means: 0 in a reply that gives such counts, and unknown in one that has none. */
export const absentCount = (options, key) => (options.some((option) => key in option) ? 0 : null)
