import { inTransaction, isDuplicateKey } from './transaction.js'

// The calls are described in the SQLite stores.

// A sign-in waits for the pruning, and adds only one session.
const PRUNED_AT_ONCE = 10

export function createAccountStore(connection) {
  const [users, sessions, receipts, records, deleted] = [
    'users',
    'sessions',
    'receipts',
    'user_records',
    'deleted_users',
  ].map((name) => connection.db.collection(name))

  const remove = (userId) =>
    inTransaction(connection, async (session) => {
      const user = await users.findOneAndDelete({ _id: userId }, { session })
      if (user?.email) await deleted.insertOne({ _id: userId }, { session })
      await sessions.deleteMany({ userId }, { session })
      await records.deleteMany({ userId }, { session })
      await receipts.updateMany({ userId }, { $set: { userId: null } }, { session })
    })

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

    remove,
    wasDeleted: async (userId) => (await deleted.findOne({ _id: userId })) !== null,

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

    async removeExpiredSessions(now) {
      for await (const { _id, userId } of sessions.find(
        { expiresAt: { $lte: now } },
        { limit: PRUNED_AT_ONCE },
      )) {
        if (await users.findOne({ _id: userId, email: { $exists: false } })) await remove(userId)
        else await sessions.deleteOne({ _id })
      }
    },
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
    async holderOf({ store, transactionId }) {
      const receipt = await receipts.findOne({ _id: `${store}:${transactionId}` })
      const user = receipt && (await db.collection('users').findOne({ _id: receipt.userId }))
      return user && { id: user._id, email: user.email ?? null }
    },
    move: async (fromUserId, toUserId) =>
      void (await receipts.updateMany({ userId: fromUserId }, { $set: { userId: toUserId } })),
    listFor: (userId) => receipts.find({ userId }, { projection: { _id: 0, userId: 0 } }).toArray(),
  }
}
