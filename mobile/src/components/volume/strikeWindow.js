import { nearestIndex } from '@ovc/shared'
import { rangeIn } from '@/src/components/charts/viewport'

const PIXELS_PER_STRIKE = 7
const FEWEST_STRIKES_ZOOMED = 4

/** The median gap between the strikes `[first, end)`. A lone strike gets a fiftieth of its value. */
export function typicalGap(strikes, [first, end] = [0, strikes.length]) {
  if (strikes.length < 2) return strikes[0] / 50
  const from = Math.max(1, Math.min(first, strikes.length - 1))
  const gaps = new Float64Array(Math.max(1, end - from))
  for (let index = 0; index < gaps.length; index++)
    gaps[index] = strikes[from + index] - strikes[from + index - 1]
  return gaps.sort()[(gaps.length - 1) >> 1]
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

/** As many strikes around the spot as stay readable at this width, widened to take in max pain. */
export function openingWindow({ strikes, spot, pain }, width) {
  const centre = spot ?? pain?.strike ?? strikes[strikes.length >> 1]
  const nearest = nearestIndex(strikes, centre)
  const gap = typicalGap(strikes, [nearest - 5, Math.min(strikes.length, nearest + 6)])
  const reach = (gap * width) / PIXELS_PER_STRIKE / 2
  const low = Math.max(strikes[0], centre - reach)
  const high = Math.min(strikes.at(-1), centre + reach)
  return padded(known(low, high, centre, strikes[nearest], pain?.strike), gap)
}

export function hasStrikesIn(strikes, window) {
  const [first, end] = rangeIn(strikes, window)
  return first < end
}
