import { americanPut, firstBoundary, refineBoundary } from './americanPut.js'
import { valueEuropean } from './european.js'

const { abs, exp, log, max, min, sqrt } = Math
// As a share of the strike.
const NOISE = 1e-9
const BUMP = 1e-7
const MAX_STEPS = 40
const MAX_REFINEMENTS = 20
const REFINEMENTS_A_BUMP = 3

/** What the put is worth with no volatility: exercised at the best moment, which is then known. */
function leastPrice({ spot, interest, dividends }) {
  const exercisedAt = (share) => exp(-interest * share) - spot * exp(-dividends * share)
  const turn = log((dividends * spot) / interest) / (dividends - interest)
  return max(0, exercisedAt(0), exercisedAt(1), turn > 0 && turn < 1 ? exercisedAt(turn) : 0)
}

/**
 * The σ√T that gives the put this price, or null; it leaves `boundary` solved. The secant steps are on the root of
 * the price above its least, which stays nearly straight down to where the put is exercised at once.
 */
function solveDeviation(boundary, put, price, guess) {
  const least = leastPrice(put)
  if (!(price > least * (1 + NOISE) && price < 1)) return null
  const target = sqrt(price - least)
  // The less there is to gain by waiting, the more exact the boundary must be.
  const settled = 0.01 * min(1, (price - 1 + put.spot) / (put.interest + abs(put.dividends)))

  let { deviation } = guess
  let low = 0
  let high = Infinity
  let before = null
  for (let count = 0; count < MAX_STEPS; count++) {
    for (let round = 0; round < MAX_REFINEMENTS; round++) {
      if (refineBoundary(boundary, put, deviation) <= settled) break
    }
    const error = sqrt(max(0, americanPut(boundary, put, deviation).price - least)) - target
    const slope = before ? (error - before.error) / (deviation - before.deviation) : guess.vega / (2 * target)
    const step = -error / slope
    if (abs(step) < 0.002 * deviation && abs(error) < 0.05 * target) return deviation + step

    // A step that leaves the bracket around the answer gives way to bisection.
    if (error < 0) low = deviation
    else high = deviation
    if (high - low < 1e-4 * low) return high
    before = { error, deviation }
    deviation += step
    if (!(deviation > low && deviation < high)) deviation = high === Infinity ? 2 * low : (low + high) / 2
  }
  return null
}

/** `valueOption` with early exercise, and the continuous yield that the forward implies. */
export function valueAmerican(option) {
  const { type, price, spot, forward, strike, years, rate } = option
  if (!(price > 0 && years > 0 && strike > 0 && forward > 0 && spot > 0)) return null

  // A call is the put with the spot and strike exchanged, and the rate and yield too.
  const isCall = type === 'call'
  const unit = isCall ? spot : strike
  const dividends = rate * years - log(forward / spot)
  const putAt = (interest) =>
    isCall
      ? { spot: strike / spot, interest: dividends, dividends: interest }
      : { spot: spot / strike, interest, dividends }
  const put = putAt(rate * years)

  const european = valueEuropean(option, false)
  const neverExercised = put.interest < NOISE && put.interest - put.dividends < NOISE
  if (neverExercised) return european
  // Only under a negative rate, where there are two boundaries.
  if (put.interest < 0) return null

  const rootYears = sqrt(years)
  const guess = european
    ? { deviation: european.iv * rootYears, vega: (100 * european.vega) / rootYears / unit }
    : { deviation: 2, vega: 0.2 }
  const boundary = firstBoundary()
  const deviation = solveDeviation(boundary, put, price / unit, guess)
  if (deviation === null) return null

  // Each starts from the same boundary, so that what is left of its error cancels in a difference.
  function revalue(bumpedPut, bumpedDeviation) {
    const moved = [...boundary]
    for (let round = 0; round < REFINEMENTS_A_BUMP; round++) refineBoundary(moved, bumpedPut, bumpedDeviation)
    return americanPut(moved, bumpedPut, bumpedDeviation)
  }
  const base = revalue(put, deviation)
  // So little time value that it is within the boundary's error: any lower volatility would do as well.
  if (!(base.curve > 0)) return null
  const perPoint = (bumped) => (unit * (bumped.price - base.price)) / BUMP / 100
  const delta = isCall ? base.price - put.spot * base.slope : base.slope
  const cashGamma = unit * put.spot * put.spot * base.curve
  const drift = (rate * years - dividends) * spot * delta
  // From the pricing equation, whose terms cancel at the boundary and there leave only their error.
  const decay = min(0, rate * years * price - drift - (deviation * deviation * cashGamma) / 2)

  return {
    iv: deviation / rootYears,
    delta,
    gamma: cashGamma / (spot * spot),
    theta: decay / years / 365,
    vega: perPoint(revalue(put, deviation + BUMP)) * rootYears,
    rho: perPoint(revalue(putAt(rate * years + BUMP), deviation)) * years,
  }
}
