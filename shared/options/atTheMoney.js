import { valueContract } from './chainValues.js'
import { midPrice, nearestIndex } from './strikes.js'

const THIRTY_DAYS = 30 / 365
// How many strikes either side of the forward may stand in for one without a usable quote.
const REACH = 3

const meanOfKnown = (a, b) => (a === null || b === null ? (a ?? b) : (a + b) / 2)

/**
 * A series' at-the-money figures, at the strike nearest its forward that has an IV; null when none near it has.
 * `iv` is by IV type. `expectedMove` is the straddle's mid at the strike nearest the forward.
 */
export function atTheMoney(rows, inputs) {
  const { forward, years } = inputs
  if (forward === null || rows.length === 0) return null
  const centre = nearestIndex(
    rows.map(({ strike }) => strike),
    forward,
  )
  const callMid = midPrice(rows[centre].call)
  const putMid = midPrice(rows[centre].put)
  const expectedMove = callMid === null || putMid === null ? null : callMid + putMid

  const nearestFirst = rows
    .slice(Math.max(0, centre - REACH), centre + REACH + 1)
    .sort((a, b) => Math.abs(a.strike - forward) - Math.abs(b.strike - forward))
  for (const row of nearestFirst) {
    const call = valueContract(row.call, inputs)?.iv ?? null
    const put = valueContract(row.put, inputs)?.iv ?? null
    const both = meanOfKnown(call, put)
    if (both !== null) return { strike: row.strike, years, iv: { call, put, both }, expectedMove }
  }
  return null
}

/** The series either side of 30 days; or the nearest alone, when all lie on one side; or none. */
function aroundThirtyDays(termStructure, ivType) {
  const points = termStructure
    .filter((point) => point && !point.isOld && point.iv[ivType] !== null)
    .map(({ years, iv }) => ({ years, iv: iv[ivType] }))
    .sort((a, b) => a.years - b.years)
  const after = points.findIndex(({ years }) => years >= THIRTY_DAYS)
  return after < 0 ? points.slice(-1) : points.slice(Math.max(0, after - 1), after + 1)
}

/**
 * At-the-money IV interpolated in total variance to 30 days, from each series' `atTheMoney` as `analyzeChain` gives
 * it (nulls allowed). Old series stay out. With series on one side of 30 days only, it is the nearest one's: see
 * `currentIvDays`. `ivType` is 'call', 'put' or 'both'.
 */
export function currentIv(termStructure, ivType = 'both') {
  const [near, far] = aroundThirtyDays(termStructure, ivType)
  if (!far) return near?.iv ?? null
  const variance = ({ iv, years }) => iv * iv * years
  const weight = (THIRTY_DAYS - near.years) / (far.years - near.years)
  return Math.sqrt(((1 - weight) * variance(near) + weight * variance(far)) / THIRTY_DAYS)
}

/** The term that `currentIv` really has, to the nearest day; null without one. */
export function currentIvDays(termStructure, ivType = 'both') {
  const [near, far] = aroundThirtyDays(termStructure, ivType)
  return near ? Math.round((far ? THIRTY_DAYS : near.years) * 365) : null
}
