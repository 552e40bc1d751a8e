import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button, IconButton } from '@/src/components/common/Button'
import { Chips } from '@/src/components/common/Chips'
import { ConfirmSheet } from '@/src/components/common/ConfirmSheet'
import { FeedLine } from '@/src/components/common/FeedLine'
import { goBack } from '@/src/components/common/Header'
import { Screen } from '@/src/components/common/Screen'
import { Sheet } from '@/src/components/common/Sheet'
import { LoadingState } from '@/src/components/common/StateViews'
import { SymbolSearch } from '@/src/components/search/SymbolSearch'
import { DEFAULT_INTERVAL, INTERVAL_OPTIONS } from '@/src/components/stockChart/chartHooks'
import { useFeedSource } from '@/src/hooks/feedStatus'
import { useQuotes } from '@/src/hooks/market'
import { useLandscape } from '@/src/hooks/useLandscape'
import { useRecords } from '@/src/hooks/useRecords'
import { usePreference } from '@/src/hooks/usePreference'
import { EmptyCell, MiniChart } from './MiniChart'

const ROWS = [
  [0, 1],
  [2, 3],
]
const GAP = 8

/**
 * Each cell's `{ symbol, interval }`. A cell that was never set takes the list's next symbol not yet shown, or is
 * null. One that was cleared has a null symbol.
 */
function fillCells(saved, symbols) {
  const spare = symbols.filter((symbol) => !saved.some((cell) => cell?.symbol === symbol))
  const next = () => (spare.length > 0 ? { symbol: spare.shift(), interval: DEFAULT_INTERVAL } : null)
  return ROWS.flat().map((place) => saved[place] ?? next())
}

function Grid({ cells, onChange }) {
  // `{ place, field }` while a sheet is open.
  const [picking, setPicking] = useState(null)
  const { data, error, isPlaceholderData } = useQuotes([
    ...new Set(cells.flatMap((cell) => cell?.symbol ?? [])),
  ])
  const source = useFeedSource()
  const quotes = isPlaceholderData ? undefined : (data?.quotes ?? (error ? [] : undefined))
  const oldest = [...(quotes ?? [])].sort((a, b) => a.time.localeCompare(b.time))[0]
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
    const Cell = cells[place]?.symbol ? MiniChart : EmptyCell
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
      {source && <FeedLine source={source} reply={oldest} style={styles.feed} />}
      {picking?.field === 'symbol' && (
        <Sheet tall title={`Symbol for chart ${picking.place + 1}`} onClose={close}>
          <SymbolSearch autoFocus onPick={pick} />
          {cells[picking.place]?.symbol && (
            <Button
              kind="secondary"
              label="Clear this chart"
              style={styles.clear}
              onPress={() => pick(null)}
            />
          )}
        </Sheet>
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
  const [resetting, setResetting] = useState(false)
  const sideways = useLandscape()
  const resetButton = {
    icon: 'refresh',
    label: 'Reset the charts',
    disabled: saved.length === 0,
    onPress: () => setResetting(true),
  }

  function reset() {
    setSaved([])
    setResetting(false)
  }

  return (
    <Screen back bare={sideways} title="Multi-chart" subtitle={list?.name} actions={[resetButton]}>
      <View style={styles.page}>
        {sideways && (
          <View style={styles.rail}>
            <IconButton icon="arrow-back" label="Back" onPress={goBack} />
            <IconButton {...resetButton} />
          </View>
        )}
        {records || error ? (
          <Grid cells={fillCells(saved, list?.symbols ?? [])} onChange={setSaved} />
        ) : (
          <LoadingState />
        )}
      </View>
      {resetting && (
        <ConfirmSheet
          title="Reset the charts?"
          message={list ? `They go back to the first symbols of ${list.name}.` : 'All four are cleared.'}
          action="Reset"
          onConfirm={reset}
          onClose={() => setResetting(false)}
        />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1, flexDirection: 'row' },
  rail: { paddingTop: GAP, marginRight: -GAP },
  clear: { marginHorizontal: 2 * GAP, marginVertical: GAP },
  grid: { flex: 1, padding: GAP, gap: GAP },
  row: { flex: 1, flexDirection: 'row', gap: GAP },
  feed: { paddingHorizontal: GAP, marginVertical: -3 },
  intervals: { justifyContent: 'space-between', columnGap: 0 },
})
