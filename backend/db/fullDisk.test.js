import Database from 'better-sqlite3'
import mongoose from 'mongoose'
import { afterEach, expect, inject, test, vi } from 'vitest'
import { createTestApp } from '../testing/app.js'
import { temporaryFolder } from '../testing/folders.js'
import { contract, JUNE, openTestFeed, snapshot } from '../testing/realFeed.js'
import { newMongoUrl, openTestStore } from '../testing/stores.js'

const TOKEN = 'a-long-feed-token'

afterEach(() => vi.restoreAllMocks())

// Each gives a store, and `fill`, which fills its disk and gives a function that makes room again.
async function sqlite(log) {
  const pragma = vi.spyOn(Database.prototype, 'pragma')
  const store = await openTestStore({ dataDir: temporaryFolder(), log })
  const [db] = pragma.mock.contexts
  function fill() {
    db.pragma('max_page_count = 1')
    return () => db.pragma('max_page_count = 1000000')
  }
  return { store, fill }
}

async function mongo(log) {
  function fill() {
    const full = new mongoose.mongo.MongoServerError({ code: 14031, message: 'No space left on device' })
    const writes = vi.spyOn(mongoose.mongo.Collection.prototype, 'bulkWrite').mockRejectedValue(full)
    return () => writes.mockRestore()
  }
  return { store: await openTestStore({ databaseUrl: newMongoUrl(), log }), fill }
}

test.for([
  ['SQLite', sqlite],
  ['MongoDB', mongo],
])('a full disk fails /ready, is logged once, and passes by itself, on %s', async ([, open], { skip }) => {
  skip(open === mongo && !inject('mongoUrl'))
  const storeLogs = []
  const { store, fill } = await open((line) => storeLogs.push(line))
  const feed = await openTestFeed(store)
  const { api, logs } = await createTestApp({ store, feed, settings: { feedToken: TOKEN } })
  const many = Array.from({ length: 2000 }, (_, n) => contract({ strike: n + 1, iv: 1 + Math.sin(n) / 2 }))
  const push = (time, contracts) =>
    api.post('/feed').auth(TOKEN, { type: 'bearer' }).send(snapshot(time, contracts))
  await push('2025-06-09T15:00:00Z').expect(200)
  await feed.close()

  const makeRoom = fill()
  for (let round = 0; round < 2; round++) {
    const replies = [await push('2025-06-09T15:01:00Z', many), await api.get('/ready')]
    for (const { status, body } of replies)
      expect([status, body.message]).toEqual([503, expect.stringMatching('disk is full')])
  }
  await api.get('/health').expect(200)
  expect((await feed.chain('ACME', JUNE)).contracts).toHaveLength(1)
  expect([...storeLogs, ...logs, ...feed.logs].filter((line) => /full|failed/.test(line))).toEqual([
    expect.stringMatching(/disk is full.*: (database or disk is full|No space left)/),
  ])

  makeRoom()
  await api.get('/ready').expect(200)
  await push('2025-06-09T15:01:00Z', many).expect(200)
  expect(storeLogs.at(-1)).toMatch('room again')
})
