// Sorts the contracts of a file's tables into observations: one for each symbol and each time that they hold.
import { groupBy } from '../../../shared/groupBy.js'
import { marketClose, oiDateOf } from '../../../shared/market/calendar.js'
import { isAdjustedRoot, isRootOf } from '../../../shared/market/symbols.js'
import { seriesKey } from '../../../shared/options/series.js'
import { quoted, refuse } from '../../errors.js'
import { labelOf } from '../../snapshots/contracts.js'
import { newest } from '../../snapshots/dating.js'
import { checkCount } from '../../snapshots/limits.js'
import { asTrade, isWholeDay } from '../moments.js'
import { contractKey, readChainRows } from './chainRows.js'
import { withinTable } from './table.js'

const SOME_UNDATED = 'some rows have a date and others have none'

// Good enough to sort moments and find their day. A snapshot's own time also depends on its trades.
const roughTime = (moment) => (isWholeDay(moment) ? marketClose(moment.date) : moment.time)

// A program stamps each row as it fetches it, so a day's rows are one snapshot until a contract comes again.
function splitByTime(contracts) {
  const [{ observed: first }] = contracts
  if (contracts.every(({ observed }) => observed === first)) return [{ moment: first, rows: contracts }]
  const stamped = [...groupBy(contracts, ({ observed }) => observed)].map(([moment, rows]) => ({
    moment,
    rows,
  }))
  if (stamped.some(({ moment }) => !moment)) refuse(SOME_UNDATED)
  const groups = []
  let seen
  for (const { moment, rows } of stamped.sort((a, b) => roughTime(a.moment) - roughTime(b.moment))) {
    const oiDate = oiDateOf(roughTime(moment))
    const keys = rows.map(contractKey)
    const last = groups.at(-1)
    if (
      last?.oiDate !== oiDate ||
      (roughTime(last.moment) < roughTime(moment) && keys.some((key) => seen.has(key)))
    ) {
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

// An adjusted root may not spell its symbol in full, and then belongs to the one beside it.
function rowsBySymbol(contracts) {
  const bySymbol = groupBy(contracts, ({ symbol }) => symbol)
  for (const [short, rows] of bySymbol) {
    if (!rows.every(({ root }) => isAdjustedRoot(root))) continue
    const owner = [...bySymbol.keys()].find((symbol) => symbol !== short && isRootOf(rows[0].root, symbol))
    if (!owner) continue
    bySymbol.set(owner, bySymbol.get(owner).concat(rows.map((row) => ({ ...row, symbol: owner }))))
    bySymbol.delete(short)
  }
  return [...bySymbol.values()]
}

function groupsOfSymbol(rows) {
  const groups = splitByTime(rows)
  if (!areLastTrades(groups, rows)) return groups
  for (const row of rows) row.trade ??= asTrade(row.observed)
  return [{ moment: groups.at(-1).moment, rows }]
}

function pickDate(groups, asOf) {
  if (!asOf) return groups
  const oiDate = oiDateOf(asOf.time ?? marketClose(asOf.date))
  const picked = groups.filter(
    ({ moment }) =>
      oiDateOf(roughTime(moment)) === oiDate &&
      (isWholeDay(moment) || moment.time <= (asOf.time ?? Infinity)),
  )
  return picked.length > 0
    ? picked
    : refuse(`it holds several dates, and none is ${asOf.date}`, { needs: 'asOf' })
}

function pricesIn(rows, hasClock) {
  const last = rows.findLast(({ spot }) => spot > 0)?.spot
  const close = rows.findLast(({ spotClose }) => spotClose > 0)?.spotClose
  // An end-of-day table's price is that day's close, not an after-hours trade.
  return hasClock ? { last, close } : { close: close ?? last }
}

export function readChainTables(tables, options) {
  const { asOf } = options
  const parts = tables.map((table) => withinTable(table, () => readChainRows(table, options)))
  const contracts = [].concat(...parts.map((part) => part.contracts))
  checkCount(contracts.length, 'contracts')
  if (contracts.length === 0) refuse('the chain has no contracts')
  if (!parts.some(({ hasCounts }) => hasCounts)) refuse('its volume and open interest columns are empty')
  const { stamp, title } = parts.find((part) => part.stamp) ?? parts[0]
  const hasUndatedTrades = parts.some((part) => part.hasUndatedTrades)
  const latestTrade = hasUndatedTrades ? null : newest(contracts.map(({ trade }) => trade))

  const bySymbol = rowsBySymbol(contracts).map(groupsOfSymbol)
  const dates = new Set(bySymbol.flat().map(({ moment }) => moment?.date))
  // In a history, the date that the user gives picks a day: it cannot be the time of them all.
  const isHistory = dates.size > 1 || bySymbol.some((groups) => groups.length > 1)
  if (isHistory && dates.has(undefined)) refuse(SOME_UNDATED)

  return pickDate(bySymbol.flat(), isHistory && asOf).map(({ moment, rows }) => {
    const stated = stamp?.zoned && !isHistory ? stamp : (moment ?? stamp)
    const time = stated && !isWholeDay(stated) ? stated.time : null
    return {
      symbol: rows[0].symbol,
      time,
      date: stated?.date,
      asOf: isHistory ? null : asOf,
      contracts: rows,
      trades: rows.map(({ trade }) => trade),
      // A quiet symbol was saved when the busy ones beside it were.
      latestTrade: isHistory && !hasUndatedTrades ? undefined : latestTrade,
      nameOf(index, field) {
        const { tableName, row } = rows[index]
        return `${tableName ? `in ${quoted(tableName)}: ` : ''}row ${row}: the ${labelOf(field)}`
      },
      underlying: {
        ...pricesIn(rows, stated ? time : asOf?.time),
        // A title speaks of one underlying: the one that most of the file is about.
        ...(rows.length * 2 > contracts.length ? title : {}),
      },
    }
  })
}
