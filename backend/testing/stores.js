import { randomUUID } from 'node:crypto'
import mongoose from 'mongoose'
import { describe, inject, onTestFinished } from 'vitest'
import { openStore } from '../db/index.js'

/** The address of a new, empty MongoDB database; null when mongod is missing. */
export const newMongoUrl = () =>
  inject('mongoUrl') && `${inject('mongoUrl')}/test-${randomUUID()}?replicaSet=test`

export async function openTestStore(options = { memory: true }) {
  const store = await openStore(options)
  onTestFinished(() => store.close())
  return store
}

// Making a database's indexes takes longer than most tests do, so a database is emptied and used again.
const emptiedUrls = []
const KEPT_COLLECTIONS = ['schema', 'epoch']

async function empty(databaseUrl) {
  // With less than a majority, the next test's first transaction could still see what was deleted.
  const client = new mongoose.mongo.MongoClient(databaseUrl, { writeConcern: { w: 'majority' } })
  for (const collection of await client.db().collections())
    if (!KEPT_COLLECTIONS.includes(collection.collectionName)) await collection.deleteMany()
  await client.close()
  emptiedUrls.push(databaseUrl)
}

function openEmptyMongoStore() {
  const databaseUrl = emptiedUrls.pop() ?? newMongoUrl()
  onTestFinished(() => empty(databaseUrl))
  return openTestStore({ databaseUrl })
}

/** Runs one suite against both databases. The suite gets a function that opens an empty store. */
export function describeEachStore(title, suite) {
  describe(`${title} on SQLite`, () => suite(() => openTestStore()))
  describe.skipIf(!inject('mongoUrl'))(`${title} on MongoDB`, () => suite(openEmptyMongoStore))
}
