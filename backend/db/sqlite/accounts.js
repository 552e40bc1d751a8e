// Times are ms. The MongoDB stores have the same calls.

export function createAccountStore(db) {
  const insertUser = db.prepare(
    'INSERT INTO users (id, email, password_hash) VALUES (:id, :email, :passwordHash) ON CONFLICT DO NOTHING',
  )
  const selectUser = db.prepare('SELECT id, email, password_hash AS passwordHash FROM users WHERE email = ?')
  const countUsers = db.prepare('SELECT count(email) FROM users').pluck()
  const updatePassword = db.prepare('UPDATE users SET password_hash = ? WHERE id = ?')
  const deleteUser = db.prepare('DELETE FROM users WHERE id = ?')
  const insertSession = db.prepare(
    'INSERT INTO sessions SELECT :tokenHash, id, :expiresAt FROM users WHERE id = :userId',
  )
  const selectSession = db.prepare(
    'SELECT id, email, expires_at AS expiresAt FROM sessions JOIN users ON id = user_id WHERE token_hash = ?',
  )
  const updateSession = db.prepare('UPDATE sessions SET expires_at = ? WHERE token_hash = ?')
  const deleteSession = db.prepare('DELETE FROM sessions WHERE token_hash = ?')
  const deleteSessionsOf = db.prepare('DELETE FROM sessions WHERE user_id = ?')
  const deleteExpiredSessions = db.prepare('DELETE FROM sessions WHERE expires_at <= ?')
  const deleteExpiredGuests = db.prepare(
    'DELETE FROM users WHERE email IS NULL AND id IN (SELECT user_id FROM sessions WHERE expires_at <= ?)',
  )
  const insertDeleted = db.prepare(
    'INSERT INTO deleted_users SELECT id FROM users WHERE id = ? AND email NOT NULL',
  )
  const selectDeleted = db.prepare('SELECT 1 FROM deleted_users WHERE id = ?')

  const remove = db.transaction((userId) => {
    insertDeleted.run(userId)
    deleteUser.run(userId)
  })
  const removeExpired = db.transaction((now) => {
    deleteExpiredGuests.run(now)
    deleteExpiredSessions.run(now)
  })
  const replacePassword = db.transaction((userId, passwordHash) => {
    updatePassword.run(passwordHash, userId)
    deleteSessionsOf.run(userId)
  })

  return {
    /** False when the email is taken. A guest's email and hash are null. */
    add: async (user) => insertUser.run(user).changes === 1,
    findByEmail: async (email) => selectUser.get(email) ?? null,
    /** How many have an email. */
    count: async () => countUsers.get(),
    /** Also ends the user's sessions. */
    setPassword: async (userId, passwordHash) => replacePassword(userId, passwordHash),
    /** Takes the user's sessions and records too. Receipts stay, without an owner, and so does an account's id. */
    remove: async (userId) => remove(userId),
    wasDeleted: async (userId) => selectDeleted.get(userId) !== undefined,

    addSession: async (session) => void insertSession.run(session),
    async findSession(tokenHash) {
      const row = selectSession.get(tokenHash)
      return row ? { user: { id: row.id, email: row.email }, expiresAt: row.expiresAt } : null
    },
    extendSession: async (tokenHash, expiresAt) => void updateSession.run(expiresAt, tokenHash),
    removeSession: async (tokenHash) => void deleteSession.run(tokenHash),
    /** A guest has one session, and goes with it. */
    removeExpiredSessions: async (now) => removeExpired(now),
  }
}

export function createAttemptStore(db) {
  const deleteExpired = db.prepare('DELETE FROM attempts WHERE reset_at <= ?')
  const increment = db.prepare(
    `INSERT INTO attempts VALUES (?, 1, ?) ON CONFLICT DO UPDATE SET count = count + 1
     RETURNING count, reset_at AS resetAt`,
  )
  const decrement = db.prepare('UPDATE attempts SET count = count - 1 WHERE key = ? AND count > 0')
  const deleteKey = db.prepare('DELETE FROM attempts WHERE key = ?')

  const add = db.transaction((key, { now, resetAt }) => {
    deleteExpired.run(now)
    return increment.get(key, resetAt)
  })

  return {
    /** Counts one more, in a new window that ends at `resetAt` if none is open. Gives `{ count, resetAt }`. */
    add: async (key, window) => add(key, window),
    takeBack: async (key) => void decrement.run(key),
    clear: async (key) => void deleteKey.run(key),
  }
}

export function createReceiptStore(db) {
  const upsert = db.prepare(
    `INSERT INTO receipts SELECT :store, :transactionId, id, :startsAt, :expiresAt FROM users WHERE id = :userId
     ON CONFLICT DO UPDATE SET user_id = excluded.user_id`,
  )
  const selectHolder = db.prepare(
    'SELECT id, email FROM receipts JOIN users ON id = user_id WHERE store = ? AND transaction_id = ?',
  )
  const updateOwner = db.prepare('UPDATE receipts SET user_id = ? WHERE user_id = ?')
  const selectByUser = db.prepare(
    'SELECT store, starts_at AS startsAt, expires_at AS expiresAt FROM receipts WHERE user_id = ?',
  )

  return {
    /** Gives the receipt to its `userId`. One that is already known keeps its dates. */
    claim: async (receipt) => void upsert.run(receipt),
    /** `{ id, email }`, or null. */
    holderOf: async ({ store, transactionId }) => selectHolder.get(store, transactionId) ?? null,
    move: async (fromUserId, toUserId) => void updateOwner.run(toUserId, fromUserId),
    listFor: async (userId) => selectByUser.all(userId),
  }
}
