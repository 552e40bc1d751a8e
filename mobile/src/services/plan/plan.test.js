// The device's plan and sandbox billing, against the real backend.
import { DAY, MINUTE } from '@ovc/shared'
import { describe, expect, test } from 'vitest'
import { createClient } from '@/src/api/createClient'
import { createSession, needsSignIn } from '@/src/services/createSession'
import { createTestClock } from '../../../../backend/testing/app.js'
import { createUserApp, PASSWORD } from '../../../../backend/testing/users.js'
import { createPlan, reasonWithoutPlan } from './createPlan'
import { createSandboxBilling } from './createSandboxBilling'

const HOUR = 60 * MINUTE
const ANN = { email: 'ann@example.com', password: PASSWORD }
const BOB = { email: 'bob@example.com', password: PASSWORD }

const nothing = async () => []
const accountStore = { register: nothing, resume: nothing, list: nothing, adoptGuestRecords: nothing }

/** A phone whose storage outlasts its launches. `lose` names the requests, or replies, that never arrive. */
async function createPhone(options) {
  const stored = new Map()
  const secrets = {
    readSecret: async (name) => stored.get(name) ?? null,
    writeSecret: async (name, value) => void stored.set(name, value),
  }
  const phone = {
    server: await createUserApp(options),
    clock: createTestClock(),
    lose: {},
    purchases: 0,
    announced: 0,
  }

  function connect() {
    const client = createClient(() => phone.server.url)
    const lostIf = (side, { url }) => {
      if (phone.lose[side]?.test(url)) throw Object.assign(new Error('Lost'), { status: null })
    }
    client.http.interceptors.request.use((request) => lostIf('requests', request) ?? request)
    client.http.interceptors.response.use((reply) => lostIf('replies', reply.config) ?? reply)
    return client
  }

  phone.reason = () =>
    reasonWithoutPlan(phone.plan.state.get(), {
      user: phone.user(),
      needsSignIn: needsSignIn(phone.session.state.get()),
    })
  phone.planNow = () => (phone.reason() ? 'free' : 'advanced')
  phone.check = () => phone.plan.check().then(phone.planNow)
  phone.open = () => {
    const client = connect()
    phone.session = createSession({ client, secrets, accountStore })
    const newId = () => `receipt-${++phone.purchases}`
    const billing = createSandboxBilling({ http: client.http, session: phone.session, secrets, newId })
    phone.plan = createPlan({ billing, secrets, now: phone.clock, onLatePurchase: () => phone.announced++ })
    return phone.plan.load()
  }
  phone.launch = () => phone.open().then(phone.check)
  phone.user = () => phone.session.state.get().user
  await phone.launch()
  return phone
}

async function subscribedPhone() {
  const phone = await createPhone()
  await phone.plan.purchase()
  return phone
}

describe('buying', () => {
  test('a launch makes no user; buying makes a guest, who keeps the plan after a relaunch', async () => {
    const phone = await createPhone()
    expect([phone.planNow(), phone.user()]).toEqual(['free', null])
    expect(await phone.plan.purchase()).toBe('advanced')
    expect(phone.user().email).toBeNull()
    expect(await phone.launch()).toBe('advanced')
  })

  test('a purchase whose reply is lost is finished, not made again', async () => {
    const phone = await createPhone()
    phone.lose = { replies: /verify/ }
    await expect(phone.plan.purchase()).rejects.toThrow('Lost')
    phone.lose = {}
    expect(await phone.plan.purchase()).toBe('advanced')
    expect(phone.purchases).toBe(1)
  })

  test.each([
    ['never reached the server is not made later', 'requests', ['free', 'free', 0]],
    ['did reach the server is announced, once', 'replies', ['advanced', 'advanced', 1]],
  ])('a failed purchase that %s', async (_, lost, expected) => {
    const phone = await createPhone()
    phone.lose = { [lost]: /verify/ }
    await expect(phone.plan.purchase()).rejects.toThrow('Lost')
    phone.lose = {}
    expect([await phone.launch(), await phone.plan.restore(), phone.announced]).toEqual(expected)
  })

  test('a server without the sandbox refuses it, and leaves nothing to restore', async () => {
    const phone = await createPhone({ settings: { sandbox: false } })
    await expect(phone.plan.purchase()).rejects.toThrow(/sandbox/i)
    expect(await phone.plan.restore()).toBe('free')
  })

  test('restoring never extends a plan, and buying again after it ends does', async () => {
    const phone = await subscribedPhone()
    const { planExpiresAt } = phone.plan.state.get().verdict
    phone.server.clock.advance(10 * DAY)
    await phone.plan.restore()
    expect(phone.plan.state.get().verdict.planExpiresAt).toBe(planExpiresAt)

    phone.server.clock.set(planExpiresAt)
    expect(await phone.plan.restore()).toBe('free')
    expect(await phone.plan.purchase()).toBe('advanced')
  })

  test('a check that was under way cannot undo a purchase', async () => {
    const phone = await createPhone()
    await phone.session.ensureUser()
    await Promise.all([phone.plan.check(), phone.plan.purchase(), phone.plan.check()])
    expect(phone.planNow()).toBe('advanced')
  })
})

