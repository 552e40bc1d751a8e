import { isAdjustedRoot } from '../market/symbols.js'
import { median } from '../median.js'
import { yearsToExpiry } from './series.js'
import { midPrice } from './strikes.js'

const WIDEST_SPREADS = 0.1
const FURTHEST_FROM_CONSENSUS = 0.05
const PAIRS_IN_CONSENSUS = 5
// Keeps rounding noise from deciding a comparison of two equal prices.
const NOISE = 1e-9

function tightPairs(rows, growth) {
  const pairs = []
  for (const { strike, call, put } of rows) {
    const callMid = midPrice(call)
    const putMid = midPrice(put)
    if (callMid === null || putMid === null) continue
    if (call.ask - call.bid + put.ask - put.bid > WIDEST_SPREADS * strike + NOISE) continue
    pairs.push({ strike, gap: Math.abs(callMid - putMid), forward: strike + growth * (callMid - putMid) })
  }
  return pairs
}

function consensusForward(pairs, spot, growth) {
  if (!(spot > 0)) return median(pairs.map(({ forward }) => forward))
  const nearest = [...pairs]
    .sort((a, b) => Math.abs(a.strike - spot) - Math.abs(b.strike - spot))
    .slice(0, PAIRS_IN_CONSENSUS)
  return median([spot * growth, ...nearest.map(({ forward }) => forward)])
}

/**
 * The forward that put-call parity gives at the sound pair whose two mids are closest; null without one.
 * A leftover or very wide quote can have the closest mids of all, so a pair must be tight and agree with the rest.
 */
export function impliedForward(rows, rate, years, spot = null) {
  const growth = Math.exp(rate * years)
  const pairs = tightPairs(rows, growth)
  const consensus = consensusForward(pairs, spot, growth)
  let best = null
  for (const pair of pairs) {
    const isSound = Math.abs(pair.forward - consensus) <= FURTHEST_FROM_CONSENSUS * consensus
    if (isSound && (!best || pair.gap < best.gap - NOISE)) best = pair
  }
  return best?.forward > 0 ? best.forward : null
}

/** A chain's forward, from its rows by strike. Expired and adjusted series have none. */
export function chainForward(chain, rows) {
  const { root, rate, underlyingPrice } = chain
  const years = yearsToExpiry(chain, Date.parse(chain.pricedAt))
  if (!(years > 0) || isAdjustedRoot(root)) return null
  return (
    impliedForward(rows, rate, years, underlyingPrice) ??
    (underlyingPrice > 0 ? underlyingPrice * Math.exp(rate * years) : null)
  )
}
