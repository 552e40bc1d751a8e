import { useEffect, useState } from 'react'

const QUIET_MS = 200

// A step has a dozen followers, and they share one request for a frame.
const waiting = new Set()
let frame

function startTimers() {
  for (const job of waiting) job.timer = setTimeout(job.run, job.delay)
  waiting.clear()
}

/** Calls back once the coming frame is on screen. Returns a function that cancels. */
export function afterPaint(callback, delay = 0) {
  const job = {
    delay,
    run() {
      job.timer = null
      callback()
    },
  }
  if (waiting.size === 0) frame = requestAnimationFrame(startTimers)
  waiting.add(job)
  return () => {
    if (job.timer) clearTimeout(job.timer)
    else if (waiting.delete(job) && waiting.size === 0) cancelAnimationFrame(frame)
  }
}

const whole = (value) => value

function useLate(store, select, quietMs) {
  const [late, setLate] = useState(() => select(store.get()))
  useEffect(() => {
    let value = select(store.get())
    let changedAt = -Infinity
    let cancel = afterPaint(() => setLate(value))
    const stop = store.subscribe(() => {
      const next = select(store.get())
      if (next === value) return
      const now = performance.now()
      cancel()
      cancel = afterPaint(() => setLate(next), now - changedAt < quietMs ? quietMs : 0)
      value = next
      changedAt = now
    })
    return () => {
      stop()
      cancel()
    }
  }, [store, select, quietMs])
  return late
}

/** A store's value, or the part that a constant `select` picks, a frame late. The change itself renders nothing. */
export const usePainted = (store, select = whole) => useLate(store, select, 0)

/** Likewise, and it waits out a quick run of changes. */
export const useSettled = (store, select = whole) => useLate(store, select, QUIET_MS)
