// What a device keeps beside an alert, and never syncs. `checked` is how far its prices have been read. `notice` is
// how far the user has been told of its trigger: null, 'notified', 'shown' in a banner, and last 'seen'.
const TRIGGERED = "account = ? AND kind = 'alerts' AND body ->> 'state' = 'triggered'"

/** For a device's first sync: what fired before it joined the account is not news. */
export const passOverOldTriggers = (db, account) =>
  db.runAsync(
    `UPDATE records SET notice = 'seen'
     WHERE ${TRIGGERED} AND state = 'synced' AND notice IS NULL AND checked IS NULL`,
    [account],
  )

export function createAlertMarks({ database, onChange }) {
  async function setNotice(account, notice, where, param) {
    const rows = await database.transaction((db) =>
      db.getAllAsync(`UPDATE records SET notice = ? WHERE ${TRIGGERED} AND ${where} RETURNING body`, [
        notice,
        account,
        param,
      ]),
    )
    if (rows.length > 0) await onChange(['alerts'])
    return rows.map(({ body }) => JSON.parse(body))
  }

  return {
    /** Moves on the alerts whose notice is `from`, and gives them. Of callers that overlap, only one gets each. */
    advance: (account, from, to) => setNotice(account, to, 'notice IS ?', from),

    markSeen: (account, ids) =>
      setNotice(account, 'seen', 'id IN (SELECT value FROM json_each(?))', JSON.stringify(ids)),

    /** Each alert's `checked`, by id. */
    async readChecked(account) {
      const rows = await database.read((db) =>
        db.getAllAsync(
          "SELECT id, checked FROM records WHERE account = ? AND kind = 'alerts' AND body ->> 'state' = 'active'",
          [account],
        ),
      )
      return Object.fromEntries(rows.map(({ id, checked }) => [id, JSON.parse(checked)]))
    },

    writeChecked: (account, checkedById) =>
      database.transaction((db) =>
        db.runAsync(
          `UPDATE records SET checked = given.value FROM json_each(?) AS given
           WHERE account = ? AND kind = 'alerts' AND records.id = given.key AND checked IS NOT given.value`,
          [JSON.stringify(checkedById), account],
        ),
      ),
  }
}
