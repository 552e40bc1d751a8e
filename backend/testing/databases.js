import { describe, inject } from 'vitest'
import { temporaryFolder } from './folders.js'
import { newMongoUrl } from './stores.js'

/**
 * Runs one suite against both databases, for tests that reopen one or share it between processes. The suite gets a
 * function that names a new database: `options` for `openStore`, and `args` and `env` for a command.
 */
export function describeEachDatabase(title, suite) {
  describe(`${title} on SQLite`, () =>
    suite(() => {
      const dataDir = temporaryFolder()
      return { options: { dataDir }, args: ['--data-dir', dataDir], env: { DATABASE_URL: '' } }
    }))
  describe.skipIf(!inject('mongoUrl'))(`${title} on MongoDB`, () =>
    suite(() => {
      const databaseUrl = newMongoUrl()
      return { options: { databaseUrl }, args: [], env: { DATABASE_URL: databaseUrl } }
    }),
  )
}
