import { focusManager } from '@tanstack/react-query'
import { preferences, setPreference } from '@/src/services/storage/preferences'
import { client } from './client'
import { createFeedClock } from './createFeedClock'
import { queryClient } from './queryClient'

export const MARKET_KEY = 'market'
// Two preferences: what the user chose, and the server's default as last heard, which is nobody's choice.
const CHOSEN = 'chosenFeed'
const SERVER_DEFAULT = 'feedSource'

function startClock() {
  const clock = createFeedClock({ steady: () => performance.now(), wall: () => Date.now() })
  focusManager.subscribe(clock.setInFront)
  return clock
}

const clocks = { simulated: startClock(), real: startClock() }

/** 'simulated' or 'real' once this device has chosen, else undefined. */
export const chosenFeed = () => preferences.get()[CHOSEN]
export const chooseFeed = (source) => setPreference(CHOSEN, source)

/** The feed on show: the chosen one, else the server's default. Undefined before the first reply ever. */
export const feedSource = () => chosenFeed() ?? preferences.get()[SERVER_DEFAULT]

/** A feed's time in ms, or null before its first reply. */
export const feedNow = (source = feedSource()) => clocks[source]?.now() ?? null

/** A market request's params, which are also its key. Without a choice they leave the feed to the server. */
export const withSource = (params) => (chosenFeed() ? { ...params, source: chosenFeed() } : params)

function followDefault(source) {
  const previous = preferences.get()[SERVER_DEFAULT]
  if (source === previous) return
  setPreference(SERVER_DEFAULT, source)
  if (previous) queryClient.resetQueries({ queryKey: [MARKET_KEY] })
}

/** The body of a market route's reply, with its `etag`. `params` come from `withSource`. */
export async function getMarket(path, params, signal) {
  const { data, headers } = await client.http.get(path, { params, signal })
  clocks[data.source].set(Date.parse(headers['x-feed-now']))
  if (!params.source) followDefault(data.source)
  return { ...data, etag: headers.etag }
}
