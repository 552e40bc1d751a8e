import { json, Router } from 'express'
import { ipKeyGenerator } from 'express-rate-limit'
import Joi from 'joi'
import { bearerOf, requireUser } from '../middleware/auth.js'
import { validate } from '../middleware/validate.js'

const body = (fields) => [json({ limit: '4kb' }), validate('body', Joi.object(fields))]
const credentials = body({ email: Joi.string().required(), password: Joi.string().required() })

// One IPv6 customer holds a whole subnet, so that is what counts as an address.
const callerOf = (req) => ({ address: ipKeyGenerator(req.ip ?? ''), token: bearerOf(req) })

export function authRoutes({ services }) {
  const { accounts, billing } = services
  const router = Router()

  const welcome = (enter) => async (req, res) => {
    const { token, user } = await enter(req)
    res.json({ success: true, token, user: { ...user, ...(await billing.planOf(user)) } })
  }

  router.post(
    '/signup',
    credentials,
    welcome((req) => accounts.signUp(req.input, callerOf(req))),
  )
  router.post(
    '/signin',
    credentials,
    welcome((req) => accounts.signIn(req.input, callerOf(req))),
  )
  router.post(
    '/guest',
    welcome((req) => accounts.addGuest(callerOf(req))),
  )

  router.post('/signout', requireUser(services), async (req, res) => {
    await accounts.signOut(req.user, bearerOf(req))
    res.json({ success: true })
  })
  router.delete('/account', requireUser(services), body({ password: Joi.string() }), async (req, res) => {
    await accounts.remove(req.user, req.input.password, callerOf(req))
    res.json({ success: true })
  })
  // Needs no token, since the account's tokens died with it. Only its own devices know the id.
  router.post('/deleted', body({ userId: Joi.string().required() }), async (req, res) =>
    res.json({ success: true, deleted: await accounts.wasDeleted(req.input.userId) }),
  )
  return router
}
