import { isDate } from '../market/dates.js'
import { isSymbol, normalizeSymbol } from '../market/symbols.js'
import { formatContractSymbol, parseContractSymbol } from '../options/contractSymbol.js'
import { ALERT_CONDITIONS, ALERT_STATES, fitsLength, LIMITS, SENTIMENTS, TRENDS } from './limits.js'

const ISO_TIME = /^(\d{4}-\d\d-\d\d)T\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)$/
const RECORD_ID = new RegExp(`^[ -~]{1,${LIMITS.recordId}}$`)

const isText = (value) => typeof value === 'string'
const isTime = (value) =>
  isText(value) && ISO_TIME.test(value) && isDate(value.slice(0, 10)) && !Number.isNaN(Date.parse(value))
const isPrice = (value) => Number.isFinite(value) && value > 0
const isSymbolText = (value) => isText(value) && isSymbol(value)
const tidySymbol = (value) => (isText(value) ? normalizeSymbol(value) : value)

export const isRecordId = (value) => isText(value) && RECORD_ID.test(value)

// A field has `check`, which gives a message for a bad value, and may have `tidy`, which gives a value its one
// spelling. `blank` stands in for a missing value, and is what a tombstone holds. An `optional` one may be absent.
const rule = (isValid, message, more) => ({ check: (value) => (isValid(value) ? null : message), ...more })

const oneOf = (label, values, more) =>
  rule((value) => values.includes(value), `The ${label} must be one of: ${values.join(', ')}.`, more)

const text = (label, limit) =>
  rule(
    (value) => isText(value) && fitsLength(value, limit),
    `${label} is text of at most ${limit} characters.`,
    {
      blank: '',
    },
  )

const time = (name, { blank, optional } = {}) =>
  rule((value) => value === null || isTime(value), `${name} must be an ISO time with a zone.`, {
    tidy: (value) => (isTime(value) ? new Date(value).toISOString() : value),
    blank,
    optional,
  })

const flag = (name, more) =>
  rule((value) => typeof value === 'boolean', `${name} must be true or false.`, more)

const listName = {
  blank: '',
  tidy: (value) => (isText(value) ? value.trim() : value),
  check(value) {
    if (!isText(value) || value === '') return 'Give the watchlist a name.'
    return fitsLength(value, LIMITS.watchlistName)
      ? null
      : `A name has at most ${LIMITS.watchlistName} characters.`
  },
}

const listSymbols = {
  blank: [],
  tidy: (value) => (Array.isArray(value) ? [...new Set(value.map(tidySymbol))] : value),
  check(value) {
    if (!Array.isArray(value)) return 'The symbols must be a list.'
    if (value.length > LIMITS.watchlistSymbols)
      return `A watchlist holds at most ${LIMITS.watchlistSymbols} symbols.`
    return value.every(isSymbolText) ? null : 'Each symbol must be one such as AAPL, BRK.B or SPX.'
  },
}

// The last edit from each device that this version builds on, newest first.
const lineage = rule(
  (value) => Array.isArray(value) && value.length <= LIMITS.lineage && value.every(isRecordId),
  `The lineage is a list of at most ${LIMITS.lineage} ids.`,
  { optional: true },
)

const parseContract = (value) => (isText(value) ? parseContractSymbol(value) : null)

const FIELDS = {
  watchlists: {
    name: listName,
    order: rule(Number.isSafeInteger, 'The order must be a whole number.', { blank: 0 }),
    symbols: listSymbols,
    lineage,
  },
  notes: {
    symbol: rule(isSymbolText, 'A note needs a symbol such as AAPL.', { blank: '', tidy: tidySymbol }),
    title: text('A title', LIMITS.noteTitle),
    body: text('A note', LIMITS.noteBody),
    sentiment: oneOf('sentiment', SENTIMENTS, { blank: 'neutral' }),
    trend: oneOf('trend', TRENDS, { blank: 'sideways' }),
    createdAt: time('createdAt', { optional: true }),
    lineage,
    isConflictCopy: flag('isConflictCopy', { optional: true }),
  },
  alerts: {
    contractSymbol: rule(parseContract, 'An alert needs a contract such as AAPL260717C00200000.', {
      blank: '',
      tidy: (value) => (parseContract(value) ? formatContractSymbol(parseContract(value)) : value),
    }),
    condition: oneOf('condition', ALERT_CONDITIONS, { blank: null }),
    price: rule(isPrice, 'Enter a price above 0.', { blank: null }),
    state: oneOf('state', ALERT_STATES, { blank: 'active' }),
    triggeredAt: time('triggeredAt', { blank: null }),
    source: oneOf('source', ['simulated', 'real'], { optional: true }),
    createdAt: time('createdAt', { optional: true }),
    pricesAfter: time('pricesAfter', { optional: true }),
    reachedPrice: rule(isPrice, 'reachedPrice must be above 0.', { optional: true }),
    // With the state 'cancelled', which frees the alert's place.
    expiredAt: time('expiredAt', { optional: true }),
  },
}

const ENVELOPE = {
  id: rule(isRecordId, `The id must be 1 to ${LIMITS.recordId} ASCII characters.`),
  updatedAt: time('updatedAt'),
  deleted: flag('deleted', { blank: false }),
}

/**
 * The record with only its kind's fields, in one order and one spelling, so that equal records give equal JSON.
 * A tombstone keeps none of what the user wrote. Bad values pass through, for the checks to name.
 */
export function cleanRecord(kind, input) {
  const record = {}
  for (const [name, { tidy, blank, optional }] of Object.entries({ ...ENVELOPE, ...FIELDS[kind] })) {
    const erased = input.deleted === true && name in FIELDS[kind] && !optional
    const value = (erased ? null : input[name]) ?? blank
    if (value !== undefined) record[name] = tidy ? tidy(value) : value
  }
  return record
}

function firstProblem(fields, record) {
  for (const [field, { check, optional }] of Object.entries(fields)) {
    const skipped = optional ? record[field] === undefined : record.deleted === true && !(field in ENVELOPE)
    const message = skipped ? null : check(record[field])
    if (message) return { field, message }
  }
  return null
}

/** What is wrong with the fields that a user fills in, as `{ field, message }`, or null. A form's draft will do. */
export const recordProblem = (kind, record) => firstProblem(FIELDS[kind], cleanRecord(kind, record))

/** Like `recordProblem`, for a whole record as it is synced. */
export function syncedRecordProblem(kind, record) {
  if (typeof record !== 'object' || record === null)
    return { field: 'id', message: 'A record must be an object.' }
  return firstProblem({ ...ENVELOPE, ...FIELDS[kind] }, cleanRecord(kind, record))
}
