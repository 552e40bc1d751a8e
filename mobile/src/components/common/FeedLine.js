import { router } from 'expo-router'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { chooseFeed, feedSource } from '@/src/api/feed'
import { TOUCH_TARGET } from '@/src/config/theme'
import { useDelay, useFeedSource } from '@/src/hooks/feedStatus'
import { showToast } from '@/src/services/toast'
import { Badge } from './Badge'
import { formatAge, formatAsOf } from './feedWords'
import { Icon } from './Icon'
import { PINNED, Text, TIGHT } from './Text'
import { Touchable } from './Touchable'

export const FEED_NAMES = { simulated: 'Simulated feed', real: 'Real feed' }

/** For a change of feed that the trader did not ask for by name: it says so, and `why`. */
export function switchFeed(source, why) {
  const shown = feedSource()
  if (source === shown) return
  chooseFeed(source)
  if (shown) showToast({ title: `Now on the ${FEED_NAMES[source].toLowerCase()}`, message: why })
}

export const openDataScreen = () => router.push('/data')
/** The button of every state in which the real feed lacks something. */
export const ADD_DATA = { label: 'Add real data', icon: 'document-attach-outline', onPress: openDataScreen }

const HEIGHT = 17
const SLOP = (TOUCH_TARGET - HEIGHT) / 2
const LINK = {
  role: 'link',
  accessibilityHint: 'Opens the Data screen',
  hitSlop: { top: SLOP, bottom: SLOP },
  onPress: openDataScreen,
}

/**
 * One line that says which feed a `reply` (a chain, a listing or a quote) came from and when, with "Delayed" and
 * the age once it is old. Every screen with prices shows one. `when` is said in place of the time. It opens the
 * Data screen, except from a sheet, which would stay on top.
 */
export const FeedLine = memo(function FeedLine({ reply, source, time = reply?.time, when, inSheet, style }) {
  const shown = useFeedSource()
  const delay = useDelay(reply?.date ? null : time)
  const asOf = when ?? formatAsOf({ ...reply, time }, { seconds: !delay && !reply?.date })
  const Frame = inSheet ? View : Touchable
  return (
    <Frame testID="feed-line" style={[styles.line, style]} {...(!inSheet && LINK)}>
      <Text variant="caption" tone="muted" style={styles.words} {...TIGHT}>
        <Text variant="caption" tone={inSheet ? 'muted' : 'primary'} {...PINNED}>
          {FEED_NAMES[source ?? reply?.source ?? shown]}
        </Text>
        {asOf && ` · ${asOf}`}
      </Text>
      {reply?.date && <Badge label="Past day" />}
      {delay > 0 && (
        <View style={styles.delay}>
          <Badge label="Delayed" tone="warning" />
          {delay < Infinity && (
            <Text variant="badge" tone="warning" {...TIGHT}>
              {formatAge(delay)}
            </Text>
          )}
        </View>
      )}
      {!inSheet && !asOf && <Icon name="chevron-forward" tone="primary" size={12} />}
    </Frame>
  )
})

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 4,
    minHeight: HEIGHT,
    maxWidth: '100%',
  },
  words: { flexShrink: 1 },
  delay: { flexDirection: 'row', alignItems: 'center', gap: 4 },
})
