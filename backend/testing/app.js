import supertest from 'supertest'
import { onTestFinished } from 'vitest'
import { createApp } from '../app.js'
import { readSettings } from '../config/settings.js'
import { createSimulatedFeed } from '../feeds/simulated/index.js'
import { listen } from '../server.js'
import { openTestStore } from './stores.js'

// A Wednesday, 11:00 in New York.
const START = '2026-07-15T15:00:00Z'
// A real hash takes a quarter of a second, and the tests make hundreds.
const CHEAP_HASH = { N: 16, r: 8, p: 1 }

/** A clock that stands still until it is moved: call it for the time in ms. */
export function createTestClock(start = START) {
  let now = Date.parse(start)
  return Object.assign(() => now, {
    advance: (ms) => void (now += ms),
    set: (time) => void (now = Date.parse(time)),
  })
}

/**
 * An app on loopback for one test: by default on a memory store and the simulated feed, with sandbox purchases.
 * One clock drives the feed and the accounts. `api` is supertest, and `logs` collects what the server logs.
 */
export async function createTestApp({
  now,
  clock = createTestClock(now),
  store,
  feed,
  otherFeed,
  settings,
} = {}) {
  const logs = []
  const parts = {
    clock,
    store: store ?? (await openTestStore()),
    feed: feed ?? createSimulatedFeed({ clock }),
    settings: {
      ...readSettings({ sandbox: true, host: '127.0.0.1' }, {}),
      hashCost: CHEAP_HASH,
      ...settings,
    },
  }
  const feeds = [parts.feed, otherFeed].filter(Boolean)
  const app = createApp({ ...parts, feeds, log: (line) => logs.push(line) })
  const server = await listen(app, '127.0.0.1', 0)
  onTestFinished(() => server.close().closeAllConnections())

  const url = `http://127.0.0.1:${server.address().port}`
  return { ...parts, app, services: app.locals.services, url, api: supertest(url), logs }
}
