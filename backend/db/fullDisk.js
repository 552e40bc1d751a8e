import { randomBytes, randomUUID } from 'node:crypto'
import { Refusal } from '../errors.js'

// SQLite reports a quota or a limit on file size as a failed write, and MongoDB's code is OutOfDiskSpace.
const FULL = /^(SQLITE_FULL|SQLITE_IOERR_(WRITE|FSYNC|SHMSIZE)|14031)$/
const PROBE = { scope: '#probe', key: 'room', bytes: 4 * 2 ** 20 }

async function probeRoom(market) {
  const { scope, key, bytes } = PROBE
  for (const edit of [{ put: [{ key, value: randomBytes(bytes) }] }, { remove: [key] }]) {
    const expected = (await market.versions([scope])).get(scope) ?? null
    await market.commit([
      { scope, expected, version: randomUUID(), put: [], remove: [], removeFormat2: [], ...edit },
    ])
  }
}

/**
 * Makes a full disk a 503 that says so, from any of the store's calls, and logs it once. From then on `ping` fails
 * until a trial write fits, since a server that is not ready gets no other writes to find that out by.
 */
export function noticeFullDisk(store, log) {
  let isFull = false

  const guarded =
    (call) =>
    async (...args) => {
      try {
        return await call(...args)
      } catch (error) {
        if (!FULL.test(error.code)) throw error
        if (!isFull) log(`The database's disk is full, so nothing more can be saved: ${error.message}`)
        isFull = true
        throw new Refusal(503, "The server's disk is full, so nothing can be saved.")
      }
    }
  const guardAll = (part) =>
    typeof part === 'function'
      ? guarded(part)
      : Object.fromEntries(Object.entries(part).map(([name, inner]) => [name, guardAll(inner)]))
  const { ping, close, backups, ...parts } = store

  return {
    ...guardAll(parts),
    backups,
    close,
    async ping() {
      await ping()
      if (!isFull) return
      await guarded(probeRoom)(store.market)
      isFull = false
      log("The database's disk has room again.")
    },
  }
}
