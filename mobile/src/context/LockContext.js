import { useEffect, useState } from 'react'
import { AppState } from 'react-native'
import { useStore } from '@/src/hooks/useStore'
import { hideInAppSwitcher } from '@/src/services/lock/appSwitcher'
import { biometrics } from '@/src/services/lock/biometrics'
import { createLock } from '@/src/services/lock/createLock'
import { passcodeHashing } from '@/src/services/lock/passcodeHashing'
import { readSecret, writeSecret } from '@/src/services/storage/secrets'
import { createRequiredContext } from '@/src/utils/createRequiredContext'

const [LockContext, useLockService] = createRequiredContext('Lock')

const secret = { read: () => readSecret('lock'), write: (record) => writeSecret('lock', record) }

/** The lock's state and actions; see `createLock`. */
export function useLock() {
  const { state, ...actions } = useLockService()
  return { ...useStore(state), ...actions }
}

export function LockProvider({ children }) {
  const [lock] = useState(() => createLock({ secret, hashing: passcodeHashing, biometrics }))
  const enabled = useStore(lock.state, (state) => state.enabled)

  useEffect(() => {
    lock.load()
    const subscription = AppState.addEventListener('change', (state) => lock.setInFront(state === 'active'))
    return () => {
      subscription?.remove()
      lock.close()
    }
  }, [lock])

  useEffect(() => {
    if (!enabled) return
    hideInAppSwitcher(true)
    return () => void hideInAppSwitcher(false)
  }, [enabled])

  return <LockContext value={lock}>{children}</LockContext>
}
