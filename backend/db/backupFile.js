// Backups are gzipped, which also gives them a checksum: a damaged or cut-off one fails as it is read.
import { createReadStream } from 'node:fs'
import { open, rm } from 'node:fs/promises'
import { pipeline } from 'node:stream/promises'
import { createGunzip, createGzip } from 'node:zlib'

/** Writes a new file that only its owner can read. It never replaces one, and never leaves half of one. */
export async function writeBackupFile(file, openSource) {
  const handle = await open(file, 'wx', 0o600).catch((error) => {
    throw error.code === 'EEXIST' ? new Error(`${file} already exists. Choose another name.`) : error
  })
  try {
    await pipeline(await openSource(), createGzip(), handle.createWriteStream())
  } catch (error) {
    await handle.close()
    await rm(file)
    throw error
  }
}

/** Pipes the file's content into `destination`, a stream or an async function of one. */
export const readBackupFile = (file, destination) =>
  pipeline(createReadStream(file), createGunzip(), destination)

export const unusableBackup = (file, error) =>
  new Error(`Cannot restore ${file}: ${error.message}. Nothing was changed.`)

export function checkBackupVersion(version, knownVersion) {
  if (version > knownVersion) throw new Error('it is from a newer release')
}
