import { useImperativeHandle, useMemo, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import { scheduleOnUI } from 'react-native-worklets'
import { useLatest } from '@/src/hooks/useLatest'
import { MovingAxes, ValueAxis } from './Axes'
import { Crosshair } from './Crosshair'
import { Layer } from './Layer'
import { plotActions, plotGestures } from './plotGestures'
import { PlotSurface } from './PlotSurface'
import { useCursor } from './useCursor'
import { useMouse } from './useMouse'
import { useViewport } from './useViewport'
import { centredOn, contains, keepInside, spanOf } from './viewport'

const SCROLL_MS = 450

/**
 * Axes, gestures and a crosshair around SVG `children` drawn for a `plotFrame`.
 *
 * - `snaps` are the sorted x values that the crosshair stops at; `onTap` gets an index of them.
 * - `tooltipAt(index)` gives `{ title, rows: [{ label, value, tone? }], footer? }`, which a screen reader hears too.
 * - With `limits` (`{ from, to, minSpan }`) it pans and zooms: `onWindowChange` gets the window to draw next,
 *   or null on a double tap.
 * - `overlay` is laid over the plot and does not move. `ref.scrollTo(value)` glides there.
 */
export function Plot({
  frame,
  xTicks,
  yTicks,
  snaps,
  limits,
  onWindowChange,
  onTap,
  label,
  tooltipAt,
  tooltipWidth = 150,
  overlay,
  children,
  testID = 'plot',
  ref,
}) {
  const movable = Boolean(limits)
  const surface = useRef(null)
  const cursor = useCursor()
  const { motion, redrawCount } = useViewport({ frame, limits, snaps, onWindowChange })
  const actions = useMemo(() => plotActions(motion, cursor), [motion, cursor])
  useMouse(surface, { motion, actions, movable })

  const tapped = useLatest((value) => value !== null && onTap?.(snaps.indexOf(value)))
  const recentre = useLatest(() => onWindowChange(null))
  const gesture = useMemo(
    () => plotGestures({ motion, actions, movable, onTap: tapped, onDoubleTap: recentre, testID }),
    [motion, actions, movable, tapped, recentre, testID],
  )

  const around = (value) => keepInside(centredOn(value, spanOf(frame.window)), limits, frame.window)
  useImperativeHandle(ref, () => ({
    scrollTo: (value) => scheduleOnUI(motion.glide, around(value), SCROLL_MS),
  }))

  function stepTo(value) {
    if (movable && !contains(frame.window, value)) onWindowChange(around(value))
    cursor.set(value)
  }

  return (
    <View style={styles.box}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <PlotSurface
          ref={surface}
          testID={testID}
          cursor={cursor}
          snaps={snaps}
          window={frame.window}
          label={label}
          tooltipAt={tooltipAt}
          onStep={stepTo}
          style={[styles.surface, { marginRight: frame.axisWidth }]}
        >
          {/* A new layer for each redraw of a gesture, so that its drawing and its transform change in one frame. */}
          <Layer key={redrawCount} frame={frame} live={motion.live}>
            <MovingAxes frame={frame} xTicks={xTicks} yTicks={yTicks} />
            {children}
          </Layer>
        </PlotSurface>
      </GestureDetector>
      <ValueAxis width={frame.axisWidth} height={frame.height} ticks={yTicks} />
      {overlay}
      <Crosshair
        cursor={cursor}
        snaps={snaps}
        frame={frame}
        tooltipWidth={tooltipWidth}
        tooltipAt={tooltipAt}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  box: { flex: 1 },
  surface: { flex: 1, overflow: 'hidden' },
})
