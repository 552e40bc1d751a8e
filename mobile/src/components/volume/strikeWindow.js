import { memoizeByObject, nearestIndex } from '@ovc/shared'
import { rangeIn, spanOf } from '@/src/components/charts/viewport'
import { lastForView } from './strikeView'

const PIXELS_PER_STRIKE = 7
const STRIKES_EACH_SIDE = 6
// The walls open in view too, if strikes then stay this far apart.
const PIXELS_PER_STRIKE_WITH_WALLS = 4.5
const QUIET_TAIL = 0.02
// Bars are sized for the close strikes, so that sparse wings do not look heavier than they are.
const CLOSE_GAP_SHARE = 0.12
const FEWEST_STRIKES_ZOOMED = 4

/** The gap between the closer of the strikes `[first, end)`. A lone strike gets a fiftieth of its value. */
export function closeGap(strikes, [first, end] = [0, strikes.length]) {
  if (strikes.length < 2) return strikes[0] / 50
  const from = Math.max(1, Math.min(first, strikes.length - 1))
  const gaps = new Float64Array(Math.max(1, end - from))
  for (let index = 0; index < gaps.length; index++)
    gaps[index] = strikes[from + index] - strikes[from + index - 1]
  return gaps.sort()[Math.floor((gaps.length - 1) * CLOSE_GAP_SHARE)]
}

function padded(values, gap) {
  const low = Math.min(...values)
  const high = Math.max(...values)
  const pad = Math.max(gap, (high - low) * 0.04)
  return { from: low - pad, to: high + pad }
}

const known = (...values) => values.filter(Number.isFinite)

/** How far the chart pans and zooms: over every strike, and the spot. */
export const strikeLimits = memoizeByObject(({ strikes, spot }) => {
  const gap = closeGap(strikes)
  return {
    ...padded(known(strikes[0], strikes.at(-1), spot), gap),
    minSpan: Math.min(gap, strikes[0]) * FEWEST_STRIKES_ZOOMED,
  }
})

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
export function openingWindow({ strikes, sides, spot, pain, analysis }, width) {
  const centre = spot ?? pain?.strike ?? strikes[strikes.length >> 1]
  const nearest = nearestIndex(strikes, centre)
  const near = [
    Math.max(0, nearest - STRIKES_EACH_SIDE),
    Math.min(strikes.length, nearest + STRIKES_EACH_SIDE + 1),
  ]
  const gap = closeGap(strikes, near)
  const reach = (gap * width) / PIXELS_PER_STRIKE / 2
  const readable = [
    ...busyStrikes(strikes, sides('volume')),
    ...busyStrikes(strikes, sides('oi')),
    strikes[near[0]],
    strikes[near[1] - 1],
  ].map((strike) => Math.min(Math.max(strike, centre - reach), centre + reach))
  const shown = known(...readable, centre, strikes[nearest], pain?.strike)
  for (const wall of known(analysis.walls.call?.strike, analysis.walls.put?.strike)) {
    const span = spanOf(padded([...shown, wall], gap))
    if ((gap * width) / span >= PIXELS_PER_STRIKE_WITH_WALLS) shown.push(wall)
  }
  return padded(shown, gap)
}

const rememberedOpening = lastForView(openingWindow)

function hasStrikesIn(strikes, window) {
  const [first, end] = rangeIn(strikes, window)
  return first < end
}

/**
 * Gives `windowFor(view, width, chosen)`. A window that the trader chose stays from one series to the next, unless
 * that has nothing in it. Otherwise one is fitted for each series and width, but never for a refresh or another day.
 * Its `copy()` answers likewise and leaves this one as it was.
 */
export function createWindowMemory(fitted = null) {
  function windowFor(view, width, chosen) {
    const isOwn = chosen?.key === view.key
    if (chosen && (isOwn || hasStrikesIn(view.strikes, chosen.window))) return chosen.window
    if (fitted?.key !== view.key || fitted.width !== width)
      fitted = { key: view.key, width, window: rememberedOpening(view, width) }
    return fitted.window
  }
  return Object.assign(windowFor, { copy: () => createWindowMemory(fitted) })
}

/**
 * Gives `extentFor(axis, fitting, { isLocked, holdsDays, place, date })`: the `{ low, high }` that a value axis shows,
 * where `fitting` would just fit the bars. It holds still while locked, and from day to day at one `place`.
 * It too has a `copy()`.
 */
export function createAxisMemory(axes = new Map()) {
  function extentFor(axis, fitting, { isLocked, holdsDays, place, date }) {
    const last = axes.get(axis)
    const holds = last && (isLocked || (holdsDays && last.place === place && last.date !== date))
    if (holds && last.extent.high > last.extent.low) return last.extent
    axes.set(axis, { extent: fitting, place, date })
    return fitting
  }
  return Object.assign(extentFor, { copy: () => createAxisMemory(new Map(axes)) })
}

/** The window of a link's `range`, or null. */
export function windowOfRange(range) {
  const [from, to] = (/^(-?[\d.]+)-([\d.]+)$/.exec(range) ?? []).slice(1).map(Number)
  return to - from >= 0.01 && to - from < 1e7 ? { from, to } : null
}
