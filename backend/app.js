import compression from 'compression'
import express from 'express'
import { errorReply, noSuchRoute } from './middleware/errorReply.js'
import { requestLog } from './middleware/requestLog.js'
import { allowOrigins, dataHeaders, limitRequests, pageHeaders } from './middleware/security.js'
import { advancedRoutes } from './routes/advanced.js'
import { feedRoutes } from './routes/feed.js'
import { healthRoutes } from './routes/health.js'
import { marketRoutes } from './routes/market.js'
import { userRoutes } from './routes/users.js'
import { webRoutes } from './routes/web.js'
import { createServices } from './services/index.js'

/** Builds the app without listening. `clock` is the wall clock that accounts use; the feed has its own. */
export function createApp({ feed, store, settings, clock, log = console.log }) {
  const services = createServices({ feed, store, settings, clock })
  const context = { feed, services, settings }
  const app = express()
  app.locals.services = services
  app.disable('x-powered-by')
  app.set('trust proxy', settings.trustProxy)

  app.use(dataHeaders())
  if (settings.corsOrigins.length > 0) app.use(allowOrigins(settings.corsOrigins))
  app.use(limitRequests(settings.requestsPerMinute))

  // Polls are nearly all of the traffic, so they come first: already compressed, and not logged.
  app.use(marketRoutes(context))
  app.use(requestLog(log), pageHeaders(), compression())
  app.use(healthRoutes(context), feedRoutes(context), userRoutes(context), advancedRoutes(context))
  app.use(webRoutes(context), noSuchRoute, errorReply(log))
  return app
}
