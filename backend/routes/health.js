import { Router } from 'express'

export function healthRoutes({ services }) {
  const router = Router()
  router.get('/health', (req, res) => res.json({ success: true }))
  router.get('/ready', async (req, res) => res.json({ success: true, ...(await services.health.check()) }))
  return router
}
