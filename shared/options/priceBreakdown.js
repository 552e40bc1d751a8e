import { midPrice } from './strikes.js'

/** How far a contract is in the money at `spot`, or 0. */
export const intrinsicValue = ({ type, strike }, spot) =>
  Math.max(0, type === 'call' ? spot - strike : strike - spot)

/**
 * What a contract's mid is made of, per share; a figure that cannot be known is null. A series without a forward
 * is expired or adjusted, and the share price does not say what an adjusted contract delivers.
 */
export function priceBreakdown(contract, { underlyingPrice, forward }) {
  const mid = midPrice(contract)
  const priced = mid !== null && forward !== null
  const intrinsic = forward !== null && underlyingPrice > 0 ? intrinsicValue(contract, underlyingPrice) : null
  return {
    mid,
    spread: mid === null ? null : contract.ask - contract.bid,
    intrinsic,
    timeValue: priced && intrinsic !== null ? mid - intrinsic : null,
    breakEven: priced ? contract.strike + (contract.type === 'call' ? mid : -mid) : null,
  }
}
