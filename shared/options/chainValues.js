import { isIndex } from '../market/symbols.js'
import { chainForward } from './forward.js'
import { yearsToExpiry } from './series.js'
import { midPrice } from './strikes.js'
import { valueOption } from './valueOption.js'

// This close to expiry, a spot a few cents behind the options would read as a huge yield.
const NO_YIELD_UNDER_YEARS = 7 / 365
const FORWARD_STEPS = 8
const SAME_IV = 5e-5

function withForward(inputs, forward) {
  const { model, underlyingPrice, years, rate } = inputs
  const hasNoYield = model !== 'black-76' && forward !== null && years < NO_YIELD_UNDER_YEARS
  return { ...inputs, forward, spot: hasNoYield ? forward * Math.exp(-rate * years) : underlyingPrice }
}

/** What every contract of a chain is valued with. `forward` is null where the series has no IV or Greeks. */
export function pricingInputs(chain, rows) {
  const { symbol, rate, underlyingPrice } = chain
  const years = yearsToExpiry(chain, Date.parse(chain.pricedAt))
  const model = isIndex(symbol) ? 'black-76' : 'black-scholes'
  return withForward({ symbol, model, underlyingPrice, years, rate }, chainForward(chain, rows))
}

/**
 * A stock's or ETF's `pricingInputs` under the American model; an index's stay as they are. Early exercise bends
 * parity, so the forward, and with it the yield, moves to where the pair that gave it has one IV.
 */
export function americanInputs({ rows, inputs }) {
  if (inputs.model === 'black-76') return inputs
  const start = { ...inputs, model: 'american' }
  const [pair] = rows
    .filter((row) => Math.abs(parityAt(row, inputs)?.forwardGap) < 1e-9)
    .sort((a, b) => Math.abs(a.strike - inputs.forward) - Math.abs(b.strike - inputs.forward))
  let best = { inputs: start, gap: Infinity }
  let trial = start
  for (let step = 0; pair && step < FORWARD_STEPS && Math.abs(best.gap) > SAME_IV; step++) {
    const call = valueContract(pair.call, trial)
    const put = valueContract(pair.put, trial)
    if (!call || !put) break
    const gap = call.iv - put.iv
    const slope =
      step === 0
        ? ((put.delta / put.vega - call.delta / call.vega) * trial.spot) / trial.forward / 100
        : (gap - best.gap) / (trial.forward - best.inputs.forward)
    if (Math.abs(gap) < Math.abs(best.gap)) best = { inputs: trial, gap }
    trial = withForward(start, trial.forward - gap / slope)
  }
  return best.inputs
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
