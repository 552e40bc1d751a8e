// The figures around the chart, in frames that a step leaves as they are.
import { memo } from 'react'
import { View } from 'react-native'
import { CUT_TO_BOX, ELIDED, SELF_CONTAINED, UNBOXED } from '@/src/components/common/containment'
import { LiveText } from '@/src/components/common/LiveText'
import { PINNED, Text, TIGHT, usePinnedScale } from '@/src/components/common/Text'
import { Touchable } from '@/src/components/common/Touchable'
import { useReplyStores } from '@/src/components/expiry/SelectedChain'
import { RADIUS, SPACE, TOUCH_TARGET } from '@/src/config/theme'
import { useStyles } from '@/src/hooks/useStyles'
import { useChart, useShownView, viewOf } from './ChartContext'
import { OptionsButton } from './ChartControls'
import { MEASURES, measuresOf } from './measures'
import { seriesFigures } from './seriesFigures'

// "—" would say that the series has no such figure.
const WAITING = '…'
// The docked tooltip covers the headline, and a sum's has more lines of notes.
const HEIGHT = 72
const NOTE_HEIGHT = 14

function Figure({ name, waiting = '', isNested, ...props }) {
  const select = (query) => (query.data ? (seriesFigures(viewOf(query))[name] ?? '') : waiting)
  const store = useReplyStores().byStrike
  return (
    <LiveText store={store} select={select} style={UNBOXED} {...(isNested ? PINNED : TIGHT)} {...props} />
  )
}

const useTextScale = () => Math.max(1, usePinnedScale())

const heightOf = ({ isSum, isNarrow, paneCount }) =>
  HEIGHT + (isSum ? NOTE_HEIGHT * (isNarrow && paneCount > 1 ? 3 : 1) : 0)

export const useHeadlineHeight = (shape) => heightOf(shape) * useTextScale()

/** A row of a set height, which grows with the text size. New words in it lay out nothing else on the page. */
export function Strip({ height, style, children }) {
  const styles = useStyles(headlineStyles)
  const scale = useTextScale()
  return (
    <View style={{ height: height * scale }}>
      <View style={[styles.strip, style]}>{children}</View>
    </View>
  )
}

const Label = ({ tone = 'muted', ...props }) => (
  <Text variant="columnHead" tone={tone} {...TIGHT} {...props} />
)

const MaxPainValue = ({ variant }) => (
  <Figure name="maxPain" waiting={WAITING} variant={variant} tone="warning" testID="max-pain-value" />
)

const SeriesHeadline = memo(function SeriesHeadline({ showsNext }) {
  const styles = useStyles(headlineStyles)
  return (
    <Strip height={HEIGHT} style={styles.headline}>
      <View style={styles.fill} accessible>
        <View style={styles.line}>
          <Label style={styles.whole}>Max pain</Label>
          <Text variant="footnote" tone="muted" testID="max-pain-basis" style={styles.gives} {...TIGHT}>
            <Figure name="basis" variant="footnote" tone="muted" isNested />
            <Figure name="carried" variant="badge" tone="warning" isNested />
          </Text>
        </View>
        <View style={styles.line}>
          <MaxPainValue variant="display" />
          <Text variant="caption" tone="muted" testID="max-pain-move" style={styles.gives} {...TIGHT}>
            <Figure name="move" variant="cellStrong" isNested />
            <Figure name="moveSince" variant="caption" tone="muted" isNested />
          </Text>
        </View>
        <Figure name="distance" variant="caption" testID="max-pain-distance" style={styles.distance} />
      </View>
      {showsNext && (
        <View style={styles.next} accessible testID="next-max-pain">
          <Label>Next, est.</Label>
          <Figure name="next" waiting={WAITING} variant="strong" />
          <Figure name="nextRange" variant="footnote" tone="muted" style={styles.range} />
        </View>
      )}
      <OptionsButton />
    </Strip>
  )
})

