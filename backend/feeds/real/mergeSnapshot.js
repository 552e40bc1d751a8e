// The rules by which a snapshot joins what is stored. Every contract keeps the time of its own observation,
// so snapshots give the same chains in whatever order they come.
import { randomUUID } from 'node:crypto'
import { isDeepStrictEqual } from 'node:util'
import {
  atTheMoney,
  currentIv,
  isExpired,
  maxPain,
  newYorkDate,
  newYorkInstant,
  painReference,
  pairByStrike,
  previousTradingDay,
  pricingInputs,
  seriesKey,
  seriesTotals,
} from '../../../shared/index.js'
import { Refusal } from '../../errors.js'
import { MAX_SERIES_CONTRACTS } from './limits.js'
import { withClose } from './mergeQuote.js'
import { entryName, fromEntry, minuteOf, prefixes, pricedDateOf, toChain, toEntry, under } from './records.js'

const INTRADAY_DAYS = 5

/** The first instant whose minutes are still kept. */
export function intradayStart({ oiDate }) {
  let date = oiDate
  for (let day = 1; day < INTRADAY_DAYS; day++) date = previousTradingDay(date)
  return newYorkInstant(date, 0)
}

function mergeEntries(stored, { root, expiry, time, contracts }) {
  const ms = Date.parse(time)
  const entries = { ...stored }
  for (const contract of contracts) {
    const name = entryName(contract.contractSymbol)
    // At equal times the later arrival wins, so that a finished download replaces its own first half.
    if (!entries[name] || fromEntry(entries[name]).time <= ms) entries[name] = toEntry(contract, ms)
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

function moneyPoint(chain) {
  const rows = pairByStrike(chain.contracts)
  return atTheMoney(rows, pricingInputs(chain, rows))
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

async function recordMinute(draft, { time, chains }) {
  const keys = chains.map((chain) => prefixes.minute(chain) + minuteOf(Date.parse(time)))
  const stored = await draft.get(keys)
  keys.forEach((key, index) => draft.set(key, mergeEntries(stored[index], chains[index])))
}

async function recordIv(draft, head, snapshot, keepsMinutes) {
  const { time, oiDate, pricedAt, chains } = snapshot
  const isNewest = time === head.newest.time
  const isCurrent = (series) => series.oiDate === oiDate && !isExpired(series, Date.parse(pricedAt))
  // The other series have moved on since an older snapshot, so it speaks only for its own.
  const term = isNewest
    ? Object.values(head.series)
        .filter(isCurrent)
        .map((series) => series.atTheMoney)
    : chains.map(moneyPoint)
  const iv = { call: currentIv(term, 'call'), put: currentIv(term, 'put'), both: currentIv(term, 'both') }
  if (iv.both === null) return head

  const replaces = (stored) => isNewest || !stored || stored.time < time
  const key = prefixes.iv + minuteOf(Date.parse(time))
  if (keepsMinutes && replaces((await draft.get([key]))[0])) draft.set(key, { time, ...iv })
  const date = pricedDateOf(snapshot)
  return replaces(head.ivCloses[date])
    ? { ...head, ivCloses: withClose(head.ivCloses, date, time, iv) }
    : head
}

function dropOldMinutes(draft, head) {
  const old = { to: minuteOf(intradayStart(head.newest)) }
  draft.remove(under(prefixes.iv, old))
  for (const series of Object.values(head.series)) draft.remove(under(prefixes.minute(series), old))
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
  let head = await mergeDays(draft, withNewest(previous, snapshot), snapshot)
  const keepsMinutes = Date.parse(snapshot.time) >= intradayStart(head.newest)
  if (keepsMinutes) await recordMinute(draft, snapshot)
  head = await recordIv(draft, head, snapshot, keepsMinutes)
  if (previous.newest && previous.newest.oiDate < head.newest.oiDate) dropOldMinutes(draft, head)
  return withoutFinishedSeries(head)
}
