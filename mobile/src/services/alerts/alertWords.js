import { counted, isLongExpired, parseContractSymbol } from '@ovc/shared'
import { formatDatedContract, formatExactPrice } from '@/src/utils/formatContract'
import { formatMarketTime } from '@/src/utils/formatDates'

const PAUSES = {
  free: 'Alerts need the Advanced plan.',
  expired: 'Your plan has ended.',
  signInEnded: 'Your sign-in has ended.',
  unchecked: 'Your plan could not be checked.',
  clockTurnedBack: 'Your plan could not be checked.',
}
const EXPIRED = { name: 'expired', why: 'The contract has expired.' }

/** Above 2.00 */
export const formatCondition = ({ condition, price }) =>
  `${condition === 'above' ? 'Above' : 'Below'} ${formatExactPrice(price)}`

// Another program that syncs alerts may give neither the price nor the time.
const formatReached = ({ reachedPrice, triggeredAt }) =>
  [reachedPrice && formatExactPrice(reachedPrice), triggeredAt && `on ${formatMarketTime(triggeredAt)}`]
    .filter(Boolean)
    .join(' ')

/**
 * `{ name, why }`. The name is 'active' only if the alert can fire; else 'triggered', 'cancelled', 'expired',
 * 'paused' or 'unchecked'. `withoutPlan` is the plan's `reason`, and `now` the time on the alert's feed, if known.
 */
export function alertStatus(alert, { withoutPlan, obstacle, now }) {
  if (alert.state === 'triggered') return { name: 'triggered', why: `Reached ${formatReached(alert)}`.trim() }
  if (alert.state === 'cancelled') return alert.expiredAt ? EXPIRED : { name: 'cancelled' }
  if (!withoutPlan && !obstacle) return { name: 'active' }
  if (now && isLongExpired(parseContractSymbol(alert.contractSymbol), now)) return EXPIRED
  return withoutPlan ? { name: 'paused', why: PAUSES[withoutPlan] } : { name: 'unchecked', why: obstacle }
}

const COUNTED_AS = { active: 'alert', paused: 'paused alert', unchecked: 'unchecked alert' }

export const isWaiting = ({ status }) => status.name in COUNTED_AS

/** "2 alerts" or "2 alerts and 1 unchecked alert", for alerts that are waiting. */
export const formatAlertCount = (alerts) =>
  Object.entries(COUNTED_AS)
    .map(([name, noun]) => [alerts.filter(({ status }) => status.name === name).length, noun])
    .filter(([count]) => count > 0)
    .map(([count, noun]) => counted(count, noun))
    .join(' and ')

/** The words of a triggered alert, for its notification and its banner. */
export function triggerNotice(alert) {
  const contract = formatDatedContract(parseContractSymbol(alert.contractSymbol))
  return {
    title: alert.source === 'simulated' ? `Simulated: ${contract}` : contract,
    body: `${formatCondition(alert)}: reached ${formatReached(alert)}`.trim(),
  }
}
