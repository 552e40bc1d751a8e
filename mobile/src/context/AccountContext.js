import { useEffect, useMemo } from 'react'
import { useAutoSync } from '@/src/hooks/sync'
import { useStore } from '@/src/hooks/useStore'
import { canSync, needsSignIn } from '@/src/services/createSession'
import { session } from '@/src/services/device'
import { createRequiredContext } from '@/src/utils/createRequiredContext'

const [AccountContext, useAccount] = createRequiredContext('Account')
export { useAccount }

const { state: sessionState, load, unload, ...actions } = session

/** `user` is null, a guest (whose email is null) or the signed-in user. */
export function AccountProvider({ children }) {
  const state = useStore(sessionState)
  useEffect(() => {
    load()
    return unload
  }, [])
  useAutoSync(canSync(state) ? state.token : null)

  const account = useMemo(
    () => ({
      ready: state.ready,
      user: state.user,
      needsSignIn: needsSignIn(state),
      ...actions,
    }),
    [state],
  )
  return <AccountContext value={account}>{children}</AccountContext>
}
