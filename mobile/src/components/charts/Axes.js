import { memo } from 'react'
import { StyleSheet } from 'react-native'
import Svg, { G, Path, Text as SvgText } from 'react-native-svg'
import { FONTS } from '@/src/config/theme'
import { useTheme } from '@/src/context/ThemeContext'
import { horizontalPath, px } from './paths'

const AXIS_FONT = { fontFamily: FONTS.regular, fontSize: 11 }
// Half a label's width: one nearer the edge than this would be cut.
const HALF_CHARACTER = 3.2

const Label = memo(function Label({ x, y, label }) {
  return (
    <SvgText x={x} y={y}>
      {label}
    </SvgText>
  )
})

const isCut = ({ x, label }, width) =>
  Math.min(Math.abs(x), Math.abs(x - width)) < label.length * HALF_CHARACTER

/** The grid and the x labels, which move with the data. */
export function MovingAxes({ frame, xTicks, yTicks }) {
  const { colors } = useTheme()
  return (
    <>
      <Path
        d={yTicks.map(({ y }) => horizontalPath(frame, y)).join('')}
        stroke={colors.border}
        strokeWidth={0.75}
      />
      <G {...AXIS_FONT} fill={colors.muted} textAnchor="middle">
        {xTicks
          .filter((tick) => !isCut(tick, frame.width))
          .map(({ x, label }, index) => (
            <Label key={index} x={px(x)} y={frame.height + 15} label={label} />
          ))}
      </G>
    </>
  )
}

export function ValueAxis({ frame, ticks }) {
  const { colors } = useTheme()
  return (
    <Svg width={frame.axisWidth} height={frame.height + 8} style={styles.axis} aria-hidden>
      <G {...AXIS_FONT} fill={colors.muted} textAnchor="end">
        {ticks.map(({ y, label }, index) => (
          <Label key={index} x={frame.axisWidth - 1} y={px(Math.max(y + 4, 9))} label={label} />
        ))}
      </G>
    </Svg>
  )
}

const styles = StyleSheet.create({ axis: { position: 'absolute', right: 0, pointerEvents: 'none' } })
