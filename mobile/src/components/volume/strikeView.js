import { analyzeChain, isAdjustedRoot, memoizeByObject, moneyPrice, seriesKey, sumKnown } from '@ovc/shared'
import { MEASURES } from './measures'

function oncePerKey(compute) {
  const known = {}
  return (key) => (known[key] ??= compute(key))
}

function sidesIn(rows, { field }) {
  const [call, put] = [`call${field}`, `put${field}`]
  return { calls: rows.map((row) => row[call]), puts: rows.map((row) => row[put]) }
}

function expectedMoveOf({ atTheMoney, inputs }) {
  const size = atTheMoney?.expectedMove
  const centre = size && moneyPrice(inputs)
  return centre ? { size, centre } : null
}

/**
 * What the chart shows of a reply: one series' chain, or a sum of several, which has no max pain or expected move.
 * `sides(measure)` is `{ calls, puts }` beside `strikes`, null where unknown. Each part is worked out once.
 */
export const strikeView = memoizeByObject((reply) => {
  const isSum = !reply.contracts
  // The server gives a sum in the shape of one chain's analysis.
  const analysis = isSum ? reply : analyzeChain(reply)
  const rows = analysis.strikes
  const sides = oncePerKey((key) => {
    const measure = MEASURES[key]
    return !isSum && measure.sidesOf ? measure.sidesOf(analysis) : sidesIn(rows, measure)
  })
  return {
    reply,
    analysis,
    isSum,
    key: isSum ? `${reply.from}..${reply.through}` : seriesKey(reply),
    strikes: rows.map(({ strike }) => strike),
    // An adjusted contract does not deliver 100 shares, so its strikes do not compare with their price.
    spot: !isSum && isAdjustedRoot(reply.root) ? null : reply.underlyingPrice,
    pain: isSum ? null : analysis.maxPain,
    expectedMove: isSum ? null : expectedMoveOf(analysis),
    sides,
    totals: oncePerKey((key) => ({ calls: sumKnown(sides(key).calls), puts: sumKnown(sides(key).puts) })),
  }
})

/** `draw(view, inputs)`, remembering each view's last result, so that a neighbour can be drawn before it is needed. */
export function lastForView(draw) {
  const results = new WeakMap()
  return (view, inputs) => {
    const key = JSON.stringify(inputs)
    if (results.get(view)?.key !== key) results.set(view, { key, result: draw(view, inputs) })
    return results.get(view).result
  }
}
