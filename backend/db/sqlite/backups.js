import { randomUUID } from 'node:crypto'
import { createReadStream, createWriteStream } from 'node:fs'
import { mkdtemp, rm } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import Database from 'better-sqlite3'
import { checkBackupVersion, readBackupFile, unusableBackup, writeBackupFile } from '../backupFile.js'

const versionOf = (db) => db.pragma('user_version', { simple: true })

/** A backup is the database file, gzipped. Saving and restoring are each one transaction. */
export function createBackups(db) {
  // Beside the database, where there is room for it and others cannot read it.
  async function withScratchFile(task) {
    const folder = await mkdtemp(join(dirname(db.name), 'scratch-'))
    return task(join(folder, 'copy.db')).finally(() => rm(folder, { recursive: true }))
  }

  async function unpack(file, scratch) {
    await readBackupFile(file, createWriteStream(scratch))
    const copy = new Database(scratch)
    try {
      checkBackupVersion(versionOf(copy), versionOf(db))
      if (copy.pragma('integrity_check', { simple: true }) !== 'ok')
        throw new Error('its database is damaged')
      copy.prepare('UPDATE epoch SET value = ?').run(randomUUID())
      return copy
    } catch (error) {
      copy.close()
      throw error.code?.startsWith('SQLITE_')
        ? new Error('it is not a backup of this SQLite database')
        : error
    }
  }

  return {
    save: (file) =>
      withScratchFile((scratch) =>
        writeBackupFile(file, async () => {
          db.prepare('VACUUM INTO ?').run(scratch)
          return createReadStream(scratch)
        }),
      ),

    /** Replaces everything, under a new epoch. The whole file is checked before anything is touched. */
    restore: (file) =>
      withScratchFile(async (scratch) => {
        const copy = await unpack(file, scratch).catch((error) => {
          throw unusableBackup(file, error)
        })
        await copy.backup(db.name).finally(() => copy.close())
      }),
  }
}
