import { counted } from '../../../shared/index.js'
import { MAX_BYTES, MAX_MEGABYTES } from '../../snapshots/limits.js'

const MAX_REDIRECTS = 3
const MAX_PAGES = 400
const REDIRECTS = [301, 302, 303, 307, 308]

const STATUS_CAUSES = {
  401: 'The source refused the key',
  403: 'The source refused access',
  404: 'The source has no chain for this symbol',
  429: 'The source asked for fewer requests',
}

/** A failure in this project's own words. None repeats an address or a reply, which may hold the key. */
export class SourceFault extends Error {
  constructor(message, details) {
    super(message)
    Object.assign(this, details)
  }
}

function faultOf({ status, headers }) {
  const asked = headers.get('retry-after')
  const wait = /^\d+$/.test(asked) ? asked * 1000 : Date.parse(asked) - Date.now()
  const cause = STATUS_CAUSES[status] ?? 'The source answered with an error'
  return new SourceFault(`${cause} (${status}).`, { status, retryAfterMs: wait > 0 ? wait : undefined })
}

function sameOrigin(link, from) {
  const url = URL.parse(link ?? '', from)
  if (url?.origin === from.origin) return url
  throw new SourceFault('The source pointed to another site, which is never followed.')
}

// Counted as it arrives, and after any decompression, so that an endless reply is cut off at the limit.
async function readBody(response, room) {
  const chunks = []
  for await (const chunk of response.body ?? []) {
    room -= chunk.length
    if (room < 0) throw new SourceFault(`The source's reply is over the limit of ${MAX_MEGABYTES} MB.`)
    chunks.push(chunk)
  }
  return Buffer.concat(chunks)
}

/**
 * Gives `download(symbol, conditions)`, which hands a symbol's whole reply to `take`, and resolves to the headers
 * that make the next request conditional. The caller has waited for the first request's turn.
 */
export function createDownloader({ address, take, nextTurn, timeoutMs, signal }) {
  async function request(url, conditions, room) {
    const cutOff = new AbortController()
    const abort = () => cutOff.abort()
    const timer = setTimeout(abort, timeoutMs)
    signal.addEventListener('abort', abort)
    try {
      const headers = { ...address.headers, ...conditions }
      const response = await fetch(url, { headers, redirect: 'manual', signal: cutOff.signal })
      return { response, bytes: response.ok ? await readBody(response, room) : null }
    } catch (error) {
      if (error instanceof SourceFault) throw error
      if (cutOff.signal.aborted)
        throw new SourceFault(`The source did not answer within ${counted(timeoutMs / 1000, 'second')}.`)
      throw new SourceFault(`The source cannot be reached (${error.cause?.code ?? 'no reply'}).`)
    } finally {
      clearTimeout(timer)
      signal.removeEventListener('abort', abort)
      // Lets go of an error's body, which is never read.
      abort()
    }
  }

  async function fetchPage(url, conditions, room) {
    for (let redirects = 0; redirects <= MAX_REDIRECTS; redirects++) {
      const { response, bytes } = await request(url, conditions, room)
      if (bytes || (conditions && response.status === 304)) return { bytes, headers: response.headers }
      if (!REDIRECTS.includes(response.status)) throw faultOf(response)
      url = sameOrigin(response.headers.get('location'), url)
      await nextTurn()
    }
    throw new SourceFault('The source keeps redirecting.')
  }

  return async function download(symbol, conditions) {
    const first = new URL(address.urlOf(symbol))
    const { bytes, headers } = await fetchPage(first, conditions, MAX_BYTES)
    if (!bytes) return conditions

    const pages = [bytes]
    while (pages.length <= MAX_PAGES) {
      const { imported, nextUrl } = await take({
        bytes: pages,
        name: symbol,
        origin: 'poll',
        symbol,
        fetchedAt: Date.now(),
      })
      if (!nextUrl && !imported.some((chain) => chain.symbol === symbol))
        throw new SourceFault(`The source's reply holds no ${symbol} chain.`)
      // An unchanged first page says nothing about the others.
      if (!nextUrl) return pages.length === 1 ? conditionsOf(headers) : undefined

      const url = sameOrigin(nextUrl, first)
      // Vendors leave a key that is in the address out of their links.
      for (const [name, value] of first.searchParams)
        if (!url.searchParams.has(name)) url.searchParams.set(name, value)
      await nextTurn()
      const room = pages.reduce((left, page) => left - page.length, MAX_BYTES)
      pages.push((await fetchPage(url, undefined, room)).bytes)
    }
    throw new SourceFault(`The source's reply has over ${MAX_PAGES} pages.`)
  }
}

function conditionsOf(headers) {
  if (headers.has('etag')) return { 'if-none-match': headers.get('etag') }
  if (headers.has('last-modified')) return { 'if-modified-since': headers.get('last-modified') }
}
