// A window is the `{ from, to }` of the x axis in view. These run on the UI thread during a gesture.
import { lowerBound, nearestIndex } from '@ovc/shared'

const STRETCH_BEFORE_REDRAW = 1.2
// The rest of the margin covers the frames that pass while React draws the next window.
const MARGIN_USED_BEFORE_REDRAW = 0.6

export function spanOf({ from, to }) {
  'worklet'
  return to - from
}

export function middleOf({ from, to }) {
  'worklet'
  return (from + to) / 2
}

export function contains(window, value) {
  'worklet'
  return value >= window.from && value <= window.to
}

export function centredOn(value, span) {
  'worklet'
  return { from: value - span / 2, to: value + span / 2 }
}

export function valueAtPixel(window, width, x) {
  'worklet'
  return window.from + (x / width) * spanOf(window)
}

/** Slides the window inside the limits. One already outside, as `before`, may stay there but go no further. */
export function keepInside(window, limits, before = limits) {
  'worklet'
  const low = Math.min(limits.from, before.from)
  const high = Math.max(limits.to, before.to)
  const span = Math.min(spanOf(window), high - low)
  const from = Math.min(Math.max(window.from, low), high - span)
  return { from, to: from + span }
}

export function panned(window, width, pixels, limits) {
  'worklet'
  const shift = (pixels / width) * spanOf(window)
  return keepInside({ from: window.from - shift, to: window.to - shift }, limits, window)
}

/** Zooms in by `factor`, keeping what is under the pixel `x` where it is. */
export function zoomed(window, width, x, factor, limits) {
  'worklet'
  const widest = Math.max(spanOf(limits), spanOf(window))
  const narrowest = Math.min(limits.minSpan, spanOf(window))
  const span = Math.min(Math.max(spanOf(window) / factor, narrowest), widest)
  const from = valueAtPixel(window, width, x) - (x / width) * span
  return keepInside({ from, to: from + span }, limits, window)
}

/** The transform, about its centre, that makes a layer drawn for one window show another. */
export function layerTransform(drawn, live, width) {
  'worklet'
  const translateX = ((middleOf(drawn) - middleOf(live)) / spanOf(live)) * width
  return [{ translateX }, { scaleX: spanOf(drawn) / spanOf(live) }]
}

export function needsRedraw(drawn, live, width, margin) {
  'worklet'
  const stretch = spanOf(drawn) / spanOf(live)
  const overrun = (Math.max(drawn.from - live.from, live.to - drawn.to) / spanOf(drawn)) * width
  return (
    Math.max(stretch, 1 / stretch) > STRETCH_BEFORE_REDRAW || overrun > margin * MARGIN_USED_BEFORE_REDRAW
  )
}

/** The indexes `[first, end)` of the sorted values that lie in the window. */
export function rangeIn(sorted, { from, to }) {
  'worklet'
  const end = lowerBound(sorted, to)
  return [lowerBound(sorted, from), sorted[end] === to ? end + 1 : end]
}

/** The value in view that is nearest the pixel `x`, or null when none is in view. */
export function snapAtPixel(sorted, window, width, x) {
  'worklet'
  const [first, end] = rangeIn(sorted, window)
  if (first === end) return null
  return sorted[Math.min(Math.max(nearestIndex(sorted, valueAtPixel(window, width, x)), first), end - 1)]
}
