// The rules by which a snapshot joins what is stored. Every contract keeps the time of its own observation,
// so snapshots give the same chains in whatever order they come.
import { randomUUID } from 'node:crypto'
import { isDeepStrictEqual } from 'node:util'
import {
  isExpired,
  maxPain,
  newYorkDate,
  painReference,
  seriesKey,
  seriesTotals,
} from '../../../shared/index.js'
import { Refusal } from '../../errors.js'
import { intradayStart, moneyPoint, recordIntraday } from './intraday.js'
import { MAX_SERIES_CONTRACTS } from './limits.js'
import { entryName, fromEntry, prefixes, pricedDateOf, timeOf, toChain, toEntry } from './records.js'

function mergeEntries(stored, { root, expiry, time, contracts }) {
  const ms = Date.parse(time)
  const entries = { ...stored }
  for (const contract of contracts) {
    const name = entryName(contract.contractSymbol)
    // At equal times the later arrival wins, so that a finished download replaces its own first half.
    if (!entries[name] || timeOf(entries[name]) <= ms) entries[name] = toEntry(contract, ms)
  }
  if (Object.keys(entries).length > MAX_SERIES_CONTRACTS) {
    throw new Refusal(
      413,
      `contracts: ${root} ${expiry} would have more than ${MAX_SERIES_CONTRACTS}, the limit of a series`,
    )
  }
  return entries
}

function mergeDay(stored, chain) {
  const [older, newer] = stored?.time > chain.time ? [chain, stored] : [stored, chain]
  const { root, expiry, rate, time, pricedAt, oiDate } = newer
  const sameSession = older && pricedDateOf(older) === pricedDateOf(newer) ? older : null
  return {
    root,
    expiry,
    underlyingPrice: newer.underlyingPrice ?? sameSession?.underlyingPrice ?? null,
    previousClose: newer.previousClose ?? sameSession?.previousClose ?? null,
    rate,
    time,
    pricedAt,
    oiDate,
    entries: mergeEntries(stored?.entries, chain),
  }
}

const hasNewOpenInterest = (stored, day) =>
  Object.entries(day.entries).some(
    ([name, entry]) =>
      !stored?.entries[name] ||
      fromEntry(stored.entries[name]).openInterest !== fromEntry(entry).openInterest,
  )

function dailyStat(chain) {
  const { root, expiry, contracts } = chain
  const { totalCallOI, totalPutOI } = seriesTotals(contracts)
  return {
    root,
    expiry,
    maxPain: maxPain(contracts, painReference(chain))?.strike ?? null,
    totalCallOI,
    totalPutOI,
  }
}

async function mergeDays(draft, head, { symbol, oiDate, chains }) {
  const statsKey = prefixes.stats + oiDate
  const keys = chains.map((chain) => prefixes.day(chain) + oiDate)
  const [storedStats, ...storedDays] = await draft.get([statsKey, ...keys])
  const stats = { ...storedStats }
  const series = { ...head.series }
  let { pastRevision } = head

  for (const [index, stored] of storedDays.entries()) {
    const day = mergeDay(stored, chains[index])
    if (isDeepStrictEqual(day, stored)) continue
    draft.set(keys[index], day)
    const chain = toChain(symbol, head, day)
    const { root, expiry } = day
    const key = seriesKey(day)
    if (hasNewOpenInterest(stored, day)) stats[key] = dailyStat(chain)
    if (series[key]?.oiDate > oiDate) pastRevision = randomUUID()
    else
      series[key] = {
        root,
        expiry,
        oiDate,
        pricedDate: pricedDateOf(day),
        revision: randomUUID(),
        atTheMoney: moneyPoint(chain),
      }
  }
  draft.set(statsKey, stats)
  return { ...head, series, pastRevision }
}

// A series leaves the head once it has expired and has no minutes left to drop. Its days stay for good.
function withoutFinishedSeries(head) {
  const firstDay = newYorkDate(intradayStart(head.newest))
  const isNeeded = ([, series]) =>
    !isExpired(series, Date.parse(head.newest.pricedAt)) || series.oiDate >= firstDay
  return { ...head, series: Object.fromEntries(Object.entries(head.series).filter(isNeeded)) }
}

function withNewest(head, { time, pricedAt, oiDate, underlyingPrice }) {
  if (head.newest?.time > time) return head
  const sameSession =
    head.newest && pricedDateOf(head.newest) === pricedDateOf({ pricedAt }) ? head.newest : null
  return {
    ...head,
    newest: {
      time,
      pricedAt,
      oiDate,
      underlyingPrice: underlyingPrice ?? sameSession?.underlyingPrice ?? null,
    },
  }
}

/** Writes a snapshot's chains and history into its symbol's draft, and gives the new head. */
export async function mergeSnapshot(draft, previous, snapshot) {
  const head = await mergeDays(draft, withNewest(previous, snapshot), snapshot)
  return withoutFinishedSeries(await recordIntraday(draft, previous, head, snapshot))
}
