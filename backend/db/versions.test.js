import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import Database from 'better-sqlite3'
import mongoose from 'mongoose'
import { expect, test } from 'vitest'
import { describeEachDatabase } from '../testing/databases.js'
import { temporaryFolder } from '../testing/folders.js'
import { openTestStore } from '../testing/stores.js'
import { openStore } from './index.js'

const USER = { id: 'u1', email: 'ann@example.com', passwordHash: 'hash' }
const sqliteFile = (dataDir) => join(dataDir, 'options-volume-chart.db')

async function withMongo(url, task) {
  const client = new mongoose.mongo.MongoClient(url)
  return task(client.db()).finally(() => client.close())
}

/** What a later release would leave behind. */
async function raiseVersion({ dataDir, databaseUrl }) {
  if (databaseUrl)
    return withMongo(databaseUrl, (db) => db.collection('schema').updateOne({}, { $inc: { version: 1 } }))
  const db = new Database(sqliteFile(dataDir))
  db.pragma(`user_version = ${db.pragma('user_version', { simple: true }) + 1}`)
  db.close()
}

async function fingerprint({ dataDir, databaseUrl }) {
  if (dataDir) return readFileSync(sqliteFile(dataDir), 'base64')
  return withMongo(databaseUrl, async (db) => (await db.command({ dbHash: 1 })).collections)
}

describeEachDatabase('schema versions', (newDatabase) => {
  test('opening a database again keeps its data and its epoch', async () => {
    const { options } = newDatabase()
    const [first, second] = await Promise.all([openTestStore(options), openTestStore(options)])
    await first.accounts.add(USER)
    const position = await second.records.position(USER.id)
    const third = await openTestStore(options)
    expect([await third.accounts.findByEmail(USER.email), await third.records.position(USER.id)]).toEqual([
      USER,
      position,
    ])
  })

  test('a newer database is refused, untouched', async () => {
    const { options } = newDatabase()
    const store = await openStore(options)
    await store.accounts.add(USER)
    await store.close()
    await raiseVersion(options)
    const before = await fingerprint(options)
    await expect(openStore(options)).rejects.toThrow('Upgrade the server')
    expect(await fingerprint(options)).toEqual(before)
  })

  test("a newer release's backup is refused", async () => {
    const { options } = newDatabase()
    const [newer, current] = [await openTestStore(options), await openTestStore(newDatabase().options)]
    const file = join(temporaryFolder(), 'backup.gz')
    await raiseVersion(options)
    await newer.backups.save(file)
    await current.accounts.add(USER)
    await expect(current.backups.restore(file)).rejects.toThrow('from a newer release')
    expect(await current.accounts.count()).toBe(1)
  })
})
