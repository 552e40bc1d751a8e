import { useEffect, useState } from 'react'
import { AccessibilityInfo, View } from 'react-native'
import Animated from 'react-native-reanimated'
import { Text } from '@/src/components/common/Text'
import { useStyles } from '@/src/hooks/useStyles'
import { priceMoves } from './rowViews'
import { CELL_PADDING, ROW_HEIGHT } from './tableLayout'
import { Track } from './Track'

const FLASH_MS = 1200
const FADE = {
  opacity: 0,
  animationName: { '0%': { opacity: 1 }, '30%': { opacity: 1 }, '100%': { opacity: 0 } },
  animationDuration: FLASH_MS,
}
const NONE = []

// Reanimated's hook of this name reads the setting only at launch.
function useReducedMotion() {
  const [reduced, setReduced] = useState(false)
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setReduced)
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced)
    return () => subscription?.remove()
  }, [])
  return reduced
}

function inView(moves, { scroll, layout }) {
  const { first } = scroll.position.get()
  return moves.filter(({ column }) => column >= first && column < first + layout.visible)
}

function Tints({ moves, type, left, frame }) {
  const styles = useStyles(flashStyles)
  const { columnWidth } = frame.layout
  const tint = ({ index, column, up }) => (
    <Text
      key={`${index} ${column}`}
      testID={up ? 'flash-up' : 'flash-down'}
      tone={up ? 'call' : 'put'}
      allowFontScaling={false}
      style={[
        up ? styles.up : styles.down,
        {
          top: index * ROW_HEIGHT + 4,
          width: columnWidth - 2,
          [left ? 'right' : 'left']: column * columnWidth + 1,
        },
      ]}
    >
      {up ? '▲' : '▼'}
    </Text>
  )
  return (
    <View style={styles.side}>
      <Track left={left} frame={frame}>
        {moves.filter((move) => move.type === type).map(tint)}
      </Track>
    </View>
  )
}

/**
 * Tints the prices that a refresh moved in the rows `onScreen`, then fades. It is one layer over the rows, so that a
 * refresh starts one animation, and a row that is reused for another strike does not flash.
 */
export function Flashes({ viewOf, strikes, onScreen, frame }) {
  const styles = useStyles(flashStyles)
  const reducedMotion = useReducedMotion()
  const [shown, setShown] = useState({ viewOf, frame, moves: NONE, count: 0 })
  if (shown.viewOf !== viewOf) {
    const comparable = shown.frame.columns === frame.columns && shown.frame.sides === frame.sides
    const moves =
      comparable && !reducedMotion ? inView(priceMoves(shown.viewOf, viewOf, strikes, onScreen), frame) : NONE
    setShown({ viewOf, frame, moves, count: shown.count + 1 })
  }
  const { moves, count } = shown
  useEffect(() => {
    if (moves.length === 0) return
    const timer = setTimeout(() => setShown((last) => ({ ...last, moves: NONE })), FLASH_MS)
    return () => clearTimeout(timer)
  }, [moves])
  if (moves.length === 0) return null

  const [left, right] = frame.sides
  return (
    <Animated.View key={count} aria-hidden style={[styles.layer, FADE]}>
      {left && <Tints moves={moves} type={left} left frame={frame} />}
      <View style={{ width: frame.layout.strikeWidth }} />
      <Tints moves={moves} type={right} frame={frame} />
    </Animated.View>
  )
}

const SEE_THROUGH = '1F'
const tint = {
  position: 'absolute',
  height: ROW_HEIGHT - 13,
  borderRadius: 4,
  paddingRight: CELL_PADDING - 1,
  fontSize: 7,
  lineHeight: 11,
  textAlign: 'right',
}

const flashStyles = ({ colors }) => ({
  layer: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    pointerEvents: 'none',
  },
  side: { flex: 1, overflow: 'hidden' },
  up: { ...tint, backgroundColor: colors.call + SEE_THROUGH },
  down: { ...tint, backgroundColor: colors.put + SEE_THROUGH },
})
