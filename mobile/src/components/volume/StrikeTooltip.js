import { View } from 'react-native'
import { tooltipLeft } from '@/src/components/charts/Crosshair'
import { IconButton } from '@/src/components/common/Button'
import { PINNED, Text, TIGHT } from '@/src/components/common/Text'
import { Touchable } from '@/src/components/common/Touchable'
import { Unseen } from '@/src/components/common/Unseen'
import { useOpenTab } from '@/src/components/symbol/views'
import { RADIUS, TOUCH_TARGET } from '@/src/config/theme'
import { useStyles } from '@/src/hooks/useStyles'
import { formatStrike } from '@/src/utils/format'
import { CONTROLS_WIDTH } from './ChartControls'
import { useHeadlineHeight } from './Headline'

const FLOATING_WIDTH = 330
const CLEARANCE = 12

function Column({ name, noun, call, put }) {
  const styles = useStyles(tooltipStyles)
  return (
    <View style={styles.column}>
      <Text variant="columnHead" tone="muted" aria-hidden {...TIGHT}>
        {name}
      </Text>
      <Unseen>{` Call ${noun} `}</Unseen>
      <Text variant="cellStrong" tone="call" style={styles.cell} {...TIGHT}>
        {call}
      </Text>
      <Unseen>{` Put ${noun} `}</Unseen>
      <Text variant="cellStrong" tone="put" style={styles.cell} {...TIGHT}>
        {put}
      </Text>
    </View>
  )
}

function Strike({ strike, opensChain }) {
  const styles = useStyles(tooltipStyles)
  const openTab = useOpenTab()
  const Frame = opensChain ? Touchable : View
  const link = { accessibilityHint: 'Opens it in the chain', onPress: () => openTab('chain', strike) }
  return (
    <Frame style={styles.strike} {...(opensChain && link)}>
      <Text variant="columnHead" tone="muted" {...TIGHT}>
        {'Strike '}
      </Text>
      <Text variant="title" testID="tooltip-strike" style={styles.strikeValue} {...TIGHT}>
        {formatStrike(strike)}
      </Text>
      {opensChain && (
        <Text variant="badge" tone="primary" {...TIGHT}>
          {' Chain ›'}
        </Text>
      )}
    </Frame>
  )
}

// Beside the bar and under the first pane's labels, or narrower if that side has not the room.
function floatingPlace(strike, { frame, panes, slotWidth }) {
  const x = frame.x(strike)
  const clearance = slotWidth / 2 + CLEARANCE
  const width = Math.min(FLOATING_WIDTH, Math.max(x, frame.width - x) - clearance)
  return { top: panes[0].scale.top, left: tooltipLeft(x, width, frame.width, clearance), width }
}

/**
 * A strike's figures. A phone's plot has no room for them beside a bar, so there they are docked above it, where
 * they hide no bar and no finger hides them.
 */
export function StrikeTooltip({ readout: { strike, columns, notes }, scene, mayDock, opensChain, onClose }) {
  const styles = useStyles(tooltipStyles)
  const isNarrow = scene.frame.width + scene.frame.axisWidth < CONTROLS_WIDTH
  const minHeight =
    useHeadlineHeight({ isSum: scene.view.isSum, isNarrow, paneCount: scene.panes.length }) - 3
  const docks = mayDock && scene.frame.width < 2 * (FLOATING_WIDTH + CLEARANCE)
  return (
    <View
      testID="chart-tooltip"
      style={[styles.tooltip, docks ? [styles.docked, { minHeight }] : floatingPlace(strike, scene)]}
    >
      <View style={styles.table}>
        <Strike strike={strike} opensChain={opensChain} />
        <View style={styles.sides} aria-hidden>
          {['Calls', 'Puts'].map((side) => (
            <Text key={side} variant="caption" tone="muted" style={styles.cell} {...TIGHT}>
              {side}
            </Text>
          ))}
        </View>
        {columns.map(({ key, ...column }) => (
          <Column key={key} {...column} />
        ))}
        {docks && (
          <IconButton
            icon="close"
            label="Close the tooltip"
            tone="muted"
            size={18}
            onPress={onClose}
            style={styles.close}
          />
        )}
      </View>
      <View style={styles.notes}>
        {notes.map((note) => (
          <Text
            key={note}
            variant="footnote"
            tone="muted"
            numberOfLines={isNarrow ? 2 : 3 - notes.length}
            style={styles.note}
            {...PINNED}
          >
            {note}
          </Text>
        ))}
      </View>
    </View>
  )
}

const tooltipStyles = ({ colors }) => ({
  tooltip: {
    position: 'absolute',
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.control,
    backgroundColor: colors.card,
    pointerEvents: 'box-none',
  },
  docked: {
    bottom: '100%',
    left: 4,
    right: 4,
    marginBottom: 1,
    backgroundColor: colors.page,
    pointerEvents: 'auto',
  },
  table: { flexDirection: 'row', columnGap: 4, pointerEvents: 'box-none' },
  strike: { minWidth: TOUCH_TARGET + 6, minHeight: TOUCH_TARGET },
  strikeValue: { lineHeight: 19 },
  // Touches pass through the figures to the plot under them.
  sides: { justifyContent: 'flex-end', pointerEvents: 'none' },
  column: { flexGrow: 1, alignItems: 'flex-end', pointerEvents: 'none' },
  notes: { pointerEvents: 'none' },
  cell: { lineHeight: 17 },
  note: { lineHeight: 14 },
  close: { marginRight: -12, marginLeft: -4 },
})
