import { createContext, memo, use, useLayoutEffect, useRef, useState } from 'react'
import { ScrollView, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import { usePullToRefresh } from '@/src/components/common/Screen'
import { refreshMarket } from '@/src/hooks/feedStatus'
import { useLatest } from '@/src/hooks/useLatest'
import { mountedRows, placeList, rowAt, rowsOnScreen } from './placement'
import { useKeep } from './useReading'
import { KEEPS_POSITION, ScrollKeeper } from './ScrollKeeper'
import { ROW_HEIGHT } from './tableLayout'

function useJumps(scroller, offset, placement) {
  const rowCount = useRef(0)
  const owed = useRef(null)
  const jump = useRef(null)
  useLayoutEffect(() => {
    const resized = rowCount.current !== placement.strikes.length
    rowCount.current = placement.strikes.length
    offset.current = placement.offset
    if (resized) owed.current = null
    if (jump.current === placement.jump) return
    jump.current = placement.jump
    scroller.current.scrollTo({ y: placement.offset, animated: false })
    // Android scrolls before it mounts, and so stops at the end of the old rows.
    owed.current = resized ? placement.offset : null
  }, [scroller, offset, placement])

  return useLatest(function onContentSizeChange() {
    if (owed.current !== null) scroller.current.scrollTo({ y: owed.current, animated: false })
    owed.current = null
  })
}

// Rows come by context, so that a scroll or a refresh leaves the scroll view and its gesture alone.
const RowsContext = createContext(null)
const Rows = () => use(RowsContext)

const Scroller = memo(function Scroller({
  ref,
  rowCount,
  leastHeight,
  drift,
  offset,
  gesture,
  footer,
  ...events
}) {
  return (
    <ScrollView
      ref={ref}
      testID="chain-list"
      scrollEventThrottle={1}
      refreshControl={usePullToRefresh(refreshMarket)}
      contentContainerStyle={{ minHeight: leastHeight }}
      {...events}
      {...KEEPS_POSITION}
    >
      <ScrollKeeper scroller={ref} drift={drift * ROW_HEIGHT} offset={offset} />
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} style={{ height: rowCount * ROW_HEIGHT }}>
          <Rows />
        </View>
      </GestureDetector>
      {footer}
    </ScrollView>
  )
})

/**
 * A list of strikes that mounts only the rows near the screen, and reuses them as it scrolls. FlashList guesses the
 * height of rows that it has not drawn and corrects itself later, so it cannot open on or hold an exact position.
 * `list` is as in placement.js. `renderRow(strike, row)` places one of `mountedRows`, and
 * `renderOverlay(strikes, { first, end })` draws over the rows, given those on screen, which `onScreenRef` holds too.
 * The `footer` follows a list that leaves strikes out.
 */
export function StrikeList({ list, place, gesture, onScreenRef, renderRow, renderOverlay, footer }) {
  const scroller = useRef(null)
  const offset = useRef(0)
  const [held, setPlacement] = useState(() => {
    const left = place.get()?.list
    return placeList(list, left?.placement, left?.offset)
  })
  useKeep(place, 'list', () => ({ placement: held, offset: offset.current }))
  const [top, setTop] = useState(rowAt(held.offset))
  const onContentSizeChange = useJumps(scroller, offset, held)
  const onScroll = useLatest(({ nativeEvent }) => {
    // The web reports a scroll once more 100 ms after it ends. A list hidden by then reads as scrolled to the top.
    if (nativeEvent.layoutMeasurement?.height === 0) return
    offset.current = nativeEvent.contentOffset.y
    setTop(rowAt(offset.current))
  })
  const onScreen = rowsOnScreen(held, top)
  useLayoutEffect(() => void (onScreenRef.current = onScreen))

  if (held.list !== list) {
    const next = placeList(list, held, offset.current)
    setPlacement(next)
    setTop(rowAt(next.offset))
    // React renders again at once with the new state, and drops this result.
    return null
  }

  const rows = (
    <>
      {mountedRows(held, top).map((row) => renderRow(held.strikes[row.index], row))}
      {renderOverlay(held.strikes, onScreen)}
    </>
  )

  return (
    <RowsContext value={rows}>
      <Scroller
        ref={scroller}
        rowCount={held.strikes.length}
        leastHeight={held.leastHeight}
        drift={held.drift}
        offset={held.offset}
        gesture={gesture}
        footer={held.strikes.length < list.strikes.length && footer}
        onScroll={onScroll}
        onContentSizeChange={onContentSizeChange}
      />
    </RowsContext>
  )
}
