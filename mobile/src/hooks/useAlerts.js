import { feedNow } from '@/src/api/feed'
import { usePlan } from '@/src/context/PlanContext'
import { obstacles } from '@/src/services/alerts/alerts'
import { alertStatus, isWaiting } from '@/src/services/alerts/alertWords'
import { useRecords } from './useRecords'
import { useStore } from './useStore'

/**
 * The account's `alerts`, each with its `status`, and undefined until they and the plan are known. Among them, those
 * still `waiting` for their price, and the triggered ones that are `unseen` on this device.
 */
export function useAlerts() {
  const { ready, reason } = usePlan()
  const { records, error } = useRecords('alerts')
  const obstacleOf = useStore(obstacles)
  const withStatus = (alert) => ({
    ...alert,
    status: alertStatus(alert, {
      withoutPlan: reason,
      obstacle: obstacleOf[alert.id],
      now: feedNow(alert.source),
    }),
  })
  const alerts = ready ? records?.map(withStatus) : undefined
  return {
    alerts,
    waiting: alerts?.filter(isWaiting) ?? [],
    unseen: alerts?.filter(({ state, notice }) => state === 'triggered' && notice !== 'seen') ?? [],
    error,
  }
}
