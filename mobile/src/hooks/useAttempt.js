import { useState } from 'react'

/** For a form. `attempt(action)` keeps the action's `error` and tells whether it worked; it is `busy` meanwhile. */
export function useAttempt() {
  const [{ busy, error }, setState] = useState({ busy: false, error: null })

  async function attempt(action) {
    setState({ busy: true, error: null })
    try {
      await action()
      setState({ busy: false, error: null })
      return true
    } catch (failure) {
      setState({ busy: false, error: failure })
      return false
    }
  }

  return { attempt, busy, error, clearError: () => setState({ busy, error: null }) }
}
