// A series' contracts as columns of numbers, with NaN for null. Sorted ids name the rows: by strike, calls first.
import { memoizeByObject } from '../../../shared/index.js'

const THOUSANDTHS = 1000

export const idOf = ({ strike, type }) => Math.round(strike * THOUSANDTHS) * 2 + (type === 'put' ? 1 : 0)
export const strikeOf = (id) => Math.floor(id / 2) / THOUSANDTHS
export const typeOf = (id) => (id % 2 === 1 ? 'put' : 'call')

export const orNull = (value) => (Number.isNaN(value) ? null : value)
export const unknowns = (length) => new Float64Array(length).fill(NaN)

export const columnsOf = memoizeByObject(({ contracts }) => {
  const [ids, bid, ask, last, volume, openInterest, iv] = Array.from(
    { length: 7 },
    () => new Float64Array(contracts.length),
  )
  for (let row = 0; row < contracts.length; row++) {
    const contract = contracts[row]
    ids[row] = idOf(contract)
    bid[row] = contract.bid ?? NaN
    ask[row] = contract.ask ?? NaN
    last[row] = contract.last ?? NaN
    volume[row] = contract.volume ?? NaN
    openInterest[row] = contract.openInterest ?? NaN
    iv[row] = contract.iv ?? NaN
  }
  return { ids, bid, ask, last, volume, openInterest, iv }
})

export function isSameColumn(a, b) {
  if (a === b) return true
  if (a?.length !== b?.length) return false
  for (let row = 0; row < a.length; row++) if (!Object.is(a[row], b[row])) return false
  return true
}

/** `ids` itself, when it already has all of `others`. */
export function unionOfIds(ids, others) {
  if (isSameColumn(ids, others)) return ids
  const known = aligned(ids, ids, others)
  const added = others.filter((_, row) => Number.isNaN(known[row]))
  return added.length === 0 ? ids : Float64Array.from([...ids, ...added]).sort()
}

/** A column whose rows are `fromIds`, or null, as one whose rows are `toIds`. */
export function aligned(column, fromIds, toIds) {
  if (column && isSameColumn(fromIds, toIds)) return column
  const result = unknowns(toIds.length)
  for (let row = 0, from = 0; column && row < toIds.length; row++) {
    while (from < fromIds.length - 1 && fromIds[from] < toIds[row]) from++
    if (fromIds[from] === toIds[row]) result[row] = column[from]
  }
  return result
}

export function countRows({ length }, isCounted) {
  let count = 0
  for (let row = 0; row < length; row++) if (isCounted(row)) count++
  return count
}
