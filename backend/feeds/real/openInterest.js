// The `oi` record: the open interest that stands for a series on a date, from that day's reports and the day before.
import { isAdjustedRoot, lowerBound } from '../../../shared/index.js'
import { aligned, countRows, strikeOf, typeOf, unionOfIds, unknowns } from '../../snapshots/columns.js'
import { ENOUGH_CONTRACTS, isBlanked, settle } from './figures.js'
import { NOTES, standing } from './givenFigures.js'

const [LEAST_PRICE_RATIO, MOST_PRICE_RATIO] = [0.7, 1.4]

/** The record of contracts whose OI is unknown. */
export const unknownInterest = (ids = new Float64Array()) => ({
  ids,
  values: unknowns(ids.length),
  /** For each row, the index in `dates` of the day that its OI is from. */
  ages: unknowns(ids.length),
  /** Newest first. */
  dates: [],
  changes: unknowns(ids.length),
  previousOiDate: null,
  adjustedOn: null,
})

/** Whether two prices are as far apart as a split would leave them. An unknown price is not. */
export const isPriceJump = (before, after) =>
  before > 0 && after > 0 && (after / before < LEAST_PRICE_RATIO || after / before > MOST_PRICE_RATIO)

/** The contracts that a day's snapshots list; with `priceAfterSplit`, without those listed only before it. */
function listedIds({ ids, listedAtPrice: { values } }, priceAfterSplit) {
  return ids.filter((_, row) => values[row] >= 0 && !isPriceJump(values[row], priceAfterSplit))
}

const strikesOf = (ids) => new Set(Array.from(ids, strikeOf))

function interestAt({ ids, values }, isCounted = () => true) {
  return values.reduce(
    (sum, value, row) => (value > 0 && isCounted(strikeOf(ids[row])) ? sum + value : sum),
    0,
  )
}

/**
 * Whether over half of a symbol's earlier OI is at strikes that are no longer listed. `earlier` and `today` map series
 * to their `oi` and `given` records. A series that the day leaves out says nothing, unless the days share none.
 */
export function strikesWereReplaced(earlier, today, price) {
  const listed = new Map([...today].map(([key, given]) => [key, strikesOf(listedIds(given, price))]))
  // A reverse split leaves the old strikes listed, but under an adjusted root.
  const standard = [...listed].filter(([key]) => !isAdjustedRoot(key.split(' ')[0]))
  const anywhere = new Set(standard.flatMap(([, strikes]) => [...strikes]))
  const shared = [...earlier].filter(([key]) => listed.has(key))
  let [total, unlisted] = [0, 0]
  for (const [key, interest] of shared.length > 0 ? shared : earlier) {
    total += interestAt(interest)
    unlisted += interestAt(interest, (strike) => !(listed.get(key) ?? anywhere).has(strike))
  }
  return unlisted > total / 2
}

/**
 * Whether a spin-off or a merger has moved most of the OI to an adjusted root. Each of `cases` has a standard series'
 * `earlier` record, and the day's `given` records of the `adjusted` series of its expiry and, if listed, of `itself`.
 */
export function interestWasMoved(cases) {
  let [total, moved] = [0, 0]
  for (const { earlier, adjusted, itself } of cases) {
    const [there, here] = [adjusted, itself].map((given) => standing(given, 'openInterest', earlier.ids))
    earlier.values.forEach((value, row) => {
      if (!(value > 0)) return
      total += value
      if (Math.abs(there[row] - value) < value / 4 && !(here[row] > value / 2)) moved += value
    })
  }
  return moved > total / 2
}

// A special dividend moves every strike by the same amount. One new strike alone is just a new listing.
function strikesWereShifted(earlier, today) {
  const old = [...strikesOf(earlier.ids)]
  const listed = strikesOf(today.ids)
  const shifted = new Set(
    [...listed].filter((strike) => {
      const above = lowerBound(old, strike)
      return above > 0 && above < old.length && !listed.has(old[above - 1]) && !listed.has(old[above])
    }),
  )
  return shifted.size > 1 && interestAt(today, (strike) => shifted.has(strike)) > interestAt(today) / 2
}

/**
 * Weighs a day's reports of one series' OI. `dayBefore` is the `given` record of the previous trading day. Gives
 * `isVoid`, and the series' `evidence` for `showsNoUpdate`, whose answer for the whole day is `awaitsUpdate`.
 */
