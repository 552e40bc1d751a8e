import { hashKey } from '@tanstack/react-query'
import { queryClient } from './queryClient'

// A month of one series' days scrubs from memory.
const KEPT_IN_MEMORY = 32
// A step shows what is held at once and refreshes it, so a neighbour need not be newer than this.
const FRESH_ENOUGH_MS = 30_000

export const prefetch = (query) => queryClient.prefetchQuery({ staleTime: FRESH_ENOUGH_MS, ...query })

/**
 * Fetches these chains or sums ahead, drops the requests for any others that are not on screen, and forgets the
 * oldest past the limit. `prepare` gets each reply, to do its arithmetic before it is needed.
 */
export function prefetchByStrike(queries, prepare) {
  const hashes = queries.map(({ queryKey }) => hashKey(queryKey))
  const cache = queryClient.getQueryCache()
  const passed = cache
    .getAll()
    .filter(
      (query) => query.meta?.byStrike && query.getObserversCount() === 0 && !hashes.includes(query.queryHash),
    )
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)

  passed.forEach((query, rank) =>
    rank < KEPT_IN_MEMORY ? query.cancel({ revert: true }) : cache.remove(query),
  )
  for (const query of queries) {
    prefetch(query).then(() => {
      const reply = queryClient.getQueryData(query.queryKey)
      if (reply) prepare?.(reply)
    })
  }
}
