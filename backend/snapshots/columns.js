// A series' contracts as columns of numbers, with NaN for null. Sorted ids name the rows: by strike, calls first.
const THOUSANDTHS = 1000

export const idOf = ({ strike, type }) => Math.round(strike * THOUSANDTHS) * 2 + (type === 'put' ? 1 : 0)
export const strikeOf = (id) => Math.floor(id / 2) / THOUSANDTHS
export const typeOf = (id) => (id % 2 === 1 ? 'put' : 'call')

export const orNull = (value) => (Number.isNaN(value) ? null : value)
export const unknowns = (length) => new Float64Array(length).fill(NaN)

export const COLUMNS = ['ids', 'bid', 'ask', 'last', 'volume', 'openInterest', 'iv']

/** They share one buffer, since allocating a short column costs more than filling it. */
export function emptyColumns(length) {
  const cells = new Float64Array(COLUMNS.length * length)
  const [ids, bid, ask, last, volume, openInterest, iv] = COLUMNS.map((_, place) =>
    cells.subarray(place * length, (place + 1) * length),
  )
  return { ids, bid, ask, last, volume, openInterest, iv }
}

/** A snapshot's series with its columns as `contracts` too, which the shared maths takes. */
export function withContracts(series) {
  const { ids, bid, ask, last, volume, openInterest, iv } = series.columns
  const contracts = []
  for (let row = 0; row < ids.length; row++) {
    contracts.push({
      expiry: series.expiry,
      strike: strikeOf(ids[row]),
      type: typeOf(ids[row]),
      bid: orNull(bid[row]),
      ask: orNull(ask[row]),
      last: orNull(last[row]),
      volume: orNull(volume[row]),
      openInterest: orNull(openInterest[row]),
      iv: orNull(iv[row]),
    })
  }
  return { ...series, contracts }
}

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
