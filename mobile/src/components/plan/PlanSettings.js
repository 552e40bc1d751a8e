import { router } from 'expo-router'
import { Card } from '@/src/components/common/Card'
import { Row } from '@/src/components/common/Row'
import { usePlan } from '@/src/context/PlanContext'
import { useRecords } from '@/src/hooks/records'
import { formatCount } from '@/src/utils/format'
import { formatLocalTime } from '@/src/utils/formatDates'

function PlanRow() {
  const { ready, advanced, expiresAt, unconfirmed } = usePlan()
  if (!ready) return <Row label="Checking your plan" />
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
  const { advanced } = usePlan()
  const { records = [] } = useRecords('alerts')
  const waiting = records.filter(({ state }) => state === 'active').length
  return (
    <Card title="Plan">
      <PlanRow />
      <Row
        label="Alerts"
        detail={
          waiting > 0 ? formatCount(waiting, advanced ? 'active alert' : 'paused alert') : 'None active'
        }
        onPress={() => router.push('/alerts')}
      />
    </Card>
  )
}
