import { createHash } from 'node:crypto'
import { promisify } from 'node:util'
import { gzip, gzipSync } from 'node:zlib'
import { createCache } from '../cache.js'
import { toIso } from '../times.js'

// Below this, gzip's own header eats the saving.
const SMALLEST_TO_COMPRESS = 512
// About a millisecond's work. Below it, the hand-over to another thread costs more than it frees.
const LARGEST_TO_COMPRESS_INLINE = 64 * 1024
const CACHE_BYTES = 32 * 2 ** 20
const ENTRY_OVERHEAD_BYTES = 1024

const compress = (plain) => (plain.length <= LARGEST_TO_COMPRESS_INLINE ? gzipSync : promisify(gzip))(plain)

/** A body in both of the forms that clients ask for. The tag is weak because it names both. */
export async function encodeBody(plain, type) {
  const etag = `W/"${createHash('sha1').update(plain).digest('base64url')}"`
  // The copy lets go of zlib's 16 KB working buffer, which the cache would not count.
  const gzipped = plain.length >= SMALLEST_TO_COMPRESS ? Buffer.from(await compress(plain)) : null
  return { type, etag, plain, gzipped }
}

// Express's `req.fresh` is false whenever a request says no-cache, which fetch adds to If-None-Match.
const alreadyHas = (req, etag) => req.headers['if-none-match']?.includes(etag.slice(2))

export function sendEncoded(req, res, { type, etag, plain, gzipped }, cacheControl = 'no-cache') {
  res.setHeader('ETag', etag)
  res.setHeader('Cache-Control', cacheControl)
  res.vary('Accept-Encoding')
  if (alreadyHas(req, etag)) return void res.status(304).end()

  const body = gzipped && req.acceptsEncodings('gzip') ? gzipped : plain
  if (body === gzipped) res.setHeader('Content-Encoding', 'gzip')
  res.setHeader('Content-Type', type)
  res.setHeader('Content-Length', body.length)
  res.end(body)
}

const bytesOf = ({ plain, gzipped }, key) =>
  plain.length + (gzipped?.length ?? 0) + key.length + ENTRY_OVERHEAD_BYTES

/**
 * Gives `reply(req, res, { key, version, build })`, which sends `{ success, source, ...(await build()) }`.
 * A key is built, serialised and compressed once per version, however many clients ask at once.
 */
export function createMarketReplier(feed, { maxBytes = CACHE_BYTES } = {}) {
  const recall = createCache(maxBytes, bytesOf)

  async function encode(build) {
    const body = { success: true, source: feed.source, ...(await build()) }
    return encodeBody(Buffer.from(JSON.stringify(body)), 'application/json; charset=utf-8')
  }

  return async function reply(req, res, { key, version, build }) {
    const encoded = await recall(key, version, () => encode(build))
    res.setHeader('X-Feed-Now', toIso(feed.now()))
    sendEncoded(req, res, encoded)
  }
}
