// The SQL that the record store and the sync queue share. A row is `{ kind, record, state, message, base, sent }`.
// Until it is synced, `base` is the server's version that it was edited from, and `sent` the last one pushed.
// A row that is read also has an alert's `notice`, which only alertMarks.js writes.

/** Whose records they are while nobody is signed in. Any other account is named by its user's id. */
export const GUEST_ACCOUNT = ''

/** The rows that match `where`, an SQL condition that may end in an order and a limit. */
export async function selectRows(db, where, params) {
  const rows = await db.getAllAsync(
    `SELECT kind, body, state, message, base, sent, notice FROM records WHERE ${where}`,
    params,
  )
  return rows.map(({ body, base, sent, ...row }) => ({
    ...row,
    record: JSON.parse(body),
    base: JSON.parse(base),
    sent: JSON.parse(sent),
  }))
}

/** The last version of the row that the server is known to have held, or null. */
export const baseOf = (row) => (row.state === 'synced' ? row.record : row.base)

/** The rows with these ids, tombstones included, by id. */
export async function findRows(db, account, kind, ids) {
  const rows = await selectRows(db, 'account = ? AND kind = ? AND id IN (SELECT value FROM json_each(?))', [
    account,
    kind,
    JSON.stringify(ids),
  ])
  return new Map(rows.map((row) => [row.record.id, row]))
}

/** One statement for any number of rows, since each call crosses to another thread. */
export function writeRows(db, account, rows) {
  const values = rows.map(({ kind, record, state, message = null, base, sent }) => [
    kind,
    record.id,
    JSON.stringify(record),
    Number(record.deleted),
    state,
    message,
    base ? JSON.stringify(base) : null,
    sent ? JSON.stringify(sent) : null,
  ])
  return db.runAsync(
    `INSERT INTO records (account, kind, id, body, deleted, state, message, base, sent)
       SELECT ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5,
         value ->> 6, value ->> 7
       FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET
       body = excluded.body, deleted = excluded.deleted, state = excluded.state, message = excluded.message,
       base = excluded.base, sent = excluded.sent`,
    [account, JSON.stringify(values)],
  )
}

/** Queues the account's rows that match `where` again, and tells whether there were any. */
export async function requeue(db, account, where) {
  const sql = `UPDATE records SET state = 'queued', message = NULL, base = iif(state = 'synced', body, base)
    WHERE account = ? AND ${where}`
  return (await db.runAsync(sql, [account])).changes > 0
}

export async function readDeviceValue(db, name) {
  const row = await db.getFirstAsync('SELECT value FROM device_values WHERE name = ?', [name])
  return row && JSON.parse(row.value)
}

export const writeDeviceValue = (db, name, value) =>
  db.runAsync('INSERT OR REPLACE INTO device_values VALUES (?, ?)', [name, JSON.stringify(value)])
