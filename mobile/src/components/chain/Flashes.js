import { Fragment, useEffect, useState } from 'react'
import { AccessibilityInfo, StyleSheet } from 'react-native'
import Animated, { css } from 'react-native-reanimated'
import Svg, { Path } from 'react-native-svg'
import { barPath, px } from '@/src/components/charts/paths'
import { useTheme } from '@/src/context/ThemeContext'
import { useStore } from '@/src/hooks/useStore'
import { priceMoves } from './rowViews'
import { CELL_PADDING, ROW_HEIGHT } from './tableLayout'

const FLASH_MS = 1200
const FADE = {
  opacity: 0,
  animationName: css.keyframes({ '0%': { opacity: 1 }, '30%': { opacity: 1 }, '100%': { opacity: 0 } }),
  animationDuration: FLASH_MS,
}
const TINT_HEIGHT = ROW_HEIGHT - 13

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

/** A tint and an arrow for each move in the columns from `first`, as paths whose top is the row `top`. */
function shapesOf(moves, { sides, layout }, first, top) {
  const { columnWidth, sideWidth, strikeWidth, visible } = layout
  const shapes = { up: { tints: '', arrows: '' }, down: { tints: '', arrows: '' } }
  const rightStart = strikeWidth + (sides[0] ? sideWidth : 0)
  for (const { index, type, column, up } of moves) {
    const place = column - first
    if (place < 0 || place >= visible) continue
    const left = type === sides[0] ? sideWidth - (place + 1) * columnWidth : rightStart + place * columnWidth
    const y = (index - top) * ROW_HEIGHT + 4
    const x = px(left + columnWidth - CELL_PADDING)
    const shape = up ? shapes.up : shapes.down
    shape.tints += barPath(left + 1, columnWidth - 2, y + TINT_HEIGHT, y)
    shape.arrows += up ? `M${x} ${y + 7}h-6l3 -5z` : `M${x} ${y + 2}h-6l3 5z`
  }
  return Object.entries(shapes).filter(([, { tints }]) => tints)
}

/**
 * Tints the prices that a refresh moved in the rows `onScreen`, then fades. It is one drawing over the rows, so that
 * a refresh starts one animation, and a row that is reused for another strike does not flash.
 */
export function Flashes({ viewOf, strikes, onScreen, frame }) {
  const { colors } = useTheme()
  const reducedMotion = useReducedMotion()
  const first = useStore(frame.scroll.position, (position) => position.first)
  const [shown, setShown] = useState({ viewOf, frame, flash: null, count: 0 })
  if (shown.viewOf !== viewOf) {
    const moves =
      shown.frame === frame && !reducedMotion ? priceMoves(shown.viewOf, viewOf, strikes, onScreen) : []
    const shapes = shapesOf(moves, frame, first, onScreen.first)
    const flash = shapes.length > 0 ? { shapes, first, rows: onScreen } : null
    setShown({ viewOf, frame, flash, count: shown.count + 1 })
  } else if (shown.frame !== frame) setShown({ ...shown, frame, flash: null })

  const { flash, count } = shown
  useEffect(() => {
    if (!flash) return
    const timer = setTimeout(() => setShown((last) => ({ ...last, flash: null })), FLASH_MS)
    return () => clearTimeout(timer)
  }, [flash])
  // The drawing does not follow a sideways scroll.
  if (flash?.first !== first) return null

  const { shapes, rows } = flash
  return (
    <Animated.View key={count} aria-hidden style={[styles.layer, { top: rows.first * ROW_HEIGHT }, FADE]}>
      <Svg width="100%" height={(rows.end - rows.first) * ROW_HEIGHT}>
        {shapes.map(([way, { tints, arrows }]) => {
          const fill = way === 'up' ? colors.call : colors.put
          return (
            <Fragment key={way}>
              <Path d={tints} fill={fill} fillOpacity={0.12} />
              <Path testID={`flash-${way}`} d={arrows} fill={fill} />
            </Fragment>
          )
        })}
      </Svg>
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
})
