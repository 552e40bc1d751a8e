import { randomUUID } from 'node:crypto'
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

/** Runs one suite against both databases. The suite gets a function that opens an empty store. */
export function describeEachStore(title, suite) {
  describe(`${title} on SQLite`, () => suite(() => openTestStore()))
  describe.skipIf(!inject('mongoUrl'))(`${title} on MongoDB`, () =>
    suite(() => openTestStore({ databaseUrl: newMongoUrl() })),
  )
}
