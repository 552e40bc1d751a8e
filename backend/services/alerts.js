import { firstCrossing, isSetOn } from '../../shared/index.js'
import { mapInSlices } from '../timeSlices.js'

/** `clock` is the wall clock that plans run on. A feed's clock may differ from it. */
export function createAlertService({ feeds, poller, clock }) {
  async function checkOne(alert, planStartedAt) {
    const feed = feeds.find(({ source }) => isSetOn(alert, source))
    if (feed?.source === 'real') poller?.wantAlert(alert)
    // Files that are not read yet may hold a crossing, which `checkedTo` must not pass.
    if (!(await feed?.ready())) return null
    const paidFrom = feed.now() - (clock() - Date.parse(planStartedAt))
    const since = Math.max(paidFrom, Date.parse(alert.checkedTo ?? alert.createdAt))
    const points = await feed.contractHistory(alert.contractSymbol, since, { [alert.condition]: alert.price })
    const checkedTo = points.at(-1)?.time ?? alert.checkedTo
    return { id: alert.id, crossing: firstCrossing(alert, points), checkedTo }
  }

  /**
   * Looks through each alert's price history, on the feed that it was set on, for its first crossing since the
   * plan began. `checkedTo` goes back with the next check, which then reads only what is new.
   */
  async function check({ alerts }, { planStartedAt }) {
    const results = await mapInSlices(alerts, (alert) => checkOne(alert, planStartedAt))
    return { source: feeds[0].source, results: results.filter(Boolean) }
  }

  return { check }
}
