import { json, Router } from 'express'
import Joi from 'joi'
import { LIMITS, RECORD_KINDS } from '../../shared/index.js'
import { requireUser } from '../middleware/auth.js'
import { validate } from '../middleware/validate.js'

const cursor = Joi.object({ since: Joi.string().allow('') })
// Only the lists are checked here: a bad record is refused by itself, and the rest are saved.
const batch = Joi.object(Object.fromEntries(RECORD_KINDS.map((kind) => [kind, Joi.array().default([])])))

export function syncRoutes({ services }) {
  const { sync } = services
  const router = Router()
  router.get('/', requireUser(services), validate('query', cursor), async (req, res) =>
    res.json({ success: true, ...(await sync.pull(req.user, req.input.since)) }),
  )
  router.put(
    '/',
    requireUser(services),
    // Whatever its Content-Type, so that a mislabelled push is not taken for an empty one.
    json({ limit: LIMITS.pushBytes, type: () => true }),
    validate('body', batch),
    async (req, res) => res.json({ success: true, ...(await sync.push(req.user, req.input)) }),
  )
  return router
}
