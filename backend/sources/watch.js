// `--files`: reads the files that are there, then each one that is added or changed.
import { stat } from 'node:fs/promises'
import { basename, resolve } from 'node:path'
import { watch } from 'chokidar'
import { counted } from '../../shared/index.js'
import { Refusal } from '../errors.js'
import { readFileBytes } from './file.js'
import { createSkipLog } from './skipLog.js'

// A browser's unfinished download (.crdownload, .part) has none of these endings until it is whole.
const READABLE = /\.((csv|tsv|txt|dat|jsonl?|ndjson)(\.gz)?|xlsx)$/i
const HIDDEN = /^([.~]|node_modules$)/
// Reaches into an unzipped download, but not through every project that was ever cloned beside it.
const SUBFOLDER_DEPTH = 1
const WRITE_FINISH = { stabilityThreshold: 500, pollInterval: 100 }
const RETRY_MS = 5000

function summarize(imported) {
  const symbols = [...new Set(imported.map(({ symbol }) => symbol))]
  const subject = symbols.length === 1 ? symbols[0] : counted(symbols.length, 'symbol')
  const chains = imported.filter(({ contracts }) => contracts > 0)
  if (chains.length === 0) return subject
  const contracts = chains.reduce((sum, chain) => sum + chain.contracts, 0)
  return `${counted(contracts, 'contract')} of ${subject}, with the open interest of ${chains.at(-1).oiDate}`
}

/**
 * Hands files to the real feed's `take`, one at a time; a bad one only costs a line in the log. `optionSymbols`
 * is the feed's too. Gives `{ isReady, close }`.
 */
export async function watchFiles({ paths, symbol, asOf, take, optionSymbols = async () => [], log }) {
  const named = new Set(paths.map((path) => resolve(path)))
  for (const path of named) {
    await stat(path).catch(() => Promise.reject(new Error(`--files: cannot find ${path}`)))
  }
  const waiting = new Set()
  const failed = new Set()
  // Candles found in a folder are taken once one of their symbols has a chain.
  const symbolsAwaitedBy = new Map()
  const skipped = createSkipLog(log, named)
  let state = 'scanning'
  let draining = null

  async function load(path) {
    failed.delete(path)
    symbolsAwaitedBy.delete(path)
    try {
      const origin = named.has(path) ? 'file' : 'watched'
      const { imported } = await take({ bytes: await readFileBytes(path), name: path, origin, symbol, asOf })
      if (imported.some(({ changed }) => changed)) log(`Read ${path}: ${summarize(imported)}`)
      skipped.forget(path)
    } catch (error) {
      if (error.awaitsChainOf) symbolsAwaitedBy.set(path, error.awaitsChainOf)
      if (error instanceof Refusal && error.status < 429) return skipped.add(path, error)
      failed.add(path)
      skipped.add(path, { message: `it could not be stored, and will be tried again: ${error.message}` })
    }
  }

  async function requeueCandles() {
    if (symbolsAwaitedBy.size === 0 || state === 'closed') return
    // While the database is down, they wait for the next round.
    const held = new Set(await optionSymbols().catch(() => []))
    for (const [path, symbols] of symbolsAwaitedBy)
      if (symbols.some((one) => held.has(one))) waiting.add(path)
  }

  async function loadWaiting() {
    for (const path of waiting) {
      waiting.delete(path)
      if (state !== 'closed') await load(path)
    }
  }

  async function drain() {
    do {
      await loadWaiting()
      await requeueCandles()
      await loadWaiting()
    } while (waiting.size > 0)
    draining = null
  }

  function retry() {
    for (const path of failed) waiting.add(path)
    if (state === 'ready') draining ??= drain()
  }

  function forget(path) {
    for (const paths of [waiting, failed, symbolsAwaitedBy]) paths.delete(path)
    skipped.forget(path)
  }

  function enqueue(path) {
    if (state === 'closed') return
    waiting.add(path)
    if (state !== 'scanning') draining ??= drain()
  }

  async function readExisting() {
    const found = [...waiting].sort()
    waiting.clear()
    state = 'reading'
    found.forEach(enqueue)
    await draining
    if (state === 'closed') return
    state = 'ready'
    skipped.start()
  }

  const ignored = (path, stats) =>
    !named.has(resolve(path)) &&
    (HIDDEN.test(basename(path)) || Boolean(stats && !stats.isDirectory() && !READABLE.test(path)))
  const watcher = watch([...named], {
    ignored,
    depth: SUBFOLDER_DEPTH,
    awaitWriteFinish: WRITE_FINISH,
    ignorePermissionErrors: true,
  })
    .on('add', enqueue)
    .on('change', enqueue)
    .on('unlink', forget)
    .on('error', (error) => log(`Cannot watch for files: ${error.message}`))
    .once('ready', readExisting)
  const retries = setInterval(retry, RETRY_MS).unref()

  return {
    isReady: () => state === 'ready',
    async close() {
      state = 'closed'
      clearInterval(retries)
      await Promise.all([watcher.close(), draining])
    },
  }
}
