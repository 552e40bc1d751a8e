import { reloadAppAsync } from 'expo'
import { Stack } from 'expo-router'
import { Screen } from '@/src/components/common/Screen'
import { EmptyState } from '@/src/components/common/StateViews'
import { useTheme } from '@/src/context/ThemeContext'

// One screen's failure, such as code that a browser could not fetch, leaves the rest of the app standing.
function FailedScreen() {
  return (
    <Screen title="Options Volume Chart" back>
      <EmptyState
        icon="alert-circle-outline"
        title="This screen could not be opened"
        message="Check the connection, then reload. What you saved is still on this device."
        action={{ label: 'Reload', onPress: () => reloadAppAsync() }}
      />
    </Screen>
  )
}

export function RootStack() {
  const { colors } = useTheme()
  // iOS would otherwise take a drag anywhere on a chart as "back".
  const options = {
    headerShown: false,
    fullScreenGestureEnabled: false,
    contentStyle: { backgroundColor: colors.page },
  }
  return <Stack screenOptions={options} unstable_screenErrorBoundary={FailedScreen} />
}
