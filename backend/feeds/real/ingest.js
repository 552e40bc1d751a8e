// The one way in, for files and pushes alike.
import { DAY } from '../../../shared/index.js'
import { Refusal } from '../../errors.js'
import { transact } from './draft.js'
import { groupBy } from '../../../shared/groupBy.js'
import { MAX_DAYS_AHEAD } from './limits.js'
import { mergeCandles } from './mergeCandles.js'
import { mergeQuote } from './mergeQuote.js'
import { mergeSnapshot } from './mergeSnapshot.js'
import { CATALOG, EMPTY_HEAD, HEAD } from './records.js'

const UNLISTED = { name: null, sector: null, marketValue: null, hasChains: false }

function checkTimes({ snapshots, candleSets }) {
  const times = [
    ...snapshots.flatMap(({ time, quote }) => [time, quote?.time]),
    ...candleSets.map(({ candles }) => candles.at(-1).time),
  ]
  const future = times.find((time) => Date.parse(time) > Date.now() + MAX_DAYS_AHEAD * DAY)
  if (future) throw new Refusal(400, `the time ${future} is more than ${MAX_DAYS_AHEAD} days in the future`)
}

async function mergeSymbol(draft, snapshots = [], candleSets = []) {
  let head = (await draft.get([HEAD]))[0] ?? EMPTY_HEAD
  for (const candleSet of candleSets) head = await mergeCandles(draft, head, candleSet)
  for (const snapshot of snapshots) {
    if (snapshot.quote) head = mergeQuote(head, snapshot.quote)
    if (snapshot.chains.length > 0) head = await mergeSnapshot(draft, head, snapshot)
  }
  draft.set(HEAD, head)
}

// A symbol list outranks the name in a chain file's title.
async function mergeCatalog(draft, { snapshots, candleSets, listings }) {
  const symbols = [...new Set([...snapshots, ...candleSets, ...listings].map(({ symbol }) => symbol))]
  const stored = await draft.get(symbols)
  const records = new Map(symbols.map((symbol, index) => [symbol, { ...(stored[index] ?? UNLISTED) }]))
  for (const { symbol, name, chains } of snapshots) {
    records.get(symbol).name ??= name
    records.get(symbol).hasChains ||= chains.length > 0
  }
  for (const { symbol, ...facts } of listings) {
    for (const [field, value] of Object.entries(facts)) if (value != null) records.get(symbol)[field] = value
  }
  for (const [symbol, record] of records) draft.set(symbol, record)
}

function storeContent(market, content) {
  const [snapshots, candleSets] = [content.snapshots, content.candleSets].map((list) =>
    groupBy(list, ({ symbol }) => symbol),
  )
  const symbols = [...new Set([...snapshots.keys(), ...candleSets.keys()])]
  return transact(market, [CATALOG, ...symbols], async (drafts) => {
    await mergeCatalog(drafts.get(CATALOG), content)
    for (const symbol of symbols)
      await mergeSymbol(drafts.get(symbol), snapshots.get(symbol), candleSets.get(symbol))
  })
}

/** `ingest({ snapshots, candleSets, listings })` stores all of it or none, and says whether anything changed. */
export function createIngest(market) {
  // A server's own writes to a symbol take turns, so only another server can make one start again.
  const queues = new Map()

  async function ingest(content) {
    checkTimes(content)
    const symbol = (content.snapshots[0] ?? content.candleSets[0])?.symbol ?? CATALOG
    const result = Promise.allSettled([queues.get(symbol)]).then(() => storeContent(market, content))
    queues.set(symbol, result)
    return result.finally(() => queues.get(symbol) === result && queues.delete(symbol))
  }

  return { ingest, idle: () => Promise.allSettled(queues.values()) }
}
