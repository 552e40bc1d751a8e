import { Router } from 'express'
import { databaseDown, Refusal, stillReading } from '../errors.js'

/** Refuses with 503 until the database answers and has room, and the real feed has read its files. */
async function checkReady(store, feeds) {
  await store.ping().catch((error) => {
    throw error instanceof Refusal ? error : databaseDown()
  })
  for (const feed of feeds) {
    if (!(await feed.ready())) throw stillReading()
  }
}

export function healthRoutes({ feeds, store }) {
  const router = Router()
  router.get('/health', (req, res) => res.json({ success: true }))
  router.get('/ready', async (req, res) => {
    await checkReady(store, feeds)
    res.json({ success: true, source: feeds[0].source })
  })
  return router
}
