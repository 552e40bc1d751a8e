import { firstCrossing, isSetOn } from '../../shared/index.js'
import { mapInSlices } from '../timeSlices.js'

/** `clock` is the wall clock that plans run on. The feed's clock may differ from it. */
export function createAlertService({ feed, clock }) {
  /**
   * Looks through each alert's price history for its first crossing since the plan began. `checkedTo` goes back
   * with the next check, which then reads only what is new.
   */
  async function check({ alerts }, { planStartedAt }) {
    const { source } = feed
    const paidFrom = feed.now() - (clock() - Date.parse(planStartedAt))

    const onThisFeed = alerts.filter((alert) => isSetOn(alert, source))
    const results = await mapInSlices(onThisFeed, async (alert) => {
      const since = Math.max(paidFrom, Date.parse(alert.checkedTo ?? alert.createdAt))
      const points = await feed.contractHistory(alert.contractSymbol, since)
      const checkedTo = points.at(-1)?.time ?? alert.checkedTo
      return { id: alert.id, crossing: firstCrossing(alert, points), checkedTo }
    })
    return { source, results }
  }

  return { check }
}
