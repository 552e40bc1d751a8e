import { router } from 'expo-router'
import { useState } from 'react'
import { Button } from '@/src/components/common/Button'
import { Row } from '@/src/components/common/Row'
import { usePlan } from '@/src/context/PlanContext'
import { useAlerts } from '@/src/hooks/useAlerts'
import { formatAlertCount, formatCondition } from '@/src/services/alerts/alertWords'
import { AlertEditor } from './AlertEditor'

/** Opens the alert editor, or the paywall on the free plan. `price` is the contract's price now, if it has one. */
export function SetAlertButton({ contractSymbol, price }) {
  const { ready, advanced } = usePlan()
  const { active } = useAlerts()
  const [editing, setEditing] = useState(false)
  const own = active.filter((alert) => alert.contractSymbol === contractSymbol)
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
          detail={own.map(formatCondition).join(' · ')}
          onPress={() => router.push('/alerts')}
        />
      )}
      {editing && (
        <AlertEditor contractSymbol={contractSymbol} priceNow={price} onClose={() => setEditing(false)} />
      )}
    </>
  )
}
