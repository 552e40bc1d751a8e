// Version 2 of the device's database filed records under an email, and kept no base for a queued edit.
import { expect, test } from 'vitest'
import { alert, PASSWORD } from '../backend/testing/users.js'
import { createMarketCache } from '../mobile/src/services/storage/migrations/001-marketCache.js'
import { createRecordTables } from '../mobile/src/services/storage/migrations/002-records.js'
import { openTestConnection } from '../mobile/testing/sqlite.js'
import { createPhone, plantSession, startSyncTest, syncInTurn } from './support/syncDevices.js'

const ANN = 'ann@example.com'
const list = (symbols, updatedAt) => ({ id: 'w', updatedAt, deleted: false, name: 'Tech', order: 0, symbols })

/** A signed-out version 2 phone on which Ann had added B to her list, and her tablet, which has since added C. */
async function start() {
  const { server } = await startSyncTest()
  const tablet = createPhone(server)
  await tablet.signUp(ANN)
  await tablet.client.http.put('/sync', { watchlists: [list(['A'], '2026-07-15T12:00:00.000Z')] })
  const { cursor } = (await tablet.client.http.get('/sync')).data
  await syncInTurn(tablet)
  await tablet.save('watchlists', { id: 'w', symbols: ['A', 'C'] })
  await syncInTurn(tablet)

  const connection = openTestConnection()
  for (const migrate of [createMarketCache, createRecordTables]) await migrate(connection)
  await connection.execAsync('PRAGMA user_version = 2')
  const queued = JSON.stringify(list(['A', 'B'], '2026-07-15T13:00:00.000Z'))
  await connection.runAsync("INSERT INTO records VALUES (?, 'watchlists', 'w', ?, 0, 'queued', NULL)", [
    ANN,
    queued,
  ])
  await connection.runAsync("INSERT INTO records VALUES (?, 'alerts', 'a', ?, 0, 'synced', NULL)", [
    ANN,
    JSON.stringify(alert('a', { state: 'triggered', deleted: false })),
  ])
  await connection.runAsync('INSERT INTO sync_cursors VALUES (?, ?, 0)', [ANN, cursor])
  return { server, tablet, phone: createPhone(server, { connection }) }
}

test.each(['is still signed in', 'signs in again'])(
  'a user who %s has her records, and the unsent edit is merged',
  async (how) => {
    const { server, tablet, phone } = await start()
    phone.offline = how === 'is still signed in'
    await (phone.offline ? plantSession(server, phone, ANN) : phone.signIn(ANN))
    expect(await phone.list('watchlists')).toMatchObject([{ symbols: ['A', 'B'] }])
    expect(await phone.list('alerts')).toMatchObject([{ state: 'triggered', notice: 'seen' }])
    phone.offline = false
    await syncInTurn(phone, tablet)
    expect(await tablet.list('watchlists')).toMatchObject([{ symbols: ['A', 'C', 'B'] }])
  },
)

test('the next owner of the email gets none of them', async () => {
  const { tablet, phone } = await start()
  await tablet.session.deleteAccount(PASSWORD)
  await phone.signUp(ANN)
  expect(await phone.connection.getAllAsync('SELECT * FROM records')).toEqual([])
})
