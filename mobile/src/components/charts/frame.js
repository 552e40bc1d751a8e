import { scaleLinear } from 'd3-scale'
import { spanOf } from './viewport'

export const X_AXIS_HEIGHT = 20
// Android allocates a bitmap for the whole drawing, so only a little is drawn beyond each edge.
const MAX_MARGIN = 200

/**
 * The geometry of a plot in a box: its size less the axes, and `x(value)` in pixels from its left edge.
 * `drawn` is the window with its margins: draw what lies in it, and fit the value axis to `window`.
 */
export function plotFrame({ width: boxWidth, height: boxHeight, window, axisWidth = 40, movable = true }) {
  const width = Math.max(1, boxWidth - axisWidth)
  const margin = movable ? Math.round(Math.min(width / 2, MAX_MARGIN)) : 0
  const pixelsPerUnit = width / spanOf(window)
  return {
    width,
    height: boxHeight - X_AXIS_HEIGHT,
    axisWidth,
    margin,
    window,
    pixelsPerUnit,
    drawn: { from: window.from - margin / pixelsPerUnit, to: window.to + margin / pixelsPerUnit },
    x: (value) => (value - window.from) * pixelsPerUnit,
  }
}

/** Round values along the drawn x axis, about `spacing` pixels apart, as `[{ x, label }]`. */
export function linearTicks(frame, format, spacing = 64) {
  const { drawn, width, margin } = frame
  return scaleLinear([drawn.from, drawn.to], [0, 1])
    .ticks((width + 2 * margin) / spacing)
    .map((value) => ({ x: frame.x(value), label: format(value) }))
}

/** For an axis of evenly spaced items at 0, 1, 2…: every few of them, at least `spacing` pixels apart. */
export function indexTicks(frame, count, labelAt, spacing = 64) {
  const every = Math.ceil(spacing / frame.pixelsPerUnit)
  const ticks = []
  const last = Math.min(count - 1, frame.drawn.to)
  for (let index = Math.max(0, Math.ceil(frame.drawn.from / every) * every); index <= last; index += every) {
    ticks.push({ x: frame.x(index), label: labelAt(index) })
  }
  return ticks
}

/** A value axis over the pixels `top` to `bottom`: `y(value)`, and round `ticks` as `[{ y, label }]`. */
export function valueScale({ low, high, top, bottom, format, nice = true, whole = false, sparse = false }) {
  const pad = low === high ? Math.abs(low) * 0.02 || 1 : 0
  const count = Math.max(sparse ? 2 : 3, Math.round((bottom - top) / (sparse ? 56 : 48)))
  const scale = scaleLinear([low - pad, high + pad], [bottom, top])
  if (nice) scale.nice(count)
  const [least, most] = scale.domain()
  const pixelsPerUnit = (bottom - top) / (most - least)
  const y = (value) => bottom - (value - least) * pixelsPerUnit
  const values = scale.ticks(count).filter((value) => !whole || Number.isInteger(value))
  const ticks = values.map((value) => ({ y: y(value), label: format(value) }))
  return { y, top, bottom, low: least, high: most, ticks }
}

/** The least and greatest of the known values in `[first, end)` of some columns; null when there are none. */
export function extentOf(columns, [first, end] = [0, Infinity]) {
  let low = Infinity
  let high = -Infinity
  for (const column of columns) {
    for (let index = first; index < Math.min(end, column.length); index++) {
      const value = column[index] ?? NaN
      if (value < low) low = value
      if (value > high) high = value
    }
  }
  return low <= high ? { low, high } : null
}
