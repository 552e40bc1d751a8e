import { inTransaction, isDuplicateKey } from './transaction.js'

class VersionMoved extends Error {}

const inRange = (scope, { from, to }) => ({ scope, key: { $gte: from, $lt: to } })

const readsOf = (collection) => ({
  async get(scope, keys) {
    const found = await collection.find({ scope, key: { $in: keys } }).toArray()
    const values = new Map(found.map(({ key, value }) => [key, value]))
    return keys.map((key) => values.get(key) ?? null)
  },

  keys: (scope, range) =>
    collection
      .find(inRange(scope, range), { sort: { key: 1 }, projection: { _id: 0, key: 1 } })
      .map(({ key }) => key)
      .toArray(),
})

/** The calls are described in the SQLite store. Values are opaque here, so there is no schema to cast them by. */
export function createMarketStore(connection) {
  const versions = connection.db.collection('market_versions')
  const records = connection.db.collection('market_bytes', { promoteBuffers: true })
  const format2 = connection.db.collection('market_records')

  async function write(changes, session) {
    // Where the version has moved, the upsert collides with the scope's own document.
    const moves = changes.map(({ scope, expected, version }) => ({
      updateOne: { filter: { _id: scope, version: expected }, update: { $set: { version } }, upsert: true },
    }))
    await versions.bulkWrite(moves, { session }).catch((error) => {
      throw isDuplicateKey(error) ? new VersionMoved() : error
    })
    const writes = changes.flatMap(({ scope, put, remove }) => [
      ...put.map(({ key, value, isNew }) => {
        const document = { scope, key, value }
        // Inserts are several times faster than upserts.
        return isNew
          ? { insertOne: { document } }
          : { replaceOne: { filter: { scope, key }, replacement: document, upsert: true } }
      }),
      ...(remove.length > 0 ? [{ deleteMany: { filter: { scope, key: { $in: remove } } } }] : []),
    ])
    if (writes.length > 0) await records.bulkWrite(writes, { session, ordered: false })
    for (const { scope, removeFormat2 } of changes) {
      for (const range of removeFormat2) await format2.deleteMany(inRange(scope, range), { session })
    }
  }

  return {
    async versions(scopes) {
      const found = await versions.find({ _id: { $in: scopes } }).toArray()
      return new Map(found.map(({ _id, version }) => [_id, version]))
    },

    ...readsOf(records),

    async list(scope, range, last = 0) {
      const options = { sort: { key: -1 }, limit: last, projection: { _id: 0, key: 1, value: 1 } }
      return (await records.find(inRange(scope, range), options).toArray()).reverse()
    },

    async commit(changes) {
      try {
        await inTransaction(connection, (session) => write(changes, session))
        return true
      } catch (error) {
        if (error instanceof VersionMoved) return false
        throw error
      }
    },

    format2: {
      scopes: async () => (await format2.distinct('scope')).sort(),
      ...readsOf(format2),
      reclaimSpace: async () => {},
    },
  }
}
