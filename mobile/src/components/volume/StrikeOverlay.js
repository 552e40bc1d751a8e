import { memo } from 'react'
import { View } from 'react-native'
import { Text, TIGHT } from '@/src/components/common/Text'
import { Touchable } from '@/src/components/common/Touchable'
import { TOUCH_TARGET } from '@/src/config/theme'
import { useStyles } from '@/src/hooks/useStyles'
import { LOOKS, PILL_RADIUS, pointing } from './StrikeDrawing'
import { FLAG_HEIGHT } from './strikeScene'

const PILL_TOP = 4

const Marker = memo(function Marker({ kind, label, side, value, action, left, onPress, testID }) {
  const styles = useStyles(overlayStyles)
  return (
    <Touchable
      testID={testID}
      aria-label={action ? `${action} ${label}` : undefined}
      style={left === undefined ? styles.marker : [styles.flag, { left }]}
      onPress={() => onPress(value)}
    >
      <Text variant="badge" style={styles[kind]} {...TIGHT}>
        {pointing(label, side)}
      </Text>
    </Touchable>
  )
})

const PaneTitle = memo(function PaneTitle({ title }) {
  const styles = useStyles(overlayStyles)
  return (
    <View style={styles.title}>
      <Text variant="columnHead" tone="muted" style={styles.titleWords} {...TIGHT}>
        {title}
      </Text>
    </View>
  )
})

const sameLabels = (before, after) =>
  JSON.stringify(before.labels) === JSON.stringify(after.labels) && before.onFit === after.onFit

const PaneLabels = memo(function PaneLabels({ labels, onShow, onFit }) {
  const styles = useStyles(overlayStyles)
  const { top, middle, width, title, note, cutAt, markers } = labels
  const [left, right] = ['left', 'right'].map((side, place) => {
    const marker = markers[place]
    return (
      marker && (
        <Marker
          key={side}
          testID={`edge-marker-${side}`}
          kind={marker.side}
          label={marker.label}
          side={side}
          value={marker.strike}
          action="Go to"
          onPress={onShow}
        />
      )
    )
  })
  return (
    <>
      <View style={[styles.head, { top, width }]}>
        {left}
        <PaneTitle title={title} />
        {cutAt && <Marker kind="spot" label={`Fit ${cutAt}`} onPress={onFit} testID="fit-axis" />}
        {right}
      </View>
      {note && (
        <View style={[styles.note, { top: middle, width }]}>
          <Text variant="cell" tone="muted" style={styles.noteWords} {...TIGHT}>
            {note}
          </Text>
        </View>
      )}
    </>
  )
}, sameLabels)

/** What stays put over the plot: the panes' titles, and a marker for each line or large bar that is out of view. */
export function StrikeOverlay({ scene: { frame, panes, marks }, onScrollTo, onShow, onFit }) {
  return (
    <>
      {panes.map(({ key, ceiling, scale, title, note, cutAt, markers }) => {
        const middle = scale.top + (scale.bottom - scale.top) / 4
        const labels = { top: ceiling, middle, width: frame.width, title, note, cutAt, markers }
        return <PaneLabels key={key} labels={labels} onShow={onShow} onFit={onFit} />
      })}
      {marks.map(
        ({ kind, label, side, value, left }) =>
          side && (
            <Marker
              key={kind}
              {...{ kind, label, side, value, left }}
              action="Scroll to"
              onPress={onScrollTo}
            />
          ),
      )}
    </>
  )
}

function overlayStyles({ colors }) {
  const pill = ({ fill, text }) => ({
    color: colors[text],
    backgroundColor: colors[fill],
    borderRadius: PILL_RADIUS,
    overflow: 'hidden',
    paddingHorizontal: 5,
    paddingVertical: 1.5,
  })
  // The radius gives it a background, without which Android passes its touches to the plot's gestures.
  const target = { height: TOUCH_TARGET, borderRadius: PILL_RADIUS }
  return {
    ...Object.fromEntries(Object.entries(LOOKS).map(([kind, look]) => [kind, pill(look)])),
    // A flag's target reaches upward, since a pane's marker may be just under it.
    flag: { ...target, position: 'absolute', top: FLAG_HEIGHT - TOUCH_TARGET, justifyContent: 'flex-end' },
    marker: { ...target, paddingTop: PILL_TOP },
    head: { position: 'absolute', flexDirection: 'row', gap: 4, paddingLeft: 4, pointerEvents: 'box-none' },
    // On a View, because Android ignores `pointerEvents` on text.
    title: { flex: 1, alignItems: 'flex-start', paddingTop: PILL_TOP + 2, pointerEvents: 'none' },
    titleWords: { maxWidth: '100%', paddingHorizontal: 4, backgroundColor: colors.card },
    note: { position: 'absolute', alignItems: 'center', pointerEvents: 'none' },
    noteWords: { paddingHorizontal: 8, paddingVertical: 4, backgroundColor: colors.card },
  }
}
