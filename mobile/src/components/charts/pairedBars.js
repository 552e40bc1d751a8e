// Geometry for call and put bars that share a place on the x axis.
import { barPath } from './paths'

// Narrower than this, a pair of bars fades to nothing.
const NARROWEST_SLOT = 3
const WIDEST_SLOT = 44
const FILLED_SHARE = 0.82
// The part of a slot's width that the put's bar takes.
const PUT_SHARES = { grouped: 0.5, mixed: 0.5, stacked: 1 }

/** Whether items `gap` apart share slots in this frame. */
export const sharesSlots = (frame, gap) => gap * frame.pixelsPerUnit < NARROWEST_SLOT

/**
 * Where the items `[first, end)` stand, as `[{ x, width, first, end }]`. A slot is `gap` wide in data units,
 * or less beside a closer neighbour. Items too close to tell apart share one slot.
 */
export function barSlots(frame, xs, [first, end], gap) {
  const { pixelsPerUnit } = frame
  const slots = []
  if (!sharesSlots(frame, gap)) {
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

const sizeOf = (value, direction) => Math.max(0, value * direction)

/** The tallest bar among the items `[first, end)`, above zero or, with `direction` -1, below it. */
export function tallestBar({ calls, puts }, [first, end], style, direction = 1) {
  let tallest = 0
  for (let index = first; index < end; index++) {
    const call = sizeOf(calls[index], direction)
    const put = sizeOf(puts[index], direction)
    tallest = Math.max(tallest, style === 'stacked' ? call + put : Math.max(call, put))
  }
  return tallest
}

// A shared slot shows its tallest real bars, never a sum that no strike has.
function tallestInSlot({ calls, puts }, { first, end }, style, direction) {
  const tallest = { call: 0, put: 0, callIndex: first, putIndex: first }
  for (let index = first; index < end; index++) {
    const call = sizeOf(calls[index], direction)
    const put = sizeOf(puts[index], direction)
    const isTaller = call + put > tallest.call + tallest.put
    if (style === 'stacked' ? isTaller : call > tallest.call) {
      tallest.call = call
      tallest.callIndex = index
    }
    if (style === 'stacked' ? isTaller : put > tallest.put) {
      tallest.put = put
      tallest.putIndex = index
    }
  }
  return tallest
}

// A stack that is too tall keeps its proportions, so that both sides still show.
function fitLengths(call, put, room, style) {
  if (style !== 'stacked') return [Math.min(call, room), Math.min(put, room)]
  if (call + put <= room) return [call, put]
  const callPart = Math.min(Math.max((room * call) / (call + put), Math.sign(call)), room - Math.sign(put))
  return [callPart, room - callPart]
}

/**
 * Paths to fill in this order: `calls`, then `puts`. Bars grow either way from zero and are cut at `ceiling` and at
 * the scale's bottom; any value but zero is at least a pixel long. `boxes` has five numbers for each bar, for
 * `barAtPoint`: left, right, top, bottom, and the index of the item that it shows.
 */
export function pairedBarPaths(slots, sides, style, { y, bottom }, ceiling) {
  const bars = { calls: [], puts: [] }
  const boxes = []
  const zero = y(0)
  const pixelsPerUnit = zero - y(1)
  const lengthOf = (size) => (size > 0 ? Math.max(1, size * pixelsPerUnit) : 0)
  function addBar(side, left, width, base, end, index) {
    if (end === base) return
    bars[side].push(barPath(left, width, base, end))
    boxes.push(left, left + width, Math.min(base, end), Math.max(base, end), index)
  }

  for (const direction of bottom - zero >= 1 ? [1, -1] : [1]) {
    const room = direction > 0 ? zero - ceiling : bottom - zero
    for (const slot of slots) {
      const { call, put, callIndex, putIndex } = tallestInSlot(sides, slot, style, direction)
      const [callLength, putLength] = fitLengths(lengthOf(call), lengthOf(put), room, style)
      const { x, width } = slot
      const callEnd = zero - direction * callLength
      const putBase = style === 'stacked' ? callEnd : zero
      const putWidth = width * PUT_SHARES[style]
      const putLeft = style === 'grouped' ? x : x - putWidth / 2
      addBar('calls', x - width / 2, style === 'grouped' ? width / 2 : width, zero, callEnd, callIndex)
      addBar('puts', putLeft, putWidth, putBase, putBase - direction * putLength, putIndex)
    }
  }
  return { calls: bars.calls.join(''), puts: bars.puts.join(''), boxes }
}

/**
 * The index of the item whose bar is nearest a point, among the bars within `reach` pixels to either side; or -1.
 * `panes` is `[{ bottom, boxes }]`, from the top.
 */
export function barAtPoint({ panes, reach }, x, y) {
  'worklet'
  const { boxes } = panes.find(({ bottom }) => y <= bottom) ?? panes[panes.length - 1]
  let nearest = Infinity
  let index = -1
  for (let at = 0; at < boxes.length; at += 5) {
    const across = Math.max(boxes[at] - x, x - boxes[at + 1], 0)
    if (across > reach) continue
    const distance = Math.hypot(across, Math.max(boxes[at + 2] - y, y - boxes[at + 3], 0))
    // Of two under the point, the later is drawn in front.
    if (distance > nearest) continue
    nearest = distance
    index = boxes[at + 4]
  }
  return index
}
