import Database from 'better-sqlite3'

/** better-sqlite3 behind the expo-sqlite calls that the app uses, so that tests run the real SQL. */
export function openTestConnection(file = ':memory:') {
  const db = new Database(file)
  return {
    execAsync: async (sql) => void db.exec(sql),
    async runAsync(sql, ...params) {
      const { changes, lastInsertRowid } = db.prepare(sql).run(...params)
      return { changes, lastInsertRowId: lastInsertRowid }
    },
    getAllAsync: async (sql, ...params) => db.prepare(sql).all(...params),
    getFirstAsync: async (sql, ...params) => db.prepare(sql).get(...params) ?? null,
  }
}
