// The most that is kept of each kind. Twenty full watchlists hold 2,000 quotes.
export const CACHE_LIMITS = { quote: 2100, chain: 120, expiries: 60, oiStats: 60, candles: 40 }

/** The latest replies, for offline use. Keyed by source, so that simulated and real figures never mix. */
export const createMarketCacheStore = (database) => ({
  /** `entries` maps each key to its value. */
  save: (kind, source, entries) =>
    database.transaction(async (db) => {
      await db.runAsync('INSERT OR REPLACE INTO market_cache SELECT ?, ?, key, value FROM json_each(?)', [
        kind,
        source,
        JSON.stringify(entries),
      ])
      // A replaced row gets a new rowid, so the lowest are the longest unseen.
      await db.runAsync(
        `DELETE FROM market_cache WHERE rowid IN
           (SELECT rowid FROM market_cache WHERE kind = ? ORDER BY rowid DESC LIMIT -1 OFFSET ?)`,
        [kind, CACHE_LIMITS[kind]],
      )
    }),

  /** The values of those keys that are saved. */
  async load(kind, source, keys) {
    const rows = await database.read((db) =>
      db.getAllAsync(
        'SELECT body FROM market_cache WHERE kind = ? AND source = ? AND key IN (SELECT value FROM json_each(?))',
        [kind, source, JSON.stringify(keys)],
      ),
    )
    return rows.map(({ body }) => JSON.parse(body))
  },
})