export function judgeReports({ ids, openInterest }, earlier, dayBefore, awaitsUpdate) {
  const onRecord = aligned(earlier.values, earlier.ids, ids)
  const traded = standing(dayBefore, 'volume', ids)
  const differs = ({ values, note }) =>
    note === NOTES.isUpdated || values.some((value, row) => Math.abs(value - onRecord[row]) > 0)
  const isRepeated = ({ values }, row) => values[row] === onRecord[row]

  function isNotYetUpdated(report) {
    if (differs(report)) return false
    if (awaitsUpdate) return onRecord.some((_, row) => isRepeated(report, row))
    return countRows(ids, (row) => traded[row] > 0 && isRepeated(report, row)) >= ENOUGH_CONTRACTS
  }

  function isVoid(report, hadToday) {
    const hadInterest = (row) => onRecord[row] > 0 || hadToday(row)
    if (report.note === NOTES.looksBlanked && countRows(ids, hadInterest) === 0) return true
    return isBlanked(report, hadInterest) || isNotYetUpdated(report)
  }

  const reports = [openInterest, ...openInterest.doubted].filter(
    (report) => report.values && !isBlanked(report, (row) => onRecord[row] > 0),
  )
  const tradedToNoEffect = (row) => traded[row] > 0 && reports.some((report) => isRepeated(report, row))
  return { isVoid, evidence: { differs: reports.some(differs), traded: countRows(ids, tradedToNoEffect) } }
}

/** A vendor updates all series at once, so the busy ones speak for those too quiet to tell. */
export const showsNoUpdate = (evidence) =>
  !evidence.some(({ differs }) => differs) &&
  evidence.reduce((sum, { traded }) => sum + traded, 0) >= ENOUGH_CONTRACTS

/** What each contract's change counts from: its OI on the earlier record's own day, or 0 where it is surely new. */
function startingInterest(earlier, ids) {
  const values = aligned(earlier.values, earlier.ids, ids)
  const ages = aligned(earlier.ages, earlier.ids, ids)
  const wasListed = aligned(earlier.ids, earlier.ids, ids)
  const sideOf = (type) => earlier.ids.filter((id, row) => earlier.ages[row] === 0 && typeOf(id) === type)
  const sides = { call: sideOf('call'), put: sideOf('put') }
  return ids.map((id, row) => {
    if (wasListed[row] === id) return ages[row] === 0 ? values[row] : NaN
    const side = sides[typeOf(id)]
    return id > side[0] && id < side.at(-1) ? 0 : NaN
  })
}

/** A series' record for `date`. `previous` is its last before that. `priceAfterSplit` is that of a day that `isSplit`. */
export function deriveInterest({ date, given, previous, isVoid, isSplit, priceAfterSplit }) {
  const listed = listedIds(given, priceAfterSplit)
  const reported = aligned(settle(given.openInterest, isVoid).values, given.ids, listed)
  const isAdjusted = isSplit || strikesWereShifted(previous, { ids: listed, values: reported })
  const earlier = isAdjusted ? unknownInterest() : previous

  const ids = unionOfIds(listed, earlier.ids)
  const own = aligned(reported, listed, ids)
  const carried = aligned(earlier.values, earlier.ids, ids)
  const carriedAges = aligned(earlier.ages, earlier.ids, ids)
  const dateOfRow = Array.from(own, (value, row) => (value >= 0 ? date : earlier.dates[carriedAges[row]]))
  const dates = [...new Set(dateOfRow)].filter(Boolean).sort().reverse()
  const start = startingInterest(earlier, ids)
  return {
    ids,
    values: own.map((value, row) => (value >= 0 ? value : carried[row])),
    ages: ids.map((_, row) => (dateOfRow[row] ? dates.indexOf(dateOfRow[row]) : NaN)),
    dates,
    changes: own.map((value, row) => value - start[row]),
    previousOiDate: earlier.dates[0] ?? null,
    adjustedOn: isAdjusted ? date : earlier.adjustedOn,
  }
}

/** The part of the OI that comes from before `oiDate`, and the oldest day that any of it is from. */
export function carriedPart({ values, ages, dates }, oiDate) {
  let [total, carried, oldest] = [0, 0, -1]
  for (let row = 0; row < values.length; row++) {
    if (!(values[row] > 0)) continue
    total += values[row]
    if (dates[ages[row]] === oiDate) continue
    carried += values[row]
    oldest = Math.max(oldest, ages[row])
  }
  return { carriedShare: carried && carried / total, carriedFrom: dates[oldest] ?? null }
}
