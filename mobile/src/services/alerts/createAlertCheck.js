import { LIMITS } from '@ovc/shared'

/**
 * Gives `check()`, which triggers and announces each active alert whose price has been reached. Calls that overlap
 * share one check. `settle(id, changes)` resolves to the changed alert, or to null if it was no longer active.
 */
export function createAlertCheck({ listAlerts, findCrossings, settle, sync, notifier }) {
  // Kept only in memory, so each launch reads an alert's whole history once.
  const checkedTo = new Map()
  let running = null

  const toQuestion = ({ id, contractSymbol, condition, price, source, createdAt, updatedAt }) => ({
    id,
    contractSymbol,
    condition,
    price,
    source,
    createdAt: createdAt ?? updatedAt,
    checkedTo: checkedTo.get(id),
  })

  // Stored first, so that it is announced once at most. If storing fails, the next check finds the crossing again.
  async function trigger(id, crossing) {
    const alert = await settle(id, { state: 'triggered', triggeredAt: crossing.time })
    if (alert) await notifier.schedule({ ...alert, reachedPrice: crossing.price })
  }

  async function run() {
    const active = (await listAlerts()).filter(({ state }) => state === 'active')
    const crossed = []
    // Merging two devices' alerts can leave more than the limit on one of them.
    while (active.length > 0) {
      for (const result of await findCrossings(active.splice(0, LIMITS.activeAlerts).map(toQuestion))) {
        if (result.crossing) crossed.push(result)
        else checkedTo.set(result.id, result.checkedTo)
      }
    }
    if (crossed.length === 0) return

    // Before, to hear of an alert that another device has ended. After, so that no other device fires these.
    await sync()
    for (const { id, crossing } of crossed) await trigger(id, crossing)
    await sync()
  }

  return () => (running ??= run().finally(() => (running = null)))
}
