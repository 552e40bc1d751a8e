import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text, TIGHT } from '@/src/components/common/Text'
import { Touchable } from '@/src/components/common/Touchable'
import { useStyles } from '@/src/hooks/useStyles'
import { formatStrike } from '@/src/utils/format'
import { Cell } from './Cell'
import { looksTheSame, spokenSide } from './rowViews'
import { ROW_HEIGHT, shrunkSize } from './tableLayout'
import { Track } from './Track'

function Side({ view, type, left, frame }) {
  const styles = useStyles(rowStyles)
  const { columns, layout, onOpen } = frame
  const side = view[type]
  return (
    <Touchable
      disabled={!side.contractSymbol}
      onPress={() => onOpen(side.contractSymbol)}
      // Long enough that the start of a scroll does not dim the row.
      unstable_pressDelay={60}
      style={side.inTheMoney ? styles.inTheMoney : styles.side}
    >
      {/* The button takes its name from this group, which puts each figure after its column's name. */}
      <Track left={left} frame={frame} role="group" aria-label={spokenSide(view, type, columns)}>
        {/* Muted text has too little contrast on the shading. */}
        {side.cells.map(({ text, faint, bar, flag }, index) => (
          <Cell
            key={columns[index].key}
            text={text}
            faint={faint && !side.inTheMoney}
            bar={bar}
            flag={flag}
            type={type}
            layout={layout}
          />
        ))}
      </Track>
    </Touchable>
  )
}

function Strike({ view: { strike, isMaxPain }, chosen, layout: { strikeWidth, textScale } }) {
  const styles = useStyles(rowStyles)
  const text = formatStrike(strike)
  const fontSize = shrunkSize(text, strikeWidth, textScale)
  return (
    <View
      style={[styles.strike, isMaxPain && styles.maxPain, chosen && styles.chosen, { width: strikeWidth }]}
    >
      <Text
        variant="cellStrong"
        tone={isMaxPain ? 'warning' : 'text'}
        style={fontSize && { fontSize }}
        {...TIGHT}
      >
        {text}
      </Text>
      {isMaxPain && (
        <Text variant="badge" tone="warning" allowFontScaling={false} style={styles.tag}>
          Max pain
        </Text>
      )}
    </View>
  )
}

function Row({ view, index, chosen, frame }) {
  const styles = useStyles(rowStyles)
  const [left, right] = frame.sides
  return (
    <View testID={`chain-row-${view.strike}`} style={[styles.row, { top: index * ROW_HEIGHT }]}>
      {left && <Side view={view} type={left} left frame={frame} />}
      <Strike view={view} chosen={chosen} layout={frame.layout} />
      <Side view={view} type={right} frame={frame} />
    </View>
  )
}

/** One strike. A refresh renders it only when something that it shows has changed. `frame` is from ChainTable. */
export const ChainRow = memo(
  Row,
  (a, b) =>
    a.index === b.index && a.chosen === b.chosen && a.frame === b.frame && looksTheSame(a.view, b.view),
)

const side = { flex: 1, overflow: 'hidden' }

const rowStyles = ({ colors }) => ({
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: ROW_HEIGHT,
    flexDirection: 'row',
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  side,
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
  chosen: { borderWidth: 2, borderLeftWidth: 2, borderRightWidth: 2, borderColor: colors.primary },
  tag: { marginTop: -2, fontSize: 10, lineHeight: 12 },
})
