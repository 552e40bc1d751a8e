// How the real feed lays its data out in the market store. Each symbol is a scope that holds:
//
//   head                            the newest times and quote, recent closes, and an entry for each series
//   day/<series>/<oiDate>           the series as it last stood that day; the newest is the live chain
//   minute/<series>/<minute>        each contract's last observation in that minute, after its extremes
//   iv/<minute>                     current IV
//   stats/<oiDate>                  each series' max pain and total open interest
//   candles/<interval>/<period>     a day of intraday candles, or a year of longer ones
//
// The CATALOG scope has a record for each known symbol.
import {
  compareSeries,
  isExpired,
  newYorkDate,
  previousTradingDay,
  seriesKey,
  settlementOf,
} from '../../../shared/index.js'
import { toIso } from '../../times.js'
import { compareContracts } from './snapshot.js'

export const CATALOG = '*'
export const HEAD = 'head'
export const EMPTY_HEAD = {
  newest: null,
  quote: null,
  series: {},
  closes: {},
  ivCloses: {},
  pastRevision: null,
  candleRevision: null,
}

export const minuteOf = (ms) => toIso(ms).slice(0, 16)

export const prefixes = {
  day: (series) => `day/${seriesKey(series)}/`,
  minute: (series) => `minute/${seriesKey(series)}/`,
  iv: 'iv/',
  stats: 'stats/',
  candles: (interval) => `candles/${interval}/`,
}

/** The keys under a prefix, from `from` and up to but not including `to`. */
export const under = (prefix, { from = '', to = '~' } = {}) => ({ from: prefix + from, to: prefix + to })

/** A contract's name within its series: the type and strike that end its symbol. */
export const entryName = (contractSymbol) => contractSymbol.slice(-9)
/** The rest of that symbol. */
export const contractStem = ({ root, expiry }) => root + expiry.slice(2).replaceAll('-', '')

export const toEntry = ({ bid, ask, last, volume, openInterest, iv }, time) => [
  time,
  bid,
  ask,
  last,
  volume,
  openInterest,
  iv,
]
export const timeOf = (entry) => entry[0]
// By index, since destructuring an array is slow on this path, which every contract of every push takes.
export const fromEntry = (entry) => ({
  time: entry[0],
  bid: entry[1],
  ask: entry[2],
  last: entry[3],
  volume: entry[4],
  openInterest: entry[5],
  iv: entry[6],
})

export const pricedDateOf = ({ pricedAt }) => newYorkDate(Date.parse(pricedAt))

export const liveSeries = ({ newest, series }) =>
  Object.values(series)
    .filter((item) => !isExpired(item, Date.parse(newest.pricedAt)))
    .sort(compareSeries)

/** From the head's `closes` or `ivCloses`, the one of the trading day before `date`. */
export const closeBefore = (closes, date) => closes[previousTradingDay(date)]?.value ?? null

/** A day record as a Chain. */
export function toChain(symbol, head, { entries, ...day }) {
  const { root, expiry } = day
  const stem = contractStem(day)
  const contracts = Object.entries(entries).map(([name, entry]) => {
    const { bid, ask, last, volume, openInterest, iv } = fromEntry(entry)
    const [strike, type] = [name.slice(1) / 1000, name[0] === 'C' ? 'call' : 'put']
    return {
      contractSymbol: stem + name,
      underlying: symbol,
      expiry,
      strike,
      type,
      bid,
      ask,
      last,
      volume,
      openInterest,
      iv,
    }
  })
  return {
    symbol,
    ...day,
    settlement: settlementOf(root),
    previousClose: day.previousClose ?? closeBefore(head.closes, pricedDateOf(day)),
    contracts: contracts.sort(compareContracts),
  }
}
