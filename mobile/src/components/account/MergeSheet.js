import { counted } from '@ovc/shared'
import { Button } from '@/src/components/common/Button'
import { Sheet } from '@/src/components/common/Sheet'
import { Text } from '@/src/components/common/Text'
import { useAccount } from '@/src/context/AccountContext'
import { useAttempt } from '@/src/hooks/useAttempt'
import { accountStore } from '@/src/services/device'

const NOUNS = { watchlists: 'watchlist', notes: 'note', alerts: 'alert', drafts: 'draft' }

export const describeStrays = (strays) =>
  strays.map(({ kind, count }) => counted(count, NOUNS[kind])).join(', ')

/** Asks whether what this device holds outside the account should join it. It may be someone else's. */
export function MergeSheet({ strays, onClose }) {
  const { user } = useAccount()
  const { attempt, busy, error } = useAttempt()
  return (
    <Sheet title="Add these to your account?" onClose={onClose}>
      <Text variant="strong">{describeStrays(strays)}</Text>
      <Text tone="muted">
        {error?.message ??
          'They were made on this device, outside this account. Once added, they sync with your other devices. You can also add them later, in Settings.'}
      </Text>
      <Button
        label="Add to my account"
        busy={busy}
        onPress={() => attempt(() => accountStore.adoptStrays(user.id).then(onClose))}
      />
      <Button kind="secondary" label="Keep separate" disabled={busy} onPress={onClose} />
    </Sheet>
  )
}
