// A series' highs and lows on one date: `{ whole, blocks: [{ start, range }] }`. Most alerts are far from the price,
// and need only `whole`, which spans the blocks. A correction never narrows it, and at worst costs a look at them.
import { Grid } from '../codec.js'

const pack = ({ ids, high, low }) => [Grid.of([ids], 1), Grid.of([high, low], 1)]

function unpack(range) {
  const [ids, high, low] = range.flatMap((grid) => grid.unpack())
  return { ids, high, low }
}

/** A contract's `{ high, low }`, or null if the range does not have it. */
export function rangeOfContract([ids, prices], id) {
  const row = ids.unpack()[0].indexOf(id)
  if (row < 0) return null
  const [high, low] = prices.unpack()
  return { high: high[row], low: low[row] }
}

function spanning(ranges) {
  const byId = new Map()
  for (const { ids, high, low } of ranges) {
    ids.forEach((id, row) => {
      const span = byId.get(id) ?? byId.set(id, { high: NaN, low: NaN }).get(id)
      if (high[row] > span.high || Number.isNaN(span.high)) span.high = high[row]
      if (low[row] < span.low || Number.isNaN(span.low)) span.low = low[row]
    })
  }
  const column = (field) => Float64Array.from([...byId.values()].map((span) => span[field]))
  return { ids: Float64Array.from([...byId.keys()]), high: column('high'), low: column('low') }
}

/** `stored` may be null. */
export function withRange(stored, start, range) {
  const others = stored?.blocks.filter((block) => block.start !== start) ?? []
  return {
    whole: pack(stored ? spanning([unpack(stored.whole), range]) : range),
    blocks: [...others, { start, range: pack(range) }].sort((a, b) => a.start - b.start),
  }
}
