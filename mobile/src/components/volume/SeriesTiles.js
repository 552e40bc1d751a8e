import { memo } from 'react'
import { View } from 'react-native'
import { cardSurface } from '@/src/components/common/Card'
import { StatGrid, StatTile } from '@/src/components/common/StatTile'
import { Text } from '@/src/components/common/Text'
import { useSelectedChain } from '@/src/components/expiry/SelectedChain'
import { useStyles } from '@/src/hooks/useStyles'
import { seriesFigures } from './seriesFigures'

// "—" would say that the series has no such figure.
const WAITING = '…'

const TILES = [
  { label: 'Call volume', name: 'callVolume', tone: 'call' },
  { label: 'Put volume', name: 'putVolume', tone: 'put' },
  { label: 'Call OI', name: 'callOI', tone: 'call' },
  { label: 'Put OI', name: 'putOI', tone: 'put' },
  { label: 'Put/call volume', name: 'volumeRatio' },
  { label: 'Put/call OI', name: 'oiRatio' },
  { label: 'Largest call OI', name: 'largestCallStrike', detail: 'largestCallCount' },
  { label: 'Largest put OI', name: 'largestPutStrike', detail: 'largestPutCount' },
]

/** The bare words of one figure of the selected series. A step renders these, and none of the frames around them. */
export function Figure({ name }) {
  const { data: chain } = useSelectedChain()
  return chain ? seriesFigures(chain)[name] : WAITING
}

export const SeriesTiles = memo(function SeriesTiles() {
  const styles = useStyles(tileStyles)
  return (
    <>
      <View style={styles.maxPain} accessible>
        <View>
          <Text variant="label" tone="muted">
            Max pain
          </Text>
          <Text variant="display" tone="warning" testID="max-pain-value">
            <Figure name="maxPain" />
          </Text>
        </View>
        <View style={styles.context}>
          <Text variant="cellStrong" style={styles.right}>
            <Figure name="painDistance" />
          </Text>
          <Text variant="caption" tone="muted" style={styles.right}>
            <Figure name="painZone" />
          </Text>
          <Text variant="caption" tone="muted" style={styles.right}>
            <Figure name="oiDate" />
          </Text>
        </View>
      </View>
      <StatGrid>
        {TILES.map(({ label, name, tone, detail }) => (
          <StatTile
            key={name}
            testID={`${name}-value`}
            label={label}
            tone={tone}
            value={<Figure name={name} />}
            detail={detail && <Figure name={detail} />}
          />
        ))}
      </StatGrid>
    </>
  )
})

const tileStyles = ({ colors }) => ({
  maxPain: { ...cardSurface(colors), flexDirection: 'row', alignItems: 'center', gap: 12 },
  context: { flex: 1 },
  right: { textAlign: 'right' },
})
