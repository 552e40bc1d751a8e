import { Router } from 'express'
import Joi from 'joi'
import { INTERVALS } from '../../shared/index.js'
import { createMarketReplier } from '../middleware/encodedReply.js'
import { dateField, rootField, symbolField, symbolListField } from '../middleware/marketFields.js'
import { validate } from '../middleware/validate.js'

const symbol = symbolField.required()

export function marketRoutes({ feed, services: { market } }) {
  const router = Router()
  const reply = createMarketReplier(feed)

  function route(path, fields, build, versionOf = (input) => market.version(input.symbol)) {
    router.get(path, validate('query', Joi.object(fields)), async (req, res) => {
      const { input } = req
      const key = path + JSON.stringify(input)
      await reply(req, res, { key, version: await versionOf(input), build: () => build(input) })
    })
  }

  route('/symbols', { q: Joi.string().trim().max(100).empty('').default('') }, market.search, () => Symbol())
  route('/quotes', { symbols: symbolListField.required() }, market.quotes, market.quotesVersion)
  route('/options/expiries', { symbol }, market.expiries)
  route('/options/chain', { symbol, expiry: dateField.required(), root: rootField }, market.chain)
  route('/oi-stats', { symbol, expiry: dateField.empty(''), root: rootField }, market.oiStats)
  route('/candles', { symbol, interval: Joi.valid(...INTERVALS).required() }, market.candles)
  return router
}
