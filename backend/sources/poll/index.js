import { setTimeout as sleep } from 'node:timers/promises'
import { LRUCache } from 'lru-cache'
import pLimit from 'p-limit'
import { counted, DAY, isSymbol, MINUTE, normalizeSymbol, pricedAtOf } from '../../../shared/index.js'
import { POLLING } from '../../config/market.js'
import { Refusal } from '../../errors.js'
import { toIso } from '../../times.js'
import { readAddress } from './address.js'
import { createDownloader, SourceFault } from './download.js'
import { createInterest } from './interest.js'

const IDLE_MS = 100
const AT_ONCE = 4
const LONGEST_BACKOFF_MS = 5 * MINUTE
// Some options trade until 16:15, and delayed sources run 15 minutes behind.
const AFTER_CLOSE_MS = 30 * MINUTE
const SYMBOLS_REMEMBERED = 5000
const FAILURES_SHOWN = 200

/** The default wait between two polls of a symbol, at the time `now`. */
export const defaultPeriodAt = (now) =>
  1000 * (now - pricedAtOf(now) <= AFTER_CLOSE_MS ? POLLING.seconds : POLLING.secondsWhenClosed)

/**
 * Fetches chains from the operator's source into `take`: `symbols` first and, with `any`, those that users want.
 * Requests are spaced evenly, so no minute has more than `maxRequests`.
 */
export function startPolling({ take, log, symbols = [], any = false, everySeconds, ...options }) {
  const { maxSymbols, maxRequests, timeoutSeconds } = { ...POLLING, ...options }
  const address = readAddress(options)
  const lacking = symbols.find((symbol) => !address.urlOf(symbol))
  if (lacking) throw new Error(`${lacking} is not an index, so it needs --poll.`)

  const interest = createInterest()
  // By symbol: `{ triedAt, okAt, conditions, failures, retryAt, error, isUnknown }`.
  const outcomes = new LRUCache({ max: SYMBOLS_REMEMBERED })
  const underWay = new Map()
  const stop = new AbortController()
  const { signal } = stop

  const inOrder = pLimit(1)
  let nextRequestAt = 0
  let pause = null
  const nextTurn = () =>
    inOrder(async () => {
      while (Date.now() < nextRequestAt) await sleep(nextRequestAt - Date.now(), null, { signal })
      signal.throwIfAborted()
      nextRequestAt = Date.now() + MINUTE / maxRequests
    })
  const download = createDownloader({ address, take, nextTurn, timeoutMs: timeoutSeconds * 1000, signal })

  // A symbol that the source has never had takes no place from one that it has.
  function wanted() {
    let places = maxSymbols
    return [...new Set([...symbols, ...interest.ranked()])].map((symbol) => {
      const outcome = outcomes.get(symbol)
      const isFollowed = outcome?.isUnknown ? places > 0 : places-- > 0
      return { triedAt: 0, ...outcome, symbol, isFollowed }
    })
  }

  function mostOverdue() {
    const now = Date.now()
    const period = everySeconds ? everySeconds * 1000 : defaultPeriodAt(now)
    const isDue = ({ symbol, isFollowed, triedAt, retryAt }) =>
      isFollowed && !underWay.has(symbol) && (retryAt ?? triedAt + period) <= now
    return wanted()
      .filter(isDue)
      .sort((a, b) => a.triedAt - b.triedAt)[0]
  }

  function causeOf(error) {
    if (error instanceof SourceFault) return error.message
    if (error instanceof Refusal) return `The reply was refused: ${address.redact(error.message)}`
    log(`A poll failed: ${address.redact(error.stack)}`)
    return 'The server could not store the reply.'
  }

  function afterFailure({ okAt, failures = 0 }, fault) {
    const { status, retryAfterMs = 0 } = fault
    const isUnknown = !okAt && (status === 400 || status === 404)
    const period = 1000 * (everySeconds ?? POLLING.seconds)
    const longest = Math.max(period, isUnknown ? 60 * MINUTE : LONGEST_BACKOFF_MS)
    const backoff = Math.min(period * 2 ** failures, longest)
    const error = causeOf(fault)
    // A limit is the key's, so every symbol waits.
    if (status === 429 || retryAfterMs) {
      nextRequestAt = Math.max(nextRequestAt, Date.now() + Math.min(retryAfterMs || backoff, DAY))
      pause = { until: nextRequestAt, error }
    }
    return { okAt, failures: failures + 1, retryAt: Date.now() + backoff, error, isUnknown }
  }

  async function poll(before) {
    const { symbol } = before
    const triedAt = Date.now()
    const outcome = await download(symbol, before.conditions).then(
      (conditions) => ({ okAt: Date.now(), conditions }),
      (fault) => (signal.aborted ? before : afterFailure(before, fault)),
    )
    outcomes.set(symbol, { ...outcome, triedAt })
    underWay.delete(symbol)
    if (outcome.error !== before.error) log(`Polling ${symbol}: ${outcome.error ?? 'The source is back.'}`)
  }

  async function run() {
    for (;;) {
      while (underWay.size >= AT_ONCE || !mostOverdue()) await sleep(IDLE_MS, null, { signal })
      await nextTurn()
      // Chosen again, since someone may have opened a symbol during the wait.
      const next = mostOverdue()
      if (next) underWay.set(next.symbol, poll(next))
    }
  }

  const running = run().catch((error) => {
    if (!signal.aborted) throw error
  })

  function errorOf({ isFollowed, error }) {
    if (!isFollowed) return `The server already follows ${counted(maxSymbols, 'symbol')}, which is its limit.`
    return error ?? (pause?.until > Date.now() ? pause.error : undefined)
  }

  const timeOf = (ms) => (ms ? toIso(ms) : null)

  /** `reason` is 'open', 'alert', 'quoted' or 'listed'. */
  function want(text, reason) {
    const symbol = normalizeSymbol(text)
    if (any && isSymbol(symbol) && address.urlOf(symbol)) interest.add(symbol, reason)
  }

  return {
    fetchesAny: any,
    want,

    /** After its data is removed, a symbol is fetched only if it is wanted again, and then in full. */
    forget(symbol) {
      interest.remove(symbol)
      outcomes.delete(symbol)
    },

    /** For the operator: what became of each followed symbol's last poll. */
    polls: () =>
      wanted()
        .filter(({ isFollowed }) => isFollowed)
        .map((poll) => ({
          symbol: poll.symbol,
          at: timeOf(poll.triedAt),
          okAt: timeOf(poll.okAt),
          error: errorOf(poll),
        })),

    /** For anyone: the wanted symbols that are not being refreshed, and why. */
    publicStatus: () => ({
      polling: true,
      fetchesAny: any && options.url !== undefined,
      failing: wanted()
        .map((poll) => ({ symbol: poll.symbol, error: errorOf(poll) }))
        .filter(({ error }) => error)
        .slice(0, FAILURES_SHOWN),
    }),

    async close() {
      stop.abort()
      await Promise.all([running, ...underWay.values()])
    },
  }
}
