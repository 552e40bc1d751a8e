import { createContext, memo, use, useImperativeHandle, useMemo, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import { useSharedValue } from 'react-native-reanimated'
import { scheduleOnUI } from 'react-native-worklets'
import { SELF_CONTAINED } from '@/src/components/common/containment'
import { useLatest } from '@/src/hooks/useLatest'
import { createStore } from '@/src/utils/createStore'
import { hasSameFields } from '@/src/utils/hasSameFields'
import { MovingAxes, ValueAxis, ValueLabels } from './Axes'
import { CursorLine, Tooltip } from './Crosshair'
import { Drawing, Layer } from './Layer'
import { plotActions, plotGestures } from './plotGestures'
import { PlotSurface } from './PlotSurface'
import { useMouse } from './useMouse'
import { useViewport } from './useViewport'
import { centredOn, contains, keepInside, spanOf } from './viewport'

const SCROLL_MS = 450
const EDGE_SHARE = 0.04

/**
 * The x value under the crosshair, or null. The crosshair follows `held` on the UI thread; `store` mirrors it for
 * the tooltip, and changes only when the snapped value does.
 */
function useCursor() {
  const held = useSharedValue(null)
  return useMemo(() => {
    const store = createStore(null)
    function set(value) {
      held.set(value)
      store.set(value)
    }
    return { held, store, set }
  }, [held])
}

// What changes with each drawing comes by context, so that the gestures and the animated view around it do not render.
const PartsContext = createContext(null)
const Part = ({ name }) => use(PartsContext)[name]
const LayerDrawing = ({ drawnFor }) => <Drawing {...use(PartsContext).drawing} drawnFor={drawnFor} />
const Surface = (props) => <PlotSurface {...use(PartsContext).surface} {...props} />

// Only a new layer reads `firstWindow`.
const isSameShell = (before, after) => hasSameFields(after, before, 'firstWindow')

const Shell = memo(function Shell({ gesture, surface, testID, axisWidth, redrawCount, ...layer }) {
  return (
    <View style={styles.box}>
      <Part name="behind" />
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Surface ref={surface} testID={testID} style={[styles.surface, { marginRight: axisWidth }]}>
          {/* A new layer for each redraw of a gesture, so that its drawing and its transform change in one frame. */}
          <Layer key={redrawCount} {...layer}>
            {(drawnFor) => <LayerDrawing drawnFor={drawnFor} />}
          </Layer>
        </Surface>
      </GestureDetector>
      <ValueAxis width={axisWidth} height={layer.height}>
        <Part name="values" />
      </ValueAxis>
      <View style={styles.overlay}>
        <Part name="overlay" />
      </View>
      <Part name="tooltip" />
    </View>
  )
}, isSameShell)

/**
 * Axes, gestures and a crosshair around SVG `children` drawn for a `plotFrame`.
 *
 * - `snaps` are the sorted x values that the crosshair stops at; `onTap` gets an index of them.
 * - `tooltipAt(index)` gives `{ title, rows: [{ label, value, tone? }] }`, which a screen reader hears too.
 * - With `limits` (`{ from, to, minSpan }`) it pans and zooms: `onWindowChange` gets the window to draw next,
 *   or null on a double tap.
 *   `live` is a shared value for following the window during a gesture.
 * - With `bars` (see `barAtPoint`) the crosshair goes to the bar under the finger rather than the nearest value.
 * - With `onChoose` a tap opens the tooltip too. It gets the value tapped or held, or null once that is closed.
 * - `renderTooltip(index)` replaces the tooltip, and `band` is the width of a tint behind the crosshair.
 * - `overlay` is laid over the plot and does not move.
 * - `ref.scrollTo(value)` glides there, `ref.show(value)` opens its tooltip in view, and `ref.hide()` closes it.
 */
export function Plot({
  frame,
  xTicks,
  yTicks,
  axisInset = 1,
  snaps,
  limits,
  onWindowChange,
  live,
  bars,
  onTap,
  onChoose,
  label,
  tooltipAt,
  tooltipWidth = 150,
  renderTooltip,
  band,
  overlay,
  children,
  testID = 'plot',
  ref,
}) {
  const movable = Boolean(limits)
  const surface = useRef(null)
  const cursor = useCursor()
  const { motion, redrawCount } = useViewport({
    frame,
    limits,
    snaps,
    bars,
    sharedLive: live,
    onWindowChange,
  })
  const actions = useMemo(() => plotActions(motion, cursor), [motion, cursor])
  useMouse(surface, { motion, actions, movable })

  const tapped = useLatest((value) => value !== null && onTap?.(snaps.indexOf(value)))
  const chooses = Boolean(onChoose)
  const chosen = useLatest(onChoose)
  function hide() {
    cursor.set(null)
    onChoose?.(null)
  }
  const recentre = useLatest(() => {
    hide()
    onWindowChange(null)
  })
  const gesture = useMemo(() => {
    const handlers = { onTap: tapped, onChoose: chosen, onDoubleTap: recentre }
    return plotGestures({ motion, actions, movable, chooses, testID, ...handlers })
  }, [motion, actions, movable, chooses, tapped, chosen, recentre, testID])

  const around = (value) => keepInside(centredOn(value, spanOf(frame.window)), limits, frame.window)
  const scrollTo = (value) => scheduleOnUI(motion.glide, around(value), SCROLL_MS)
  function show(value, { glides = true } = {}) {
    const share = frame.x(value) / frame.width
    const isClear = share > EDGE_SHARE && share < 1 - EDGE_SHARE
    if (!isClear && glides) scrollTo(value)
    else if (!isClear) onWindowChange(around(value))
    cursor.set(value)
  }
  useImperativeHandle(ref, () => ({ scrollTo, show, hide }))

  function stepTo(value) {
    if (movable && !contains(frame.window, value)) onWindowChange(around(value))
    cursor.set(value)
    onChoose?.(value)
  }

  const parts = {
    behind: <CursorLine cursor={cursor} snaps={snaps} live={motion.live} band={band} frame={frame} />,
    drawing: {
      window: frame.window,
      children: (
        <>
          <MovingAxes frame={frame} xTicks={xTicks} yTicks={yTicks} />
          {children}
        </>
      ),
    },
    values: <ValueLabels x={frame.axisWidth - axisInset} ticks={yTicks} />,
    overlay,
    tooltip: <Tooltip {...{ cursor, snaps, frame, tooltipWidth, tooltipAt }} render={renderTooltip} />,
    surface: { cursor, snaps, window: frame.window, label, tooltipAt, onStep: stepTo, onTap },
  }
  const { window, width, height, margin, axisWidth } = frame
  return (
    <PartsContext value={parts}>
      <Shell
        {...{ gesture, surface, testID, axisWidth, redrawCount, width, height, margin }}
        firstWindow={window}
        live={motion.live}
      />
    </PartsContext>
  )
}

const styles = StyleSheet.create({
  box: { flex: 1 },
  surface: { flex: 1, overflow: 'hidden' },
  overlay: { ...SELF_CONTAINED, inset: 0, pointerEvents: 'box-none' },
})
