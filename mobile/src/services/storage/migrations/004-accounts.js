// Records were filed under an email. They stay so, with the email as their id, until their user's id is known.
export const addAccounts = (db) =>
  db.execAsync(`
    CREATE TABLE accounts (id TEXT PRIMARY KEY, email TEXT NOT NULL, heir TEXT);
    INSERT INTO accounts (id, email)
      SELECT account, account FROM records WHERE account != '' UNION SELECT account, account FROM sync_cursors`)
