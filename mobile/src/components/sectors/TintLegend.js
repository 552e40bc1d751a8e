import { StyleSheet, View } from 'react-native'
import { Text, TIGHT } from '@/src/components/common/Text'
import { useTheme } from '@/src/context/ThemeContext'
import { formatSignedPercent } from '@/src/utils/format'
import { TINTS } from './sectors'

const side = (color) => TINTS.map(({ opacity }) => ({ color, opacity }))
const SWATCHES = [...side('put').reverse(), ...side('call')]
const EDGES = TINTS.slice(1).map(({ from }) => from)
const MARKS = [...EDGES.map((edge) => -edge).reverse(), 0, ...EDGES]

export function TintLegend() {
  const { colors } = useTheme()
  return (
    <View aria-hidden style={styles.legend}>
      <View style={styles.swatches}>
        {SWATCHES.map(({ color, opacity }) => (
          <View key={color + opacity} style={[styles.swatch, { backgroundColor: colors[color], opacity }]} />
        ))}
      </View>
      <View style={styles.marks}>
        {MARKS.map((mark) => (
          <Text key={mark} variant="caption" tone="muted" style={styles.mark} {...TIGHT}>
            {formatSignedPercent(mark, 0)}
          </Text>
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  legend: { alignSelf: 'center', width: 252, gap: 2, marginTop: 4 },
  swatches: { flexDirection: 'row', gap: 2 },
  swatch: { flex: 1, height: 6, borderRadius: 2 },
  marks: { flexDirection: 'row', justifyContent: 'center' },
  mark: { width: `${100 / SWATCHES.length}%`, textAlign: 'center' },
})
