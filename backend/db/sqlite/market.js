/**
 * The real feed's records: JSON values under sorted keys, in scopes that each carry a version.
 * A range is `{ from, to }`, where `to` is left out. MongoDB's store has the same calls.
 */
export function createMarketStore(db) {
  const IN_RANGE = 'scope = @scope AND key >= @from AND key < @to'
  const sql = {
    versions: db
      .prepare('SELECT scope, version FROM market_versions WHERE scope IN (SELECT value FROM json_each(?))')
      .raw(),
    version: db.prepare('SELECT version FROM market_versions WHERE scope = ?').pluck(),
    setVersion: db.prepare('INSERT OR REPLACE INTO market_versions VALUES (?, ?)'),
    get: db.prepare('SELECT value FROM market_records WHERE scope = ? AND key = ?').pluck(),
    list: db.prepare(`SELECT key, value FROM market_records WHERE ${IN_RANGE} ORDER BY key DESC LIMIT @last`),
    pluck: db.prepare(`SELECT value -> @path FROM market_records WHERE ${IN_RANGE} ORDER BY key`).pluck(),
    put: db.prepare(
      'INSERT INTO market_records VALUES (?, ?, ?) ON CONFLICT DO UPDATE SET value = excluded.value',
    ),
    remove: db.prepare(`DELETE FROM market_records WHERE ${IN_RANGE}`),
  }

  const commit = db.transaction((changes) => {
    if (changes.some(({ scope, expected }) => (sql.version.get(scope) ?? null) !== expected)) return false
    for (const { scope, version, put, remove } of changes) {
      sql.setVersion.run(scope, version)
      for (const { key, value } of put) sql.put.run(scope, key, JSON.stringify(value))
      for (const range of remove) sql.remove.run({ scope, ...range })
    }
    return true
  })

  return {
    /** A Map from each of the scopes that exists to its version. */
    versions: async (scopes) => new Map(sql.versions.all(JSON.stringify(scopes))),
    /** The value of each key, or null. */
    get: async (scope, keys) => keys.map((key) => JSON.parse(sql.get.get(scope, key) ?? 'null')),
    /** `[{ key, value }]` in order of key; only the `last` so many, if that is given. */
    list: async (scope, range, last = -1) =>
      sql.list
        .all({ scope, ...range, last })
        .map(({ key, value }) => ({ key, value: JSON.parse(value) }))
        .reverse(),
    /** One field, named by its path, of each value in the range that has it. */
    pluck: async (scope, range, path) =>
      sql.pluck
        .all({ scope, ...range, path: `$.${path.join('.')}` })
        .filter((text) => text !== null)
        .map((text) => JSON.parse(text)),
    /** Applies every change, or none: false when a scope is no longer at its `expected` version. */
    commit: async (changes) => commit.immediate(changes),
  }
}
