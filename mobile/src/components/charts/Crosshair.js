import { memo } from 'react'
import { View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { RADIUS } from '@/src/config/theme'
import { useStore } from '@/src/hooks/useStore'
import { useStyles } from '@/src/hooks/useStyles'
import { Text, TIGHT } from '@/src/components/common/Text'
import { useHeldIndex } from './PlotSurface'
import { contains, spanOf } from './viewport'

const CLEARANCE = 10

function Line({ held, live, band, frame: { window, width, height } }) {
  const styles = useStyles(crosshairStyles)
  const position = useAnimatedStyle(() => {
    const shown = live.get() ?? window
    const value = held.get()
    return {
      opacity: value !== null && contains(shown, value) ? 1 : 0,
      transform: [{ translateX: (((value ?? shown.from) - shown.from) / spanOf(shown)) * width }],
    }
  })
  return (
    <Animated.View style={[styles.cursor, { height }, position]}>
      {band > 0 && <View style={[styles.band, { width: band, left: -band / 2 }]} />}
      <View style={band > 0 ? styles.faintLine : styles.line} />
    </Animated.View>
  )
}

/** The crosshair's line, in a `band` of that width. It goes behind the drawing, so that it hides no thin bar. */
export function CursorLine({ cursor, snaps, ...props }) {
  const isHeld = useStore(cursor.store, (value) => value !== null && snaps.includes(value))
  return isHeld && <Line held={cursor.held} {...props} />
}

/** Beside the crosshair, on the side with more room, and never past the edge. */
export function tooltipLeft(x, width, boxWidth, clearance = CLEARANCE) {
  const beside = x > boxWidth / 2 ? x - clearance - width : x + clearance
  return Math.max(0, Math.min(beside, boxWidth - width))
}

/** The tooltip of the value under the crosshair, or what `render(index)` gives. Only this renders as it moves. */
export function Tooltip({ cursor, snaps, frame, tooltipWidth, tooltipAt, render }) {
  const styles = useStyles(crosshairStyles)
  const index = useHeldIndex(cursor, snaps)
  if (index < 0 || !contains(frame.window, snaps[index])) return null
  if (render) return render(index)

  const { title, rows } = tooltipAt(index)
  const boxWidth = frame.width + frame.axisWidth
  const width = Math.min(tooltipWidth, boxWidth)
  const left = tooltipLeft(frame.x(snaps[index]), width, boxWidth)
  return (
    <View testID="chart-tooltip" style={[styles.tooltip, { left, width }]}>
      <Text variant="cellStrong" {...TIGHT}>
        {title}
      </Text>
      {rows.map((row, place) => (
        <TooltipRow key={place} {...row} />
      ))}
    </View>
  )
}

const TooltipRow = memo(function TooltipRow({ label, value, tone }) {
  const styles = useStyles(crosshairStyles)
  return (
    <View style={styles.row}>
      <Text variant="caption" tone="muted" {...TIGHT}>
        {label}
      </Text>
      <Text variant="cellStrong" tone={tone} style={styles.value} {...TIGHT}>
        {value}
      </Text>
    </View>
  )
})

const crosshairStyles = ({ colors }) => ({
  cursor: { position: 'absolute', pointerEvents: 'none' },
  band: { position: 'absolute', height: '100%', backgroundColor: colors.cursor },
  line: { flex: 1, left: -0.5, width: 1, backgroundColor: colors.text },
  // Over a bar, a dark line would pass for more of it.
  faintLine: { flex: 1, left: -0.25, width: 0.5, backgroundColor: colors.control },
  tooltip: {
    position: 'absolute',
    top: 0,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.control,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  row: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between', gap: 6 },
  value: { flexShrink: 0 },
})
