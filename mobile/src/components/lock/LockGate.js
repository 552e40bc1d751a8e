import { router } from 'expo-router'
import { Fragment, useEffect, useRef } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import { FullWindowOverlay } from 'react-native-screens'
import { Icon } from '@/src/components/common/Icon'
import { Screen } from '@/src/components/common/Screen'
import { EmptyState } from '@/src/components/common/StateViews'
import { useLock } from '@/src/context/LockContext'
import { useStyles } from '@/src/hooks/useStyles'
import { LockScreen } from './LockScreen'

// On iOS an open sheet lies above the app's own views, and above expo-screen-capture's blur.
const Layer = Platform.OS === 'ios' ? FullWindowOverlay : Fragment

/** Hides the app while it is not in front, and until the lock has decided whether to close. */
function PrivacyCover() {
  return (
    <Layer>
      <View testID="privacy-cover" style={[StyleSheet.absoluteFill, useStyles(coverStyles).cover]}>
        <Icon name="lock-closed" tone="onHeader" size={40} />
      </View>
    </Layer>
  )
}

function useHomeAfterUnlock(status) {
  const previous = useRef(status)
  useEffect(() => {
    if (previous.current === 'locked' && status === 'open') router.replace('/')
    previous.current = status
  }, [status])
}

/** Its children, which hold every route, are mounted only while the lock is open. */
export function LockGate({ children }) {
  const { status, enabled, away, load } = useLock()
  useHomeAfterUnlock(status)

  if (status === 'loading') return null
  if (status === 'locked') return <LockScreen />
  if (status === 'unreadable') {
    return (
      <Screen title="Options Volume Chart">
        <EmptyState
          icon="lock-closed-outline"
          title="The lock could not be read"
          message="The app stays closed until this device's secure storage answers."
          action={{ label: 'Try again', onPress: () => load() }}
        />
      </Screen>
    )
  }
  return (
    <>
      {children}
      {enabled && away && <PrivacyCover />}
    </>
  )
}

const coverStyles = ({ colors }) => ({
  cover: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.header },
})
