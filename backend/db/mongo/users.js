import { createAccountStore, createAttemptStore, createReceiptStore } from './accounts.js'
import { createBackups } from './backups.js'
import { createRecordStore } from './records.js'

export const createUserStores = (connection) => ({
  accounts: createAccountStore(connection),
  attempts: createAttemptStore(connection),
  receipts: createReceiptStore(connection),
  records: createRecordStore(connection),
  backups: createBackups(connection),
})
