import { valueContract } from './chainValues.js'

const { abs, ceil, exp, log, max, min, round, sqrt, PI } = Math
const INVERSE_ROOT_TWO_PI = 1 / sqrt(2 * PI)
const FLIP_REACH = 0.15
// A profile has the total at prices 0.1% apart, the spot being at SPOT_INDEX, so several series' profiles add up.
const STEP = 0.001
const SPOT_INDEX = ceil(-log(1 - FLIP_REACH) / STEP)
const POINTS = SPOT_INDEX + ceil(log(1 + FLIP_REACH) / STEP) + 1
const NEGLIGIBLE_DOLLARS = 1e-6

/**
 * One series' gamma exposure in dollars per 1% move: `calls` (positive) and `puts` (negative) beside `rows`, null
 * where unknown. `leftOut` is the OI without an IV on either side of its strike. Under both European models,
 * gamma × U² is the discounted F·φ(d1) ÷ σ√T, so as the price moves each contract traces one of `bells`.
 */
export function gammaExposure(rows, inputs) {
  const { forward, years, rate } = inputs
  const bells = []
  let leftOut = 0

  function exposureOf(contract, iv, sign) {
    const openInterest = contract?.openInterest ?? null
    if (!openInterest) return openInterest
    if (iv === null) {
      leftOut += openInterest
      return null
    }
    const deviation = iv * sqrt(years)
    const d1 = log(forward / contract.strike) / deviation + deviation / 2
    const height = (sign * openInterest * exp(-rate * years) * forward * INVERSE_ROOT_TWO_PI) / deviation
    bells.push({ height, d1, deviation })
    return height * exp(-0.5 * d1 * d1)
  }

  const ivOf = (contract) => valueContract(contract, inputs)?.iv ?? null
  const calls = []
  const puts = []
  for (const { call, put } of rows) {
    const isOpen = call?.openInterest > 0 || put?.openInterest > 0
    const callIv = isOpen ? ivOf(call) : null
    const putIv = isOpen ? ivOf(put) : null
    calls.push(exposureOf(call, callIv ?? putIv, 1))
    puts.push(exposureOf(put, putIv ?? callIv, -1))
  }
  // The zeros of empty strikes would otherwise add up to a known total for a series that has no IV at all.
  if (bells.length === 0 && leftOut > 0)
    return { calls: calls.fill(null), puts: puts.fill(null), leftOut, bells }
  return { calls, puts, leftOut, bells }
}

/** A series' total exposure at each price within reach of the spot, with IVs held and the forward scaled. */
export function gammaProfile(bells) {
  const profile = new Float64Array(POINTS)
  for (const { height, d1, deviation } of bells) {
    const stride = STEP / deviation
    const top = max(0, min(POINTS - 1, round(SPOT_INDEX - d1 / stride)))
    const atTop = d1 + (top - SPOT_INDEX) * stride
    const peak = height * exp((top - SPOT_INDEX) * STEP - 0.5 * atTop * atTop)
    const decay = exp(-stride * stride)
    profile[top] += peak
    // On even steps a bell's ratio from one point to the next shrinks by a constant, which saves millions of exps.
    for (let direction = -1; direction <= 1; direction += 2) {
      let ratio = exp(direction * (STEP - atTop * stride) - 0.5 * stride * stride)
      let value = peak * ratio
      for (
        let at = top + direction;
        at >= 0 && at < POINTS && abs(value) > NEGLIGIBLE_DOLLARS;
        at += direction
      ) {
        profile[at] += value
        ratio *= decay
        value *= ratio
      }
    }
  }
  return profile
}

/** The profile of a series whose price has since been multiplied by `ratio`, about the new price. */
export function movedProfile({ rows, inputs, gamma }, ratio) {
  const move = log(ratio)
  if (!(abs(move) > STEP && abs(move) < Infinity)) return gamma.profile
  const moved = ({ height, d1, deviation }) => ({
    height: height * ratio,
    d1: d1 + move / deviation,
    deviation,
  })
  return gammaProfile(gammaExposure(rows, inputs).bells.map(moved))
}

/** The price nearest `spot`, within 15%, at which the sum of the profiles changes sign; else null. */
export function gammaFlip(profiles, spot) {
  if (!(spot > 0)) return null
  let nearest = Infinity
  let last = null
  for (let at = 0; at < POINTS; at++) {
    const total = profiles.reduce((sum, profile) => sum + profile[at], 0)
    if (total === 0) continue
    if (last && last.total > 0 !== total > 0) {
      const crossing = last.at + ((at - last.at) * last.total) / (last.total - total)
      const move = exp((crossing - SPOT_INDEX) * STEP) - 1
      if (abs(move) < abs(nearest)) nearest = move
    }
    last = { at, total }
  }
  return abs(nearest) <= FLIP_REACH ? spot * (1 + nearest) : null
}
