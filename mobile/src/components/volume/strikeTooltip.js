import { Button } from '@/src/components/common/Button'
import { formatNumber, formatStrike } from '@/src/utils/format'

const BUTTON = { marginHorizontal: -10, marginBottom: -6, paddingHorizontal: 4 }

const figuresAt = ({ volume, oi, pain }, index) => [
  { label: 'Call volume', value: formatNumber(volume.calls[index]), tone: 'call' },
  { label: 'Put volume', value: formatNumber(volume.puts[index]), tone: 'put' },
  { label: 'Call OI', value: formatNumber(oi.calls[index]), tone: 'call' },
  { label: 'Put OI', value: formatNumber(oi.puts[index]), tone: 'put' },
  { label: 'Max pain', value: formatStrike(pain?.strike), tone: 'warning' },
]

export const strikeTooltip = (columns, onOpenChain) => (index) => ({
  title: `Strike ${formatStrike(columns.strikes[index])}`,
  rows: figuresAt(columns, index),
  footer: (
    <Button
      kind="plain"
      label="Open in chain"
      style={BUTTON}
      onPress={() => onOpenChain(columns.strikes[index])}
    />
  ),
})
