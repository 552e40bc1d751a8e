// An American put with a strike of 1 is the European one plus an integral over its exercise boundary (Kim, 1990).
// The boundary is the fixed point "B" of Andersen, Lake and Offengenden, "High-performance American option pricing"
// (2016). A short binomial tree misses the IV of a contract near that boundary by whole points.
// A put is `{ spot, interest, dividends }`, the last two being rT and qT. A `deviation` is σ√T.
import { normalCdf } from './normal.js'

const { abs, cos, exp, log, sin, sqrt, PI } = Math
const INVERSE_ROOT_TWO_PI = 1 / sqrt(2 * PI)
// Each plain step falls short of the fixed point.
const OVERSHOOT = 1.25

const listOf = (length, item) => Array.from({ length }, (_, index) => item(index))

// The boundary is solved at Chebyshev points of the root of the time left, as a share of the whole.
const NODE_COUNT = 4
const NODES = listOf(NODE_COUNT, (index) => (1 - cos((PI * (index + 1)) / NODE_COUNT)) / 2)

/** Each node's part in a value at `root`, for a polynomial that is 0 at expiry. */
const interpolationAt = (root) =>
  NODES.map((node) =>
    NODES.reduce(
      (part, other) => (other === node ? part : (part * (root - other)) / (node - other)),
      root / node,
    ),
  )

/** Gauss-Legendre points on 0 to 1, by Newton's method. */
const gaussPoints = (count) =>
  listOf(count, (index) => {
    let x = cos((PI * (index + 0.75)) / (count + 0.5))
    let slope
    for (let step = 0; step < 5; step++) {
      let [lower, value] = [1, x]
      for (let n = 2; n <= count; n++)
        [lower, value] = [value, ((2 * n - 1) * x * value - (n - 1) * lower) / n]
      slope = (count * (x * value - lower)) / (x * x - 1)
      x -= value / slope
    }
    return { at: (1 - x) / 2, weight: 1 / ((1 - x * x) * slope * slope) }
  })

/**
 * Points of an integral over the time from a node to expiry. Time runs as the square of a sine, which smooths the
 * square roots at both ends, and a `power` of 2 crowds the points towards the start.
 */
const integralFrom = (node, count, power) =>
  gaussPoints(count).map(({ at, weight }) => {
    const angle = (PI / 2) * at ** power
    return {
      root: node * sin(angle),
      weight: weight * (PI / 2) * power * at ** (power - 1) * node * node * sin(2 * angle),
      parts: interpolationAt(node * cos(angle)),
    }
  })

// The last point of each is expiry itself, where the boundary is the strike.
const NODE_INTEGRALS = NODES.map((node) => [
  ...integralFrom(node, 4, 1),
  { root: node, weight: 0, parts: null },
])
const PREMIUM_INTEGRAL = integralFrom(1, 16, 2)

/** A boundary is the squares of its depths at the nodes: how far its log lies under its ceiling, in σ√T. */
export const firstBoundary = () => NODES.map((node) => (2.4 - node) ** 2 * node * node)

function depthAt(boundary, parts) {
  let square = 0
  for (let node = 0; node < NODE_COUNT; node++) square += parts[node] * boundary[node]
  return square > 0 ? sqrt(square) : 0
}

const ceilingOf = (interest, dividends) => (dividends > interest ? log(interest / dividends) : 0)

/** Moves `boundary` towards the true one, and says how far today's depth moved. */
export function refineBoundary(boundary, { interest, dividends }, deviation) {
  const ceiling = ceilingOf(interest, dividends) / deviation
  const drift = (interest - dividends) / deviation - deviation / 2
  let moved = 0
  for (let node = 0; node < NODE_COUNT; node++) {
    const points = NODE_INTEGRALS[node]
    const depth = sqrt(boundary[node])
    let cash = 0
    let asset = 0
    for (let index = 0; index < points.length; index++) {
      const { root, weight, parts } = points[index]
      const d2 = ((parts ? depthAt(boundary, parts) : ceiling) - depth) / root + drift * root
      cash += (parts ? interest * weight : 1) * exp(-interest * root * root) * normalCdf(d2)
      asset +=
        (parts ? dividends * weight : 1) * exp(-dividends * root * root) * normalCdf(d2 + deviation * root)
    }
    const next = depth + OVERSHOOT * (ceiling - log(cash / asset) / deviation - depth)
    boundary[node] = next > 0 ? next * next : boundary[node] / 4
    moved = abs(sqrt(boundary[node]) - depth)
  }
  return moved
}

/** The put's `price`, and its `slope` and `curve` in the spot. At or under the boundary it is worth exercising. */
export function americanPut(boundary, { spot, interest, dividends }, deviation) {
  const height = (log(spot) - ceilingOf(interest, dividends)) / deviation
  if (height + sqrt(boundary[NODE_COUNT - 1]) <= 0) return { price: 1 - spot, slope: -1, curve: 0 }

  const drift = (interest - dividends) / deviation + deviation / 2
  const last = log(spot) / deviation + drift
  let slope = -exp(-dividends) * normalCdf(-last)
  let price = exp(-interest) * normalCdf(deviation - last) + spot * slope
  let curve = (INVERSE_ROOT_TWO_PI * exp(-dividends - (last * last) / 2)) / deviation
  for (let index = 0; index < PREMIUM_INTEGRAL.length; index++) {
    const { root, weight, parts } = PREMIUM_INTEGRAL[index]
    const above = height + depthAt(boundary, parts)
    const spread = deviation * root
    const d1 = above / root + drift * root
    const d2 = d1 - spread
    if (d2 > 8) continue
    const cash = weight * interest * exp(-interest * root * root)
    const asset = weight * dividends * exp(-dividends * root * root)
    const cashBell = exp((-d2 * d2) / 2)
    const assetBell = exp((-d1 * d1) / 2)
    const assetLeg = asset * normalCdf(-d1, assetBell)
    const cashDensity = (cash * cashBell * INVERSE_ROOT_TWO_PI) / (spot * spread)
    const assetDensity = (asset * assetBell * INVERSE_ROOT_TWO_PI) / spread
    price += cash * normalCdf(-d2, cashBell) - spot * assetLeg
    slope += assetDensity - cashDensity - assetLeg
    curve += (cashDensity * d1 - assetDensity * d2) / spread
  }
  return { price, slope, curve: curve / spot }
}
