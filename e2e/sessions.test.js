import { join } from 'node:path'
import { expect, test } from 'vitest'
import { temporaryFolder } from '../backend/testing/folders.js'
import { PASSWORD } from '../backend/testing/users.js'
import { needsSignIn } from '../mobile/src/services/createSession.js'
import { DAY } from '../shared/index.js'
import { createPhone, loseReply, startSyncTest, syncInTurn, whileInFlight } from './support/syncDevices.js'

const [ANN, BOB] = ['ann@example.com', 'bob@example.com']
const names = async (phone) => (await phone.list('watchlists')).map(({ name }) => name).sort()
const storedRows = (phone) => phone.connection.getAllAsync('SELECT * FROM records')
const PATIENT = { timeout: 20_000 }
const addList = (phone, name) => phone.save('watchlists', { name })

async function signedUpPhone(dataDir) {
  const { server, phoneOf } = await startSyncTest(dataDir)
  const phone = createPhone(server)
  await phone.signUp(ANN)
  return { server, phone, phoneOf }
}

test("a sign-in takes the guest's lists only when asked, and no later account gets them", async () => {
  const { server, phone: other } = await signedUpPhone()
  await addList(other, 'Tech')
  const phone = createPhone(server)
  await addList(phone, 'Tech')
  await phone.signIn(ANN)
  await syncInTurn(other, phone, other)
  expect([await names(other), await phone.strays()]).toEqual([['Tech'], [{ kind: 'watchlists', count: 1 }]])
  await phone.adoptStrays()
  await syncInTurn(phone, other)
  expect(await names(other)).toEqual(['Tech', 'Tech (2)'])

  await phone.session.signOut()
  expect(await names(phone)).toEqual([])
  await phone.signUp(BOB)
  await syncInTurn(phone)
  expect(await names(phone)).toEqual([])
})

test("one account's queue waits for that account, through another's sign-in", async () => {
  const { phone, phoneOf } = await signedUpPhone()
  await addList(phone, 'Private')
  await phone.session.signOut()
  await phone.signUp(BOB)
  await syncInTurn(phone)
  expect(await names(await phoneOf(BOB))).toEqual([])

  await phone.session.signOut()
  await phone.signIn(ANN)
  await syncInTurn(phone)
  expect(await names(await phoneOf(ANN))).toEqual(['Private'])
})

test('a sync that is under way when the account changes touches neither the queue nor the new account', async () => {
  const { phone, phoneOf } = await signedUpPhone()
  await addList(await phoneOf(ANN), 'Pulled')
  await addList(phone, 'Queued')
  const ann = phone.session.state.get().user
  phone.faults.get.push(whileInFlight(() => phone.session.signOut().then(() => phone.signUp(BOB))))
  await syncInTurn(phone, phone)
  expect([await names(phone), await names(await phoneOf(BOB))]).toEqual([[], []])
  expect((await phone.syncQueue.summary(ann.id)).queued).toBe(1)
})

test('a 401 asks for sign-in and keeps the queue, which then syncs', async () => {
  const { server, phone, phoneOf } = await signedUpPhone()
  await addList(phone, 'Tech')
  server.clock.advance(100 * DAY)
  await phone.sync()
  expect(needsSignIn(phone.session.state.get())).toBe(true)
  expect([await names(phone), (await phone.summary()).queued]).toEqual([['Tech'], 1])

  await expect(phone.session.signIn({ email: ANN, password: 'mistyped' })).rejects.toThrow('is wrong')
  await phone.signIn(ANN)
  await syncInTurn(phone)
  expect(await names(await phoneOf(ANN))).toEqual(['Tech'])
})

test('a launch while offline stays signed in, with the lists editable', async () => {
  const { phone } = await signedUpPhone()
  const { id } = await addList(phone, 'Tech')
  phone.offline = true
  await phone.relaunch()
  await phone.save('watchlists', { id, name: 'Chips' })
  expect(await phone.sync()).toMatchObject({ offline: true })
  expect(phone.session.state.get()).toMatchObject({ user: { email: ANN }, token: expect.any(String) })
  expect(await names(phone)).toEqual(['Chips'])
})

test('signing out ends the token on the server, and also works offline', async () => {
  const { server, phone } = await signedUpPhone()
  const { token } = phone.session.state.get()
  await phone.session.signOut()
  expect(await server.parts.app.locals.services.accounts.userOf(token)).toBeNull()

  await phone.signIn(ANN)
  phone.offline = true
  await phone.session.signOut()
  await phone.relaunch()
  expect([phone.session.state.get().user, phone.client.token.get()]).toEqual([null, null])
})

