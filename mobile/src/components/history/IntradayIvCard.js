import { memo } from 'react'
import { formatIvAxis } from '@/src/components/chain/figures'
import { LineChart } from '@/src/components/charts/LineChart'
import { FeedLine } from '@/src/components/common/FeedLine'
import { PendingState } from '@/src/components/common/StateViews'
import { Text } from '@/src/components/common/Text'
import { AdvancedCard } from '@/src/components/plan/AdvancedCard'
import { useTheme } from '@/src/context/ThemeContext'
import { useIntradayIv } from '@/src/hooks/advanced'
import { formatIv } from '@/src/utils/format'
import { timeAxis } from './timeAxis'

function IntradayIv({ symbol }) {
  const { colors } = useTheme()
  const query = useIntradayIv(symbol)
  if (!query.data) return <PendingState query={query} />
  const { source, points, previousClose } = query.data
  if (points.length < 2) {
    return (
      <Text variant="cell" tone="muted">
        {points.length === 0
          ? 'No IV on record. The chart starts with the next chain that has quotes.'
          : `One reading on this day, ${formatIv(points[0].both, 2)}. The line appears with the day's next chain.`}
      </Text>
    )
  }

  // Call and put IV nearly coincide, so one line of their mean is all that can be read.
  const lines = [{ label: 'Current IV', values: points.map(({ both }) => both), color: colors.primary }]
  if (previousClose) {
    lines.push({
      label: 'Previous close',
      values: points.map(() => previousClose.both),
      color: colors.muted,
      dashed: true,
    })
  }
  return (
    <>
      <LineChart
        testID="intraday-iv-chart"
        label="Intraday IV"
        {...timeAxis(points)}
        lines={lines}
        formatY={(iv) => formatIv(iv, 2)}
        formatAxis={formatIvAxis}
      />
      <FeedLine source={source} time={points.at(-1).time} />
    </>
  )
}

export const IntradayIvCard = memo(function IntradayIvCard({ symbol }) {
  return (
    <AdvancedCard
      title="Intraday IV"
      description="Current IV minute by minute through the day, against the previous close."
    >
      <IntradayIv symbol={symbol} />
    </AdvancedCard>
  )
})
