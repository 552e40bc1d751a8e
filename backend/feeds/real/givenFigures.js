// The `given` record: what the snapshots said of one series under one date.
import { marketSession, memoizeByObject } from '../../../shared/index.js'
import { Refusal } from '../../errors.js'
import { looksBlanked } from '../../snapshots/contracts.js'
import { MAX_SERIES_CONTRACTS } from '../../snapshots/limits.js'
import { aligned, countRows, unionOfIds } from '../../snapshots/columns.js'
import { compact, mayBeBlanked, NO_FIGURE, settle, widened, withReport } from './figures.js'
import { later } from './layout.js'

/** One side of a quote that has only the other. An older bid would otherwise pair up with a newer ask. */
export const NO_QUOTE = -1
/** What a report of OI may say of itself. */
export const NOTES = { looksBlanked: 'looksBlanked', isUpdated: 'isUpdated' }

// `listedAtPrice` is the underlying's price when each contract was last listed, or 0: it tells which side of a split.
const FIGURES = ['listedAtPrice', 'openInterest', 'volume', 'bid', 'ask', 'last', 'iv']

export const NOTHING_GIVEN = {
  ids: new Float64Array(),
  priced: null,
  price: null,
  /** The price that came with the newest quotes. */
  quotedPrice: null,
  ...Object.fromEntries(FIGURES.map((name) => [name, NO_FIGURE])),
}

/** A figure as it stands, in the rows of `ids`. */
export const standing = (given, name, ids = given.ids) => aligned(settle(given[name]).values, given.ids, ids)

const mayBeAfterHours = memoizeByObject(
  ({ time, isTimeOfLastTrade }) => isTimeOfLastTrade || marketSession(Date.parse(time)) !== 'regular',
)

/** Whether a chain's quotes are a vendor's overnight zeros, as far as it shows without the record. */
export function quotesLookBlank(snapshot, chain) {
  const { ask } = chain.columns
  return (
    mayBeBlanked(ask) && mayBeAfterHours(snapshot) && countRows(ask, (row) => ask[row] > 0) * 10 <= ask.length
  )
}

function withRowsFor(given, chain) {
  const ids = unionOfIds(given.ids, chain.columns.ids)
  if (ids === given.ids) return given
  if (ids.length > MAX_SERIES_CONTRACTS) {
    throw new Refusal(
      413,
      `contracts: ${chain.root} ${chain.expiry} would have more than ${MAX_SERIES_CONTRACTS}, the limit of a series`,
    )
  }
  const figures = FIGURES.map((name) => [name, widened(given[name], given.ids, ids)])
  return { ...given, ids, ...Object.fromEntries(figures) }
}

/** The record of a snapshot's oiDate, with one of its chains' contracts and OI taken in. */
export function withOpenInterest(stored, chain, { moment: { time }, price, snapshot }) {
  const given = withRowsFor(stored, chain)
  const { ids, openInterest } = chain.columns
  const prices = aligned(new Float64Array(ids.length).fill(price?.value ?? 0), ids, given.ids)
  const report = {
    values: aligned(openInterest, ids, given.ids),
    // Any report may turn out to be yesterday's.
    isDoubted: true,
    note: snapshot.isOiUpdated ? NOTES.isUpdated : looksBlanked(chain.columns) ? NOTES.looksBlanked : null,
  }
  return {
    ...given,
    listedAtPrice: withReport(given.listedAtPrice, { values: prices }, time),
    openInterest: withReport(given.openInterest, report, time),
  }
}

function sideOfQuote(own, other) {
  const isMissing = (row) => Number.isNaN(own[row]) && !Number.isNaN(other[row])
  return countRows(own, isMissing) === 0 ? own : own.map((value, row) => (isMissing(row) ? NO_QUOTE : value))
}

/** The record of a snapshot's volumeDate, with one of its chains' volume and prices taken in. */
export function withTrading(stored, chain, { moment, price, snapshot }) {
  const given = withRowsFor(stored, chain)
  const { ids, bid, ask, last, volume, iv } = chain.columns
  const { changesOnly } = snapshot
  const afterHours = mayBeAfterHours(snapshot)
  const hasQuotes = ask.some((value) => value > 0) && !quotesLookBlank(snapshot, chain)

  function take(name, column, canBeBlanked) {
    const report = {
      values: aligned(column, ids, given.ids),
      isDoubted: canBeBlanked && mayBeBlanked(column),
    }
    return compact(withReport(given[name], report, moment.time))
  }

  return {
    ...given,
    priced: later(given.priced, moment),
    price: later(given.price, price),
    quotedPrice: later(given.quotedPrice, hasQuotes && price),
    volume: take('volume', volume, true),
    bid: take('bid', changesOnly ? bid : sideOfQuote(bid, ask), afterHours),
    ask: take('ask', changesOnly ? ask : sideOfQuote(ask, bid), afterHours),
    last: take('last', last, false),
    iv: take('iv', iv, false),
  }
}
