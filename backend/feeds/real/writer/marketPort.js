// The market store's calls over a MessagePort. The main thread keeps the only connection: an in-memory database
// has no other, and a worker that dies then leaves no transaction open.
const CALLS = ['versions', 'get', 'keys', 'list', 'commit']

/** Answers the port's calls. An error loses its code between threads, so the result keeps it as `failure`. */
export function serveMarket(port, market) {
  const served = { failure: null }
  port.on('message', async ({ id, call, args }) => {
    try {
      port.postMessage({ id, value: await market[call](...args) })
    } catch (error) {
      served.failure = error
      port.postMessage({ id, fault: error.message })
    }
  })
  return served
}

export function connectMarket(port) {
  const waiting = new Map()
  let lastId = 0
  port.on('message', ({ id, value, fault }) => {
    const { resolve, reject } = waiting.get(id)
    waiting.delete(id)
    if (fault === undefined) resolve(value)
    else reject(new Error(fault))
  })
  const send = (call, args) =>
    new Promise((resolve, reject) => {
      waiting.set(++lastId, { resolve, reject })
      port.postMessage({ id: lastId, call, args })
    })
  return Object.fromEntries(CALLS.map((call) => [call, (...args) => send(call, args)]))
}
