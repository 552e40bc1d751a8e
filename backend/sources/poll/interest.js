import { LRUCache } from 'lru-cache'
import { DAY, MINUTE } from '../../../shared/index.js'

// Why a symbol is wanted, the strongest reason first, and for how long after it was last given.
const LIFETIMES = { open: 2 * MINUTE, alert: DAY, quoted: 60 * MINUTE, listed: 2 * MINUTE }
const SYMBOLS_A_REASON = 1000

/** The symbols that users want. Each reason has its own room, so a flood of one kind displaces no other. */
export function createInterest() {
  const byReason = new Map(
    Object.keys(LIFETIMES).map((reason) => [reason, new LRUCache({ max: SYMBOLS_A_REASON })]),
  )
  let arrivals = 0

  return {
    add(symbol, reason) {
      const wanted = byReason.get(reason)
      const earlier = wanted.get(symbol)
      const place = earlier?.until > Date.now() ? earlier.place : arrivals++
      wanted.set(symbol, { symbol, place, until: Date.now() + LIFETIMES[reason] })
    },
    remove: (symbol) => byReason.forEach((wanted) => wanted.delete(symbol)),
    /** By reason, then first come, so that the choice holds still when more are wanted than can be followed. */
    ranked: () =>
      [...byReason.values()].flatMap((wanted) =>
        [...wanted.values()]
          .filter(({ until }) => until > Date.now())
          .sort((a, b) => a.place - b.place)
          .map(({ symbol }) => symbol),
      ),
  }
}
