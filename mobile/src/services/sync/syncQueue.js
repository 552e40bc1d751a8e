import { cleanRecord, RECORD_KINDS, takesSlot } from '@ovc/shared'
import { passOverOldTriggers } from '@/src/services/storage/alertMarks'
import { findRows, requeue, selectRows, writeDeviceValue, writeRows } from '@/src/services/storage/recordRows'
import { CLOCK_OFFSET, openAuthor } from './edits'
import { isSameVersion, reconcile } from './reconcile'

// Far under the server's limits, so that a batch also fits a slow link and a proxy's default body limit.
export const BATCH = { records: 200, bytes: 128 * 1024 }

const rowsForPulled = (author, kind, row, { record }) => reconcile(author, kind, row, record)

function rowsForResult(author, kind, row, { sent, status, record, reason, message }) {
  if (!row) return []
  // An edit made while the push was on its way is still to be sent.
  const isAnswered = isSameVersion(row.record, sent)
  if (!record) return isAnswered ? [{ ...row, state: reason === 'limit' ? 'held' : 'refused', message }] : []
  return isAnswered && (status === 'saved' || kind === 'alerts')
    ? [{ kind, record, state: 'synced' }]
    : reconcile(author, kind, row, record)
}

// New notes go first, so that a conflict copy arrives no later than what replaces its text. Then tombstones and older
// records, since they may free a slot or a name.
async function takeBatch(db, account) {
  const queued = await selectRows(
    db,
    `account = ? AND state = 'queued'
     ORDER BY kind = 'notes' AND base IS NULL DESC, deleted DESC, kind DESC, rowid LIMIT ?`,
    [account, BATCH.records],
  )
  const encoder = new TextEncoder()
  let bytes = 0
  const rows = queued
    .filter(({ record }) => (bytes += encoder.encode(JSON.stringify(record)).length) <= BATCH.bytes)
    .map((row) => ({ ...row, sent: row.record }))
  await writeRows(db, account, rows)
  return rows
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
      const released = mayHaveRoom && (await requeue(db, account, "state = 'held'"))
      if (released) changed.push(...RECORD_KINDS)
      else if (rows.length > 0) changed.push(kind)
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
        const kinds = await apply(db, account, news, rowsForPulled)
        if (page.alerts.length > 0 && !(await readPosition(db, account)).syncedAt)
          await passOverOldTriggers(db, account)
        return kinds
      })
      await onChange(page.reset ? RECORD_KINDS : changed)
    },

    /** The next rows to push, which are noted as sent. */
    takeBatch: (account) => database.transaction((db) => takeBatch(db, account)),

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
