import { json, Router } from 'express'
import Joi from 'joi'
import { ALERT_CONDITIONS, IV_TYPES, LIMITS, SCAN_KINDS, SCAN_SORTS } from '../../shared/index.js'
import { requirePlan } from '../middleware/auth.js'
import { contractField, symbolField } from '../middleware/marketFields.js'
import { createPollHandlers } from '../middleware/poll.js'
import { validate } from '../middleware/validate.js'
import { HISTORY_RANGES } from '../services/history.js'

const choice = (values) => Joi.valid(...values).empty('')

const SCAN_FIELDS = {
  kind: choice(SCAN_KINDS).required(),
  type: choice(['all', 'call', 'put']),
  minMultiplier: Joi.number().min(0).empty(''),
  ivType: choice(IV_TYPES),
  direction: choice(['all', 'up', 'down']),
  sort: Joi.when('kind', {
    switch: SCAN_KINDS.map((kind) => ({ is: kind, then: choice(SCAN_SORTS[kind]) })),
  }),
  order: choice(['asc', 'desc']),
}

const HISTORY_FIELDS = {
  contract: contractField.required(),
  range: choice(Object.keys(HISTORY_RANGES)).default('all'),
}

const ALERT_CHECK = Joi.object({
  alerts: Joi.array()
    .max(LIMITS.activeAlerts)
    .items({
      id: Joi.string().max(LIMITS.recordId).required(),
      contractSymbol: contractField.required(),
      condition: choice(ALERT_CONDITIONS).required(),
      price: Joi.number().positive().unsafe().required(),
      source: Joi.string(),
      createdAt: Joi.string().isoDate().required(),
      pricesAfter: Joi.string().isoDate().allow(null),
      checkedTo: Joi.string().isoDate().allow(null).default(null),
      backfillMark: Joi.string().max(100).allow(null),
    })
    .required(),
})

export function advancedRoutes({ feed, services }) {
  const { alerts, history, market, scans } = services
  const router = Router()
  const poll = createPollHandlers(feed)
  const subscribers = requirePlan(services)
  const symbolVersion = ({ symbol }) => market.version(symbol)

  router.get('/scans', subscribers, poll(SCAN_FIELDS, scans.run, scans.version))
  router.get('/options/history', subscribers, poll(HISTORY_FIELDS, history.contract, history.contractVersion))
  router.get(
    '/iv/intraday',
    subscribers,
    poll({ symbol: symbolField.required() }, history.intradayIv, symbolVersion),
  )

  router.post(
    '/options/crossings',
    subscribers,
    json({ limit: '32kb' }),
    validate('body', ALERT_CHECK),
    async (req, res) => res.json({ success: true, ...(await alerts.check(req.input, req.plan)) }),
  )
  return router
}
