import { databaseDown, Refusal } from '../errors.js'

export const createHealthService = ({ feed, store }) => ({
  /** Refuses with 503 until the database answers and the feed has read its files. */
  async check() {
    await store.ping().catch(() => {
      throw databaseDown()
    })
    if (!(await feed.ready())) throw new Refusal(503, 'The server is still reading its files.')
    return { source: feed.source }
  },
})
