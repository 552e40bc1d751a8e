// A series' highs and lows on one date. Its `range` record is `[{ start, range }]`, one for each block. Most alerts
// are far from the price, and need only its `span` record, `{ lastStart, range }`, which covers all the blocks.
// A correction never narrows that, and at worst costs a look at them.
import { reachesThreshold } from '../../../../shared/index.js'
import { Grid } from '../codec.js'

const pack = ({ ids, high, low }) => ({ ids: Grid.of([ids], 1), prices: Grid.of([high, low], 1) })

function unpack({ ids, prices }) {
  const [high, low] = prices.unpack()
  return { ids: ids.unpack()[0], high, low }
}

/** Whether an alert at `{ above, below }` would fire within the range of a row of its `ids`. */
export function rangeReaches({ prices }, row, threshold) {
  const priceFor = (limit, table) => (limit === undefined ? null : prices.cell(table, row))
  return reachesThreshold(threshold, priceFor(threshold.above, 0), priceFor(threshold.below, 1))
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

/** The `range` and `span` records, both null before the day's first block, with one block's range taken in. */
export function withRange([blocks, span], start, range) {
  const others = blocks?.filter((block) => block.start !== start) ?? []
  const all = [...others, { start, range: pack(range) }].sort((a, b) => a.start - b.start)
  return [
    all,
    { lastStart: all.at(-1).start, range: pack(span ? spanning([unpack(span.range), range]) : range) },
  ]
}
