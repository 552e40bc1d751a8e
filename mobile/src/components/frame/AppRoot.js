import Ionicons from '@expo/vector-icons/Ionicons'
import { QueryClientProvider } from '@tanstack/react-query'
import { loadAsync as loadFonts } from 'expo-font'
import { SplashScreen } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { useEffect, useState } from 'react'
import { View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { queryClient } from '@/src/api/queryClient'
import { SignInPrompt } from '@/src/components/account/SignInPrompt'
import { AlertWatcher } from '@/src/components/alerts/AlertWatcher'
import { Header } from '@/src/components/common/Header'
import { EmptyState } from '@/src/components/common/StateViews'
import { ToastHost } from '@/src/components/common/ToastHost'
import { LockGate } from '@/src/components/lock/LockGate'
import { FONTS } from '@/src/config/theme'
import { AccountProvider } from '@/src/context/AccountContext'
import { LockProvider } from '@/src/context/LockContext'
import { PlanProvider } from '@/src/context/PlanContext'
import { ThemeProvider, useTheme } from '@/src/context/ThemeContext'
import { takeStorageBack, wasDisplaced } from '@/src/services/storage/browserTabs'
import { loadPreferences } from '@/src/services/storage/preferences'
import { preloadScreens } from './preloadScreens'
import { RootStack } from './RootStack'

SplashScreen.preventAutoHideAsync()

// Asked for at once, so that they arrive while the router starts.
const loadingFonts = Promise.allSettled([
  loadFonts({
    ...Ionicons.font,
    [FONTS.regular]: require('@/assets/fonts/IBMPlexSans-Regular.ttf'),
    [FONTS.medium]: require('@/assets/fonts/IBMPlexSans-SemiBold.ttf'),
    [FONTS.bold]: require('@/assets/fonts/IBMPlexSans-Bold.ttf'),
  }),
])

// Without its fonts or preferences the app still works, on the system's font and the defaults.
function useStarted() {
  const [started, setStarted] = useState(false)
  useEffect(() => {
    Promise.allSettled([loadingFonts, loadPreferences()]).then(() => {
      setStarted(true)
      SplashScreen.hideAsync()
      preloadScreens()
    })
  }, [])
  return started
}

function DisplacedScreen() {
  return (
    <View style={{ flex: 1, backgroundColor: useTheme().colors.page }}>
      <Header title="Options Volume Chart" />
      <EmptyState
        icon="browsers-outline"
        title="Open in another tab"
        message="The app runs in one tab at a time. Everything that you did here is saved."
        action={{ label: 'Use it here', onPress: takeStorageBack }}
      />
    </View>
  )
}

function App() {
  return (
    <LockProvider>
      <AccountProvider>
        <PlanProvider>
          <AlertWatcher />
          <LockGate>
            <RootStack />
            <ToastHost />
            <SignInPrompt />
          </LockGate>
        </PlanProvider>
      </AccountProvider>
    </LockProvider>
  )
}

export function AppRoot() {
  if (!useStarted()) return null
  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider>
          <StatusBar style="light" />
          {wasDisplaced() ? <DisplacedScreen /> : <App />}
        </ThemeProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>
  )
}
