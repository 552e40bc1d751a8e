import compression from 'compression'
import express from 'express'
import { errorReply, noSuchRoute } from './middleware/errorReply.js'
import { requestLog } from './middleware/requestLog.js'
import { allowOrigins, dataHeaders, limitRequests, neverCache, pageHeaders } from './middleware/security.js'
import { advancedRoutes } from './routes/advanced.js'
import { authRoutes } from './routes/auth.js'
import { billingRoutes } from './routes/billing.js'
import { feedRoutes, noteInterest } from './routes/feed.js'
import { healthRoutes } from './routes/health.js'
import { marketRoutes } from './routes/market.js'
import { syncRoutes } from './routes/sync.js'
import { webRoutes } from './routes/web.js'
import { createMarketServices, createServices } from './services/index.js'

// Builds `routes` once for each feed. A request that names neither goes to the first, which refuses a wrong name.
function bySource(markets, routes) {
  const routers = new Map(markets.map((market) => [market.feed.source, routes(market)]))
  const [first] = routers.values()
  return (req, res, next) => (routers.get(req.query.source) ?? first)(req, res, next)
}

/**
 * Builds the app without listening. The first of `feeds` is the default one. `clock` is the wall clock that
 * accounts use; each feed has its own.
 */
export function createApp({ feeds, poller, store, settings, clock, log = console.log }) {
  const services = createServices({ feeds, poller, store, settings, clock })
  const context = { feeds, poller, services, settings, store }
  const markets = feeds.map((feed) => ({ feed, services: { ...services, ...createMarketServices(feed) } }))
  const app = express()
  app.locals.services = services
  app.disable('x-powered-by')
  app.set('trust proxy', settings.trustProxy)

  app.use(dataHeaders())
  if (settings.corsOrigins.length > 0) app.use(allowOrigins(settings.corsOrigins))
  app.use(limitRequests(settings.requestsPerMinute))
  if (poller?.fetchesAny) app.use(noteInterest(context))

  // Polls are nearly all of the traffic, so they come first: already compressed, and not logged.
  app.use(bySource(markets, marketRoutes))
  app.use(requestLog(log), pageHeaders(), compression())
  app.use('/auth', neverCache, authRoutes(context))
  app.use('/billing', neverCache, billingRoutes(context))
  app.use('/sync', neverCache, syncRoutes(context))
  app.use(healthRoutes(context), feedRoutes(context), bySource(markets, advancedRoutes))
  app.use(webRoutes(context), noSuchRoute, errorReply(log))
  return app
}
