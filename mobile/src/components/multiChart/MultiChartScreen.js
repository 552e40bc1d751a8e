import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Chips } from '@/src/components/common/Chips'
import { FeedLine } from '@/src/components/common/FeedLine'
import { Screen } from '@/src/components/common/Screen'
import { Sheet } from '@/src/components/common/Sheet'
import { LoadingState } from '@/src/components/common/StateViews'
import { SymbolPickerSheet } from '@/src/components/search/SymbolPickerSheet'
import { DEFAULT_INTERVAL, INTERVAL_OPTIONS } from '@/src/components/stockChart/chartPrefs'
import { useFeedSource } from '@/src/hooks/feedStatus'
import { useQuotes } from '@/src/hooks/market'
import { useRecords } from '@/src/hooks/useRecords'
import { usePreference } from '@/src/hooks/usePreference'
import { fillCells } from './cells'
import { EmptyCell, MiniChart } from './MiniChart'

const ROWS = [
  [0, 1],
  [2, 3],
]
const GAP = 8

function Grid({ cells, onChange }) {
  // `{ place, field }` while a sheet is open.
  const [picking, setPicking] = useState(null)
  const { data, error, isPlaceholderData } = useQuotes([
    ...new Set(cells.flatMap((cell) => cell?.symbol ?? [])),
  ])
  const source = useFeedSource()
  const quotes = isPlaceholderData ? undefined : (data?.quotes ?? (error ? [] : undefined))
  const oldest = data?.quotes.map(({ time }) => time).sort()[0]
  const close = () => setPicking(null)

  function pick(value) {
    const { place, field } = picking
    onChange(
      cells.map((cell, at) =>
        at === place ? { interval: DEFAULT_INTERVAL, ...cell, [field]: value } : cell,
      ),
    )
    close()
  }

  function cellAt(place) {
    const Cell = cells[place] ? MiniChart : EmptyCell
    return (
      <Cell
        key={place}
        number={place + 1}
        {...cells[place]}
        quotes={quotes}
        onPickSymbol={() => setPicking({ place, field: 'symbol' })}
        onPickInterval={() => setPicking({ place, field: 'interval' })}
      />
    )
  }

  return (
    <View style={styles.grid}>
      {ROWS.map((places, row) => (
        <View key={row} style={styles.row}>
          {places.map(cellAt)}
        </View>
      ))}
      {source && <FeedLine source={source} time={oldest} style={styles.feed} />}
      {picking?.field === 'symbol' && (
        <SymbolPickerSheet title={`Symbol for chart ${picking.place + 1}`} onPick={pick} onClose={close} />
      )}
      {picking?.field === 'interval' && (
        <Sheet title={`${cells[picking.place].symbol} interval`} onClose={close}>
          <Chips
            label="Interval"
            options={INTERVAL_OPTIONS}
            value={cells[picking.place].interval}
            onChange={pick}
            style={styles.intervals}
          />
        </Sheet>
      )}
    </View>
  )
}

/** Each watchlist remembers its own grid, which starts from the list's first symbols. */
export function MultiChartScreen() {
  const listId = useLocalSearchParams().list?.toString() ?? ''
  const { records, error } = useRecords('watchlists')
  const list = records?.find(({ id }) => id === listId)
  const [saved, setSaved] = usePreference(`multiChart:${listId}`, [])

  return (
    <Screen back title="Multi-chart" subtitle={list?.name}>
      {records || error ? (
        <Grid cells={fillCells(saved, list?.symbols ?? [], DEFAULT_INTERVAL)} onChange={setSaved} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  grid: { flex: 1, padding: GAP, gap: GAP },
  row: { flex: 1, flexDirection: 'row', gap: GAP },
  feed: { paddingHorizontal: GAP, marginVertical: -3 },
  intervals: { justifyContent: 'space-between', columnGap: 0 },
})
