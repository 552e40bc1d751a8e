import { settlementOf } from '../market/symbols.js'
import { analyzeChain } from './analyzeChain.js'
import { isExpired } from './series.js'

/** One row of `inspect`. */
export function summarizeChain(chain) {
  const { root, expiry } = chain
  const { forward, maxPain, totals } = analyzeChain(chain)
  return {
    root,
    expiry,
    settlement: settlementOf(root),
    expired: isExpired(chain, Date.parse(chain.pricedAt)),
    forward,
    callVolume: totals.callVolume,
    putVolume: totals.putVolume,
    totalCallOI: totals.totalCallOI,
    totalPutOI: totals.totalPutOI,
    maxPain: maxPain?.strike ?? null,
  }
}

/** One row of the expiry list. */
export function describeSeries(chain) {
  const { rows, totals, nextMaxPain, atTheMoney } = analyzeChain(chain)
  return {
    ...summarizeChain(chain),
    time: chain.time,
    oiDate: chain.oiDate,
    volumeDate: chain.volumeDate,
    isOld: chain.isOld,
    carriedShare: chain.carriedShare,
    previousOiDate: chain.previousOiDate,
    previousMaxPain: chain.previousMaxPain,
    callOIChange: totals.callOIChange,
    putOIChange: totals.putOIChange,
    nextMaxPain,
    strikeCount: rows.length,
    atTheMoney,
  }
}
