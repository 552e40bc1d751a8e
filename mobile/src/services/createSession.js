import { GUEST_ACCOUNT } from '@/src/services/storage/recordRows'
import { createStore } from '@/src/utils/createStore'

const SECRET = 'session'
const SIGNED_OUT = { user: null, token: null }

/** Whose records the device shows. A guest's are the device's own, and are not synced. */
export const accountOf = ({ user }) => user?.email ?? GUEST_ACCOUNT

export const canSync = ({ user, token }) => Boolean(user?.email && token)

/** The server refused this account's token. Its records and queue stay until the user signs in again. */
export const needsSignIn = ({ user, token }) => Boolean(user?.email) && !token

/** Who uses this device. `state` is a store of `{ ready, user, token }`, and `client.token` follows it. */
export function createSession({ client, secrets, recordStore }) {
  const state = createStore({ ready: false, ...SIGNED_OUT })
  let loading = null
  let makingGuest = null

  function apply({ user, token }) {
    // Queued before anyone hears of the new account, so that no read of it comes first.
    // If it fails, the guest's records stay where they are, and the next launch tries again.
    const adoption = user?.email && recordStore.adoptGuestRecords(user.email).catch(() => {})
    client.token.set(token)
    state.set({ ready: true, user, token })
    return adoption
  }

  async function keep({ user, token }) {
    const session = { user: user && { id: user.id, email: user.email }, token }
    await secrets.writeSecret(SECRET, session)
    await apply(session)
    return session.user
  }

  /** Resolves once the stored session is in force. It needs neither the network nor the database. */
  const load = () =>
    (loading ??= secrets
      .readSecret(SECRET)
      .catch(() => null)
      .then((stored) => void apply(stored ?? SIGNED_OUT)))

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

  // A guest's token goes along as the bearer, which moves the guest's purchase to the account.
  const enter = (path) => async (credentials) => {
    await load()
    return keep((await client.http.post(path, credentials)).data)
  }

  client.refusedToken.subscribe((refused) => {
    const { user, token } = state.get()
    if (user?.email && refused === token) apply({ user, token: null })
  })

  return {
    state,
    load,
    unload() {
      loading = null
      client.token.set(null)
      client.refusedToken.set(null)
      state.set({ ready: false, ...SIGNED_OUT })
    },
    signUp: enter('/auth/signup'),
    signIn: enter('/auth/signin'),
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

    async deleteAccount() {
      const account = accountOf(state.get())
      await client.http.delete('/auth/account')
      await keep(SIGNED_OUT)
      await recordStore.erase(account)
    },
  }
}
