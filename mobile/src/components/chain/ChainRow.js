import { createContext, memo, use } from 'react'
import { StyleSheet, View } from 'react-native'
import { PINNED, Text } from '@/src/components/common/Text'
import { CLIPPED, SELF_CONTAINED } from '@/src/components/common/containment'
import { Touchable } from '@/src/components/common/Touchable'
import { useLatest } from '@/src/hooks/useLatest'
import { useStore } from '@/src/hooks/useStore'
import { useStyles } from '@/src/hooks/useStyles'
import { formatStrike } from '@/src/utils/format'
import { Cell } from './Cell'
import { looksTheSame } from './rowViews'
import { ROW_HEIGHT, shrunkSize } from './tableLayout'
import { Track } from './Track'

// Long enough that the start of a scroll does not dim the row.
const PRESS_DELAY = 60
// Figures come by context, so that new ones leave the buttons and animated views around them alone.
const ViewContext = createContext(null)

/** Only the columns in view, or that a sideways move may bring into view. A row off screen waits for the move's end. */
function Cells({ side: { cells, inTheMoney }, row, type, left, frame: { layout, scroll, onScreen } }) {
  const follows = () => row >= onScreen.current.first && row < onScreen.current.end
  const first = useStore(scroll.position, ({ from, rested }) => (follows() ? Math.max(0, from) : rested))
  const to = useStore(scroll.position, ({ to, rested }) => (follows() ? to : rested))
  return cells.slice(first, to + layout.visible).map(({ text, faint, loud, bar, flag }, index) => (
    <Cell
      key={first + index}
      column={first + index}
      left={left}
      text={text}
      // Muted text has too little contrast on the shading.
      faint={faint && !inTheMoney}
      loud={loud}
      bar={bar}
      flag={flag}
      type={type}
      layout={layout}
    />
  ))
}

/** The button around it takes its name from this group, which puts each figure after its column's name. */
function Figures({ type, left, frame }) {
  const styles = useStyles(rowStyles)
  const { view, index } = use(ViewContext)
  const side = view[type]
  return (
    <View role="group" aria-label={side.spoken} style={styles.figures}>
      <Cells side={side} row={index} type={type} left={left} frame={frame} />
    </View>
  )
}

const Side = memo(function Side({ type, left, isListed, inTheMoney, isMarked, onOpen, frame }) {
  const styles = useStyles(rowStyles)
  return (
    <Touchable
      disabled={!isListed}
      onPress={() => onOpen(type)}
      unstable_pressDelay={PRESS_DELAY}
      style={inTheMoney ? styles.inTheMoney : styles.side}
    >
      <Track left={left} frame={frame}>
        <Figures type={type} left={left} frame={frame} />
      </Track>
      {isMarked && <View style={styles.outline} />}
    </Touchable>
  )
})

const Strike = memo(function Strike({ strike, isMaxPain, isMarked, frame: { layout, onChoose } }) {
  const styles = useStyles(rowStyles)
  const text = formatStrike(strike)
  const fontSize = shrunkSize(text, layout.strikeWidth, layout.textScale)
  const Frame = onChoose ? Touchable : View
  const button = onChoose && { onPress: () => onChoose(strike), unstable_pressDelay: PRESS_DELAY }
  return (
    <Frame style={[styles.strike, isMaxPain && styles.maxPain, { width: layout.strikeWidth }]} {...button}>
      <Text
        variant="cellStrong"
        tone={isMaxPain ? 'warning' : 'text'}
        style={fontSize && { fontSize }}
        {...PINNED}
      >
        {text}
      </Text>
      {isMaxPain && (
        <Text variant="badge" tone="warning" allowFontScaling={false} style={styles.tag}>
          Max pain
        </Text>
      )}
      {isMarked && <View testID="chain-mark" style={styles.outline} />}
    </Frame>
  )
})

function Row({ viewOf, strike, index, mark, frame }) {
  const styles = useStyles(rowStyles)
  const view = viewOf(strike)
  const open = useLatest((type) => frame.onOpen(view[type].contractSymbol))
  const [left, right] = frame.sides.map(
    (type, place) =>
      type && (
        <Side
          key={type}
          type={type}
          left={place === 0}
          isListed={Boolean(view[type].contractSymbol)}
          inTheMoney={view[type].inTheMoney}
          isMarked={mark === type}
          onOpen={open}
          frame={frame}
        />
      ),
  )
  return (
    <ViewContext value={{ view, index }}>
      <View testID={`chain-row-${strike}`} style={[styles.row, { top: index * ROW_HEIGHT }]}>
        {left}
        <Strike strike={strike} isMaxPain={view.isMaxPain} isMarked={mark !== null} frame={frame} />
        {right}
      </View>
    </ViewContext>
  )
}

const PLACE = ['strike', 'index', 'mark', 'frame', 'subject']

/**
 * One strike. A refresh renders it only when something that it shows has changed, and not while it `isAside`, off
 * screen, unless the `subject` changes: the series, day and model. `mark` outlines the 'strike', or that and the
 * 'call' or 'put'. `frame` is from ChainTable.
 */
export const ChainRow = memo(
  Row,
  (a, b) =>
    PLACE.every((name) => a[name] === b[name]) &&
    (b.isAside || looksTheSame(a.viewOf(a.strike), b.viewOf(b.strike))),
)

const side = { flex: 1, ...CLIPPED }

const rowStyles = ({ colors }) => ({
  row: {
    ...SELF_CONTAINED,
    left: 0,
    right: 0,
    height: ROW_HEIGHT,
    flexDirection: 'row',
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  side,
  figures: { flex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center' },
  inTheMoney: { ...side, backgroundColor: colors.inTheMoney },
  strike: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.page,
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderRightWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  maxPain: { backgroundColor: colors.warningSoft },
  outline: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    right: 0,
    borderWidth: 2,
    borderColor: colors.primary,
    pointerEvents: 'none',
  },
  tag: { marginTop: -2, fontSize: 10, lineHeight: 12 },
})
