import { randomUUID } from 'node:crypto'
import { Refusal } from '../../errors.js'
import { replaceStats } from './dailyStats.js'
import { deriveDays } from './deriveDays.js'
import { transact } from './draft.js'
import { forgetMinutes } from './intraday/index.js'
import { forgetIv } from './ivHistory.js'
import { CATALOG, EMPTY_HEAD, HEAD, keyOf, OUTCOMES, PREFIXES, under, withDate } from './layout.js'
import { forgetPrices } from './prices.js'
import { forgetVolume } from './recentVolumes.js'

async function forgetChains(draft, head, date) {
  const [day] = await draft.get([keyOf.day(date)])
  const own = Object.values(day.series).filter(
    ({ oiDate, volumeDate }) => oiDate === date || volumeDate === date,
  )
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

/** Gives the head without that date. */
async function forgetDay(draft, symbol, date) {
  const oldHead = (await draft.get([HEAD]))[0] ?? EMPTY_HEAD
  let head = await forgetPrices(draft, oldHead, date)
  if (head.dates.includes(date)) head = await forgetChains(draft, head, date)
  if (head === oldHead) throw new Refusal(404, `Nothing is on record for ${symbol} on ${date}.`)

  // A morning file leaves the day before with volume alone, which cannot be shown without any day's OI.
  const others = head.days.length === 0 ? await draft.get(head.dates.map(keyOf.day)) : []
  if (!others.some(({ listed }) => listed))
    for (const day of others) head = await forgetChains(draft, head, day.date)
  return deriveDays(draft, { ...head, pastRevision: randomUUID() }, [date])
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
