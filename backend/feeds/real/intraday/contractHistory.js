import { alertPrice, lowAlertPrice, meetsAlert, parseContractSymbol } from '../../../../shared/index.js'
import { toIso } from '../../../times.js'
import { idOf, orNull } from '../columns.js'
import { under } from '../layout.js'
import { minuteOf, pointOfPush, pointsOfBlock, thinned } from './blocks.js'
import { BLOCK_MS, blockKey, MINUTES_HEAD, NO_MINUTES, prefixOf, rangeKey, timeInKey } from './layout.js'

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

  async function unsealedPoints(date) {
    const pushes = await market.list(symbol, under(prefixOf.pushes(laneOn(date)), { from: timeInKey(since) }))
    return pushes.map(({ value }) => pointOfPush(value, value.ids.indexOf(id))).filter(Boolean)
  }

  async function pointsOn(date) {
    const unsealed = await unsealedPoints(date)
    const from = timeInKey(since - BLOCK_MS + 1)
    const blocks = await market.list(symbol, under(prefixOf.blocks(laneOn(date)), { from }))
    return [...blocks.flatMap(({ value }) => pointsOfBlock(value, id)), ...unsealed]
  }

  async function blockRanges(dates) {
    const days = await market.get(
      symbol,
      dates.map((date) => rangeKey(laneOn(date))),
    )
    return days.flatMap((ranges, day) =>
      (ranges ?? []).flatMap(({ start, ids, high, low }) => {
        const row = ids.indexOf(id)
        if (row < 0 || start + BLOCK_MS <= since) return []
        return { key: blockKey(laneOn(dates[day]), start), high: high[row], low: low[row] }
      }),
    )
  }

  async function sealedPoints({ key }) {
    const [block] = await market.get(symbol, [key])
    return block ? pointsOfBlock(block, id) : []
  }

  /** Of the blocks, reads only those up to the first crossing that can hold it, and the newest. */
  async function pointsReaching(dates, threshold) {
    const isCrossing = (point) =>
      point.time > since && reaches(threshold, alertPrice(point), lowAlertPrice(point))
    const unsealed = (await Promise.all(dates.map(unsealedPoints))).flat()
    const ranges = await blockRanges(dates)
    const sealed = []
    for (const range of ranges) {
      const isNeeded = reaches(threshold, range.high, range.low) && !sealed.some(isCrossing)
      if (isNeeded || range === ranges.at(-1)) sealed.push(...(await sealedPoints(range)))
    }
    return [...sealed, ...unsealed]
  }

  return { pointsOn, pointsReaching }
}

/** Gives the feed's `contractHistory`. Days from before the minutes come from the reader's `contractCloses`. */
export function createContractHistory(market, { ownerOf, contractCloses }) {
  return async function contractHistory(contractSymbol, since = 0, { above, below, days = Infinity } = {}) {
    const contract = parseContractSymbol(contractSymbol)
    const symbol = contract && (await ownerOf(contract))
    if (!symbol) return []
    const head = (await market.get(symbol, [MINUTES_HEAD]))[0] ?? NO_MINUTES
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
    if (since < firstMinute && parts.length < days) {
      parts.unshift((await contractCloses(symbol, contract, since)).filter(({ time }) => time < firstMinute))
    }

    // With `since`, the caller is looking for a crossing, and gets each minute's extremes as well as its last.
    const isWanted = ({ time }, index, points) =>
      since > 0 ? time >= since : minuteOf(time) !== minuteOf(points[index + 1]?.time)
    return thinned(parts.flat()).filter(isWanted).map(toReply)
  }
}
