import { Platform } from 'react-native'
import { Gesture, PointerType } from 'react-native-gesture-handler'
import { scheduleOnRN } from 'react-native-worklets'
import { barAtPoint } from './pairedBars'
import { contains, panned, snapAtPixel, spanOf, valueAtPixel, zoomed } from './viewport'

const HOLD_MS = 280
const DOUBLE_TAP_MS = 250
const FLING_MS = 900
const SLOWEST_FLING = 120
const { MOUSE } = PointerType

/** What a finger or a mouse can do to a plot, as worklets. */
export function plotActions({ geometry, current, move }, { held, store }) {
  const mirror = store.set
  // True if the crosshair changed.
  function hold(value) {
    'worklet'
    if (value === held.get()) return false
    held.set(value)
    scheduleOnRN(mirror, value)
    return true
  }
  function snapAt(x, y) {
    'worklet'
    const { snaps, bars, window: drawn, width } = geometry.get()
    const window = current()
    const drawnX = ((valueAtPixel(window, width, x) - drawn.from) / spanOf(drawn)) * width
    const onBar = bars ? snaps[barAtPoint(bars, drawnX, y)] : undefined
    return contains(window, onBar) ? onBar : snapAtPixel(snaps, window, width, x)
  }
  function pan(pixels) {
    'worklet'
    const { width, limits } = geometry.get()
    hold(null)
    move(panned(current(), width, pixels, limits))
  }
  function zoom(x, factor) {
    'worklet'
    const { width, limits } = geometry.get()
    hold(null)
    move(zoomed(current(), width, x, factor, limits))
  }
  return { hold, snapAt, pan, zoom }
}

function movingGestures({ geometry, current, rest, halt, glide }, { pan, zoom }, testID) {
  // The offsets leave upward drags to the page that the plot scrolls in.
  const drag = Gesture.Pan()
    .withTestId(`${testID}-drag`)
    .maxPointers(1)
    .activeOffsetX([-8, 8])
    .failOffsetY([-14, 14])
    .onBegin(halt)
    .onChange(({ changeX }) => pan(changeX))
    .onEnd(({ velocityX }, completed) => {
      if (!completed || Math.abs(velocityX) < SLOWEST_FLING) return rest()
      const { width, limits } = geometry.get()
      // An ease-out cubic starts at three times its mean speed, so this distance continues the finger's.
      glide(panned(current(), width, (velocityX * FLING_MS) / 3000, limits), FLING_MS)
    })
  const pinch = Gesture.Pinch()
    .withTestId(`${testID}-pinch`)
    .onChange(({ focalX, scaleChange }) => zoom(focalX, scaleChange))
    .onEnd(rest)
  // Android's pinch waits for more movement than the page needs to take the touch as a scroll.
  if (Platform.OS === 'android') {
    pinch.onTouchesDown(({ numberOfTouches }, state) => {
      'worklet'
      if (numberOfTouches === 2) state.activate()
    })
  }
  return Gesture.Simultaneous(drag, pinch)
}

/**
 * Hold for the crosshair, which stays until a tap. Where a tap `chooses`, it moves the crosshair too, and closes it
 * only on its own value. A movable plot also drags, pinches and double-taps.
 */
export function plotGestures({ motion, actions, movable, chooses, onTap, onChoose, onDoubleTap, testID }) {
  const { hold, snapAt } = actions
  const crosshair = Gesture.Pan()
    .withTestId(`${testID}-hold`)
    .maxPointers(1)
    .activateAfterLongPress(HOLD_MS)
    .onStart(({ x, y }) => {
      hold(snapAt(x, y))
      scheduleOnRN(onChoose, snapAt(x, y))
    })
    .onUpdate(({ x, y }) => hold(snapAt(x, y)))
    .onEnd(({ x, y }) => scheduleOnRN(onChoose, snapAt(x, y)))
  const tap = Gesture.Tap()
    .withTestId(`${testID}-tap`)
    .maxDistance(8)
    .maxDuration(HOLD_MS)
    .onEnd(({ x, y, pointerType }) => {
      const value = snapAt(x, y)
      // A mouse has a tooltip open wherever it hovers, so only a finger closes one.
      const isFinger = pointerType !== MOUSE
      if (chooses) {
        const isDismissing = !hold(value) && isFinger
        if (isDismissing) hold(null)
        scheduleOnRN(onChoose, isDismissing ? null : value)
      } else if (!(hold(null) && isFinger)) scheduleOnRN(onTap, value)
    })
  if (!movable) return Gesture.Race(crosshair, tap)

  const doubleTap = Gesture.Tap()
    .withTestId(`${testID}-double-tap`)
    .numberOfTaps(2)
    .maxDistance(24)
    .maxDelay(DOUBLE_TAP_MS)
    .onEnd(() => scheduleOnRN(onDoubleTap))
  return Gesture.Race(
    crosshair,
    movingGestures(motion, actions, testID),
    Gesture.Simultaneous(tap, doubleTap),
  )
}
