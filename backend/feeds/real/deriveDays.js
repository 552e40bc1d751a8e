// Brings everything that follows from the snapshots up to date, a day at a time, each from the day before.
import { randomUUID } from 'node:crypto'
import { isDeepStrictEqual } from 'node:util'
import { isAdjustedRoot, isRootOf, lowerBound, previousTradingDay, seriesKey } from '../../../shared/index.js'
import { isSameColumn } from '../../snapshots/columns.js'
import { updateStats } from './dailyStats.js'
import { compact } from './figures.js'
import { NOTHING_GIVEN } from './givenFigures.js'
import { emptyDay, emptyEntry, keyOf, withDate } from './layout.js'
import {
  deriveInterest,
  interestWasMoved,
  isPriceJump,
  judgeReports,
  showsNoUpdate,
  strikesWereReplaced,
  unknownInterest,
} from './openInterest.js'
import { updateVolumes } from './recentVolumes.js'

const listedOn = ({ series, date }) => Object.values(series).filter(({ oiDate }) => oiDate === date)

async function bySeries(draft, entries, keyOfEntry) {
  const records = await draft.get(entries.map(keyOfEntry))
  return new Map(entries.map((entry, index) => [seriesKey(entry), records[index]]))
}

const interestsOf = (draft, entries) =>
  bySeries(
    draft,
    entries.filter((entry) => entry?.oiDate),
    (entry) => keyOf.oi(entry, entry.oiDate),
  )

async function hasNewRoot(draft, before, day) {
  const isNew = (entry) => isAdjustedRoot(entry.root) && !before.series[seriesKey(entry)]?.oiDate
  const cases = []
  for (const entry of listedOn(day).filter(isNew)) {
    const standard = Object.values(before.series).find(
      ({ root, expiry, oiDate }) =>
        oiDate && expiry === entry.expiry && isRootOf(entry.root, root) && !isAdjustedRoot(root),
    )
    if (!standard) continue
    const [earlier, adjusted, itself] = await draft.get([
      keyOf.oi(standard, standard.oiDate),
      ...[entry, standard].map((series) => keyOf.given(series, day.date)),
    ])
    cases.push({ earlier, adjusted, itself: itself ?? NOTHING_GIVEN })
  }
  return interestWasMoved(cases)
}

async function hasSplit(draft, before, day) {
  if (await hasNewRoot(draft, before, day)) return true
  const price = day.lastPrice?.value
  if (!isPriceJump(before.priceOnRecord, price)) return false
  const unexpired = Object.values(before.series).filter(({ expiry }) => expiry >= day.date)
  const today = await bySeries(draft, listedOn(day), (entry) => keyOf.given(entry, day.date))
  return strikesWereReplaced(await interestsOf(draft, unexpired), today, price)
}

/** A day's entries: its own parts, and those of the day before for what it has nothing new on. */
function carryEntries({ date, series }, earlier) {
  // A morning's scans still cover what expired the evening before.
  const oldestExpiry = previousTradingDay(date)
  const entries = {}
  for (const key of Object.keys({ ...earlier, ...series }).sort()) {
    const own = series[key]
    const [isListed, isPriced] = [own?.oiDate === date, own?.volumeDate === date]
    if (!isListed && !isPriced && !(earlier[key]?.expiry >= oldestExpiry)) continue
    const carried = earlier[key] ?? emptyEntry(own)
    const { volumeDate, priceRevision, volumeRevision } = isPriced ? own : carried
    const { oiDate, oiRevision, adjustedOn, maxPain, previousMaxPain } = isListed ? own : carried
    entries[key] = {
      ...(own ?? emptyEntry(carried)),
      ...{ volumeDate, priceRevision, volumeRevision },
      ...{ oiDate, oiRevision, adjustedOn, maxPain, previousMaxPain },
    }
  }
  return entries
}

const isSameInterest = (record, other) =>
  Boolean(other) &&
  Object.entries(record).every(([name, value]) =>
    (value instanceof Float64Array ? isSameColumn : isDeepStrictEqual)(value, other[name]),
  )

