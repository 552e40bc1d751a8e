import { seriesKey } from '@ovc/shared'
import { database } from '@/src/services/storage/database'
import { createMarketCacheStore } from '@/src/services/storage/marketCache'
import { feedNow, feedSource, getMarket, MARKET_KEY } from './feed'
import { newerReply } from './newerReply'
import { queryClient } from './queryClient'

export const POLL_MS = 5000
const DAILY_POLL_MS = 15_000
// Saved figures appear only when the server is this slow, so that old numbers do not flash by on a good link.
const SHOW_SAVED_AFTER_MS = 800

const cache = createMarketCacheStore(database)

const wholeReply = (kind, key) => ({
  save: (reply) => cache.save(kind, reply.source, { [key]: reply }),
  load: async (source) => (await cache.load(kind, source, [key]))[0],
})

// One row a symbol, so that a list edited offline still shows the prices that it can.
const eachQuote = (symbols) => ({
  save: ({ source, quotes }) =>
    cache.save('quote', source, Object.fromEntries(quotes.map((quote) => [quote.symbol, quote]))),
  async load(source) {
    const quotes = await cache.load('quote', source, symbols)
    return quotes.length > 0 ? { source, quotes } : undefined
  },
})

async function fetchOrRestore({ queryKey, signal }, request, offlineCopy, keep) {
  const held = () => queryClient.getQueryData(queryKey)
  // The copy is a convenience: a storage fault, which the screen reports by itself, must not fail a poll.
  async function restore() {
    if (held() || !feedSource()) return
    const saved = await offlineCopy.load(feedSource()).catch(() => undefined)
    if (saved && !held()) queryClient.setQueryData(queryKey, saved, { updatedAt: 1 })
  }

  const timer = setTimeout(restore, SHOW_SAVED_AFTER_MS)
  try {
    const reply = await request(signal)
    if (reply.etag && reply.etag === held()?.etag) return held()
    const kept = keep ? keep(held(), reply) : reply
    if (kept !== held()) offlineCopy.save(kept).catch(() => {})
    return kept
  } catch (error) {
    if (error.offline) await restore()
    throw error
  } finally {
    clearTimeout(timer)
  }
}

/**
 * react-query options for a market route. With `offlineCopy`, the last reply stands in while the server is away,
 * and `keep(held, reply)` may choose which reply that is.
 */
export function marketQuery(path, params, { offlineCopy, keep, refetchInterval = POLL_MS } = {}) {
  const request = (signal) => getMarket(path, params, signal)
  return {
    queryKey: [MARKET_KEY, path, params],
    queryFn: (context) =>
      offlineCopy ? fetchOrRestore(context, request, offlineCopy, keep) : request(context.signal),
    refetchInterval,
  }
}

// Matches do not change, so a search asks again only while it has none.
export const searchQuery = (q) =>
  marketQuery('/symbols', { q }, { refetchInterval: ({ state }) => !state.data?.symbols.length && POLL_MS })

export const quotesQuery = (symbols) =>
  marketQuery('/quotes', { symbols: [...symbols].sort().join(',') }, { offlineCopy: eachQuote(symbols) })

export const expiriesQuery = (symbol) =>
  marketQuery('/options/expiries', { symbol }, { offlineCopy: wholeReply('expiries', symbol) })

// Chains are kept by count, in chainPrefetch.js: a neighbour must still be there after a long look at one series.
export const chainQuery = (symbol, { root, expiry }) => ({
  ...marketQuery(
    '/options/chain',
    { symbol, expiry, root },
    {
      offlineCopy: wholeReply('chain', seriesKey({ root, expiry })),
      keep: (held, reply) => newerReply(held, reply, feedNow()),
    },
  ),
  gcTime: Infinity,
  structuralSharing: false,
})

export const oiStatsQuery = (symbol) =>
  marketQuery(
    '/oi-stats',
    { symbol },
    { offlineCopy: wholeReply('oiStats', symbol), refetchInterval: DAILY_POLL_MS },
  )

export const candlesQuery = (symbol, interval) =>
  marketQuery(
    '/candles',
    { symbol, interval },
    { offlineCopy: wholeReply('candles', `${symbol} ${interval}`) },
  )
