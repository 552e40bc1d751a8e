import { router, useLocalSearchParams } from 'expo-router'
import { Screen } from '@/src/components/common/Screen'
import { EmptyState, PendingState } from '@/src/components/common/StateViews'
import { useWatchlists } from '@/src/hooks/useWatchlists'

/** A screen about the watchlist in its link's `?list=`, which `component` receives as `list`. */
export function LinkedListScreen({ title, component: Content }) {
  const { list: id } = useLocalSearchParams()
  const { lists, error } = useWatchlists()
  const list = lists?.find((other) => other.id === id)
  return (
    <Screen title={title} back>
      {list ? (
        <Content list={list} />
      ) : lists ? (
        <EmptyState
          icon="list-outline"
          title="No such watchlist"
          message="It may have been deleted on another device."
          action={{ label: 'Go to Watchlists', onPress: () => router.dismissTo('/') }}
        />
      ) : (
        <PendingState query={{ error }} />
      )}
    </Screen>
  )
}
