import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { Button } from '@/src/components/common/Button'
import { Card } from '@/src/components/common/Card'
import { ConfirmSheet } from '@/src/components/common/ConfirmSheet'
import { LoadingState } from '@/src/components/common/StateViews'
import { Text } from '@/src/components/common/Text'
import { useAccount } from '@/src/context/AccountContext'
import { useSyncStatus } from '@/src/hooks/sync'
import { showToast } from '@/src/services/toast'
import { formatCount } from '@/src/utils/format'
import { openSignIn, openSignUp } from './links'
import { SyncStatus } from './SyncStatus'

function SignedOut() {
  return (
    <>
      <Text tone="muted">
        Your watchlists, notes and alerts are only on this device. Sign in to sync them.
      </Text>
      <Button label="Sign in" onPress={openSignIn} />
      <Button kind="secondary" label="Create account" onPress={openSignUp} />
    </>
  )
}

/** Asks, then runs `task`. It closes either way, since a banner cannot show above a sheet. */
function ConfirmTask({ task, failureTitle, onClose, ...sheet }) {
  const { mutate, isPending } = useMutation({
    mutationFn: () => task(),
    onError: ({ message }) => showToast({ tone: 'error', title: failureTitle, message }),
    onSettled: () => onClose(),
  })
  return <ConfirmSheet {...sheet} busy={isPending} onConfirm={() => mutate()} onClose={onClose} />
}

function signOutMessage(summary) {
  const unsynced = summary ? summary.queued + summary.stuck.length : 0
  if (unsynced === 0) return 'Your watchlists, notes and alerts come back when you sign in again.'
  const changes = `${formatCount(unsynced, 'change')} ${unsynced === 1 ? 'has' : 'have'}`
  return `${changes} not synced. Unsynced changes stay on this device, hidden, until you sign in to this account here again.`
}

function SignedIn() {
  const { user, needsSignIn, signOut, deleteAccount } = useAccount()
  const { summary, failure } = useSyncStatus()
  const [asking, setAsking] = useState(null)
  const stopAsking = () => setAsking(null)

  return (
    <>
      <Text tone="muted">{user.email}</Text>
      {needsSignIn && (
        <>
          <Text role="alert" tone="warning">
            Your session has ended. Your changes are kept on this device.
          </Text>
          <Button label="Sign in again" onPress={openSignIn} />
        </>
      )}
      {summary && <SyncStatus summary={summary} failure={failure} isPaused={needsSignIn} />}
      <Button kind="secondary" label="Sign out" onPress={() => setAsking('signOut')} />
      {!needsSignIn && <Button kind="danger" label="Delete account" onPress={() => setAsking('delete')} />}

      {asking === 'signOut' && (
        <ConfirmTask
          title="Sign out?"
          message={signOutMessage(summary)}
          action="Sign out of this device"
          task={signOut}
          failureTitle="You are still signed in"
          onClose={stopAsking}
        />
      )}
      {asking === 'delete' && (
        <ConfirmTask
          title="Delete your account?"
          message={`This erases ${user.email} with its watchlists, notes and alerts, on the server and on this device. It cannot be undone.`}
          action="Delete account for good"
          task={deleteAccount}
          failureTitle="The account was not deleted"
          onClose={stopAsking}
        />
      )}
    </>
  )
}

export function AccountSettings() {
  const { ready, user } = useAccount()
  const content = user?.email ? <SignedIn /> : <SignedOut />
  return <Card title="Account">{ready ? content : <LoadingState />}</Card>
}
