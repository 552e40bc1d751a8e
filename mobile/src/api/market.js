import { seriesKey } from '@ovc/shared'
import { feedSource, getMarket, MARKET_KEY, withSource } from './feed'
import { rowPerSymbol, wholeReply } from './offlineCopies'
import { queryClient } from './queryClient'

export const POLL_MS = 5000
const DAILY_POLL_MS = 3 * POLL_MS
// A past day changes only when it is corrected, so it is asked for again only on coming back to it after this long.
const PAST_DAY_FRESH_MS = 60_000
// Saved figures appear only when the server is this slow, so that old numbers do not flash by on a good link.
const SHOW_SAVED_AFTER_MS = 800

/** Asks once, and again only until the server answers. */
export const UNPOLLED = {
  refetchInterval: ({ state: { error } }) => Boolean(error) && error.status !== 404 && POLL_MS,
}

// The copy is a convenience: a storage fault, which the screen reports by itself, must not fail a poll.
const ignoreFault = () => undefined

// Replies are ordered by request, never by their data's time, which goes back when a server restarts on an older
// file: a key has one request at a time, and a newer one aborts the older through `signal`.
async function fetchOrRestore({ queryKey, signal }, offlineCopy) {
  const [, path, params] = queryKey
  const source = params.source ?? feedSource()
  const held = () => queryClient.getQueryData(queryKey)
  async function restore() {
    if (held() || !source) return
    const saved = await offlineCopy.load(source).catch(ignoreFault)
    if (saved && !held()) queryClient.setQueryData(queryKey, saved, { updatedAt: 1 })
  }

  const timer = setTimeout(restore, SHOW_SAVED_AFTER_MS)
  try {
    const reply = await getMarket(path, params, signal)
    if (reply.etag && reply.etag === held()?.etag) return held()
    offlineCopy.save(reply).catch(ignoreFault)
    return reply
  } catch (error) {
    if (error.status === 404 && source) offlineCopy.forget(source).catch(ignoreFault)
    if (error.offline && !error.reading) await restore()
    throw error
  } finally {
    clearTimeout(timer)
  }
}

/**
 * react-query options for a market route on the device's feed. A request with a `date` is not polled.
 * With `offlineCopy`, the last reply stands in while the server is away.
 */
export function marketQuery(path, { date, ...params }, { offlineCopy, refetchInterval = POLL_MS } = {}) {
  const asked = withSource(date ? { ...params, date } : params)
  return {
    queryKey: [MARKET_KEY, path, asked],
    queryFn: (context) =>
      offlineCopy ? fetchOrRestore(context, offlineCopy) : getMarket(path, asked, context.signal),
    ...(date ? { staleTime: PAST_DAY_FRESH_MS, ...UNPOLLED } : { refetchInterval }),
  }
}

const dailyQuery = (path, params, offlineCopy) =>
  marketQuery(path, params, { offlineCopy, refetchInterval: DAILY_POLL_MS })
const listQuery = (path, symbols, offlineCopy) =>
  marketQuery(path, { symbols: [...symbols].sort().join(',') }, { offlineCopy })

// Matches do not change, so a search asks again only while it has none.
export const searchQuery = (q) =>
  marketQuery('/symbols', { q }, { refetchInterval: ({ state }) => !state.data?.symbols.length && POLL_MS })

export const quotesQuery = (symbols) =>
  listQuery('/quotes', symbols, rowPerSymbol('quote', 'quotes', symbols))
export const nearestMaxPainQuery = (symbols) =>
  listQuery('/options/nearest', symbols, rowPerSymbol('nearest', 'series', symbols))

export const expiriesQuery = (symbol, date) =>
  marketQuery('/options/expiries', { symbol, date }, { offlineCopy: wholeReply('expiries', symbol, date) })

// These are kept by count, in prefetch.js: a neighbour must still be there after a long look at one series.
const BY_STRIKE = { gcTime: Infinity, structuralSharing: false, meta: { byStrike: true } }

export const chainQuery = (symbol, { root, expiry, date }) => ({
  ...marketQuery(
    '/options/chain',
    { symbol, expiry, root, date },
    { offlineCopy: wholeReply('chain', seriesKey({ root, expiry }), date) },
  ),
  ...BY_STRIKE,
})

export const strikesQuery = (symbol, { from, through, date }) => ({
  ...marketQuery(
    '/options/strikes',
    { symbol, from: from ?? undefined, through, date },
    { offlineCopy: wholeReply('strikes', symbol, `${from ?? ''}..${through}`, date) },
  ),
  ...BY_STRIKE,
})

export const daysQuery = (symbol) => dailyQuery('/options/days', { symbol }, wholeReply('days', symbol))
export const expiredQuery = (symbol) =>
  dailyQuery('/options/expired', { symbol }, wholeReply('expired', symbol))
export const recordQuery = (symbol) => dailyQuery('/options/record', { symbol }, wholeReply('record', symbol))
export const contractDaysQuery = (contract) =>
  dailyQuery('/options/contract-days', { contract }, wholeReply('contractDays', contract))

export function oiStatsQuery(symbol, { root, expiry }) {
  const copy = wholeReply('oiStats', seriesKey({ root, expiry }))
  // The first release saved all of a symbol's series as one reply.
  const load = async (source) => (await copy.load(source)) ?? wholeReply('oiStats', symbol).load(source)
  return marketQuery('/oi-stats', { symbol, root, expiry }, { offlineCopy: { ...copy, load }, ...UNPOLLED })
}

export const candlesQuery = (symbol, interval) =>
  marketQuery('/candles', { symbol, interval }, { offlineCopy: wholeReply('candles', symbol, interval) })

/** For when a symbol's days have changed: drops what is only held, and asks again for what is on screen. */
export function refreshSymbol(symbol) {
  const isAbout = ({ queryKey: [key, , params] }) => key === MARKET_KEY && params?.symbol === symbol
  queryClient.removeQueries({ predicate: (query) => isAbout(query) && query.getObserversCount() === 0 })
  queryClient.invalidateQueries({ predicate: isAbout })
}
