import { View } from 'react-native'
import { Row } from '@/src/components/common/Row'
import { formatCount } from '@/src/utils/format'
import { formatLocalTime } from '@/src/utils/formatDates'

const NAMES = {
  watchlists: ({ name }) => `Watchlist ${name}`,
  notes: ({ symbol, title }) => `${symbol} note ${title}`,
  alerts: ({ contractSymbol }) => `Alert on ${contractSymbol}`,
}

const nameOf = ({ kind, record }) => (record.deleted ? 'A deletion' : NAMES[kind](record).trim())

function describeStatus({ queued, stuck, syncedAt }, failure, isPaused) {
  if (isPaused) return { value: 'Paused', tone: 'warning' }
  if (failure?.offline)
    return { value: 'Offline', tone: 'warning', detail: 'It goes on when the server is back.' }
  if (failure) return { value: 'Failed', tone: 'put', detail: failure.message }
  if (queued > 0 || syncedAt === null) return { value: 'Syncing', tone: 'muted' }
  return stuck.length > 0
    ? { value: 'Partly synced', tone: 'warning' }
    : { value: 'Up to date', tone: 'call' }
}

export function SyncStatus({ summary, failure, isPaused }) {
  const { queued, stuck, syncedAt } = summary
  return (
    <View>
      <Row label="Sync" {...describeStatus(summary, failure, isPaused)} />
      <Row label="Last synced" value={syncedAt === null ? 'Never' : formatLocalTime(syncedAt)} />
      <Row label="Waiting to sync" value={queued === 0 ? 'Nothing' : formatCount(queued, 'change')} />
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
