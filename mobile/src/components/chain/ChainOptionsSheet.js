import { StyleSheet, View } from 'react-native'
import { Chips } from '@/src/components/common/Chips'
import { Icon } from '@/src/components/common/Icon'
import { Sheet } from '@/src/components/common/Sheet'
import { Text } from '@/src/components/common/Text'
import { Touchable } from '@/src/components/common/Touchable'
import { TOUCH_TARGET } from '@/src/config/theme'
import { SIDES, STRIKE_COUNTS, useColumnKeys, useSides, useStrikeCount } from './chainOptions'
import { COLUMNS } from './columns'
import { PresetChips } from './PresetChips'

function Section({ title, children }) {
  return (
    <View>
      <Text variant="label" tone="muted">
        {title}
      </Text>
      {children}
    </View>
  )
}

function ColumnPicker() {
  const [keys, setKeys] = useColumnKeys()
  return (
    <View style={styles.picker}>
      {COLUMNS.map(({ key, name }) => {
        const checked = keys.includes(key)
        return (
          <Touchable
            key={key}
            role="checkbox"
            aria-label={name}
            aria-checked={checked}
            disabled={checked && keys.length === 1}
            onPress={() => setKeys(checked ? keys.filter((other) => other !== key) : [...keys, key])}
            style={styles.column}
          >
            <Icon
              name={checked ? 'checkbox' : 'square-outline'}
              tone={checked ? 'primary' : 'muted'}
              size={20}
            />
            <Text variant="cell" style={styles.name}>
              {name}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

export function ChainOptionsSheet({ onClose }) {
  const [sides, setSides] = useSides()
  const [count, setCount] = useStrikeCount()
  return (
    <Sheet title="Chain options" onClose={onClose}>
      <Section title="Sides">
        <Chips label="Sides" options={SIDES} value={sides} onChange={setSides} />
      </Section>
      <Section title="Strikes around the money">
        <Chips label="Strikes around the money" options={STRIKE_COUNTS} value={count} onChange={setCount} />
      </Section>
      <Section title="Columns">
        <PresetChips />
        <ColumnPicker />
      </Section>
      <Text variant="caption" tone="muted">
        Shaded contracts are in the money. “&gt; OI” marks volume above open interest, and “&gt; spread” a
        parity gap that neither dividends nor the spreads explain.
      </Text>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { width: '33.3%', minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
})
