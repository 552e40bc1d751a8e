import { expect, test } from 'vitest'
import { scanSeries } from '../../../shared/index.js'
import { chainsOf, feedAt } from '../../testing/simulated.js'

test.each([
  ['just after midnight', '2026-07-15T04:00:05Z', 1],
  ['at a monthly expiry', '2026-09-18T19:55:00Z', 1],
  ['on a Sunday', '2027-01-10T12:00:00Z', 1],
  ['before the open, on another seed', '2024-03-05T13:00:00Z', 42],
])('%s every scan has some hits, and none is flooded', async (_, time, seed) => {
  const feed = feedAt(time, seed)
  const hits = { unusualVolume: [], unusualOI: [], bigMoney: [] }
  const ivMoves = new Set()
  let scanned = 0
  for (const symbol of await feed.optionSymbols()) {
    for (const chain of await chainsOf(feed, symbol)) {
      const scans = (await feed.scanSheets(symbol, [chain], scanSeries))[0]
      for (const kind of Object.keys(hits)) hits[kind].push(...scans[kind].hits)
      scanned += chain.contracts.length
    }
    const { points, previousClose } = await feed.ivHistory(symbol, feed.now())
    ivMoves.add(Math.sign(points.at(-1).both - previousClose.both))
  }

  const kindsOf = (list) => new Set(list.map(({ type, abnormality }) => `${type} ${abnormality}`))
  const everyLevel = ['call', 'put'].flatMap((type) => [2, 3, 5, 10].map((level) => `${type} ${level}`))
  expect(kindsOf(hits.unusualVolume)).toEqual(new Set(everyLevel))
  expect(kindsOf(hits.unusualOI)).toEqual(new Set(everyLevel))
  expect(new Set(hits.bigMoney.map(({ type }) => type))).toEqual(new Set(['call', 'put']))
  expect([...ivMoves]).toEqual(expect.arrayContaining([1, -1]))
  for (const list of Object.values(hits)) expect(list.length).toBeLessThan(0.01 * scanned)
})
