import { isIndex } from '@ovc/shared'
import { StyleSheet, View } from 'react-native'
import { Chips } from '@/src/components/common/Chips'
import { Icon } from '@/src/components/common/Icon'
import { SwitchRow } from '@/src/components/common/Row'
import { Sheet } from '@/src/components/common/Sheet'
import { Text } from '@/src/components/common/Text'
import { Touchable } from '@/src/components/common/Touchable'
import { TOUCH_TARGET } from '@/src/config/theme'
import { useExpiry } from '@/src/context/ExpiryContext'
import { useColumnChoice, useEarlyExercise } from './chainOptions'
import { COLUMNS } from './columns'

const SIDES = [
  { value: 'both', label: 'Both sides' },
  { value: 'call', label: 'Calls' },
  { value: 'put', label: 'Puts' },
]

const STRIKE_COUNTS = [
  { value: 10, label: '10' },
  { value: 20, label: '20' },
  { value: 40, label: '40' },
  { value: 'all', label: 'All strikes' },
]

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

/** A tick edits the trader's own columns. Once there are some it shows those, so that a preset never replaces them. */
function ColumnPicker() {
  const { keys: shown, mine, preset, presets, setPreset, setMine } = useColumnChoice()
  const keys = mine ?? shown
  return (
    <>
      <Section title="Columns">
        <Chips label="Column preset" options={presets} value={preset} onChange={setPreset} />
      </Section>
      <Section title={mine ? 'Mine, in the order ticked' : 'Change these to make Mine'}>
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
                onPress={() => setMine(checked ? keys.filter((other) => other !== key) : [...keys, key])}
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
      </Section>
    </>
  )
}

export function ChainOptionsSheet({ sides, onSides, count, onCount, onClose }) {
  const { symbol } = useExpiry()
  const [earlyExercise, setEarlyExercise] = useEarlyExercise()
  return (
    <Sheet title="Chain options" onClose={onClose}>
      {!isIndex(symbol) && (
        <SwitchRow
          label="American model"
          detail="IV and Greeks allow for early exercise, as brokers’ do. Off, they are Black-Scholes."
          value={earlyExercise}
          onChange={setEarlyExercise}
        />
      )}
      <Section title="Sides">
        <Chips label="Sides" options={SIDES} value={sides} onChange={onSides} />
      </Section>
      <Section title="Strikes around the money">
        <Chips label="Strikes around the money" options={STRIKE_COUNTS} value={count} onChange={onCount} />
      </Section>
      <ColumnPicker />
      <Text variant="caption" tone="muted">
        Shaded contracts are in the money. “&gt; OI” marks volume above open interest, and “&gt; spread” a
        parity gap that neither the forward nor the spreads explain. A price with a time over it is an old
        quote. A seller’s yield is annualised: time value at the bid, over a put’s strike or a call’s spot.
      </Text>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { width: '33.3%', minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
})
