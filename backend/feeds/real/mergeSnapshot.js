// Files a snapshot's chains: OI under its oiDate, and volume and prices under its volumeDate.
import { randomUUID } from 'node:crypto'
import { isDeepStrictEqual } from 'node:util'
import { lowerBound, seriesKey } from '../../../shared/index.js'
import { countRows, isSameColumn } from '../../snapshots/columns.js'
import { doubtedInOrder } from './figures.js'
import { NOTHING_GIVEN, standing, withOpenInterest, withTrading } from './givenFigures.js'
import { emptyDay, emptyEntry, keyOf, later, withDate } from './layout.js'
import { isPriceJump } from './openInterest.js'

// Figures are the same objects until they change.
const isSameRecord = ({ priced, price, quotedPrice, ...figures }, other) =>
  Object.keys(figures).every((name) => figures[name] === other[name]) &&
  isDeepStrictEqual([priced, price, quotedPrice], [other.priced, other.price, other.quotedPrice])

const reportsOf = ({ openInterest }) =>
  doubtedInOrder(openInterest)
    .map(({ report }) => report.values)
    .filter((values, index, all) => values !== all[index - 1])

// A live feed repeats the day's OI in every push, which must not cost a new max pain each time.
function saysSameOfOi(before, after) {
  if (before.ids !== after.ids || !before.listedAtPrice.values) return false
  const [was, is] = [before.listedAtPrice.values, after.listedAtPrice.values]
  const isRelisted = (row) =>
    was[row] > 0 && is[row] > 0 ? isPriceJump(was[row], is[row]) : !Object.is(was[row], is[row])
  const [earlier, now] = [reportsOf(before), reportsOf(after)]
  return (
    earlier.length === now.length &&
    earlier.every((values, index) => values === now[index]) &&
    countRows(is, isRelisted) === 0
  )
}

function withDelay(delays, { time, pricedAt }) {
  const index = lowerBound(delays.times, time)
  const isKnown = delays.times[index] === time
  if (pricedAt === time && !isKnown) return delays
  const withRow = (column, value) => Float64Array.from([...column].toSpliced(index, Number(isKnown), value))
  return { times: withRow(delays.times, time), pricedAts: withRow(delays.pricedAts, pricedAt) }
}

const BY_OI_DATE = {
  merge: withOpenInterest,
  ofDay: (day, { moment, price }) => ({
    listed: later(day.listed, moment),
    firstPrice: !price || day.firstPrice?.time < price.time ? day.firstPrice : price,
    lastPrice: later(day.lastPrice, price),
  }),
  ofEntry: (before, after, oiDate, revision) =>
    !saysSameOfOi(before, after) && { oiDate, reportRevision: revision },
}

const BY_VOLUME_DATE = {
  merge: withTrading,
  ofDay: (day, { moment, price, snapshot: { changesOnly } }) => ({
    priced: later(day.priced, moment),
    price: later(day.price, price),
    confirmed: later(day.confirmed, changesOnly && moment),
    confirmedPrice: later(day.confirmedPrice, changesOnly && price),
    delays: withDelay(day.delays, moment),
  }),
  ofEntry(before, after, volumeDate, revision) {
    const isSameForStats =
      before.priced &&
      before.price?.value === after.price?.value &&
      isSameColumn(standing(before, 'volume'), standing(after, 'volume'))
    return { volumeDate, priceRevision: revision, ...(!isSameForStats && { volumeRevision: revision }) }
  },
}

async function fileUnder(draft, date, { merge, ofDay, ofEntry }, chains, observation) {
  const keys = chains.map((chain) => keyOf.given(chain, date))
  const [storedDay, ...records] = await draft.get([keyOf.day(date), ...keys])
  const day = storedDay ?? emptyDay(date)
  const series = { ...day.series }
  const revision = randomUUID()

  for (const [index, chain] of chains.entries()) {
    const before = records[index] ?? NOTHING_GIVEN
    const after = merge(before, chain, observation)
    if (isSameRecord(before, after)) continue
    draft.set(keys[index], after)
    const key = seriesKey(chain)
    series[key] = { ...(series[key] ?? emptyEntry(chain)), ...ofEntry(before, after, date, revision) }
  }
  draft.set(keyOf.day(date), { ...day, ...ofDay(day, observation), series })
}

/** Writes a snapshot's chains into its symbol's draft, and gives the new head. `deriveDays` must follow. */
export async function mergeSnapshot(draft, head, snapshot) {
  const { oiDate, volumeDate, hasClockTime, rate, underlyingPrice, priceIsImplied, chains } = snapshot
  const time = Date.parse(snapshot.time)
  const observation = {
    moment: { time, pricedAt: Date.parse(snapshot.pricedAt), hasClockTime, rate },
    price: underlyingPrice && { time, value: underlyingPrice, isImplied: priceIsImplied },
    snapshot,
  }
  // A push in which no contract changed only says that the quotes stand.
  if (chains.length > 0) await fileUnder(draft, oiDate, BY_OI_DATE, chains, observation)
  await fileUnder(draft, volumeDate, BY_VOLUME_DATE, chains, observation)
  const dates = withDate(head.dates, volumeDate)
  return { ...head, dates: chains.length > 0 ? withDate(dates, oiDate) : dates }
}
