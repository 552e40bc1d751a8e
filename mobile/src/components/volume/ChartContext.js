import { useLocalSearchParams, useNavigation } from 'expo-router'
import { useEffect, useMemo, useState } from 'react'
import { useSharedValue } from 'react-native-reanimated'
import { useReplyStores } from '@/src/components/expiry/SelectedChain'
import { useLatest } from '@/src/hooks/useLatest'
import { useStore } from '@/src/hooks/useStore'
import { createRequiredContext } from '@/src/utils/createRequiredContext'
import { createStore } from '@/src/utils/createStore'
import { useChartChoices } from './chartOptions'
import { strikeView } from './strikeView'
import { windowOfRange } from './strikeWindow'

const [ChartContext, useChart] = createRequiredContext('Chart')

/** The trader's choices, and the stores that the chart's parts share. A step renders no user of it. */
export { useChart }

export const viewOf = ({ data }) => (data ? strikeView(data) : null)

/** The selection's `strikeView`, null until it has loaded, or the part that `select` picks. Use it under `SelectedChain`. */
export const useShownView = (select = (view) => view) =>
  useStore(useReplyStores().byStrike, (query) => select(viewOf(query)))

/**
 * The trader's place in a symbol, which outlives its tabs.
 * - `window` is `{ window, key }` once they have panned or zoomed.
 * - `chosen` is `{ strike }`, marked in chart and chain. With `show`, the chart has yet to bring it into view.
 * - `actions` are the open tab's buttons for the header, and `chain` is the chain's own.
 */
export const createPlace = () => ({
  window: createStore(null),
  chosen: createStore(null),
  actions: createStore([]),
  chain: createStore(null),
})

/** A link's `range=4300-4500` is cleared once it is shown, since it would soon be out of date. */
function useLinkedRange(place) {
  const { range } = useLocalSearchParams()
  const navigation = useNavigation()
  useEffect(() => {
    if (!range) return
    const window = windowOfRange(range)
    if (window) place.window.set({ window })
    navigation.setParams({ range: undefined })
  }, [navigation, place, range])
}

export function ChartProvider({ place, children }) {
  const { metric, setMetric, style, setStyle, painCurve, setPainCurve } = useChartChoices()
  const [isLocked, setLocked] = useState(false)
  useLinkedRange(place)

  // `scene` is what the chart last drew, and `live` its window during a gesture.
  const live = useSharedValue(null)
  const [stores] = useState(() => ({
    scene: createStore(null),
    sheet: createStore(null),
    rehearsals: new Set(),
  }))
  const value = useMemo(
    () => ({
      ...{ metric, setMetric, style, setStyle, painCurve, setPainCurve, isLocked, setLocked },
      ...{ place, live, ...stores },
      showStrike: (strike) => place.chosen.set({ strike, show: 'glide' }),
    }),
    [metric, setMetric, style, setStyle, painCurve, setPainCurve, isLocked, place, live, stores],
  )
  return <ChartContext value={value}>{children}</ChartContext>
}

/** Calls `draw(view)` for each neighbour that is fetched ahead, to take that work out of the step to it. */
export function useRehearsal(draw) {
  const { rehearsals } = useChart()
  const latest = useLatest(draw)
  useEffect(() => {
    rehearsals.add(latest)
    return () => void rehearsals.delete(latest)
  }, [rehearsals, latest])
}
