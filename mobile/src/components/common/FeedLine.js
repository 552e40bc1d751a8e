import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useDelayed } from '@/src/hooks/feedStatus'
import { formatMarketTime } from '@/src/utils/formatDates'
import { Badge } from './Badge'
import { Text } from './Text'

export const FEED_NAMES = { simulated: 'Simulated feed', real: 'Real feed' }

/** Which feed some figures came from and when, with "Delayed" once they are old. Every screen with prices shows one. */
export const FeedLine = memo(function FeedLine({ source, time, style }) {
  const delayed = useDelayed(time)
  return (
    <View style={[styles.line, style]}>
      <Text variant="caption" tone="muted" style={styles.words}>
        {FEED_NAMES[source] + (time ? ` · ${formatMarketTime(time, { seconds: !delayed })}` : '')}
      </Text>
      {delayed && <Badge label="Delayed" tone="warning" />}
    </View>
  )
})

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, minHeight: 17 },
  words: { flexShrink: 1 },
})
