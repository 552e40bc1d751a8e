// What the strike chart draws, as plain geometry.
import { extentOf, linearTicks, plotFrame, valueScale } from '@/src/components/charts/frame'
import { barSlots, pairedBarPaths, sharesSlots, tallestBar } from '@/src/components/charts/pairedBars'
import { barPath, horizontalPath, linePath, px } from '@/src/components/charts/paths'
import { contains, rangeIn } from '@/src/components/charts/viewport'
import { formatCompact, formatPrice, formatStrike } from '@/src/utils/format'
import { MEASURES, measuresOf } from './measures'
import { closeGap } from './strikeWindow'

export const FLAG_HEIGHT = 18
export const AXIS_INSET = 5
const AXIS_WIDTH = 38
// The flags have a strip of their own above the bars, and each pane has one for its title and markers.
const FLAG_STRIP = FLAG_HEIGHT + 2
export const TITLE_STRIP = 26
const OVERSHOOT = 3
const FLAG_GAP = 4
const TITLE_CHARACTER = 6
const FIT_WIDTH = 56
// Where strikes share slots, a finger finds a bar this many pixels to either side.
const FINGER_REACH = 6
// A bar out of view gets a marker if it is at least this share of the largest in view.
const WORTH_MARKING = 1 / 3
// A signed axis keeps this share of its longer side on the other.
const LEAST_SIDE = 0.12

/** An approximate price, written as strikes are: 4496, 31.9, 2.35. */
export const formatLevel = (price) => price.toFixed(price >= 100 ? 0 : price >= 10 ? 1 : 2)

function largestBar(sides, [first, end]) {
  let largest = { size: 0 }
  for (const side of ['call', 'put']) {
    const values = sides[`${side}s`]
    for (let index = first; index < end; index++)
      if (Math.abs(values[index]) > largest.size)
        largest = { size: Math.abs(values[index]), value: values[index], side, index }
  }
  return largest
}

/** The largest bar beyond each edge, as `[left, right]`; null where there is none worth a look. */
function edgeMarkers(view, key, [first, end]) {
  const sides = view.sides(key)
  const least = largestBar(sides, [first, end]).size * WORTH_MARKING
  return [
    [0, first],
    [end, view.strikes.length],
  ].map((range) => {
    const { size, value, side, index } = largestBar(sides, range)
    if (size === 0 || size < least) return null
    const strike = view.strikes[index]
    return { strike, side, label: `${formatStrike(strike)} ${side} ${MEASURES[key].short(value)}` }
  })
}

function axisOf({ low, high }, signed) {
  if (!signed) return { low: 0, high: Math.max(1, high) }
  const least = Math.max(1, Math.max(high, -low) * LEAST_SIDE)
  return { low: Math.min(low, -least), high: Math.max(high, least) }
}

function buildPane({ view, key, frame, slots, style: chosenStyle, extentFor, ceiling, height }) {
  const measure = MEASURES[key]
  const style = measure.opposed && chosenStyle === 'grouped' ? 'stacked' : chosenStyle
  const sides = view.sides(key)
  const inView = rangeIn(view.strikes, frame.window)
  const fitting = {
    low: measure.signed ? -tallestBar(sides, inView, style, -1) : 0,
    high: tallestBar(sides, inView, style),
  }
  const axis = `${key} ${style === 'stacked' ? 'stacked' : 'apart'}`
  const extent = extentFor(axis, fitting)
  const { low, high } = axisOf(extent, measure.signed)
  const scale = valueScale({
    low,
    high,
    top: ceiling + TITLE_STRIP,
    bottom: ceiling + height,
    format: formatCompact,
    whole: true,
    sparse: true,
  })
  const { calls, puts } = view.totals(key)
  const isEmpty = fitting.high === 0 && fitting.low === 0
  const cut = [fitting.high > scale.high && fitting.high, fitting.low < scale.low && fitting.low].find(
    Boolean,
  )
  const markers = edgeMarkers(view, key, inView)
  const taken = markers.reduce(
    (sum, marker) => sum + (marker ? flagWidth(marker.label, true) : 0),
    cut ? FIT_WIDTH : 0,
  )
  const title = measure.title(view)
  return {
    key,
    ceiling,
    scale,
    axis,
    extent,
    title: taken + title.length * TITLE_CHARACTER + 4 * FLAG_GAP > frame.width ? measure.name : title,
    note: calls === null && puts === null ? measure.unknown : isEmpty ? `No ${measure.noun} here` : null,
    cutAt: cut ? measure.short(cut) : null,
    markers,
    paths: pairedBarPaths(slots, sides, style, scale, scale.top - OVERSHOOT),
  }
}

function painCurvePath({ strikes, pain }, frame, { top, bottom }) {
  const widen = ([first, end]) => [Math.max(0, first - 1), Math.min(strikes.length, end + 1)]
  const high = extentOf([pain.curve], widen(rangeIn(strikes, frame.window))).high
  // The least pain sits on the floor, so that the shape shows however large the sums are.
  const y = (value) => bottom - 1 - ((value - pain.pain) / (high - pain.pain || 1)) * (bottom - top)
  return linePath(widen(rangeIn(strikes, frame.drawn)), (index) => frame.x(strikes[index]), pain.curve, y)
}

