import { cleanRecord, noteRoomProblem, syncedRecordProblem, userRuleProblem } from '@ovc/shared'
import { openAuthor } from '@/src/services/sync/edits'
import { baseOf, findRows, selectRows, writeRows } from './recordRows'

/** A save that did not happen. Its message is for the user, and `field` names the input at fault, if one is. */
class RecordError extends Error {
  constructor({ field = null, message }) {
    super(message)
    this.field = field
  }
}

const DELETED = { message: 'It has been deleted.' }

const liveRows = (db, account, kind) =>
  selectRows(db, 'account = ? AND kind = ? AND NOT deleted ORDER BY rowid', [account, kind])

const isUnchanged = (kind, fields, previous) =>
  JSON.stringify(cleanRecord(kind, { ...fields, updatedAt: previous.updatedAt })) === JSON.stringify(previous)

async function ruleProblem(db, account, kind, record, previous) {
  if (kind !== 'notes')
    return userRuleProblem(
      kind,
      record,
      (await liveRows(db, account, kind)).map((row) => row.record),
    )
  if (record.deleted || previous?.deleted === false) return null
  const sql = "SELECT count(*) AS count FROM records WHERE account = ? AND kind = 'notes' AND NOT deleted"
  return noteRoomProblem((await db.getFirstAsync(sql, [account])).count)
}

async function saveOne(db, author, account, kind, { update, ...changes }) {
  const row = changes.id && (await findRows(db, account, kind, [changes.id])).get(changes.id)
  const previous = row?.record
  if (update && (!previous || previous.deleted)) throw new RecordError(DELETED)
  // An edit to a record that was deleted meanwhile brings it back, provided that it carries the whole record.
  const fields = { ...previous, deleted: false, ...changes, ...update?.(previous) }
  if (previous && isUnchanged(kind, fields, previous)) return previous

  const record = author.stamp(kind, fields, previous)
  const malformed = syncedRecordProblem(kind, record)
  if (malformed) throw new RecordError(previous?.deleted ? DELETED : malformed)
  const problem = await ruleProblem(db, account, kind, record, previous)
  if (problem) throw new RecordError(problem)

  await writeRows(db, account, [{ kind, record, state: 'queued', base: row && baseOf(row), sent: row?.sent }])
  return record
}

/** Each account's records on this device. `onChange(kinds)` is awaited after every write. */
export function createRecordStore({ database, newId, now = Date.now, onChange = () => {} }) {
  async function write(kinds, task) {
    const result = await database.transaction(task).catch((error) => {
      if (error instanceof RecordError) throw error
      throw new RecordError({ message: `It could not be saved on this device. ${error.message}` })
    })
    await onChange(kinds)
    return result
  }

  /**
   * Saves all or none. Each of `changes` is a new record, an id with the fields that change, or `{ id, update }`,
   * where `update(stored)` gives those fields from the record as it is when its turn comes.
   */
  const save = (account, kind, changes) =>
    write([kind], async (db) => {
      const author = await openAuthor(db, { now, newId })
      const saved = []
      for (const change of changes) saved.push(await saveOne(db, author, account, kind, change))
      return saved
    })

  return {
    save,
    remove: (account, kind, id) => save(account, kind, [{ id, deleted: true }]),

    /**
     * The live records, oldest first. One that the server did not take has `unsynced`: 'held' or 'refused'.
     * A triggered alert has its `notice`.
     */
    async list(account, kind) {
      const rows = await database.read((db) => liveRows(db, account, kind))
      return rows.map(({ record, state, message, notice }) => ({
        ...record,
        ...(message && { unsynced: state }),
        ...(notice && { notice }),
      }))
    },
  }
}
