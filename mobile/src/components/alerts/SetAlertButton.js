import { isExpired } from '@ovc/shared'
import { router } from 'expo-router'
import { useState } from 'react'
import { feedNow } from '@/src/api/feed'
import { Button } from '@/src/components/common/Button'
import { FEED_NAMES } from '@/src/components/common/FeedLine'
import { Row } from '@/src/components/common/Row'
import { Text } from '@/src/components/common/Text'
import { usePlan } from '@/src/context/PlanContext'
import { useAlerts } from '@/src/hooks/useAlerts'
import { formatAlertCount, formatCondition } from '@/src/services/alerts/alertWords'
import { AlertEditor } from './AlertEditor'

/** Opens the alert editor, or the paywall on the free plan. `price` is the contract's in the `chain` on screen. */
export function SetAlertButton({ contractSymbol, price, chain }) {
  const { ready, advanced } = usePlan()
  const { waiting } = useAlerts()
  const [editing, setEditing] = useState(false)
  const own = waiting.filter((alert) => alert.contractSymbol === contractSymbol)
  const describe = ({ source = chain.source, ...alert }) =>
    formatCondition(alert) + (source === chain.source ? '' : ` (${FEED_NAMES[source].toLowerCase()})`)

  // An old file opens as it stood then, but its contracts will never be priced again.
  if (isExpired(chain, feedNow(chain.source) ?? Date.parse(chain.time))) {
    return (
      <Text variant="cell" tone="muted">
        This contract has since expired, so it takes no alerts.
      </Text>
    )
  }
  return (
    <>
      <Button
        label="Set alert"
        icon={advanced ? 'notifications-outline' : 'lock-closed-outline'}
        disabled={!ready}
        onPress={() => (advanced ? setEditing(true) : router.push('/paywall'))}
      />
      {own.length > 0 && (
        <Row
          label={`${formatAlertCount(own)} on this contract`}
          detail={own.map(describe).join(' · ')}
          onPress={() => router.push('/alerts')}
        />
      )}
      {editing && (
        <AlertEditor
          contractSymbol={contractSymbol}
          priceNow={price}
          chain={chain}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  )
}
