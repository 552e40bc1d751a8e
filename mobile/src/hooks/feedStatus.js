import { MINUTE } from '@ovc/shared'
import { useSyncExternalStore } from 'react'
import { client } from '@/src/api/client'
import { chosenFeed, feedNow, feedSource, MARKET_KEY } from '@/src/api/feed'
import { queryClient } from '@/src/api/queryClient'
import { DELAYED_AFTER_MS } from '@/src/config/freshness'
import { preferences } from '@/src/services/storage/preferences'
import { useStore } from './useStore'

function everySecond(check) {
  const timer = setInterval(check, 1000)
  return () => clearInterval(timer)
}

export const useOffline = () => useStore(client.offline)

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
