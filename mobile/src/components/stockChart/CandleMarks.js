import { StyleSheet, View } from 'react-native'
import { G, Path, Text as SvgText } from 'react-native-svg'
import { Line } from '@/src/components/charts/Line'
import { px } from '@/src/components/charts/paths'
import { Text } from '@/src/components/common/Text'
import { FONTS } from '@/src/config/theme'
import { useTheme } from '@/src/context/ThemeContext'
import { TAG_HEIGHT } from './candleScene'

export function Candles({ paths: { up, down } }) {
  const { colors } = useTheme()
  return (
    <>
      <Path d={up.volume} fill={colors.call} fillOpacity={0.3} />
      <Path d={down.volume} fill={colors.put} fillOpacity={0.3} />
      <Path d={up.candles} fill={colors.call} testID="candles-up" />
      <Path d={down.candles} fill={colors.put} testID="candles-down" />
    </>
  )
}

export function StudyMarks({ area, line, dashed, dots, level, color }) {
  return (
    <G testID="indicator">
      {area ? <Path d={area} fill={color} fillOpacity={0.07} /> : null}
      {line ? <Line d={line} color={color} width={area ? 1 : 1.5} /> : null}
      {dashed ? <Line d={dashed} color={color} width={1} dashed /> : null}
      {dots ? <Line d={dots} color={color} width={2.5} /> : null}
      {level ? <Line d={level} color={color} width={1} /> : null}
    </G>
  )
}

/** On a patch of the ground's colour, so that they read over candles. */
export function PlotLabels({ labels }) {
  const { colors } = useTheme()
  const patches = labels.map(({ x, y, width }) => `M${px(x)} ${px(y + 2)}h${width}v-11h${-width}z`)
  return (
    <G fontFamily={FONTS.medium} fontSize={10} fill={colors.text}>
      <Path d={patches.join('')} fill={colors.card} fillOpacity={0.8} />
      {labels.map(({ x, y, text }, place) => (
        <SvgText key={place} x={px(x + 2)} y={px(y)}>
          {text}
        </SvgText>
      ))}
    </G>
  )
}

/** The newest close, on the price axis. */
export function PriceTag({ y, label, rising, width }) {
  const { colors } = useTheme()
  const backgroundColor = rising ? colors.callText : colors.putText
  return (
    <View style={[styles.tag, { top: y - TAG_HEIGHT / 2, minWidth: width - 2, backgroundColor }]}>
      <Text variant="badge" tone="onPrimary" maxFontSizeMultiplier={1} testID="last-close">
        {label}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  tag: {
    position: 'absolute',
    right: -3,
    height: TAG_HEIGHT,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: 4,
    pointerEvents: 'none',
  },
})
