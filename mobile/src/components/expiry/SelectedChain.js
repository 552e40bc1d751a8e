import { memo, useEffect, useMemo, useState } from 'react'
import { chainQuery, strikesQuery } from '@/src/api/market'
import { prefetchByStrike } from '@/src/api/prefetch'
import { queryClient } from '@/src/api/queryClient'
import { neighbourDays } from '@/src/components/days/dayList'
import { useExpiry } from '@/src/context/ExpiryContext'
import { usePolling } from '@/src/hooks/market'
import { useLatest } from '@/src/hooks/useLatest'
import { afterPaint } from '@/src/hooks/useSettled'
import { createRequiredContext } from '@/src/utils/createRequiredContext'
import { neighbourViews } from './seriesList'

const AHEAD = 3
const JUST_FETCHED_MS = 1000
const NOTHING = { data: undefined, error: null }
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

const keyOf = ({ viewKey, date }) => `${viewKey} ${date}`
const chainOf = ({ symbol, series, date }) => chainQuery(symbol, { ...series, date })
const sumOf = ({ symbol, from, through, date }) => strikesQuery(symbol, { from, through, date })

function usePolled(query, enabled, listing) {
  const { data, error, refetch } = usePolling({ staleTime: JUST_FETCHED_MS, ...query, enabled })
  // Until a day's list has come, the series is a guess, and a wrong guess is no fault.
  return { data, error: error?.status === 404 && !listing.data ? listing.error : error, refetch }
}

function heldFor({ queryKey }) {
  const { data, error } = queryClient.getQueryState(queryKey) ?? {}
  return { data: error?.status === 404 ? undefined : data, error: null }
}

const useResult = ({ data, error }, refetch) =>
  useMemo(() => ({ data, error, refetch }), [data, error, refetch])

function Shown({ polledKey, chain, sum, children }) {
  const selection = useExpiry()
  const isPolled = keyOf(selection) === polledKey
  const shownChain = useResult(isPolled ? chain : heldFor(chainOf(selection)), chain.refetch)
  const shownSum = useResult(
    isPolled ? sum : selection.through ? heldFor(sumOf(selection)) : NOTHING,
    sum.refetch,
  )
  return (
    <ChainContext value={shownChain}>
      <StrikesContext value={shownSum}>{children}</StrikesContext>
    </ChainContext>
  )
}

const Polled = memo(function Polled({ selection, prepare, prepareSum, children }) {
  const { through, listing, days, filter, isBrowsingDays } = selection
  const key = keyOf(selection)
  const chain = usePolled(chainOf(selection), true, listing)
  const sum = usePolled(sumOf(selection), through !== null, listing)

  const fetchAround = useLatest(() =>
    prefetchByStrike(queriesAround(selection), through ? prepareSum : prepare),
  )
  const isFailing = Boolean(chain.error)
  useEffect(() => afterPaint(fetchAround), [fetchAround, key, filter, isFailing, days, isBrowsingDays])

  return (
    <Shown polledKey={key} chain={chain} sum={sum}>
      {children}
    </Shown>
  )
})

/**
 * Polls what is selected and fetches its neighbours ahead, under `OptionsGate`.
 * `prepare(chain)` and `prepareSum(sum)` may warm a cache of what the tab derives from them.
 */
export function SelectedChain(props) {
  const selection = useExpiry()
  // A step first paints what is held. Polling follows, and a series or day passed within a frame asks for nothing.
  const [painted, setPainted] = useState(selection)
  useEffect(() => afterPaint(() => setPainted(selection)), [selection])
  return <Polled selection={painted} {...props} />
}
