import { isIndex } from '../market/symbols.js'
import { chainForward } from './forward.js'
import { yearsToExpiry } from './series.js'
import { midPrice } from './strikes.js'
import { valueOption } from './valueOption.js'

// This close to expiry, a spot a few cents behind the options would read as a huge yield.
const NO_YIELD_UNDER_YEARS = 7 / 365

/** What every contract of a chain is valued with. `forward` is null where the series has no IV or Greeks. */
export function pricingInputs(chain, rows) {
  const { symbol, rate, underlyingPrice } = chain
  const years = yearsToExpiry(chain, Date.parse(chain.pricedAt))
  const forward = chainForward(chain, rows)
  const model = isIndex(symbol) ? 'black-76' : 'black-scholes'
  const followsForward = model === 'black-scholes' && forward !== null && years < NO_YIELD_UNDER_YEARS
  const spot = followsForward ? forward * Math.exp(-rate * years) : underlyingPrice
  return { model, underlyingPrice, spot, forward, years, rate }
}

/** IV and Greeks from the contract's mid, or null. */
export function valueContract(contract, { model, spot, forward, years, rate }) {
  const price = midPrice(contract)
  if (price === null) return null
  return valueOption({
    model,
    type: contract.type,
    price,
    spot,
    forward,
    strike: contract.strike,
    years,
    rate,
  })
}

/**
 * Put-call parity at one strike, or null without both mids. `gap` is against the spot, so dividends pull it
 * below zero; `forwardGap` is free of them, and `beyondSpread` says that the spreads cannot explain it.
 */
export function parityAt({ strike, call, put }, { underlyingPrice, forward, years, rate }) {
  const callMid = midPrice(call)
  const putMid = midPrice(put)
  if (callMid === null || putMid === null || forward === null) return null
  const discount = Math.exp(-rate * years)
  const forwardGap = callMid - putMid - discount * (forward - strike)
  return {
    gap: underlyingPrice > 0 ? callMid - putMid - (underlyingPrice - strike * discount) : null,
    forwardGap,
    beyondSpread: Math.abs(forwardGap) > (call.ask - call.bid + put.ask - put.bid) / 2 + 1e-9,
  }
}
