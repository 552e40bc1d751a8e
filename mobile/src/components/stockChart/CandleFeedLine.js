import { StyleSheet, View } from 'react-native'
import { Badge } from '@/src/components/common/Badge'
import { FEED_NAMES } from '@/src/components/common/FeedLine'
import { Text } from '@/src/components/common/Text'
import { useDelayed } from '@/src/hooks/feedStatus'
import { useQuote } from '@/src/hooks/market'
import { candlesAsOf } from './candleAge'
import { candleTime } from './candleTooltip'

/** Names the feed and the newest candle, which on a real feed may be much older than the quote. */
export function CandleFeedLine({ symbol, source, columns }) {
  const { data, error } = useQuote(symbol)
  const delayed = useDelayed(columns && (data || error) && candlesAsOf(columns, data?.quotes[0]))
  return (
    <View style={styles.line}>
      {columns && (
        <Text variant="caption" tone="muted" style={styles.words}>
          {`${FEED_NAMES[source]} · last candle ${candleTime(columns.times.at(-1), columns.interval).replace('Week', 'week')}`}
        </Text>
      )}
      {delayed && <Badge label="Delayed" tone="warning" />}
    </View>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', columnGap: 6, minHeight: 17 },
  words: { flexShrink: 1 },
})
