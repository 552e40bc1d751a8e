import { counted, isExpired, scanDateField } from '@ovc/shared'
import { StyleSheet, View } from 'react-native'
import { FeedLine } from '@/src/components/common/FeedLine'
import { LongList } from '@/src/components/common/LongList'
import { Notice } from '@/src/components/common/Notice'
import { EmptyState, PendingState } from '@/src/components/common/StateViews'
import { PINNED, Text } from '@/src/components/common/Text'
import { SPACE } from '@/src/config/theme'
import { useScan } from '@/src/hooks/advanced'
import { formatNumber } from '@/src/utils/format'
import { formatDate, formatMarketDate } from '@/src/utils/formatDates'
import { SCANNERS } from './scanners'
import { HitRow } from './ScanTable'

function shortHistoryNote({ bySymbol, needs }, { scanned, shortHistory }) {
  if (shortHistory === 0) return null
  const count = `${formatNumber(shortHistory)} of ${counted(scanned, bySymbol ? 'symbol' : 'contract')}`
  return `History is short for ${count}: this scan needs ${needs} on record.`
}

function countOf({ hits, total }) {
  if (total === null) return null
  return total > hits.length
    ? `First ${hits.length} of ${formatNumber(total)}`
    : counted(total, 'match', 'matches')
}

/** The count, the day of the figures where that is not the day of the snapshot, and what was left out. */
function summaryOf(scan) {
  const { kind, time, leftOut } = scan
  const day = scan[scanDateField(kind)]
  const isOtherDay = day && day !== formatMarketDate(time, 'yyyy-MM-dd')
  const parts = [
    countOf(scan),
    isOtherDay && `${SCANNERS[kind].figure} of ${formatDate(day, 'MMM d')}`,
    leftOut > 0 && `${counted(leftOut, 'older symbol')} left out`,
  ]
  return parts.filter(Boolean).join(' · ')
}

export function ScanResults({ filters }) {
  const query = useScan(filters)
  const { data, error } = query
  if (!data) return <PendingState query={query} />

  const scanner = SCANNERS[filters.kind]
  const dateField = scanDateField(filters.kind)
  const shortNote = shortHistoryNote(scanner, data)
  // Newly listed series always lack history. It is a warning only when it hides most of the market.
  const mostlyShort = data.shortHistory > data.scanned / 2
  const advice =
    data.scanned === 0 ? 'This feed has no chain to scan yet.' : 'The scan runs again every 5 seconds.'
  return (
    <>
      {error && !error.offline && <Notice message={error.message} />}
      <LongList
        // Other filters start from the top.
        key={JSON.stringify(filters)}
        data={data.hits}
        keyExtractor={({ contractSymbol, symbol }) => (scanner.bySymbol ? symbol : contractSymbol)}
        renderItem={({ item }) => (
          <HitRow
            hit={item}
            scanner={scanner}
            olderDay={item[dateField] < data[dateField] && item[dateField]}
            hasExpired={isExpired(item, Date.parse(data.time))}
          />
        )}
        onRefresh={query.refetch}
        ListHeaderComponent={mostlyShort ? <Notice icon="time-outline" message={shortNote} /> : null}
        ListEmptyComponent={
          <EmptyState icon="funnel-outline" title="No matches for these filters" message={advice} />
        }
        ListFooterComponent={
          <Text variant="caption" tone="muted" style={styles.rule}>
            {mostlyShort || !shortNote ? scanner.rule : `${scanner.rule} ${shortNote}`}
          </Text>
        }
      />
      <View style={styles.status}>
        <FeedLine reply={data} />
        <Text variant="caption" tone="muted" {...PINNED}>
          {summaryOf(data)}
        </Text>
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  rule: { padding: SPACE.page },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.gap,
    paddingHorizontal: SPACE.page,
    paddingVertical: 6,
  },
})
