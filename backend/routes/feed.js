import { createHash, timingSafeEqual } from 'node:crypto'
import { json, Router } from 'express'
import { Refusal } from '../errors.js'

const BODY_LIMIT = '64mb'

// Digests are of one length, so the comparison gives away neither the token nor its length.
const digest = (text) => createHash('sha256').update(text).digest()

export function feedRoutes({ feed, settings }) {
  function requireFeedToken(req, res, next) {
    if (feed.source !== 'real') throw new Refusal(404, 'POST /feed needs the real feed: serve --feed real.')
    if (!settings.feedToken) throw new Refusal(404, 'POST /feed is off, because FEED_TOKEN is not set.')
    const token = /^Bearer +(.+)$/i.exec(req.get('Authorization') ?? '')?.[1] ?? ''
    if (timingSafeEqual(digest(token), digest(settings.feedToken))) return next()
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
