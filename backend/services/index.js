import { createAccountService } from './accounts/index.js'
import { createAlertService } from './alerts.js'
import { createBillingService } from './billing/index.js'
import { createHistoryService } from './history.js'
import { createMarketService } from './market.js'
import { createScanService } from './scans.js'
import { createSyncService } from './sync/index.js'

/** The services that a server has one of. `clock` is the wall clock that accounts use; each feed has its own. */
export const createServices = ({ feeds, poller, store, settings, clock = Date.now }) => ({
  accounts: createAccountService({ store, clock, hashCost: settings.hashCost }),
  billing: createBillingService({ store, settings, clock }),
  sync: createSyncService({ store, clock }),
  alerts: createAlertService({ feeds, poller, clock }),
})

/** Each feed has its own set of these, so nothing that they cache can reach the other. */
export const createMarketServices = (feed) => ({
  market: createMarketService({ feed }),
  scans: createScanService({ feed }),
  history: createHistoryService({ feed }),
})
