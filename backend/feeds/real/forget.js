import { randomUUID } from 'node:crypto'
import { marketOpen, nextTradingDay, oiDateOf, previousTradingDay, seriesKey } from '../../../shared/index.js'
import { Refusal } from '../../errors.js'
import { isSameColumn } from '../../snapshots/columns.js'
import { replaceStats } from './dailyStats.js'
import { deriveDays } from './deriveDays.js'
import { transact } from './draft.js'
import { standing } from './givenFigures.js'
import { forgetMinutes } from './intraday/index.js'
import { forgetIv } from './ivHistory.js'
import { CATALOG, EMPTY_HEAD, HEAD, keyOf, OUTCOMES, PREFIXES, under, withDate } from './layout.js'
import { forgetPrices } from './prices.js'
import { forgetVolume } from './recentVolumes.js'

const ownSeries = ({ series, date }) =>
  Object.values(series).filter(({ oiDate, volumeDate }) => oiDate === date || volumeDate === date)

async function forgetChains(draft, head, date) {
  const [day] = await draft.get([keyOf.day(date)])
  const own = ownSeries(day)
  for (const series of own) {
    draft.delete(keyOf.given(series, date))
    draft.delete(keyOf.oi(series, date))
    await forgetVolume(draft, series, date)
  }
  await replaceStats(
    draft,
    date,
    own.map((series) => ({ series })),
  )
  await forgetIv(draft, date)
  await forgetMinutes(draft, date)
  draft.delete(keyOf.day(date))
  const [dates, days, splits] = [head.dates, head.days, head.splits].map((list) =>
    withDate(list, date, false),
  )
  return { ...head, dates, days, splits }
}

/**
 * Format 2 could not tell the time of a file with a bare date, nor whether its volume was the day before's. When the
 * very file comes again, the upgraded day makes way for it. Gives the new head; `deriveDays` must follow.
 */
export async function forgetUpgradedCopy(draft, head, { oiDate, chains }) {
  const [day] = await draft.get([keyOf.day(oiDate)])
  const isUpgraded = (moment) => moment?.hasClockTime === false && moment.time === marketOpen(oiDate)
  if (!isUpgraded(day?.listed) || !isUpgraded(day.priced)) return head

  const own = ownSeries(day)
  const givens = await draft.get(own.map((series) => keyOf.given(series, oiDate)))
  const chainByKey = new Map(chains.map((chain) => [seriesKey(chain), chain]))
  const isRepeated = (series, index) => {
    const chain = chainByKey.get(seriesKey(series))
    const columns = chain?.columns
    const isSame = (name) => isSameColumn(columns[name], standing(givens[index], name))
    return (
      chain && isSameColumn(columns.ids, givens[index].ids) && ['openInterest', 'ask', 'last'].every(isSame)
    )
  }
  if (!own.every(isRepeated)) return head
  const rest = await forgetChains(draft, await forgetPrices(draft, head, oiDate, day.priced.time), oiDate)
  return { ...rest, pastRevision: randomUUID() }
}

// A morning file brings the volume of the day before, and an index's night that of the day after. Without OI of its
// own such a date is in no list of days, so nobody could remove it later.
function cameOnlyWith(oiDate, { date, listed, priced }) {
  if (listed) return false
  const source = oiDateOf(priced.time)
  // A morning poll has the time of yesterday's quotes.
  return source === oiDate || (source === date && date < oiDate)
}

/** Gives the head without that date. */
async function forgetDay(draft, symbol, date) {
  const oldHead = (await draft.get([HEAD]))[0] ?? EMPTY_HEAD
  let head = await forgetPrices(draft, oldHead, date)
  if (head.dates.includes(date)) head = await forgetChains(draft, head, date)
  if (head === oldHead) throw new Refusal(404, `Nothing is on record for ${symbol} on ${date}.`)

  const neighbours = [previousTradingDay(date), nextTradingDay(date)]
  for (const day of await draft.get(neighbours.map(keyOf.day))) {
    if (day && cameOnlyWith(date, day))
      head = await forgetChains(draft, await forgetPrices(draft, head, day.date), day.date)
  }
  return deriveDays(draft, { ...head, pastRevision: randomUUID() }, [neighbours[0], date])
}

async function forgetSymbol(drafts, symbol) {
  const draft = drafts.get(symbol)
  for (const prefix of Object.values(PREFIXES)) draft.remove(under(prefix))
  for (const key of [HEAD, OUTCOMES]) draft.delete(key)
  await forgetMinutes(draft)
  drafts.get(CATALOG).delete(symbol)
}

/** Removes one day's OI, volume and prices; or, without a date, the whole symbol with its name and candles. */
export async function forget(market, symbol, date) {
  await transact(market, [CATALOG, symbol], async (drafts) => {
    const [listing] = await drafts.get(CATALOG).get([symbol])
    if (!listing) throw new Refusal(404, `Nothing is on record for ${symbol}.`)
    if (date === undefined || date === null) return forgetSymbol(drafts, symbol)

    const head = await forgetDay(drafts.get(symbol), symbol, date)
    const isEmpty = head.dates.length === 0 && !head.quoteDate && !head.candleRevision
    if (isEmpty) drafts.get(symbol).delete(HEAD)
    else drafts.get(symbol).set(HEAD, head)
    drafts.get(CATALOG).set(symbol, { ...listing, hasChains: head.dates.length > 0 })
  })
}
