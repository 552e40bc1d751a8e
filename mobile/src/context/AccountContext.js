import { useEffect, useMemo } from 'react'
import { useAutoSync } from '@/src/hooks/sync'
import { useStore } from '@/src/hooks/useStore'
import { accountOf, canSync, needsSignIn } from '@/src/services/createSession'
import { adoptGuestDrafts, dropDraftsOf } from '@/src/services/notes/drafts'
import { session } from '@/src/services/device'
import { createRequiredContext } from '@/src/utils/createRequiredContext'

const [AccountContext, useAccount] = createRequiredContext('Account')
export { useAccount }

const { state: sessionState, load, unload, ...actions } = session

async function deleteAccount() {
  const account = accountOf(sessionState.get())
  await session.deleteAccount()
  await dropDraftsOf(account)
}

/** `user` is null, a guest (whose email is null) or the signed-in user. */
export function AccountProvider({ children }) {
  const state = useStore(sessionState)
  useEffect(() => sessionState.subscribe((current) => adoptGuestDrafts(accountOf(current))), [])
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
      deleteAccount,
    }),
    [state],
  )
  return <AccountContext value={account}>{children}</AccountContext>
}
