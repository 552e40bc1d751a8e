// The normalised form and the Householder step are from P. Jäckel, "Let's Be Rational", Wilmott (2015).
import { scaledErfc } from './normal.js'

const ROOT_TWO_PI = Math.sqrt(2 * Math.PI)
const ROOT_TWO_OVER_PI = Math.sqrt(2 / Math.PI)
// Each step quadruples the correct digits, so one this small leaves an error near 1e-12.
const LAST_STEP = 1e-3
const MAX_STEPS = 100

function firstGuess(distance, price) {
  // Near the money: Corrado and Miller's quadratic.
  const centred = price + distance / 2
  const discriminant = centred * centred - (distance * distance) / Math.PI
  if (discriminant > 0) return (ROOT_TWO_PI / 2) * (centred + Math.sqrt(discriminant))
  // In the wings: the normal tail, solved for the number of deviations to the strike.
  const tail = -2 * Math.log((ROOT_TWO_PI * price) / distance)
  const rough = 0.4 + 0.55 * Math.sqrt(tail)
  return distance / Math.sqrt(Math.max(0.8, tail - 2 * Math.log(rough * (rough * rough + 2))))
}

/**
 * σ√T of an out-of-the-money option. `distance` is |ln(F/K)|, and `price` is its undiscounted price over √(FK).
 * It solves on the log of the price, which is nearly linear where the price itself is flat.
 */
export function impliedDeviation(distance, price) {
  const target = Math.log(2 * price)
  let deviation = firstGuess(distance, price)
  let low = 0
  let high = Infinity
  for (let count = 0; count < MAX_STEPS; count++) {
    const h = distance / deviation
    const t = deviation / 2
    const spread = scaledErfc((h - t) * Math.SQRT1_2) - scaledErfc((h + t) * Math.SQRT1_2)
    const error = Math.log(spread) - (h * h + t * t) / 2 - target

    const slope = ROOT_TWO_OVER_PI / spread
    const bend = (h * h) / deviation - t / 2
    const second = bend - slope
    const third = second * (second - slope) - (3 * h * h) / (deviation * deviation) - 0.25
    const newton = -error / slope
    const step = (newton * (1 + (second * newton) / 2)) / (1 + newton * (second + (third * newton) / 6))
    if (Math.abs(newton) < LAST_STEP * deviation) return deviation + step

    if (error < 0) low = deviation
    else high = deviation
    deviation += step
    if (!(deviation > low && deviation < high)) deviation = high === Infinity ? 2 * low : (low + high) / 2
  }
  return null
}
