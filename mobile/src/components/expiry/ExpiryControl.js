import { seriesKey } from '@ovc/shared'
import { useEffect, useMemo, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { Icon } from '@/src/components/common/Icon'
import { Text, TIGHT } from '@/src/components/common/Text'
import { Touchable } from '@/src/components/common/Touchable'
import { TOUCH_TARGET } from '@/src/config/theme'
import { useExpiry } from '@/src/context/ExpiryContext'
import { useLatest } from '@/src/hooks/useLatest'
import { ExpirySheet } from './ExpirySheet'
import { seriesLabel } from './seriesLabel'
import { neighbours } from './seriesList'
import { StepArrow } from './StepArrow'
import { stepFeedback } from './stepFeedback'
import { useArrowKeys } from './useArrowKeys'

const SWIPE_DISTANCE = 24
const CARET = <Icon name="caret-down" tone="muted" size={12} />
const FUNNEL = <Icon name="funnel" tone="primary" size={12} />

function useStepFeedback(series, announcement) {
  const key = seriesKey(series)
  const announced = useRef(key)
  const announce = useLatest(() => stepFeedback(announcement))
  useEffect(() => {
    if (announced.current !== key) announce()
    announced.current = key
  }, [key, announce])
}

/** A swipe to the left turns to the next expiry, as with a page. `swiping` tells it from a tap on the label. */
function useSwipe(step) {
  const swiping = useRef(false)
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('expiry-swipe')
        .runOnJS(true)
        .activeOffsetX([-10, 10])
        .onBegin(() => (swiping.current = false))
        .onStart(() => (swiping.current = true))
        .onEnd(
          ({ translationX }) => Math.abs(translationX) >= SWIPE_DISTANCE && step(-Math.sign(translationX)),
        )
        .onFinalize(() => setTimeout(() => (swiping.current = false))),
    [step],
  )
  return { gesture, swiping }
}

/** The arrows and the label that opens the list of expiries. Use it under `OptionsGate`. */
export function ExpiryControl() {
  const { series, list, stops, time, filter, step } = useExpiry()
  const [listing, setListing] = useState(false)
  const { title, detail } = seriesLabel(series, { list, stops, time })
  const { gesture, swiping } = useSwipe(step)
  useArrowKeys(step)
  useStepFeedback(series, `${title}, ${detail}`)

  const arrow = (direction) => (
    <StepArrow
      direction={direction}
      disabled={neighbours(stops, series, direction).length === 0}
      onStep={step}
    />
  )
  return (
    <View style={styles.control}>
      {arrow(-1)}
      <GestureDetector gesture={gesture}>
        <Touchable
          testID="expiry-label"
          collapsable={false}
          accessibilityHint="Opens the list of expiries"
          style={styles.label}
          onPress={() => !swiping.current && setListing(true)}
        >
          <View style={styles.title}>
            <Text variant="strong" style={styles.date} adjustsFontSizeToFit {...TIGHT}>
              {title}
            </Text>
            {filter === 'all' ? CARET : FUNNEL}
          </View>
          <Text variant="caption" tone="muted" {...TIGHT}>
            {detail}
          </Text>
        </Touchable>
      </GestureDetector>
      {arrow(1)}
      {listing && <ExpirySheet onClose={() => setListing(false)} />}
    </View>
  )
}

const styles = StyleSheet.create({
  control: { flex: 1, flexDirection: 'row', alignItems: 'center', maxWidth: 480 },
  label: { flex: 1, minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  title: { flexDirection: 'row', alignItems: 'center', gap: 3, maxWidth: '100%' },
  date: { flexShrink: 1 },
})
