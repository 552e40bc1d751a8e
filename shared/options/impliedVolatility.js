// The normalised form and the Householder step are from P. Jäckel, "Let's Be Rational", Wilmott (2015).
import { scaledErfc } from './normal.js'

// Without a JIT, each `Math.` is a lookup.
const { abs, log, sqrt, PI, SQRT1_2 } = Math
const ROOT_TWO_OVER_PI = sqrt(2 / PI)
// Each step quadruples the correct digits, so one this small leaves an error near 1e-11.
const LAST_STEP = 2.5e-3
const MAX_STEPS = 100

/**
 * Within 0.2% for most listed options, so that one step is usually enough. It inverts the normal (Bachelier) model
 * in the variables of Choi, Kim and Kwak (2009), with a short fit of our own in place of their long one, and then
 * corrects to the lognormal model by the series in Hagan and others, "Managing Smile Risk" (2002).
 */
function firstGuess(distance, gap, price) {
  const v = gap / (gap + 2 * price)
  const atTheMoney = v < 1e-6
  const eta = atTheMoney ? 1 : (2 * v) / log(1 + gap / price)
  const fit = ((0.939 - 0.2108 * eta) * eta + 0.5051) / (1 - 0.015 * eta)
  const normal = (atTheMoney ? 2 * price : distance / v) * sqrt(eta) * fit
  // The series overshoots wildly beyond 2, and the steps recover better from a guess that is too low.
  const square = normal < 2 ? normal * normal : 4
  return normal * (1 + square * (1 / 24 + square * (7 / 1920)))
}

/**
 * σ√T of an out-of-the-money option. `distance` is |ln(F/K)|; `gap` is |F − K| and `price` the undiscounted price,
 * both over √(FK). It solves on the log of the price, which is nearly linear where the price itself is flat.
 */
export function impliedDeviation(distance, gap, price) {
  let deviation = firstGuess(distance, gap, price)
  let low = 0
  let high = Infinity
  for (let count = 0; count < MAX_STEPS; count++) {
    const h = distance / deviation
    const t = deviation / 2
    const spread = scaledErfc((h - t) * SQRT1_2) - scaledErfc((h + t) * SQRT1_2)
    const error = log(spread / (2 * price)) - (h * h + t * t) / 2

    // `second` and `third` are those derivatives of the error over its first, `slope`.
    const slope = ROOT_TWO_OVER_PI / spread
    const steepness = (h * h) / deviation
    const second = steepness - t / 2 - slope
    const third = second * (second - slope) - (3 * steepness) / deviation - 0.25
    const newton = -error / slope
    const step = (newton * (1 + (second * newton) / 2)) / (1 + newton * (second + (third * newton) / 6))
    if (abs(newton) < LAST_STEP * deviation && abs(second * newton) < 2 * LAST_STEP) return deviation + step

    // A step that leaves the bracket around the answer gives way to bisection.
    if (error < 0) low = deviation
    else high = deviation
    deviation += step
    if (!(deviation > low && deviation < high)) deviation = high === Infinity ? 2 * low : (low + high) / 2
  }
  return null
}
