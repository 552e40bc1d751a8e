import { seriesKey } from '@ovc/shared'
import { useEffect, useMemo, useState } from 'react'
import { prefetchChains } from '@/src/api/chainPrefetch'
import { useExpiry } from '@/src/context/ExpiryContext'
import { useChain } from '@/src/hooks/market'
import { useLatest } from '@/src/hooks/useLatest'
import { afterPaint } from '@/src/hooks/useSettled'
import { createRequiredContext } from '@/src/utils/createRequiredContext'
import { neighbours } from './seriesList'

const AHEAD = 3
const JUST_FETCHED_MS = 1000
const [ChainContext, useSelectedChain] = createRequiredContext('SelectedChain')

/** `{ data, error, refetch }` of the selected series' chain. Its `data` is never another series'. */
export { useSelectedChain }

/**
 * Polls the selected series and fetches its neighbours ahead, under `OptionsGate`.
 * `prepare(chain)` may warm a cache of what the tab derives from a chain.
 */
export function SelectedChain({ prepare, children }) {
  const { symbol, series, stops, direction, filter } = useExpiry()
  const key = seriesKey(series)
  // A step first paints what is held. Requests follow, and a series passed within a frame makes none.
  const [painted, setPainted] = useState(key)
  const { data, error, refetch } = useChain(symbol, series, {
    enabled: painted === key,
    staleTime: JUST_FETCHED_MS,
  })

  const fetchAround = useLatest(() => {
    setPainted(key)
    const nearby = [...neighbours(stops, series, direction, AHEAD), ...neighbours(stops, series, -direction)]
    prefetchChains(symbol, nearby, prepare)
  })
  const failing = Boolean(error)
  useEffect(() => afterPaint(fetchAround), [fetchAround, key, filter, failing])

  const query = useMemo(() => ({ data, error, refetch }), [data, error, refetch])
  return <ChainContext value={query}>{children}</ChainContext>
}
