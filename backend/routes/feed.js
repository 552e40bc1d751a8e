import { timingSafeEqual } from 'node:crypto'
import { json, Router } from 'express'
import { Refusal } from '../errors.js'
import { bearerOf } from '../middleware/auth.js'
import { digest } from '../services/digest.js'

const BODY_LIMIT = '64mb'

// Digests are of one length, so the comparison gives away neither the token nor its length.
const isSameToken = (a, b) => timingSafeEqual(Buffer.from(digest(a)), Buffer.from(digest(b)))

export function feedRoutes({ feeds, settings }) {
  const feed = feeds.find(({ source }) => source === 'real')

  function requireFeedToken(req, res, next) {
    if (!settings.feedToken) throw new Refusal(404, 'POST /feed is off, because FEED_TOKEN is not set.')
    if (isSameToken(bearerOf(req) ?? '', settings.feedToken)) return next()
    res.set('WWW-Authenticate', 'Bearer')
    throw new Refusal(401, 'Send FEED_TOKEN as the bearer token.')
  }

  // The token comes first, so that a stranger's body is never parsed.
  return Router().post(
    '/feed',
    requireFeedToken,
    json({ limit: BODY_LIMIT, type: () => true }),
    async (req, res) => {
      res.json({ success: true, source: feed.source, ...(await feed.push(req.body)) })
    },
  )
}
