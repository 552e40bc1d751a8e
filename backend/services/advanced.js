import { createAlertService } from './alerts.js'
import { createHistoryService } from './history.js'
import { createScanService } from './scans.js'

export const createAdvancedServices = ({ feed, clock }) => ({
  scans: createScanService({ feed }),
  history: createHistoryService({ feed }),
  alerts: createAlertService({ feed, clock }),
})