test('deleting the account erases it here too, but only once the server has', async () => {
  const { phone } = await signedUpPhone()
  await addList(phone, 'Tech')
  await syncInTurn(phone)
  phone.offline = true
  await expect(phone.session.deleteAccount(PASSWORD)).rejects.toMatchObject({ offline: true })
  expect(await names(phone)).toEqual(['Tech'])

  phone.offline = false
  await phone.session.deleteAccount(PASSWORD)
  await phone.signUp(ANN)
  await syncInTurn(phone)
  expect(await names(phone)).toEqual([])
})

test.each(['signed in', 'signed out', 'offline'])(
  'a second phone that was %s erases a deleted account, and gives nothing to the next owner of its email',
  async (state) => {
    const { phone, phoneOf } = await signedUpPhone()
    const second = await phoneOf(ANN)
    await addList(phone, 'Synced')
    await syncInTurn(phone, second)
    await addList(second, 'Unsent')
    if (state === 'signed out') await second.session.signOut()
    await phone.session.deleteAccount(PASSWORD)
    await phone.signUp(ANN)

    if (state !== 'offline') {
      await second.relaunch().then(() => second.sync())
      await expect.poll(() => storedRows(second), PATIENT).toEqual([])
      expect(second.session.state.get().user).toBeNull()
    }
    await second.signIn(ANN)
    await syncInTurn(second, phone)
    expect([await storedRows(second), await names(phone)]).toEqual([[], []])
  },
)

test.each(['at once', 'on reconnecting'])(
  'a deletion whose reply is lost erases the phone %s',
  async (when) => {
    const { phone } = await signedUpPhone()
    await addList(phone, 'Tech')
    phone.faults.delete.push((send, lose) =>
      loseReply(send, lose).finally(() => (phone.offline = when !== 'at once')),
    )
    const error = await phone.session.deleteAccount(PASSWORD).catch((failure) => failure)
    expect(Boolean(error)).toBe(phone.offline)
    phone.offline = false
    if (error) await phone.sync()
    await expect.poll(() => storedRows(phone), PATIENT).toEqual([])
    expect(phone.session.state.get().user).toBeNull()
  },
)

test('a mistyped password does not end the current sign-in', async () => {
  const { phone } = await signedUpPhone()
  await expect(phone.session.signIn({ email: ANN, password: 'mistyped' })).rejects.toThrow('is wrong')
  expect(needsSignIn(phone.session.state.get())).toBe(false)
})

test('a guest is made once, syncs nothing, can be renewed, and hands its purchase to the account', async () => {
  const { server } = await startSyncTest()
  const phone = createPhone(server)
  const [first, second] = await Promise.all([phone.session.ensureUser(), phone.session.ensureUser()])
  await addList(phone, 'Tech')
  await syncInTurn(phone)
  expect([second, phone.requests.length]).toEqual([first, 1])
  expect((await phone.session.renewGuest()).id).not.toBe(first.id)

  await phone.client.http.post('/billing/verify', { store: 'sandbox', transactionId: 't1' })
  const user = await phone.signUp(ANN)
  expect((await phone.client.http.get('/billing/plan')).data.plan).toBe('advanced')
  expect([await phone.session.renewGuest(), await names(phone)]).toEqual([user, ['Tech']])
})

test('a server that has lost everything gets it all back from the phone, once its user agrees', async () => {
  const { server, phone, phoneOf } = await signedUpPhone()
  await addList(phone, 'Tech')
  await syncInTurn(phone, phone)
  await server.restart()
  await phone.sync()
  await phone.signUp(ANN)
  await syncInTurn(phone)
  expect(await names(phone)).toEqual([])
  await phone.adoptStrays()
  await syncInTurn(phone)
  expect(await names(await phoneOf(ANN))).toEqual(['Tech'])
})

test('after a backup is restored, the phones put back what came after it', async () => {
  const folder = temporaryFolder()
  const { server, phone, phoneOf } = await signedUpPhone(folder)
  const [tech, old] = [await addList(phone, 'Tech'), await addList(phone, 'Old')]
  await syncInTurn(phone)
  await server.parts.store.backups.save(join(folder, 'backup'))

  await phone.save('watchlists', { id: tech.id, name: 'Chips' })
  await phone.remove('watchlists', old.id)
  await addList(phone, 'Energy')
  await syncInTurn(phone, phone)
  await server.parts.store.backups.restore(join(folder, 'backup'))

  // Enough writes to carry the restored counter past the first phone's cursor.
  const other = await phoneOf(ANN)
  await other.saveMany('notes', Array(5).fill({ symbol: 'AAPL' }))
  await syncInTurn(other, phone, other)
  expect(await names(other)).toEqual(['Chips', 'Energy'])
  expect(await phone.list('notes')).toHaveLength(5)
})
