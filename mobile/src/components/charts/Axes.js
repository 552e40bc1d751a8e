import { memo } from 'react'
import { StyleSheet } from 'react-native'
import Svg from 'react-native-svg'
import { SELF_CONTAINED } from '@/src/components/common/containment'
import { FONTS } from '@/src/config/theme'
import { useTheme } from '@/src/context/ThemeContext'
import { hasSameFields } from '@/src/utils/hasSameFields'
import { horizontalPath, px } from './paths'
import { GroupedLabel, LabelGroup, Path } from './shapes'

const AXIS_FONT = { fontFamily: FONTS.regular, fontSize: 11 }
// Half a character's width, to tell which labels an edge would cut.
const HALF_CHARACTER = 3.2

const sameTicks = (before, after) =>
  before.length === after.length && before.every((tick, at) => hasSameFields(tick, after[at]))

// Scenes are built afresh for each drawing, and their axes often come out the same.
const memoByTicks = (Component) =>
  memo(
    Component,
    (before, after) => hasSameFields(after, before, 'ticks') && sameTicks(before.ticks, after.ticks),
  )

function Labels({ labels, anchor }) {
  return (
    <LabelGroup {...AXIS_FONT} fill={useTheme().colors.muted} textAnchor={anchor}>
      {labels.map(({ x, y, label }, index) => (
        <GroupedLabel key={index} x={px(x)} y={px(y)}>
          {label}
        </GroupedLabel>
      ))}
    </LabelGroup>
  )
}

const Grid = memoByTicks(function Grid({ ticks, ...across }) {
  const d = ticks.map(({ y }) => horizontalPath(across, y)).join('')
  return <Path d={d} stroke={useTheme().colors.border} strokeWidth={0.75} />
})

const isCut = ({ x, label }, width) =>
  Math.min(Math.abs(x), Math.abs(x - width)) < label.length * HALF_CHARACTER

const XLabels = memoByTicks(function XLabels({ ticks, width, y }) {
  const labels = ticks.filter((tick) => !isCut(tick, width)).map(({ x, label }) => ({ x, y, label }))
  return <Labels labels={labels} anchor="middle" />
})

/** The grid and the x labels, which move with the data. */
export const MovingAxes = ({ frame: { width, height, margin }, xTicks, yTicks }) => (
  <>
    <Grid ticks={yTicks} width={width} margin={margin} />
    <XLabels ticks={xTicks} width={width} y={height + 15} />
  </>
)

export const ValueLabels = memoByTicks(function ValueLabels({ x, ticks }) {
  return <Labels labels={ticks.map(({ y, label }) => ({ x, y: Math.max(y + 4, 9), label }))} anchor="end" />
})

/** The strip at a plot's right, for its `ValueLabels`. */
export const ValueAxis = ({ width, height, children }) => (
  <Svg width={width} height={height + 8} style={styles.axis} aria-hidden>
    {children}
  </Svg>
)

const styles = StyleSheet.create({ axis: { ...SELF_CONTAINED, top: 0, right: 0, pointerEvents: 'none' } })
