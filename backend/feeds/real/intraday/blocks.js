// Between points, `{ time, bid, ask, last, volume }` with NaN for null, and the records that hold them.
// A push is `{ time, ids, bid, ask, last, volume }`, a column each. A block is `{ newestTime, ids, strips }`:
// a strip holds a run of contracts, a column each, and is packed apart so that one contract is cheap to read.
import { alertPrice, lowAlertPrice, MINUTE } from '../../../../shared/index.js'
import { Grid } from '../codec.js'
import { typeOf, unknowns } from '../../../snapshots/columns.js'
import { BLOCK_MINUTES } from './layout.js'

const STRIP_CONTRACTS = 32

export const minuteOf = (time) => Math.floor(time / MINUTE)

/** Null where the source gave nothing but open interest. */
export function toPoint(time, bid, ask, last, volume) {
  return bid >= 0 || ask >= 0 || last >= 0 || volume >= 0 ? { time, bid, ask, last, volume } : null
}

export const pointOfPush = ({ time, bid, ask, last, volume }, row) =>
  toPoint(time, bid[row], ask[row], last[row], volume[row])

/** The points of one column, whose cells are every `step`th from `first`. */
function pointsIn(times, [lag, bid, ask, last, volume], first, step) {
  const points = []
  for (let row = 0, cell = first; row < times.length; row++, cell += step) {
    const time = times[row] - lag[cell]
    if (time > 0)
      points.push({ time, bid: bid[cell], ask: ask[cell], last: last[cell], volume: volume[cell] })
  }
  return points
}

/** `index` is the contract's place in the block's `ids`. */
export function pointsOfBlock({ strips }, index) {
  if (index < 0) return []
  const { width } = strips[0][1]
  const [rowTimes, cells] = strips[Math.floor(index / width)]
  return pointsIn(rowTimes.column(0)[0], cells.column(index % width), 0, 1)
}

function pointListsOf([rowTimes, cells]) {
  const [times] = rowTimes.unpack()
  const tables = cells.unpack()
  const { width } = cells
  return Array.from({ length: width }, (_, column) => pointsIn(times, tables, column, width))
}

/** A Map from each contract's id to its points: those of the block, if there is one, and then of the pushes. */
export function gatherPoints(block, pushes) {
  const byId = new Map(block?.strips.flatMap(pointListsOf).map((points, index) => [block.ids[index], points]))
  for (const push of pushes) {
    push.ids.forEach((id, row) => {
      const point = pointOfPush(push, row)
      if (point) addPoint(byId, id, point)
    })
  }
  return byId
}

export const addPoint = (byId, id, point) => byId.get(id)?.push(point) ?? byId.set(id, [point])

function lastAndExtremes(points) {
  let [highest, lowest, high, low] = [null, null, 0, Infinity]
  for (const point of points) {
    if ((alertPrice(point) ?? NaN) >= high) [highest, high] = [point, alertPrice(point)]
    if ((lowAlertPrice(point) ?? NaN) <= low) [lowest, low] = [point, lowAlertPrice(point)]
  }
  return points.filter((point) => point === highest || point === lowest || point === points.at(-1))
}

/**
 * Sorts the points, and gives those that are kept: a minute's last, and its highest and lowest, so that an alert
 * sees a spike between two checks. Of two with one time, the later in the list is a correction.
 */
export function thinned(points) {
  points.sort((a, b) => a.time - b.time)
  const kept = []
  let minuteStart = 0
  for (let index = 0; index < points.length; index++) {
    const { time } = points[index]
    const nextTime = index + 1 < points.length ? points[index + 1].time : Infinity
    if (nextTime > time) kept.push(points[index])
    if (minuteOf(nextTime) === minuteOf(time)) continue
    if (kept.length > minuteStart + 1) kept.push(...lastAndExtremes(kept.splice(minuteStart)))
    minuteStart = kept.length
  }
  return kept
}

// Points of one minute share a row, since neighbouring strikes move together and the codec makes use of that.
// A minute's extremes take the rows above its last. Gives the row of each minute's last.
function lastRows(pointLists, start) {
  const depths = new Int32Array(BLOCK_MINUTES)
  for (const points of pointLists) {
    let previous = -1
    let depth = 0
    for (const { time } of points) {
      const minute = minuteOf(time - start)
      depth = minute === previous ? depth + 1 : 1
      depths[minute] = Math.max(depths[minute], depth)
      previous = minute
    }
  }
  let row = -1
  return depths.map((depth) => (row += depth))
}

function toStrip(pointLists, start) {
  const width = pointLists.length
  const rows = lastRows(pointLists, start)
  // A row's points nearly always share a time, so each keeps only its lag behind the row's first.
  const times = unknowns(rows.at(-1) + 1)
  const tables = Array.from({ length: 5 }, () => unknowns(times.length * width))
  const [lag, bid, ask, last, volume] = tables
  pointLists.forEach((points, column) => {
    for (let index = points.length - 1, row = Infinity; index >= 0; index--) {
      const point = points[index]
      row = Math.min(row - 1, rows[minuteOf(point.time - start)])
      const cell = row * width + column
      times[row] ||= point.time
      lag[cell] = times[row] - point.time
      bid[cell] = point.bid
      ask[cell] = point.ask
      last[cell] = point.last
      volume[cell] = point.volume
    }
  })
  return [Grid.of([times], 1), Grid.of(tables, width)]
}

function rangeOf(pointLists) {
  const [high, low] = [unknowns(pointLists.length), unknowns(pointLists.length)]
  pointLists.forEach((points, row) => {
    for (const point of points) {
      const price = alertPrice(point)
      const lowPrice = price ?? lowAlertPrice(point)
      if (price !== null && !(high[row] >= price)) high[row] = price
      if (lowPrice !== null && !(low[row] <= lowPrice)) low[row] = lowPrice
    }
  })
  return { high, low }
}

/** The block that begins at `start`, and its range: `{ ids, high, low }` by the prices that alerts watch. */
export function toBlock(byId, start) {
  const byStrike = [...byId.keys()].sort((a, b) => a - b)
  const ids = Float64Array.from(
    ['call', 'put'].flatMap((type) => byStrike.filter((id) => typeOf(id) === type)),
  )
  const pointLists = Array.from(ids, (id) => thinned(byId.get(id)))
  const strips = []
  for (let first = 0; first < ids.length; first += STRIP_CONTRACTS) {
    strips.push(toStrip(pointLists.slice(first, first + STRIP_CONTRACTS), start))
  }
  const newestTime = pointLists.reduce((newest, points) => Math.max(newest, points.at(-1).time), 0)
  return { block: { newestTime, ids, strips }, range: { ids, ...rangeOf(pointLists) } }
}
