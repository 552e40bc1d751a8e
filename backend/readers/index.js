// Bytes in, snapshots out. The readers import shared/ file by file: loading all of it would slow `inspect` down.
import { gunzipSync } from 'node:zlib'
import { quoted, refuse } from '../errors.js'
import { checkNotAhead } from '../snapshots/dating.js'
import { checkSize, MAX_BYTES } from '../snapshots/limits.js'
import { buildSnapshot } from '../snapshots/snapshot.js'
import { alphaVantage } from './alphaVantage.js'
import { cboe } from './cboe.js'
import { delimitedText } from './delimitedText.js'
import { openText } from './document.js'
import { readFileName } from './fileName.js'
import { flatJson } from './flatJson.js'
import { parseMoment } from './moments.js'
import { occ } from './occ.js'
import { polygon } from './polygon.js'
import { push } from './push.js'
import { schwab } from './schwab.js'
import { tradier } from './tradier.js'
import { isWorkbook, openWorkbook, workbook } from './workbook.js'
import { yahoo } from './yahoo.js'

// A document is `{ text }`, `{ json }` or `{ sheets }`. The first reader that `matches` it gets to `read` it into
// any of `{ observations, candleSets, listings }`. `buildSnapshot` says what an observation holds.
const READERS = [
  push,
  cboe,
  yahoo,
  schwab,
  tradier,
  polygon,
  alphaVantage,
  flatJson,
  workbook,
  occ,
  delimitedText,
]

function parseAsOf(text) {
  return parseMoment(text.trim()) ?? refuse(`${quoted(text)} is not a date or an ISO time`, { needs: 'asOf' })
}

function readWith(reader, document, { name, symbol, asOf, rate, fetchedAt, now = Date.now() }) {
  const known = {
    rate,
    now,
    fetchedAt: fetchedAt && new Date(fetchedAt).getTime(),
    asOf: asOf && parseAsOf(asOf),
    fromName: reader === push ? undefined : readFileName(name ?? ''),
  }
  const { observations = [], candleSets = [], listings = [] } = reader.read(document, { ...known, symbol })
  for (const { candles } of candleSets) checkNotAhead(Date.parse(candles.at(-1).time), now)
  const snapshots = observations.map((observation) => buildSnapshot({ ...known, ...observation }))
  return { snapshots, candleSets, listings }
}

function readPages(pages, options) {
  const last = pages.at(-1)
  const reader = READERS.find(({ matches }) => matches(last))
  const nextUrl = reader.nextUrl?.(last)
  // A poll comes back with every page, so those that it has so far are not worth reading yet.
  if (nextUrl && options.fetchedAt) return { snapshots: [], candleSets: [], listings: [], nextUrl }
  const isWhole = pages.length === 1 || (reader.join && pages.every(reader.matches))
  const content = readWith(reader, isWhole && reader.join ? reader.join(pages) : last, options)
  if (!isWhole) refuse('its pages are not all of one kind')
  return nextUrl ? { ...content, nextUrl } : content
}

function unzipped(bytes, room) {
  if (bytes[0] !== 0x1f || bytes[1] !== 0x8b) return bytes
  try {
    return gunzipSync(bytes, { maxOutputLength: room + 1 })
  } catch (error) {
    if (error.code === 'ERR_BUFFER_TOO_LARGE') checkSize(Infinity, { isUnzipped: true })
    return refuse('its gzip data is damaged or cut off, so the download may be unfinished')
  }
}

export const readMarketText = (text, options) =>
  readPages(
    [text].flat().map((page) => openText(page, options)),
    options,
  )

/**
 * A file or reply, or an array of a reply's pages, as `{ snapshots, candleSets, listings, nextUrl? }`. `options` has
 * the `rate`, and any of `name`, `symbol`, `asOf`, `now` and, for a poll, `fetchedAt`. A refusal gives the cause,
 * and leaves the name to the caller.
 */
export async function readMarketBytes(bytes, options) {
  let size = 0
  const pages = (Array.isArray(bytes) ? bytes : [bytes]).map((page) => {
    checkSize(size + page.length)
    const plain = unzipped(page, MAX_BYTES - size)
    checkSize((size += plain.length), { isUnzipped: true })
    return plain
  })
  if (isWorkbook(pages[0])) return readPages([await openWorkbook(pages[0])], options)
  return readMarketText(
    pages.map((page) => new TextDecoder().decode(page)),
    options,
  )
}

/** The same, from the parsed body of POST /feed. */
export const readPush = (body, { rate, now }) => readWith(push, { json: body }, { rate, now })
