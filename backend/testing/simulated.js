import { createSimulatedFeed } from '../feeds/simulated/index.js'
import { createTestClock } from './app.js'

export const feedAt = (time, seed) => createSimulatedFeed({ seed, clock: createTestClock(time) })

export async function chainsOf(feed, symbol) {
  const { series } = await feed.listing(symbol)
  return Promise.all(series.map((one) => feed.chain(symbol, one)))
}
