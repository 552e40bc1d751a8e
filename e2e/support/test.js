import { test as base, expect } from '@playwright/test'
import { startServerProcess } from '../../backend/testing/processes.js'
import { quickenPolls } from './polls.js'
import { FEED_TOKEN, pushSnapshot } from './snapshots.js'

export { expect }

// A Tuesday, at 11:00 in New York.
const SIMULATED_START = '2026-03-10T15:00:00Z'

export const test = base.extend({
  /** Starts a backend for this test alone: `await serve(flags, env)`. */
  // eslint-disable-next-line no-empty-pattern
  async serve({}, provide) {
    const servers = []
    await provide(async (flags, env) => {
      const server = await startServerProcess(flags, env)
      servers.push(server)
      return server
    })
    await Promise.all(servers.map((server) => server.stop()))
  },

  simulated: async ({ serve }, provide) =>
    provide(await serve(['--memory', '--sandbox', '--clock', SIMULATED_START])),

  /** An empty real feed, with `push(snapshot)`. */
  async real({ serve }, provide) {
    const server = await serve(['--memory', '--sandbox', '--feed', 'real'], { FEED_TOKEN })
    await provide({ ...server, push: (snapshot) => pushSnapshot(server.url, snapshot) })
  },

  async context({ context }, provide) {
    await context.addInitScript(quickenPolls)
    await provide(context)
  },

  async page({ page }, provide) {
    const errors = []
    page.on('pageerror', (error) => errors.push(error.message))
    await provide(page)
    expect(errors, 'uncaught errors in the page').toEqual([])
  },
})
