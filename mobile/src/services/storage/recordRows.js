// The SQL that the record store and the sync queue share. A row is `{ kind, record, state, message }`.

/** Whose records they are while nobody is signed in. Any other account is named by its email. */
export const GUEST_ACCOUNT = ''

/** The rows that match `where`, an SQL condition that may end in an order and a limit. */
export async function selectRows(db, where, params) {
  const rows = await db.getAllAsync(`SELECT kind, body, state, message FROM records WHERE ${where}`, params)
  return rows.map(({ body, ...row }) => ({ ...row, record: JSON.parse(body) }))
}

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
  const values = rows.map(({ kind, record, state, message = null }) => [
    kind,
    record.id,
    JSON.stringify(record),
    Number(record.deleted),
    state,
    message,
  ])
  return db.runAsync(
    `INSERT INTO records
       SELECT ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5
       FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET
       body = excluded.body, deleted = excluded.deleted, state = excluded.state, message = excluded.message`,
    [account, JSON.stringify(values)],
  )
}

export async function readDeviceValue(db, name) {
  const row = await db.getFirstAsync('SELECT value FROM device_values WHERE name = ?', [name])
  return row && JSON.parse(row.value)
}

export const writeDeviceValue = (db, name, value) =>
  db.runAsync('INSERT OR REPLACE INTO device_values VALUES (?, ?)', [name, JSON.stringify(value)])
