import { counted, LIMITS } from '@ovc/shared'
import { router, useIsFocused } from 'expo-router'
import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/src/components/common/Button'
import { DeleteSheet } from '@/src/components/common/DeleteSheet'
import { LongList } from '@/src/components/common/LongList'
import { Notice } from '@/src/components/common/Notice'
import { Screen } from '@/src/components/common/Screen'
import { EmptyState, PendingState } from '@/src/components/common/StateViews'
import { Text } from '@/src/components/common/Text'
import { usePlanLapse } from '@/src/components/plan/usePlanLapse'
import { SPACE } from '@/src/config/theme'
import { useLock } from '@/src/context/LockContext'
import { usePlan } from '@/src/context/PlanContext'
import { useAlerts } from '@/src/hooks/useAlerts'
import { clearAlerts, markSeen } from '@/src/services/alerts/alerts'
import { isWaiting } from '@/src/services/alerts/alertWords'
import { AlertRow } from './AlertRow'

/** Marks triggers as seen once they have been announced, and gives the ids of those that are new on this visit. */
function useNewTriggers(unseen) {
  const { away } = useLock()
  const isInView = useIsFocused() && !away
  const [ids, setIds] = useState([])
  const arrivals = unseen.map(({ id }) => id).filter((id) => !ids.includes(id))
  if (arrivals.length > 0) setIds([...ids, ...arrivals])

  useEffect(() => {
    const announced = unseen.filter(({ notice }) => notice === 'shown')
    if (isInView && announced.length > 0) markSeen(announced)
  })
  return ids
}

function Footer({ waiting, finished }) {
  const [clearing, setClearing] = useState(null)
  return (
    <View style={styles.footer}>
      <Text variant="caption" tone="muted">
        {`${waiting.length} of ${LIMITS.activeAlerts} alerts in use`}
      </Text>
      {finished.length > 1 && (
        <Button kind="plain" label="Clear finished" onPress={() => setClearing(finished)} />
      )}
      {clearing && (
        <DeleteSheet
          title={`Delete ${counted(clearing.length, 'finished alert')}?`}
          message="Triggered, cancelled and expired alerts go from all your devices. The others stay."
          onDelete={() => clearAlerts(clearing)}
          onClose={() => setClearing(null)}
        />
      )}
    </View>
  )
}

function Alerts() {
  const { advanced } = usePlan()
  const lapse = usePlanLapse()
  const { alerts, waiting, unseen, error } = useAlerts()
  const newIds = useNewTriggers(unseen)
  if (!alerts) return <PendingState query={{ error }} />
  if (alerts.length === 0) {
    return (
      <EmptyState
        icon="notifications-outline"
        title="No alerts"
        message="Open a contract from a symbol's chain, then choose Set alert."
        action={{ label: 'Find a symbol', onPress: () => router.dismissTo('/search') }}
      />
    )
  }

  const rank = (alert) => (newIds.includes(alert.id) ? 0 : isWaiting(alert) ? 1 : 2)
  const inOrder = (a, b) => rank(a) - rank(b) || Date.parse(b.updatedAt) - Date.parse(a.updatedAt)
  return (
    <>
      {!advanced && waiting.length > 0 && (
        <Notice
          icon="pause-circle-outline"
          message={
            lapse ? `Alerts are paused. ${lapse.message}` : 'Alerts are kept, but paused, on the free plan.'
          }
        >
          <Button
            kind="plain"
            label="See Advanced"
            onPress={() => router.push('/paywall')}
            {...lapse?.action}
          />
        </Notice>
      )}
      <LongList
        data={[...alerts].sort(inOrder)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <AlertRow alert={item} isNew={newIds.includes(item.id)} />}
        ListFooterComponent={
          <Footer waiting={waiting} finished={alerts.filter((alert) => !isWaiting(alert))} />
        }
      />
    </>
  )
}

export function AlertsScreen() {
  return (
    <Screen title="Alerts" back>
      <Alerts />
    </Screen>
  )
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 52,
    paddingLeft: SPACE.page,
  },
})
