import mongoose from 'mongoose'
import supertest from 'supertest'
import { describe, expect, inject, onTestFinished, test } from 'vitest'
import { describeEachDatabase } from './testing/databases.js'
import { startMongo } from './testing/mongo.js'
import { startServerProcess, waitUntil } from './testing/processes.js'
import { actingAs, note, PASSWORD, usersOf } from './testing/users.js'

async function serve(args, env) {
  const server = await startServerProcess(args, env)
  onTestFinished(() => server.stop('SIGKILL'))
  const api = supertest(server.url)
  return { ...server, api, ...usersOf(api) }
}

/** A MongoDB for this test alone, and the `env` that points a server at it. */
async function ownMongo() {
  const mongo = await startMongo()
  onTestFinished(mongo.stop)
  return { ...mongo, env: { DATABASE_URL: `${mongo.url}/faults?replicaSet=test` } }
}

// A killed server's open transaction blocks its user's writes until MongoDB ends it, by default after a minute.
async function shortenTransactions(url) {
  const client = new mongoose.mongo.MongoClient(url)
  await client.db('admin').command({ setParameter: 1, transactionLifetimeLimitSeconds: 10 })
  await client.close()
}

const idsOf = (records) => records.map(({ id }) => id).sort()
const notes = (prefix, count) => Array.from({ length: count }, (_, n) => note(`${prefix}${n}`))

describeEachDatabase('a crash', (newDatabase) => {
  test('an acknowledged write survives kill -9, with its token and cursor', async () => {
    const { args, env } = newDatabase()
    const first = await serve(args, env)
    const user = await first.guest()
    const { cursor } = await user.pull()
    await user.push({ notes: [note('kept')] })
    await first.stop('SIGKILL')

    const second = await serve(args, env)
    expect(await actingAs(second.api, user).pull(cursor)).toMatchObject({
      notes: [note('kept')],
      reset: false,
    })
  })
})

describe.skipIf(!inject('mongoUrl'))('on MongoDB', () => {
  test('two servers serve one user in turn, and one killed midway loses nothing', async () => {
    const { env } = await ownMongo()
    await shortenTransactions(env.DATABASE_URL)
    const [doomed, survivor] = await Promise.all([serve([], env), serve([], env)])
    const viaDoomed = await doomed.signUp('ann@example.com')
    const viaSurvivor = actingAs(survivor.api, viaDoomed)

    const early = notes('early', 6)
    let cursor
    for (const [turn, record] of early.entries()) {
      const [writer, reader] = turn % 2 ? [viaSurvivor, viaDoomed] : [viaDoomed, viaSurvivor]
      await writer.push({ notes: [record] })
      const page = await reader.pull(cursor)
      expect(page.notes).toMatchObject([record])
      cursor = page.cursor
    }

    // It dies as the first of these is acknowledged, with the others under way. Only those are sent again.
    const batches = Array.from({ length: 8 }, (_, n) => ({ notes: notes(`late${n}-`, 40) }))
    const pushes = batches.map((batch) => viaDoomed.push(batch))
    await Promise.any(pushes)
    await doomed.stop('SIGKILL')
    const outcomes = await Promise.allSettled(pushes)
    for (const batch of batches.filter((_, n) => outcomes[n].status === 'rejected')) {
      await waitUntil(async () => (await viaSurvivor.call('put', '/sync').send(batch)).ok, 'the retry')
    }
    expect(idsOf((await viaSurvivor.pull(cursor)).notes)).toEqual(
      idsOf(batches.flatMap((batch) => batch.notes)),
    )
  }, 180_000)

  test('while the database is down the server answers 503, and then recovers unaided', async () => {
    const mongo = await ownMongo()
    const { api, guest } = await serve([], mongo.env)
    const user = await guest()
    await user.push({ notes: [note('before')] })

    await mongo.halt()
    const replies = await Promise.all([
      api.get('/health'),
      api.get('/ready'),
      api.post('/auth/signin').send({ email: 'ann@example.com', password: PASSWORD }),
      user.call('get', '/sync'),
      user.call('put', '/sync').send({ notes: [note('during')] }),
      user.call('get', '/billing/plan'),
    ])
    expect(replies.map(({ status }) => status)).toEqual([200, 503, 503, 503, 503, 503])

    await mongo.resume()
    await waitUntil(
      async () => (await user.call('put', '/sync').send({ notes: [note('after')] })).ok,
      'a write',
    )
    expect(idsOf((await user.pull()).notes)).toEqual(['after', 'before'])
  }, 180_000)
})
