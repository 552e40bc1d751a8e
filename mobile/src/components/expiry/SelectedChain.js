import { useEffect, useMemo, useState } from 'react'
import { chainQuery, strikesQuery } from '@/src/api/market'
import { prefetchByStrike } from '@/src/api/prefetch'
import { neighbourDays } from '@/src/components/days/dayList'
import { useExpiry } from '@/src/context/ExpiryContext'
import { usePolling } from '@/src/hooks/market'
import { useLatest } from '@/src/hooks/useLatest'
import { afterPaint } from '@/src/hooks/useSettled'
import { createRequiredContext } from '@/src/utils/createRequiredContext'
import { neighbourViews } from './seriesList'

const AHEAD = 3
const JUST_FETCHED_MS = 1000
const [ChainContext, useSelectedChain] = createRequiredContext('SelectedChain')
const [StrikesContext, useSelectedStrikes] = createRequiredContext('SelectedStrikes')

/**
 * `{ data, error, refetch }` of the selected series' chain, and of the sum by strike while `through` is set.
 * Their `data` is never another series' or another day's.
 */
export { useSelectedChain, useSelectedStrikes }

// Most of them lie the way that the trader last stepped. A sum is many times a chain's size, so it looks less far.
function queriesAround({ symbol, series, from, through, date, stops, days, lastStep, isBrowsingDays }) {
  const view = { series, from, through, date }
  const reach = (axis, direction) =>
    !through && axis === lastStep.axis && direction === lastStep.direction ? AHEAD : 1
  return [lastStep.direction, -lastStep.direction]
    .flatMap((direction) => [
      ...neighbourDays(isBrowsingDays ? days : [], date, direction, reach('day', direction)).map((day) => ({
        ...view,
        date: day,
      })),
      ...neighbourViews(stops, view, direction, reach('expiry', direction)),
    ])
    .map((next) =>
      through ? strikesQuery(symbol, next) : chainQuery(symbol, { ...next.series, date: next.date }),
    )
}

function useShown(query, enabled, listing) {
  const { data, error: failure, refetch } = usePolling({ staleTime: JUST_FETCHED_MS, ...query, enabled })
  // Until a day's list has come, the series is a guess, and a wrong guess is no fault.
  const error = failure?.status === 404 && !listing.data ? listing.error : failure
  return useMemo(() => ({ data, error, refetch }), [data, error, refetch])
}

/**
 * Polls what is selected and fetches its neighbours ahead, under `OptionsGate`.
 * `prepare(chain)` and `prepareSum(sum)` may warm a cache of what the tab derives from them.
 */
export function SelectedChain({ prepare, prepareSum, children }) {
  const selection = useExpiry()
  const { symbol, series, from, through, date, viewKey, listing, days, filter, isBrowsingDays } = selection
  const key = `${viewKey} ${date}`
  // A step first paints what is held. Requests follow, and a series or day passed within a frame makes none.
  const [painted, setPainted] = useState(key)
  const chain = useShown(chainQuery(symbol, { ...series, date }), painted === key, listing)
  const sum = useShown(
    strikesQuery(symbol, { from, through, date }),
    painted === key && through !== null,
    listing,
  )

  const fetchAround = useLatest(() => {
    setPainted(key)
    prefetchByStrike(queriesAround(selection), through ? prepareSum : prepare)
  })
  const isFailing = Boolean(chain.error)
  useEffect(() => afterPaint(fetchAround), [fetchAround, key, filter, isFailing, days, isBrowsingDays])

  return (
    <ChainContext value={chain}>
      <StrikesContext value={sum}>{children}</StrikesContext>
    </ChainContext>
  )
}
