const SYNC_DELAYS = { afterEdit: 300, poll: 4000, firstRetry: 2000, longestRetry: 60_000 }

// The jitter spreads out the devices that one outage put in step.
const retryDelay = (failures, random) =>
  Math.min(SYNC_DELAYS.firstRetry * 2 ** (failures - 1), SYNC_DELAYS.longestRetry) * (0.5 + random() / 2)

/** Decides when to call `sync`, which resolves to an error or null. It does nothing until it is started. */
export function createSyncSchedule({ sync, random = Math.random }) {
  let isStarted = false
  let failures = 0
  let pollTimer = null
  let editTimer = null
  let latestRun = null

  function clearTimers() {
    clearTimeout(pollTimer)
    clearTimeout(editTimer)
    editTimer = null
  }

  async function run() {
    clearTimers()
    const thisRun = (latestRun = sync())
    const error = await thisRun
    if (!isStarted || thisRun !== latestRun) return
    latestRun = null
    failures = error ? failures + 1 : 0
    pollTimer = setTimeout(run, error ? retryDelay(failures, random) : SYNC_DELAYS.poll)
  }

  /** Syncs at once, whatever wait the failures had earned. */
  function now() {
    failures = 0
    if (isStarted) run()
  }

  return {
    now,
    start() {
      isStarted = true
      now()
    },
    stop() {
      isStarted = false
      clearTimers()
    },
    /** Edits close together share a sync. While the server is failing they wait for the next retry. */
    afterEdit() {
      if (isStarted && failures === 0) editTimer ??= setTimeout(run, SYNC_DELAYS.afterEdit)
    },
  }
}
