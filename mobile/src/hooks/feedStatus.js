import { useQuery } from '@tanstack/react-query'
import { useSyncExternalStore } from 'react'
import { client } from '@/src/api/client'
import { feedNow, MARKET_KEY, SOURCE_PREFERENCE } from '@/src/api/feed'
import { queryClient } from '@/src/api/queryClient'
import { database } from '@/src/services/storage/database'
import { usePreference } from './usePreference'
import { useStore } from './useStore'

const DELAYED_AFTER_MS = 60_000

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

/** Why nothing can be saved on this device, or null. */
export const useStorageError = () =>
  useQuery({
    queryKey: ['storage'],
    queryFn: () => database.read(() => true),
    staleTime: 'static',
    retryOnMount: false,
  }).error

/** For pull to refresh: asks again for everything on screen. */
export const refreshMarket = () => queryClient.refetchQueries({ queryKey: [MARKET_KEY], type: 'active' })
