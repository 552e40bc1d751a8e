// The readers import shared/ file by file: loading all of it would slow `inspect` down.
import { readFile, stat } from 'node:fs/promises'
import { basename } from 'node:path'
import { locate, quoted, refuse, Refusal } from '../errors.js'
import { MAX_BYTES, MAX_MEGABYTES } from '../snapshots/limits.js'
import { readCandleTable } from './table/candleTable.js'
import { readCboeJson } from './cboeJson.js'
import { readChainTable } from './table/chainTable.js'
import { readDirectoryTable } from './table/directoryTable.js'
import { readFileName } from './fileName.js'
import { parseMoment } from './moments.js'
import { findTable } from './table/table.js'

const TOO_LARGE = `it is larger than ${MAX_MEGABYTES} MB, which is the limit`

/** Refuses an `--as-of` that is no date. */
export function parseAsOf(text) {
  const moment = parseMoment(text.trim()) ?? refuse(`--as-of ${quoted(text)} is not a date or an ISO time`)
  return { ...moment, isMidnight: false }
}

function readContent(text, name, options) {
  const fromName = readFileName(name)
  const start = text.slice(0, 1000).trimStart()
  if (text.trim() === '') refuse('it is empty, so the download may have failed')
  if (/^<(!doctype|html|\?xml)/i.test(start)) refuse('it is a web page, so the download failed')
  if (/^(\{|\[\s*[[{"\d\]])/.test(start)) return { snapshots: [readCboeJson(text, fromName, options)] }
  if (/\.json(\.gz)?$/i.test(name)) refuse(`it is not JSON but ${quoted(start)}, so the download failed`)

  const table = findTable(text)
  if (table.kind === 'chain') return { snapshots: readChainTable(table, fromName, options) }
  if (table.kind === 'candles') return { candleSets: readCandleTable(table, fromName, options) }
  return { listings: readDirectoryTable(table) }
}

/** A file's text as `{ snapshots, candleSets, listings }`. A refusal names the file and the cause. */
export function readMarketText(text, path, { symbol, asOf, rate }) {
  const options = { symbol, rate, asOf: asOf && parseAsOf(asOf) }
  const content = locate(
    () => path,
    () => readContent(text, basename(path), options),
  )
  return { snapshots: [], candleSets: [], listings: [], ...content }
}

export { readPush } from './push.js'

export async function readMarketBytes(bytes, { name, ...options }) {
  const { gunzipSync } = await import('node:zlib')
  const plain = bytes[0] === 0x1f ? gunzipSync(bytes, { maxOutputLength: MAX_BYTES }) : bytes
  return readMarketText(new TextDecoder().decode(plain), name, options)
}

async function readBytes(path) {
  const stats = await stat(path)
  if (!stats.isFile()) refuse('it is not a file')
  if (stats.size > MAX_BYTES) refuse(TOO_LARGE)
  const bytes = await readFile(path)
  if (!/\.gz$/i.test(path)) return bytes
  const { gunzipSync } = await import('node:zlib')
  return gunzipSync(bytes, { maxOutputLength: MAX_BYTES })
}

function causeOf(error) {
  if (error.code === 'ERR_BUFFER_TOO_LARGE') return `unzipped, ${TOO_LARGE}`
  if (error.code?.startsWith('Z_'))
    return 'its gzip data is damaged or cut off, so the download may be unfinished'
  return /^E[A-Z]+: ([^,]+)/.exec(error.message)?.[1] ?? error.message
}

export async function readMarketFile(path, options) {
  const bytes = await readBytes(path).catch((error) => {
    throw new Refusal(400, `${path}: ${causeOf(error)}`)
  })
  return readMarketText(new TextDecoder().decode(bytes), path, options)
}
