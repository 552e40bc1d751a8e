import { parseContractSymbol } from '@ovc/shared'
import { formatDatedContract, formatExactPrice } from '@/src/utils/formatContract'
import { formatMarketTime } from '@/src/utils/formatDates'

/** Above 2.00 */
export const formatCondition = ({ condition, price }) =>
  `${condition === 'above' ? 'Above' : 'Below'} ${formatExactPrice(price)}`

/** The words of a triggered alert, for its notification and its banner. */
export function triggerNotice(alert) {
  const contract = formatDatedContract(parseContractSymbol(alert.contractSymbol))
  const reached = `reached ${formatExactPrice(alert.reachedPrice)} on ${formatMarketTime(alert.triggeredAt)}`
  return {
    title: alert.source === 'simulated' ? `Simulated: ${contract}` : contract,
    body: `${formatCondition(alert)}: ${reached}`,
  }
}
