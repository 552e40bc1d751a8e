import { memo, useMemo, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { sliderProps } from '@/src/components/charts/PlotSurface'
import { Text, TIGHT } from '@/src/components/common/Text'
import { TOUCH_TARGET } from '@/src/config/theme'
import { useLatest } from '@/src/hooks/useLatest'
import { useStyles } from '@/src/hooks/useStyles'

const THUMB = 14
const MOST_TICKS = 45

const Ticks = memo(function Ticks({ count }) {
  const styles = useStyles(scrubberStyles)
  return (
    <View style={styles.rail}>
      {count <= MOST_TICKS &&
        Array.from({ length: count }, (_, index) => <View key={index} style={styles.tick} />)}
    </View>
  )
})

// It lies over the slider rather than around it, since a gesture is set up again whenever its detector renders.
const TouchArea = memo(function TouchArea({ onTouch }) {
  const width = useRef(0)
  const gesture = useMemo(() => {
    const follow = ({ x }) => onTouch((x - THUMB / 2) / (width.current - THUMB))
    return Gesture.Pan().withTestId('day-scrub').runOnJS(true).minDistance(0).onBegin(follow).onUpdate(follow)
  }, [onTouch])
  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="day-scrubber-area"
        collapsable={false}
        style={StyleSheet.absoluteFill}
        onLayout={({ nativeEvent }) => (width.current = nativeEvent.layout.width)}
      />
    </GestureDetector>
  )
})

/** A slider over `count` places, which follows a finger from wherever it lands. */
export function DayScrubber({ count, place, caption, tone, onChange }) {
  const styles = useStyles(scrubberStyles)
  const last = Math.max(0, count - 1)

  function moveTo(target) {
    const next = Math.max(0, Math.min(last, Math.round(target)))
    if (count > 1 && next !== place) onChange(next)
  }
  const moveToShare = useLatest((share) => moveTo(share * last))

  return (
    <View
      testID="day-scrubber"
      {...sliderProps((direction) => moveTo(place + direction))}
      aria-label="Day"
      aria-valuemax={last}
      aria-valuenow={Math.max(0, place)}
      aria-valuetext={caption}
      style={styles.scrubber}
    >
      <Text variant="badge" tone={tone} style={styles.caption} adjustsFontSizeToFit {...TIGHT}>
        {caption}
      </Text>
      <View style={styles.track}>
        <Ticks count={count} />
        {place >= 0 && <View style={[styles[tone], { left: `${last ? (place / last) * 100 : 100}%` }]} />}
      </View>
      <TouchArea onTouch={moveToShare} />
    </View>
  )
}

const thumb = (backgroundColor) => ({
  position: 'absolute',
  width: THUMB,
  height: THUMB,
  marginLeft: -THUMB / 2,
  borderRadius: THUMB / 2,
  backgroundColor,
})

const scrubberStyles = ({ colors }) => ({
  scrubber: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center', gap: 3 },
  caption: { textAlign: 'center', fontSize: 12 },
  track: { height: THUMB, marginHorizontal: THUMB / 2, justifyContent: 'center' },
  rail: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: 1,
    backgroundColor: colors.control,
  },
  tick: { width: 1, height: 7, backgroundColor: colors.control },
  primary: thumb(colors.primary),
  warning: thumb(colors.warningText),
})
