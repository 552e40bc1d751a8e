import { Stack } from 'expo-router'
import { useTheme } from '@/src/context/ThemeContext'
import { FailedScreen } from './deadEnds'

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
