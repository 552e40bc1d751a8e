import { hashKey } from '@tanstack/react-query'
import { queryClient } from './queryClient'

// A month of one series' days scrubs from memory.
const KEPT_IN_MEMORY = 32
// A step shows what is held at once and refreshes it, so a neighbour need not be newer than this.
const FRESH_ENOUGH_MS = 30_000

export const prefetch = (query) => queryClient.prefetchQuery({ staleTime: FRESH_ENOUGH_MS, ...query })

export const hashOf = ({ queryKey }) => hashKey(queryKey)

/** What the cache holds now for the query with this hash. It asks for nothing. */
export function heldFor(hash) {
  const { data, error } = queryClient.getQueryCache().get(hash)?.state ?? {}
  return error?.status === 404 ? undefined : data
}

/** Hears when what is held changes. The cache's other events also come in the middle of a render. */
export const heldChanges = {
  subscribe: (listener) =>
    queryClient.getQueryCache().subscribe(({ type }) => ['updated', 'removed'].includes(type) && listener()),
}

/**
 * Fetches these chains or sums ahead, drops the requests for any others that are not on screen, and forgets the
 * oldest past the limit. `prepare` gets each reply, to do its arithmetic before it is needed.
 */
export function prefetchByStrike(queries, prepare) {
  const hashes = queries.map(hashOf)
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
