// `--files`: reads the files that are there, then each one that is added or changed.
import { stat } from 'node:fs/promises'
import { basename, resolve } from 'node:path'
import { watch } from 'chokidar'
import { counted } from '../../shared/index.js'
import { Refusal } from '../errors.js'
import { parseAsOf, readMarketFile } from '../readers/index.js'
import { createSkipLog } from './skipLog.js'

// A browser's unfinished download (.crdownload, .part) has none of these endings until it is whole.
const READABLE = /\.(csv|tsv|txt|dat|json)(\.gz)?$/i
const HIDDEN = /^([.~]|node_modules$)/
// Reaches into an unzipped download, but not through every project that was ever cloned beside it.
const SUBFOLDER_DEPTH = 1
const WRITE_FINISH = { stabilityThreshold: 500, pollInterval: 100 }
const RETRY_MS = 5000

function summarize({ snapshots, candleSets, listings }) {
  const symbols = [...new Set([...snapshots, ...candleSets].map(({ symbol }) => symbol))]
  const subject = symbols.length === 1 ? symbols[0] : counted(symbols.length || listings.length, 'symbol')
  if (candleSets.length > 0) return `${candleSets[0].interval} candles of ${subject}`
  if (snapshots.length === 0) return subject
  const contracts = snapshots
    .flatMap(({ chains }) => chains)
    .reduce((sum, chain) => sum + chain.contracts.length, 0)
  return `${counted(contracts, 'contract')} of ${subject} at ${snapshots.at(-1).time}`
}

/** Gives `{ isReady, close }`. Files are read one at a time, and a bad one only costs a line in the log. */
export async function watchFiles({ paths, fileOptions, ingest, log }) {
  if (fileOptions.asOf) parseAsOf(fileOptions.asOf)
  const named = new Set(paths.map((path) => resolve(path)))
  for (const path of named) {
    await stat(path).catch(() => Promise.reject(new Error(`--files: cannot find ${path}`)))
  }
  const waiting = new Set()
  const retries = new Set()
  const skipped = createSkipLog(log, named)
  let state = 'scanning'
  let draining = null

  function retryLater(path) {
    const timer = setTimeout(() => retries.delete(timer) && enqueue(path), RETRY_MS).unref()
    retries.add(timer)
  }

  async function load(path) {
    let content
    try {
      content = await readMarketFile(path, fileOptions)
      if (await ingest(content)) log(`Read ${path}: ${summarize(content)}`)
      skipped.forget(path)
    } catch (error) {
      const isFileAtFault = !content || (error instanceof Refusal && error.status < 500)
      if (isFileAtFault) skipped.add(path, error)
      else {
        log(`Could not store ${path}, and will try again: ${error.message}`)
        retryLater(path)
      }
    }
  }

  async function drain() {
    for (const path of waiting) {
      waiting.delete(path)
      await load(path)
    }
    draining = null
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
    .on('unlink', skipped.forget)
    .on('error', (error) => log(`Cannot watch for files: ${error.message}`))
    .once('ready', readExisting)

  return {
    isReady: () => state === 'ready',
    async close() {
      state = 'closed'
      waiting.clear()
      for (const timer of retries) clearTimeout(timer)
      await Promise.all([watcher.close(), draining])
    },
  }
}
