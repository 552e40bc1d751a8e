import { Router } from 'express'
import { authRoutes } from './auth.js'
import { billingRoutes } from './billing.js'
import { syncRoutes } from './sync.js'

function neverCache(req, res, next) {
  res.set('Cache-Control', 'no-store')
  next()
}

export const userRoutes = (context) =>
  Router()
    .use('/auth', neverCache, authRoutes(context))
    .use('/billing', neverCache, billingRoutes(context))
    .use('/sync', neverCache, syncRoutes(context))
