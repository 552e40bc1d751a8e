import { putCallRatio } from '@ovc/shared'
import { View } from 'react-native'
import { cardSurface } from '@/src/components/common/Card'
import { StatGrid, StatTile } from '@/src/components/common/StatTile'
import { Text } from '@/src/components/common/Text'
import { useStyles } from '@/src/hooks/useStyles'
import { formatCompact, formatCount, formatNumber, formatPercent, formatStrike } from '@/src/utils/format'
import { formatDate } from '@/src/utils/formatDates'

// "—" would say that the series has no such figure.
const WAITING = '…'

export const maxPainText = (columns) => (columns ? formatStrike(columns.pain?.strike) : WAITING)

function distanceFromSpot({ pain, spot }) {
  if (!pain) return 'No open interest'
  if (spot == null) return 'No spot price'
  const percent = (pain.strike / spot - 1) * 100
  return percent === 0
    ? 'At the spot'
    : `${formatPercent(Math.abs(percent))} ${percent > 0 ? 'above' : 'below'} spot`
}

function painBasis({ pain, strikes }, { oiDate }) {
  const firm = !pain || pain.zone.low === pain.zone.high
  const zone = firm ? '' : `Zone ${formatStrike(pain.zone.low)}–${formatStrike(pain.zone.high)} · `
  return `${zone}${formatCount(strikes.length, 'strike')}\nOI of ${formatDate(oiDate)}`
}

function MaxPainTile({ chain, columns }) {
  const styles = useStyles(tileStyles)
  return (
    <View style={styles.tile} accessible>
      <View>
        <Text variant="label" tone="muted">
          Max pain
        </Text>
        <Text variant="display" tone="warning" testID="max-pain-value">
          {maxPainText(columns)}
        </Text>
      </View>
      <View style={styles.context}>
        <Text variant="cellStrong" style={styles.right}>
          {columns && distanceFromSpot(columns)}
        </Text>
        <Text variant="caption" tone="muted" style={styles.right}>
          {columns && painBasis(columns, chain)}
        </Text>
      </View>
    </View>
  )
}

const largest = (peak) => ({
  value: formatStrike(peak?.strike),
  detail: peak ? `${formatCompact(peak.count)} contracts` : 'None open',
})
const ratio = (puts, calls) => ({ value: formatNumber(putCallRatio(puts, calls), 2) })

const TILES = [
  { label: 'Call volume', tone: 'call', of: ({ totals }) => ({ value: formatCompact(totals.callVolume) }) },
  { label: 'Put volume', tone: 'put', of: ({ totals }) => ({ value: formatCompact(totals.putVolume) }) },
  { label: 'Call OI', tone: 'call', of: ({ totals }) => ({ value: formatCompact(totals.totalCallOI) }) },
  { label: 'Put OI', tone: 'put', of: ({ totals }) => ({ value: formatCompact(totals.totalPutOI) }) },
  { label: 'Put/call volume', of: ({ totals }) => ratio(totals.putVolume, totals.callVolume) },
  { label: 'Put/call OI', of: ({ totals }) => ratio(totals.totalPutOI, totals.totalCallOI) },
  { label: 'Largest call OI', waiting: WAITING, of: ({ largestCallOI }) => largest(largestCallOI) },
  { label: 'Largest put OI', waiting: WAITING, of: ({ largestPutOI }) => largest(largestPutOI) },
]

/** Without `columns` the tiles keep their places and wait, so that the page does not jump. */
export function SeriesTiles({ chain, columns }) {
  return (
    <>
      <MaxPainTile chain={chain} columns={columns} />
      <StatGrid>
        {TILES.map(({ label, tone, waiting, of }) => (
          <StatTile
            key={label}
            label={label}
            tone={tone}
            {...(columns ? of(columns) : { value: WAITING, detail: waiting })}
          />
        ))}
      </StatGrid>
    </>
  )
}

const tileStyles = ({ colors }) => ({
  tile: { ...cardSurface(colors), flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 76 },
  context: { flex: 1 },
  right: { textAlign: 'right' },
})
