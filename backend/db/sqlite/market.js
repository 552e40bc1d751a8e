const IN_RANGE = 'scope = @scope AND key >= @from AND key < @to'

function readsOf(db, table, parse) {
  const selectValue = db.prepare(`SELECT value FROM ${table} WHERE scope = ? AND key = ?`).pluck()
  const selectKeys = db.prepare(`SELECT key FROM ${table} WHERE ${IN_RANGE} ORDER BY key`).pluck()
  const getEach = (scope, keys) => keys.map((key) => parse(selectValue.get(scope, key) ?? null))
  // Outside a transaction, each statement takes and frees the file's locks.
  const getTogether = db.transaction(getEach)
  return {
    /** The value of each key, or null. */
    get: async (scope, keys) => (keys.length > 2 ? getTogether : getEach)(scope, keys),
    keys: async (scope, range) => selectKeys.all({ scope, ...range }),
  }
}

/**
 * The real feed's records: bytes under sorted keys, in scopes that each carry a version.
 * A range is `{ from, to }`, where `to` is left out. MongoDB's store has the same calls.
 */
export function createMarketStore(db) {
  const sql = {
    version: db.prepare('SELECT version FROM market_versions WHERE scope = ?').pluck(),
    setVersion: db.prepare('INSERT OR REPLACE INTO market_versions VALUES (?, ?)'),
    // With a bare parameter as its limit, SQLite would compile the statement again for each call.
    list: db.prepare(
      `SELECT key, value FROM market_bytes WHERE ${IN_RANGE} ORDER BY key DESC LIMIT @last + 0`,
    ),
    put: db.prepare(
      'INSERT INTO market_bytes VALUES (?, ?, ?) ON CONFLICT DO UPDATE SET value = excluded.value',
    ),
    remove: db.prepare('DELETE FROM market_bytes WHERE scope = ? AND key = ?'),
    format2Scopes: db.prepare('SELECT DISTINCT scope FROM market_records ORDER BY scope').pluck(),
    removeFormat2: db.prepare(`DELETE FROM market_records WHERE ${IN_RANGE}`),
  }

  const commit = db.transaction((changes) => {
    if (changes.some(({ scope, expected }) => (sql.version.get(scope) ?? null) !== expected)) return false
    for (const { scope, version, put, remove, removeFormat2 } of changes) {
      sql.setVersion.run(scope, version)
      for (const range of removeFormat2) sql.removeFormat2.run({ scope, ...range })
      for (const key of remove) sql.remove.run(scope, key)
      for (const { key, value } of put) sql.put.run(scope, key, value)
    }
    return true
  })

  return {
    /** A Map from each of the scopes that exists to its version. */
    versions: async (scopes) =>
      new Map(scopes.map((scope) => [scope, sql.version.get(scope)]).filter(([, version]) => version)),
    ...readsOf(db, 'market_bytes', (bytes) => bytes),
    /** `[{ key, value }]` in order of key; only the `last` so many, if that is given. */
    list: async (scope, range, last = -1) => sql.list.all({ scope, ...range, last }).reverse(),
    /** Applies every change, or none: false when a scope is no longer at its `expected` version. */
    async commit(changes) {
      // Market data is no secret, and zeroing what a push replaces would double its writes.
      db.exec('PRAGMA secure_delete = FAST')
      try {
        return commit.immediate(changes)
      } finally {
        db.exec('PRAGMA secure_delete = ON')
      }
    },

    /** The JSON records of format 2 that are still to be upgraded. */
    format2: {
      scopes: async () => sql.format2Scopes.all(),
      ...readsOf(db, 'market_records', JSON.parse),
      /** Shrinks the file. That needs room for a copy of what is left, and without it the space is still reused. */
      async reclaimSpace() {
        try {
          db.exec('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)')
        } catch (error) {
          if (error.code !== 'SQLITE_FULL') throw error
        }
      },
    },
  }
}