async function updateInterest(draft, day, earlier) {
  const { date } = day
  const dayBefore = previousTradingDay(date)
  const inputsOf = (entry) => {
    const { oiRevision, volumeRevision } = earlier[seriesKey(entry)] ?? {}
    return [entry.reportRevision, oiRevision, volumeRevision, day.isSplit, day.awaitsUpdate].join()
  }
  const stale = listedOn(day).filter((entry) => entry.oiInputs !== inputsOf(entry))
  if (stale.length === 0) return

  const before = stale.map((entry) => earlier[seriesKey(entry)])
  const tradedBefore = before.filter((entry) => entry?.volumeDate === dayBefore)
  const [givens, stored, previousRecords, givensBefore] = await Promise.all([
    bySeries(draft, stale, (entry) => keyOf.given(entry, date)),
    interestsOf(draft, stale),
    interestsOf(draft, before),
    bySeries(draft, tradedBefore, (entry) => keyOf.given(entry, dayBefore)),
  ])
  const priceAfterSplit = day.isSplit ? day.lastPrice?.value : null
  const revision = randomUUID()

  for (const entry of stale) {
    const key = seriesKey(entry)
    const given = givens.get(key)
    const previous = previousRecords.get(key) ?? unknownInterest()
    const givenBefore = givensBefore.get(key) ?? NOTHING_GIVEN
    const { isVoid, evidence } = judgeReports(given, previous, givenBefore, day.awaitsUpdate)
    const interest = deriveInterest({ date, given, previous, isVoid, isSplit: day.isSplit, priceAfterSplit })
    const openInterest = compact(given.openInterest, isVoid)
    if (openInterest !== given.openInterest) draft.set(keyOf.given(entry, date), { ...given, openInterest })
    Object.assign(entry, { oiInputs: inputsOf(entry), evidence })
    if (isSameInterest(interest, stored.get(key))) continue
    draft.set(keyOf.oi(entry, date), interest)
    Object.assign(entry, {
      oiRevision: revision,
      contracts: interest.ids.length,
      hasOwnOi: interest.dates[0] === date,
      adjustedOn: interest.adjustedOn,
    })
  }
}

function linkMaxPains(day, earlier) {
  for (const entry of listedOn(day)) {
    entry.previousMaxPain =
      entry.adjustedOn === day.date ? null : (earlier[seriesKey(entry)]?.maxPain ?? null)
    if (!entry.hasOwnOi) entry.maxPain = entry.previousMaxPain
  }
}

/** Gives the day's record and the head. The entries are fresh copies, which each step then fills in. */
async function deriveDay(draft, oldHead, before, stored) {
  const { date } = stored
  const isSplit = await hasSplit(draft, before, stored)
  const earlier = isSplit ? {} : before.series
  const priceOnRecord = stored.lastPrice?.value ?? before.priceOnRecord
  const day = { ...stored, priceOnRecord, isSplit, series: carryEntries(stored, earlier) }
  const head = { ...oldHead, splits: withDate(oldHead.splits, date, isSplit) }

  await updateInterest(draft, day, earlier)
  // A change of this verdict makes every series stale, so the second pass usually has nothing to do.
  day.awaitsUpdate = showsNoUpdate(listedOn(day).map(({ evidence }) => evidence))
  await updateInterest(draft, day, earlier)
  const changes = [await updateStats(draft, head, day), await updateVolumes(draft, head, day)]
  linkMaxPains(day, earlier)

  const hasOwnFigures = day.priced || listedOn(day).some(({ hasOwnOi }) => hasOwnOi)
  head.days = withDate(head.days, date, Boolean(day.listed && hasOwnFigures))
  if (changes.includes(true)) head.pastRevision = randomUUID()
  return { day, head }
}

/** Works through the days from the first of `touched`, for as long as they change. Gives the new head. */
export async function deriveDays(draft, head, touched) {
  const dates = touched.toSorted()
  const start = dates.length > 0 ? lowerBound(head.dates, dates[0]) : head.dates.length
  const dayOf = async (date) => (date ? (await draft.get([keyOf.day(date)]))[0] : emptyDay(null))

  for (let index = start; index < head.dates.length; index++) {
    const [before, stored] = await Promise.all([dayOf(head.dates[index - 1]), dayOf(head.dates[index])])
    const derived = await deriveDay(draft, head, before, stored)
    if (stored.date > dates.at(-1) && isDeepStrictEqual(derived.day, stored)) break
    draft.set(keyOf.day(stored.date), derived.day)
    head = derived.head
  }
  return head
}
