import { Refusal } from '../errors.js'

export const MAX_MEGABYTES = 64
export const MAX_BYTES = MAX_MEGABYTES * 2 ** 20
/** Contracts, candles or symbols in one file or push. */
export const MAX_RECORDS = 200_000
/** A series is one MongoDB document, which holds 16 MB. */
export const MAX_SERIES_CONTRACTS = 40_000
/** A mistyped year would otherwise outrank every true snapshot from then on. */
export const MAX_MINUTES_AHEAD = 10
/** Dividing by a smaller price could overflow. */
export const MIN_PRICE = 0.0001
// These keep every sum of money and contracts exact, and every strike within a contract symbol's digits.
export const MIN_STRIKE = 0.001
export const MAX_STRIKE = 99_999.999
export const MAX_PRICE = 10_000_000
export const MAX_COUNT = 1_000_000_000

export const MAX_NAME_LENGTH = 120
// Twenty objects and lists for each contract, which is more than any vendor writes.
const MAX_JSON_GROUPS = 20 * MAX_RECORDS

export function checkSize(bytes, { isUnzipped = false } = {}) {
  if (bytes <= MAX_BYTES) return
  throw new Refusal(
    413,
    `${isUnzipped ? 'unzipped, ' : ''}it is larger than ${MAX_MEGABYTES} MB, which is the limit`,
  )
}

/** Parsed, 64 MB of `{},` would take over a gigabyte. */
export function checkJsonSize(text) {
  if (text.length <= 2 * MAX_JSON_GROUPS) return
  let groups = 0
  for (const opener of '{[')
    for (let at = text.indexOf(opener); at >= 0; at = text.indexOf(opener, at + 1))
      if (++groups > MAX_JSON_GROUPS) throw tooManyParts()
}

export const tooManyParts = () =>
  new Refusal(413, 'its JSON has too many parts to be an option chain', { isUnrelated: true })

export function checkCount(count, what) {
  if (count <= MAX_RECORDS) return
  throw new Refusal(
    413,
    `it has more than ${MAX_RECORDS.toLocaleString('en-US')} ${what}, which is the limit`,
  )
}
