import { databaseDown, Refusal } from '../errors.js'

export const createHealthService = ({ feeds, store }) => ({
  /** Refuses with 503 until the database answers and has room, and the real feed has read its files. */
  async check() {
    await store.ping().catch((error) => {
      throw error instanceof Refusal ? error : databaseDown()
    })
    for (const feed of feeds) {
      if (!(await feed.ready())) throw new Refusal(503, 'The server is still reading its files.')
    }
    return { source: feeds[0].source }
  },
})
