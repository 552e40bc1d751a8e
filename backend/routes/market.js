import { Router } from 'express'
import Joi from 'joi'
import { INTERVALS } from '../../shared/index.js'
import {
  contractField,
  dateField,
  rootField,
  symbolField,
  symbolListField,
} from '../middleware/marketFields.js'
import { createPollHandlers } from '../middleware/poll.js'

const symbol = symbolField.required()
const symbols = symbolListField.required()
const date = dateField.empty('')

export function marketRoutes({ feed, services: { market } }) {
  const router = Router()
  const poll = createPollHandlers(feed)
  const route = (path, fields, build, versionOf = (input) => market.version(input.symbol)) =>
    router.get(path, poll(fields, build, versionOf))

  // A search is cheap and seldom repeated, so each one counts as a new version.
  route('/symbols', { q: Joi.string().trim().max(100).empty('').default('') }, market.search, () => Symbol())
  route('/quotes', { symbols }, market.quotes, market.listVersion)
  route('/candles', { symbol, interval: Joi.valid(...INTERVALS).required() }, market.candles)
  route('/options/nearest', { symbols }, market.nearestMaxPain, market.listVersion)
  route('/options/expiries', { symbol, date }, market.expiries)
  route(
    '/options/chain',
    { symbol, expiry: dateField.required(), root: rootField, date },
    market.chain,
    market.chainVersion,
  )
  route(
    '/options/strikes',
    { symbol, from: date, through: dateField.empty(['', 'all']), date },
    market.strikes,
  )

  route('/options/days', { symbol }, market.days)
  route('/options/expired', { symbol }, market.expired)
  route('/options/record', { symbol }, market.record)
  route(
    '/options/contract-days',
    { contract: contractField.required() },
    market.contractDays,
    market.contractVersion,
  )
  route('/oi-stats', { symbol, expiry: date, root: rootField }, market.oiStats)
  return router
}
