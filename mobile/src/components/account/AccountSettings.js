import { counted } from '@ovc/shared'
import { useState } from 'react'
import { Button } from '@/src/components/common/Button'
import { Card } from '@/src/components/common/Card'
import { ConfirmSheet } from '@/src/components/common/ConfirmSheet'
import { DeleteSheet } from '@/src/components/common/DeleteSheet'
import { LoadingState } from '@/src/components/common/StateViews'
import { Text } from '@/src/components/common/Text'
import { useAccount } from '@/src/context/AccountContext'
import { useSyncStatus } from '@/src/hooks/sync'
import { useAttempt } from '@/src/hooks/useAttempt'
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

function signOutMessage(summary) {
  const unsynced = summary?.unsynced ?? 0
  if (unsynced === 0) return 'Your watchlists, notes and alerts come back when you sign in again.'
  const changes = `${counted(unsynced, 'change')} ${unsynced === 1 ? 'has' : 'have'}`
  return `${changes} not synced. Unsynced changes stay on this device, hidden, until you sign in to this account here again.`
}

function SignOutSheet({ summary, onClose }) {
  const { signOut } = useAccount()
  const { attempt, busy, error } = useAttempt()
  return (
    <ConfirmSheet
      title="Sign out?"
      message={error?.message ?? signOutMessage(summary)}
      action="Sign out of this device"
      busy={busy}
      onConfirm={() => attempt(signOut)}
      onClose={onClose}
    />
  )
}

function SignedIn() {
  const { user, needsSignIn, deleteAccount } = useAccount()
  const { summary, failure } = useSyncStatus()
  const [asking, setAsking] = useState(null)
  const stopAsking = () => setAsking(null)

  return (
    <>
      <Text>{user.email}</Text>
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

      {asking === 'signOut' && <SignOutSheet summary={summary} onClose={stopAsking} />}
      {asking === 'delete' && (
        <DeleteSheet
          title="Delete your account?"
          message={`This erases ${user.email} with its watchlists, notes and alerts, on the server and on this device. It cannot be undone.`}
          onDelete={deleteAccount}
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
