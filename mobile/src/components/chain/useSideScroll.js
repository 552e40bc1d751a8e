import { useEffect, useMemo, useRef, useState } from 'react'
import { Gesture } from 'react-native-gesture-handler'
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { createStore } from '@/src/utils/createStore'
import { useKeep } from './useReading'

const SETTLE = { duration: 220, easing: Easing.out(Easing.cubic) }
// How long a fling is taken to go on at the finger's speed.
const FLING_SECONDS = 0.15

const restingAt = (first) => ({ first, from: first, to: first, rested: first })

function sideMotion(
  { shift, position, dragging },
  { sideWidth, columnWidth, visible, columnCount },
  mirrored,
) {
  const lastStop = columnCount - visible
  const rest = (first) => position.set(restingAt(first))
  // Rows draw from `from` to `to`: every column passed since they `rested`, and more for a finger that outruns React.
  function pass(first) {
    const { from, to, rested } = position.get()
    position.set({ first, from: Math.min(from, first - 2), to: Math.max(to, first + 2), rested })
  }
  const setDragging = (now) =>
    now ? (dragging.current = true) : setTimeout(() => (dragging.current = false))

  // The side under the finger follows it, and the other moves as its reflection.
  function outwards(x) {
    'worklet'
    return mirrored && x < sideWidth ? 1 : -1
  }
  function drag(x, pixels) {
    'worklet'
    const from = shift.get()
    const moved = Math.max(0, Math.min(from + outwards(x) * pixels, lastStop * columnWidth))
    shift.set(moved)
    const before = Math.round(from / columnWidth)
    const first = Math.round(moved / columnWidth)
    const leavesRest = moved !== from && Math.abs(from - before * columnWidth) < 0.01
    if (leavesRest || first !== before) scheduleOnRN(pass, first)
  }
  function show(column) {
    'worklet'
    const stop = Math.max(0, Math.min(column, lastStop))
    scheduleOnRN(pass, stop)
    shift.set(withTiming(stop * columnWidth, SETTLE, (arrived) => arrived && scheduleOnRN(rest, stop)))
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
      const { first } = position.get()
      if (!dragging.current) show(first < lastStop ? first + visible : 0)
    },
  }
}

/**
 * The sideways scroll of every row and the header: one shared value, applied on the UI thread, so that they cannot
 * fall out of step. It comes to rest on a whole column, the `first` of the store `position`.
 * `dragging` tells a press from the end of a drag with a mouse.
 */
export function useSideScroll(layout, keys, mirrored, place) {
  const shownKeys = useRef(keys)
  const dragging = useRef(false)
  const [position] = useState(() => {
    const left = place.get()?.columns
    return createStore(restingAt(left?.keys.join() === keys.join() ? left.first : 0))
  })
  const shift = useSharedValue(position.get().first * layout.columnWidth)
  useKeep(place, 'columns', () => ({ keys, first: position.get().first }))

  useEffect(() => {
    const lastStop = shownKeys.current === keys ? layout.columnCount - layout.visible : 0
    shownKeys.current = keys
    position.set(restingAt(Math.min(position.get().first, lastStop)))
    shift.set(position.get().first * layout.columnWidth)
  }, [shift, position, layout, keys])

  // These close over nothing that changes: a row that mounts later starts from the style's first function.
  const leftSide = useAnimatedStyle(() => ({ transform: [{ translateX: shift.get() }] }))
  const rightSide = useAnimatedStyle(() => ({ transform: [{ translateX: -shift.get() }] }))

  return useMemo(() => {
    const state = { shift, position, dragging }
    return { ...sideMotion(state, layout, mirrored), position, dragging, leftSide, rightSide }
  }, [shift, position, layout, mirrored, leftSide, rightSide])
}
