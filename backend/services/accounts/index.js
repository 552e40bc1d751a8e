import { randomUUID } from 'node:crypto'
import pLimit from 'p-limit'
import { emailProblem, normalizeEmail, passwordProblem } from '../../../shared/index.js'
import { Refusal } from '../../errors.js'
import { decoyHash, hashPassword, passwordMatches } from './passwords.js'
import { createSessions } from './sessions.js'
import { createThrottle } from './throttle.js'

// Hashing shares Node's four worker threads with compression, so it must leave some for the market's replies.
export const HASHING = { atOnce: 2, maxWaiting: 200 }

function refuseProblem(message) {
  if (message) throw new Refusal(400, message)
}

/** A `caller` is `{ address, token }`: where the request came from, and the bearer that it carried, if any. */
export function createAccountService({ store, clock, hashCost }) {
  const sessions = createSessions({ store, clock })
  const throttle = createThrottle({ store, clock })
  const hashing = pLimit(HASHING.atOnce)
  const decoy = decoyHash(hashCost)

  function inTurn(task) {
    if (hashing.pendingCount >= HASHING.maxWaiting)
      throw new Refusal(429, 'The server is busy with sign-ins. Try again in a moment.')
    return hashing(task)
  }

  async function enter({ id, email }, caller) {
    const previous = email && (await sessions.userOf(caller.token))
    if (previous && previous.email === null) await store.receipts.move(previous.id, id)
    return { token: await sessions.start(id), user: { id, email } }
  }

  // Each attempt counts as a failure until it succeeds, so guesses sent together cannot outrun the count.
  async function checkPassword(email, password, { address }, refusal) {
    await throttle.count('failuresPerAddress', address)
    await throttle.count('failuresPerEmail', email)
    const user = await store.accounts.findByEmail(email)
    if (!(await passwordMatches(password, user?.passwordHash ?? decoy))) throw refusal
    await throttle.takeBack('failuresPerAddress', address)
    await throttle.clear('failuresPerEmail', email)
    return user
  }

  async function findAccount(email) {
    const user = await store.accounts.findByEmail(normalizeEmail(email))
    if (!user) throw new Refusal(404, `There is no account for ${normalizeEmail(email)}.`)
    return { id: user.id, email: user.email }
  }

  return {
    findAccount,
    userOf: sessions.userOf,
    wasDeleted: (userId) => store.accounts.wasDeleted(userId),
    /** A guest has no way back in, so nothing of it is kept. */
    signOut: (user, token) => (user.email ? sessions.end(token) : store.accounts.remove(user.id)),

    /** A wrong `password` is a 403, since a 401 would say that the token is dead. */
    async remove(user, password, caller) {
      const wrong = new Refusal(403, 'The password is wrong.')
      if (user.email && password !== undefined)
        await inTurn(() => checkPassword(user.email, password, caller, wrong))
      await store.accounts.remove(user.id)
    },

    async signUp({ email, password }, caller) {
      refuseProblem(emailProblem(email) ?? passwordProblem(password))
      await throttle.count('newUsersPerAddress', caller.address)
      const passwordHash = await inTurn(() => hashPassword(password, hashCost))
      const user = { id: randomUUID(), email: normalizeEmail(email), passwordHash }
      if (!(await store.accounts.add(user)))
        throw new Refusal(409, 'This email already has an account. Sign in to it.')
      return enter(user, caller)
    },

    async signIn({ email, password }, caller) {
      const wrong = new Refusal(401, 'The email or password is wrong.')
      return enter(await inTurn(() => checkPassword(normalizeEmail(email), password, caller, wrong)), caller)
    },

    async addGuest(caller) {
      await throttle.count('newUsersPerAddress', caller.address)
      const user = { id: randomUUID(), email: null, passwordHash: null }
      await store.accounts.add(user)
      return enter(user, caller)
    },

    /** Signs the account out everywhere, and lifts the wait that its failed sign-ins caused. */
    async setPassword(user, password) {
      refuseProblem(passwordProblem(password))
      await store.accounts.setPassword(user.id, await hashPassword(password, hashCost))
      await throttle.clear('failuresPerEmail', user.email)
    },
  }
}
