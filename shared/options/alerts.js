import { MINUTE } from '../market/dates.js'
import { isExpired } from './series.js'
import { midPrice, TICKS_PER_DOLLAR, toTicks } from './strikes.js'

// A delayed feed is still bringing a contract's last prices for a while after it settles.
const LONGEST_DELAY = 30 * MINUTE

const inTicks = (price) => price && toTicks(price) / TICKS_PER_DOLLAR

/** The price that alerts watch: the mid, else that day's last trade but no more than the ask, else null. */
export function alertPrice(quote) {
  const { ask, last, volume } = quote
  return inTicks(midPrice(quote) ?? (volume > 0 && last > 0 ? Math.min(last, ask > 0 ? ask : last) : null))
}

/** What a "below" alert watches: without a price, an ask still shows that the contract is worth no more. */
export const lowAlertPrice = (quote) => alertPrice(quote) ?? (quote.ask > 0 ? inTicks(quote.ask) : null)

/** Reaching the threshold counts. */
export function meetsAlert(alert, price) {
  if (price === null) return false
  const excess = toTicks(price) - toTicks(alert.price)
  return alert.condition === 'above' ? excess >= 0 : excess <= 0
}

/** Whether an alert at either of `{ above, below }` would fire on these two prices. */
export const reachesThreshold = ({ above, below }, high, low) =>
  (above !== undefined && meetsAlert({ condition: 'above', price: above }, high)) ||
  (below !== undefined && meetsAlert({ condition: 'below', price: below }, low))

export const quoteReaches = (threshold, quote) =>
  reachesThreshold(threshold, alertPrice(quote), lowAlertPrice(quote))

/** Only prices after this time count: that of the snapshot on screen when the alert was set, else its own. */
export const countsAfter = ({ pricesAfter, createdAt }) => Date.parse(pricesAfter ?? createdAt)

/** Whether no price can still come for a contract, at this time on its feed. */
export const isLongExpired = (contract, now) => isExpired(contract, now - LONGEST_DELAY)

/** `{ time, price }` of the first point that counts and meets the alert, or null. */
export function firstCrossing(alert, points) {
  const setAt = countsAfter(alert)
  const priceOf = alert.condition === 'below' ? lowAlertPrice : alertPrice
  const point = points.find((quote) => meetsAlert(alert, priceOf(quote)) && Date.parse(quote.time) > setAt)
  return point ? { time: point.time, price: priceOf(point) } : null
}

/** An alert fires only on the feed that it was set on. One synced by another client may name no feed. */
export const isSetOn = (alert, source) => (alert.source ?? source) === source

const WITH_THOUSANDS = /^[1-9]\d{0,2}(,\d{3})+(\.\d{0,4})?$/
const PLAIN = /^\d*[.,]?\d{0,4}$/

/** A typed price: "2.05", "2,05", "$2.05" and "1,250.5" all read. Null unless it is above 0, with at most 4 decimals. */
export function parsePrice(text) {
  const digits = text.trim().replace(/^\$\s*/, '')
  const plain = WITH_THOUSANDS.test(digits) ? digits.replace(/,/g, '') : digits
  const price = PLAIN.test(plain) ? Number(plain.replace(',', '.')) : NaN
  return price > 0 && Number.isFinite(price) ? price : null
}
