import { ALERT_STATES, LIMITS } from '@ovc/shared'
import { router } from 'expo-router'
import { StyleSheet } from 'react-native'
import { Button } from '@/src/components/common/Button'
import { LongList } from '@/src/components/common/LongList'
import { Notice } from '@/src/components/common/Notice'
import { Screen } from '@/src/components/common/Screen'
import { EmptyState, PendingState } from '@/src/components/common/StateViews'
import { Text } from '@/src/components/common/Text'
import { usePlanLapse } from '@/src/components/plan/usePlanLapse'
import { SPACE } from '@/src/config/theme'
import { usePlan } from '@/src/context/PlanContext'
import { useAlerts } from '@/src/hooks/useAlerts'
import { AlertRow } from './AlertRow'

const activeThenNewest = (a, b) =>
  ALERT_STATES.indexOf(a.state) - ALERT_STATES.indexOf(b.state) ||
  Date.parse(b.updatedAt) - Date.parse(a.updatedAt)

function Alerts() {
  const { advanced } = usePlan()
  const lapse = usePlanLapse()
  const { alerts, active, error } = useAlerts()
  if (!alerts) return <PendingState query={{ error }} />
  if (alerts.length === 0) {
    return (
      <EmptyState
        icon="notifications-outline"
        title="No alerts yet"
        message="Open a contract from a symbol's chain, then choose Set alert."
        action={{ label: 'Find a symbol', onPress: () => router.dismissTo('/search') }}
      />
    )
  }

  return (
    <>
      {!advanced && (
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
        data={[...alerts].sort(activeThenNewest)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <AlertRow alert={item} />}
        ListFooterComponent={
          <Text variant="caption" tone="muted" style={styles.count}>
            {`${active.length} of ${LIMITS.activeAlerts} alerts in use`}
          </Text>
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

const styles = StyleSheet.create({ count: { padding: SPACE.page } })
