import { atTheMoney, maxPain, memoizeByObject, painReference, pairByStrike, pricingInputs } from '@ovc/shared'

function peaksOf(contracts) {
  const peaks = { volume: 0, openInterest: 0 }
  for (const { volume, openInterest } of contracts) {
    if (volume > peaks.volume) peaks.volume = volume
    if (openInterest > peaks.openInterest) peaks.openInterest = openInterest
  }
  return peaks
}

function build(chain) {
  const rows = pairByStrike(chain.contracts)
  const strikes = rows.map(({ strike }) => strike)
  const inputs = pricingInputs(chain, rows)
  return {
    rows,
    strikes,
    inputs,
    spot: chain.underlyingPrice,
    // Where the table opens, even in a file without a price.
    money: chain.underlyingPrice ?? inputs.forward ?? strikes[strikes.length >> 1],
    atTheMoney: atTheMoney(rows, inputs),
    maxPain: maxPain(chain.contracts, painReference(chain))?.strike ?? null,
    peaks: peaksOf(chain.contracts),
  }
}

/** What holds for a whole chain, worked out once a reply. IV and Greeks wait until a row is about to be seen. */
export const chainModel = memoizeByObject(build)
