import { lowerBound, nearestIndex } from './strikes.js'

// Strikes are whole thousandths, so sums in that unit are integers and ties are exact.
const THOUSANDTHS = 1000
const ZONE_PERCENT = 101
// About one trade in this many ends up as new open interest.
const TRADES_PER_NEW_CONTRACT = 4
const CAUSES_LISTED = 3

const levelOf = (strike) => Math.round(strike * THOUSANDTHS)
const openInterestOf = ({ openInterest }) => openInterest ?? 0
const volumeOf = ({ volume }) => volume ?? 0

/** Gives `painCurve(sizeOf)`: the pain at every strike from the lowest, with `sizeOf` each contract open. */
function painCurvesOf(contracts) {
  const contractLevels = contracts.map(({ strike }) => levelOf(strike))
  const levels = [...new Set(contractLevels)].sort((a, b) => a - b)
  const places = contractLevels.map((level) => lowerBound(levels, level))

  return function painCurve(sizeOf) {
    // Between two strikes, pain moves by the gap times the calls below less the puts above.
    const open = levels.map(() => 0)
    let slope = 0
    let pain = 0
    contracts.forEach((contract, index) => {
      const size = sizeOf(contract)
      open[places[index]] += size
      if (contract.type === 'call') return
      slope -= size
      pain += size * (contractLevels[index] - levels[0])
    })
    const pains = levels.map((level, index) => {
      if (index > 0) pain += slope * (level - levels[index - 1])
      slope += open[index]
      return pain
    })
    const least = pains.reduce((a, b) => Math.min(a, b))
    const levelsWhere = (test) => levels.filter((_, index) => test(pains[index]))
    return { pains, least, levelsWhere, tied: levelsWhere((value) => value === least) }
  }
}

function breakTie(tied, referencePrice) {
  const reference = Math.round((referencePrice ?? 0) * THOUSANDTHS * 1000) / 1000
  return tied[nearestIndex(tied, reference)] / THOUSANDTHS
}

/** Why a series has no max pain, in a trader's words; null when it has one. */
export function noMaxPainReason(contracts) {
  if (!contracts.some(({ openInterest }) => openInterest > 0)) return 'No open interest'
  for (const side of ['call', 'put']) {
    if (contracts.some(({ type, openInterest }) => type === side && openInterest !== null)) continue
    return contracts.some(({ type }) => type === side) ? `No OI for the ${side}s` : `No ${side}s listed`
  }
  return null
}

/**
 * The strike at which one series' holders would collect least, or null (see `noMaxPainReason`).
 * A tie goes to the strike nearest `referencePrice`. `zone` spans the strikes within 1% of the least pain,
 * and `curve` has the pain at every strike from the lowest, in contracts times points.
 */
export function maxPain(contracts, referencePrice) {
  if (noMaxPainReason(contracts)) return null
  const { pains, least, levelsWhere, tied } = painCurvesOf(contracts)(openInterestOf)
  const zone = levelsWhere((pain) => pain * 100 <= least * ZONE_PERCENT)
  return {
    strike: breakTie(tied, referencePrice),
    pain: least / THOUSANDTHS,
    zone: { low: zone[0] / THOUSANDTHS, high: zone.at(-1) / THOUSANDTHS },
    curve: pains.map((pain) => pain / THOUSANDTHS),
  }
}

/** The price that breaks a max pain tie in a chain. The close comes first, so that the figure holds still all day. */
export function painReference({ previousClose, underlyingPrice, oiDate, volumeDate }) {
  // Before the open, the chain's own price is the close before its OI's day.
  return oiDate > volumeDate ? (underlyingPrice ?? previousClose) : (previousClose ?? underlyingPrice)
}

/**
 * Where the day's volume should leave max pain once OI takes it in: `{ strike, low, high }`. Null when OI already
 * has that volume, the volume is unknown, the series ends that day, or there is no max pain to start from.
 */
export function estimateNextMaxPain(chain) {
  const { contracts, expiry, oiDate, volumeDate } = chain
  const hasNewVolume = volumeDate === oiDate && contracts.some(({ volume }) => Number.isFinite(volume))
  if (!hasNewVolume || expiry <= oiDate || noMaxPainReason(contracts)) return null

  const painCurve = painCurvesOf(contracts)
  const tiedWhenOpening = (side) =>
    painCurve((contract) =>
      Math.max(0, openInterestOf(contract) + (contract.type === side ? 1 : -1) * volumeOf(contract)),
    ).tied
  const likely = painCurve(
    (contract) => TRADES_PER_NEW_CONTRACT * openInterestOf(contract) + volumeOf(contract),
  )
  return {
    strike: breakTie(likely.tied, painReference(chain)),
    low: tiedWhenOpening('call')[0] / THOUSANDTHS,
    high: tiedWhenOpening('put').at(-1) / THOUSANDTHS,
  }
}

/** The contracts whose OI change did most to move max pain, largest first. `part` is in contracts times points. */
export function painMoveCauses(contracts, from, to) {
  const payout = ({ type, strike }, price) => Math.max(0, type === 'call' ? price - strike : strike - price)
  return contracts
    .filter(({ oiChange }) => oiChange)
    .map((contract) => ({
      contract,
      part: contract.oiChange * (payout(contract, from) - payout(contract, to)),
    }))
    .filter(({ part }) => part > 0)
    .sort((a, b) => b.part - a.part)
    .slice(0, CAUSES_LISTED)
}
