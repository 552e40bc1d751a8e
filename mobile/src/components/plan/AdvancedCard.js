import { router } from 'expo-router'
import { Badge } from '@/src/components/common/Badge'
import { Button } from '@/src/components/common/Button'
import { Card } from '@/src/components/common/Card'
import { LoadingState } from '@/src/components/common/StateViews'
import { Text } from '@/src/components/common/Text'
import { usePlan } from '@/src/context/PlanContext'
import { usePlanLapse } from './usePlanLapse'

const SEE_PLAN = {
  icon: 'lock-closed-outline',
  label: 'See Advanced',
  onPress: () => router.push('/paywall'),
}

/** A card whose children are mounted only for subscribers. Others get its `description` and a way to the paywall. */
export function AdvancedCard({ title, description, children }) {
  const { ready, advanced } = usePlan()
  const lapse = usePlanLapse()
  if (!ready || advanced) return <Card title={title}>{ready ? children : <LoadingState />}</Card>
  return (
    <Card title={title} aside={<Badge label="Advanced" />}>
      <Text variant="cell" tone="muted">
        {lapse?.message ?? description}
      </Text>
      <Button kind="secondary" {...(lapse?.action ?? SEE_PLAN)} />
    </Card>
  )
}
