import { isSetOn } from '@ovc/shared'
import { usePlan } from '@/src/context/PlanContext'
import { useFeedSource } from './feedStatus'
import { useRecords } from './records'

function pauseOf(alert, { advanced, source }) {
  if (source && !isSetOn(alert, source)) return 'feed'
  return advanced ? null : 'plan'
}

/**
 * The account's `alerts`, undefined until they and the plan are known, and the `active` ones among them.
 * An active one that cannot fire has `pausedBy`: 'plan', or 'feed' if it was set on the other feed.
 */
export function useAlerts() {
  const { ready, advanced } = usePlan()
  const source = useFeedSource()
  const { records, error } = useRecords('alerts')
  const withPause = (alert) =>
    alert.state === 'active' ? { ...alert, pausedBy: pauseOf(alert, { advanced, source }) } : alert
  const alerts = ready ? records?.map(withPause) : undefined
  return { alerts, active: alerts?.filter(({ state }) => state === 'active') ?? [], error }
}
