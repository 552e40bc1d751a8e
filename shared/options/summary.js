import { settlementOf } from '../market/symbols.js'
import { chainForward } from './forward.js'
import { maxPain, painReference } from './maxPain.js'
import { isExpired } from './series.js'
import { pairByStrike } from './strikes.js'

export function seriesTotals(contracts) {
  const totals = { callVolume: 0, putVolume: 0, totalCallOI: 0, totalPutOI: 0 }
  for (const { type, volume, openInterest } of contracts) {
    if (type === 'call') {
      totals.callVolume += volume
      totals.totalCallOI += openInterest
    } else {
      totals.putVolume += volume
      totals.totalPutOI += openInterest
    }
  }
  return totals
}

export const putCallRatio = (puts, calls) => (calls > 0 ? puts / calls : null)

/** One row of `inspect` and of the expiry list. */
export function summarizeChain(chain) {
  const { root, expiry, contracts } = chain
  return {
    root,
    expiry,
    settlement: settlementOf(root),
    expired: isExpired(chain, Date.parse(chain.pricedAt)),
    forward: chainForward(chain, pairByStrike(contracts)),
    ...seriesTotals(contracts),
    maxPain: maxPain(contracts, painReference(chain))?.strike ?? null,
  }
}
