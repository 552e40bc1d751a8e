import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text, TIGHT } from '@/src/components/common/Text'

/** `items` is `[{ label, color, mark }]`, where `mark` is 'bar', 'thinBar', 'line' or 'dashed'. */
export const Legend = memo(function Legend({ items, style }) {
  return (
    <View style={[styles.legend, style]}>
      {items.map(({ label, color, mark = 'line' }, place) => (
        <View key={place} style={styles.item}>
          {mark === 'dashed' && <View style={[styles.dashed, { backgroundColor: color }]} />}
          <View style={[styles[mark], { backgroundColor: color }]} />
          <Text variant="caption" tone="muted" style={styles.label} {...TIGHT}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  )
})

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 2 },
  item: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  label: { marginLeft: 2 },
  bar: { width: 10, height: 10, borderRadius: 2 },
  thinBar: { width: 4, height: 10, borderRadius: 1 },
  line: { width: 12, height: 2 },
  dashed: { width: 5, height: 2 },
})
