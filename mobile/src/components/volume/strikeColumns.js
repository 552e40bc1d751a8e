import { maxPain, memoizeByObject, painReference, pairByStrike, seriesTotals } from '@ovc/shared'

function largest(strikes, counts) {
  const count = counts.reduce((a, b) => Math.max(a, b), 0)
  return count > 0 ? { strike: strikes[counts.indexOf(count)], count } : null
}

function build(chain) {
  const rows = pairByStrike(chain.contracts)
  const strikes = rows.map(({ strike }) => strike)
  const sides = (field) => ({
    calls: rows.map(({ call }) => call?.[field] ?? 0),
    puts: rows.map(({ put }) => put?.[field] ?? 0),
  })
  const oi = sides('openInterest')
  return {
    strikes,
    volume: sides('volume'),
    oi,
    spot: chain.underlyingPrice,
    pain: maxPain(chain.contracts, painReference(chain)),
    totals: seriesTotals(chain.contracts),
    largestCallOI: largest(strikes, oi.calls),
    largestPutOI: largest(strikes, oi.puts),
  }
}

/** Everything that the Options Volume tab shows of a chain, as columns by strike. Worked out once a reply. */
export const strikeColumns = memoizeByObject(build)
