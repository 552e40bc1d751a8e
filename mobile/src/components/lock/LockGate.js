import { router } from 'expo-router'
import { useEffect, useRef } from 'react'
import { Screen } from '@/src/components/common/Screen'
import { EmptyState } from '@/src/components/common/StateViews'
import { useLock } from '@/src/context/LockContext'
import { LockScreen } from './LockScreen'
import { PrivacyCover } from './PrivacyCover'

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
