// How the real feed lays its days out in the market store. Each symbol is a scope.
//
// What the snapshots said, in a form that their order of arrival cannot change:
//   given/<series>/<date>         its contracts' figures: OI under its oiDate, the rest under their volumeDate
//   prices/<month>                the underlying's quote and closes, by date
//   iv/<ten minutes>              at-the-money IV of the series either side of 30 days
//   candles/<interval>/<period>   a day of intraday candles, or a year of longer ones
//
// What follows from that, and is worked out again when an older snapshot arrives:
//   oi/<series>/<date>            the OI that stands, carried figures included, and its change
//   stats/<series>                a row for each day: max pain, walls and totals
//   volumes/<series>              the volume of its last few days, for scans
//   outcomes                      each series' last day, and how its estimates did
//
// And two indexes:
//   day/<date>                    the day's times and prices, and which records each series stands on
//   head                          the dates on record
//
// The CATALOG scope has a record for each known symbol.
import { seriesKey } from '../../../shared/index.js'

export const CATALOG = '*'
export const HEAD = 'head'
export const OUTCOMES = 'outcomes'

export const PREFIXES = {
  given: 'given/',
  prices: 'prices/',
  iv: 'iv/',
  candles: 'candles/',
  oi: 'oi/',
  stats: 'stats/',
  volumes: 'volumes/',
  day: 'day/',
}

/** Without its last part, a key is the prefix of all its kind. */
export const keyOf = {
  given: (series, date = '') => `${PREFIXES.given}${seriesKey(series)}/${date}`,
  prices: (date) => PREFIXES.prices + date.slice(0, 7),
  candles: (interval, period = '') => `${PREFIXES.candles}${interval}/${period}`,
  oi: (series, date = '') => `${PREFIXES.oi}${seriesKey(series)}/${date}`,
  stats: (series) => PREFIXES.stats + seriesKey(series),
  volumes: (series) => PREFIXES.volumes + seriesKey(series),
  day: (date) => PREFIXES.day + date,
}

/** The keys under a prefix, from `from` and up to but not including `to`. */
export const under = (prefix, { from = '', to = '~' } = {}) => ({ from: prefix + from, to: prefix + to })

export const EMPTY_HEAD = {
  /** Every date with a day record. */
  dates: [],
  /** Those of them that can be opened. The rest hold only the next morning's volume, or only carried OI. */
  days: [],
  splits: [],
  quoteDate: null,
  /** Changes with stats, volumes, outcomes and closes. */
  pastRevision: null,
  candleRevision: null,
}

/** A moment is `{ time, pricedAt, hasClockTime, rate }`, and a price is `{ time, value, isImplied }`, in ms. */
export const emptyDay = (date) => ({
  date,
  // Of the snapshots with this oiDate: the newest moment, and the first and last price.
  listed: null,
  firstPrice: null,
  lastPrice: null,
  // Of those with this volumeDate: the newest moment and price, and the same of those marked `changesOnly`.
  priced: null,
  price: null,
  confirmed: null,
  confirmedPrice: null,
  /** The `pricedAt` of each `time` that differs from it. */
  delays: { times: new Float64Array(), pricedAts: new Float64Array() },
  /** `lastPrice`'s value, from this day or the last that had one. */
  priceOnRecord: null,
  isSplit: false,
  /** Whether its snapshots still have the OI of the day before. */
  awaitsUpdate: false,
  series: {},
})

/** A series in a day record. A revision changes when its record does. */
export const emptyEntry = ({ root, expiry }) => ({
  root,
  expiry,
  // The last date, up to this day, on which the series was priced.
  volumeDate: null,
  priceRevision: null,
  volumeRevision: null,
  // The last on which it was listed.
  oiDate: null,
  reportRevision: null,
  oiRevision: null,
  contracts: 0,
  hasOwnOi: false,
  /** Whether any OI `differs` from the record, and how many contracts `traded` and kept theirs. */
  evidence: null,
  /** The date of its last split or special dividend. */
  adjustedOn: null,
  maxPain: null,
  previousMaxPain: null,
  isTied: false,
  // What the derived records were last made from. They are made again when that differs.
  oiInputs: null,
  statInputs: null,
  volumeInputs: null,
})

/** Of two things with a `time`, either of which may be missing. At equal times the second is a correction. */
export const later = (first, second) => (!second || first?.time > second.time ? (first ?? null) : second)

/** A sorted list of dates, with or without one of them. */
export const withDate = (dates, date, isIn = true) =>
  dates.includes(date) === isIn
    ? dates
    : isIn
      ? [...dates, date].sort()
      : dates.filter((other) => other !== date)

/** The day of a series' last split or special dividend up to `date`, though that day's files may have left it out. */
export const lastAdjustment = ({ splits }, adjustedOn, date) =>
  [adjustedOn ?? '', ...splits.filter((split) => split <= date)].sort().at(-1)
