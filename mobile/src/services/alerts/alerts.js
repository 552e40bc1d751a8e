import { findCrossings } from '@/src/api/advanced'
import { feedNow } from '@/src/api/feed'
import {
  alertMarks,
  forCurrentAccount,
  listRecords,
  saveRecord,
  saveRecords,
  sync,
} from '@/src/services/device'
import { AlertNotifier } from './AlertNotifier'
import { createAlertCheck } from './createAlertCheck'

const advance = forCurrentAccount(alertMarks.advance)

/** Ends an alert, unless it has ended meanwhile. */
const settle = (id, changes) =>
  saveRecord('alerts', { id, ...changes }).catch((error) => {
    if (error.field !== 'state') throw error
  })

/** `chain` is the snapshot on screen. The phone's clock stands in only when the feed has not answered since launch. */
export const setAlert = ({ contractSymbol, condition, price }, chain) =>
  saveRecord('alerts', {
    contractSymbol,
    condition,
    price,
    source: chain.source,
    pricesAfter: chain.time,
    createdAt: new Date(feedNow(chain.source) ?? Date.now()).toISOString(),
  })

export const cancelAlert = (id) => settle(id, { state: 'cancelled' })

export const clearAlerts = (alerts) =>
  saveRecords(
    'alerts',
    alerts.map(({ id }) => ({ id, deleted: true })),
  )

/** Raises a notification for each trigger that has had none on this device, whichever device found it. */
export async function announceTriggers() {
  for (const alert of await advance(null, 'notified')) await AlertNotifier.schedule(alert)
}

/** The triggered alerts that are due a banner. Each is given once. */
export const takeForBanner = () => advance('notified', 'shown')

// If this fails, the alerts only stay marked.
export const markSeen = (alerts) =>
  forCurrentAccount(alertMarks.markSeen)(alerts.map(({ id }) => id)).catch(() => {})

export const { check: checkAlerts, obstacles } = createAlertCheck({
  listAlerts: () => listRecords('alerts'),
  findCrossings,
  progress: {
    read: forCurrentAccount(alertMarks.readChecked),
    write: forCurrentAccount(alertMarks.writeChecked),
  },
  settle,
  sync,
  announce: announceTriggers,
})
