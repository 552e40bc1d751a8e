// The most that is kept of each kind. Twenty full watchlists hold 2,000 symbols.
export const CACHE_LIMITS = {
  quote: 2100,
  nearest: 2100,
  chain: 240,
  strikes: 20,
  expiries: 160,
  days: 100,
  expired: 60,
  record: 100,
  oiStats: 160,
  contractDays: 100,
  candles: 40,
}
// Android backs up no app of over 25 MB, and the user's notes are in the same file.
export const CACHE_BYTES = 12 * 2 ** 20
// These are small and bounded by their count, so a long look at chains never costs a watchlist its prices.
const ROWS_OF_LISTS = ['quote', 'nearest']
const ROWS_A_STATEMENT = 200
// A reply may grow by this much between trims, and so may the whole cache.
const UNTRIMMED_GROWTH = 1.05

async function inStatements(rows, run) {
  for (let first = 0; first < rows.length; first += ROWS_A_STATEMENT) {
    const some = rows.slice(first, first + ROWS_A_STATEMENT)
    await run(some.map((row) => `(${row.map(() => '?')})`).join(), some.flat())
  }
}

// A replaced row gets a new rowid, so the lowest are the longest unseen. It gives the number of rows dropped.
async function trim(db, kinds) {
  let dropped = 0
  for (const kind of kinds) {
    const { changes } = await db.runAsync(
      `DELETE FROM market_cache WHERE rowid IN
         (SELECT rowid FROM market_cache WHERE kind = ? ORDER BY rowid DESC LIMIT -1 OFFSET ?)`,
      [kind, CACHE_LIMITS[kind]],
    )
    dropped += changes
  }
  if (kinds.every((kind) => ROWS_OF_LISTS.includes(kind))) return dropped
  const { changes } = await db.runAsync(
    `WITH sizes AS MATERIALIZED
       (SELECT rowid AS id, octet_length(body) AS bytes FROM market_cache WHERE kind NOT IN (?, ?))
     DELETE FROM market_cache WHERE rowid IN
       (SELECT id FROM (SELECT id, sum(bytes) OVER (ORDER BY id DESC) AS total FROM sizes) WHERE total > ?)`,
    [...ROWS_OF_LISTS, CACHE_BYTES],
  )
  return dropped + changes
}

/** `counted` has the length of each row that a trim found room for. A poll only replaces such rows, so it needs no trim. */
async function write(db, rows, counted) {
  const gone = rows.filter(({ value }) => value === null)
  const kept = rows
    .filter(({ value }) => value !== null)
    .map((row) => ({ ...row, body: JSON.stringify(row.value) }))
  await inStatements(
    gone.map(({ kind, source, key }) => [kind, source, key]),
    (places, values) =>
      db.runAsync(`DELETE FROM market_cache WHERE (kind, source, key) IN (VALUES ${places})`, values),
  )
  await inStatements(
    kept.map(({ kind, source, key, body }) => [kind, source, key, body]),
    (places, values) => db.runAsync(`INSERT OR REPLACE INTO market_cache VALUES ${places}`, values),
  )

  for (const { id } of gone) counted.delete(id)
  const added = kept.filter(({ id, body }) => body.length > (counted.get(id) ?? 0) * UNTRIMMED_GROWTH)
  for (const { id, body } of added) counted.set(id, body.length)
  const dropped = await trim(db, [...new Set(added.map(({ kind }) => kind))])
  if (dropped > 0) counted.clear()
}

/** The latest replies, for offline use. Keyed by source, so that simulated and real figures never mix. */
export function createMarketCacheStore(database) {
  // Replies can come faster than the disk takes them. They gather here, so that only one write ever waits in
  // the queue, ahead of the user's own edits.
  let batch = null
  const counted = new Map()

  function startBatch() {
    const rows = new Map()
    const close = () => batch?.rows === rows && (batch = null)
    const written = database
      .transaction((db) => {
        close()
        return write(db, [...rows.values()], counted)
      })
      .finally(close)
    return { rows, written }
  }

  return {
    /** `entries` maps each key to its value, or to null to drop it. */
    save(kind, source, entries) {
      batch ??= startBatch()
      for (const [key, value] of Object.entries(entries)) {
        const id = `${kind} ${source} ${key}`
        batch.rows.set(id, { id, kind, source, key, value })
      }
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
