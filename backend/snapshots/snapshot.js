// The one model between the readers and the feed: one symbol, as observed at one time.
import {
  marketSession,
  pricedAtOf,
  tradingDayOnOrBefore,
  volumeDateOf,
} from '../../shared/market/calendar.js'
import { newYorkDate } from '../../shared/market/newYork.js'
import { isAdjustedRoot, isIndex, settlementOf } from '../../shared/market/symbols.js'
import { impliedForward } from '../../shared/options/forward.js'
import { yearsToExpiry } from '../../shared/options/series.js'
import { pairByStrike } from '../../shared/options/strikes.js'
import { refuse } from '../errors.js'
import { toIso } from '../times.js'
import { withContracts } from './columns.js'
import { labelOf, validateContracts } from './contracts.js'
import { checkNotAhead, clearOldVolume, dateObservation } from './dating.js'
import { MAX_NAME_LENGTH, MAX_PRICE, MIN_PRICE } from './limits.js'

export const roundPrice = (price) => Math.round(price * 1e4) / 1e4

const positive = (value) => (value >= MIN_PRICE && value <= MAX_PRICE ? value : null)
const nameByPosition = (index, field) => `option ${index + 1}: the ${labelOf(field)}`

function checkUnderlying({ last, close, change, previousClose }) {
  const isPrice = (value) => value == null || (typeof value === 'number' && Math.abs(value) <= MAX_PRICE)
  if (![last, close, change, previousClose].every(isPrice))
    refuse(`the underlying's price and change must be numbers up to ${MAX_PRICE}`)
}

function statedPrice({ underlying = {}, time, asOf }, symbol, dates) {
  const seenAt = underlying.time ?? time ?? (dates.hasClockTime ? dates.time : null)
  const goesWithOptions =
    seenAt && pricedAtOf(seenAt) === seenAt && (asOf || volumeDateOf(seenAt) === dates.volumeDate)
  return (goesWithOptions || isIndex(symbol) ? positive(underlying.last) : null) ?? positive(underlying.close)
}

/** The discounted forward of a live, standard series, or null. */
export function impliedPrice(series, pricedAt, rate) {
  const years = yearsToExpiry(series, pricedAt)
  if (years <= 0 || isAdjustedRoot(series.root)) return null
  const forward = impliedForward(pairByStrike(series.contracts), rate, years)
  return forward === null ? null : positive(roundPrice(forward * Math.exp(-rate * years)))
}

function firstImpliedPrice(seriesList, pricedAt, rate) {
  for (const series of seriesList) {
    const price = impliedPrice(withContracts(series), pricedAt, rate)
    if (price !== null) return price
  }
  return null
}

function previousCloseOf({ previousClose, change }, price, time) {
  // Before the open, a file's change has been reset for the new day, while its price is still yesterday's.
  const isSameDay = tradingDayOnOrBefore(newYorkDate(time)) === newYorkDate(pricedAtOf(time))
  return (
    positive(previousClose) ?? (isSameDay && change != null ? positive(roundPrice(price - change)) : null)
  )
}

/**
 * Checks what a reader found, and applies the rules that need no history. An observation has `contracts`, as
 * `validateContracts` takes them, the `rate` and `now`, and may have:
 * - `symbol`, `nameOf`, `changesOnly`, and a `quote` that stands apart from the options;
 * - `time` and `pricedAt` in ms, or a bare `date`: what the source states;
 * - `trades`: when each contract last traded, and `latestTrade` if that is not the newest of them;
 * - `asOf`, `fromName`, `fetchedAt`: what is known from outside the source;
 * - `underlying`: `last` is its latest trade, after hours too, and `time` is when that was seen; `close` is the
 *   price at which the options were quoted; `change` is that of regular hours; `previousClose`, `volume`, `name`.
 */
export function buildSnapshot(observation) {
  const { rate, trades = [], underlying = {}, nameOf = nameByPosition, changesOnly = false } = observation
  const { symbol, seriesList } = validateContracts(observation.contracts, observation.symbol, nameOf)
  checkUnderlying(underlying)
  const { isTimeOfLastTrade, ...dates } = dateObservation(observation, symbol, seriesList)
  clearOldVolume(seriesList, trades, symbol, dates.volumeDate)

  const stated = statedPrice(observation, symbol, dates)
  const underlyingPrice = stated ?? firstImpliedPrice(seriesList, dates.pricedAt, rate)
  const priceIsImplied = underlyingPrice !== stated
  // The source's change belongs to its own price, so an implied one gets none.
  const previousClose = stated && previousCloseOf(underlying, stated, dates.time)
  const common = {
    symbol,
    ...dates,
    time: toIso(dates.time),
    pricedAt: toIso(dates.pricedAt),
    underlyingPrice,
    priceIsImplied,
  }
  const quote = underlyingPrice && {
    last: underlyingPrice,
    priceIsImplied,
    previousClose,
    extPrice: marketSession(dates.time) === 'regular' || isIndex(symbol) ? null : positive(underlying.last),
    volume: Number.isSafeInteger(underlying.volume) && underlying.volume >= 0 ? underlying.volume : null,
    time: dates.time,
    hasClockTime: dates.hasClockTime,
    ...observation.quote,
  }
  if (quote) checkNotAhead(quote.time, observation.now)

  return {
    ...common,
    name: (typeof underlying.name === 'string' && underlying.name.slice(0, MAX_NAME_LENGTH)) || null,
    changesOnly,
    isTimeOfLastTrade,
    rate,
    quote: quote && { ...quote, time: toIso(quote.time) },
    chains: seriesList.map(({ root, expiry, columns }) => ({
      root,
      expiry,
      settlement: settlementOf(root),
      columns,
      previousClose,
      rate,
      ...common,
    })),
  }
}
