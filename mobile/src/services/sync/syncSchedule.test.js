import { afterEach, expect, test, vi } from 'vitest'
import { createSyncSchedule } from './syncSchedule'

afterEach(() => vi.useRealTimers())

/** A started schedule. `calls` holds the time of each sync, and the syncs fail while `server.isDown`. */
function start({ isDown = false, random = () => 1 } = {}) {
  vi.useFakeTimers({ now: 0 })
  const server = { isDown }
  const calls = []
  async function sync() {
    calls.push(Date.now())
    return server.isDown ? new Error('down') : null
  }
  const schedule = createSyncSchedule({ sync, random })
  schedule.start()
  return { schedule, server, calls }
}

const pass = (ms) => vi.advanceTimersByTimeAsync(ms)

test('it syncs at the start and every few seconds, until it is stopped', async () => {
  const { schedule, calls } = start()
  await pass(9000)
  schedule.stop()
  schedule.afterEdit()
  schedule.now()
  await pass(60_000)
  expect(calls).toEqual([0, 4000, 8000])
})

test('edits close together share one sync, and leave one poll running', async () => {
  const { schedule, calls } = start()
  await pass(1000)
  schedule.afterEdit()
  await pass(100)
  schedule.afterEdit()
  await pass(9000)
  expect(calls).toEqual([0, 1300, 5300, 9300])
})

test.each([
  [1, [2, 4, 8, 16, 32, 60, 60]],
  [0, [1, 2, 4, 8, 16, 30, 30]],
])('failures double the wait up to a minute, with jitter %i', async (jitter, seconds) => {
  const { calls } = start({ isDown: true, random: () => jitter })
  await pass(200_000)
  expect(seconds.map((_, n) => (calls[n + 1] - calls[n]) / 1000)).toEqual(seconds)
})

test('an edit waits out the backoff, and reconnecting does not', async () => {
  const { schedule, server, calls } = start({ isDown: true })
  await pass(7000)
  schedule.afterEdit()
  await pass(1000)
  server.isDown = false
  schedule.now()
  await pass(7000)
  expect(calls).toEqual([0, 2000, 6000, 8000, 12_000])
})
