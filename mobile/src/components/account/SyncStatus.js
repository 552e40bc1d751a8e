import { counted } from '@ovc/shared'
import { View } from 'react-native'
import { Row } from '@/src/components/common/Row'
import { Text } from '@/src/components/common/Text'
import { formatLocalTime } from '@/src/utils/formatDates'

const NAMES = {
  watchlists: ({ name }) => `Watchlist: ${name}`,
  notes: ({ symbol, title }) => `${symbol} note: ${title || 'Untitled'}`,
  alerts: ({ contractSymbol }) => `Alert on ${contractSymbol}`,
}

const nameOf = ({ kind, record }) => (record.deleted ? 'A deletion' : NAMES[kind](record))

function describeStatus({ queued, stuck, syncedAt }, failure, isPaused) {
  if (isPaused) return { value: 'Paused', tone: 'warning' }
  if (failure?.offline) return { value: 'Offline', tone: 'warning' }
  if (failure) return { value: 'Failed', tone: 'put' }
  if (queued > 0 || syncedAt === null) return { value: 'Syncing', tone: 'muted' }
  return stuck.length > 0
    ? { value: 'Partly synced', tone: 'warning' }
    : { value: 'Up to date', tone: 'call' }
}

export function SyncStatus({ summary, failure, isPaused }) {
  const { unsynced, stuck, syncedAt } = summary
  return (
    <View>
      <Row label="Sync" {...describeStatus(summary, failure, isPaused)} />
      {failure && !failure.offline && (
        <Text variant="caption" tone="put">
          {failure.message}
        </Text>
      )}
      <Row label="Last synced" value={syncedAt === null ? 'Never' : formatLocalTime(syncedAt)} />
      <Row label="Waiting to sync" value={unsynced === 0 ? 'Nothing' : counted(unsynced, 'change')} />
      {stuck.map((row) => (
        <Row
          key={`${row.kind} ${row.record.id}`}
          label={nameOf(row)}
          detail={`${row.state === 'held' ? 'Held back' : 'Refused'}, so only on this device. ${row.message}`}
        />
      ))}
    </View>
  )
}
