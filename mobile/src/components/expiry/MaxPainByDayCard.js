import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { LineChart } from '@/src/components/charts/LineChart'
import { Card } from '@/src/components/common/Card'
import { Change } from '@/src/components/common/Change'
import { PendingState } from '@/src/components/common/StateViews'
import { Text } from '@/src/components/common/Text'
import { useExpiry } from '@/src/context/ExpiryContext'
import { useTheme } from '@/src/context/ThemeContext'
import { useOiStats } from '@/src/hooks/market'
import { useSettled } from '@/src/hooks/useSettled'
import { formatStrike } from '@/src/utils/format'
import { formatDate } from '@/src/utils/formatDates'
import { maxPainByDay } from './maxPainByDay'

function History({ stats, series }) {
  const { colors } = useTheme()
  const { days, change } = maxPainByDay(stats, series)
  if (!change) {
    return (
      <Text variant="cell" tone="muted">
        {days.length === 0
          ? 'No open interest on record for this expiry.'
          : 'One day on record. The trend appears with the next day’s chain.'}
      </Text>
    )
  }
  const since = `since ${formatDate(change.since, 'EEE, MMM d')}${change.consecutive ? '' : ', the last day on record'}`
  return (
    <>
      <View style={styles.change} testID="max-pain-change">
        {change.amount === 0 ? (
          <Text variant="cellStrong">Unchanged</Text>
        ) : (
          <Change amount={change.amount} digits={Number.isInteger(change.amount) ? 0 : 2} />
        )}
        <Text variant="cell" tone="muted">
          {since}
        </Text>
      </View>
      <LineChart
        testID="max-pain-by-day"
        label="Max pain by day"
        height={150}
        lines={[{ label: 'Max pain', values: days.map(({ maxPain }) => maxPain), color: colors.warning }]}
        formatX={(index) => formatDate(days[index].date, 'MMM d')}
        titleAt={(index) => formatDate(days[index].date, 'EEE, MMM d, yyyy')}
        formatY={formatStrike}
      />
    </>
  )
}

const Contents = memo(function Contents({ symbol, root, expiry }) {
  const query = useOiStats(symbol)
  const aside = (
    <Text variant="caption" tone="muted">
      {`${root} ${formatDate(expiry)}`}
    </Text>
  )
  return (
    <Card title="Max pain by day" aside={aside}>
      {query.data ? (
        <History stats={query.data.stats} series={{ root, expiry }} />
      ) : (
        <PendingState query={query} />
      )}
    </Card>
  )
})

export function MaxPainByDayCard() {
  const { symbol, series } = useExpiry()
  const { root, expiry } = useSettled(series)
  return <Contents symbol={symbol} root={root} expiry={expiry} />
}

const styles = StyleSheet.create({ change: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 } })
