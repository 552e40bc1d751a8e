import { midPrice, parseContractSymbol, quoteReaches, reachesThreshold } from '../../../../shared/index.js'
import { toIso } from '../../../times.js'
import { decodeLazily, decoding } from '../codec.js'
import { idOf, orNull } from '../../../snapshots/columns.js'
import { under } from '../layout.js'
import { minuteOf, pointsOfBlock, thinned, toPoint } from './blocks.js'
import {
  BLOCK_MS,
  blockKey,
  MINUTES_HEAD,
  NO_MINUTES,
  prefixOf,
  rangeKey,
  spanKey,
  timeInKey,
} from './layout.js'
import { rangeReaches } from './ranges.js'

const toReply = ({ time, bid, ask, last, volume }) => ({
  time: toIso(time),
  bid: orNull(bid),
  ask: orNull(ask),
  last: orNull(last),
  volume: orNull(volume),
})

// Pushes are always read before blocks. One that is sealed in between is then seen twice, and never missed.
function openContract(market, symbol, { root, expiry, ...contract }, since) {
  const id = idOf(contract)
  const laneOn = (date) => ({ date, root, expiry })

  // Nearly every record of a series lists the same contracts as the one before.
  function rowFinder(unpack) {
    let known = null
    return ({ ids }) => {
      if (!known || Buffer.compare(known.bytes, ids.bytes) !== 0)
        known = { bytes: ids.bytes, row: unpack(ids).indexOf(id) }
      return known.row
    }
  }
  const rowIn = rowFinder((column) => column.unpack())
  const rowInRange = rowFinder((grid) => grid.unpack()[0])

  /** A list of one point, or of none. */
  function pointIn(push) {
    const row = rowIn(push)
    const point =
      row >= 0 &&
      toPoint(push.time, push.bid.at(row), push.ask.at(row), push.last.at(row), push.volume.at(row))
    return point ? [point] : []
  }

  async function pushesOn(date) {
    const pushes = await market.list(symbol, under(prefixOf.pushes(laneOn(date)), { from: timeInKey(since) }))
    return pushes.map(({ value }) => value)
  }

  async function pointsOn(date) {
    const unsealed = (await pushesOn(date)).flatMap(pointIn)
    const from = timeInKey(since - BLOCK_MS + 1)
    const blocks = await market.list(symbol, under(prefixOf.blocks(laneOn(date)), { from }))
    return [...blocks.flatMap(({ value }) => pointsOfBlock(value, rowIn(value))), ...unsealed]
  }

  async function sealedPoints(date, { start }) {
    const [block] = await market.get(symbol, [blockKey(laneOn(date), start)])
    return block ? pointsOfBlock(block, rowIn(block)) : []
  }

  async function blocksOn(date) {
    const [blocks] = await market.get(symbol, [rangeKey(laneOn(date))])
    return blocks?.filter(({ start }) => start + BLOCK_MS > since) ?? []
  }

  const isCrossing = (point, threshold) => point.time > since && quoteReaches(threshold, point)

  async function blockWithFirstCrossing(days, threshold) {
    function mayCross({ range }) {
      const row = rowInRange(range)
      return row >= 0 && rangeReaches(range, row, threshold)
    }
    for (const day of days) {
      for (const block of mayCross(day) ? await blocksOn(day.date) : []) {
        const points = mayCross(block) ? await sealedPoints(day.date, block) : []
        if (points.some((point) => isCrossing(point, threshold))) return points
      }
    }
    return []
  }

  async function newestBlock(days) {
    for (const { date } of days.toReversed()) {
      const block = (await blocksOn(date)).findLast(({ range }) => rowInRange(range) >= 0)
      if (block) return sealedPoints(date, block)
    }
    return []
  }

  // Each column costs as much to read as the next, and with a mid the trades do not count.
  function pushMayCross(push, threshold) {
    const row = rowIn(push)
    if (row < 0) return false
    const mid = midPrice({ bid: push.bid.at(row), ask: push.ask.at(row) })
    return mid
      ? reachesThreshold(threshold, mid, mid)
      : pointIn(push).some((point) => isCrossing(point, threshold))
  }

  function newestPoints(pushes) {
    for (const push of pushes.toReversed()) {
      const points = pointIn(push)
      if (points.length > 0) return points
    }
    return []
  }

  /** Holds the first crossing and the newest point. It opens only the records that can hold either. */
  async function pointsReaching(dates, threshold) {
    const pushes = (await Promise.all(dates.map(pushesOn))).flat()
    const spans = await market.get(symbol, dates.map(laneOn).map(spanKey))
    const days = dates
      .map((date, day) => ({ date, ...spans[day] }))
      .filter(({ lastStart }) => lastStart + BLOCK_MS > since)
    const crossed = await blockWithFirstCrossing(days, threshold)

    const lastMinute = minuteOf(crossed.at(-1)?.time ?? Infinity)
    const first = pushes.find(
      (push) => minuteOf(push.time) <= lastMinute && push.time > since && pushMayCross(push, threshold),
    )
    // From the start of its minute, since which of a minute's points are kept depends on all of them.
    const crossing = first
      ? pushes.filter(({ time }) => minuteOf(time) >= minuteOf(first.time)).flatMap(pointIn)
      : []
    const newest = newestPoints(pushes)
    const isNewestSealed = !(newest[0]?.time >= days.at(-1)?.lastStart + BLOCK_MS)
    return [...crossed, ...(isNewestSealed ? await newestBlock(days) : []), ...crossing, ...newest]
  }

  return { pointsOn, pointsReaching }
}

export const minutesHeadOf = async (market, symbol) =>
  (await market.get(symbol, [MINUTES_HEAD]))[0] ?? NO_MINUTES

/** Gives the feed's `contractHistory`. Days from before the minutes come from the reader's `contractCloses`. */
export function createContractHistory(store, { ownerOf, contractCloses }) {
  const market = decoding(store.market, decodeLazily)
  return async function contractHistory(contractSymbol, since = 0, { above, below, days = Infinity } = {}) {
    const contract = parseContractSymbol(contractSymbol)
    const symbol = contract && (await ownerOf(contract))
    if (!symbol) return []
    const head = await minutesHeadOf(market, symbol)
    const dates = Object.keys(head.days)
    const minutes = openContract(market, symbol, contract, since)

    const parts = []
    if ((above ?? below) !== undefined) parts.push(await minutes.pointsReaching(dates, { above, below }))
    else {
      while (dates.length > 0 && parts.length < days) {
        const points = await minutes.pointsOn(dates.pop())
        if (points.length > 0) parts.unshift(points)
      }
    }
    const firstMinute = Math.min(...Object.values(head.days))
    if (since < firstMinute && parts.length < days)
      parts.unshift(await contractCloses(symbol, contract, since, Object.keys(head.days)[0]))

    // With `since`, the caller is looking for a crossing, and gets each minute's extremes as well as its last.
    const isWanted = ({ time }, index, points) =>
      since > 0 ? time >= since : minuteOf(time) !== minuteOf(points[index + 1]?.time)
    return thinned(parts.flat()).filter(isWanted).map(toReply)
  }
}
