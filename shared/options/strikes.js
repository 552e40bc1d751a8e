/** One series' contracts as `[{ strike, call, put }]`, lowest strike first. A missing side is null. */
export function pairByStrike(contracts) {
  const rows = new Map()
  for (const contract of contracts) {
    let row = rows.get(contract.strike)
    if (!row) rows.set(contract.strike, (row = { strike: contract.strike, call: null, put: null }))
    row[contract.type] = contract
  }
  return [...rows.values()].sort((a, b) => a.strike - b.strike)
}

/** The first index whose value is at least `target`, or the length. */
export function lowerBound(sorted, target) {
  'worklet'
  let low = 0
  let high = sorted.length
  while (low < high) {
    const middle = (low + high) >> 1
    if (sorted[middle] < target) low = middle + 1
    else high = middle
  }
  return low
}

/** The index of the value nearest `target`, the lower if two are equally near; -1 when there are none. */
export function nearestIndex(sorted, target) {
  'worklet'
  const above = lowerBound(sorted, target)
  if (above === sorted.length) return above - 1
  return above > 0 && target - sorted[above - 1] <= sorted[above] - target ? above - 1 : above
}

export const TICKS_PER_DOLLAR = 10_000

/** A price in whole hundredths of a cent. Thresholds compare these, since (0.1 + 0.7) / 2 is less than 0.4 in floating point. */
export const toTicks = (price) => Math.round(price * TICKS_PER_DOLLAR)

/** Null without a current, two-sided, uncrossed quote. */
export const midPrice = (contract) =>
  contract && contract.bid > 0 && contract.bid <= contract.ask && !contract.oldQuoteTime
    ? (contract.bid + contract.ask) / 2
    : null
