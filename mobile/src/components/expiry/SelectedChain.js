import { memoizeByObject } from '@ovc/shared'
import { useEffect, useMemo } from 'react'
import { chainQuery, strikesQuery } from '@/src/api/market'
import { hashOf, heldFor, prefetchByStrike } from '@/src/api/prefetch'
import { neighbourDays } from '@/src/components/days/dayList'
import { useExpiryStore } from '@/src/context/ExpiryContext'
import { usePolling } from '@/src/hooks/market'
import { useLatest } from '@/src/hooks/useLatest'
import { afterPaint, usePainted } from '@/src/hooks/useSettled'
import { useAsStore, useStore } from '@/src/hooks/useStore'
import { createRequiredContext } from '@/src/utils/createRequiredContext'
import { deriveStore } from '@/src/utils/createStore'
import { neighbourViews } from './seriesList'

const AHEAD = 3
const JUST_FETCHED_MS = 1000
const [RepliesContext, useReplyStores] = createRequiredContext('SelectedChain')

/**
 * Two stores of `{ data, error, refetch }`: the selected series' `chain`, and `byStrike`, which is the sum while
 * `through` is set and else that chain. Their `data` is never another series' or another day's.
 */
export { useReplyStores }

export const useSelectedChain = () => useStore(useReplyStores().chain)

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

const chainOf = ({ symbol, series, date }) => chainQuery(symbol, { ...series, date })
const sumOf = ({ symbol, from, through, date }) => strikesQuery(symbol, { from, through, date })

function usePolled(query, enabled, listing) {
  const { data, error, refetch } = usePolling({ staleTime: JUST_FETCHED_MS, ...query, enabled })
  // Until a day's list has come, the series is a guess, and a wrong guess is no fault.
  return { data, error: error?.status === 404 && !listing.data ? listing.error : error, refetch }
}

/** Where the cache keeps a view's two replies. */
export const hashesOf = memoizeByObject((view) => {
  const chain = hashOf(chainOf(view))
  return { chain, byStrike: view.through ? hashOf(sumOf(view)) : chain }
})

function createReplies(selection, polled) {
  const storeOf = (name) =>
    deriveStore([selection, polled], ({ view }, { hashes, [name]: result }) => {
      const hash = view && hashesOf(view)[name]
      return hash === hashes[name] ? result : { data: heldFor(hash), error: null, refetch: result.refetch }
    })
  return { chain: storeOf('chain'), byStrike: storeOf('byStrike') }
}

/**
 * Polls what is selected and fetches its neighbours ahead, under `OptionsGate`.
 * `prepare(chain)` and `prepareSum(sum)` may warm a cache of what the tab derives from them.
 */
export function SelectedChain({ prepare, prepareSum, children }) {
  const selection = useExpiryStore()
  // A step first paints what is held. Polling follows, and a series or day passed within a frame asks for nothing.
  const painted = usePainted(selection)
  const { view, through, listing, days, filter, isBrowsingDays } = painted
  const hashes = hashesOf(view)
  const chain = usePolled(chainOf(painted), true, listing)
  const sum = usePolled(sumOf(painted), through !== null, listing)

  const fetchAround = useLatest(() =>
    prefetchByStrike(queriesAround(painted), through ? prepareSum : prepare),
  )
  const isFailing = Boolean(chain.error)
  useEffect(
    () => afterPaint(fetchAround),
    [fetchAround, hashes.byStrike, filter, isFailing, days, isBrowsingDays],
  )
  useEffect(() => view.neighbours().forEach(hashesOf), [view])

  const polled = useAsStore({ hashes, chain, byStrike: through ? sum : chain })
  const replies = useMemo(() => createReplies(selection, polled), [selection, polled])
  return <RepliesContext value={replies}>{children}</RepliesContext>
}
