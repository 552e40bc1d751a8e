import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { expect, test } from 'vitest'
import { DAY } from '../../shared/index.js'
import { createThrottle, THROTTLE_WINDOW_MS, THROTTLES } from '../services/accounts/throttle.js'
import { temporaryFolder } from '../testing/folders.js'
import { describeEachStore, openTestStore } from '../testing/stores.js'
import { createUserApp, note, PASSWORD } from '../testing/users.js'

const ANN = 'ann@example.com'
const attempt = (api, email, password) => api.post('/auth/signin').send({ email, password })

/** Uses up all but one of a throttle's attempts. */
async function nearlyExhaust(app, name, subject) {
  const throttle = createThrottle(app)
  await Promise.all(Array.from({ length: THROTTLES[name] - 1 }, () => throttle.count(name, subject)))
}

describeEachStore('accounts', (openStore) => {
  const start = async (options) => createUserApp({ store: await openStore(), ...options })

  test('an email is trimmed and lower-cased, and has one account even if two ask at once', async () => {
    const { api, signIn } = await start()
    const signUp = (email) => api.post('/auth/signup').send({ email, password: PASSWORD, plan: 'advanced' })
    const replies = await Promise.all([signUp(' Ann@Example.COM '), signUp(ANN)])
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409])
    expect((await signIn('ANN@example.com ')).user).toEqual({
      id: replies.find(({ ok }) => ok).body.user.id,
      email: ANN,
      plan: 'free',
      planStartedAt: null,
      planExpiresAt: null,
    })
  })

  test('a wrong email and a wrong password answer alike, and neither makes an account', async () => {
    const { api, signUp, store } = await start()
    await signUp(ANN)
    const [typo, wrong] = [await attempt(api, 'anm@example.com', PASSWORD), await attempt(api, ANN, 'wrong')]
    expect([typo.status, typo.body]).toEqual([401, wrong.body])
    expect([wrong.status, await store.accounts.count()]).toEqual([401, 1])
  })

  test('a password has 8 to 128 characters, and the last of them counts', async () => {
    const { api, signUp, signIn } = await start()
    await expect(signUp(ANN, 'x'.repeat(7))).rejects.toThrow('400')
    await expect(signUp(ANN, 'x'.repeat(129))).rejects.toThrow('400')
    await signUp('bob@example.com', 'x'.repeat(8))
    await signUp(ANN, 'é'.repeat(128))
    await attempt(api, ANN, `${'é'.repeat(127)}e`).expect(401)
    await signIn(ANN, 'é'.repeat(128).normalize('NFD'))
  })

  test.each([
    [{}, 400],
    [{ email: 'ann', password: PASSWORD }, 400],
    [{ email: { $ne: null }, password: PASSWORD }, 400],
    [{ email: ANN, password: 12345678 }, 400],
    [{ email: ANN, password: 'x'.repeat(5000) }, 413],
  ])('bad sign-up %# is refused with a reason', async (body, status) => {
    const reply = await (await start()).api.post('/auth/signup').send(body)
    expect(reply).toMatchObject({ status, body: { success: false, message: expect.any(String) } })
  })

  test('guesses at one account are throttled across servers and addresses, even when sent together', async () => {
    const settings = { trustProxy: 1 }
    const first = await start({ settings })
    const servers = [first, await createUserApp({ store: first.store, clock: first.clock, settings })]
    await first.signUp(ANN)
    const guesses = Array.from({ length: 14 }, (_, n) =>
      attempt(servers[n % 2].api, ANN, `guess ${n}`).set('X-Forwarded-For', `192.0.2.${n}`),
    )
    const statuses = (await Promise.all(guesses)).map(({ status }) => status).sort()
    expect(statuses).toEqual([...Array(10).fill(401), ...Array(4).fill(429)])
    expect((await attempt(first.api, ANN, PASSWORD)).body.message).toBe(
      'Too many attempts. Try again in 15 minutes.',
    )

    first.clock.advance(THROTTLE_WINDOW_MS)
    await first.signIn(ANN)
  })

  test('one address is throttled across accounts, by its failures alone', async () => {
    const app = await start({ settings: { trustProxy: 1 } })
    await app.signUp(ANN)
    await nearlyExhaust(app, 'failuresPerAddress', '192.0.2.1')
    const statusFrom = async (address, email) =>
      (await attempt(app.api, email, PASSWORD).set('X-Forwarded-For', address)).status
    expect(await statusFrom('192.0.2.1', ANN)).toBe(200)
    expect(await statusFrom('192.0.2.1', 'bob@example.com')).toBe(401)
    expect(await statusFrom('192.0.2.1', ANN)).toBe(429)
    expect(await statusFrom('192.0.2.2', ANN)).toBe(200)
  })

  test('new users are throttled by address, which a header cannot change without TRUST_PROXY', async () => {
    const app = await start()
    await nearlyExhaust(app, 'newUsersPerAddress', '127.0.0.1')
    await app.guest()
    await app.api.post('/auth/guest').set('X-Forwarded-For', '192.0.2.1').expect(429)
    await expect(app.signUp(ANN)).rejects.toThrow('429')
  })

  test("a token dies at sign-out, and the account's other tokens live", async () => {
    const { api, signUp, signIn } = await start()
    const [phone, tablet] = [await signUp(ANN), await signIn(ANN)]
    await phone.call('post', '/auth/signout').expect(200)
    expect((await phone.call('get', '/sync')).status).toBe(401)
    await tablet.pull()
    await api.get('/sync').expect(401)
  })

  test('a token lives while it is used, and expires after 90 idle days', async () => {
    const { guest, clock } = await start()
    const user = await guest()
    for (const days of [89, 89]) {
      clock.advance(days * DAY)
      await user.pull()
    }
    clock.advance(90 * DAY)
    expect((await user.call('get', '/sync')).status).toBe(401)
  })

  test('a guest is pruned when it signs out or its token expires, but not its receipt, nor an idle account', async () => {
    const { signUp, guest, store, clock } = await start()
    const [account, active, idle, left] = [await signUp(ANN), await guest(), await guest(), await guest()]
    const { planExpiresAt } = (await idle.verify('t1')).body
    await idle.push({ notes: [note('n')] })
    await left.call('post', '/auth/signout').expect(200)
    clock.advance(60 * DAY)
    await active.pull()
    clock.advance(30 * DAY)
    expect((await (await guest()).verify('t1')).body.planExpiresAt).toBe(planExpiresAt)

    const positions = await Promise.all(
      [account, active, idle, left].map(({ user }) => store.records.position(user.id)),
    )
    expect(positions.map(Boolean)).toEqual([true, true, false, false])
    expect(await store.records.changes(idle.user.id, { after: 0, upTo: 9, limit: 9 })).toEqual([])
  })

  test("deleting an account takes its tokens and records, and nobody else's", async () => {
    const { api, signUp, signIn, guest, store } = await start()
    const [phone, tablet, other] = [await signUp(ANN), await signIn(ANN), await guest()]
    for (const user of [phone, other]) await user.push({ notes: [note('n')] })
    const wasDeleted = async () =>
      (await api.post('/auth/deleted').send({ userId: phone.user.id })).body.deleted
    await phone.call('delete', '/auth/account').send({ password: 'mistyped' }).expect(403)
    expect(await wasDeleted()).toBe(false)
    await phone.call('delete', '/auth/account').send({ password: PASSWORD }).expect(200)
    expect(await wasDeleted()).toBe(true)

    await tablet.call('get', '/sync').expect(401)
    await expect(signIn(ANN)).rejects.toThrow('401')
    expect(await store.records.changes(phone.user.id, { after: 0, upTo: 9, limit: 9 })).toEqual([])
    expect((await other.pull()).notes).toHaveLength(1)
    expect((await (await signUp(ANN)).pull()).notes).toEqual([])
  })
})

test('the database holds no token or password, and the log no note text either', async () => {
  const dataDir = temporaryFolder()
  const { api, signUp, logs } = await createUserApp({
    store: await openTestStore({ dataDir }),
    settings: { hashCost: undefined },
  })
  const ann = await signUp(ANN)
  await ann.push({ notes: [note('n', { body: 'private text' })] })
  await ann.call('put', '/sync').send('{"notes":[{"body":"private text"').expect(400)
  await api.post('/auth/signin').type('json').send(`{"password":"${PASSWORD}"`).expect(400)

  const stored = readdirSync(dataDir)
    .map((name) => readFileSync(join(dataDir, name), 'latin1'))
    .join()
  expect(stored).toMatch('scrypt$32768$8$3$')
  expect(logs.join()).toMatch('PUT /sync 400')
  for (const secret of [ann.token, PASSWORD]) expect(stored + logs).not.toMatch(secret)
  expect(logs.join()).not.toMatch('private text')
})
