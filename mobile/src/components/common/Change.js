import { formatSigned, formatSignedPercent, MISSING } from '@/src/utils/format'
import { dateWords, rounded, shownChangePct } from '@/src/utils/formatQuote'
import { Text, toneOfChange } from './Text'

const ARROWS = { call: '▲ ', put: '▼ ', muted: '' }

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
