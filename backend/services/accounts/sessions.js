import { randomBytes } from 'node:crypto'
import { DAY } from '../../../shared/index.js'
import { Refusal } from '../../errors.js'
import { digest } from '../digest.js'

const SESSION_IDLE_MS = 90 * DAY

export const signInAgain = () => new Refusal(401, 'You are not signed in. Sign in to go on.')

/** Bearer tokens. Only their hashes are stored, and one expires once it has gone unused for long enough. */
export const createSessions = ({ store: { accounts }, clock }) => ({
  async start(userId) {
    const token = randomBytes(32).toString('base64url')
    await accounts.removeExpiredSessions(clock())
    await accounts.addSession({ tokenHash: digest(token), userId, expiresAt: clock() + SESSION_IDLE_MS })
    return token
  },

  /** `{ id, email }`, or null for a missing or dead token. */
  async userOf(token) {
    const session = token && (await accounts.findSession(digest(token)))
    if (!session || session.expiresAt <= clock()) return null
    // Once a day at most, so that a poll is not a write.
    const expiresAt = clock() + SESSION_IDLE_MS
    if (expiresAt - session.expiresAt > DAY) await accounts.extendSession(digest(token), expiresAt)
    return session.user
  },

  end: (token) => accounts.removeSession(digest(token)),
})
