import { alertPrice, lowAlertPrice, meetsAlert, parseContractSymbol } from '../../../../shared/index.js'
import { toIso } from '../../../times.js'
import { decodeLazily, decoding } from '../codec.js'
import { idOf, orNull } from '../columns.js'
import { under } from '../layout.js'
import { minuteOf, pointsOfBlock, thinned, toPoint } from './blocks.js'
import { BLOCK_MS, blockKey, MINUTES_HEAD, NO_MINUTES, prefixOf, rangeKey, timeInKey } from './layout.js'
import { rangeOfContract } from './ranges.js'

const reaches = ({ above, below }, high, low) =>
  meetsAlert({ condition: 'above', price: above }, high) ||
  meetsAlert({ condition: 'below', price: below }, low)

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
  let known = null
  function rowIn({ ids }) {
    if (!known || Buffer.compare(known.bytes, ids.bytes) !== 0)
      known = { bytes: ids.bytes, row: ids.unpack().indexOf(id) }
    return known.row
  }

  function pointIn(push) {
    const row = rowIn(push)
    return (
      (row >= 0 &&
        toPoint(push.time, push.bid.at(row), push.ask.at(row), push.last.at(row), push.volume.at(row))) ||
      []
    )
  }

  async function unsealedPoints(date) {
    const pushes = await market.list(symbol, under(prefixOf.pushes(laneOn(date)), { from: timeInKey(since) }))
    return pushes.flatMap(({ value }) => pointIn(value))
  }

  async function pointsOn(date) {
    const unsealed = await unsealedPoints(date)
    const from = timeInKey(since - BLOCK_MS + 1)
    const blocks = await market.list(symbol, under(prefixOf.blocks(laneOn(date)), { from }))
    return [...blocks.flatMap(({ value }) => pointsOfBlock(value, rowIn(value))), ...unsealed]
  }

  async function sealedPoints(date, { start }) {
    const [block] = await market.get(symbol, [blockKey(laneOn(date), start)])
    return block ? pointsOfBlock(block, rowIn(block)) : []
  }

  async function blockWithFirstCrossing(days, threshold) {
    const mayCross = (range) => {
      const own = rangeOfContract(range, id)
      return own && reaches(threshold, own.high, own.low)
    }
    const isCrossing = (point) =>
      point.time > since && reaches(threshold, alertPrice(point), lowAlertPrice(point))
    for (const { date, whole, blocks } of days) {
      if (blocks.length === 0 || !mayCross(whole)) continue
      for (const block of blocks) {
        const points = mayCross(block.range) ? await sealedPoints(date, block) : []
        if (points.some(isCrossing)) return points
      }
    }
    return []
  }

  async function newestBlock(days) {
    for (const { date, blocks } of days.toReversed()) {
      const block = blocks.findLast(({ range }) => rangeOfContract(range, id))
      if (block) return sealedPoints(date, block)
    }
    return []
  }

  /** Holds the first crossing and the newest point. Of the blocks, it opens only those that can hold either. */
  async function pointsReaching(dates, threshold) {
    const unsealed = (await Promise.all(dates.map(unsealedPoints))).flat()
    const ranges = await market.get(symbol, dates.map(laneOn).map(rangeKey))
    const days = dates.map((date, day) => ({
      date,
      whole: ranges[day]?.whole,
      blocks: ranges[day]?.blocks.filter(({ start }) => start + BLOCK_MS > since) ?? [],
    }))
    const sealedTo = days.flatMap(({ blocks }) => blocks).at(-1)?.start + BLOCK_MS
    const newest = unsealed.at(-1)?.time >= sealedTo ? [] : await newestBlock(days)
    return [...(await blockWithFirstCrossing(days, threshold)), ...newest, ...unsealed]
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
