import {
  countsAfter,
  firstCrossing,
  isExpired,
  isLongExpired,
  isSameSeries,
  isSetOn,
  parseContractSymbol,
} from '../../shared/index.js'
import { mapInSlices } from '../timeSlices.js'

/** Where the last check ended, unless older prices have arrived since, or the feed's clock has been put back. */
function resumeFrom({ checkedTo, backfillMark = null }, markNow, now) {
  return checkedTo && backfillMark === markNow && Date.parse(checkedTo) <= now ? checkedTo : null
}

function statusOf(contract, listing, now, hasPrices) {
  const pricedTo = listing ? Date.parse(listing.pricedAt) : -Infinity
  if (isLongExpired(contract, now) || isExpired(contract, Math.min(pricedTo, now))) return 'expired'
  return hasPrices || listing?.series.some((series) => isSameSeries(series, contract))
    ? 'watching'
    : 'unlisted'
}

/** `clock` is the wall clock that plans run on. A feed's clock may differ from it. */
export function createAlertService({ feeds, poller, clock }) {
  async function checkOne(alert, planStartedAt) {
    const { id, contractSymbol } = alert
    const feed = feeds.find(({ source }) => isSetOn(alert, source))
    if (!feed) return null
    const contract = parseContractSymbol(contractSymbol)
    const symbol = await feed.ownerOf(contract)
    if (feed.source === 'real') poller?.want(symbol, 'alert')
    // Files that are not read yet may hold a crossing, which `checkedTo` must not pass.
    if (!(await feed.ready())) return { id, status: 'reading', crossing: null, checkedTo: null }

    // These come before the history, so that a snapshot that arrives in between is not taken as checked.
    const now = feed.now()
    const listing = await feed.listing(symbol)
    const backfillMark = (await feed.backfillMark?.(symbol)) ?? null

    // On a delayed feed, an alert set just after buying is about prices from before the plan began.
    const paidFrom = now - (clock() - Date.parse(planStartedAt))
    const start = Date.parse(alert.createdAt) >= paidFrom ? countsAfter(alert) : paidFrom
    const resumed = resumeFrom(alert, backfillMark, now)
    const since = resumed ? Math.max(start, Date.parse(resumed)) : start
    const points = await feed.contractHistory(contractSymbol, since, { [alert.condition]: alert.price })
    return {
      id,
      status: statusOf(contract, listing, now, points.length > 0),
      crossing: firstCrossing(alert, points),
      checkedTo: points.at(-1)?.time ?? resumed,
      backfillMark,
    }
  }

  /**
   * Looks through each alert's price history, on the feed that it was set on, for its first crossing under the
   * plan. `checkedTo` and `backfillMark` go back with the next check, which then reads only what is new.
   */
  async function check({ alerts }, { planStartedAt }) {
    const results = await mapInSlices(alerts, (alert) => checkOne(alert, planStartedAt))
    return { source: feeds[0].source, results: results.filter(Boolean) }
  }

  return { check }
}
