import { cleanRecord, LIMITS, nextStamp } from '@ovc/shared'
import { readDeviceValue, writeDeviceValue } from '@/src/services/storage/recordRows'
import { isOnlyReordered } from './mergeLists'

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
  const serverNow = now() + ((await readDeviceValue(db, CLOCK_OFFSET)) ?? 0)
  const isOwn = (edit) => edit.startsWith(`${deviceId}:`)

  const extended = (lineage = []) =>
    [`${deviceId}:${shortId(newId)}`, ...lineage.filter((edit) => !isOwn(edit))].slice(0, LIMITS.lineage)

  /** `fields` as the version that follows `previous`, or as a new record. */
  function stamp(kind, fields, previous, time = serverNow) {
    // A reorder is stamped just after the version that it rearranges, so it outranks no rename or deletion.
    const isReorder = kind === 'watchlists' && previous && isOnlyReordered(previous, fields)
    const updatedAt = nextStamp(isReorder ? 0 : time, previous)
    return cleanRecord(kind, {
      ...fields,
      id: fields.id ?? newId(),
      updatedAt,
      lineage: extended(fields.lineage),
      ...(kind === 'notes' && { createdAt: fields.createdAt ?? updatedAt }),
    })
  }

  return { stamp, wrote: ({ lineage }) => isOwn(lineage?.[0] ?? '') }
}
