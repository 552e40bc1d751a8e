import { nearestIndex } from '@ovc/shared'
import { rangeIn } from '@/src/components/charts/viewport'

const PIXELS_PER_STRIKE = 7
const STRIKES_EACH_SIDE = 6
const QUIET_TAIL = 0.02
const FEWEST_STRIKES_ZOOMED = 4

/** The gap that a `share` of those between the strikes `[first, end)` lie under. A lone strike gets a fiftieth of its value. */
export function typicalGap(strikes, [first, end] = [0, strikes.length], share = 0.5) {
  if (strikes.length < 2) return strikes[0] / 50
  const from = Math.max(1, Math.min(first, strikes.length - 1))
  const gaps = new Float64Array(Math.max(1, end - from))
  for (let index = 0; index < gaps.length; index++)
    gaps[index] = strikes[from + index] - strikes[from + index - 1]
  return gaps.sort()[Math.floor((gaps.length - 1) * share)]
}

function padded(values, gap) {
  const low = Math.min(...values)
  const high = Math.max(...values)
  const pad = Math.max(gap, (high - low) * 0.04)
  return { from: low - pad, to: high + pad }
}

const known = (...values) => values.filter(Number.isFinite)

/** How far the chart pans and zooms: over every strike, and the spot. */
export function strikeLimits({ strikes, spot }) {
  const gap = typicalGap(strikes)
  return {
    ...padded(known(strikes[0], strikes.at(-1), spot), gap),
    minSpan: Math.min(gap, strikes[0]) * FEWEST_STRIKES_ZOOMED,
  }
}

/** The strikes between which nearly all of a measure's contracts lie; none when it has no contracts. */
function busyStrikes(strikes, { calls, puts }) {
  const total = calls.reduce((sum, count, index) => sum + count + puts[index], 0)
  const ends = []
  let passed = 0
  for (let index = 0; total > 0 && ends.length < 2; index++) {
    passed += calls[index] + puts[index]
    if (ends.length === 0 && passed > total * QUIET_TAIL) ends.push(strikes[index])
    if (passed >= total * (1 - QUIET_TAIL)) ends.push(strikes[index])
  }
  return ends
}

/** The busy strikes around the spot, as many as stay readable at this width, widened to take in max pain. */
export function openingWindow({ strikes, volume, oi, spot, pain }, width) {
  const centre = spot ?? pain?.strike ?? strikes[strikes.length >> 1]
  const nearest = nearestIndex(strikes, centre)
  const near = [
    Math.max(0, nearest - STRIKES_EACH_SIDE),
    Math.min(strikes.length, nearest + STRIKES_EACH_SIDE + 1),
  ]
  const gap = typicalGap(strikes, near)
  const reach = (gap * width) / PIXELS_PER_STRIKE / 2
  const readable = [
    ...busyStrikes(strikes, volume),
    ...busyStrikes(strikes, oi),
    strikes[near[0]],
    strikes[near[1] - 1],
  ].map((strike) => Math.min(Math.max(strike, centre - reach), centre + reach))
  return padded(known(...readable, centre, strikes[nearest], pain?.strike), gap)
}

export function hasStrikesIn(strikes, window) {
  const [first, end] = rangeIn(strikes, window)
  return first < end
}
