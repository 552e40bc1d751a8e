export const createMarketCache = (db) =>
  db.execAsync(`
    CREATE TABLE market_cache (
      kind TEXT NOT NULL,
      source TEXT NOT NULL,
      key TEXT NOT NULL,
      body TEXT NOT NULL,
      UNIQUE (kind, source, key)
    )`)
