import { useEffect } from 'react'
import { useAccount } from '@/src/context/AccountContext'
import { showToast } from '@/src/services/toast'
import { openSignIn } from './links'

const reportDeletion = ({ email }) =>
  showToast({ title: 'The account was deleted', message: `What ${email} kept on this device is erased.` })

/** Asks, on whatever screen is open, when the server has ended the session. Settings goes on asking. */
export function SignInPrompt() {
  const { needsSignIn, deletedUser } = useAccount()
  useEffect(() => deletedUser.subscribe(reportDeletion), [deletedUser])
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
