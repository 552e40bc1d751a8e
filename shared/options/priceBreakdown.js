import { normalCdf } from './normal.js'
import { midPrice, toTicks } from './strikes.js'

/** How far a contract is in the money at `price`, or 0. */
export const intrinsicValue = ({ type, strike }, price) =>
  Math.max(0, type === 'call' ? price - strike : strike - price)

/** VIX options settle on where the index will be, which the spot cannot be held for. */
export const followsForward = ({ symbol }) => symbol === 'VIX'

/**
 * The price that a series' contracts are in the money against, or null. A series without a forward is expired or
 * adjusted, and the share price does not say what an adjusted contract delivers.
 */
export function moneyPrice(inputs) {
  const { forward, underlyingPrice } = inputs
  if (forward === null || followsForward(inputs)) return forward
  return underlyingPrice > 0 ? underlyingPrice : null
}

// An index option cannot be exercised early, so what it is sure of today is its forward's payout, discounted.
function intrinsicToday(contract, inputs) {
  const { model, forward, rate, years } = inputs
  if (model === 'black-76' && forward !== null)
    return Math.exp(-rate * years) * intrinsicValue(contract, forward)
  const price = moneyPrice(inputs)
  return price === null ? null : intrinsicValue(contract, price)
}

/**
 * What a contract's quote is made of, per share. A figure that cannot be known is null, as is the time value of a
 * price under intrinsic value. `spreadShare` is of the mid; `sellerYield` is a fraction a year.
 */
export function priceBreakdown(contract, inputs) {
  const { type, strike, bid, ask } = contract
  const mid = midPrice(contract)
  const intrinsic = intrinsicToday(contract, inputs)
  const timeValueAt = (price) =>
    mid !== null && intrinsic !== null && toTicks(price - intrinsic) >= 0 ? price - intrinsic : null
  const premium = timeValueAt(bid)
  const capital = type === 'put' ? strike : inputs.underlyingPrice
  return {
    mid,
    spread: mid === null ? null : ask - bid,
    spreadShare: mid === null ? null : (ask - bid) / mid,
    intrinsic,
    timeValue: timeValueAt(mid),
    breakEven: mid === null || inputs.forward === null ? null : strike + (type === 'call' ? mid : -mid),
    sellerYield: premium !== null && capital > 0 ? premium / capital / inputs.years : null,
  }
}

/** The model's chance that a contract expires in the money, at its own IV. */
export function chanceInTheMoney({ type, strike }, iv, { forward, years }) {
  const deviation = iv * Math.sqrt(years)
  const d2 = Math.log(forward / strike) / deviation - deviation / 2
  return normalCdf(type === 'call' ? d2 : -d2)
}
