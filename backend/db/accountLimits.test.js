import { join } from 'node:path'
import Database from 'better-sqlite3'
import mongoose from 'mongoose'
import { expect, test } from 'vitest'
import { digest } from '../services/digest.js'
import { describeEachDatabase } from '../testing/databases.js'
import { openTestStore } from '../testing/stores.js'
import { actingAs, createUserApp, note, watchlist } from '../testing/users.js'

async function returnToVersion3({ dataDir, databaseUrl }) {
  if (dataDir) {
    return new Database(join(dataDir, 'options-volume-chart.db'))
      .exec(
        `DROP TABLE deleted_users; ALTER TABLE users DROP note_count; ALTER TABLE users DROP record_bytes;
         PRAGMA user_version = 3`,
      )
      .close()
  }
  const client = new mongoose.mongo.MongoClient(databaseUrl)
  await client
    .db()
    .collection('users')
    .updateMany({}, { $unset: { usage: true } })
  await client
    .db()
    .collection('schema')
    .updateOne({}, { $set: { version: 3 } })
  await client.close()
}

describeEachDatabase('a database from before the storage limits', (newDatabase) => {
  test('keeps its records, counts them as pushes do, and loses only guests without a token', async () => {
    const { options } = newDatabase()
    const { guest, store } = await createUserApp({ store: await openTestStore(options) })
    const [kept, abandoned] = [await guest(), await guest()]
    const clamped = note('fast', { body: 'é 📈 \ud83d', updatedAt: '2099-01-01T00:00Z' })
    await kept.push({
      watchlists: [watchlist('w')],
      notes: [note('n'), clamped, note('gone', { deleted: true })],
    })
    await store.accounts.removeSession(digest(abandoned.token))
    const usageIn = async ({ records }) =>
      (await records.update(kept.user.id, {}, (rows, usage) => ({ usage, writes: [] }))).usage
    const before = [await usageIn(store), await kept.pull()]
    expect(before[0].notes).toBe(2)

    await returnToVersion3(options)
    const upgraded = await createUserApp({ store: await openTestStore(options) })
    expect([await usageIn(upgraded.store), await actingAs(upgraded.api, kept).pull()]).toEqual(before)
    expect(await upgraded.store.records.position(abandoned.user.id)).toBeNull()
  })
})
