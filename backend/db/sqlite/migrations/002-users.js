import { randomUUID } from 'node:crypto'

export function createUserTables(db) {
  db.exec(`
    CREATE TABLE epoch (value TEXT NOT NULL);
    CREATE TABLE users (
      id TEXT PRIMARY KEY,
      email TEXT UNIQUE,
      password_hash TEXT,
      counter INTEGER NOT NULL DEFAULT 0
    );
    CREATE TABLE sessions (
      token_hash TEXT PRIMARY KEY,
      user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
      expires_at INTEGER NOT NULL
    );
    CREATE INDEX sessions_by_user ON sessions (user_id);
    CREATE INDEX sessions_by_expiry ON sessions (expires_at);
    CREATE TABLE attempts (key TEXT PRIMARY KEY, count INTEGER NOT NULL, reset_at INTEGER NOT NULL);
    CREATE INDEX attempts_by_reset ON attempts (reset_at);
    CREATE TABLE receipts (
      store TEXT NOT NULL,
      transaction_id TEXT NOT NULL,
      user_id TEXT REFERENCES users ON DELETE SET NULL,
      starts_at INTEGER NOT NULL,
      expires_at INTEGER NOT NULL,
      PRIMARY KEY (store, transaction_id)
    );
    CREATE INDEX receipts_by_user ON receipts (user_id);
    CREATE TABLE user_records (
      user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
      kind TEXT NOT NULL,
      id TEXT NOT NULL,
      counter INTEGER NOT NULL,
      takes_slot INTEGER NOT NULL,
      amended TEXT NOT NULL,
      body TEXT NOT NULL,
      PRIMARY KEY (user_id, kind, id)
    );
    CREATE UNIQUE INDEX user_records_by_counter ON user_records (user_id, counter);
    CREATE INDEX user_records_in_slots ON user_records (user_id, kind) WHERE takes_slot`)
  db.prepare('INSERT INTO epoch VALUES (?)').run(randomUUID())
}
