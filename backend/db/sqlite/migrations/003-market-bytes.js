// The rows of market_records stay until the real feed has rewritten them, which it does in steps that can resume.
export function createMarketBytesTable(db) {
  db.exec(`
    CREATE TABLE market_bytes (
      scope TEXT NOT NULL,
      key TEXT NOT NULL,
      value BLOB NOT NULL,
      PRIMARY KEY (scope, key)
    )
  `)
}
