import { memoizeByObject } from '@ovc/shared'
import { memo, useEffect, useMemo, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { CUT_TO_BOX, ELIDED, SELF_CONTAINED, UNBOXED } from '@/src/components/common/containment'
import { Icon } from '@/src/components/common/Icon'
import { LiveText } from '@/src/components/common/LiveText'
import { TIGHT, usePinnedScale } from '@/src/components/common/Text'
import { Touchable } from '@/src/components/common/Touchable'
import { TOUCH_TARGET, TYPE } from '@/src/config/theme'
import { useExpiry, useExpiryStore } from '@/src/context/ExpiryContext'
import { usePainted } from '@/src/hooks/useSettled'
import { formatDate } from '@/src/utils/formatDates'
import { ExpirySheet } from './ExpirySheet'
import { seriesDetail, seriesTitle } from './seriesLabel'
import { StepArrow } from './StepArrow'
import { stepFeedback } from './stepFeedback'
import { useArrowKeys } from './useArrowKeys'

const SWIPE_DISTANCE = 24
const WIDTH_FOR_FULL_DATE = 230
// As a share of the font's size.
const CHARACTER_WIDTH = { strong: 0.55, caption: 0.48 }
const CARET_WIDTH = 15
const WORDS_HEIGHT = TYPE.strong.lineHeight + TYPE.caption.lineHeight

const labelOf = memoizeByObject((view) => ({
  title: seriesTitle(view),
  narrowTitle: seriesTitle(view, true),
  detail: seriesDetail(view),
}))

/** Large text gives way before it is cut off, which could leave SPXW reading as SPX. */
function Words({ name, width, variant, ...props }) {
  const textScale = usePinnedScale()
  const select = ({ view }) => (view ? labelOf(view)[name] : '')
  const mostScale = useExpiry((selection) => {
    const needed = select(selection).length * TYPE[variant].fontSize * CHARACTER_WIDTH[variant]
    return Math.max(1, Math.min(textScale, width / needed))
  })
  return (
    <LiveText
      store={useExpiryStore()}
      select={select}
      variant={variant}
      {...TIGHT}
      maxFontSizeMultiplier={mostScale}
      {...props}
    />
  )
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
        .onStart(() => (swiping.current = true))
        .onEnd(
          ({ translationX }) => Math.abs(translationX) >= SWIPE_DISTANCE && step(-Math.sign(translationX)),
        )
        .onFinalize(() => setTimeout(() => (swiping.current = false))),
    [step],
  )
  return { gesture, swiping }
}

function Arrow({ direction, onStep }) {
  const atEnd = useExpiry(({ view }) => !view.steps[direction])
  return <StepArrow over="expiry" direction={direction} disabled={atEnd} onStep={onStep} />
}

/** The arrows and the label that opens the list of expiries. Use it under `OptionsGate`. */
export const ExpiryControl = memo(function ExpiryControl() {
  const { step } = useExpiryStore().get()
  const filtered = useExpiry(({ filter }) => filter !== 'all')
  const [listing, setListing] = useState(false)
  const [width, setWidth] = useState(Infinity)
  const { gesture, swiping } = useSwipe(step)
  useArrowKeys(step)
  const textScale = usePinnedScale()

  return (
    <View style={styles.control}>
      <Arrow direction={-1} onStep={step} />
      <GestureDetector gesture={gesture}>
        <Touchable
          testID="expiry-label"
          collapsable={false}
          accessibilityHint="Opens the list of expiries"
          style={[styles.label, { minHeight: Math.max(TOUCH_TARGET, WORDS_HEIGHT * textScale) }]}
          onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
          onPress={() => !swiping.current && setListing(true)}
        >
          <View style={styles.words}>
            <View style={styles.title}>
              <Words
                name={width < WIDTH_FOR_FULL_DATE * textScale ? 'narrowTitle' : 'title'}
                width={width - CARET_WIDTH}
                variant="strong"
                style={styles.date}
                adjustsFontSizeToFit
              />
              <Icon
                name={filtered ? 'funnel' : 'caret-down'}
                tone={filtered ? 'primary' : 'muted'}
                size={12}
                style={UNBOXED}
              />
            </View>
            <Words name="detail" width={width} variant="caption" tone="muted" style={styles.detail} />
          </View>
        </Touchable>
      </GestureDetector>
      <Arrow direction={1} onStep={step} />
      <AfterStep />
      {listing && <ExpirySheet onClose={() => setListing(false)} />}
    </View>
  )
})

/** Announces a step once it is painted, and words the labels of the next ones. */
function AfterStep() {
  const painted = usePainted(useExpiryStore())
  const announced = useRef(painted)
  useEffect(() => {
    const { view, viewKey, date } = painted
    const news = [
      announced.current.date !== date && (date ? `As of ${formatDate(date, 'EEE, MMM d, yyyy')}` : 'Now'),
      announced.current.viewKey !== viewKey && `${labelOf(view).title}, ${labelOf(view).detail}`,
    ].filter(Boolean)
    if (news.length > 0) stepFeedback(news.join('. '))
    announced.current = painted
    view.neighbours().forEach(labelOf)
  }, [painted])
  return null
}

const styles = StyleSheet.create({
  control: { flex: 1, flexDirection: 'row', alignItems: 'center', maxWidth: 480 },
  label: { flex: 1 },
  words: { ...SELF_CONTAINED, inset: 0, justifyContent: 'center' },
  title: { ...CUT_TO_BOX, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 3 },
  date: { ...ELIDED, flexShrink: 1 },
  detail: { ...ELIDED, ...CUT_TO_BOX, textAlign: 'center' },
})