describe('whose plan it is', () => {
  test('a guest who gets a 401 becomes a new guest and restores', async () => {
    const phone = await subscribedPhone()
    const { id } = phone.user()
    phone.server = await createUserApp()
    expect(await phone.launch()).toBe('advanced')
    expect(phone.user().id).not.toBe(id)
  })

  test("a guest's receipt moves to the account at sign-in, even when the guest's token is dead", async () => {
    const phone = await subscribedPhone()
    phone.server = await createUserApp()
    const elsewhere = await phone.server.signUp(ANN.email)
    await phone.session.signIn(ANN)
    expect(await phone.check()).toBe('advanced')
    expect((await elsewhere.plan()).plan).toBe('advanced')
  })

  test("an account's receipt stays with it until someone agrees to move it, and then has one holder", async () => {
    const phone = await subscribedPhone()
    await phone.session.signUp(ANN)
    await phone.check()
    await phone.session.signOut()
    expect(await phone.check()).toBe('free')
    await phone.session.signUp(BOB)
    expect(await phone.check()).toBe('free')

    const ann = await phone.server.signIn(ANN.email)
    await expect(phone.plan.restore()).rejects.toMatchObject({ status: 409 })
    expect([await phone.check(), (await ann.plan()).plan]).toEqual(['free', 'advanced'])
    expect(await phone.plan.restore({ takeFromAccount: true })).toBe('advanced')
    expect((await ann.plan()).plan).toBe('free')
  })

  test('an account whose plan was never checked here is not taken for a free one', async () => {
    const phone = await createPhone()
    await phone.session.signUp(ANN)
    phone.lose = { requests: /./ }
    await phone.check()
    expect(phone.reason()).toBe('unchecked')
  })

  test('an account that gets a 401 is not replaced by a guest', async () => {
    const phone = await subscribedPhone()
    await phone.session.signUp(ANN)
    await phone.check()
    phone.server = await createUserApp()
    await phone.launch()
    expect([phone.user().email, phone.reason()]).toEqual([ANN.email, 'signInEnded'])
  })
})

describe('grace', () => {
  async function offlinePhone() {
    const phone = await subscribedPhone()
    phone.lose = { requests: /./ }
    phone.after = (ms) => {
      phone.clock.advance(ms)
      return phone.launch()
    }
    return phone
  }

  test('it lasts 24 hours, which failed checks do not renew', async () => {
    const phone = await offlinePhone()
    expect(await phone.after(12 * HOUR)).toBe('advanced')
    expect(await phone.after(12 * HOUR - 1)).toBe('advanced')
    expect([await phone.after(1), phone.reason()]).toEqual(['free', 'unchecked'])
    phone.lose = {}
    expect(await phone.check()).toBe('advanced')
  })

  test('it runs from the last successful check, and ends while the app is open too', async () => {
    const phone = await subscribedPhone()
    phone.clock.advance(20 * HOUR)
    await phone.check()
    phone.lose = { requests: /./ }
    phone.clock.advance(20 * HOUR)
    expect(await phone.check()).toBe('advanced')
    phone.clock.advance(4 * HOUR)
    expect(await phone.check()).toBe('free')
  })

  test('a definite "expired" ends it', async () => {
    const phone = await subscribedPhone()
    phone.server.clock.advance(32 * DAY)
    expect([await phone.check(), phone.reason()]).toEqual(['free', 'expired'])
    phone.lose = { requests: /./ }
    expect(await phone.launch()).toBe('free')
  })

  test.each([
    ['while it runs', 23 * HOUR, -22 * HOUR, 'clockTurnedBack'],
    ['after it has ended', 25 * HOUR, -24 * HOUR, 'unchecked'],
    ['to before the check', 0, -DAY, 'clockTurnedBack'],
  ])('turning the clock back %s gains nothing', async (_, forward, back, reason) => {
    const phone = await offlinePhone()
    await phone.after(forward)
    expect([await phone.after(back), phone.reason()]).toEqual(['free', reason])
  })

  test('a clock that corrects itself by seconds costs nothing', async () => {
    expect(await (await offlinePhone()).after(-5000)).toBe('advanced')
  })

  test('a launch shows a plan in grace at once, and waits for the server about any other', async () => {
    const phone = await subscribedPhone()
    await phone.open()
    expect(phone.plan.state.get()).toMatchObject({ ready: true, verdict: { plan: 'advanced' } })
    phone.clock.advance(DAY)
    await phone.open()
    expect(phone.plan.state.get().ready).toBe(false)
  })
})
