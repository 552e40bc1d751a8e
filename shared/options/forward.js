import { isAdjustedRoot } from '../market/symbols.js'
import { yearsToExpiry } from './series.js'
import { midPrice } from './strikes.js'

/** The forward that put-call parity gives at the strike where the two mids are closest; null without a pair. */
export function impliedForward(rows, rate, years) {
  let best = null
  for (const { strike, call, put } of rows) {
    const callMid = midPrice(call)
    const putMid = midPrice(put)
    if (callMid === null || putMid === null) continue
    const difference = callMid - putMid
    // The margin keeps rounding noise from choosing between two equal differences.
    if (!best || Math.abs(difference) < Math.abs(best.difference) - 1e-9) best = { strike, difference }
  }
  const forward = best && best.strike + Math.exp(rate * years) * best.difference
  return forward > 0 ? forward : null
}

/** A chain's forward, from its rows by strike. Expired and adjusted series have none. */
export function chainForward(chain, rows) {
  const { root, rate, underlyingPrice } = chain
  const years = yearsToExpiry(chain, Date.parse(chain.pricedAt))
  if (years <= 0 || isAdjustedRoot(root)) return null
  return (
    impliedForward(rows, rate, years) ??
    (underlyingPrice > 0 ? underlyingPrice * Math.exp(rate * years) : null)
  )
}
