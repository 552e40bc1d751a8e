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

/** Whether data observed at this ISO time is over a minute old. Before any reply, it can only be a saved copy. */
export const useDelayed = (time) =>
  useSyncExternalStore(
    everySecond,
    () => Boolean(time) && (feedNow() ?? Infinity) - Date.parse(time) > DELAYED_AFTER_MS,
  )

/** For pull to refresh: asks again for everything on screen. */
export const refreshMarket = () => queryClient.refetchQueries({ queryKey: [MARKET_KEY], type: 'active' })
