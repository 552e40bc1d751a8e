import { RECORD_KINDS } from '@ovc/shared'
import { GUEST_ACCOUNT, requeue } from './recordRows'

const isKnown = (db, id) => db.getFirstAsync('SELECT 1 FROM accounts WHERE id = ?', [id])
const register = (db, { id, email }) =>
  db.runAsync('INSERT OR IGNORE INTO accounts VALUES (?, ?, NULL)', [id, email])
const moveRows = (db, table, from, to) =>
  db.runAsync(`UPDATE OR REPLACE ${table} SET account = ? WHERE account = ?`, [to, from])

async function erase(db, id) {
  await db.runAsync('DELETE FROM records WHERE account = ?', [id])
  await db.runAsync('DELETE FROM sync_cursors WHERE account = ?', [id])
  await db.runAsync('DELETE FROM accounts WHERE id = ?', [id])
}

async function refile(db, from, to) {
  await moveRows(db, 'records', from, to)
  await moveRows(db, 'sync_cursors', from, to)
  await erase(db, from)
}

async function strayOwners(db, id) {
  const lost = await db.getAllAsync('SELECT id FROM accounts WHERE heir = ?', [id])
  return [GUEST_ACCOUNT, ...lost.map((account) => account.id)]
}

/**
 * Whose records and note drafts this device holds. "Strays" are those that a user may take into their account:
 * what was made while signed out, and what belonged to an account of their email that the server has lost.
 */
export function createAccountStore({ database, drafts, onChange }) {
  async function write(task) {
    await database.transaction(task)
    await onChange(RECORD_KINDS)
  }

  // Moved, so that no second account can get them.
  async function adopt(db, from, to) {
    await db.runAsync('DELETE FROM records WHERE account = ? AND deleted', [from])
    await requeue(db, from, "state != 'queued'")
    await moveRows(db, 'records', from, to)
    await erase(db, from)
    await drafts.move(from, to)
  }

  return {
    register: (user) => database.transaction((db) => register(db, user)),

    /** For the user of a stored sign-in, whose records may still be filed under the email. */
    resume: (user) =>
      database.transaction(async (db) => {
        if (!(await isKnown(db, user.id))) await refile(db, user.email, user.id)
        await register(db, user)
        if (!(await isKnown(db, user.email))) await drafts.move(user.email, user.id)
      }),

    /** Each `{ id, email, heir, cursor }`. */
    list: () =>
      database.read((db) =>
        db.getAllAsync('SELECT id, email, heir, cursor FROM accounts LEFT JOIN sync_cursors ON account = id'),
      ),

    refile: (from, to) => write((db) => refile(db, from, to).then(() => drafts.move(from, to))),
    erase: (id) => write((db) => erase(db, id).then(() => drafts.drop(id))),
    offerTo: (id, heir) =>
      write((db) => db.runAsync('UPDATE accounts SET heir = ? WHERE id = ?', [heir, id])),

    /** `[{ kind, count }]`, where a kind may also be 'drafts'. Empty when there are none. */
    countStrays: (id) =>
      database.read(async (db) => {
        const owners = await strayOwners(db, id)
        const counts = await db.getAllAsync(
          `SELECT kind, count(*) AS count FROM records
           WHERE NOT deleted AND account IN (SELECT value FROM json_each(?)) GROUP BY kind ORDER BY kind DESC`,
          [JSON.stringify(owners)],
        )
        return [...counts, { kind: 'drafts', count: owners.flatMap(drafts.of).length }].filter(
          ({ count }) => count > 0,
        )
      }),

    adoptGuestRecords: (id) => write((db) => adopt(db, GUEST_ACCOUNT, id)),
    adoptStrays: (id) =>
      write(async (db) => {
        for (const owner of await strayOwners(db, id)) await adopt(db, owner, id)
      }),
  }
}
