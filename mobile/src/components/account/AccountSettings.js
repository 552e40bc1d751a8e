import { counted } from '@ovc/shared'
import { useState } from 'react'
import { Button } from '@/src/components/common/Button'
import { Card } from '@/src/components/common/Card'
import { ConfirmSheet } from '@/src/components/common/ConfirmSheet'
import { Row } from '@/src/components/common/Row'
import { LoadingState } from '@/src/components/common/StateViews'
import { Text } from '@/src/components/common/Text'
import { TextField } from '@/src/components/common/TextField'
import { useAccount } from '@/src/context/AccountContext'
import { useSyncStatus } from '@/src/hooks/sync'
import { useAttempt } from '@/src/hooks/useAttempt'
import { useAccountQuery } from '@/src/hooks/useRecords'
import { accountStore, STRAYS } from '@/src/services/device'
import { openSignIn, openSignUp } from './links'
import { describeStrays, MergeSheet } from './MergeSheet'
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

function DeleteAccountSheet({ onClose }) {
  const { user, deleteAccount } = useAccount()
  const [password, setPassword] = useState('')
  const { attempt, busy, error } = useAttempt()

  async function confirm() {
    if (!password) throw new Error('Enter your password.')
    await deleteAccount(password)
  }

  return (
    <ConfirmSheet
      title="Delete your account?"
      message={`This erases ${user.email} with its watchlists, notes and alerts, on the server and on your devices. It cannot be undone.`}
      action="Delete"
      busy={busy}
      onConfirm={() => attempt(confirm)}
      onClose={onClose}
    >
      <TextField
        label="Password"
        value={password}
        onChangeText={setPassword}
        error={error?.message}
        secureTextEntry
        autoComplete="current-password"
        autoCapitalize="none"
      />
    </ConfirmSheet>
  )
}

function SignedIn() {
  const { user, needsSignIn } = useAccount()
  const { data: strays = [] } = useAccountQuery(STRAYS, accountStore.countStrays)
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
      {strays.length > 0 && (
        <Row label="Not in this account" detail={describeStrays(strays)} onPress={() => setAsking('merge')} />
      )}
      <Button kind="secondary" label="Sign out" onPress={() => setAsking('signOut')} />
      {!needsSignIn && <Button kind="danger" label="Delete account" onPress={() => setAsking('delete')} />}

      {asking === 'signOut' && <SignOutSheet summary={summary} onClose={stopAsking} />}
      {asking === 'delete' && <DeleteAccountSheet onClose={stopAsking} />}
      {asking === 'merge' && <MergeSheet strays={strays} onClose={stopAsking} />}
    </>
  )
}

export function AccountSettings() {
  const { ready, user } = useAccount()
  const content = user?.email ? <SignedIn /> : <SignedOut />
  return <Card title="Account">{ready ? content : <LoadingState />}</Card>
}
