// The underlying's quote and closes. A month's record has, for each trading date, any of:
//
//   last        { time, pricedAt, value, isImplied }
//   seen        { time, session, hasClockTime } of the newest quote, with or without a price
//   extended    { time, session, value }: the last trade after that day's close
//   volume      { time, value }
//   bell        { time, value, isOvernight }: a stated price from the last five minutes
//   previous    { time, value }: the close before, as that day's quotes stated it
//   candle      the daily candle's close
import { randomUUID } from 'node:crypto'
import {
  groupBy,
  marketClose,
  marketSession,
  MINUTE,
  newYorkDate,
  previousTradingDay,
  pricedAtOf,
  volumeDateOf,
} from '../../../shared/index.js'
import { roundPrice } from '../../snapshots/snapshot.js'
import { toIso } from '../../times.js'
import { keyOf, later, PREFIXES, under } from './layout.js'
import { isPriceJump } from './openInterest.js'

const NEAR_THE_CLOSE = 5 * MINUTE

// An evening file's implied price is of the same moment as the close, and no match for it.
function betterPrice(known, given) {
  const order = known && (given.pricedAt - known.pricedAt || known.isImplied - given.isImplied)
  return order ? (order > 0 ? given : known) : later(known, given)
}

// The level that comes with options traded overnight is usually still the close, but may be the night's own.
function betterBell(known, given) {
  const order = known && given && known.isOvernight - given.isOvernight
  return order ? (order > 0 ? given : known) : later(known, given)
}

/**
 * A quote as a change to its date's prices: `{ time, last?, priceIsImplied?, previousClose?, extPrice?, volume?,
 * session? }`. `quotedAt` is the moment of its price, where that is before its `time`.
 */
export function quoteChange(quote, quotedAt = quote.time) {
  const { last, priceIsImplied: isImplied = false, previousClose, extPrice, volume } = quote
  const time = Date.parse(quote.time)
  const pricedAt = pricedAtOf(Date.parse(quotedAt))
  const date = newYorkDate(pricedAt)
  const session = quote.session ?? marketSession(time)
  const isClose = !isImplied && marketClose(date) - pricedAt <= NEAR_THE_CLOSE
  const isOvernight = volumeDateOf(Date.parse(quotedAt)) > date
  const observed = (value) => value != null && { time, value }

  const apply = (prices) => ({
    last: last ? betterPrice(prices.last, { time, pricedAt, value: last, isImplied }) : (prices.last ?? null),
    seen: later(prices.seen, { time, session, hasClockTime: quote.hasClockTime ?? true }),
    extended: later(prices.extended, extPrice && { time, session, value: extPrice }),
    volume: later(prices.volume, observed(volume)),
    bell: betterBell(prices.bell, isClose && last && { time, value: last, isOvernight }),
    previous: later(prices.previous, observed(previousClose)),
  })
  return { date, apply }
}

const closesIn = ({ candle, bell, previous }) => [candle, bell?.value, previous?.value].join()

/** Applies each `{ date, apply(prices) }`, and gives the new head. */
export async function mergePrices(draft, oldHead, changes) {
  const months = [...groupBy(changes, ({ date }) => keyOf.prices(date))]
  const stored = await draft.get(months.map(([key]) => key))
  const head = { ...oldHead }
  for (const [index, [key, own]] of months.entries()) {
    const month = { ...stored[index] }
    for (const { date, apply } of own) {
      const before = month[date] ?? {}
      month[date] = Object.fromEntries(
        Object.entries({ ...before, ...apply(before) }).filter(([, part]) => part),
      )
      if (closesIn(before) !== closesIn(month[date])) head.pastRevision = randomUUID()
      if (month[date].last && !(head.quoteDate > date)) head.quoteDate = date
    }
    draft.set(key, month)
  }
  return head
}

const byDate = (months) => Object.assign({}, ...months)

