// The sync queue is the rows whose state is not 'synced', so a record and its queue entry are one write.
export const createRecordTables = (db) =>
  db.execAsync(`
    CREATE TABLE records (
      account TEXT NOT NULL,
      kind TEXT NOT NULL,
      id TEXT NOT NULL,
      body TEXT NOT NULL,
      deleted INTEGER NOT NULL,
      state TEXT NOT NULL CHECK (state IN ('synced', 'queued', 'held', 'refused')),
      message TEXT,
      UNIQUE (account, kind, id)
    );
    CREATE INDEX records_by_state ON records (account, state);
    CREATE TABLE sync_cursors (account TEXT PRIMARY KEY, cursor TEXT NOT NULL, synced_at INTEGER);
    CREATE TABLE device_values (name TEXT PRIMARY KEY, value TEXT NOT NULL)`)
