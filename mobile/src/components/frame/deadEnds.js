import { reloadAppAsync } from 'expo'
import { router } from 'expo-router'
import { Screen } from '@/src/components/common/Screen'
import { EmptyState } from '@/src/components/common/StateViews'

export function NotFoundScreen({ message = 'This link leads nowhere in the app.' }) {
  return (
    <Screen title="Not found" back>
      <EmptyState
        icon="compass-outline"
        title="Nothing here"
        message={message}
        action={{ label: 'Search for a symbol', onPress: () => router.replace('/search') }}
      />
    </Screen>
  )
}

export const NotOpened = () => (
  <EmptyState
    icon="alert-circle-outline"
    title="This screen could not be opened"
    message="Check the connection, then reload. What you saved is still on this device."
    action={{ label: 'Reload', onPress: () => reloadAppAsync() }}
  />
)

/** One screen's failure leaves the rest of the app standing. */
export const FailedScreen = () => (
  <Screen title="Options Volume Chart" back>
    <NotOpened />
  </Screen>
)
