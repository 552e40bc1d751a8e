// Alerts that had fired by now were announced by the version that fired them.
export const addAlertMarks = (db) =>
  db.execAsync(`
    ALTER TABLE records ADD COLUMN checked TEXT;
    ALTER TABLE records ADD COLUMN notice TEXT CHECK (notice IN ('notified', 'shown', 'seen'));
    UPDATE records SET notice = 'seen' WHERE kind = 'alerts' AND body ->> 'state' = 'triggered'`)
