import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated from 'react-native-reanimated'
import { Text } from '@/src/components/common/Text'
import { useStyles } from '@/src/hooks/useStyles'
import { CELL_PADDING } from './tableLayout'

const FLASH_MS = 1200
const FADE = {
  opacity: 0,
  animationName: { '0%': { opacity: 1 }, '40%': { opacity: 1 }, '100%': { opacity: 0 } },
  animationDuration: FLASH_MS,
}

/** Tints the prices of one side that moved, once, from when it is mounted. */
export function Flash({ moves, left, columnWidth }) {
  const styles = useStyles(flashStyles)
  const [over, setOver] = useState(false)
  useEffect(() => {
    const timer = setTimeout(() => setOver(true), FLASH_MS)
    return () => clearTimeout(timer)
  }, [])
  if (over) return null

  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, FADE]}>
      {moves.map(({ column, up }) => (
        <View
          key={column}
          testID={up ? 'flash-up' : 'flash-down'}
          style={[
            up ? styles.up : styles.down,
            { width: columnWidth - 2, [left ? 'right' : 'left']: column * columnWidth + 1 },
          ]}
        >
          <Text tone={up ? 'call' : 'put'} allowFontScaling={false} style={styles.arrow}>
            {up ? '▲' : '▼'}
          </Text>
        </View>
      ))}
    </Animated.View>
  )
}

const tint = {
  position: 'absolute',
  top: 2,
  bottom: 2,
  alignItems: 'flex-end',
  borderRadius: 4,
  borderWidth: 1,
}

const flashStyles = ({ colors }) => ({
  up: { ...tint, backgroundColor: colors.callSoft, borderColor: colors.call },
  down: { ...tint, backgroundColor: colors.putSoft, borderColor: colors.put },
  arrow: { paddingRight: CELL_PADDING - 2, fontSize: 7, lineHeight: 12 },
})
