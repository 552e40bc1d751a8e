import { once } from 'node:events'
import { request } from 'node:http'
import { describe, expect, test } from 'vitest'
import { Refusal } from '../errors.js'
import { MAX_BYTES } from '../snapshots/limits.js'
import { openTestFeed } from '../testing/realFeed.js'
import { chainCsv } from '../testing/standInSource.js'
import { openTestStore } from '../testing/stores.js'
import { createUserApp } from '../testing/users.js'

const TOKEN = 'a-long-feed-token'
const DAYS = ['2026-03-02', '2026-03-03']
const ROUTES = [
  ['get', '/imports'],
  ['post', '/imports?name=chain.csv'],
  ['delete', '/feed?symbol=ACME'],
]

async function start(settings) {
  const store = await openTestStore()
  const real = await openTestFeed(store)
  const app = await createUserApp({ store, otherFeed: real, settings })
  const upload = (text, query) =>
    app.api
      .post('/imports')
      .query({ name: 'chain.csv', ...query })
      .type('application/octet-stream')
      .send(Buffer.from(text))
  const statuses = (headers = {}) =>
    Promise.all(ROUTES.map(async ([method, path]) => (await app.api[method](path).set(headers)).status))
  return { ...app, real, upload, statuses }
}

// Sends the headers of a large upload, and none of its body.
async function statusBeforeBody(url, length) {
  const sending = request(`${url}/imports?name=big.csv`, {
    method: 'POST',
    headers: { 'Content-Length': length },
  })
  sending.flushHeaders()
  const [{ statusCode }] = await once(sending, 'response')
  sending.destroy()
  return statusCode
}

test('an imported file is served on the real feed alone, and listed with its receipt', async () => {
  const { api, upload } = await start()
  const file = chainCsv({ symbol: 'ACME', time: DAYS[0] })
  const imported = [{ symbol: 'ACME', oiDate: DAYS[0], series: 1, contracts: 6, changed: true }]
  expect((await upload(file)).body).toMatchObject({ success: true, imported })
  expect((await api.get('/imports')).body).toMatchObject({
    holdings: [{ symbol: 'ACME', days: [{ date: DAYS[0], series: 1, contracts: 6 }] }],
    files: [{ name: 'chain.csv', origin: 'import', imported }],
    polls: [],
  })
  expect((await upload(file)).body.imported[0].changed).toBe(false)
  expect((await api.get('/options/expiries?symbol=ACME&source=real')).body.series).toMatchObject([
    { maxPain: 100 },
  ])
  expect((await api.get('/options/expiries?symbol=ACME')).body).toMatchObject({
    source: 'simulated',
    series: [],
  })
})

test('a refusal says what it needs, without naming a flag', async () => {
  const { upload } = await start()
  const answers = { symbol: 'acme', asOf: DAYS[0] }
  for (const needs of ['symbol', 'asOf']) {
    const { body } = await upload(chainCsv({}), { ...answers, [needs]: '' }).expect(400)
    expect(body).toEqual({ success: false, needs, message: expect.not.stringContaining('--') })
  }
  expect((await upload('').expect(400)).body.message).toContain('empty')
  expect((await upload(chainCsv({}), answers)).body.imported).toMatchObject([
    { symbol: 'ACME', oiDate: DAYS[0] },
  ])
})

test('a day or a symbol is removed, and a doubtful request removes nothing', async () => {
  const { api, real, upload } = await start()
  for (const time of DAYS)
    await upload(chainCsv({ symbol: 'ACME', time }).replace(',900,', `,90${time.at(-1)},`)).expect(200)
  for (const query of ['date=', 'date=03/02/2026', 'date=2026-02-30', `day=${DAYS[0]}`, 'source=simulated'])
    await api.delete(`/feed?symbol=ACME&${query}`).expect(400)
  await api.delete('/feed').expect(400)
  expect(await real.days('ACME')).toEqual(DAYS)
  await api.delete(`/feed?symbol=acme&date=${DAYS[1]}`).expect(200)
  expect(await real.days('ACME')).toEqual([DAYS[0]])
  await api.delete('/feed?symbol=ACME').expect(200)
  expect((await api.get('/imports')).body.holdings).toEqual([])
})

