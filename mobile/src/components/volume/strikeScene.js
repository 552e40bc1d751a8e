// What the strike chart draws, as plain geometry.
import { extentOf, linearTicks, plotFrame, valueScale } from '@/src/components/charts/frame'
import { barSlots, pairedBarPaths, tallestBar } from '@/src/components/charts/pairedBars'
import { linePath } from '@/src/components/charts/paths'
import { contains, rangeIn } from '@/src/components/charts/viewport'
import { formatCompact, formatPrice, formatStrike } from '@/src/utils/format'
import { closeGap } from './strikeWindow'

export const FLAG_HEIGHT = 18
// The flags have a strip of their own above the bars, and each pane has one for its title.
const FLAG_STRIP = FLAG_HEIGHT + 4
const TITLE_STRIP = 20
const FLAG_GAP = 4
const CHARACTER_WIDTH = 6.3

const PANES = {
  volume: { title: 'Volume', empty: 'No volume' },
  oi: { title: 'Open interest', empty: 'No open interest' },
}

/** The tallest bar in view for each measure: what the value axes fit, or are locked at. */
export function tallestInView(columns, window, style) {
  const inView = rangeIn(columns.strikes, window)
  return { volume: tallestBar(columns.volume, inView, style), oi: tallestBar(columns.oi, inView, style) }
}

function buildPanes({ columns, frame, slots, metric, style, locked }) {
  const measures = metric === 'both' ? ['volume', 'oi'] : [metric]
  const tallest = tallestInView(columns, frame.window, style)
  const height = (frame.height - FLAG_STRIP) / measures.length
  return measures.map((measure, index) => {
    const ceiling = FLAG_STRIP + index * height
    const high = Math.max(1, (locked ?? tallest)[measure])
    const scale = valueScale({
      low: 0,
      high,
      top: ceiling + TITLE_STRIP,
      bottom: ceiling + height,
      format: formatCompact,
      whole: true,
    })
    const { title, empty } = PANES[measure]
    const overflow = tallest[measure] > scale.high ? ` (up to ${formatCompact(tallest[measure])})` : ''
    return {
      measure,
      title: tallest[measure] > 0 ? title + overflow : `${empty} at these strikes`,
      ceiling,
      scale,
      paths: pairedBarPaths(slots, columns[measure], style, scale, ceiling + 4),
    }
  })
}

function painCurvePath({ strikes, pain }, frame, { top, bottom }) {
  const widen = ([first, end]) => [Math.max(0, first - 1), Math.min(strikes.length, end + 1)]
  const high = extentOf([pain.curve], widen(rangeIn(strikes, frame.window))).high
  // The least pain sits on the floor, so that the shape shows however large the sums are.
  const y = (value) => bottom - 1 - ((value - pain.pain) / (high - pain.pain || 1)) * (bottom - top)
  return linePath(widen(rangeIn(strikes, frame.drawn)), (index) => frame.x(strikes[index]), pain.curve, y)
}

/** Centres each flag on its line, inside the plot, and moves two that would overlap apart. */
export function placeFlags(marks, width) {
  const flags = marks
    .map((mark) => {
      const flagWidth = Math.round(mark.label.length * CHARACTER_WIDTH + (mark.side ? 22 : 10))
      return {
        ...mark,
        width: flagWidth,
        left: Math.max(0, Math.min(mark.x - flagWidth / 2, width - flagWidth)),
      }
    })
    .sort((a, b) => a.x - b.x)
  const [left, right] = flags
  const overlap = right ? left.left + left.width + FLAG_GAP - right.left : 0
  if (overlap > 0) {
    left.left = Math.max(0, Math.min(left.left - overlap / 2, width - left.width - FLAG_GAP - right.width))
    right.left = left.left + left.width + FLAG_GAP
  }
  return flags
}

function buildMarks({ pain, spot }, frame) {
  const marks = [
    pain && { kind: 'pain', value: pain.strike, label: `Max pain ${formatStrike(pain.strike)}` },
    spot != null && { kind: 'spot', value: spot, label: `Spot ${formatPrice(spot)}` },
  ]
  const sideOf = (value) =>
    contains(frame.window, value) ? null : value < frame.window.from ? 'left' : 'right'
  return placeFlags(
    marks.filter(Boolean).map((mark) => ({ ...mark, x: frame.x(mark.value), side: sideOf(mark.value) })),
    frame.width,
  )
}

/** `locked` holds the value axes at an earlier `tallestInView`. A mark with a `side` is off that edge. */
export function strikeScene({ columns, size, window, metric, style, locked, painCurve }) {
  const { strikes, pain } = columns
  const frame = plotFrame({ ...size, window, axisWidth: 36 })
  const gap = closeGap(strikes, rangeIn(strikes, window))
  const slots = barSlots(frame, strikes, rangeIn(strikes, frame.drawn), gap)
  const panes = buildPanes({ columns, frame, slots, metric, style, locked })
  const halfSlot = Math.min((gap * frame.pixelsPerUnit) / 2, 22)
  return {
    frame,
    panes,
    top: FLAG_STRIP,
    xTicks: linearTicks(frame, formatStrike, 58).filter(({ label }) => Number(label) >= 0),
    yTicks: panes.flatMap(({ scale }) => scale.ticks),
    marks: buildMarks(columns, frame),
    zone: pain && { left: frame.x(pain.zone.low) - halfSlot, right: frame.x(pain.zone.high) + halfSlot },
    curve: pain && painCurve ? painCurvePath(columns, frame, panes.at(-1).scale) : null,
  }
}
