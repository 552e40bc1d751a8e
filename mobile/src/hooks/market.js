import { hashKey, keepPreviousData, useQuery } from '@tanstack/react-query'
import { useIsFocused } from 'expo-router'
import { useState } from 'react'
import {
  candlesQuery,
  chainQuery,
  expiriesQuery,
  oiStatsQuery,
  quotesQuery,
  searchQuery,
} from '@/src/api/market'

/**
 * Polls a query while its screen is in front, and gives `{ data, error, refetch }`. Data outlives a failed poll,
 * and an error stays until a poll succeeds, so neither flickers.
 */
export function usePolling({ enabled = true, ...options }) {
  const focused = useIsFocused()
  const { data, error, refetch, isPlaceholderData } = useQuery({ ...options, enabled: enabled && focused })

  // react-query clears the error of a query without data each time that it tries again.
  const [failure, setFailure] = useState(null)
  if (error && error !== failure?.error) setFailure({ error, key: hashKey(options.queryKey) })
  const lastError = failure && !data && failure.key === hashKey(options.queryKey) ? failure.error : null
  return { data, error: error ?? lastError, refetch, isPlaceholderData }
}

export const useSymbolSearch = (text) =>
  usePolling({ ...searchQuery(text), placeholderData: keepPreviousData })

/** One request for all the symbols. `data.quotes` is in no set order, and leaves out symbols without data. */
export const useQuotes = (symbols) =>
  usePolling({ ...quotesQuery(symbols), enabled: symbols.length > 0, placeholderData: keepPreviousData })

export const useQuote = (symbol) => usePolling(quotesQuery([symbol]))
export const useExpiries = (symbol) => usePolling(expiriesQuery(symbol))
export const useChain = (symbol, series, options) => usePolling({ ...chainQuery(symbol, series), ...options })
export const useOiStats = (symbol) => usePolling(oiStatsQuery(symbol))
export const useCandles = (symbol, interval) => usePolling(candlesQuery(symbol, interval))
