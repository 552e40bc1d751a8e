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
import { contractKey, contractsIn, readChainRows } from './chainRows.js'
import { withinTable } from './table.js'

const SOME_UNDATED = 'some rows have a date and others have none'

// Good enough to sort moments and find their day. A snapshot's own time also depends on its trades.
const roughTime = (moment) => (isWholeDay(moment) ? marketClose(moment.date) : moment.time)

// A program stamps each row as it fetches it, so a day's rows are one snapshot until a contract comes again.
function splitByTime(allRuns) {
  const stamped = [...groupBy(allRuns, ({ observed }) => observed)].map(([moment, runs]) => ({
    moment,
    runs,
  }))
  if (stamped.length === 1) return stamped
  if (stamped.some(({ moment }) => !moment)) refuse(SOME_UNDATED)
  const groups = []
  let seen
  for (const { moment, runs } of stamped.sort((a, b) => roughTime(a.moment) - roughTime(b.moment))) {
    const oiDate = oiDateOf(roughTime(moment))
    const keys = contractsIn(runs).map(contractKey)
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
    groups.at(-1).parts.push(runs)
  }
  return groups.map(({ moment, parts }) => ({ moment, runs: parts.flat() }))
}

// Where a series spans several dates and no contract comes twice, the dates are those of last trades.
function areLastTrades(groups) {
  if (groups.length === 1) return false
  const byGroup = groups.map(({ runs }) => contractsIn(runs))
  const keys = byGroup.flat().map(contractKey)
  if (new Set(keys).size < keys.length) return false
  const seriesByGroup = byGroup.flatMap((contracts) => [...new Set(contracts.map(seriesKey))])
  return new Set(seriesByGroup).size < seriesByGroup.length
}

// An adjusted root may not spell its symbol in full, and then belongs to the one beside it.
function runsBySymbol(allRuns) {
  const bySymbol = groupBy(allRuns, ({ symbol }) => symbol)
  for (const [short, runs] of bySymbol) {
    if (!runs.every(({ contracts }) => contracts.every(({ root }) => isAdjustedRoot(root)))) continue
    const [{ root }] = runs[0].contracts
    const owner = [...bySymbol.keys()].find((symbol) => symbol !== short && isRootOf(root, symbol))
    if (!owner) continue
    bySymbol.set(owner, bySymbol.get(owner).concat(runs.map((run) => ({ ...run, symbol: owner }))))
    bySymbol.delete(short)
  }
  return [...bySymbol.values()]
}

function groupsOfSymbol(runs) {
  const groups = splitByTime(runs)
  if (!areLastTrades(groups)) return groups
  for (const { observed, contracts } of runs)
    for (const contract of contracts) contract.trade ??= asTrade(observed)
  return [{ moment: groups.at(-1).moment, runs }]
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

function pricesIn(runs, hasClock) {
  const last = runs.findLast(({ spot }) => spot > 0)?.spot
  const close = runs.findLast(({ spotClose }) => spotClose > 0)?.spotClose
  // An end-of-day table's price is that day's close, not an after-hours trade.
  return hasClock ? { last, close } : { close: close ?? last }
}

const tradesOf = (contracts) => contracts.map(({ trade }) => trade)

export function readChainTables(tables, options) {
  const { asOf } = options
  const parts = tables.map((table) => withinTable(table, () => readChainRows(table, options)))
  const allRuns = parts.flatMap(({ runs }) => runs)
  const total = allRuns.reduce((sum, { contracts }) => sum + contracts.length, 0)
  checkCount(total, 'contracts')
  if (total === 0) refuse('the chain has no contracts')
  if (!parts.some(({ hasCounts }) => hasCounts)) refuse('its volume and open interest columns are empty')
  const { stamp, title } = parts.find((part) => part.stamp) ?? parts[0]
  const hasUndatedTrades = parts.some((part) => part.hasUndatedTrades)
  const latestTrade = hasUndatedTrades
    ? null
    : newest(allRuns.map(({ contracts }) => newest(tradesOf(contracts))))

  const bySymbol = runsBySymbol(allRuns).map(groupsOfSymbol)
  const dates = new Set(bySymbol.flat().map(({ moment }) => moment?.date))
  // In a history, the date that the user gives picks a day: it cannot be the time of them all.
  const isHistory = dates.size > 1 || bySymbol.some((groups) => groups.length > 1)
  if (isHistory && dates.has(undefined)) refuse(SOME_UNDATED)

  return pickDate(bySymbol.flat(), isHistory && asOf).map(({ moment, runs }) => {
    const contracts = contractsIn(runs)
    const stated = stamp?.zoned && !isHistory ? stamp : (moment ?? stamp)
    const time = stated && !isWholeDay(stated) ? stated.time : null
    return {
      symbol: runs[0].symbol,
      time,
      date: stated?.date,
      asOf: isHistory ? null : asOf,
      contracts,
      trades: tradesOf(contracts),
      // A quiet symbol was saved when the busy ones beside it were.
      latestTrade: isHistory && !hasUndatedTrades ? undefined : latestTrade,
      nameOf(index, field) {
        const { row } = contracts[index]
        const { tableName } = runs.find((run) => run.contracts.includes(contracts[index]))
        return `${tableName ? `in ${quoted(tableName)}: ` : ''}row ${row}: the ${labelOf(field)}`
      },
      underlying: {
        ...pricesIn(runs, stated ? time : asOf?.time),
        // A title speaks of one underlying: the one that most of the file is about.
        ...(contracts.length * 2 > total ? title : {}),
      },
    }
  })
}
