import { usePlan } from '@/src/context/PlanContext'
import { useRecords } from './useRecords'

/**
 * The account's `alerts`, undefined until they and the plan are known, and the `active` ones among them.
 * Without the plan, an active one is `paused`.
 */
export function useAlerts() {
  const { ready, advanced } = usePlan()
  const { records, error } = useRecords('alerts')
  const withPause = (alert) => (alert.state === 'active' ? { ...alert, paused: !advanced } : alert)
  const alerts = ready ? records?.map(withPause) : undefined
  return { alerts, active: alerts?.filter(({ state }) => state === 'active') ?? [], error }
}