test('a full queue answers 429 with Retry-After, and an oversized file 413, before the body is sent', async () => {
  const { url, real, upload } = await start()
  real.checkRoom = () => {
    throw new Refusal(429, 'Busy.', { retryAfter: 3 })
  }
  await upload('x').expect(429, { success: false, message: 'Busy.' }).expect('Retry-After', '3')
  expect(await statusBeforeBody(url, 1_000_000)).toBe(429)
  expect(await statusBeforeBody(url, MAX_BYTES + 1)).toBe(413)
})

test('while the real feed reads its files it says so, and the simulated one answers', async () => {
  const { api, real } = await start()
  real.ready = async () => false
  expect((await api.get('/quotes?symbols=AAPL&source=real').expect(503)).body.reading).toBe(true)
  expect((await api.get('/imports')).body.reading).toBe(true)
  await api.get('/quotes?symbols=AAPL').expect(200)
})

test('alerts on both feeds are checked in one request, each on its own', async () => {
  const { guest, real, clock, upload } = await start()
  real.now = clock
  const user = await guest()
  await user.verify('purchase')
  const alert = {
    contractSymbol: 'AAPL350119C00100000',
    condition: 'above',
    price: 2,
    createdAt: new Date(clock()),
  }
  await upload(chainCsv({ symbol: 'AAPL', time: '2026-07-15T15:05:00Z', mid: 2.5 })).expect(200)
  const alerts = ['real', 'simulated'].map((source) => ({ ...alert, id: source, source }))
  expect((await user.call('post', '/options/crossings').send({ alerts })).body.results).toMatchObject([
    { id: 'real', crossing: { price: 2.5 } },
    { id: 'simulated', crossing: null },
  ])
})

describe('only the operator', () => {
  test('with FEED_TOKEN set, even the sandbox needs it, and it is checked before the body is read', async () => {
    const { url, guest, statuses } = await start({ feedToken: TOKEN })
    expect(await statuses()).toEqual([401, 401, 401])
    expect(await statuses({ Authorization: `Bearer ${(await guest()).token}` })).toEqual([401, 401, 401])
    expect((await statuses({ Authorization: `Bearer ${TOKEN}`, Host: 'example.com' }))[0]).toBe(200)
    expect(await statusBeforeBody(url, 1_000_000)).toBe(401)
  })

  test.each([{ sandbox: false }, { host: '0.0.0.0' }, { trustProxy: 1 }])(
    'without it, %j lets nobody in',
    async (settings) => {
      const { api, statuses } = await start(settings)
      expect(await statuses()).toEqual([403, 403, 403])
      await api
        .get('/feed')
        .expect(200, { success: true, source: 'real', polling: false, fetchesAny: false, failing: [] })
    },
  )

  test("a private sandbox lets in its own page, and no other site's", async () => {
    const { url, statuses } = await start()
    for (const host of [new URL(url).host, 'localhost:4747', '[::1]:4747'])
      expect(
        (await statuses({ Host: host, Origin: `http://${host}`, 'Sec-Fetch-Site': 'same-origin' }))[0],
      ).toBe(200)
    for (const headers of [
      { Origin: 'https://example.com' },
      { Origin: 'http://127.0.0.1:1' },
      { Origin: 'null' },
      { Host: 'example.com', Origin: 'http://example.com' },
      { Host: '127.0.0.1.example.com' },
      { 'Sec-Fetch-Site': 'cross-site' },
      { 'X-Forwarded-For': '127.0.0.1' },
      { 'X-Real-IP': '203.0.113.1' },
      { Forwarded: 'for=203.0.113.1' },
    ])
      expect(await statuses(headers), JSON.stringify(headers)).toEqual([403, 403, 403])
  })
})
