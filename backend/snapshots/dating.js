// When a snapshot was observed, and which days its prices, volume and open interest belong to.
// A trade is a time in ms. One that is known only by its date is that day's midnight in New York.
import {
  isTradingDay,
  marketClose,
  nightStart,
  oiDateOf,
  previousTradingDay,
  pricedAtOf,
  volumeDateOf,
} from '../../shared/market/calendar.js'
import { addDays, MINUTE } from '../../shared/market/dates.js'
import { newYorkDate, newYorkInstant, newYorkMinutes } from '../../shared/market/newYork.js'
import { tradesOvernight } from '../../shared/market/symbols.js'
import { refuse } from '../errors.js'
import { toIso } from '../times.js'
import { MAX_MINUTES_AHEAD } from './limits.js'

/** How far the free quotes of Cboe and Yahoo are behind their stamps. */
export const QUOTE_DELAY = 15 * MINUTE
const NOON = 12 * 60
const BEFORE_THE_OPEN = 9 * 60

/** The greatest of some times in ms, or null. Vendors write 0 for never. */
export const newest = (times) => times.reduce((latest, time) => (time > latest ? time : latest), 0) || null

export function checkNotAhead(time, now, details) {
  if (time <= now + MAX_MINUTES_AHEAD * MINUTE) return
  refuse(`the time ${toIso(time)} is more than ${MAX_MINUTES_AHEAD} minutes in the future`, {
    ...details,
    isTemporary: true,
  })
}

// In Asia it is already tomorrow.
const hasBegun = (date, now) => date <= addDays(newYorkDate(now), 1)

/** `{ time, hasClockTime }` for a source that gives only a date. */
export function timeOnDate(date, latestTrade, now) {
  const tradeDate = latestTrade && newYorkDate(latestTrade)
  if (tradeDate === date && newYorkMinutes(latestTrade) > 0) return { time: latestTrade, hasClockTime: true }
  let time = marketClose(date)
  if (!isTradingDay(date)) time = newYorkInstant(date, NOON)
  else if (tradeDate === previousTradingDay(date)) time = newYorkInstant(date, BEFORE_THE_OPEN)
  return { time: hasBegun(date, now) ? Math.min(time, now) : time, hasClockTime: false }
}

// One date in a name may as well be the expiry.
function dateInName({ dates = [], expiry } = {}, seriesList, now) {
  const [date] = dates
  const mayBeExpiry = dates.length === 1 && !expiry && seriesList.every((series) => series.expiry === date)
  return date && !mayBeExpiry && hasBegun(date, now) ? date : null
}

function observedAt({ time, date, asOf, fromName, fetchedAt, now }, seriesList, latestTrade) {
  const at = (ms) => ({ time: ms, hasClockTime: true })
  const on = (day) => timeOnDate(day, latestTrade, now)
  if (asOf) return asOf.time === null ? on(asOf.date) : at(asOf.time)
  if (time) return at(Math.max(time, latestTrade))
  const tradeDate = latestTrade && newYorkDate(latestTrade)
  if (date) return on(tradeDate > date ? tradeDate : date)
  if (tradeDate) return on(tradeDate)
  if (fetchedAt) return at(fetchedAt)
  return on(
    dateInName(fromName, seriesList, now) ??
      refuse('it does not say when it was downloaded', { needs: 'asOf' }),
  )
}

/** `{ time, pricedAt, oiDate, volumeDate, hasClockTime, isTimeOfLastTrade }`, with the times in ms. */
export function dateObservation(observation, symbol, seriesList) {
  const { trades = [], latestTrade = newest(trades), fetchedAt, now } = observation
  const { time, hasClockTime } = observedAt(observation, seriesList, latestTrade)
  checkNotAhead(time, now, observation.fromName && { needs: 'asOf' })
  const pricedAt = observation.pricedAt ?? pricedAtOf(time, tradesOvernight(symbol) ? latestTrade : null)
  if (pricedAt > time) refuse('"pricedAt" must not be after "time"')
  const volumeDate = volumeDateOf(pricedAt)
  // A broker's morning reply has today's OI under yesterday's quotes, and a delayed one still has after the open.
  const isCurrent = fetchedAt && volumeDate >= volumeDateOf(pricedAtOf(fetchedAt - 2 * QUOTE_DELAY))
  const oiDate = oiDateOf(isCurrent ? Math.max(time, fetchedAt) : time)
  // Such a file may have been saved at any time before the next trade.
  const isTimeOfLastTrade = time === latestTrade && !observation.time && !observation.asOf?.time
  return { time, pricedAt, oiDate, volumeDate, hasClockTime, isTimeOfLastTrade }
}

/** Vendors keep a contract's volume from whenever it last traded. `trades` is in the order given. */
export function clearOldVolume(seriesList, trades, symbol, volumeDate) {
  const start = tradesOvernight(symbol)
    ? nightStart(previousTradingDay(volumeDate))
    : newYorkInstant(volumeDate, 0)
  for (const { columns, places } of trades.length > 0 ? seriesList : []) {
    places.forEach((place, row) => {
      if (trades[place] > 0 && trades[place] < start) columns.volume[row] &&= 0
    })
  }
}
