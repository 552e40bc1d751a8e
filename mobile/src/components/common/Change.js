import { pricedAtOf } from '@ovc/shared'
import { formatPrice, formatSigned, formatSignedPercent, MISSING } from '@/src/utils/format'
import { formatMarketDate } from '@/src/utils/formatDates'
import { Text, toneOfChange } from './Text'

const ARROWS = { call: '▲ ', put: '▼ ', muted: '' }

const rounded = (value, digits) => (value == null ? null : Number(value.toFixed(digits)))

/** A quote's change in percent as screens show it, so that 0.00% has no direction. An implied price has none. */
export const shownChangePct = (quote) => (quote?.priceIsImplied ? null : rounded(quote?.changePct, 2))

/** Outside regular hours a quote's change is that of a finished day, which this names: "Mar 9". Otherwise null. */
export const closedDayOf = (quote) =>
  shownChangePct(quote) === null || quote.session === 'regular'
    ? null
    : formatMarketDate(pricedAtOf(Date.parse(quote.time)), 'MMM d')

const dateWords = (quote) => (closedDayOf(quote) ? ` on ${closedDayOf(quote)}` : '')

/** What QuoteChange shows, for a screen reader. */
export const describeChange = (quote) =>
  quote?.priceIsImplied ? 'implied price' : formatSignedPercent(shownChangePct(quote)) + dateWords(quote)

const SESSION_NAMES = { pre: 'Pre-market', post: 'After hours' }

/** "Pre-market 101.20", or null without such a price. */
export const extendedPriceOf = (quote) =>
  quote?.extPrice != null && quote.session !== 'regular'
    ? `${SESSION_NAMES[quote.session]} ${formatPrice(quote.extPrice)}`
    : null

// An amount and its percent give the price that they are of. Under a dollar, that trades in hundredths of a cent.
const digitsFor = (amount, percent) => (Math.abs(amount * 100) < Math.abs(percent) ? 4 : 2)

/** A move, as an amount, a percent or both, with an arrow so that colour is not the only cue. `after` follows it. */
export function Change({
  amount,
  percent,
  digits = digitsFor(amount, percent),
  after = '',
  variant = 'cellStrong',
  ...props
}) {
  const tone = toneOfChange(rounded(amount, digits) || rounded(percent, 2))
  const parts = [
    amount != null && formatSigned(amount, digits),
    percent != null && formatSignedPercent(percent),
  ].filter(Boolean)
  const text = parts.length === 2 ? `${parts[0]} (${parts[1]})` : (parts[0] ?? MISSING)
  return (
    <Text variant={variant} tone={tone} {...props}>
      {ARROWS[tone] + text + after}
    </Text>
  )
}

/** A quote's change where no other words date it, or "Implied" in its place. */
export function QuoteChange({ quote, ...props }) {
  if (quote?.priceIsImplied) {
    return (
      <Text tone="muted" {...props}>
        Implied
      </Text>
    )
  }
  return <Change percent={shownChangePct(quote)} after={dateWords(quote)} {...props} />
}
