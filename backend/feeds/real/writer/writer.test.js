import supertest from 'supertest'
import { expect, onTestFinished, test, vi } from 'vitest'
import { marketOpen, MINUTE } from '../../../../shared/index.js'
import { createTestApp } from '../../../testing/app.js'
import { describeEachDatabase } from '../../../testing/databases.js'
import { startServerProcess, waitUntil } from '../../../testing/processes.js'
import { contract, JULY, JUNE, openTestFeed, snapshot } from '../../../testing/realFeed.js'
import { describeEachStore, openTestStore } from '../../../testing/stores.js'
import { toIso } from '../../../times.js'

const TOKEN = 'a-long-feed-token'
const CALLS = ['ACME250620C00100000', 'ACME250718C00100000']

let writerThread
process.on('worker', (worker) => (writerThread = worker))

/** Two series, whose volume is the number of the minute. */
const minuteOf = (volume) =>
  snapshot(
    toIso(marketOpen('2025-06-09') + volume * MINUTE),
    [JUNE, JULY].map(({ expiry }) => contract({ expiry, volume })),
  )
const post = (api, body) => api.post('/feed').auth(TOKEN, { type: 'bearer' }).type('json').send(body)
const volumesOf = async (feed, call = CALLS[0]) =>
  (await feed.contractHistory(call)).map(({ volume }) => volume)

/** Holds the store's next `call` until `release()`. `reached` resolves when it is made. */
function holdNext(store, call) {
  const held = {}
  const original = store.market[call]
  held.reached = new Promise((reach) =>
    vi.spyOn(store.market, call).mockImplementationOnce(async (...args) => {
      await new Promise((release) => reach((held.release = release)))
      return original(...args)
    }),
  )
  return held
}

async function appOn(store) {
  return createTestApp({ store, feed: await openTestFeed(store), settings: { feedToken: TOKEN } })
}

test('a full queue answers 429 with Retry-After, while reads go on and nothing accepted is lost', async () => {
  const store = await openTestStore()
  const { api, feed } = await appOn(store)
  const held = holdNext(store, 'commit')
  const accepted = [feed.push(minuteOf(0))]
  await held.reached
  for (let minute = 1; minute <= 256; minute++) accepted.push(feed.push(minuteOf(minute)))

  const refused = await post(api, minuteOf(300))
  expect([refused.status, refused.headers['retry-after']]).toEqual([429, '2'])
  expect(refused.body.message).toMatch('Send this again shortly')
  await api.get('/symbols?q=ACME').expect(200)

  held.release()
  await Promise.all(accepted)
  await post(api, minuteOf(300)).expect(200)
  expect(await volumesOf(feed)).toEqual([...accepted.keys(), 300])
})

test('a few large bodies fill the queue too', async () => {
  const store = await openTestStore()
  const { feed } = await appOn(store)
  const padded = (minute) => ({
    origin: 'push',
    bytes: Buffer.alloc(33 * 2 ** 20, ' ').fill(
      JSON.stringify(minuteOf(minute)),
      0,
      JSON.stringify(minuteOf(minute)).length,
    ),
  })
  const outcomes = await Promise.allSettled([0, 1, 2].map((minute) => feed.take(padded(minute))))
  expect(outcomes.map(({ reason }) => reason?.status)).toEqual([undefined, undefined, 429])
  expect(await feed.push(minuteOf(2))).toMatchObject({ changed: true })
})

describeEachStore('the writer', (openStore) => {
  test('a thread that dies loses only the push that it had, and the one behind it is stored', async () => {
    const store = await openStore()
    const { api, feed } = await appOn(store)
    await post(api, minuteOf(0)).expect(200)
    await feed.close()

    const held = holdNext(store, 'versions')
    const doomed = post(api, minuteOf(1)).then(({ status }) => status)
    await held.reached
    const behind = feed.push(minuteOf(2))
    await writerThread.terminate()
    held.release()
    expect([await doomed, (await behind).changed]).toEqual([500, true])
    expect(await volumesOf(feed)).toEqual([0, 2])

    await feed.close()
    await writerThread.terminate()
    await post(api, minuteOf(1)).expect(200)
    expect(await volumesOf(feed)).toEqual([0, 1, 2])
  })

  test('a commit that fails leaves no trace in the next', async () => {
    const store = await openStore()
    const feed = await openTestFeed(store)
    await feed.push(minuteOf(0))
    await feed.close()
    vi.spyOn(store.market, 'commit').mockRejectedValueOnce(new Error('The disk was unplugged.'))
    await expect(feed.push({ ...minuteOf(1), contracts: [contract({ strike: 105 })] })).rejects.toThrow(
      'unplugged',
    )
    await feed.push(minuteOf(2))
    expect((await feed.chain('ACME', JUNE)).contracts.map(({ strike }) => strike)).toEqual([100])
  })
})

describeEachDatabase('a live feed', (newDatabase) => {
  async function serve({ args, env }) {
    const server = await startServerProcess(['--feed', 'real', ...args], { ...env, FEED_TOKEN: TOKEN })
    onTestFinished(() => server.stop('SIGKILL'))
    return { ...server, api: supertest(server.url) }
  }

  test('kill -9 among pushes and sealing loses nothing acknowledged, and stores nothing by halves', async () => {
    const database = newDatabase()
    const server = await serve(database)
    const acknowledged = []
    let next = 0
    async function pushUntilKilled() {
      for (let minute = next++; minute < 390; minute = next++) {
        if (!(await post(server.api, minuteOf(minute)).catch(() => null))?.ok) return
        if (acknowledged.push(minute) === 62) await server.stop('SIGKILL')
      }
    }
    await Promise.all([1, 2, 3].map(pushUntilKilled))

    const feed = await openTestFeed(await openTestStore(database.options))
    // MongoDB may still be finishing a commit that the server had sent.
    let june, july, chains
    await waitUntil(async () => {
      const version = await feed.version('ACME')
      ;[june, july] = await Promise.all(CALLS.map((call) => volumesOf(feed, call)))
      chains = await Promise.all([JUNE, JULY].map((series) => feed.chain('ACME', series)))
      return version === (await feed.version('ACME'))
    }, 'a steady read')
    expect(acknowledged.length).toBeGreaterThanOrEqual(62)
    expect(june).toEqual(expect.arrayContaining(acknowledged))
    expect(july).toEqual(june)
    expect(chains.map(({ contracts }) => contracts[0].volume)).toEqual([june.at(-1), june.at(-1)])
  })

  test("two servers take turns at one symbol, and each builds on the other's pushes and blocks", async () => {
    const database = newDatabase()
    const other = await serve(database)
    const feed = await openTestFeed(await openTestStore(database.options))
    const minutes = Array.from({ length: 14 }, (_, turn) => turn * 5)
    for (const [turn, minute] of minutes.entries()) {
      const body = minuteOf(minute)
      body.contracts.push(contract({ strike: 101 + turn }))
      await (turn % 2 ? feed.push(body) : post(other.api, body).expect(200))
    }
    expect(await volumesOf(feed)).toEqual(minutes)
    const { body } = await other.api.get('/options/chain?symbol=ACME&expiry=2025-06-20')
    expect(body.contracts).toHaveLength(1 + minutes.length)
  })
})
