import { useEffect } from 'react'
import { useAccount } from '@/src/context/AccountContext'
import { showToast } from '@/src/services/toast'
import { openSignIn } from './links'

/** Asks, on whatever screen is open, when the server has ended the session. Settings goes on asking. */
export function SignInPrompt() {
  const { needsSignIn } = useAccount()
  useEffect(() => {
    if (!needsSignIn) return
    showToast({
      tone: 'error',
      title: 'Sign in again to sync',
      message: 'Your changes are kept on this device.',
      onPress: openSignIn,
      seconds: 10,
    })
  }, [needsSignIn])
  return null
}
