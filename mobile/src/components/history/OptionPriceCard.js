import { memo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { LineChart } from '@/src/components/charts/LineChart'
import { Chips } from '@/src/components/common/Chips'
import { FeedLine } from '@/src/components/common/FeedLine'
import { EmptyState, PendingState } from '@/src/components/common/StateViews'
import { Text } from '@/src/components/common/Text'
import { AdvancedCard } from '@/src/components/plan/AdvancedCard'
import { useTheme } from '@/src/context/ThemeContext'
import { usePriceHistory } from '@/src/hooks/advanced'
import { formatExactPrice } from '@/src/utils/formatContract'
import { timeAxis } from './timeAxis'

const RANGES = [
  { value: '1D', label: '1D' },
  { value: '5D', label: '5D' },
  { value: 'daily', label: 'Daily' },
]

function Prices({ history: { source, points }, datesOnly }) {
  const { colors } = useTheme()
  const values = points.map(({ price }) => price)
  if (values.every((price) => price === null)) {
    return (
      <EmptyState
        title="No prices on record"
        message="The chart starts with this contract's next quote or trade."
      />
    )
  }
  return (
    <>
      <LineChart
        testID="option-price-chart"
        label="Option price"
        {...timeAxis(points, datesOnly)}
        lines={[{ label: 'Price', values, color: colors.primary }]}
        formatY={formatExactPrice}
      />
      <Text variant="caption" tone="muted">
        The mid of the bid and ask, or without one the last trade of that day.
      </Text>
      <FeedLine source={source} time={points.at(-1).time} />
    </>
  )
}

function PriceHistory({ contractSymbol, hasClockTime }) {
  const [chosen, setChosen] = useState(null)
  const range = chosen ?? '1D'
  const query = usePriceHistory(contractSymbol, range)
  // A feed of one file a day has no line to draw within a day.
  if (chosen === null && query.data?.points.length === 1) setChosen('daily')
  return (
    <>
      <Chips label="Range" options={RANGES} value={range} onChange={setChosen} />
      <View style={styles.body}>
        {query.data ? (
          <Prices history={query.data} datesOnly={range === 'daily' || hasClockTime === false} />
        ) : (
          <PendingState query={query} />
        )}
      </View>
    </>
  )
}

export const OptionPriceCard = memo(function OptionPriceCard(props) {
  return (
    <AdvancedCard
      title="Price chart"
      description="This contract's price by the minute for five days, and by the day before that."
    >
      <PriceHistory key={props.contractSymbol} {...props} />
    </AdvancedCard>
  )
})

// As tall as the chart with its notes, so that the page holds still while another range loads.
const styles = StyleSheet.create({ body: { minHeight: 229, gap: 8 } })
