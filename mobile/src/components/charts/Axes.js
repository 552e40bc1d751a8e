import { memo } from 'react'
import { StyleSheet } from 'react-native'
import Svg from 'react-native-svg'
import { SELF_CONTAINED } from '@/src/components/common/containment'
import { FONTS } from '@/src/config/theme'
import { useTheme } from '@/src/context/ThemeContext'
import { horizontalPath, px } from './paths'
import { G, Path, SvgText } from './shapes'

const AXIS_FONT = { fontFamily: FONTS.regular, fontSize: 11 }
// Half a character's width, to tell which labels an edge would cut.
const HALF_CHARACTER = 3.2

// Scenes are built afresh for each drawing, and their axes often come out the same.
const memoByValue = (Component) =>
  memo(Component, (before, after) => JSON.stringify(before) === JSON.stringify(after))

function Labels({ labels, anchor }) {
  return (
    <G {...AXIS_FONT} fill={useTheme().colors.muted} textAnchor={anchor}>
      {labels.map(({ x, y, label }, index) => (
        <SvgText key={index} x={px(x)} y={px(y)}>
          {label}
        </SvgText>
      ))}
    </G>
  )
}

const XLabels = memoByValue(Labels)

const Grid = memo(function Grid({ d }) {
  return <Path d={d} stroke={useTheme().colors.border} strokeWidth={0.75} />
})

const isCut = ({ x, label }, width) =>
  Math.min(Math.abs(x), Math.abs(x - width)) < label.length * HALF_CHARACTER

/** The grid and the x labels, which move with the data. */
export function MovingAxes({ frame, xTicks, yTicks }) {
  const labels = xTicks
    .filter((tick) => !isCut(tick, frame.width))
    .map(({ x, label }) => ({ x, y: frame.height + 15, label }))
  return (
    <>
      <Grid d={yTicks.map(({ y }) => horizontalPath(frame, y)).join('')} />
      <XLabels labels={labels} anchor="middle" />
    </>
  )
}

export const ValueLabels = ({ x, ticks }) => (
  <Labels labels={ticks.map(({ y, label }) => ({ x, y: Math.max(y + 4, 9), label }))} anchor="end" />
)

export const ValueAxis = memoByValue(function ValueAxis({ width, height, inset = 1, ticks }) {
  return (
    <Svg width={width} height={height + 8} style={styles.axis} aria-hidden>
      <ValueLabels x={width - inset} ticks={ticks} />
    </Svg>
  )
})

const styles = StyleSheet.create({ axis: { ...SELF_CONTAINED, top: 0, right: 0, pointerEvents: 'none' } })
