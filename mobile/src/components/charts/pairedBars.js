// Geometry for call and put bars that share a place on the x axis.
import { barPath } from './paths'

// Narrower than this, a pair of bars fades to nothing.
const NARROWEST_SLOT = 3
const WIDEST_SLOT = 44
const FILLED_SHARE = 0.82

/**
 * Where the items `[first, end)` stand, as `[{ x, width, first, end }]`. A slot is `gap` wide in data units,
 * or less beside a closer neighbour. Items too close to tell apart share one slot.
 */
export function barSlots(frame, xs, [first, end], gap) {
  const { pixelsPerUnit } = frame
  const slots = []
  if (gap * pixelsPerUnit >= NARROWEST_SLOT) {
    for (let index = first; index < end; index++) {
      const room = Math.min(
        gap,
        xs[index] - (xs[index - 1] ?? -Infinity),
        (xs[index + 1] ?? Infinity) - xs[index],
      )
      const width = Math.max(NARROWEST_SLOT, Math.min(room * pixelsPerUnit * FILLED_SHARE, WIDEST_SLOT))
      slots.push({ x: frame.x(xs[index]), width, first: index, end: index + 1 })
    }
    return slots
  }
  // Counted from zero rather than from the window, so that the grouping holds still in a pan.
  const unit = NARROWEST_SLOT / pixelsPerUnit
  let previous = NaN
  for (let index = first; index < end; index++) {
    const column = Math.round(xs[index] / unit)
    if (column === previous) slots[slots.length - 1].end = index + 1
    else slots.push({ x: frame.x(column * unit), width: NARROWEST_SLOT, first: index, end: index + 1 })
    previous = column
  }
  return slots
}

/** The tallest bar among the items `[first, end)`. */
export function tallestBar({ calls, puts }, [first, end], style) {
  let tallest = 0
  for (let index = first; index < end; index++) {
    const height = style === 'stacked' ? calls[index] + puts[index] : Math.max(calls[index], puts[index])
    if (height > tallest) tallest = height
  }
  return tallest
}

// A shared slot shows its tallest real bars, never a sum that no strike has.
function tallestPair({ calls, puts }, { first, end }, style) {
  let call = 0
  let put = 0
  for (let index = first; index < end; index++) {
    if (style !== 'stacked') {
      if (calls[index] > call) call = calls[index]
      if (puts[index] > put) put = puts[index]
    } else if (calls[index] + puts[index] > call + put) {
      call = calls[index]
      put = puts[index]
    }
  }
  return [call, put]
}

/**
 * Paths to fill in this order: `calls`, `puts`, then `frontCalls`, the calls that a taller put would hide.
 * Bars are cut at `ceiling`, and any count above zero is at least a pixel tall.
 */
export function pairedBarPaths(slots, sides, style, { y, bottom }, ceiling) {
  const paths = { calls: '', puts: '', frontCalls: '' }
  const topOf = (count, base) => Math.max(ceiling, Math.min(y(count), base - 1))

  for (const slot of slots) {
    const { x, width } = slot
    const [call, put] = tallestPair(sides, slot, style)
    const left = x - width / 2
    const callTop = call > 0 ? topOf(call, bottom) : bottom
    if (style === 'stacked') {
      if (call > 0) paths.calls += barPath(left, width, bottom, callTop)
      if (put > 0) paths.puts += barPath(left, width, callTop, topOf(call + put, callTop))
    } else if (style === 'grouped') {
      if (call > 0) paths.calls += barPath(left, width / 2, bottom, callTop)
      if (put > 0) paths.puts += barPath(x, width / 2, bottom, topOf(put, bottom))
    } else {
      // The bar in front is narrower, so that two of one height both show.
      const inset = call > 0 && put > 0 ? width / 6 : 0
      const bar = (inFront, top) =>
        inFront ? barPath(left + inset, width - 2 * inset, bottom, top) : barPath(left, width, bottom, top)
      if (call > 0) paths[call < put ? 'frontCalls' : 'calls'] += bar(call < put, callTop)
      if (put > 0) paths.puts += bar(put <= call, topOf(put, bottom))
    }
  }
  return paths
}
