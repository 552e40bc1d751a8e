import express from 'express'
import supertest from 'supertest'
import { expect, test } from 'vitest'
import { DAY } from '../../shared/index.js'
import { requirePlan } from '../middleware/auth.js'
import { errorReply } from '../middleware/errorReply.js'
import { addMonths } from '../services/billing/periods.js'
import { describeEachStore } from '../testing/stores.js'
import { actingAs, createUserApp, PASSWORD } from '../testing/users.js'

const FIRST_MONTH = {
  plan: 'advanced',
  planStartedAt: '2026-07-15T15:00:00.000Z',
  planExpiresAt: '2026-08-15T15:00:00.000Z',
}

test.each([
  ['2026-01-31', 1, '2026-02-28'],
  ['2028-01-31', 1, '2028-02-29'],
  ['2026-11-15', 3, '2027-02-15'],
])('%s and %i months is %s', (from, months, to) => {
  expect(addMonths(Date.parse(from), months)).toBe(Date.parse(to))
})

describeEachStore('billing', (openStore) => {
  const start = async (options) => createUserApp({ store: await openStore(), ...options })

  test('a sandbox receipt buys a guest one month, to the millisecond', async () => {
    const { guest, clock } = await start()
    const buyer = await guest()
    expect(buyer.user).toMatchObject({ email: null, plan: 'free', planExpiresAt: null })
    expect((await buyer.verify('t1')).body).toMatchObject(FIRST_MONTH)
    clock.set('2026-08-15T14:59:59.999Z')
    expect((await buyer.plan()).plan).toBe('advanced')
    clock.advance(1)
    expect((await buyer.plan()).plan).toBe('free')
  })

  test('a receipt sent again never extends the plan, even after its owner is deleted', async () => {
    const { guest, clock } = await start()
    const buyer = await guest()
    await buyer.verify('t1')
    clock.advance(10 * DAY)
    expect((await buyer.verify('t1')).body).toMatchObject(FIRST_MONTH)

    await buyer.call('delete', '/auth/account').expect(200)
    clock.advance(30 * DAY)
    expect((await (await guest()).verify('t1')).body).toMatchObject({ ...FIRST_MONTH, plan: 'free' })
  })

  test('a receipt belongs to one user at a time', async () => {
    const { guest } = await start()
    const [first, second] = [await guest(), await guest()]
    await first.verify('t1')
    await second.verify('t1')
    expect([(await first.plan()).plan, (await second.plan()).plan]).toEqual(['free', 'advanced'])
  })

  test("a guest's receipt moves to the account at sign-in, and an account's does not", async () => {
    const { guest, signUp } = await start()
    const [ann, buyer] = [await signUp('ann@example.com'), await guest()]
    await buyer.verify('t1')
    const reply = await buyer
      .call('post', '/auth/signin')
      .send({ email: 'ann@example.com', password: PASSWORD })
    expect(reply.body.user).toMatchObject(FIRST_MONTH)
    expect((await buyer.plan()).plan).toBe('free')

    await ann.call('post', '/auth/signup').send({ email: 'bob@example.com', password: PASSWORD }).expect(200)
    expect(await ann.plan()).toMatchObject(FIRST_MONTH)
  })

  test('the paid period runs on through a renewal, and starts anew after a gap', async () => {
    const { guest, clock } = await start()
    const buyer = await guest()
    await buyer.verify('t1')
    clock.set('2026-08-10T00:00:00Z')
    expect((await buyer.verify('t2')).body).toMatchObject({
      ...FIRST_MONTH,
      planExpiresAt: '2026-09-10T00:00:00.000Z',
    })
    clock.set('2026-10-01T00:00:00Z')
    expect((await buyer.verify('t3')).body.planStartedAt).toBe('2026-10-01T00:00:00.000Z')
  })

  test('without --sandbox, sandbox receipts are refused and their plans do not count, while grants do', async () => {
    const { guest, store } = await start()
    const buyer = await guest()
    await buyer.verify('t1')
    const production = await createUserApp({ store, settings: { sandbox: false } })
    const there = actingAs(production.api, buyer)

    expect((await production.api.get('/billing/stores')).body.stores).toEqual([])
    expect(await there.verify('t2')).toMatchObject({ status: 403, body: { success: false } })
    expect(await there.plan()).toMatchObject({ plan: 'free', planExpiresAt: null })
    await production.services.billing.grant(buyer.user, 1)
    await production.services.billing.grant(buyer.user, 2)
    expect(await there.plan()).toMatchObject({ plan: 'advanced', planExpiresAt: '2026-10-15T15:00:00.000Z' })
  })

  test('a request cannot name its own dates, nor pose as a grant', async () => {
    const { guest, api } = await start()
    const buyer = await guest()
    const verify = (body) => buyer.call('post', '/billing/verify').send(body)
    await api.post('/billing/verify').send({ store: 'sandbox', transactionId: 't1' }).expect(401)
    await verify({ store: 'operator', transactionId: 't1' }).expect(403)
    await verify({ store: 'sandbox' }).expect(400)
    expect((await verify({ store: 'sandbox', transactionId: 't1', expiresAt: 9e12 })).body).toMatchObject(
      FIRST_MONTH,
    )
  })

  test('requirePlan answers 403 to all but a subscriber', async () => {
    const { guest, services } = await start()
    const paid = express().get('/', requirePlan(services), (req, res) => res.json(req.plan))
    const api = supertest(paid.use(errorReply(() => {})))
    const buyer = await guest()
    await api.get('/').expect(403)
    await actingAs(api, { token: 'dead' }).call('get', '/').expect(403)
    await actingAs(api, buyer).call('get', '/').expect(403)
    await buyer.verify('t1')
    expect((await actingAs(api, buyer).call('get', '/')).body).toEqual(FIRST_MONTH)
  })
})
