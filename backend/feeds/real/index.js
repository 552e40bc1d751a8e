import { RATE } from '../../config/market.js'
import { watchFiles } from '../../sources/watch.js'
import { createCandleReader } from './candles.js'
import { decoding } from './codec.js'
import { createCurrentReader } from './current.js'
import { createHistoryReader } from './history.js'
import { createIngest } from './ingest.js'
import { fingerprintOf, isOnDisk, listReceipts, recallFile } from './ledger.js'
import { createWriter } from './writer/index.js'

/** The feed of real snapshots, kept in the store. It reads `files` itself, and is ready when it has. */
export async function openRealFeed({ store, files = [], fileOptions = {}, log = console.log }) {
  const { symbol, asOf, rate = RATE.fallback } = fileOptions
  const market = decoding(store.market)
  market.pluck = async (scope, range, path) =>
    (await market.list(scope, range))
      .map(({ value }) => path.reduce((inner, field) => inner[field], value))
      .filter(Boolean)
  const reader = createCurrentReader(market)
  const { headOf, ...current } = reader
  const writer = createWriter(store.market)

  async function take(given) {
    const file = { ...given, rate, now: Date.now() }
    if (isOnDisk(file)) {
      const fingerprint = await fingerprintOf(file)
      return (await recallFile(market, fingerprint)) ?? writer.run('take', { ...file, fingerprint })
    }
    writer.checkRoom()
    const size = [file.bytes].flat().reduce((sum, page) => sum + page.length, 0)
    return writer.run('take', file, size)
  }

  const old = { fileOptions: { symbol, asOf, rate }, ingest: createIngest(store.market).ingest }
  const watcher =
    files.length > 0 ? await watchFiles({ paths: files, symbol, asOf, take, log, ...old }) : null

  return {
    source: 'real',
    now: () => Date.now(),
    ready: async () => watcher?.isReady() ?? true,
    ...current,
    ...createHistoryReader(market, reader),
    candles: createCandleReader(market, reader),
    take,
    receipts: () => listReceipts(market),
    push: async (body) =>
      (await take({ bytes: Buffer.from(JSON.stringify(body)), origin: 'push' })).imported[0],

    async close() {
      await watcher?.close()
      await writer.idle()
    },
  }
}
