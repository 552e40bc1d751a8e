// An offline copy is `{ save(reply), load(source), forget(source) }` for one request.
import { volumeDateOf } from '@ovc/shared'
import { database } from '@/src/services/storage/database'
import { createMarketCacheStore } from '@/src/services/storage/marketCache'

const cache = createMarketCacheStore(database)

/** `keyParts` name the request, and the empty ones are left out. */
export function wholeReply(kind, ...keyParts) {
  const key = keyParts.filter(Boolean).join(' ')
  return {
    save: (reply) => cache.save(kind, reply.source, { [key]: reply }),
    forget: (source) => cache.save(kind, source, { [key]: null }),
    async load(source) {
      const [reply] = await cache.load(kind, source, [key])
      // The first release saved chains and expiry lists without these.
      return reply?.pricedAt
        ? { volumeDate: volumeDateOf(Date.parse(reply.pricedAt)), hasClockTime: true, ...reply }
        : reply
    },
  }
}

// One row a symbol, so that a list edited offline still shows what it can. A symbol that the reply omits is dropped.
export function rowPerSymbol(kind, field, symbols) {
  const save = (source, rows) =>
    cache.save(
      kind,
      source,
      Object.fromEntries([
        ...symbols.map((symbol) => [symbol, null]),
        ...rows.map((row) => [row.symbol, row]),
      ]),
    )
  return {
    save: (reply) => save(reply.source, reply[field]),
    forget: (source) => save(source, []),
    async load(source) {
      const rows = await cache.load(kind, source, symbols)
      return rows.length > 0 ? { source, [field]: rows } : undefined
    },
  }
}
