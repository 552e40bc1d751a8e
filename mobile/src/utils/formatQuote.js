import { pricedAtOf } from '@ovc/shared'
import { formatPrice, formatSignedPercent } from './format'
import { formatMarketDate } from './formatDates'

export const rounded = (value, digits) => (value == null ? null : Number(value.toFixed(digits)))

/** A quote's change in percent as screens show it, so that 0.00% has no direction. An implied price has none. */
export const shownChangePct = (quote) => (quote?.priceIsImplied ? null : rounded(quote?.changePct, 2))

/** Outside regular hours a quote's change is that of a finished day, which this names: "Mar 9". Otherwise null. */
export const closedDayOf = (quote) =>
  shownChangePct(quote) === null || quote.session === 'regular'
    ? null
    : formatMarketDate(pricedAtOf(Date.parse(quote.time)), 'MMM d')

export const dateWords = (quote) => (closedDayOf(quote) ? ` on ${closedDayOf(quote)}` : '')

/** What QuoteChange shows, for a screen reader. */
export const describeChange = (quote) =>
  quote?.priceIsImplied ? 'implied price' : formatSignedPercent(shownChangePct(quote)) + dateWords(quote)

const SESSION_NAMES = { pre: 'Pre-market', post: 'After hours' }

/** "Pre-market 101.20", or null without such a price. */
export const extendedPriceOf = (quote) =>
  quote?.extPrice != null && quote.session !== 'regular'
    ? `${SESSION_NAMES[quote.session]} ${formatPrice(quote.extPrice)}`
    : null
