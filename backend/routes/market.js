import { Router } from 'express'
import Joi from 'joi'
import { INTERVALS } from '../../shared/index.js'
import { dateField, rootField, symbolField, symbolListField } from '../middleware/marketFields.js'
import { createPollHandlers } from '../middleware/poll.js'

const symbol = symbolField.required()

export function marketRoutes({ feed, services: { market } }) {
  const router = Router()
  const poll = createPollHandlers(feed)
  const route = (path, fields, build, versionOf = (input) => market.version(input.symbol)) =>
    router.get(path, poll(fields, build, versionOf))

  // A search is cheap and seldom repeated, so each one counts as a new version.
  route('/symbols', { q: Joi.string().trim().max(100).empty('').default('') }, market.search, () => Symbol())
  route('/quotes', { symbols: symbolListField.required() }, market.quotes, market.quotesVersion)
  route('/options/expiries', { symbol }, market.expiries)
  route('/options/chain', { symbol, expiry: dateField.required(), root: rootField }, market.chain)
  route('/oi-stats', { symbol, expiry: dateField.empty(''), root: rootField }, market.oiStats)
  route('/candles', { symbol, interval: Joi.valid(...INTERVALS).required() }, market.candles)
  return router
}
