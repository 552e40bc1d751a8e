// Every write to the real feed takes its turn on one worker thread, so that no request waits while a chain is parsed.
import { setImmediate } from 'node:timers/promises'
import { MessageChannel } from 'node:worker_threads'
import pLimit from 'p-limit'
import { Piscina } from 'piscina'
import { Refusal } from '../../../errors.js'
import { serveMarket } from './marketPort.js'

const MAX_WAITING = 256
const MAX_WAITING_BYTES = 64 * 2 ** 20
const RETRY_AFTER_SECONDS = 2
const TOO_FAST = 'Market data is arriving faster than it can be stored. Send this again shortly.'
const IDLE_MS = 5 * 60_000

// A job brings its own way to the store, so the feeds of one process share the thread.
const thread = new Piscina({
  filename: new URL('./jobs.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: IDLE_MS,
  // Under 2 GB, V8 lets a heap grow to twice what is live before collecting, and not to four times.
  resourceLimits: { maxOldGenerationSizeMb: 2000 },
  atomics: 'disabled',
})
// A thread that dies between jobs has lost nothing, and the next job starts another.
thread.on('error', () => {})

// Nothing else wants a push's body, so it is moved and not copied. A short one shares its memory with others.
const movable = ({ origin, bytes }) =>
  origin === 'push' && bytes.length === bytes.buffer.byteLength ? [bytes.buffer] : []

/** `run(job, input)` runs one of jobs.js on `market`. If the thread dies, only that job fails. */
export function createWriter(market, log) {
  const inTurn = pLimit(1)
  // Only one step of tidying is in line at a time, so a burst of pushes goes before nearly all of it.
  const oneStep = pLimit(1)
  // By symbol, `{ input, steps }`. A newer push only replaces the input.
  const tidying = new Map()
  let waitingBytes = 0

  async function runOnThread(job, input) {
    const { port1, port2: port } = new MessageChannel()
    const served = serveMarket(port1, market)
    try {
      const { result, refusal } = await thread.run(
        { job, input, port },
        { transferList: [port, ...movable(input)] },
      )
      if (refusal) throw new Refusal(refusal.status, refusal.message, refusal)
      return result
    } catch (error) {
      if (error.code === 'ERR_WORKER_OUT_OF_MEMORY') throw new Refusal(413, 'it is too large to read')
      throw served.failure ?? error
    } finally {
      port1.close()
    }
  }

  async function tidyInSteps(symbol, due) {
    async function step() {
      const { input } = due
      return (await runOnThread('tidy', input)) || input !== due.input
    }
    try {
      while (await oneStep(inTurn, step));
    } catch (error) {
      // Nothing is lost: the symbol's next push starts this again.
      if (!(error instanceof Refusal)) log(`Could not pack the minutes of ${symbol}: ${error.message}`)
    }
    tidying.delete(symbol)
  }

  return {
    /** `size` is the bytes that the job holds while it waits. */
    run(job, input, size = 0) {
      waitingBytes += size
      return inTurn(runOnThread, job, input).finally(() => (waitingBytes -= size))
    },

    /** Seals and prunes a symbol's minutes. Other jobs go between its steps. */
    tidy(input) {
      const due = Object.assign(tidying.get(input.symbol) ?? {}, { input })
      tidying.set(input.symbol, due)
      return (due.steps ??= tidyInSteps(input.symbol, due))
    },

    checkRoom() {
      if (inTurn.pendingCount < MAX_WAITING && waitingBytes < MAX_WAITING_BYTES) return
      throw new Refusal(429, TOO_FAST, { retryAfter: RETRY_AFTER_SECONDS })
    },

    async idle() {
      await inTurn(() => setImmediate())
      await Promise.all([...tidying.values()].map(({ steps }) => steps))
    },
  }
}
