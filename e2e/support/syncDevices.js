// The app's real session, record store and sync, against the real server, without a screen.
import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { createServer } from 'node:http'
import axios, { AxiosError } from 'axios'
import { onTestFinished } from 'vitest'
import { createApp } from '../../backend/app.js'
import { readSettings } from '../../backend/config/settings.js'
import { openStore } from '../../backend/db/index.js'
import { createSimulatedFeed } from '../../backend/feeds/simulated/index.js'
import { createSessions } from '../../backend/services/accounts/sessions.js'
import { createTestClock } from '../../backend/testing/app.js'
import { PASSWORD } from '../../backend/testing/users.js'
import { createClient } from '../../mobile/src/api/createClient.js'
import { accountOf } from '../../mobile/src/services/createSession.js'
import { createDatabase } from '../../mobile/src/services/storage/createDatabase.js'
import { createDevice } from '../../mobile/src/services/sync/createDevice.js'
import { openTestConnection } from '../../mobile/testing/sqlite.js'

/** A server on loopback. `restart()` keeps its address and what is in `dataDir`, and nothing else. */
export async function startSyncServer(dataDir) {
  const clock = createTestClock()
  const feed = createSimulatedFeed({ clock })
  const settings = readSettings({ sandbox: true }, {})
  const parts = {}
  async function boot() {
    parts.store = await openStore(dataDir ? { dataDir } : { memory: true })
    parts.app = createApp({ feeds: [feed], store: parts.store, settings, clock, log: () => {} })
  }
  await boot()
  const listener = createServer((req, res) => parts.app(req, res)).listen(0, '127.0.0.1')
  await once(listener, 'listening')

  return {
    url: `http://127.0.0.1:${listener.address().port}`,
    clock,
    parts,
    restart: () => parts.store.close().then(boot),
    async stop() {
      listener.close().closeAllConnections()
      await parts.store.close()
    },
  }
}

// `faults` are queued by method. Each is called in place of the next such request, with a function that sends it.
function unreliable(phone) {
  const send = axios.getAdapter('http')
  return (config) => {
    const lose = () => Promise.reject(new AxiosError('Network Error', 'ERR_NETWORK', config))
    phone.requests.push(config)
    if (phone.offline) return lose()
    const fault = phone.faults[config.method]?.shift()
    return fault ? fault(() => send(config), lose) : send(config)
  }
}

export const loseReply = (send, lose) => send().then(lose)

/** Does `action` after the server has answered, and before the device hears of it. */
export const whileInFlight = (action) => async (send) => {
  const reply = await send()
  await action()
  return reply
}

const NO_DRAFTS = { of: () => [], move() {}, drop() {} }

/** A phone whose clock is `skew` ms ahead of the server's. `relaunch()` keeps only what it has stored. */
export function createPhone(
  server,
  { skew = 0, newId = randomUUID, connection = openTestConnection() } = {},
) {
  const database = createDatabase(async () => connection)
  const keychain = new Map()
  const secrets = {
    readSecret: async (name) => keychain.get(name) ?? null,
    writeSecret: async (name, value) => void keychain.set(name, value),
  }
  const account = () => accountOf(phone.session.state.get())

  const phone = {
    skew,
    connection,
    secrets,
    offline: false,
    faults: { get: [], put: [], post: [], delete: [] },
    requests: [],
    relaunch() {
      const client = createClient(() => server.url)
      client.http.defaults.adapter = unreliable(phone)
      const now = () => server.clock() + phone.skew
      Object.assign(
        phone,
        { client },
        createDevice({ client, secrets, database, drafts: NO_DRAFTS, newId, now }),
      )
      return phone.session.load()
    },
    signUp: (email) => phone.session.signUp({ email, password: PASSWORD }),
    signIn: (email) => phone.session.signIn({ email, password: PASSWORD }),
    save: async (kind, record) => (await phone.recordStore.save(account(), kind, [record]))[0],
    saveMany: (kind, records) => phone.recordStore.save(account(), kind, records),
    remove: (kind, id) => phone.recordStore.remove(account(), kind, id),
    list: (kind) => phone.recordStore.list(account(), kind),
    strays: () => phone.accountStore.countStrays(account()),
    adoptStrays: () => phone.accountStore.adoptStrays(account()),
    summary: () => phone.syncQueue.summary(account()),
  }
  phone.relaunch()
  return phone
}

/** Signs the phone in to `email`, made if need be, without the cost of a password. */
export async function plantSession(server, phone, email) {
  const { store } = server.parts
  await store.accounts.add({ id: randomUUID(), email, passwordHash: 'none' })
  const { id } = await store.accounts.findByEmail(email)
  const token = await createSessions({ store, clock: server.clock }).start(id)
  await phone.secrets.writeSecret('session', { user: { id, email }, token })
  await phone.relaunch()
}

/** For one test: a server, and `phoneOf(email, options)`, a signed-in phone that has synced once. */
export async function startSyncTest(dataDir) {
  const server = await startSyncServer(dataDir)
  onTestFinished(server.stop)
  async function phoneOf(email = 'ann@example.com', options) {
    const phone = createPhone(server, options)
    await plantSession(server, phone, email)
    await syncInTurn(phone)
    return phone
  }
  return { server, phoneOf }
}

/** Syncs each phone in turn, and throws if one fails. */
export async function syncInTurn(...phones) {
  for (const phone of phones) {
    const error = await phone.sync()
    if (error) throw error
  }
}
