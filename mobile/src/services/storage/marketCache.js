// The most that is kept of each kind. Twenty full watchlists hold 2,000 quotes.
export const CACHE_LIMITS = { quote: 2100, chain: 120, expiries: 60, oiStats: 60, candles: 40 }
const ROWS_A_STATEMENT = 200

async function write(db, rows) {
  for (let first = 0; first < rows.length; first += ROWS_A_STATEMENT) {
    const some = rows.slice(first, first + ROWS_A_STATEMENT)
    await db.runAsync(
      `INSERT OR REPLACE INTO market_cache VALUES ${some.map(() => '(?, ?, ?, ?)')}`,
      some.flatMap(([kind, source, key, value]) => [kind, source, key, JSON.stringify(value)]),
    )
  }
  for (const kind of new Set(rows.map(([rowKind]) => rowKind))) {
    // A replaced row gets a new rowid, so the lowest are the longest unseen.
    await db.runAsync(
      `DELETE FROM market_cache WHERE rowid IN
         (SELECT rowid FROM market_cache WHERE kind = ? ORDER BY rowid DESC LIMIT -1 OFFSET ?)`,
      [kind, CACHE_LIMITS[kind]],
    )
  }
}

/** The latest replies, for offline use. Keyed by source, so that simulated and real figures never mix. */
export function createMarketCacheStore(database) {
  // Replies can come faster than the disk takes them. They gather here, so that only one write ever waits in
  // the queue, ahead of the user's own edits.
  let batch = null

  function startBatch() {
    const rows = new Map()
    const close = () => batch?.rows === rows && (batch = null)
    const written = database
      .transaction((db) => {
        close()
        return write(db, [...rows.values()])
      })
      .finally(close)
    return { rows, written }
  }

  return {
    /** `entries` maps each key to its value. */
    save(kind, source, entries) {
      batch ??= startBatch()
      for (const [key, value] of Object.entries(entries))
        batch.rows.set(`${kind} ${source} ${key}`, [kind, source, key, value])
      return batch.written
    },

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
  }
}
