import { raw, Router } from 'express'
import Joi from 'joi'
import { Refusal } from '../errors.js'
import { dateField, symbolField } from '../middleware/marketFields.js'
import { requireFeedToken, requireOperator } from '../middleware/operator.js'
import { neverCache } from '../middleware/security.js'
import { validate } from '../middleware/validate.js'
import { symbolOfChain } from '../services/market.js'
import { MAX_BYTES, MAX_MEGABYTES } from '../snapshots/limits.js'

const IMPORT = Joi.object({
  name: Joi.string().trim().max(255).required(),
  // The spelling is kept, because SPXW names a root as well as SPX.
  symbol: symbolField.raw().empty(''),
  asOf: Joi.string().trim().max(100).empty(''),
})
// A misspelt or empty date must never be taken for "every day".
const REMOVAL = Joi.object({
  symbol: symbolField.required(),
  date: dateField,
  source: Joi.valid('real'),
}).unknown(false)

const MAX_NOTED = 200
const NOT_POLLING = { polling: false, fetchesAny: false, failing: [] }

// The body parser would refuse it too, but only after the whole of it had arrived.
function refuseOversized(req, res, next) {
  if (req.headers['content-length'] > MAX_BYTES)
    throw new Refusal(413, `It is over the limit of ${MAX_MEGABYTES} MB.`)
  next()
}

/** The ways to change the real feed. Each guard comes first, so that a stranger's body is never read. */
export function feedRoutes({ feeds, poller, settings }) {
  const feed = feeds.find(({ source }) => source === 'real')
  const router = Router()
  const operator = [neverCache, requireOperator(settings)]
  // A full queue refuses before the body has been held in memory.
  function checkRoom(req, res, next) {
    feed.checkRoom()
    next()
  }
  const readBytes = [refuseOversized, checkRoom, raw({ limit: MAX_BYTES, type: () => true })]
  const take = (req, details) => feed.take({ bytes: req.body ?? Buffer.alloc(0), ...details })
  const reply = (res, fields) => res.json({ success: true, source: 'real', ...fields })

  router.get('/feed', neverCache, (req, res) => reply(res, poller?.publicStatus() ?? NOT_POLLING))

  router.post('/feed', requireFeedToken(settings), readBytes, async (req, res) => {
    const { imported } = await take(req, { name: 'push', origin: 'push' })
    reply(res, imported[0])
  })

  router.delete('/feed', operator, validate('query', REMOVAL), async (req, res) => {
    const { symbol, date } = req.input
    const removed = await feed.forget(symbol, date)
    poller?.forget(symbol)
    reply(res, { symbol, date, ...removed })
  })

  router.post('/imports', operator, validate('query', IMPORT), readBytes, async (req, res) => {
    reply(res, await take(req, { ...req.input, origin: 'import' }))
  })

  router.get('/imports', operator, async (req, res) => {
    const [holdings, files, ready] = await Promise.all([feed.holdings(), feed.receipts(), feed.ready()])
    reply(res, { holdings, files, polls: poller?.polls() ?? [], reading: !ready, maxBytes: MAX_BYTES })
  })
  return router
}

/** Tells the poller which symbols people are looking at on the real feed. */
export function noteInterest({ feeds, poller }) {
  const feed = feeds.find(({ source }) => source === 'real')
  const note = (field, reason) => async (req, res, next) => {
    const { source, root, [field]: text } = req.query
    if ((source || feeds[0].source) === 'real' && typeof text === 'string')
      for (const symbol of text.split(',', MAX_NOTED))
        poller.want(await symbolOfChain(feed, { symbol, root }), reason)
    next()
  }
  return Router()
    .get('/quotes', note('symbols', 'quoted'))
    .get(['/options/:route', '/oi-stats', '/candles'], note('symbol', 'open'))
}
