import { LineChart } from '@/src/components/charts/LineChart'
import { Text } from '@/src/components/common/Text'
import { useTheme } from '@/src/context/ThemeContext'
import { formatDate } from '@/src/utils/formatDates'

/** What stands in for the chart while there are too few `days` for a line. `whenNone` says that there are none. */
export const TooFewDays = ({ days, whenNone }) => (
  <Text variant="cell" tone="muted">
    {days.length === 0 ? whenNone : 'One day on record. The trend appears with the next day’s chain.'}
  </Text>
)

/** A LineChart with a point for each of `days`, and `date` marked. A tap calls `onOpenDay` with that day's date. */
export function ByDayChart({ days, date, onOpenDay, ...chart }) {
  const { colors } = useTheme()
  const place = days.findIndex((day) => day.date === date)
  return (
    <LineChart
      marks={place < 0 ? [] : [{ label: formatDate(date, 'MMM d'), x: place, color: colors.muted }]}
      formatX={(index) => formatDate(days[index].date, 'MMM d')}
      titleAt={(index) => formatDate(days[index].date, 'EEE, MMM d, yyyy')}
      onTap={(index) => onOpenDay(days[index].date)}
      {...chart}
    />
  )
}
