import { StyleSheet, View } from 'react-native'
import { Row } from '@/src/components/common/Row'
import { PINNED, Text, usePinnedScale } from '@/src/components/common/Text'

const COLUMN_WIDTH = 80

function Columns({ texts, ...props }) {
  const width = COLUMN_WIDTH * usePinnedScale()
  return (
    <View style={styles.columns}>
      {texts.map((text, index) => (
        <Text key={index} style={[styles.figure, { width }]} {...PINNED} {...props}>
          {text}
        </Text>
      ))}
    </View>
  )
}

/** Rows of `facts`, which are Row props. Under `headings`, each has one of its `values` a heading. */
export function Facts({ headings, facts }) {
  if (!headings)
    return facts.map((fact) => <Row key={fact.label} accessible testID={`fact-${fact.label}`} {...fact} />)
  return (
    <View>
      <Columns texts={headings} variant="badge" tone="muted" aria-hidden />
      {facts.map(({ label, detail, values }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={[label, ...values.map((value, index) => `${headings[index]} ${value}`), detail]
            .filter(Boolean)
            .join(', ')}
          testID={`fact-${label}`}
          style={styles.row}
        >
          <View style={styles.line}>
            <Text>{label}</Text>
            <Columns texts={values} variant="strong" />
          </View>
          {detail && (
            <Text variant="caption" tone="muted">
              {detail}
            </Text>
          )}
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { paddingVertical: 4 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline' },
  columns: { flexDirection: 'row', gap: 4, marginLeft: 'auto' },
  figure: { textAlign: 'right' },
})
