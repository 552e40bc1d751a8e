import { ALERT_STATES, LIMITS } from '@ovc/shared'
import { FlashList } from '@shopify/flash-list'
import { router } from 'expo-router'
import { StyleSheet } from 'react-native'
import { Button } from '@/src/components/common/Button'
import { Notice } from '@/src/components/common/Notice'
import { Screen } from '@/src/components/common/Screen'
import { EmptyState, PendingState } from '@/src/components/common/StateViews'
import { Text } from '@/src/components/common/Text'
import { SPACE } from '@/src/config/theme'
import { usePlan } from '@/src/context/PlanContext'
import { useFeedSource } from '@/src/hooks/feedStatus'
import { useRecords } from '@/src/hooks/records'
import { AlertRow } from './AlertRow'

const activeThenNewest = (a, b) =>
  ALERT_STATES.indexOf(a.state) - ALERT_STATES.indexOf(b.state) ||
  Date.parse(b.updatedAt) - Date.parse(a.updatedAt)

function Alerts() {
  const { ready, advanced } = usePlan()
  const source = useFeedSource()
  const { records, error } = useRecords('alerts')
  if (!records || !ready) return <PendingState query={{ error }} />
  if (records.length === 0) {
    return (
      <EmptyState
        icon="notifications-outline"
        title="No alerts yet"
        message="Open a contract from a symbol's chain, then choose Set alert."
        action={{ label: 'Find a symbol', onPress: () => router.dismissTo('/search') }}
      />
    )
  }

  const active = records.filter(({ state }) => state === 'active').length
  return (
    <>
      {!advanced && (
        <Notice icon="pause-circle-outline" message="Alerts are kept, but paused, on the free plan.">
          <Button kind="plain" label="See Advanced" onPress={() => router.push('/paywall')} />
        </Notice>
      )}
      <FlashList
        data={[...records].sort(activeThenNewest)}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => <AlertRow alert={item} advanced={advanced} source={source} />}
        ListFooterComponent={
          <Text variant="caption" tone="muted" style={styles.count}>
            {`${active} of ${LIMITS.activeAlerts} alerts in use`}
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
