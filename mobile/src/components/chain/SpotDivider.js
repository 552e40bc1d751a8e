import { memo } from 'react'
import { View } from 'react-native'
import { Text } from '@/src/components/common/Text'
import { useStyles } from '@/src/hooks/useStyles'
import { formatPrice } from '@/src/utils/format'
import { ROW_HEIGHT } from './tableLayout'

const HEIGHT = 14

/** Drawn over the line above row `index`. It takes no room, so that no row moves when the spot crosses a strike. */
export const SpotDivider = memo(function SpotDivider({ name, price, index, rowCount, mirrored }) {
  const styles = useStyles(dividerStyles)
  const top = Math.max(0, Math.min(index * ROW_HEIGHT - HEIGHT / 2, rowCount * ROW_HEIGHT - HEIGHT))
  return (
    <View testID="spot-divider" style={[styles.divider, { top }]}>
      {mirrored && <View style={styles.line} />}
      <Text variant="badge" tone="onPrimary" allowFontScaling={false} style={styles.price}>
        {`${name} ${formatPrice(price)}`}
      </Text>
      <View style={styles.line} />
    </View>
  )
})

const dividerStyles = ({ colors }) => ({
  divider: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  line: { flex: 1, height: 1.5, backgroundColor: colors.primary },
  price: {
    paddingHorizontal: 6,
    fontSize: 10,
    lineHeight: HEIGHT,
    borderRadius: HEIGHT / 2,
    overflow: 'hidden',
    backgroundColor: colors.primary,
  },
})
