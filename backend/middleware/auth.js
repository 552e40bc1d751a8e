import { Refusal } from '../errors.js'
import { signInAgain } from '../services/accounts/sessions.js'

export const bearerOf = (req) => /^Bearer +(.+)$/i.exec(req.headers.authorization ?? '')?.[1] ?? null

/** Leaves `req.user`. */
export const requireUser = (services) => async (req, res, next) => {
  req.user = await services.accounts.userOf(bearerOf(req))
  if (!req.user) throw signInAgain()
  next()
}

/** Leaves `req.user` and `req.plan`. Anyone without the plan gets 403, signed in or not. */
export const requirePlan = (services) => async (req, res, next) => {
  req.user = await services.accounts.userOf(bearerOf(req))
  req.plan = req.user && (await services.billing.planOf(req.user))
  if (req.plan?.plan !== 'advanced') throw new Refusal(403, 'This needs the Advanced plan.')
  next()
}
