import { isIndex } from '../../../shared/index.js'

const HEADER_LINE = /^([\w-]+):\s*([\x20-\x7e]+)$/
// A word that shares this many characters in a row with a secret is hidden, since messages cut long text short.
const TELLING_RUN = 6
const SHORTEST_SECRET = 4
// Addresses are full of these, and so are the causes that traders must be able to read.
const ORDINARY_WORD = /^\W*(options?|chains?|quotes?|symbols?|markets?|snapshots?|data|json|delayed)\W*$/i

function checkTemplate(flag, template) {
  const [one, other] = ['A', 'B'].map((symbol) => URL.parse(template.replaceAll('{symbol}', symbol)))
  if (!/^https?:$/.test(one?.protocol)) throw new Error(`${flag} must be an http:// or https:// address.`)
  if (one.username || one.password) throw new Error(`${flag} cannot hold a password. Use POLL_HEADER.`)
  if (one.origin !== other.origin || one.pathname + one.search === other.pathname + other.search)
    throw new Error(`${flag} must have {symbol} in its path or query, and nowhere else.`)
  return one
}

// npm prints its command line, and other users can list it, so a key has a way in that is not a flag.
function withKey(template, key) {
  if (!template?.includes('{key}')) return template
  if (!key) throw new Error('The address has {key}, so it needs POLL_KEY.')
  return template.replaceAll('{key}', encodeURIComponent(key))
}

function parseHeaders(text) {
  const lines = text.split('\n').filter((line) => line.trim())
  return lines.map((line) => {
    const [, name, value] = HEADER_LINE.exec(line.trim()) ?? []
    if (!name) throw new Error('POLL_HEADER must be a whole header, such as "Authorization: Bearer KEY".')
    return [name.toLowerCase(), value]
  })
}

function secretsOfHeader([, value]) {
  const credentials = value.replace(/^(bearer|basic|token) +/i, '')
  const decoded = /^basic /i.test(value) ? Buffer.from(credentials, 'base64').toString() : ''
  return `${credentials} ${decoded}`.split(/[\s:]/)
}

// Nothing says which part of an address is the key, so every part counts as one, as sent and as decoded.
const secretsOfAddress = ({ pathname, search, searchParams }) => [
  ...pathname.split('/'),
  ...search.split(/[?&](?:[^&=]*=)?/),
  ...searchParams.values(),
]

const runsOf = (secret) =>
  Array.from({ length: Math.max(1, secret.length - TELLING_RUN + 1) }, (_, start) =>
    secret.slice(start, start + TELLING_RUN).toLowerCase(),
  )

/**
 * Where and how the operator's source is asked. The address and the header may hold a key, so no error here
 * repeats them, and `redact(text)` hides whatever in a vendor's words could be part of either.
 */
export function readAddress({ header = '', key, ...given }) {
  const [url, indexUrl] = [given.url, given.indexUrl].map((template) => withKey(template, key))
  const templates = Object.entries({ '--poll': url, '--poll-index': indexUrl })
  const samples = templates.filter(([, text]) => text !== undefined).map((pair) => checkTemplate(...pair))
  const headers = parseHeaders(header)
  const runs = [...samples.flatMap(secretsOfAddress), ...headers.flatMap(secretsOfHeader)]
    .filter((secret) => secret.length >= SHORTEST_SECRET)
    .flatMap(runsOf)
  const isTelling = (word) =>
    /…|\*\*/.test(word) || (!ORDINARY_WORD.test(word) && runs.some((run) => word.toLowerCase().includes(run)))

  return {
    headers: { accept: 'application/json, text/csv, */*', ...Object.fromEntries(headers) },
    /** Undefined for a stock when only indexes have an address. */
    urlOf: (symbol) =>
      ((isIndex(symbol) && indexUrl) || url)?.replaceAll('{symbol}', encodeURIComponent(symbol)),
    redact: (text) => text.replace(/[^\s"]+/g, (word) => (isTelling(word) ? '…' : word)),
  }
}
