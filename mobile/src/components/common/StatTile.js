import { memo } from 'react'
import { View } from 'react-native'
import { SPACE } from '@/src/config/theme'
import { useStyles } from '@/src/hooks/useStyles'
import { cardSurface } from './Card'
import { Text } from './Text'
import { Touchable } from './Touchable'

export const StatTile = memo(function StatTile({ label, value, detail, tone, testID, onPress }) {
  const styles = useStyles(tileStyles)
  const Frame = onPress ? Touchable : View
  return (
    <Frame style={styles.tile} accessible {...(onPress && { onPress })}>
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
    </Frame>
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
