import { useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import { useEffect, useState } from 'react'
import { POLL_MS } from '@/src/api/market'
import { useLock } from '@/src/context/LockContext'
import { usePlan } from '@/src/context/PlanContext'
import { useRecords } from '@/src/hooks/useRecords'
import { AlertNotifier } from '@/src/services/alerts/AlertNotifier'
import { checkAlerts } from '@/src/services/alerts/alerts'
import { triggerNotice } from '@/src/services/alerts/alertWords'
import { setBackgroundCheck } from '@/src/services/alerts/backgroundCheck'
import { showToast } from '@/src/services/toast'
import { contractLink } from '@/src/utils/links'

// Long enough for an unlock to lead home first, and for alerts that fire together to share one banner.
const SETTLE_MS = 150

const openContract = (contractSymbol) => router.push(contractLink(contractSymbol))
const openLast = (contractSymbols) => openContract(contractSymbols.at(-1))

function showBanner(alerts) {
  const { title, body } = triggerNotice(alerts.at(-1))
  const banner =
    alerts.length === 1
      ? { title, message: body, onPress: () => openContract(alerts[0].contractSymbol) }
      : {
          title: `${alerts.length} alerts triggered`,
          message: 'Tap to see them.',
          onPress: () => router.push('/alerts'),
        }
  showToast({ ...banner, seconds: 10 })
}

function useChecks() {
  const { ready, advanced } = usePlan()
  const { records } = useRecords('alerts')
  const known = ready && records !== undefined
  const watching = known && advanced && records.some(({ state }) => state === 'active')

  useQuery({
    queryKey: ['alertCheck'],
    queryFn: () => checkAlerts().then(() => null),
    enabled: watching,
    refetchInterval: POLL_MS,
    refetchIntervalInBackground: true,
    notifyOnChangeProps: [],
  })

  useEffect(() => {
    // Where the system forbids background work, the check on resume still finds every crossing.
    if (known) setBackgroundCheck(watching).catch(() => {})
  }, [known, watching])
}

/** Gathers what `subscribe` reports, and hands it to `handle` once the app is unlocked and in front. */
function useWhenOpen(subscribe, handle) {
  const { status, away } = useLock()
  const [waiting, setWaiting] = useState([])
  useEffect(() => subscribe((event) => setWaiting((earlier) => [...earlier, event])), [subscribe])

  useEffect(() => {
    if (waiting.length === 0 || status !== 'open' || away) return
    const timer = setTimeout(() => {
      setWaiting((all) => all.slice(waiting.length))
      handle(waiting)
    }, SETTLE_MS)
    return () => clearTimeout(timer)
  }, [waiting, status, away, handle])
}

/** Watches the alerts from every screen, the lock screen included. It draws nothing. */
export function AlertWatcher() {
  useChecks()
  useWhenOpen(AlertNotifier.onTrigger, showBanner)
  useWhenOpen(AlertNotifier.onOpen, openLast)
  return null
}