const drawnX = (frame, x) => Math.min(Math.max(x, -frame.margin), frame.width + frame.margin)

function painZonePath({ low, high }, frame, panes, slotWidth) {
  const left = drawnX(frame, frame.x(low) - slotWidth / 2)
  const width = drawnX(frame, frame.x(high) + slotWidth / 2) - left
  return panes.map(({ scale }) => barPath(left, width, scale.bottom, scale.top)).join('')
}

/** A bracket under the strike axis. */
function expectedMovePath({ centre, size }, frame) {
  const [left, right] = [centre - size, centre + size].map((end) => px(drawnX(frame, frame.x(end))))
  const y = frame.height + 3
  return `M${left} ${y - 3}v6m0 -3H${right}m0 -3v6`
}

export function flagWidth(label, side) {
  const narrow = label.replace(/[^ .,ilt]/g, '').length
  return Math.round((label.length - narrow) * 6.6 + narrow * 3.2 + (side ? 23 : 11))
}

/** Centres each flag on its line, inside the plot, and moves apart those that would overlap. */
export function placeFlags(marks, plotWidth) {
  const widthOf = (label, side) => flagWidth(label, side) + FLAG_GAP
  const isTight = marks.reduce((sum, { label, side }) => sum + widthOf(label, side), FLAG_GAP) > plotWidth
  const flags = marks
    .map(({ short, ...mark }) => {
      const label = (isTight && short) || mark.label
      const width = flagWidth(label, mark.side)
      return { ...mark, label, width, left: mark.x - width / 2 }
    })
    .sort((a, b) => a.x - b.x)

  // Neighbours first give way equally; then each edge pushes the row back in.
  for (let place = 1; place < flags.length; place++) {
    const [before, flag] = [flags[place - 1], flags[place]]
    before.left -= Math.max(0, before.left + before.width + FLAG_GAP - flag.left) / 2
  }
  let edge = 0
  for (const flag of flags) edge = (flag.left = Math.max(flag.left, edge + FLAG_GAP)) + flag.width
  edge = plotWidth + FLAG_GAP
  for (const flag of [...flags].reverse())
    edge = flag.left = Math.min(flag.left, edge - FLAG_GAP - flag.width)
  return flags
}

function buildMarks({ pain, spot, expectedMove, analysis, reply }, measures, frame) {
  const flip = measures.map((key) => MEASURES[key].flipOf?.(analysis)).find(Boolean)
  const move = expectedMove?.centre === spot ? ` ±${formatLevel(expectedMove.size)}` : ''
  const spotName = reply.priceIsImplied ? 'Implied' : 'Spot'
  const marks = [
    pain && {
      kind: 'pain',
      value: pain.strike,
      label: `Max pain ${formatStrike(pain.strike)}`,
      short: flip && `Pain ${formatStrike(pain.strike)}`,
    },
    spot > 0 && {
      kind: 'spot',
      value: spot,
      label: `${spotName} ${formatPrice(spot)}${move}`,
      short: `${spotName} ${formatLevel(spot)}`,
    },
    flip && { kind: 'flip', value: flip, label: `Flip ${formatLevel(flip)}` },
  ]
  const sideOf = (value) =>
    contains(frame.window, value) ? null : value < frame.window.from ? 'left' : 'right'
  return placeFlags(
    marks.filter(Boolean).map((mark) => ({ ...mark, x: frame.x(mark.value), side: sideOf(mark.value) })),
    frame.width,
  )
}

/**
 * `extentFor(axis, fitting)` may hold a value axis at another `{ low, high }` than would fit its bars.
 * A mark with a `side` is off that edge.
 */
export function strikeScene({ view, size, window, metric, style, painCurve, extentFor = (_, fit) => fit }) {
  const { strikes, pain, expectedMove } = view
  const frame = plotFrame({ ...size, window, axisWidth: AXIS_WIDTH })
  const gap = closeGap(strikes, rangeIn(strikes, window))
  const slots = barSlots(frame, strikes, rangeIn(strikes, frame.drawn), gap)
  const measures = measuresOf(metric)
  const height = (frame.height - FLAG_STRIP) / measures.length
  const panes = measures.map((key, place) =>
    buildPane({ view, key, frame, slots, style, extentFor, height, ceiling: FLAG_STRIP + place * height }),
  )

  const slotWidth = Math.max(4, Math.min(gap * frame.pixelsPerUnit, 48))
  return {
    view,
    frame,
    panes,
    slotWidth,
    bars: {
      reach: sharesSlots(frame, gap) ? FINGER_REACH : 0,
      panes: panes.map(({ scale, paths }) => ({ bottom: scale.bottom, boxes: paths.boxes })),
    },
    xTicks: linearTicks(frame, formatStrike, 58).filter(({ label }) => Number(label) >= 0),
    yTicks: panes.flatMap(({ scale, note }) => (note ? [] : scale.ticks)),
    zeroLines: panes.map(({ scale }) => horizontalPath(frame, scale.y(0))).join(''),
    marks: buildMarks(view, measures, frame),
    zone: pain && painZonePath(pain.zone, frame, panes, slotWidth),
    move: expectedMove && expectedMovePath(expectedMove, frame),
    curve: pain && painCurve ? painCurvePath(view, frame, panes.at(-1).scale) : null,
  }
}
