import { lowerBound } from '@ovc/shared'
import { memo, useEffect, useMemo, useRef, useState } from 'react'
import { View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import Svg from 'react-native-svg'
import { CallPutBars } from '@/src/components/charts/CallPutBars'
import { ChartBox } from '@/src/components/charts/ChartBox'
import { barSlots, pairedBarPaths, tallestBar } from '@/src/components/charts/pairedBars'
import { sliderProps } from '@/src/components/charts/PlotSurface'
import { centredOn, keepInside, middleOf, spanOf } from '@/src/components/charts/viewport'
import { SELF_CONTAINED } from '@/src/components/common/containment'
import { TOUCH_TARGET } from '@/src/config/theme'
import { useLatest } from '@/src/hooks/useLatest'
import { afterPaint } from '@/src/hooks/useSettled'
import { useStyles } from '@/src/hooks/useStyles'
import { useChart, useRehearsal, useShownView } from './ChartContext'
import { measuresOf } from './measures'
import { formatLevel } from './strikeScene'
import { lastForView } from './strikeView'
import { strikeLimits } from './strikeWindow'

const HEIGHT = 24
const NARROWEST_BRUSH = 10

// Strikes stand evenly here, so that a few far ones cannot squeeze the rest into a corner.
function shareOfLadder(strikes, value) {
  'worklet'
  const above = lowerBound(strikes, value)
  if (above === 0 || above === strikes.length) return above / strikes.length
  const between = (value - strikes[above - 1]) / (strikes[above] - strikes[above - 1])
  return (above - 0.5 + between) / strikes.length
}

function valueAtShare(strikes, share) {
  const place = Math.min(Math.max(share * strikes.length - 0.5, 0), strikes.length - 1)
  const below = strikes[Math.floor(place)]
  return below + (strikes[Math.ceil(place)] - below) * (place % 1)
}

const ladderPaths = lastForView((view, { measure, width }) => {
  const sides = view.sides(measure)
  const all = [0, view.strikes.length]
  const pixelsPerUnit = width / view.strikes.length
  const frame = { pixelsPerUnit, x: (place) => (place + 0.5) * pixelsPerUnit }
  const [high, depth] = [1, -1].map((direction) => tallestBar(sides, all, 'stacked', direction))
  const scale = { y: (value) => ((high - value) / (high + depth || 1)) * HEIGHT, bottom: HEIGHT }
  const slots = barSlots(frame, [...view.strikes.keys()], all, 1)
  return pairedBarPaths(slots, sides, 'stacked', scale, 0)
})

const Bars = memo(function Bars({ measure, width }) {
  const view = useShownView()
  useRehearsal((next) => ladderPaths(next, { measure, width }))
  return (
    view?.strikes.length > 0 && (
      <CallPutBars paths={ladderPaths(view, { measure, width })} testID="overview-bars" />
    )
  )
})

const Brush = memo(function Brush({ strikes, window, width }) {
  const styles = useStyles(overviewStyles)
  const { live } = useChart()
  const position = useAnimatedStyle(() => {
    const { from, to } = live.get() ?? window
    const left = shareOfLadder(strikes, from) * width
    const span = shareOfLadder(strikes, to) * width - left
    const shown = Math.max(span, NARROWEST_BRUSH)
    return { left: left + (span - shown) / 2, width: shown }
  })
  return <Animated.View testID="overview-window" style={[styles.brush, position]} />
})

const Ladder = memo(function Ladder({ view, window, width }) {
  const styles = useStyles(overviewStyles)
  const { metric, place } = useChart()
  const { strikes } = view
  const grip = useRef(0)
  const xOf = (value) => shareOfLadder(strikes, value) * width

  function centreOn(value) {
    const next = keepInside(centredOn(value, spanOf(window)), strikeLimits(view), window)
    place.window.set({ window: next, key: view.key })
  }
  // Taken by the brush, it moves from where it is; taken anywhere else, it comes to the finger.
  const take = useLatest((x) => {
    const isOnBrush = x >= xOf(window.from) && x <= xOf(window.to)
    grip.current = isOnBrush ? x - xOf(middleOf(window)) : 0
  })
  const moveTo = useLatest((x) => centreOn(valueAtShare(strikes, (x - grip.current) / width)))
  const gesture = useMemo(() => {
    const drag = Gesture.Pan()
      .withTestId('overview-drag')
      .runOnJS(true)
      .activeOffsetX([-4, 4])
      .failOffsetY([-14, 14])
      .onBegin(({ x }) => take(x))
      .onUpdate(({ x }) => moveTo(x))
    const tap = Gesture.Tap()
      .runOnJS(true)
      .maxDistance(8)
      .onEnd(({ x }) => moveTo(x))
    return Gesture.Race(drag, tap)
  }, [take, moveTo])

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        testID="strike-overview"
        {...sliderProps((direction) => centreOn(middleOf(window) + (direction * spanOf(window)) / 2))}
        aria-label="Strikes in view"
        aria-valuemax={100}
        aria-valuenow={Math.round(shareOfLadder(strikes, middleOf(window)) * 100)}
        aria-valuetext={`${formatLevel(Math.max(0, window.from))} to ${formatLevel(window.to)}`}
        style={styles.ladder}
      >
        <Brush strikes={strikes} window={window} width={width} />
        <Svg width={width} height={HEIGHT} style={styles.bars} aria-hidden>
          <Bars measure={measuresOf(metric).at(-1)} width={width} />
        </Svg>
      </View>
    </GestureDetector>
  )
})

// The bars change with the chart. The window's mark and the gestures follow a step a frame late.
function ShownLadder({ width }) {
  const { scene } = useChart()
  const [shown, setShown] = useState(scene.get)
  useEffect(() => {
    let cancel, view
    function follow(next) {
      cancel?.()
      const isStep = next?.view !== view
      view = next?.view
      if (next && isStep) cancel = afterPaint(() => setShown(next))
      else if (next) setShown(next)
    }
    follow(scene.get())
    const stop = scene.subscribe(follow)
    return () => {
      stop()
      cancel?.()
    }
  }, [scene])
  return shown && <Ladder view={shown.view} window={shown.frame.window} width={width} />
}

/** Every strike at a glance, with the part in view marked. Dragging that moves the chart. */
export const Overview = memo(function Overview() {
  const styles = useStyles(overviewStyles)
  return (
    <ChartBox style={styles.box} testID="overview-box">
      {({ width }) => <ShownLadder width={width} />}
    </ChartBox>
  )
})

const overviewStyles = ({ colors }) => ({
  box: { flex: 1, height: TOUCH_TARGET },
  ladder: { height: TOUCH_TARGET },
  bars: { ...SELF_CONTAINED, top: (TOUCH_TARGET - HEIGHT) / 2, left: 0 },
  brush: {
    position: 'absolute',
    top: (TOUCH_TARGET - HEIGHT) / 2 - 4,
    height: HEIGHT + 8,
    borderRadius: 5,
    borderWidth: 1.25,
    borderColor: colors.primary,
    backgroundColor: colors.primarySoft,
    pointerEvents: 'none',
  },
})
