import { Refusal } from '../errors.js'

export const MAX_MEGABYTES = 64
export const MAX_BYTES = MAX_MEGABYTES * 2 ** 20
/** Contracts, candles or symbols in one file or push. */
export const MAX_RECORDS = 200_000
/** A series is one MongoDB document, which holds 16 MB. */
export const MAX_SERIES_CONTRACTS = 40_000
/** A mistyped year would otherwise outrank every true snapshot from then on. */
export const MAX_MINUTES_AHEAD = 10
export const MAX_DAYS_AHEAD = 7
/** Dividing by a smaller price could overflow. */
export const MIN_PRICE = 0.0001
// These keep every sum of money and contracts exact, and every strike within a contract symbol's digits.
export const MIN_STRIKE = 0.001
export const MAX_STRIKE = 99_999.999
export const MAX_PRICE = 10_000_000
export const MAX_COUNT = 1_000_000_000

export const MAX_NAME_LENGTH = 120

export function checkSize(bytes, { isUnzipped = false } = {}) {
  if (bytes <= MAX_BYTES) return
  throw new Refusal(
    413,
    `${isUnzipped ? 'unzipped, ' : ''}it is larger than ${MAX_MEGABYTES} MB, which is the limit`,
  )
}

export function checkCount(count, what) {
  if (count <= MAX_RECORDS) return
  throw new Refusal(
    413,
    `it has more than ${MAX_RECORDS.toLocaleString('en-US')} ${what}, which is the limit`,
  )
}
