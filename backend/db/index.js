import { join } from 'node:path'
import envPaths from 'env-paths'
import { noticeFullDisk } from './fullDisk.js'

const defaultDataDir = () => envPaths('options-volume-chart', { suffix: '' }).data

async function openDatabase({ databaseUrl, dataDir, memory }) {
  if (databaseUrl && !memory) {
    const { openMongoStore } = await import('./mongo/index.js')
    return openMongoStore(databaseUrl)
  }
  const { openSqliteStore } = await import('./sqlite/index.js')
  return openSqliteStore(memory ? ':memory:' : join(dataDir ?? defaultDataDir(), 'options-volume-chart.db'))
}

/**
 * Opens MongoDB when `databaseUrl` is set, else SQLite, migrated to this release. Both give
 * `{ market, accounts, ..., ping, close }`, every call async. Stores hold no rules.
 */
export const openStore = async ({ log = console.log, ...options } = {}) =>
  noticeFullDisk(await openDatabase(options), log)
