import { LIMITS, parseContractSymbol, settlementTime } from '@ovc/shared'
import { createStore } from '@/src/utils/createStore'

const OBSTACLES = {
  reading: 'The server is still reading its files.',
  unlisted: 'The feed has no chain for this contract.',
  unanswered: 'This server does not have that feed.',
}

const toQuestion = ({ id, contractSymbol, condition, price, source, pricesAfter, ...alert }, checked) => ({
  id,
  contractSymbol,
  condition,
  price,
  source,
  pricesAfter,
  createdAt: alert.createdAt ?? alert.updatedAt,
  ...checked,
})

const isEnd = ({ crossing, status }) => Boolean(crossing) || status === 'expired'

function endingOf({ contractSymbol }, { crossing }) {
  if (crossing) return { state: 'triggered', triggeredAt: crossing.time, reachedPrice: crossing.price }
  const expiredAt = new Date(settlementTime(parseContractSymbol(contractSymbol))).toISOString()
  return { state: 'cancelled', expiredAt }
}

/**
 * `check()` ends each active alert whose price has been reached or whose contract has expired, and announces the
 * triggers. Calls that overlap share one check. `obstacles` is a store of why an alert was not checked, by id.
 */
export function createAlertCheck({ listAlerts, findCrossings, progress, settle, sync, announce }) {
  const obstacles = createStore({})
  let running = null

  const listActive = async () => (await listAlerts()).filter(({ state }) => state === 'active')

  function report(alerts, obstacleOf) {
    const next = Object.fromEntries(alerts.map(({ id }) => [id, obstacleOf(id)]).filter(([, why]) => why))
    if (JSON.stringify(next) !== JSON.stringify(obstacles.get())) obstacles.set(next)
  }

  async function ask(alerts) {
    const checked = await progress.read()
    const questions = alerts.map((alert) => toQuestion(alert, checked[alert.id]))
    const results = []
    // Merging two devices' alerts can leave more than the limit on one of them.
    while (questions.length > 0)
      results.push(...(await findCrossings(questions.splice(0, LIMITS.activeAlerts))))

    // Progress never passes a crossing, so one that fails to be stored is found again.
    const passed = results
      .filter((result) => result.checkedTo && !isEnd(result))
      .map(({ id, checkedTo, backfillMark }) => [id, { checkedTo, backfillMark }])
    // Without it, the next check only reads more.
    await progress.write(Object.fromEntries(passed)).catch(() => {})
    return new Map(results.map((result) => [result.id, result]))
  }

  async function end(results) {
    // Before, to hear of an alert that another device has ended. After, to tell the other devices.
    await sync()
    for (const alert of await listActive()) {
      const result = results.get(alert.id)
      if (result && isEnd(result)) await settle(alert.id, endingOf(alert, result))
    }
    await announce()
    await sync()
  }

  async function run() {
    const active = await listActive()
    try {
      const results = await ask(active)
      if ([...results.values()].some(isEnd)) await end(results)
      report(active, (id) => OBSTACLES[results.has(id) ? results.get(id).status : 'unanswered'])
    } catch (error) {
      report(active, () => error.message)
      throw error
    }
  }

  return { obstacles, check: () => (running ??= run().finally(() => (running = null))) }
}
