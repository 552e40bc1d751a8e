import { json, Router } from 'express'
import Joi from 'joi'
import { requireUser } from '../middleware/auth.js'
import { validate } from '../middleware/validate.js'

const receipt = Joi.object({
  store: Joi.string().token().max(40).required(),
  transactionId: Joi.string().max(200).required(),
  takeFromAccount: Joi.boolean().default(true),
})

export function billingRoutes({ services }) {
  const { billing } = services
  const router = Router()
  router.get('/stores', (req, res) => res.json({ success: true, stores: billing.stores }))
  router.get('/plan', requireUser(services), async (req, res) =>
    res.json({ success: true, ...(await billing.planOf(req.user)) }),
  )
  router.post(
    '/verify',
    requireUser(services),
    json({ limit: '4kb' }),
    validate('body', receipt),
    async (req, res) => res.json({ success: true, ...(await billing.verify(req.user, req.input)) }),
  )
  return router
}
