import { MINUTE } from '@ovc/shared'
import { useQuery } from '@tanstack/react-query'
import { useSyncExternalStore } from 'react'
import { client } from '@/src/api/client'
import { chosenFeed, feedNow, feedSource, MARKET_KEY } from '@/src/api/feed'
import { POLL_MS } from '@/src/api/market'
import { marketOnScreen } from '@/src/api/marketOnScreen'
import { queryClient } from '@/src/api/queryClient'
import { DELAYED_AFTER_MS } from '@/src/config/freshness'
import { preferences } from '@/src/services/storage/preferences'
import { useStore } from './useStore'

function everySecond(check) {
  const timer = setInterval(check, 1000)
  return () => clearInterval(timer)
}

const usePricesOnScreen = () => useStore(marketOnScreen, ({ isPolling }) => isPolling)

export const useOffline = () => useStore(client.offline)

/** For while the app is offline. Only a reply ends that, and a screen without prices would never ask for one. */
export function useReconnection() {
  useQuery({
    queryKey: ['reachable'],
    queryFn: () => client.http.get('/health').then(() => null),
    enabled: !usePricesOnScreen(),
    initialData: null,
    staleTime: Infinity,
    refetchInterval: POLL_MS,
  })
}

/** The feed on show, or null before the first reply ever. Any choice renders again, since it changes query keys. */
export function useFeedSource() {
  useStore(preferences, chosenFeed)
  return useStore(preferences, feedSource) ?? null
}

function delayOf(time) {
  const age = time ? (feedNow() ?? Infinity) - Date.parse(time) : 0
  return age > DELAYED_AFTER_MS ? Math.floor(age / MINUTE) * MINUTE : 0
}

/**
 * The age in ms, by the whole minute, of data observed at this ISO time; 0 while it is fresh. Before any reply it
 * can only be a saved copy, of unknown age: Infinity.
 */
export const useDelay = (time) => useSyncExternalStore(everySecond, () => delayOf(time))
export const useDelayed = (time) => useDelay(time) > 0

/** For pull to refresh: asks again for everything on screen. */
export const refreshMarket = () => queryClient.refetchQueries({ queryKey: [MARKET_KEY], type: 'active' })

const NO_SOURCE = { fetchesAny: false, failing: [] }

/**
 * The real feed's polled source, if it has one: whether it `fetchesAny` symbol that is opened, and
 * `failing`, which is `[{ symbol, error }]`. It asks the server only while prices are on screen.
 */
export function useSourceStatus() {
  const isReal = useFeedSource() === 'real'
  const isPolling = usePricesOnScreen()
  const { data } = useQuery({
    queryKey: ['sourceStatus'],
    queryFn: async ({ signal }) => (await client.http.get('/feed', { signal })).data,
    enabled: isReal && isPolling,
    staleTime: POLL_MS,
    refetchInterval: ({ state }) => (state.data?.polling === false ? MINUTE : POLL_MS),
  })
  return (isReal && data) || NO_SOURCE
}
