import { hashKey, keepPreviousData, useQuery } from '@tanstack/react-query'
import { useIsFocused } from 'expo-router'
import { useState } from 'react'
import {
  candlesQuery,
  chainQuery,
  contractDaysQuery,
  daysQuery,
  expiredQuery,
  expiriesQuery,
  nearestMaxPainQuery,
  oiStatsQuery,
  quotesQuery,
  recordQuery,
  searchQuery,
  UNPOLLED,
} from '@/src/api/market'
import { useFeedSource } from './feedStatus'

/**
 * Polls a query while its screen is in front, and gives `{ data, error, refetch }`. Data outlives a failed poll,
 * and an error stays until a poll succeeds, so neither flickers. What the server says it no longer has is not shown.
 */
export function usePolling({ enabled = true, ...options }) {
  const focused = useIsFocused()
  const source = useFeedSource()
  const { data, error, refetch, isPlaceholderData } = useQuery({ ...options, enabled: enabled && focused })

  // react-query clears the error of a query without data each time that it tries again.
  const [failure, setFailure] = useState(null)
  if (error && error !== failure?.error) setFailure({ error, key: hashKey(options.queryKey) })
  const lastError = failure && !data && failure.key === hashKey(options.queryKey) ? failure.error : null
  const isGone = error?.status === 404 || (isPlaceholderData && data.source !== source)
  return { data: isGone ? undefined : data, error: error ?? lastError, refetch, isPlaceholderData }
}

export const useSymbolSearch = (text) =>
  usePolling({ ...searchQuery(text), placeholderData: keepPreviousData })

/** One request for all the symbols. `data.quotes` is in no set order, and leaves out symbols without data. */
export const useQuotes = (symbols) =>
  usePolling({ ...quotesQuery(symbols), enabled: symbols.length > 0, placeholderData: keepPreviousData })

/** Likewise, each symbol's nearest series as `data.series`. */
export const useNearestMaxPain = (symbols) =>
  usePolling({ ...nearestMaxPainQuery(symbols), placeholderData: keepPreviousData })

export const useQuote = (symbol) => usePolling(quotesQuery([symbol]))
/** Unlike `useQuote`, it renders nothing when the price moves. */
export const useSymbolName = (symbol) =>
  usePolling({ ...quotesQuery([symbol]), select: ({ quotes }) => quotes[0]?.name }).data
export const useCandles = (symbol, interval) => usePolling(candlesQuery(symbol, interval))
export const useExpiries = (symbol, date, options) =>
  usePolling({ ...expiriesQuery(symbol, date), ...options })

/** `series` is `{ root, expiry, date? }`. */
export const useChain = (symbol, series, options) => usePolling({ ...chainQuery(symbol, series), ...options })

export const useDays = (symbol) => usePolling(daysQuery(symbol))
export const useExpired = (symbol, options) => usePolling({ ...expiredQuery(symbol), ...options })
export const useRecord = (symbol, isPast) => usePolling({ ...recordQuery(symbol), ...(isPast && UNPOLLED) })
export const useOiStats = (symbol, series) => usePolling(oiStatsQuery(symbol, series))
export const useContractDays = (contract, isPast) =>
  usePolling({ ...contractDaysQuery(contract), ...(isPast && UNPOLLED) })
