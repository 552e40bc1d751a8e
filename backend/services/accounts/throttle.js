import { counted, MINUTE } from '../../../shared/index.js'
import { Refusal } from '../../errors.js'
import { digest } from '../digest.js'

export const THROTTLE_WINDOW_MS = 15 * MINUTE
/** The most in one window. */
export const THROTTLES = { failuresPerEmail: 10, failuresPerAddress: 100, newUsersPerAddress: 500 }

/** Counts in the database, so that every server sees the same totals. `name` is one of THROTTLES. */
export function createThrottle({ store, clock }) {
  const keyOf = (name, subject) => `${name}:${digest(subject)}`
  return {
    /** Counts an attempt, and refuses it if that passes the limit. */
    async count(name, subject) {
      const now = clock()
      const window = await store.attempts.add(keyOf(name, subject), {
        now,
        resetAt: now + THROTTLE_WINDOW_MS,
      })
      if (window.count <= THROTTLES[name]) return
      const minutes = Math.ceil((window.resetAt - now) / MINUTE)
      throw new Refusal(429, `Too many attempts. Try again in ${counted(minutes, 'minute')}.`)
    },
    takeBack: (name, subject) => store.attempts.takeBack(keyOf(name, subject)),
    clear: (name, subject) => store.attempts.clear(keyOf(name, subject)),
  }
}
