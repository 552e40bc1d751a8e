export const addMergeBases = (db) =>
  db.execAsync(`
    ALTER TABLE records ADD COLUMN base TEXT;
    ALTER TABLE records ADD COLUMN sent TEXT`)