function SumHeadline({ isNarrow }) {
  const styles = useStyles(headlineStyles)
  const view = useShownView()
  const measures = measuresOf(useChart().metric)
  const key = measures.at(-1)
  const { noun, total } = MEASURES[key]
  return (
    <Strip height={heightOf({ isSum: true, isNarrow, paneCount: measures.length })} style={styles.headline}>
      <View style={styles.fill} accessible>
        <View style={styles.totals}>
          {['call', 'put'].map((side) => (
            <View key={side}>
              <Label>{`${side} ${noun}`}</Label>
              <Text variant="display" tone={side} testID={`sum-${side}s`} {...TIGHT}>
                {view ? total(view.totals(key)[`${side}s`]) : WAITING}
              </Text>
            </View>
          ))}
        </View>
        <Text variant="caption" tone="muted" {...TIGHT}>
          {'Max pain '}
          <MaxPainValue variant="caption" />
          {' (a sum of expiries has none)'}
        </Text>
      </View>
      <OptionsButton />
    </Strip>
  )
}

/** Max pain, its move and the estimate of the next; for a sum, the totals of the measure on show. */
export const Headline = ({ isSum, isNarrow, showsNext }) =>
  isSum ? <SumHeadline isNarrow={isNarrow} /> : <SeriesHeadline showsNext={showsNext} />

/** For the bar of a sideways phone. */
export const CompactMaxPain = memo(function CompactMaxPain() {
  const styles = useStyles(headlineStyles)
  return (
    <View style={styles.compact} accessible>
      <Label>Max pain</Label>
      <View style={styles.line}>
        <MaxPainValue variant="figure" />
        <Figure name="shortMove" variant="badge" />
      </View>
    </View>
  )
})

/** A tap brings the wall into view and opens its tooltip. */
export const Wall = memo(function Wall({ side, alignsEnd }) {
  const styles = useStyles(headlineStyles)
  const { showStrike, scene } = useChart()
  function show() {
    const wall = scene.get()?.view.analysis.walls[side]
    if (wall) showStrike(wall.strike)
  }
  return (
    <Touchable
      accessibilityHint="Shows this strike in the chart"
      style={[styles.wall, alignsEnd && styles.end]}
      onPress={show}
    >
      <Label tone={side}>{`${side === 'call' ? 'Call' : 'Put'} wall`}</Label>
      <View style={styles.wallLine}>
        <Figure
          name={`${side}Wall`}
          waiting={WAITING}
          variant="title"
          testID={`${side}-wall`}
          style={styles.whole}
        />
        <Figure name={`${side}WallSize`} variant="footnote" tone="muted" />
      </View>
    </Touchable>
  )
})

const headlineStyles = ({ colors }) => ({
  strip: { ...SELF_CONTAINED, inset: 0, flexDirection: 'row', alignItems: 'center' },
  headline: { paddingLeft: SPACE.card },

  fill: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  whole: { ...UNBOXED, flexShrink: 0 },
  gives: { ...ELIDED, ...CUT_TO_BOX, flex: 1 },
  distance: { ...ELIDED, ...CUT_TO_BOX, minHeight: 16 },
  // Dashed and in plain ink, so that it never passes for the figure itself.
  next: {
    minWidth: 80,
    marginLeft: 4,
    paddingHorizontal: 6,
    paddingVertical: 4,
    alignItems: 'center',
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.control,
  },

  range: { ...UNBOXED, minHeight: 15 },
  totals: { flexDirection: 'row', gap: 24 },
  compact: { minWidth: 92, paddingLeft: SPACE.card },
  wall: { minWidth: 100, minHeight: TOUCH_TARGET, paddingHorizontal: SPACE.card, justifyContent: 'center' },
  wallLine: { ...UNBOXED, flexDirection: 'row', alignItems: 'baseline', gap: 4 },
  end: { alignItems: 'flex-end' },
})
