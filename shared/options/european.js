import { impliedDeviation } from './impliedVolatility.js'
import { normalCdf } from './normal.js'

const { abs, exp, log, sqrt, PI } = Math
const INVERSE_ROOT_TWO_PI = 1 / sqrt(2 * PI)
// Time value below this share of the price is rounding noise from taking off the intrinsic value.
const NOISE = 1e-12

/** A European option's fair price at a given volatility. */
export function optionPrice({ type, forward, strike, years, rate, iv }) {
  const sign = type === 'call' ? 1 : -1
  const deviation = iv * sqrt(years)
  const d1 = log(forward / strike) / deviation + deviation / 2
  const payoff = forward * normalCdf(sign * d1) - strike * normalCdf(sign * (d1 - deviation))
  return exp(-rate * years) * sign * payoff
}

/** `valueOption` without early exercise. Greeks are against the spot or, `onForward`, the forward held still. */
export function valueEuropean({ type, price, spot, forward, strike, years, rate }, onForward) {
  const underlying = onForward ? forward : spot
  if (!(price > 0 && years > 0 && strike > 0 && forward > 0 && underlying > 0)) return null

  const sign = type === 'call' ? 1 : -1
  const discount = exp(-rate * years)
  const undiscounted = price / discount
  const intrinsic = sign * (forward - strike)
  const timeValue = intrinsic > 0 ? undiscounted - intrinsic : undiscounted
  if (!(timeValue > NOISE * undiscounted && timeValue < (forward < strike ? forward : strike))) return null

  const moneyness = log(forward / strike)
  const scale = sqrt(forward * strike)
  const deviation = impliedDeviation(abs(moneyness), abs(intrinsic) / scale, timeValue / scale)
  if (deviation === null) return null

  const rootYears = sqrt(years)
  const iv = deviation / rootYears
  const d1 = moneyness / deviation + deviation / 2
  const bell = exp(-0.5 * d1 * d1)
  const density = discount * forward * INVERSE_ROOT_TWO_PI * bell
  // The price is the first leg less the second.
  const assetLeg = sign * discount * forward * normalCdf(sign * d1, bell)
  const cashLeg = assetLeg - price
  const carry = onForward ? 0 : log(forward / spot) / years

  return {
    iv,
    delta: assetLeg / underlying,
    gamma: density / (underlying * underlying * deviation),
    theta: (rate * price - carry * assetLeg - (density * iv) / (2 * rootYears)) / 365,
    vega: (density * rootYears) / 100,
    rho: (years * (onForward ? -price : cashLeg)) / 100,
  }
}
