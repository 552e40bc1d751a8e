import { lowerBound, seriesKey } from '@ovc/shared'
import { memo, useMemo, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/src/components/common/Button'
import { usePinnedScale } from '@/src/components/common/Text'
import { chainModel } from './chainModel'
import { ChainRow } from './ChainRow'
import { columnsOf } from './columns'
import { Flashes } from './Flashes'
import { rowViews } from './rowViews'
import { SpotDivider } from './SpotDivider'
import { StrikeList } from './StrikeList'
import { HEADER_HEIGHT, TableHeader } from './TableHeader'
import { tableLayout } from './tableLayout'
import { useSideScroll } from './useSideScroll'
import { useWheel } from './useWheel'

// What stands left and right of the strike. One side alone reads from left to right.
const SIDES = { both: ['call', 'put'], call: [null, 'call'], put: [null, 'put'] }
const NO_STRIKES = []

/** What the header and every row share. No refresh changes it. */
function useFrame(width, { keys, sides: shownSides, place, onOpen, onChoose }) {
  const sides = SIDES[shownSides]
  const mirrored = sides[0] !== null
  const textScale = Math.max(1, usePinnedScale())
  const columns = useMemo(() => columnsOf(keys), [keys])
  const layout = useMemo(
    () => tableLayout({ width, textScale, sideCount: mirrored ? 2 : 1, columnCount: keys.length }),
    [width, textScale, mirrored, keys],
  )
  const scroll = useSideScroll(layout, keys, mirrored, place)
  const onScreen = useRef({ first: 0, end: 0 })
  return useMemo(() => {
    const open = (contract) => !scroll.dragging.current && onOpen(contract)
    return { columns, sides, mirrored, layout, scroll, onScreen, onOpen: open, onChoose }
  }, [columns, sides, mirrored, layout, scroll, onOpen, onChoose])
}

/**
 * Calls, strike and puts of a `chain`. A new `request` scrolls to its `target` strike, or to the spot, and `mark` is
 * that row's. The list stays mounted under its children while there is no chain, and so keeps its place.
 */
export const ChainTable = memo(function ChainTable(props) {
  const { size, chain, day, count, earlyExercise, request, target, mark, place, children } = props
  const model = chain && chainModel(chain)
  const frame = useFrame(size.width, props)
  const table = useRef(null)
  useWheel(table, frame.scroll)

  const series = chain && `${chain.source} ${seriesKey(chain)}`
  const height = size.height - HEADER_HEIGHT
  const list = useMemo(
    () => ({
      strikes: model?.strikes ?? NO_STRIKES,
      money: model?.money,
      height,
      count,
      series,
      day,
      request,
      target,
    }),
    [model, height, count, series, day, request, target],
  )
  const { columns, sides } = frame
  const viewOf = useMemo(
    () => rowViews(chain, { columns, types: sides.filter(Boolean), earlyExercise }),
    [chain, columns, sides, earlyExercise],
  )

  const footer = useMemo(
    () => <Button kind="plain" label={`Show all ${list.strikes.length} strikes`} onPress={props.onShowAll} />,
    [list.strikes.length, props.onShowAll],
  )

  const renderRow = (strike, { index, slot, isAside }) => (
    <ChainRow
      key={slot}
      viewOf={viewOf}
      strike={strike}
      subject={`${series} ${day} ${earlyExercise}`}
      isAside={isAside}
      index={index}
      mark={strike === target ? mark : null}
      frame={frame}
    />
  )
  const renderOverlay = (strikes, onScreen) => (
    <>
      {/* Another day's prices are not a move. */}
      <Flashes key={day} viewOf={viewOf} strikes={strikes} onScreen={onScreen} frame={frame} />
      {model?.divider.price > 0 && (
        <SpotDivider
          {...model.divider}
          index={lowerBound(strikes, model.divider.price)}
          rowCount={strikes.length}
          mirrored={frame.mirrored}
        />
      )}
    </>
  )

  return (
    <View ref={table} style={StyleSheet.absoluteFill}>
      <TableHeader frame={frame} onFindStrike={props.onFindStrike} />
      <StrikeList
        list={list}
        place={place}
        gesture={frame.scroll.rowsGesture}
        onScreenRef={frame.onScreen}
        renderRow={renderRow}
        renderOverlay={renderOverlay}
        footer={footer}
      />
      {!chain && <View style={[StyleSheet.absoluteFill, { top: HEADER_HEIGHT }]}>{children}</View>}
    </View>
  )
})
