import {
  marketClose,
  marketSession,
  MINUTE,
  newYorkDate,
  previousTradingDay,
  pricedAtOf,
} from '../../../shared/index.js'

const CLOSES_KEPT = 10
// A price this near the bell stands in for the close, until a later source states it.
const NEAR_THE_CLOSE = 5 * MINUTE

/** `closes` with that day's value, unless one observed later is there. Only the last few days stay. */
export function withClose(closes, date, time, value) {
  if (closes[date]?.time > time) return closes
  const days = Object.entries({ ...closes, [date]: { time, value } })
  return Object.fromEntries(days.sort(([a], [b]) => a.localeCompare(b)).slice(-CLOSES_KEPT))
}

export const sessionOf = ({ session, time }) => session ?? marketSession(Date.parse(time))

/** The head with a quote taken in: `{ last, time, previousClose?, extPrice?, volume?, session? }`. */
export function mergeQuote(head, { last, time, previousClose, extPrice, volume, session }) {
  const pricedAt = pricedAtOf(Date.parse(time))
  const date = newYorkDate(pricedAt)
  let { closes } = head
  if (marketClose(date) - pricedAt <= NEAR_THE_CLOSE) closes = withClose(closes, date, time, last)
  if (previousClose) closes = withClose(closes, previousTradingDay(date), time, previousClose)
  if (head.quote?.time > time) return { ...head, closes }

  const sameDay = head.quote?.date === date ? head.quote : null
  // A chain says nothing of extended hours, so that session's last trade still stands.
  const sameSession = sameDay && sessionOf(sameDay) === sessionOf({ session, time }) ? sameDay : null
  const quote = {
    last,
    time,
    date,
    session: session ?? null,
    extPrice: extPrice ?? sameSession?.extPrice ?? null,
    volume: volume ?? sameDay?.volume ?? null,
  }
  return { ...head, closes, quote }
}
