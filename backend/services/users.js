import { createAccountService } from './accounts/index.js'
import { createBillingService } from './billing/index.js'
import { createSyncService } from './sync/index.js'

export const createUserServices = ({ store, settings, clock }) => ({
  accounts: createAccountService({ store, clock }),
  billing: createBillingService({ store, settings, clock }),
  sync: createSyncService({ store, clock }),
})
