import { onTestFinished } from 'vitest'
import { snapshot } from '../../e2e/support/snapshots.js'
import { MINUTE, previousTradingDay } from '../../shared/index.js'
import { openRealFeed } from '../feeds/real/index.js'
import { createSimulatedFeed } from '../feeds/simulated/index.js'
import { createTestClock } from './app.js'
import { openTestStore } from './stores.js'
import { createUserApp } from './users.js'

export const TODAY = '2026-03-10'
export const EXPIRY = '2026-04-17'
export const CALL = 'ACME260417C00100000'
/** That many minutes after 15:00 UTC, which on TODAY is 11:00 in New York. */
export const at = (minutes, date = TODAY) =>
  new Date(Date.parse(`${date}T15:00:00Z`) + minutes * MINUTE).toISOString()
export const daysAgo = (count) => (count === 0 ? TODAY : previousTradingDay(daysAgo(count - 1)))

async function subscribe(app) {
  const user = await app.guest()
  await user.verify('receipt').expect(200)
  const get = async (path, query) => (await user.call('get', path).query(query).expect(200)).body
  const check = async (alerts) =>
    (await user.call('post', '/options/crossings').send({ alerts }).expect(200)).body.results
  return { ...app, user, get, check }
}

export const simulated = async (options) => subscribe(await createUserApp(options))

/** A subscriber of a server whose default feed is the real one, at `at(0)`. */
export async function real({ withSimulated = false } = {}) {
  const store = await openTestStore()
  const clock = createTestClock(at(0))
  const feed = { ...(await openRealFeed({ store })), now: clock }
  onTestFinished(feed.close)
  const otherFeed = withSimulated && createSimulatedFeed({ clock })
  const push = (time, figures, strikes = [100]) =>
    feed.push(snapshot({ time, series: [{ expiry: EXPIRY, strikes, figures }] }))
  const pushMid = (time, mid) => push(time, () => ({ bid: mid - 0.05, ask: mid + 0.05 }))
  return { ...(await subscribe(await createUserApp({ store, feed, otherFeed, clock }))), push, pushMid }
}
