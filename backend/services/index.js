import { createAdvancedServices } from './advanced.js'
import { createHealthService } from './health.js'
import { createMarketService } from './market.js'
import { createUserServices } from './users.js'

/** `clock` is the wall clock that accounts use; the feed has its own. */
export function createServices({ feed, store, settings, clock = Date.now }) {
  const market = createMarketService({ feed })
  return {
    market,
    health: createHealthService({ feed, store }),
    ...createUserServices({ store, settings, clock }),
    ...createAdvancedServices({ feed, clock }),
  }
}
