import { useSyncExternalStore } from 'react'
import { client } from '@/src/api/client'
import { feedNow, MARKET_KEY, SOURCE_PREFERENCE } from '@/src/api/feed'
import { queryClient } from '@/src/api/queryClient'
import { DELAYED_AFTER_MS } from '@/src/config/freshness'
import { usePreference } from './usePreference'
import { useStore } from './useStore'

function everySecond(check) {
  const timer = setInterval(check, 1000)
  return () => clearInterval(timer)
}

export const useOffline = () => useStore(client.offline)
export const useFeedSource = () => usePreference(SOURCE_PREFERENCE, null)[0]

/** Whether data observed at this ISO time is over a minute old. Before any reply, it can only be a saved copy. */
export const useDelayed = (time) =>
  useSyncExternalStore(
    everySecond,
    () => Boolean(time) && (feedNow() ?? Infinity) - Date.parse(time) > DELAYED_AFTER_MS,
  )

/** For pull to refresh: asks again for everything on screen. */
export const refreshMarket = () => queryClient.refetchQueries({ queryKey: [MARKET_KEY], type: 'active' })
