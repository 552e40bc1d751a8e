import { LineChart } from '@/src/components/charts/LineChart'
import { Card } from '@/src/components/common/Card'
import { PendingState } from '@/src/components/common/StateViews'
import { Text } from '@/src/components/common/Text'
import { useTheme } from '@/src/context/ThemeContext'
import { useContractDays } from '@/src/hooks/market'
import { formatCompact, formatNumber } from '@/src/utils/format'
import { formatDate } from '@/src/utils/formatDates'

function Days({ days, date, onOpenDay }) {
  const { colors } = useTheme()
  if (days.length < 2) {
    return (
      <Text variant="cell" tone="muted">
        {days.length === 0
          ? 'Nothing is on record for this contract.'
          : 'One day on record. The trend appears with the next day’s chain.'}
      </Text>
    )
  }
  const place = days.findIndex((day) => day.date === date)
  return (
    <LineChart
      testID="contract-by-day"
      label="Open interest and volume by day"
      lines={[
        {
          label: 'Open interest',
          values: days.map(({ openInterest }) => openInterest),
          color: colors.primary,
        },
        { label: 'Volume', values: days.map(({ volume }) => volume), color: colors.lines[2], dashed: true },
      ]}
      marks={place < 0 ? [] : [{ label: formatDate(date, 'MMM d'), x: place, color: colors.muted }]}
      formatX={(index) => formatDate(days[index].date, 'MMM d')}
      titleAt={(index) => formatDate(days[index].date, 'EEE, MMM d, yyyy')}
      formatY={formatNumber}
      formatAxis={formatCompact}
      onTap={(index) => onOpenDay(days[index].date)}
    />
  )
}

/** A contract's OI and volume by day, with `date` marked. A tap calls `onOpenDay` with a day, or null for now. */
export function ContractDaysCard({ contractSymbol, date, onOpenDay }) {
  const query = useContractDays(contractSymbol, Boolean(date))
  const open = (day) => onOpenDay(day === query.data.liveDate ? null : day)
  return (
    <Card title="OI and volume by day">
      {query.data ? (
        <Days days={query.data.days} date={date} onOpenDay={open} />
      ) : (
        <PendingState query={query} />
      )}
    </Card>
  )
}
