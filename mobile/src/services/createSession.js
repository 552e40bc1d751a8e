import pLimit from 'p-limit'
import { syncApi } from '@/src/api/sync'
import { GUEST_ACCOUNT } from '@/src/services/storage/recordRows'
import { createStore } from '@/src/utils/createStore'
import { shareTurn } from '@/src/utils/shareTurn'

const SECRET = 'session'
const SIGNED_OUT = { user: null, token: null }

/** Whose records the device shows. A guest's are the device's own, and are not synced. */
export const accountOf = ({ user }) => (user?.email ? user.id : GUEST_ACCOUNT)

export const canSync = ({ user, token }) => Boolean(user?.email && token)

/** The server refused this account's token. Its records and queue stay until the user signs in again. */
export const needsSignIn = ({ user, token }) => Boolean(user?.email) && !token

/**
 * Who uses this device. `state` is a store of `{ ready, user, token }`, and `client.token` follows it.
 * `deletedUser` gets the user whose account was deleted while they were signed in here.
 */
export function createSession({ client, secrets, accountStore }) {
  const state = createStore({ ready: false, ...SIGNED_OUT })
  const deletedUser = createStore(null)
  let loading = null
  let makingGuest = null

  function apply({ user, token }) {
    client.token.set(token)
    state.set({ ready: true, user, token })
  }

  async function keep({ user, token }) {
    const session = { user: user && { id: user.id, email: user.email }, token }
    await secrets.writeSecret(SECRET, session)
    apply(session)
    return session.user
  }

  async function forget(userId) {
    const { user } = state.get()
    if (user?.id === userId) {
      await keep(SIGNED_OUT)
      deletedUser.set(user)
    }
    await accountStore.erase(userId)
  }

  const wasDeleted = async (userId) => (await client.http.post('/auth/deleted', { userId })).data.deleted

  // Records held under the user's email but not their id. The server can tell whose they are by their cursor.
  async function settleNamesake({ id, cursor }, { user, token }) {
    const { reset, replaced } = cursor ? await syncApi(client.http, token).pull(cursor) : { reset: true }
    if (replaced) return forget(id)
    return reset ? accountStore.offerTo(id, user.id) : accountStore.refile(id, user.id)
  }

  async function reviewHeldAccounts() {
    const current = state.get()
    const signedIn = canSync(current) ? current.user : null
    for (const account of await accountStore.list()) {
      const { id, email, heir } = account
      if (id === signedIn?.id) continue
      if (id !== email && (await wasDeleted(id))) await forget(id)
      else if (email === signedIn?.email && heir !== signedIn.id) await settleNamesake(account, current)
    }
  }

  /** Asks what became of each account whose records are here without a live token. A failure is tried again. */
  const review = shareTurn(pLimit(1), () => state.get().ready && reviewHeldAccounts().catch(() => {}))

  function resume(stored) {
    // Queued before anyone hears of the account, so that no read of it comes first.
    if (stored.user?.email) accountStore.resume(stored.user).catch(() => {})
    apply(stored)
    review()
  }

  /** Resolves once the stored session is in force. It needs neither the network nor the database. */
  const load = () =>
    (loading ??= secrets
      .readSecret(SECRET)
      .catch(() => null)
      .then((stored) => resume(stored ?? SIGNED_OUT)))

  async function makeGuest() {
    const { data } = await client.http.post('/auth/guest')
    // The user may have signed in while that was on its way.
    return state.get().user?.email ? state.get().user : keep(data)
  }

  async function guestUnless(isKept) {
    await load()
    const { user } = state.get()
    if (isKept(user)) return user
    return (makingGuest ??= makeGuest().finally(() => (makingGuest = null)))
  }

  async function enter(path, credentials) {
    await load()
    // A guest's token goes along, which moves the guest's purchase to the account. An account's must not: the 401
    // for a mistyped password would be taken for the end of its sign-in.
    const headers = state.get().user?.email ? { Authorization: false } : {}
    const { data } = await client.http.post(path, credentials, { headers })
    // A device that cannot store records can still sign in, for the plan.
    await accountStore.register(data.user).catch(() => {})
    const user = await keep(data)
    await review()
    return user
  }

  async function signUp(credentials) {
    await load()
    const wasSignedOut = accountOf(state.get()) === GUEST_ACCOUNT
    const user = await enter('/auth/signup', credentials)
    // If this fails, the records stay where they are, and are offered.
    if (wasSignedOut) await accountStore.adoptGuestRecords(user.id).catch(() => {})
    return user
  }

  client.refusedToken.subscribe((refused) => {
    const { user, token } = state.get()
    if (!user?.email || refused !== token) return
    apply({ user, token: null })
    review()
  })
  client.offline.subscribe((offline) => offline || review())

  return {
    state,
    deletedUser,
    load,
    unload() {
      loading = null
      client.token.set(null)
      client.refusedToken.set(null)
      state.set({ ready: false, ...SIGNED_OUT })
    },
    signUp,
    /** Takes nothing that was made while signed out: that is for the user to say. */
    signIn: (credentials) => enter('/auth/signin', credentials),
    ensureUser: () => guestUnless((user) => user),
    renewGuest: () => guestUnless((user) => user?.email),

    /** Works offline too: the token is then forgotten here, and expires on the server. */
    async signOut() {
      const { token } = state.get()
      await keep(SIGNED_OUT)
      if (!token) return
      await client.http
        .post('/auth/signout', null, { headers: { Authorization: `Bearer ${token}` } })
        .catch(() => {})
    },

    async deleteAccount(password) {
      const { id } = state.get().user
      await client.http.delete('/auth/account', { data: { password } }).catch(async (error) => {
        // Perhaps only the reply was lost.
        if (!(await wasDeleted(id).catch(() => false))) throw error
      })
      await forget(id)
    },
  }
}
