import { cleanRecord, LIMITS, nextStamp } from '@ovc/shared'
import { conflictTitle } from '@/src/services/notes/noteFromDraft'
import { readDeviceValue, writeDeviceValue } from '@/src/services/storage/recordRows'

/** How far the server's clock is ahead of this device's, in ms. */
export const CLOCK_OFFSET = 'clockOffset'

const shortId = (newId) => newId().slice(-12)

async function readDeviceId(db, newId) {
  const stored = await readDeviceValue(db, 'deviceId')
  if (stored) return stored
  const deviceId = shortId(newId)
  await writeDeviceValue(db, 'deviceId', deviceId)
  return deviceId
}

/** This device as the author of edits, for the length of one transaction. */
export async function openAuthor(db, { now, newId }) {
  const deviceId = await readDeviceId(db, newId)
  const time = now() + ((await readDeviceValue(db, CLOCK_OFFSET)) ?? 0)
  const isOwn = (edit) => edit.startsWith(`${deviceId}:`)

  function noteFields({ createdAt, lineage = [] }, updatedAt) {
    const edits = [`${deviceId}:${shortId(newId)}`, ...lineage.filter((edit) => !isOwn(edit))]
    return { createdAt: createdAt ?? updatedAt, lineage: edits.slice(0, LIMITS.noteLineage) }
  }

  /** `fields` as the version that follows `previous`, or as a new record. */
  function stamp(kind, fields, previous) {
    const updatedAt = nextStamp(time, previous)
    const id = fields.id ?? newId()
    return cleanRecord(kind, {
      ...fields,
      id,
      updatedAt,
      ...(kind === 'notes' && noteFields(fields, updatedAt)),
    })
  }

  // Even a synced edit has lost, if the winner was written without it. A writer that keeps no lineage cannot say.
  function wasOverlooked({ record: { lineage = [] }, state }, winner) {
    if (!winner.lineage) return state !== 'synced'
    return lineage.length > 0 && isOwn(lineage[0]) && !winner.lineage.includes(lineage[0])
  }

  /** A new note with the text that was written here and that `winner` is about to erase; null if there is none. */
  function conflictCopy(row, winner) {
    const { id, title, body, deleted, ...note } = row.record
    const isSameText = title === winner.title && body === winner.body
    if (deleted || isSameText || !wasOverlooked(row, winner)) return null
    return stamp('notes', { ...note, title: conflictTitle(title), body, lineage: [] })
  }

  return { stamp, conflictCopy }
}
