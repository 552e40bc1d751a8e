// Sorts a table's contracts into snapshots: one for each symbol and each time that the table holds.
import { oiDateOf } from '../../../shared/market/calendar.js'
import { seriesKey } from '../../../shared/options/series.js'
import { groupBy } from '../../../shared/groupBy.js'
import { buildSnapshot } from '../../snapshots/snapshot.js'
import { contractKey, readContracts } from './chainRows.js'
import { refuse } from '../../errors.js'
import { instantOf, isWholeDay, momentReaders } from '../moments.js'
import { statedMoment, statedUnderlying } from './titles.js'
import { numberReaders } from './numbers.js'

const SOME_UNDATED = 'some rows have a date and others have none'

const later = (a, b) => (!a || (b && instantOf(b) > instantOf(a)) ? b : a)

// A program stamps each row as it fetches it, so a day's rows are one snapshot until a contract comes again.
function splitByTime(contracts, momentOf) {
  const stamped = [...groupBy(contracts, momentOf)].map(([moment, rows]) => ({ moment, rows }))
  if (stamped.length === 1) return stamped
  if (stamped.some(({ moment }) => !moment)) refuse(SOME_UNDATED)
  const groups = []
  let seen
  for (const { moment, rows } of stamped.sort((a, b) => instantOf(a.moment) - instantOf(b.moment))) {
    const oiDate = oiDateOf(instantOf(moment))
    const keys = rows.map(contractKey)
    if (groups.at(-1)?.oiDate !== oiDate || keys.some((key) => seen.has(key))) {
      groups.push({ oiDate, parts: [] })
      seen = new Set()
    }
    for (const key of keys) seen.add(key)
    groups.at(-1).moment = moment
    groups.at(-1).parts.push(rows)
  }
  return groups.map(({ moment, parts }) => ({ moment, rows: parts.flat() }))
}

// Where a series spans several dates and no contract comes twice, the dates are those of last trades.
function areLastTrades(groups, contracts) {
  if (groups.length === 1 || new Set(contracts.map(contractKey)).size < contracts.length) return false
  const seriesByGroup = groups.flatMap(({ rows }) => [...new Set(rows.map(seriesKey))])
  return new Set(seriesByGroup).size < seriesByGroup.length
}

function latestTrade(contracts, moments) {
  const texts = [...new Set(contracts.map(({ lastTrade }) => lastTrade))]
  // Barchart gives today's trades as a clock alone, so the latest date there is not the file's.
  if (texts.some((text) => /^\d\d?:\d\d/.test(text))) return null
  return texts.map(moments.optional).reduce(later, null)
}

function onDate(groups, asOf) {
  if (!asOf) return groups
  const oiDate = oiDateOf(instantOf(asOf))
  const sameDay = groups.filter(({ moment }) => oiDateOf(instantOf(moment)) === oiDate)
  return sameDay.filter(({ moment }) => isWholeDay(moment) || moment.time <= instantOf(asOf))
}

function pricesIn(rows, moment) {
  const newest = (field) => rows.findLast((row) => row[field] > 0)?.[field]
  const spot = newest('spot')
  // An end-of-day table's price is that day's close, not an after-hours trade.
  return isWholeDay(moment)
    ? { close: newest('spotClose') ?? spot }
    : { last: spot, close: newest('spotClose') }
}

export function readChainTable(table, fromName, { symbol, asOf, rate }) {
  const { fields } = table
  const numbers = numberReaders(
    table,
    ['bid', 'ask', 'last', 'strike', 'iv', 'spot'],
    ['volume', 'openInterest'],
  )
  const moments = momentReaders(
    table,
    [fields.expiry, fields.observed, fields.lastTrade].flat(),
    numbers.mark,
  )
  const title = statedUnderlying(table.titles, numbers.mark)
  const fallbackSymbol =
    title.symbol ?? fromName.symbol ?? symbol ?? (fromName.isShouted ? fromName.firstWord : null)
  const { contracts, footers } = readContracts(table, { numbers, moments, fromName, fallbackSymbol, asOf })
  if (contracts.length === 0) refuse('the chain has no contracts')
  if (contracts.every(({ volume, openInterest }) => volume === null && openInterest === null)) {
    refuse('its volume and open interest columns are empty')
  }

  const stamp = asOf ? null : statedMoment(table.titles, footers)
  // A script that loops over expiries may head them "Date".
  const datesAreExpiries =
    !fields.expiry && contracts.every(({ observed, expiry }) => observed?.date === expiry)
  const observedAt = ({ observed }) => (datesAreExpiries ? null : observed)
  const named = fromName.date && { date: fromName.date, time: null }
  let lastTraded

  function dated({ moment: inColumn, rows }) {
    const stated = stamp?.zoned ? stamp : (inColumn ?? stamp)
    const moment = asOf ?? stated ?? (lastTraded ??= latestTrade(contracts, moments) ?? named)
    if (!moment) refuse('it does not say when it was downloaded; pass --as-of with the date')
    return { moment, rows, priceMoment: stated ?? moment }
  }

  const bySymbol = [...groupBy(contracts, (contract) => contract.symbol).values()].map((own) => {
    const groups = splitByTime(own, observedAt)
    return areLastTrades(groups, own) ? [{ moment: groups.at(-1).moment, rows: own }] : groups
  })
  const dates = new Set(bySymbol.flat().map(({ moment }) => moment?.date))
  // In a history, --as-of picks a date: it cannot be the time of them all.
  const isHistory = dates.size > 1 || bySymbol.some((groups) => groups.length > 1)
  if (isHistory && dates.has(undefined)) refuse(SOME_UNDATED)
  const groups = isHistory ? onDate(bySymbol.flat(), asOf) : bySymbol.flat().map(dated)
  if (groups.length === 0)
    refuse(`it holds several dates, and none is ${asOf.date}, the one that --as-of names`)

  return groups.map(({ moment, rows, priceMoment = moment }) =>
    buildSnapshot({
      symbol: rows[0].symbol,
      time: instantOf(moment),
      rate,
      contracts: rows,
      // A title speaks of one underlying: the one that most of the file is about.
      underlying: { ...pricesIn(rows, priceMoment), ...(rows.length * 2 > contracts.length ? title : {}) },
    }),
  )
}
