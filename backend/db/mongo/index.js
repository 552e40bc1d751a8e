import mongoose from 'mongoose'
import { pendingMigrations } from '../pendingMigrations.js'
import { createAccountStore, createAttemptStore, createReceiptStore } from './accounts.js'
import { createBackups } from './backups.js'
import { createMarketStore } from './market.js'
import { createMarketCollections } from './migrations/001-market.js'
import { createUserCollections } from './migrations/002-users.js'
import { createMarketBytesCollection } from './migrations/003-market-bytes.js'
import { addAccountLimits } from './migrations/004-account-limits.js'
import { createRecordStore } from './syncedRecords.js'

// Several servers may start at once, so each migration must be safe to run twice.
const MIGRATIONS = [
  createMarketCollections,
  createUserCollections,
  createMarketBytesCollection,
  addAccountLimits,
]
// Short enough that a 503 reaches the app before its own 10 s timeout.
const SERVER_SELECTION_MS = 3000

async function migrate(connection) {
  const versions = connection.collection('schema')
  const stored = await versions.findOne({ _id: 'version' })
  for (const step of pendingMigrations(MIGRATIONS, stored?.version ?? 0)) {
    await step.migrate(connection)
    await versions.updateOne({ _id: 'version' }, { $max: { version: step.version } }, { upsert: true })
  }
}

export async function openMongoStore(url) {
  const connection = mongoose.createConnection(url, {
    serverSelectionTimeoutMS: SERVER_SELECTION_MS,
    bufferCommands: false,
    autoCreate: false,
    autoIndex: false,
    writeConcern: { w: 'majority', journal: true },
  })
  try {
    await connection.asPromise()
    await migrate(connection)
  } catch (error) {
    await connection.close()
    throw error
  }

  return {
    market: createMarketStore(connection),
    accounts: createAccountStore(connection),
    attempts: createAttemptStore(connection),
    receipts: createReceiptStore(connection),
    records: createRecordStore(connection),
    backups: createBackups(connection),
    ping: async () => void (await connection.db.command({ ping: 1 })),
    close: () => connection.close(),
  }
}
