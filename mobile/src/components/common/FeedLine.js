import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useDelayed } from '@/src/hooks/feedStatus'
import { formatMarketTime } from '@/src/utils/formatDates'
import { Badge } from './Badge'
import { PINNED, Text } from './Text'

export const FEED_NAMES = { simulated: 'Simulated feed', real: 'Real feed' }

/**
 * Which feed some figures came from and when, with "Delayed" once `time` is old. Every screen with prices shows one.
 * `when` is said in place of the time.
 */
export const FeedLine = memo(function FeedLine({ source, time, when, style }) {
  const delayed = useDelayed(time)
  const words = [FEED_NAMES[source], when ?? (time && formatMarketTime(time, { seconds: !delayed }))]
  return (
    <View style={[styles.line, style]}>
      <Text variant="caption" tone="muted" style={styles.words} {...PINNED}>
        {words.filter(Boolean).join(' · ')}
      </Text>
      {delayed && <Badge label="Delayed" tone="warning" />}
    </View>
  )
})

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, minHeight: 17 },
  words: { flexShrink: 1 },
})
