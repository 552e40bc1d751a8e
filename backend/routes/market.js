import { Router } from 'express'
import Joi from 'joi'
import { LRUCache } from 'lru-cache'
import { INTERVALS } from '../../shared/index.js'
import { createMarketReplier } from '../middleware/encodedReply.js'
import { dateField, rootField, symbolField, symbolListField } from '../middleware/marketFields.js'
import { checkInput } from '../middleware/validate.js'

const CHECKED_CHARACTERS = 2 ** 20
const symbol = symbolField.required()

export function marketRoutes({ feed, services: { market } }) {
  const router = Router()
  const reply = createMarketReplier(feed)

  // A poll repeats its address, so each address is parsed and checked once.
  const checked = new LRUCache({ maxSize: CHECKED_CHARACTERS, sizeCalculation: (_, url) => url.length })

  function route(path, fields, build, versionOf = (input) => market.version(input.symbol)) {
    const schema = Joi.object(fields)
    router.get(path, async (req, res) => {
      if (!checked.has(req.url)) {
        const input = checkInput(schema, req.query)
        checked.set(req.url, { input, key: path + JSON.stringify(input, Object.keys(fields)) })
      }
      const { input, key } = checked.get(req.url)
      await reply(req, res, { key, version: await versionOf(input), build: () => build(input) })
    })
  }

  // A search is cheap and seldom repeated, so each one counts as a new version.
  route('/symbols', { q: Joi.string().trim().max(100).empty('').default('') }, market.search, () => Symbol())
  route('/quotes', { symbols: symbolListField.required() }, market.quotes, market.quotesVersion)
  route('/options/expiries', { symbol }, market.expiries)
  route('/options/chain', { symbol, expiry: dateField.required(), root: rootField }, market.chain)
  route('/oi-stats', { symbol, expiry: dateField.empty(''), root: rootField }, market.oiStats)
  route('/candles', { symbol, interval: Joi.valid(...INTERVALS).required() }, market.candles)
  return router
}
