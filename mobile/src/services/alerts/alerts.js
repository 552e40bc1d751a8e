import { findCrossings } from '@/src/api/advanced'
import { feedNow, feedSource } from '@/src/api/feed'
import { listRecords, saveRecord, sync } from '@/src/services/device'
import { AlertNotifier } from './AlertNotifier'
import { createAlertCheck } from './createAlertCheck'

const listAlerts = () => listRecords('alerts')

/** Ends an alert that is still active, and resolves to it; else to null. */
const settle = (id, changes) =>
  saveRecord('alerts', { id, ...changes }).catch((error) => {
    if (error.field !== 'state') throw error
    return null
  })

/** Stamped with the feed's time. The phone's own stands in only when the server has not answered since launch. */
export const setAlert = ({ contractSymbol, condition, price }) =>
  saveRecord('alerts', {
    contractSymbol,
    condition,
    price,
    source: feedSource(),
    createdAt: new Date(feedNow() ?? Date.now()).toISOString(),
  })

export const cancelAlert = (id) => settle(id, { state: 'cancelled' })

export const checkAlerts = createAlertCheck({
  listAlerts,
  findCrossings,
  settle,
  sync,
  notifier: AlertNotifier,
})
