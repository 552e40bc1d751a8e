import { isDuplicateKey } from './errors.js'
import { inTransaction } from './transaction.js'

// The calls are described in the SQLite stores.

export function createAccountStore(connection) {
  const [users, sessions, receipts, records] = ['users', 'sessions', 'receipts', 'user_records'].map((name) =>
    connection.db.collection(name),
  )

  return {
    async add({ id, email, passwordHash }) {
      try {
        // A guest has no email field at all, which keeps guests out of the unique index.
        await users.insertOne({ _id: id, counter: 0, ...(email && { email, passwordHash }) })
        return true
      } catch (error) {
        if (isDuplicateKey(error)) return false
        throw error
      }
    },

    async findByEmail(email) {
      const user = await users.findOne({ email })
      return user && { id: user._id, email, passwordHash: user.passwordHash }
    },

    count: () => users.countDocuments({ email: { $exists: true } }),

    setPassword: (userId, passwordHash) =>
      inTransaction(connection, async (session) => {
        await users.updateOne({ _id: userId }, { $set: { passwordHash } }, { session })
        await sessions.deleteMany({ userId }, { session })
      }),

    remove: (userId) =>
      inTransaction(connection, async (session) => {
        await users.deleteOne({ _id: userId }, { session })
        await sessions.deleteMany({ userId }, { session })
        await records.deleteMany({ userId }, { session })
        await receipts.updateMany({ userId }, { $set: { userId: null } }, { session })
      }),

    addSession: async ({ tokenHash, ...session }) =>
      void (await sessions.insertOne({ _id: tokenHash, ...session })),

    async findSession(tokenHash) {
      const session = await sessions.findOne({ _id: tokenHash })
      const user = session && (await users.findOne({ _id: session.userId }))
      return user && { user: { id: user._id, email: user.email ?? null }, expiresAt: session.expiresAt }
    },

    extendSession: async (tokenHash, expiresAt) =>
      void (await sessions.updateOne({ _id: tokenHash }, { $set: { expiresAt } })),
    removeSession: async (tokenHash) => void (await sessions.deleteOne({ _id: tokenHash })),
    removeExpiredSessions: async (now) => void (await sessions.deleteMany({ expiresAt: { $lte: now } })),
  }
}

export function createAttemptStore({ db }) {
  const attempts = db.collection('attempts')
  return {
    async add(key, { now, resetAt }) {
      await attempts.deleteMany({ resetAt: { $lte: now } })
      return attempts.findOneAndUpdate(
        { _id: key },
        { $inc: { count: 1 }, $setOnInsert: { resetAt } },
        { upsert: true, returnDocument: 'after', projection: { _id: 0 } },
      )
    },
    takeBack: async (key) =>
      void (await attempts.updateOne({ _id: key, count: { $gt: 0 } }, { $inc: { count: -1 } })),
    clear: async (key) => void (await attempts.deleteOne({ _id: key })),
  }
}

export function createReceiptStore({ db }) {
  const receipts = db.collection('receipts')
  return {
    async claim({ store, transactionId, userId, startsAt, expiresAt }) {
      await receipts.updateOne(
        { _id: `${store}:${transactionId}` },
        { $set: { userId }, $setOnInsert: { store, startsAt, expiresAt } },
        { upsert: true },
      )
    },
    move: async (fromUserId, toUserId) =>
      void (await receipts.updateMany({ userId: fromUserId }, { $set: { userId: toUserId } })),
    listFor: (userId) => receipts.find({ userId }, { projection: { _id: 0, userId: 0 } }).toArray(),
  }
}
