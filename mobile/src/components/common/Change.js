import { formatSigned, formatSignedPercent, MISSING } from '@/src/utils/format'
import { Text, toneOfChange } from './Text'

const ARROWS = { call: '▲ ', put: '▼ ', muted: '' }

/** A move, as an amount, a percent or both, with an arrow so that colour is not the only cue. */
export function Change({ amount, percent, digits, variant = 'cellStrong', ...props }) {
  const tone = toneOfChange(amount ?? percent)
  const parts = [
    amount != null && formatSigned(amount, digits),
    percent != null && formatSignedPercent(percent),
  ].filter(Boolean)
  const text = parts.length === 2 ? `${parts[0]} (${parts[1]})` : (parts[0] ?? MISSING)
  return (
    <Text variant={variant} tone={tone} {...props}>
      {ARROWS[tone] + text}
    </Text>
  )
}
