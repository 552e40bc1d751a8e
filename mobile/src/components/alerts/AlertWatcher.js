import { useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import { useEffect, useState } from 'react'
import { POLL_MS } from '@/src/api/market'
import { useLock } from '@/src/context/LockContext'
import { usePlan } from '@/src/context/PlanContext'
import { useRecords } from '@/src/hooks/useRecords'
import { AlertNotifier } from '@/src/services/alerts/AlertNotifier'
import { announceTriggers, checkAlerts, markSeen, takeForBanner } from '@/src/services/alerts/alerts'
import { triggerNotice } from '@/src/services/alerts/alertWords'
import { setBackgroundCheck } from '@/src/services/alerts/backgroundCheck'
import { closeSheets, showToast } from '@/src/services/toast'
import { openAlertContract } from './AlertRow'

// Long enough for an unlock to lead home first, and for alerts that fire together to share one banner.
const SETTLE_MS = 150

// A trigger that cannot be noted as told stays marked as new, and the screen reports the storage fault by itself.
const ignoreFault = () => {}

function openTrigger(alert) {
  markSeen([alert])
  closeSheets()
  openAlertContract(alert)
}
const openLast = (alerts) => openTrigger(alerts.at(-1))

function showBanner(alerts) {
  if (alerts.length === 0) return
  const { title, body } = triggerNotice(alerts[0])
  const banner =
    alerts.length === 1
      ? { title, message: body, onPress: () => openTrigger(alerts[0]) }
      : {
          title: `${alerts.length} alerts triggered`,
          message: 'Tap to see them.',
          onPress: () => router.navigate('/alerts'),
        }
  showToast({ ...banner, seconds: 10 })
}
const showDueBanner = () => takeForBanner().then(showBanner, ignoreFault)

// At launch too: the background task may have found a trigger, and its notification may have been refused.
function onLaunchAndTrigger(listener) {
  listener()
  return AlertNotifier.onTrigger(listener)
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

  // Sync brings the triggers that another device found first.
  useEffect(() => {
    if (records?.some(({ state, notice }) => state === 'triggered' && !notice))
      announceTriggers().catch(ignoreFault)
  }, [records])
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
  // In this order, an alert whose notification was tapped is seen before it is due a banner.
  useWhenOpen(AlertNotifier.onOpen, openLast)
  useWhenOpen(onLaunchAndTrigger, showDueBanner)
  return null
}
