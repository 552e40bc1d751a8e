import { LIMITS, noteRoomProblem } from '../../../shared/index.js'

const MAX_BYTES = LIMITS.accountMegabytes * 1024 * 1024
const AMENDMENT_BYTES = 56
const FULL = `An account holds at most ${LIMITS.accountMegabytes} MB. Delete or shorten some notes to make room.`

const sizeOf = (row) =>
  row ? Buffer.byteLength(JSON.stringify(row.record)) + AMENDMENT_BYTES * row.amended.length : 0
const isLive = (row) => row?.record.deleted === false

/**
 * Adds the write of `row` over `before` to `usage`, an account's `{ notes, bytes }`, or gives the reason that it
 * does not fit. An account over a limit can still delete, shorten, and end an alert.
 */
export function chargeStorage(usage, row, before) {
  const notes = row.kind === 'notes' ? isLive(row) - isLive(before) : 0
  const bytes = sizeOf(row) - sizeOf(before)
  const isEnding =
    isLive(before) && (row.record.deleted || (before.record.state === 'active' && !row.takesSlot))
  const tooMany = notes > 0 && noteRoomProblem(usage.notes)
  if (tooMany) return tooMany.message
  if (bytes > 0 && !isEnding && usage.bytes + bytes > MAX_BYTES) return FULL
  usage.notes += notes
  usage.bytes += bytes
  return null
}