/** The prices of every date from the month of `from` on. */
export const pricesSince = async (records, from = '') =>
  byDate((await records.list(under(PREFIXES.prices, { from: from.slice(0, 7) }))).map(({ value }) => value))

/** Removes a date's prices, or only those observed at `time`, but never its candle's close. Gives the new head. */
export async function forgetPrices(draft, head, date, time) {
  const { [date]: prices, ...others } = (await draft.get([keyOf.prices(date)]))[0] ?? {}
  const parts = Object.entries(prices ?? {})
  const kept = parts.filter(([name, part]) => name === 'candle' || (time && part.time !== time))
  if (kept.length === parts.length) return head
  draft.set(keyOf.prices(date), kept.length > 0 ? { ...others, [date]: Object.fromEntries(kept) } : others)
  const quoted = Object.entries(await pricesSince(draft)).filter(([, { last }]) => last)
  return {
    ...head,
    quoteDate:
      quoted
        .map(([day]) => day)
        .sort()
        .at(-1) ?? null,
  }
}

/** A date's close, or null, and whether it was stated once the day was over. It is never an implied price. */
export function closeOf(prices, date, dayAfter) {
  const final = prices[date]?.candle ?? prices[dayAfter]?.previous?.value
  return { value: final ?? prices[date]?.bell?.value ?? null, isFinal: final !== undefined }
}

/** The close that a date's `price` is compared with. Across a split, only one that was adjusted for it will do. */
export function closeBefore(prices, { splits }, date, price, dayBefore = previousTradingDay(date)) {
  const close = prices[date]?.previous?.value ?? closeOf(prices, dayBefore, date).value
  if (splits.includes(date) && !price) return null
  // Before the open, a split's new price is still filed under the day before.
  const isNearSplit = splits.some((split) => split === date || previousTradingDay(split) === date)
  return isNearSplit && isPriceJump(close, price) ? null : close
}

const pricesUpTo = async (records, date) =>
  byDate(await records.get([...new Set([previousTradingDay(date), date].map(keyOf.prices))]))

export const previousCloseOf = async (records, head, date, price) =>
  closeBefore(await pricesUpTo(records, date), head, date, price)

/** The newest date with a price, and the prices up to it, with the one that the newest chains give together. */
async function newestPrices(records, { quoteDate, dates }, openNewestDay) {
  const stored = { date: quoteDate, prices: quoteDate && (await pricesUpTo(records, quoteDate)) }
  if (stored.prices?.[quoteDate]?.last?.isImplied === false && quoteDate >= dates.at(-1)) return stored
  const { listing, nearestPrice } = (await openNewestDay()) ?? {}
  if (!nearestPrice) return stored
  const quote = { time: listing.time, last: nearestPrice.value, priceIsImplied: nearestPrice.isImplied }
  const { date, apply } = quoteChange(quote, listing.pricedAt)
  if (date < quoteDate) return stored
  const prices = await pricesUpTo(records, date)
  const { last, seen } = apply(prices[date] ?? {})
  return { date, prices: { ...prices, [date]: { seen, ...prices[date], last } } }
}

/** The figures of a symbol's Quote, or null. */
export async function readQuote(records, head, openNewestDay) {
  const { date, prices } = await newestPrices(records, head, openNewestDay)
  const { last, seen, extended, volume } = prices?.[date] ?? {}
  if (!last) return null
  const previousClose = closeBefore(prices, head, date, last.value)
  return {
    last: last.value,
    priceIsImplied: last.isImplied,
    change: previousClose && roundPrice(last.value - previousClose),
    changePct: previousClose && roundPrice((last.value / previousClose - 1) * 100),
    previousClose,
    session: seen.session,
    // A chain says nothing of extended hours, so that session's last trade still stands.
    extPrice: seen.session !== 'regular' && extended?.session === seen.session ? extended.value : null,
    volume: volume?.value ?? null,
    time: toIso(seen.time),
    hasClockTime: seen.hasClockTime,
  }
}
