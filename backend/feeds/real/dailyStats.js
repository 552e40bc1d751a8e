// Each series' row for each day that has OI of its own, and the `outcomes` that sum those rows up.
import {
  analyzeChain,
  groupBy,
  nextTradingDay,
  NO_ESTIMATES,
  previousTradingDay,
  scoreEstimates,
  seriesKey,
  settlementTime,
} from '../../../shared/index.js'
import { MAX_PRICE, MIN_PRICE } from '../../snapshots/limits.js'
import { orNull, strikeOf, typeOf } from '../../snapshots/columns.js'
import { standing } from './givenFigures.js'
import { keyOf, OUTCOMES } from './layout.js'
import { previousCloseOf } from './prices.js'

/** The price that breaks a day's ties. Unlike the latest price, neither of these moves during the day. */
export async function tieBreakerOf(records, head, { date, firstPrice }) {
  // A day is not worked out again for what a later one shows.
  const splits = head.splits.filter((split) => split <= date)
  return (await previousCloseOf(records, { splits }, date, firstPrice?.value)) ?? firstPrice?.value ?? null
}

/** A row, from the day's `oi` record; without its `given` record, one that leaves out what moves during the day. */
export function statOf({ expiry, oiDate }, interest, given, tieBreaker) {
  const volume = given && standing(given, 'volume', interest.ids)
  const contracts = Array.from(interest.ids, (id, row) => ({
    strike: strikeOf(id),
    type: typeOf(id),
    volume: volume ? orNull(volume[row]) : null,
    openInterest: orNull(interest.values[row]),
  }))
  const analyze = (previousClose) =>
    analyzeChain({ expiry, oiDate, volumeDate: oiDate, previousClose, contracts })
  const [lowest, highest] = [analyze(MIN_PRICE), analyze(MAX_PRICE)]
  const isTied = ['maxPain', 'nextMaxPain'].some((part) => lowest[part]?.strike !== highest[part]?.strike)
  const { maxPain, nextMaxPain, totals, walls } = isTied ? analyze(tieBreaker) : lowest
  const row = {
    date: oiDate,
    maxPain: maxPain?.strike ?? null,
    totalCallOI: totals.totalCallOI,
    totalPutOI: totals.totalPutOI,
    underlyingPrice: given?.price?.value ?? null,
    priceIsImplied: given?.price?.isImplied ?? false,
    callWall: walls.call?.strike ?? null,
    putWall: walls.put?.strike ?? null,
    nextMaxPain,
    adjustedOn: interest.adjustedOn,
  }
  return { row, isTied }
}

function outcomeOf({ root, expiry }, rows) {
  const last = rows.findLast(({ date }) => date <= expiry)
  if (!last) return undefined
  const betweenSplits = [...groupBy(rows, ({ adjustedOn }) => adjustedOn).values()]
  return {
    root,
    expiry,
    // Stepping through the calendar for a year of expiries would cost a reader more than all the rest.
    dayBefore: previousTradingDay(expiry),
    dayAfter: nextTradingDay(expiry),
    settledAt: settlementTime({ root, expiry }),
    lastDate: last.date,
    maxPain: last.date === expiry ? last.maxPain : null,
    price: last.date === expiry ? last.underlyingPrice : null,
    estimates: betweenSplits.reduce((sums, run) => scoreEstimates(run, sums), NO_ESTIMATES),
  }
}

/** Replaces the row of `date` for each `{ series, row }`, or removes it where there is no `row`. */
export async function replaceStats(draft, date, changes) {
  const keys = changes.map(({ series }) => keyOf.stats(series))
  const [storedOutcomes, ...stored] = await draft.get([OUTCOMES, ...keys])
  const outcomes = { ...storedOutcomes }
  for (const [index, { series, row }] of changes.entries()) {
    const others = (stored[index] ?? []).filter((other) => other.date !== date)
    const rows = row ? [...others, row].sort((a, b) => (a.date < b.date ? -1 : 1)) : others
    if (rows.length > 0) draft.set(keys[index], rows)
    else draft.delete(keys[index])
    outcomes[seriesKey(series)] = outcomeOf(series, rows)
  }
  draft.set(OUTCOMES, Object.fromEntries(Object.entries(outcomes).filter(([, outcome]) => outcome)))
}

/**
 * Brings a day's rows and entries up to date, and says whether any needed it. The newest day's rows leave out the price
 * and the estimate, which would change with every push: readers work those out.
 */
export async function updateStats(draft, head, day) {
  const { date } = day
  const isOver = date < head.dates.at(-1)
  const tieBreaker = await tieBreakerOf(draft, head, day)
  const inputsOf = ({ oiRevision, volumeDate, volumeRevision, isTied }) =>
    [oiRevision, isOver && volumeDate === date && volumeRevision, isTied && tieBreaker].join()
  const stale = Object.values(day.series).filter(
    (entry) => entry.oiDate === date && entry.statInputs !== inputsOf(entry),
  )
  if (stale.length === 0) return false

  const interests = await draft.get(stale.map((entry) => keyOf.oi(entry, date)))
  const givens = isOver ? await draft.get(stale.map((entry) => keyOf.given(entry, date))) : []
  const changes = stale.map((entry, index) => {
    const { row, isTied = false } = entry.hasOwnOi
      ? statOf(entry, interests[index], givens[index], tieBreaker)
      : {}
    Object.assign(entry, { maxPain: row?.maxPain ?? null, isTied })
    entry.statInputs = inputsOf(entry)
    return { series: entry, row }
  })
  await replaceStats(draft, date, changes)
  return true
}
