import { nearestIndex } from './strikes.js'

// Strikes are whole thousandths, so sums in that unit are integers and ties are exact.
const THOUSANDTHS = 1000
const ZONE_PERCENT = 101

function openInterestByStrike(contracts) {
  const rows = new Map()
  for (const { strike, type, openInterest } of contracts) {
    const level = Math.round(strike * THOUSANDTHS)
    let row = rows.get(level)
    if (!row) rows.set(level, (row = { level, call: 0, put: 0 }))
    row[type] += openInterest ?? 0
  }
  return [...rows.values()].sort((a, b) => a.level - b.level)
}

// Between two strikes, pain moves by the gap times the calls below less the puts above.
function painAtEachStrike(rows) {
  let slope = 0
  let pain = 0
  for (const { level, put } of rows) {
    slope -= put
    pain += put * (level - rows[0].level)
  }
  return rows.map((row, index) => {
    if (index > 0) pain += slope * (row.level - rows[index - 1].level)
    slope += row.call + row.put
    return pain
  })
}

/**
 * The strike at which one series' holders would collect least, or null when it has no open interest.
 * A tie goes to the strike nearest `referencePrice`. `zone` spans the strikes within 1% of the least pain,
 * and `curve` has the pain at every strike from the lowest, in contracts times points.
 */
export function maxPain(contracts, referencePrice) {
  const rows = openInterestByStrike(contracts)
  if (!rows.some(({ call, put }) => call + put > 0)) return null

  const pains = painAtEachStrike(rows)
  const least = pains.reduce((a, b) => Math.min(a, b))
  const levelsWhere = (test) => rows.filter((_, index) => test(pains[index])).map(({ level }) => level)
  const tied = levelsWhere((pain) => pain === least)
  const zone = levelsWhere((pain) => pain * 100 <= least * ZONE_PERCENT)
  const reference = Math.round((referencePrice ?? 0) * THOUSANDTHS * 1000) / 1000

  return {
    strike: tied[nearestIndex(tied, reference)] / THOUSANDTHS,
    pain: least / THOUSANDTHS,
    zone: { low: zone[0] / THOUSANDTHS, high: zone.at(-1) / THOUSANDTHS },
    curve: pains.map((pain) => pain / THOUSANDTHS),
  }
}

/** The price that breaks a max pain tie in a chain. */
export const painReference = ({ previousClose, underlyingPrice }) => previousClose ?? underlyingPrice
