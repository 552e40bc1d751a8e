import { defaultIndicator, indicatorLabel, INDICATORS, MAX_INDICATORS } from '@ovc/shared'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { IconButton } from '@/src/components/common/Button'
import { Icon } from '@/src/components/common/Icon'
import { Row } from '@/src/components/common/Row'
import { Sheet } from '@/src/components/common/Sheet'
import { Text } from '@/src/components/common/Text'
import { useTheme } from '@/src/context/ThemeContext'
import { IndicatorForm } from './IndicatorForm'

function Section({ title, children }) {
  return (
    <View>
      <Text variant="label" tone="muted" role="heading" aria-level={3}>
        {title}
      </Text>
      {children}
    </View>
  )
}

function ChosenRow({ label, detail, color, onEdit, onRemove }) {
  return (
    <View style={styles.chosen}>
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <View style={styles.fill}>
        <Row label={label} detail={detail} aria-label={`Edit ${label}`} onPress={onEdit}>
          <Icon name="options-outline" tone="primary" size={20} />
        </Row>
      </View>
      <IconButton icon="trash-outline" label={`Remove ${label}`} tone="muted" size={20} onPress={onRemove} />
    </View>
  )
}

/** Lists, adds, edits and removes indicators. The form takes the list's place, so one sheet never opens over another. */
export function IndicatorSheet({ indicators, interval, onChange, onClose }) {
  const { colors } = useTheme()
  // `{ indicator, place }`. A new one's place is after the last.
  const [editing, setEditing] = useState(null)
  const without = (place) => indicators.filter((_, at) => at !== place)
  const full = indicators.length >= MAX_INDICATORS

  function save(indicator) {
    onChange([...indicators.slice(0, editing.place), indicator, ...indicators.slice(editing.place + 1)])
    onClose()
  }

  if (editing) {
    return (
      <Sheet title={INDICATORS[editing.indicator.name].title} onClose={onClose}>
        <IndicatorForm
          indicator={editing.indicator}
          others={without(editing.place)}
          action={editing.place < indicators.length ? 'Save' : 'Add to chart'}
          onSave={save}
          onCancel={() => setEditing(null)}
        />
      </Sheet>
    )
  }

  return (
    <Sheet title="Indicators" onClose={onClose}>
      {indicators.length > 0 && (
        <Section title="On the chart">
          {indicators.map((indicator, place) => (
            <ChosenRow
              key={`${indicator.name} ${indicator.params}`}
              label={indicatorLabel(indicator, interval)}
              detail={INDICATORS[indicator.name].title}
              color={colors.lines[place]}
              onEdit={() => setEditing({ indicator, place })}
              onRemove={() => onChange(without(place))}
            />
          ))}
        </Section>
      )}
      {full ? (
        <Text tone="muted">{`A chart holds ${MAX_INDICATORS} indicators. Remove one to add another.`}</Text>
      ) : (
        <Section title="Add">
          {Object.entries(INDICATORS).map(([name, { title, short }]) => (
            <Row
              key={name}
              label={title}
              aria-label={`Add ${title}, ${short}`}
              onPress={() => setEditing({ indicator: defaultIndicator(name), place: indicators.length })}
            >
              <Text variant="caption" tone="muted">
                {short}
              </Text>
              <Icon name="add-circle-outline" tone="primary" />
            </Row>
          ))}
        </Section>
      )}
    </Sheet>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  chosen: { flexDirection: 'row', alignItems: 'center', gap: 10, marginRight: -11 },
  swatch: { width: 4, height: 28, borderRadius: 2 },
})
