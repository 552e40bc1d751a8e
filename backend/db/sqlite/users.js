import { createAccountStore, createAttemptStore, createReceiptStore } from './accounts.js'
import { createBackups } from './backups.js'
import { createRecordStore } from './records.js'

export const createUserStores = (db) => ({
  accounts: createAccountStore(db),
  attempts: createAttemptStore(db),
  receipts: createReceiptStore(db),
  records: createRecordStore(db),
  backups: createBackups(db),
})
