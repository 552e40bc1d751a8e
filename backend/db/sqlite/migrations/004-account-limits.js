export function addAccountLimits(db) {
  db.exec(`
    CREATE TABLE deleted_users (id TEXT PRIMARY KEY) WITHOUT ROWID;
    ALTER TABLE users ADD COLUMN note_count INTEGER NOT NULL DEFAULT 0;
    ALTER TABLE users ADD COLUMN record_bytes INTEGER NOT NULL DEFAULT 0;
    UPDATE users SET (note_count, record_bytes) = (
      SELECT count(*) FILTER (WHERE kind = 'notes' AND NOT body ->> 'deleted'),
             coalesce(sum(octet_length(body) + 56 * json_array_length(amended)), 0)
      FROM user_records WHERE user_id = users.id
    );
    -- Nobody can become a guest again whose token is gone.
    DELETE FROM users WHERE email IS NULL AND id NOT IN (SELECT user_id FROM sessions)`)
}
