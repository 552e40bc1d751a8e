import { midPrice } from './strikes.js'
import { TICKS_PER_DOLLAR, toTicks } from './ticks.js'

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

/** `{ time, price }` of the first point that meets the alert, or null. Only points later than the alert count. */
export function firstCrossing(alert, points) {
  const setAt = Date.parse(alert.createdAt)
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
