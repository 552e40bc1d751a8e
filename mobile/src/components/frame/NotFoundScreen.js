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
