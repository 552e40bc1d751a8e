import { midPrice } from './strikes.js'
import { TICKS_PER_DOLLAR, toTicks } from './ticks.js'

/** The price that alerts watch: the mid, else the last if the contract traded that day, else null. */
export function alertPrice(quote) {
  const price = midPrice(quote) ?? (quote.volume > 0 && quote.last > 0 ? quote.last : null)
  return price && toTicks(price) / TICKS_PER_DOLLAR
}

/** Reaching the threshold counts. */
export function meetsAlert(alert, price) {
  if (price === null) return false
  const excess = toTicks(price) - toTicks(alert.price)
  return alert.condition === 'above' ? excess >= 0 : excess <= 0
}

/** `{ time, price }` of the first point that meets the alert, or null. Only points later than the alert count. */
export function firstCrossing(alert, points) {
  const setAt = Date.parse(alert.createdAt)
  const point = points.find((quote) => meetsAlert(alert, alertPrice(quote)) && Date.parse(quote.time) > setAt)
  return point ? { time: point.time, price: alertPrice(point) } : null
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
