import { notifyManager, replaceEqualDeep } from '@tanstack/react-query'
import { createStore } from '@/src/utils/createStore'
import { MARKET_KEY } from './feed'
import { queryClient } from './queryClient'

// Being offline has its own banner, and a 403 leads to the paywall.
const hasStopped = ({ data, error }) => data && error && !error.offline && error.status !== 403

const symbolsOf = ({ data }) =>
  data?.quotes?.map(({ symbol }) => symbol) ?? (data?.contracts || data?.series?.length ? data.symbol : [])

function survey() {
  const states = queryClient
    .getQueryCache()
    .getAll()
    .filter((query) => query.queryKey[0] === MARKET_KEY && query.isActive())
    .map(({ state }) => state)
  return {
    isPolling: states.length > 0,
    failure: states.find(hasStopped)?.error.message ?? null,
    symbols: [...new Set(states.flatMap(symbolsOf))],
  }
}

/** The polls of the screen in front: why one has stopped refreshing its figures, and the symbols that they show. */
export const marketOnScreen = createStore(survey())

const latest = () => replaceEqualDeep(marketOnScreen.get(), survey())

// The cache has some twenty events a poll. They can come during a render, so the few with news are told later.
queryClient.getQueryCache().subscribe(() => {
  if (latest() !== marketOnScreen.get()) notifyManager.schedule(() => marketOnScreen.set(latest()))
})
