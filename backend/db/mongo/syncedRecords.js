import { inTransaction } from './transaction.js'

// A cursor must never point at a write that a failover can take back.
const COMMITTED = { readConcern: { level: 'majority' } }

const toRow = ({ kind, counter, amended, body }) => ({ kind, counter, amended, record: JSON.parse(body) })

/** The calls are described in the SQLite store. A record is kept as JSON, since BSON cannot hold every string. */
export function createRecordStore(connection) {
  const [epochs, users, records] = ['epoch', 'users', 'user_records'].map((name) =>
    connection.db.collection(name),
  )

  // Two pushes by one user both write the user's counter, so one of them starts over and sees the other.
  async function update(userId, idsByKind, decide, session) {
    const user = await users.findOne({ _id: userId }, { session })
    if (!user) return null
    const involved = Object.entries(idsByKind).flatMap(([kind, ids]) => [
      { userId, kind, id: { $in: ids } },
      { userId, kind, takesSlot: true },
    ])
    const found = involved.length > 0 ? await records.find({ $or: involved }, { session }).toArray() : []
    const decision = decide(found.map(toRow), user.usage ?? { notes: 0, bytes: 0 })
    if (decision.writes.length === 0) return decision

    await users.updateOne(
      { _id: userId },
      { $inc: { counter: decision.writes.length }, $set: { usage: decision.usage } },
      { session },
    )
    const writes = decision.writes.map(({ kind, record, takesSlot, amended }, index) => ({
      updateOne: {
        filter: { userId, kind, id: record.id },
        update: {
          $set: { counter: user.counter + index + 1, takesSlot, amended, body: JSON.stringify(record) },
        },
        upsert: true,
      },
    }))
    await records.bulkWrite(writes, { session })
    return decision
  }

  return {
    async position(userId) {
      const [epoch, user] = await Promise.all([epochs.findOne({}), users.findOne({ _id: userId }, COMMITTED)])
      return user && { epoch: epoch.value, counter: user.counter }
    },

    inUse: (kind, limit) =>
      records
        .find({ kind, takesSlot: true }, { limit })
        .map(({ body }) => JSON.parse(body))
        .toArray(),

    async changes(userId, { after, upTo, limit }) {
      const filter = { userId, counter: { $gt: after, $lte: upTo } }
      return (await records.find(filter, { ...COMMITTED, sort: { counter: 1 }, limit }).toArray()).map(toRow)
    },

    update: (userId, idsByKind, decide) =>
      inTransaction(connection, (session) => update(userId, idsByKind, decide, session)),
  }
}
