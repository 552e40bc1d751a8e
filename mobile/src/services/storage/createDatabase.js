import pLimit from 'p-limit'
import { createMarketCache } from './migrations/001-marketCache'
import { createRecordTables } from './migrations/002-records'
import { addMergeBases } from './migrations/003-mergeBases'
import { addAccounts } from './migrations/004-accounts'
import { addAlertMarks } from './migrations/005-alertMarks'

const MIGRATIONS = [createMarketCache, createRecordTables, addMergeBases, addAccounts, addAlertMarks]

async function inTransaction(connection, task) {
  await connection.execAsync('BEGIN IMMEDIATE')
  try {
    const result = await task(connection)
    await connection.execAsync('COMMIT')
    return result
  } catch (error) {
    // SQLite may have rolled back already, as on a full disk; the first error is the one to report.
    await connection.execAsync('ROLLBACK').catch(() => {})
    throw error
  }
}

async function migrate(connection) {
  const { user_version: version } = await connection.getFirstAsync('PRAGMA user_version')
  if (version > MIGRATIONS.length)
    throw new Error('Your data was saved by a newer version. Update the app to open it.')
  if (version === MIGRATIONS.length) return connection
  // A chain is about 100 KB, and in a browser each page written is a call out of WebAssembly.
  if (version === 0) await connection.execAsync('PRAGMA page_size = 32768')
  await inTransaction(connection, async () => {
    for (const step of MIGRATIONS.slice(version)) await step(connection)
    await connection.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`)
  })
  return connection
}

/**
 * One queue in front of an expo-sqlite connection, whose own transactions take in unrelated queries.
 * A task gets the connection: `execAsync`, `runAsync`, `getAllAsync` and `getFirstAsync`.
 */
export function createDatabase(connect) {
  let opened
  const inTurn = pLimit(1)
  const settled = () => inTurn(() => {})
  const read = (task) => inTurn(async () => task(await (opened ??= connect({ settled }).then(migrate))))

  return { read, transaction: (task) => read((connection) => inTransaction(connection, task)) }
}
