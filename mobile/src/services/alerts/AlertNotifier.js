import { createStore } from '@/src/utils/createStore'
import { triggerNotice } from './alertWords'
import { askPermission, onTap, present } from './notifications'

const lastTriggered = createStore(null)

/** Tells the user of alerts, through local notifications. Some mobile browsers have none, which counts as a refusal. */
export const AlertNotifier = {
  /** Resolves to whether notifications may be shown. */
  requestPermission: () => askPermission().catch(() => false),

  /** Announces a triggered alert at once. `onTrigger` hears of it even when no notification can be shown. */
  async schedule(alert) {
    const { id, contractSymbol, source } = alert
    lastTriggered.set(alert)
    await present({ ...triggerNotice(alert), data: { id, contractSymbol, source } }).catch(() => {})
  },

  /** Both give a function that stops the listening. `onOpen` is called with a tapped one's `{ id, contractSymbol, source }`. */
  onTrigger: lastTriggered.subscribe,
  onOpen: onTap,
}
