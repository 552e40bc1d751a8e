import { RATE } from '../../config/market.js'
import { createCandleReader } from './candles.js'
import { decoding } from './codec.js'
import { createCurrentReader } from './current.js'
import { createHistoryReader } from './history.js'
import { createIngest } from './ingest.js'
import { readPush } from './push.js'
import { watchFiles } from './watch.js'

/** The feed of real snapshots, from `files` and from `push`, kept in the store. */
export async function openRealFeed({ store, files = [], fileOptions: given = {}, log = console.log }) {
  const fileOptions = { ...given, rate: given.rate ?? RATE.fallback }
  const { ingest, idle } = createIngest(store.market)
  const market = decoding(store.market)
  market.pluck = async (scope, range, path) =>
    (await market.list(scope, range))
      .map(({ value }) => path.reduce((inner, field) => inner[field], value))
      .filter(Boolean)
  const reader = createCurrentReader(market)
  const { headOf, ...current } = reader
  const watcher = files.length > 0 ? await watchFiles({ paths: files, fileOptions, ingest, log }) : null

  return {
    source: 'real',
    now: () => Date.now(),
    ready: async () => watcher?.isReady() ?? true,
    ...current,
    ...createHistoryReader(market, reader),
    candles: createCandleReader(market, reader),

    /** Stores the body of POST /feed. `changed` is false for a snapshot that was already there. */
    async push(body) {
      const content = readPush(body, fileOptions.rate)
      const [{ symbol, time, oiDate, chains }] = content.snapshots
      const contracts = chains.reduce((sum, chain) => sum + chain.contracts.length, 0)
      return { symbol, time, oiDate, series: chains.length, contracts, changed: await ingest(content) }
    },

    async close() {
      await watcher?.close()
      await idle()
    },
  }
}
