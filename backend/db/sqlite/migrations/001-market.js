export function createMarketTables(db) {
  db.exec(`
    CREATE TABLE market_versions (
      scope TEXT PRIMARY KEY,
      version TEXT NOT NULL
    ) WITHOUT ROWID;

    CREATE TABLE market_records (
      scope TEXT NOT NULL,
      key TEXT NOT NULL,
      value TEXT NOT NULL,
      PRIMARY KEY (scope, key)
    );
  `)
}
