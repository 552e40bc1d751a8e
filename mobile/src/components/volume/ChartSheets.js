import { memo } from 'react'
import { View } from 'react-native'
import { Row, SwitchRow } from '@/src/components/common/Row'
import { Sheet } from '@/src/components/common/Sheet'
import { Text } from '@/src/components/common/Text'
import { ShareSheet } from '@/src/components/frame/laterParts'
import { useStore } from '@/src/hooks/useStore'
import { useChart } from './ChartContext'

const TERMS = [
  ['Volume', 'Contracts traded during the day. It starts from zero each morning.'],
  ['Open interest (OI)', 'Contracts still open at the last close. It is published once a day.'],
  ['Walls', 'The strikes with the most call OI and the most put OI.'],
  [
    'Max pain',
    'The strike at which a series’ holders would collect least at expiry. In the amber pain zone they would collect within 1% of that. It is no forecast: see its record, under the chart.',
  ],
  ['Next max pain', 'An estimate of where the day’s volume will leave max pain, with its range.'],
  [
    'Expected move',
    'The blue bracket under the bars: the price of the at-the-money straddle, either side of the spot.',
  ],
  ['Change', 'OI gained or lost since the last day on record.'],
  [
    'Gamma',
    'Dollars of hedging for a 1% move, with calls as positive and puts as negative. That is a convention, not dealers’ known positions. The flip is the price at which the total changes sign.',
  ],
  [
    'Moving about',
    'Tap or hold a bar for its figures. Drag to pan, pinch to zoom, double-tap to start over. A marker at the edge leads to a large bar out of view.',
  ],
]

function Guide() {
  return (
    <>
      {TERMS.map(([term, meaning]) => (
        <View key={term} accessible>
          <Text variant="strong">{term}</Text>
          <Text variant="cell" tone="muted">
            {meaning}
          </Text>
        </View>
      ))}
    </>
  )
}

function Options() {
  const { painCurve, setPainCurve, isLocked, setLocked, sheet } = useChart()
  return (
    <View>
      <SwitchRow
        label="Pain curve"
        detail="What holders would collect at each strike"
        value={painCurve}
        onChange={setPainCurve}
      />
      <SwitchRow
        label="Lock the value axis"
        detail="To compare bars across pans and expiries"
        value={isLocked}
        onChange={setLocked}
      />
      <Row label="How to read this" onPress={() => sheet.set('guide')} />
      <Row
        label="Share"
        detail="A picture, the strikes as CSV, or a link"
        onPress={() => sheet.set('share')}
      />
    </View>
  )
}

const SHEETS = {
  options: { title: 'Chart options', Body: Options },
  guide: { title: 'How to read this', Body: Guide },
  share: { title: 'Share', Body: ShareSheet },
}

/** One sheet whose contents change, since iOS cannot present a modal while it dismisses another. */
export const ChartSheets = memo(function ChartSheets() {
  const { sheet } = useChart()
  const open = useStore(sheet)
  if (!open) return null
  const { title, Body } = SHEETS[open]
  return (
    <Sheet title={title} testID={`chart-${open}`} onClose={() => sheet.set(null)}>
      <Body />
    </Sheet>
  )
})
