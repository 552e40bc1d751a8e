import { memo } from 'react'
import { View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { RADIUS } from '@/src/config/theme'
import { useStyles } from '@/src/hooks/useStyles'
import { Text, TIGHT } from '@/src/components/common/Text'
import { useHeldIndex } from './PlotSurface'
import { contains, spanOf } from './viewport'

const CLEARANCE = 10

function Line({ held, frame: { window, width, height } }) {
  const styles = useStyles(crosshairStyles)
  const position = useAnimatedStyle(() => ({
    transform: [{ translateX: (((held.get() ?? window.from) - window.from) / spanOf(window)) * width }],
  }))
  return <Animated.View style={[styles.line, { height }, position]} />
}

/** Beside the crosshair, on the side with more room, and never past the chart's edge. */
function tooltipLeft(x, width, boxWidth) {
  const beside = x > boxWidth / 2 ? x - CLEARANCE - width : x + CLEARANCE
  return Math.max(0, Math.min(beside, boxWidth - width))
}

/** The line and its tooltip. They alone render when the cursor moves. */
export function Crosshair({ cursor, snaps, frame, tooltipWidth, tooltipAt }) {
  const styles = useStyles(crosshairStyles)
  const index = useHeldIndex(cursor, snaps)
  if (index < 0 || !contains(frame.window, snaps[index])) return null

  const { title, rows, footer } = tooltipAt(index)
  const boxWidth = frame.width + frame.axisWidth
  const width = Math.min(tooltipWidth, boxWidth)
  const left = tooltipLeft(frame.x(snaps[index]), width, boxWidth)
  return (
    <>
      <Line held={cursor.held} frame={frame} />
      <View testID="chart-tooltip" style={[styles.tooltip, { left, width }]}>
        <View style={styles.words}>
          <Text variant="cellStrong" {...TIGHT}>
            {title}
          </Text>
          {rows.map((row, place) => (
            <TooltipRow key={place} {...row} />
          ))}
        </View>
        {footer}
      </View>
    </>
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
  line: { position: 'absolute', left: -0.5, width: 1, backgroundColor: colors.text, pointerEvents: 'none' },
  tooltip: {
    position: 'absolute',
    top: 0,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.control,
    backgroundColor: colors.card,
    pointerEvents: 'box-none',
  },
  // Touches pass through the figures to the plot under them.
  words: { pointerEvents: 'none' },
  row: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between', gap: 6 },
  value: { flexShrink: 0 },
})
