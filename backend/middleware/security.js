import { isIP } from 'node:net'
import cors from 'cors'
import { rateLimit } from 'express-rate-limit'
import helmet from 'helmet'
import { MINUTE } from '../../shared/index.js'

/** The headers that matter on JSON. The rest guard pages, and would outweigh the 304 of a poll. */
export const dataHeaders = () => [
  helmet.xContentTypeOptions(),
  helmet.strictTransportSecurity(),
  helmet.crossOriginResourcePolicy(),
]

// SQLite runs as WebAssembly in the browser, and loopback is served over plain HTTP.
export const pageHeaders = () =>
  helmet({
    contentSecurityPolicy: {
      directives: { scriptSrc: ["'self'", "'wasm-unsafe-eval'"], upgradeInsecureRequests: null },
    },
  })

export const allowOrigins = (origins) =>
  cors({ origin: origins, exposedHeaders: ['X-Feed-Now', 'ETag', 'Retry-After'], maxAge: 7200 })

export function neverCache(req, res, next) {
  res.set('Cache-Control', 'no-store')
  next()
}

export const isLoopback = (address = '') => /^(::1$|(::ffff:)?127\.)/.test(address) && isIP(address) > 0

/** Limits each address. The server's own machine is exempt: its operator, or a proxy that hides its clients. */
export const limitRequests = (requestsPerMinute) =>
  rateLimit({
    windowMs: MINUTE,
    limit: requestsPerMinute,
    standardHeaders: true,
    legacyHeaders: false,
    skip: (req) => isLoopback(req.ip),
    // Any client can send these headers, so they say nothing about how the server is set up.
    validate: { xForwardedForHeader: false, forwardedHeader: false },
    message: { success: false, message: `Too many requests: the limit is ${requestsPerMinute} a minute.` },
  })
