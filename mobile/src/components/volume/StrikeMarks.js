import { memo } from 'react'
import { StyleSheet } from 'react-native'
import { Path, Text as SvgText } from 'react-native-svg'
import { Line } from '@/src/components/charts/Line'
import { barPath, px, verticalPath } from '@/src/components/charts/paths'
import { Badge } from '@/src/components/common/Badge'
import { Touchable } from '@/src/components/common/Touchable'
import { FONTS, TOUCH_TARGET } from '@/src/config/theme'
import { useTheme } from '@/src/context/ThemeContext'
import { FLAG_HEIGHT } from './strikeScene'

// Both lines are broken, so that neither passes for a bar.
const LOOKS = {
  pain: { tone: 'warning', line: 'warning', fill: 'warningSoft', text: 'warningText', dashes: [7, 3] },
  spot: { tone: 'primary', line: 'primary', fill: 'primarySoft', text: 'primary', dashes: [2, 3] },
}
const CORNER = 5

function pillPath(left, width) {
  const across = width - 2 * CORNER
  const down = FLAG_HEIGHT - 2 * CORNER
  const turn = (x, y) => `a${CORNER} ${CORNER} 0 0 1 ${x * CORNER} ${y * CORNER}`
  return `M${px(left + CORNER)} 0h${across}${turn(1, 1)}v${down}${turn(-1, 1)}h${-across}${turn(-1, -1)}v${-down}${turn(1, -1)}`
}

export function PainZone({ zone: { left, right }, top, bottom }) {
  return (
    <Path d={barPath(left, right - left, bottom, top)} fill={useTheme().colors.painZone} testID="pain-zone" />
  )
}

/** The line of max pain or of the spot, with its flag while it is in view. */
export const StrikeMark = memo(function StrikeMark({ kind, x, left, width, label, side, bottom }) {
  const { colors } = useTheme()
  const look = LOOKS[kind]
  return (
    <>
      <Line
        d={verticalPath(x, FLAG_HEIGHT + 1, bottom)}
        color={colors[look.line]}
        width={1.5}
        dashed={look.dashes}
        testID={`${kind}-line`}
      />
      {!side && <Path d={pillPath(left, width)} fill={colors[look.fill]} />}
      {!side && (
        <SvgText
          x={px(left + width / 2)}
          y={13}
          textAnchor="middle"
          fontFamily={FONTS.medium}
          fontSize={11}
          fill={colors[look.text]}
        >
          {label}
        </SvgText>
      )}
    </>
  )
})

/** Stands at the edge for a line that is out of view, and scrolls to it. */
export function EdgeMarker({ mark: { kind, label, side, left, value }, onPress }) {
  return (
    <Touchable
      aria-label={`Scroll to ${label}`}
      style={[styles.edge, { left }]}
      onPress={() => onPress(value)}
    >
      <Badge tone={LOOKS[kind].tone} label={side === 'left' ? `← ${label}` : `${label} →`} />
    </Touchable>
  )
}

// The radius gives it a background, without which Android passes its touches to the plot's gestures.
const styles = StyleSheet.create({
  edge: { position: 'absolute', top: 0, height: TOUCH_TARGET, borderRadius: CORNER },
})
