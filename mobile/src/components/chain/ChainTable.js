import { lowerBound, nearestIndex, seriesKey } from '@ovc/shared'
import { router, useIsFocused } from 'expo-router'
import { useMemo, useRef, useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Button } from '@/src/components/common/Button'
import { PendingState } from '@/src/components/common/StateViews'
import { TIGHT } from '@/src/components/common/Text'
import { useSelectedChain } from '@/src/components/expiry/SelectedChain'
import { contractLink } from '@/src/utils/links'
import { chainModel } from './chainModel'
import { useColumnKeys, useSides, useStrikeCount } from './chainOptions'
import { ChainRow } from './ChainRow'
import { columnsOf } from './columns'
import { Flashes } from './Flashes'
import { rowViews } from './rowViews'
import { SpotDivider } from './SpotDivider'
import { StrikeList } from './StrikeList'
import { HEADER_HEIGHT, TableHeader } from './TableHeader'
import { tableLayout } from './tableLayout'
import { useReducedMotion } from './useReducedMotion'
import { useShownStrikes } from './useShownStrikes'
import { useSideScroll } from './useSideScroll'
import { useWheel } from './useWheel'

// What stands left and right of the strike. One side alone reads from left to right.
const SIDES = { both: ['call', 'put'], call: [null, 'call'], put: [null, 'put'] }

/** What the header and every row share. No refresh changes it. */
function useFrame(width) {
  const [keys] = useColumnKeys()
  const sides = SIDES[useSides()[0]]
  const mirrored = sides[0] !== null
  const textScale = Math.max(1, Math.min(useWindowDimensions().fontScale, TIGHT.maxFontSizeMultiplier))
  const columns = useMemo(() => columnsOf(keys), [keys])
  const layout = useMemo(
    () => tableLayout({ width, textScale, sideCount: mirrored ? 2 : 1, columnCount: columns.length }),
    [width, textScale, mirrored, columns],
  )
  const scroll = useSideScroll(layout, columns, mirrored)
  return useMemo(() => {
    const onOpen = (contract) => !scroll.dragging.current && router.navigate(contractLink(contract))
    return { columns, sides, mirrored, layout, scroll, onOpen }
  }, [columns, sides, mirrored, layout, scroll])
}

/** Contract detail polls the same chain. The table behind it waits, since a hidden list cannot keep its place. */
function useWhileInFront(value) {
  const inFront = useIsFocused()
  const [held, setHeld] = useState(value)
  if (inFront && held !== value) setHeld(value)
  return inFront ? value : held
}

/**
 * Calls, strike and puts of the selected series. A new `request` object scrolls to its `strike`, or to the spot.
 * The list stays mounted while a series loads, and so keeps its place.
 */
export function ChainTable({ size, request, onFindStrike }) {
  const query = useSelectedChain()
  const chain = useWhileInFront(query.data)
  const model = chain && chainModel(chain)
  const frame = useFrame(size.width)
  const reducedMotion = useReducedMotion()
  const table = useRef(null)
  useWheel(table, frame.scroll)

  const [count, setCount] = useStrikeCount()
  const listKey = model && `${chain.source} ${seriesKey(chain)} ${count}`
  const strikes = useShownStrikes(model, count, listKey, request)
  const height = size.height - HEADER_HEIGHT
  const list = useMemo(
    () => ({ strikes, money: model?.money, height, listKey, request }),
    [strikes, model, height, listKey, request],
  )
  const viewOf = useMemo(() => rowViews(model, frame.columns, frame.sides.filter(Boolean)), [model, frame])
  const chosen = request.strike ? nearestIndex(strikes, request.strike) : null

  const renderRow = (index, slot) => (
    <ChainRow
      key={slot}
      view={viewOf(strikes[index])}
      index={index}
      chosen={index === chosen}
      frame={frame}
    />
  )
  const renderOverlay = (onScreen) => (
    <>
      {!reducedMotion && <Flashes viewOf={viewOf} strikes={strikes} onScreen={onScreen} frame={frame} />}
      {model?.spot > 0 && (
        <SpotDivider
          spot={model.spot}
          index={lowerBound(strikes, model.spot)}
          rowCount={strikes.length}
          mirrored={frame.mirrored}
        />
      )}
    </>
  )
  const footer = model && strikes.length < model.strikes.length && (
    <Button kind="plain" label={`Show all ${model.strikes.length} strikes`} onPress={() => setCount('all')} />
  )

  return (
    <View ref={table} style={StyleSheet.absoluteFill}>
      <TableHeader frame={frame} onFindStrike={onFindStrike} />
      <StrikeList
        list={list}
        gesture={frame.scroll.rowsGesture}
        renderRow={renderRow}
        renderOverlay={renderOverlay}
        footer={footer}
      />
      {!model && (
        <View style={[StyleSheet.absoluteFill, { top: HEADER_HEIGHT }]}>
          <PendingState query={query} />
        </View>
      )}
    </View>
  )
}
