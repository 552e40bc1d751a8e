import { existsSync, mkdirSync, writeFileSync } from 'node:fs'
import { dirname } from 'node:path'
import Database from 'better-sqlite3'
import { pendingMigrations } from '../pendingMigrations.js'
import { createAccountStore, createAttemptStore, createReceiptStore } from './accounts.js'
import { createBackups } from './backups.js'
import { createMarketStore } from './market.js'
import { createMarketTables } from './migrations/001-market.js'
import { createUserTables } from './migrations/002-users.js'
import { createMarketBytesTable } from './migrations/003-market-bytes.js'
import { addAccountLimits } from './migrations/004-account-limits.js'
import { createRecordStore } from './syncedRecords.js'

const MIGRATIONS = [createMarketTables, createUserTables, createMarketBytesTable, addAccountLimits]

function migrate(db) {
  for (const step of pendingMigrations(MIGRATIONS, db.pragma('user_version', { simple: true }))) {
    step.migrate(db)
    db.pragma(`user_version = ${step.version}`)
  }
}

// It holds notes and password hashes, and --data-dir may be a folder that others can read.
function createPrivateFile(file) {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 })
  if (!existsSync(file)) writeFileSync(file, '', { flag: 'a', mode: 0o600 })
}

export function openSqliteStore(file) {
  if (file !== ':memory:') createPrivateFile(file)
  const db = new Database(file)
  try {
    db.transaction(migrate).immediate(db)
  } catch (error) {
    db.close()
    throw error
  }
  db.pragma('journal_mode = WAL')
  // An acknowledged write must survive a power cut too.
  db.pragma('synchronous = FULL')
  // A deleted note or account must not linger in the file's free pages.
  db.pragma('secure_delete = ON')

  return {
    market: createMarketStore(db),
    accounts: createAccountStore(db),
    attempts: createAttemptStore(db),
    receipts: createReceiptStore(db),
    records: createRecordStore(db),
    backups: createBackups(db),
    ping: async () => void db.prepare('SELECT 1').get(),
    close: async () => void db.close(),
  }
}
