import { memo } from 'react'
import { View } from 'react-native'
import { SPACE } from '@/src/config/theme'
import { useStyles } from '@/src/hooks/useStyles'
import { cardSurface } from './Card'
import { Text } from './Text'

export const StatTile = memo(function StatTile({ label, value, detail, tone, testID }) {
  const styles = useStyles(tileStyles)
  return (
    <View style={styles.tile} accessible>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <Text variant="figure" tone={tone} testID={testID}>
        {value}
      </Text>
      {detail && (
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      )}
    </View>
  )
})

/** Lays tiles out two to a row. */
export function StatGrid({ children }) {
  return <View style={useStyles(tileStyles).grid}>{children}</View>
}

const tileStyles = ({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.gap },
  tile: { ...cardSurface(colors), flexGrow: 1, flexBasis: '40%', gap: 2 },
})
