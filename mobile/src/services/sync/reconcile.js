import { cleanRecord, compareVersions } from '@ovc/shared'
import { baseOf } from '@/src/services/storage/recordRows'
import { mergeLists } from './mergeLists'
import { mergeNotes } from './mergeNotes'

const MERGES = { watchlists: mergeLists, notes: mergeNotes }

export const isSameVersion = (a, b) => compareVersions(a, b) === 0

const buildsOn = (version, earlier) => Boolean(version.lineage?.includes(earlier.lineage?.[0]))

/** The last version that the local row and the server's both come from, if one is known. */
function commonVersion(author, row, theirs) {
  // The push arrived, though its reply may not have. Replaying it would undo what was done to it since.
  if (row.sent && buildsOn(theirs, row.sent)) return row.sent
  const base = baseOf(row) ?? undefined
  // Even a synced edit is lost if the next was written without it, as happens after a backup is restored.
  const wasOverlooked = base && author.wrote(base) && theirs.lineage && !buildsOn(theirs, base)
  return wasOverlooked ? undefined : base
}

/** The rows to write now that the server is known to hold `theirs`. `row` is the local one, if there is one. */
export function reconcile(author, kind, row, theirs) {
  const accepted = { kind, record: theirs, state: 'synced' }
  if (!row) return [accepted]
  const mine = row.record
  if (isSameVersion(mine, theirs)) return row.state === 'synced' ? [] : [accepted]

  const isAhead = row.state !== 'synced' && compareVersions(mine, theirs) > 0
  if (!MERGES[kind]) return isAhead ? [] : [accepted]
  const isNothingNew = row.base
    ? compareVersions(theirs, row.base) <= 0
    : !row.sent && (author.wrote(theirs) || buildsOn(mine, theirs))
  if (isAhead && isNothingNew) return [{ ...row, base: theirs }]

  const { fields, spinOff } = MERGES[kind]({ base: commonVersion(author, row, theirs), mine, theirs })
  const merged = cleanRecord(kind, {
    ...theirs,
    ...fields,
    updatedAt: theirs.updatedAt,
    lineage: theirs.lineage,
  })
  // The merge keeps the time of this device's edit, so that a third device's later one still wins.
  const queued = (values, base) => ({
    kind,
    record: author.stamp(kind, values, base, Date.parse(mine.updatedAt)),
    state: 'queued',
    base,
  })
  return [
    isSameVersion(merged, theirs) ? accepted : queued(merged, theirs),
    ...(spinOff ? [queued(spinOff)] : []),
  ]
}
