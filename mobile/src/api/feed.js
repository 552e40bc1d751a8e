import { focusManager } from '@tanstack/react-query'
import { preferences, setPreference } from '@/src/services/storage/preferences'
import { client } from './client'
import { createFeedClock } from './createFeedClock'
import { queryClient } from './queryClient'

export const MARKET_KEY = 'market'
export const SOURCE_PREFERENCE = 'feedSource'

const clock = createFeedClock({ steady: () => performance.now(), wall: () => Date.now() })
focusManager.subscribe(clock.setInFront)

/** 'simulated' or 'real', as the server last said; undefined before its first reply. */
export const feedSource = () => preferences.get()[SOURCE_PREFERENCE]

/** The feed's time in ms, or null before its first reply. */
export const feedNow = clock.now

function adoptSource(source) {
  const previous = feedSource()
  if (source === previous) return
  setPreference(SOURCE_PREFERENCE, source)
  if (previous) queryClient.resetQueries({ queryKey: [MARKET_KEY] })
}

/** The body of a market route's reply, with its `etag`. */
export async function getMarket(path, params, signal) {
  const { data, headers } = await client.http.get(path, { params, signal })
  clock.set(Date.parse(headers['x-feed-now']))
  adoptSource(data.source)
  return { ...data, etag: headers.etag }
}
