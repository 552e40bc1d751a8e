import { Platform } from 'react-native'
import { Gesture, PointerType } from 'react-native-gesture-handler'
import { scheduleOnRN } from 'react-native-worklets'
import { panned, snapAtPixel, zoomed } from './viewport'

const HOLD_MS = 280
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
  function snapAt(x) {
    'worklet'
    return snapAtPixel(geometry.get().snaps, current(), geometry.get().width, x)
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

/** Hold for the crosshair, which stays until a tap. A movable plot also drags, pinches and double-taps. */
export function plotGestures({ motion, actions, movable, onTap, onDoubleTap, testID }) {
  const { hold, snapAt } = actions
  const crosshair = Gesture.Pan()
    .withTestId(`${testID}-hold`)
    .maxPointers(1)
    .activateAfterLongPress(HOLD_MS)
    .onStart(({ x }) => hold(snapAt(x)))
    .onUpdate(({ x }) => hold(snapAt(x)))
  const tap = Gesture.Tap()
    .withTestId(`${testID}-tap`)
    .maxDistance(8)
    .maxDuration(HOLD_MS)
    .onEnd(({ x, pointerType }) => {
      // A finger's tap on an open tooltip only closes it. A mouse has one open wherever it hovers.
      const dismissing = hold(null) && pointerType !== MOUSE
      if (!dismissing) scheduleOnRN(onTap, snapAt(x))
    })
  if (!movable) return Gesture.Race(crosshair, tap)

  const doubleTap = Gesture.Tap()
    .withTestId(`${testID}-double-tap`)
    .numberOfTaps(2)
    .maxDistance(24)
    .onEnd(() => scheduleOnRN(onDoubleTap))
  return Gesture.Race(
    crosshair,
    movingGestures(motion, actions, testID),
    Gesture.Simultaneous(tap, doubleTap),
  )
}
