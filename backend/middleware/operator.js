import { timingSafeEqual } from 'node:crypto'
import { Refusal } from '../errors.js'
import { digest } from '../services/digest.js'
import { bearerOf } from './auth.js'
import { isLoopback } from './security.js'

const FORWARDING_HEADER = /^(x-forwarded-|forwarded$|via$)|-(real|client|connecting)-ip$/

// Digests are of one length, so the comparison gives away neither the token nor its length.
const isSameToken = (a, b) => timingSafeEqual(Buffer.from(digest(a)), Buffer.from(digest(b)))

const isLocalName = (name) => name === 'localhost' || isLoopback(name)

// Another site's page sends its own Origin, or its own Host if it has pointed its name at this machine.
function isOwnPage({ headers }) {
  const { host = '', origin = `http://${host}`, 'sec-fetch-site': site = 'none' } = headers
  return (
    isLocalName(host.replace(/:\d+$|[[\]]/g, '')) &&
    origin === `http://${host}` &&
    ['same-origin', 'none'].includes(site) &&
    !Object.keys(headers).some((name) => FORWARDING_HEADER.test(name))
  )
}

/** Lets through only the holder of FEED_TOKEN. Without one the route is off. */
export const requireFeedToken = (settings) => (req, res, next) => {
  if (!settings.feedToken) throw new Refusal(404, 'POST /feed is off, because FEED_TOKEN is not set.')
  if (isSameToken(bearerOf(req) ?? '', settings.feedToken)) return next()
  res.set('WWW-Authenticate', 'Bearer')
  throw new Refusal(401, 'Send FEED_TOKEN as the bearer token.')
}

/** The operator holds FEED_TOKEN, or without one sits at a sandbox server that nobody else can reach. */
export function requireOperator(settings) {
  if (settings.feedToken) return requireFeedToken(settings)
  const isPrivate = settings.sandbox && isLocalName(settings.host) && !settings.trustProxy
  return (req, res, next) => {
    if (isPrivate && isOwnPage(req)) return next()
    throw new Refusal(403, "Only the server's operator can change market data, once FEED_TOKEN is set.")
  }
}
