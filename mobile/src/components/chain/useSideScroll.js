import { useEffect, useMemo, useRef, useState } from 'react'
import { Gesture } from 'react-native-gesture-handler'
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { createStore } from '@/src/utils/createStore'

const SETTLE = { duration: 220, easing: Easing.out(Easing.cubic) }
// How long a fling is taken to go on at the finger's speed.
const FLING_SECONDS = 0.15

function sideMotion(
  { shift, firstColumn, dragging },
  { sideWidth, columnWidth, visible, columnCount },
  mirrored,
) {
  const lastStop = columnCount - visible
  const mirror = firstColumn.set
  const setDragging = (now) =>
    now ? (dragging.current = true) : setTimeout(() => (dragging.current = false))

  // The side under the finger follows it, and the other moves as its reflection.
  function outwards(x) {
    'worklet'
    return mirrored && x < sideWidth ? 1 : -1
  }
  function drag(x, pixels) {
    'worklet'
    shift.set(Math.max(0, Math.min(shift.get() + outwards(x) * pixels, lastStop * columnWidth)))
  }
  function show(column) {
    'worklet'
    const stop = Math.max(0, Math.min(column, lastStop))
    shift.set(withTiming(stop * columnWidth, SETTLE))
    scheduleOnRN(mirror, stop)
  }
  function settle(velocity) {
    'worklet'
    show(Math.round((shift.get() + velocity * FLING_SECONDS) / columnWidth))
  }

  // The offsets leave upward drags to the list.
  const pan = (testID) =>
    Gesture.Pan()
      .withTestId(testID)
      .enabled(lastStop > 0)
      .maxPointers(1)
      .activeOffsetX([-8, 8])
      .failOffsetY([-10, 10])
      .onStart(() => scheduleOnRN(setDragging, true))
      .onChange(({ x, translationX, changeX }) => drag(x - translationX, changeX))
      .onEnd(({ x, translationX, velocityX }) => {
        settle(outwards(x - translationX) * velocityX)
        scheduleOnRN(setDragging, false)
      })

  return {
    drag,
    settle,
    rowsGesture: pan('chain-rows-drag'),
    headerGesture: pan('chain-header-drag'),
    turnPage() {
      if (!dragging.current) show(firstColumn.get() < lastStop ? firstColumn.get() + visible : 0)
    },
  }
}

/**
 * The sideways scroll of every row and the header: one shared value, applied on the UI thread, so that they cannot
 * fall out of step and a drag renders nothing. It comes to rest on a whole column, which `firstColumn` holds.
 * `dragging` tells a press from the end of a drag with a mouse.
 */
export function useSideScroll(layout, columns, mirrored) {
  const shift = useSharedValue(0)
  const dragging = useRef(false)
  const [firstColumn] = useState(() => createStore(0))

  useEffect(() => firstColumn.set(0), [firstColumn, columns])
  useEffect(() => {
    firstColumn.set(Math.min(firstColumn.get(), layout.columnCount - layout.visible))
    shift.set(firstColumn.get() * layout.columnWidth)
  }, [shift, firstColumn, layout, columns])

  // These close over nothing that changes: a row that mounts later starts from the style's first function.
  const leftSide = useAnimatedStyle(() => ({ transform: [{ translateX: shift.get() }] }))
  const rightSide = useAnimatedStyle(() => ({ transform: [{ translateX: -shift.get() }] }))

  return useMemo(() => {
    const state = { shift, firstColumn, dragging }
    return { ...sideMotion(state, layout, mirrored), firstColumn, dragging, leftSide, rightSide }
  }, [shift, firstColumn, layout, mirrored, leftSide, rightSide])
}
