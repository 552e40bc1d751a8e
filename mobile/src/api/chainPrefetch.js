import { hashKey } from '@tanstack/react-query'
import { MARKET_KEY } from './feed'
import { chainQuery } from './market'
import { queryClient } from './queryClient'

const CHAINS_IN_MEMORY = 16
// A step shows what is held at once and refreshes it, so a neighbour need not be newer than this.
const FRESH_ENOUGH_MS = 30_000

/**
 * Fetches these series ahead, drops the requests for any others that are not on screen, and forgets the oldest
 * chains past the limit. `prepare` gets each chain, to do its arithmetic before it is needed.
 */
export function prefetchChains(symbol, seriesList, prepare) {
  const wanted = seriesList.map((series) => ({ ...chainQuery(symbol, series), staleTime: FRESH_ENOUGH_MS }))
  const hashes = wanted.map(({ queryKey }) => hashKey(queryKey))
  const cache = queryClient.getQueryCache()
  const passed = cache
    .findAll({ queryKey: [MARKET_KEY, '/options/chain'] })
    .filter((query) => query.getObserversCount() === 0 && !hashes.includes(query.queryHash))
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)

  passed.forEach((query, rank) =>
    rank < CHAINS_IN_MEMORY ? query.cancel({ revert: true }) : cache.remove(query),
  )
  for (const options of wanted) {
    queryClient.prefetchQuery(options).then(() => {
      const chain = queryClient.getQueryData(options.queryKey)
      if (chain) prepare?.(chain)
    })
  }
}
