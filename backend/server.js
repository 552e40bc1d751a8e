import { once } from 'node:events'
import { createServer } from 'node:http'
import { isIPv6 } from 'node:net'
import { createApp } from './app.js'
import { openStore } from './db/index.js'
import { openFeed } from './feeds/index.js'
import { startPolling } from './sources/poll/index.js'
import { followSavedSymbols } from './sources/poll/savedSymbols.js'

// Node's own 5 s equals the app's polling period, so it would close each connection just as it is reused.
const KEEP_ALIVE_MS = 65_000
// Room for every client to reconnect at once after a restart.
const BACKLOG = 4096
const SHUTDOWN_GRACE_MS = 5000

function explainListenError(error, host, port) {
  const reasons = {
    EADDRINUSE: `Port ${port} is already in use. Choose another with --port.`,
    EACCES: `This user may not open port ${port}. Choose another with --port.`,
    EADDRNOTAVAIL: `--host ${host} is not an address of this machine.`,
  }
  return new Error(reasons[error.code] ?? `Cannot listen on ${host}:${port}: ${error.message}`)
}

export async function listen(app, host, port) {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, app)
  await once(server.listen({ host, port, backlog: BACKLOG }), 'listening').catch((error) => {
    throw explainListenError(error, host, port)
  })
  return server
}

// Requests under way get a few seconds to finish. Their connections close as each falls idle.
async function drain(server) {
  const sweep = setInterval(() => server.closeIdleConnections(), 50)
  const cutOff = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS)
  await once(server.close(), 'close')
  clearInterval(sweep)
  clearTimeout(cutOff)
}

/** Opens the database and both feeds, and listens. If a step fails, what was opened is closed again. */
export async function startServer({
  host,
  port,
  storeOptions,
  feedOptions,
  pollOptions,
  settings,
  log = console.log,
}) {
  const closers = []
  async function close() {
    while (closers.length > 0) await closers.pop()()
  }

  try {
    const store = await openStore({ ...storeOptions, log }).catch((error) => {
      throw new Error(`Cannot open the database: ${error.message}`)
    })
    closers.push(() => store.close())
    const simulated = await openFeed({ fileOptions: {}, ...feedOptions, source: 'simulated' })
    const real = await openFeed({ ...feedOptions, source: 'real', store, log })
    closers.push(() => real.close())
    const feeds = feedOptions.source === 'real' ? [real, simulated] : [simulated, real]
    const poller = pollOptions && startPolling({ ...pollOptions, take: real.take, log })
    if (poller) closers.push(poller.close)
    if (poller?.fetchesAny) closers.push(followSavedSymbols(poller, store.records, real))
    const server = await listen(createApp({ feeds, poller, store, settings, log }), host, port)
    closers.push(() => drain(server))
    return { url: `http://${isIPv6(host) ? `[${host}]` : host}:${server.address().port}`, close }
  } catch (error) {
    await close()
    throw error
  }
}
