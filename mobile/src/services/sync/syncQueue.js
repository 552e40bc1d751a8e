import { cleanRecord, compareVersions, RECORD_KINDS, takesSlot } from '@ovc/shared'
import { findRows, selectRows, writeDeviceValue, writeRows } from '@/src/services/storage/recordRows'
import { CLOCK_OFFSET, openAuthor } from './edits'

// Far under the server's limits, so that a batch also fits a slow link and a proxy's default body limit.
export const BATCH = { records: 200, bytes: 128 * 1024 }

const isSame = (a, b) => compareVersions(a, b) === 0

/** The rows that put the server's `record` in place of the local `row`, if there is one. */
function acceptRecord(author, kind, row, record) {
  const copy = row && kind === 'notes' && author.conflictCopy(row, record)
  return [{ kind, record, state: 'synced' }, ...(copy ? [{ kind, record: copy, state: 'queued' }] : [])]
}

function rowsForPulled(author, kind, row, { record }) {
  const isKept =
    row && (row.state === 'synced' ? isSame(row.record, record) : compareVersions(row.record, record) > 0)
  return isKept ? [] : acceptRecord(author, kind, row, record)
}

function rowsForResult(author, kind, row, { sent, record, reason, message }) {
  // It was edited while the push was on its way, and that edit is still to be sent.
  if (!row || !isSame(row.record, sent)) return []
  if (record) return acceptRecord(author, kind, row, record)
  return [{ ...row, state: reason === 'limit' ? 'held' : 'refused', message }]
}

async function requeue(db, account, where, params = []) {
  const sql = `UPDATE records SET state = 'queued', message = NULL WHERE account = ? AND ${where}`
  return (await db.runAsync(sql, [account, ...params])).changes > 0
}

const readPosition = (db, account) =>
  db.getFirstAsync('SELECT cursor, synced_at AS syncedAt FROM sync_cursors WHERE account = ?', [account])

/** `queued` and `unsynced` are counts, `stuck` the held and refused rows, and `syncedAt` is in ms, or null. */
async function summarize(db, account) {
  const { queued } = await db.getFirstAsync(
    "SELECT count(*) AS queued FROM records WHERE account = ? AND state = 'queued'",
    [account],
  )
  const stuck = await selectRows(db, "account = ? AND state IN ('held', 'refused')", [account])
  const syncedAt = (await readPosition(db, account))?.syncedAt ?? null
  return { queued, stuck, unsynced: queued + stuck.length, syncedAt }
}

/** The device's side of sync: what to send next, and what the server's replies do to the stored records. */
export function createSyncQueue({ database, newId, now = Date.now, onChange = () => {} }) {
  /** Applies each `{ kind, id, record }` of `news` through `rowsFor`. Gives the kinds that changed. */
  async function apply(db, account, news, rowsFor) {
    const changed = []
    for (const kind of new Set(news.map((item) => item.kind))) {
      const author = await openAuthor(db, { now, newId })
      const items = news
        .filter((item) => item.kind === kind)
        .map((item) => ({ ...item, record: item.record && cleanRecord(kind, item.record) }))
      const local = await findRows(
        db,
        account,
        kind,
        items.map(({ id }) => id),
      )
      const rows = items.flatMap((item) => rowsFor(author, kind, local.get(item.id), item))
      await writeRows(db, account, rows)

      const mayHaveRoom = items.some(({ record }) => record && !takesSlot(kind, record))
      const released = mayHaveRoom && (await requeue(db, account, "state = 'held' AND kind = ?", [kind]))
      if (rows.length > 0 || released) changed.push(kind)
    }
    return changed
  }

  return {
    cursor: async (account) => (await database.read((db) => readPosition(db, account)))?.cursor,

    /** A page commits with its cursor. After a reset the server may lack anything, so everything is queued. */
    async applyPage(account, page) {
      const clockOffset = Date.parse(page.serverTime) - now()
      const news = RECORD_KINDS.flatMap((kind) =>
        page[kind].map((record) => ({ kind, id: record.id, record })),
      )
      const changed = await database.transaction(async (db) => {
        await writeDeviceValue(db, CLOCK_OFFSET, clockOffset)
        await db.runAsync(
          'INSERT INTO sync_cursors VALUES (?, ?, NULL) ON CONFLICT DO UPDATE SET cursor = excluded.cursor',
          [account, page.cursor],
        )
        // What the deleted account had synced went with it. Edits that never reached it are still the user's.
        if (page.replaced)
          await db.runAsync("DELETE FROM records WHERE account = ? AND state = 'synced'", [account])
        if (page.reset) await requeue(db, account, "state != 'queued'")
        return apply(db, account, news, rowsForPulled)
      })
      await onChange(page.reset ? RECORD_KINDS : changed)
    },

    /** The next rows to push. Tombstones and older records go first, since they may free a slot or a name. */
    async nextBatch(account) {
      const rows = await database.read((db) =>
        selectRows(db, "account = ? AND state = 'queued' ORDER BY deleted DESC, kind DESC, rowid LIMIT ?", [
          account,
          BATCH.records,
        ]),
      )
      const encoder = new TextEncoder()
      let bytes = 0
      return rows.filter(
        ({ record }) => (bytes += encoder.encode(JSON.stringify(record)).length) <= BATCH.bytes,
      )
    },

    /** `results` are the server's, each with the `sent` version that it answers. */
    applyResults: async (account, results) =>
      onChange(await database.transaction((db) => apply(db, account, results, rowsForResult))),

    async markSynced(account) {
      await database.transaction((db) =>
        db.runAsync('UPDATE sync_cursors SET synced_at = ? WHERE account = ?', [now(), account]),
      )
      await onChange([])
    },

    summary: (account) => database.read((db) => summarize(db, account)),
  }
}
