import { Card } from '@/src/components/common/Card'
import { PendingState } from '@/src/components/common/StateViews'
import { useTheme } from '@/src/context/ThemeContext'
import { useContractDays } from '@/src/hooks/market'
import { formatCompact, formatNumber } from '@/src/utils/format'
import { ByDayChart, TooFewDays } from './ByDayChart'

function Days({ days, date, onOpenDay }) {
  const { colors } = useTheme()
  if (days.length < 2) return <TooFewDays days={days} whenNone="Nothing is on record for this contract." />
  return (
    <ByDayChart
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
      days={days}
      date={date}
      formatY={formatNumber}
      formatAxis={formatCompact}
      onOpenDay={onOpenDay}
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
