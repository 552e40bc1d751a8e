import { blankColumn } from './columns.js'
import { splitByPeriod } from './periods.js'

/**
 * The typical price weighted by volume since each period began, as `{ values, starts }`, where `starts` holds each
 * period's first index. A period whose start is missing has no values.
 */
export function vwap(columns, period) {
  const { high, low, close, volume } = columns
  const averages = blankColumn(columns.count)
  const runs = splitByPeriod(columns, period)
  for (const { first, end, opened } of runs) {
    if (!opened) continue
    let traded = 0
    let shares = 0
    for (let index = first; index < end; index++) {
      traded += ((high[index] + low[index] + close[index]) / 3) * volume[index]
      shares += volume[index]
      if (shares > 0) averages[index] = traded / shares
    }
  }
  return { values: averages, starts: runs.map(({ first }) => first) }
}
