import { memo, useEffect, useMemo, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { SELF_CONTAINED } from '@/src/components/common/containment'
import { Icon } from '@/src/components/common/Icon'
import { Text, TIGHT, usePinnedScale } from '@/src/components/common/Text'
import { Touchable } from '@/src/components/common/Touchable'
import { TOUCH_TARGET, TYPE } from '@/src/config/theme'
import { useExpiry } from '@/src/context/ExpiryContext'
import { useLatest } from '@/src/hooks/useLatest'
import { afterPaint } from '@/src/hooks/useSettled'
import { formatDate } from '@/src/utils/formatDates'
import { ExpirySheet } from './ExpirySheet'
import { seriesDetail, seriesTitle } from './seriesLabel'
import { neighbourViews } from './seriesList'
import { StepArrow } from './StepArrow'
import { stepFeedback } from './stepFeedback'
import { useArrowKeys } from './useArrowKeys'

const SWIPE_DISTANCE = 24
const WIDTH_FOR_FULL_DATE = 230
const WORDS_HEIGHT = TYPE.strong.lineHeight + TYPE.caption.lineHeight

// Bare words, so that a step renders them and not the label around them.
const Title = ({ isNarrow }) => seriesTitle(useExpiry(), isNarrow)
const Detail = () => seriesDetail(useExpiry())

/** A swipe to the left turns to the next expiry, as with a page. `swiping` tells it from a tap on the label. */
function useSwipe(step) {
  const swiping = useRef(false)
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('expiry-swipe')
        .runOnJS(true)
        .activeOffsetX([-10, 10])
        .onStart(() => (swiping.current = true))
        .onEnd(
          ({ translationX }) => Math.abs(translationX) >= SWIPE_DISTANCE && step(-Math.sign(translationX)),
        )
        .onFinalize(() => setTimeout(() => (swiping.current = false))),
    [step],
  )
  return { gesture, swiping }
}

const Controls = memo(function Controls({ atFirst, atLast, filtered, step }) {
  const [listing, setListing] = useState(false)
  const [isNarrow, setNarrow] = useState(false)
  const { gesture, swiping } = useSwipe(step)
  useArrowKeys(step)
  const textScale = usePinnedScale()

  return (
    <View style={styles.control}>
      <StepArrow over="expiry" direction={-1} disabled={atFirst} onStep={step} />
      <GestureDetector gesture={gesture}>
        <Touchable
          testID="expiry-label"
          collapsable={false}
          accessibilityHint="Opens the list of expiries"
          style={[styles.label, { minHeight: Math.max(TOUCH_TARGET, WORDS_HEIGHT * textScale) }]}
          onLayout={({ nativeEvent }) =>
            setNarrow(nativeEvent.layout.width < WIDTH_FOR_FULL_DATE * textScale)
          }
          onPress={() => !swiping.current && setListing(true)}
        >
          <View style={styles.words}>
            <View style={styles.title}>
              <Text variant="strong" style={styles.date} adjustsFontSizeToFit {...TIGHT}>
                <Title isNarrow={isNarrow} />
              </Text>
              <Icon
                name={filtered ? 'funnel' : 'caret-down'}
                tone={filtered ? 'primary' : 'muted'}
                size={12}
              />
            </View>
            <Text variant="caption" tone="muted" {...TIGHT}>
              <Detail />
            </Text>
          </View>
        </Touchable>
      </GestureDetector>
      <StepArrow over="expiry" direction={1} disabled={atLast} onStep={step} />
      {listing && <ExpirySheet onClose={() => setListing(false)} />}
    </View>
  )
})

function useStepFeedback(expiry) {
  const { viewKey, date } = expiry
  const announced = useRef({ viewKey, date })
  const announce = useLatest(() => {
    const news = [
      announced.current.date !== date && (date ? `As of ${formatDate(date, 'EEE, MMM d, yyyy')}` : 'Now'),
      announced.current.viewKey !== viewKey && `${seriesTitle(expiry)}, ${seriesDetail(expiry)}`,
    ].filter(Boolean)
    if (news.length > 0) stepFeedback(news.join('. '))
    announced.current = { viewKey, date }
  })
  useEffect(() => afterPaint(announce), [viewKey, date, announce])
}

/** The arrows and the label that opens the list of expiries. Use it under `OptionsGate`. */
export function ExpiryControl() {
  const expiry = useExpiry()
  const { series, from, through, stops, filter, step } = expiry
  useStepFeedback(expiry)
  const atEnd = (direction) => neighbourViews(stops, { series, from, through }, direction).length === 0
  return <Controls atFirst={atEnd(-1)} atLast={atEnd(1)} filtered={filter !== 'all'} step={step} />
}

const styles = StyleSheet.create({
  control: { flex: 1, flexDirection: 'row', alignItems: 'center', maxWidth: 480 },
  label: { flex: 1 },
  words: { ...SELF_CONTAINED, inset: 0, alignItems: 'center', justifyContent: 'center' },
  title: { flexDirection: 'row', alignItems: 'center', gap: 3, maxWidth: '100%' },
  date: { flexShrink: 1 },
})
