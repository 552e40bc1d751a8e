import { router } from 'expo-router'
import { Card } from '@/src/components/common/Card'
import { Row } from '@/src/components/common/Row'
import { usePlan } from '@/src/context/PlanContext'
import { useAlerts } from '@/src/hooks/useAlerts'
import { formatAlertCount } from '@/src/services/alerts/alertWords'
import { formatLocalTime } from '@/src/utils/formatDates'
import { usePlanLapse } from './usePlanLapse'

function PlanRow() {
  const { ready, advanced, expiresAt, unconfirmed } = usePlan()
  const lapse = usePlanLapse()
  if (!ready) return <Row label="Checking your plan" />
  if (lapse)
    return <Row label="Plan not confirmed" detail={lapse.message} onPress={() => router.push('/paywall')} />
  if (!advanced) {
    return (
      <Row
        label="Free plan"
        detail="Advanced adds scanners, option charts and alerts"
        onPress={() => router.push('/paywall')}
      />
    )
  }
  const detail = unconfirmed
    ? 'The server could not confirm it. It holds for 24 hours from the last check.'
    : `Until ${formatLocalTime(expiresAt)}`
  return <Row label="Advanced plan" detail={detail} />
}

export function PlanSettings() {
  const { waiting, unseen } = useAlerts()
  return (
    <Card title="Plan">
      <PlanRow />
      <Row
        label="Alerts"
        detail={waiting.length > 0 ? formatAlertCount(waiting) : 'None active'}
        value={unseen.length > 0 ? `${unseen.length} triggered` : undefined}
        tone="call"
        onPress={() => router.push('/alerts')}
      />
    </Card>
  )
}
