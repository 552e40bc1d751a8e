import { RATE } from '../../config/market.js'
import { watchFiles } from '../../sources/watch.js'
import { decoding } from './codec.js'
import { createContractHistory, minutesHeadOf } from './intraday/contractHistory.js'
import { fingerprintOf, isOnDisk, listReceipts, recallFile } from './ledger.js'
import { createReader } from './reader.js'
import { createWriter } from './writer/index.js'

async function upgrade(market, log) {
  if ((await market.format2.scopes()).length === 0) return
  const { upgradeMinutes } = await import('./intraday/upgrade.js')
  const { upgradeFormat2 } = await import('./upgrade.js')
  await upgradeMinutes(market, log)
  await upgradeFormat2(market, log)
  await market.format2.reclaimSpace()
}

/** The feed of real snapshots, kept in the store. It reads `files` itself, and is ready when it has. */
export async function openRealFeed({ store, files = [], fileOptions = {}, log = console.log }) {
  await upgrade(store.market, log)
  const { symbol, asOf, rate = RATE.fallback } = fileOptions
  const market = decoding(store.market)
  const reader = createReader(market)
  const writer = createWriter(store.market, log)

  async function write(file, size) {
    const { untidy = [], ...result } = await writer.run('take', file, size)
    untidy.forEach(writer.tidy)
    return result
  }

  async function take(given) {
    const file = { ...given, rate, now: Date.now() }
    if (isOnDisk(file)) {
      const fingerprint = await fingerprintOf(file)
      return (await recallFile(market, fingerprint)) ?? write({ ...file, fingerprint })
    }
    writer.checkRoom()
    const size = [file.bytes].flat().reduce((sum, page) => sum + page.length, 0)
    return write(file, size)
  }

  // A search for a crossing since some time also wants those before a split.
  const allPointsOf = createContractHistory(store, reader)
  async function contractHistory(contractSymbol, since, options) {
    const points = await allPointsOf(contractSymbol, since, options)
    return since > 0 ? points : reader.sinceLastSplit(contractSymbol, points)
  }

  const { optionSymbols } = reader
  const watcher =
    files.length > 0 ? await watchFiles({ paths: files, symbol, asOf, take, optionSymbols, log }) : null

  return {
    source: 'real',
    now: () => Date.now(),
    ready: async () => watcher?.isReady() ?? true,
    ...reader,
    contractHistory,
    backfillMark: async (symbol) => (await minutesHeadOf(market, symbol)).backfillMark,
    checkRoom: writer.checkRoom,
    take,
    push: async (body) =>
      (await take({ bytes: Buffer.from(JSON.stringify(body)), origin: 'push' })).imported[0],
    receipts: () => listReceipts(market),

    async forget(symbol, date) {
      const forgotten = await writer.run('forget', { symbol, date })
      await writer.tidy({ symbol })
      return forgotten
    },

    async close() {
      await watcher?.close()
      await writer.idle()
    },
  }
}
