import { selectHits } from '@ovc/shared'
import { useCallback } from 'react'
import { intradayIvQuery, priceHistoryQuery, scanQuery } from '@/src/api/advanced'
import { usePolling } from './market'

/** `filters` must be stable between renders. Until their reply comes, the rows in hand that pass them stand in. */
export function useScan(filters) {
  const placeholderData = useCallback(
    (previous) => {
      const hits = previous?.kind === filters.kind ? selectHits(previous.hits, filters) : []
      return hits.length > 0 ? { ...previous, hits, total: null } : undefined
    },
    [filters],
  )
  return usePolling({ ...scanQuery(filters), placeholderData })
}

export const usePriceHistory = (contractSymbol, range) => usePolling(priceHistoryQuery(contractSymbol, range))
export const useIntradayIv = (symbol) => usePolling(intradayIvQuery(symbol))
