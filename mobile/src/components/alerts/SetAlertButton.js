import { router } from 'expo-router'
import { useState } from 'react'
import { Button } from '@/src/components/common/Button'
import { Row } from '@/src/components/common/Row'
import { usePlan } from '@/src/context/PlanContext'
import { useRecords } from '@/src/hooks/records'
import { formatCondition } from '@/src/services/alerts/alertWords'
import { formatCount } from '@/src/utils/format'
import { AlertEditor } from './AlertEditor'

/** Opens the alert editor, or the paywall on the free plan. `price` is the contract's price now, if it has one. */
export function SetAlertButton({ contractSymbol, price }) {
  const { ready, advanced } = usePlan()
  const { records = [] } = useRecords('alerts')
  const [editing, setEditing] = useState(false)
  const own = records.filter((alert) => alert.contractSymbol === contractSymbol && alert.state === 'active')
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
          label={`${formatCount(own.length, advanced ? 'alert' : 'paused alert')} on this contract`}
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
