// Format 2 had a JSON record for each series and minute, `minute/<root> <expiry>/<UTC minute>`, from a contract's
// type and strike, as in C00100000, to its entries: [time, bid, ask, last, volume, ...].
import { groupBy, newYorkDate, pricedAtOf } from '../../../../shared/index.js'
import { idOf } from '../../../snapshots/columns.js'
import { transact } from '../draft.js'
import { under } from '../layout.js'
import { isBareDate } from '../upgrade.js'
import { addPoint, gatherPoints } from './blocks.js'
import { admit, setBlock, tidyMinutes } from './index.js'
import { blockKey } from './layout.js'

const PROGRESS_MS = 2000

function parseKey(key) {
  const [, root, expiry, minute] = key.split(/[/ ]/)
  const time = Date.parse(`${minute}Z`)
  const date = newYorkDate(pricedAtOf(time))
  return { key, time, date, lane: { date, root, expiry } }
}

async function upgradeBlock(draft, minutes, records) {
  const [{ key, lane, time }] = minutes
  draft.removeFormat2({ from: key, to: `${minutes.at(-1).key}~` })
  const entries = records
    .flatMap((record) => Object.entries(record ?? {}))
    .map(([name, list]) => [
      idOf({ strike: name.slice(1) / 1000, type: name[0] === 'C' ? 'call' : 'put' }),
      // These come back with their day, at a time that is not made up.
      list.filter(([time]) => !isBareDate(time)),
    ])
    .filter(([, list]) => list.length > 0)
  if (entries.length === 0) return
  const lastTime = entries.reduce((newest, [, list]) => Math.max(newest, list.at(-1)[0]), time)
  if ((await admit(draft, [minutes[0], { date: lane.date, time: lastTime }])).length === 0) return

  const [block] = await draft.get([blockKey(lane, time)])
  const byId = gatherPoints(block, [])
  for (const [id, list] of entries) {
    for (const entry of list) {
      const [time, bid, ask, last, volume] = entry.map((value) => value ?? NaN)
      addPoint(byId, id, { time, bid, ask, last, volume })
    }
  }
  await setBlock(draft, lane, time, byId)
}

/** Each block commits with the removal of what it was made from, so a killed upgrade goes on where it stopped. */
export async function upgradeMinutes(market, log) {
  let reportedAt = Date.now()
  for (const symbol of await market.format2.scopes()) {
    const minutes = (await market.format2.keys(symbol, under('minute/'))).map(parseKey)
    const blocks = [...groupBy(minutes, ({ lane, time }) => blockKey(lane, time)).values()]
    for (const [done, own] of blocks.entries()) {
      await transact(market, [symbol], async (drafts) => {
        const records = await market.format2.get(
          symbol,
          own.map(({ key }) => key),
        )
        await upgradeBlock(drafts.get(symbol), own, records)
      })
      if (Date.now() - reportedAt < PROGRESS_MS) continue
      reportedAt = Date.now()
      log(`Upgrading the prices by minute of ${symbol}: ${Math.floor((100 * (done + 1)) / blocks.length)}%`)
    }
    while (await tidyMinutes(market, { symbol }));
  }
}
