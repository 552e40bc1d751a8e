import { describe, expect, onTestFinished, test, vi } from 'vitest'
import { createTestApp } from './testing/app.js'
import { hasMongod, startMongo } from './testing/mongo.js'
import { waitUntil } from './testing/processes.js'
import { openTestStore } from './testing/stores.js'
import { createUserApp } from './testing/users.js'

const QUOTES = '/quotes?symbols=AAPL'

test('/ready waits for the feed, and /health does not', async () => {
  const { api, feed } = await createTestApp()
  vi.spyOn(feed, 'ready').mockResolvedValueOnce(false)
  await api.get('/health').expect(200)
  await api.get('/ready').expect(503)
  expect((await api.get('/ready')).body).toEqual({ success: true, source: 'simulated' })
})

test("a fault of the server's own is logged, and the client learns nothing of it", async () => {
  const { api, feed, logs } = await createTestApp()
  vi.spyOn(feed, 'quotes').mockRejectedValue(new Error('Secret detail.'))
  await api.get(QUOTES).expect(500, { success: false, message: 'Something went wrong on the server.' })
  expect(logs.join()).toContain('Secret detail.')
})

test('a bad body gets 400 or 413, and neither it nor a token is echoed or logged', async () => {
  const { api, logs } = await createTestApp()
  const post = (body) =>
    api.post('/auth/signin?token=hunter2').auth('hunter2', { type: 'bearer' }).type('json').send(body)
  await post('{"password": hunter2').expect(400, { success: false, message: 'The body is not valid JSON.' })
  expect((await post({ password: 'x'.repeat(200_000) }).expect(413)).body.message).toMatch(
    /limit is \d+ bytes/,
  )
  await Promise.all([QUOTES, '/health', '/ready'].map((path) => api.get(path)))
  expect(logs).toEqual(
    [400, 413].map((status) => expect.stringMatching(`^\\S+ POST /auth/signin ${status} \\d+ ms$`)),
  )
})

test('a poll of alerts is not logged', async () => {
  const { guest, logs } = await createUserApp()
  const user = await guest()
  await user.verify('purchase')
  await user.call('post', '/options/crossings').send({ alerts: [] }).expect(200)
  await user.plan()
  expect(logs.map((line) => line.split(' ')[2])).toEqual(['/auth/guest', '/billing/verify'])
})

test('no other origin is allowed until it is listed', async () => {
  const origin = 'https://app.example.com'
  const headersFor = async (settings, from) =>
    (await (await createTestApp({ settings })).api.get(QUOTES).set('Origin', from)).headers
  const listed = { corsOrigins: [origin] }
  expect(await headersFor({}, origin)).not.toHaveProperty('access-control-allow-origin')
  expect(await headersFor(listed, 'https://other.example.com')).not.toHaveProperty(
    'access-control-allow-origin',
  )
  expect(await headersFor(listed, origin)).toMatchObject({
    'access-control-allow-origin': origin,
    'access-control-expose-headers': expect.stringContaining('X-Feed-Now,ETag'),
    vary: 'Origin, Accept-Encoding',
    'x-content-type-options': 'nosniff',
  })
})

describe('the request limit', () => {
  const from = (api, address) => api.get(QUOTES).set('X-Forwarded-For', address)

  test('refuses one address past it, and no other', async () => {
    const { api } = await createTestApp({ settings: { requestsPerMinute: 2, trustProxy: 1 } })
    await from(api, '203.0.113.1').expect(200)
    await from(api, '203.0.113.1').expect(200)
    const { body } = await from(api, '203.0.113.1').expect(429).expect('Retry-After', /^\d+$/)
    expect(body).toEqual({ success: false, message: 'Too many requests: the limit is 2 a minute.' })
    await from(api, '203.0.113.2').expect(200)
  })

  test('spares loopback, and believes X-Forwarded-For only from a trusted proxy', async () => {
    const { api } = await createTestApp({ settings: { requestsPerMinute: 1 } })
    await from(api, '203.0.113.1')
    expect((await from(api, '203.0.113.1')).status).toBe(200)
  })
})

test.skipIf(!hasMongod())(
  'while MongoDB is down the server answers 503, and it recovers unaided',
  async () => {
    const mongo = await startMongo()
    onTestFinished(mongo.stop)
    const { api } = await createTestApp({
      store: await openTestStore({ databaseUrl: `${mongo.url}/outage?replicaSet=test` }),
    })
    const { token } = (await api.post('/auth/guest')).body
    const sync = () => api.get('/sync').auth(token, { type: 'bearer' })

    await mongo.halt()
    // The first requests find dead connections, and later ones find no server.
    for (let round = 0; round < 2; round++) {
      const replies = await Promise.all([
        api.get('/ready'),
        sync(),
        api.post('/auth/guest'),
        api.get('/health'),
        api.get(QUOTES),
      ])
      expect(replies.map(({ status }) => status)).toEqual([503, 503, 503, 200, 200])
    }
    await mongo.resume()
    await waitUntil(async () => (await api.get('/ready')).ok, 'the recovery')
    await sync().expect(200)
  },
)
