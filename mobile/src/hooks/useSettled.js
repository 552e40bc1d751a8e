import { useEffect, useRef, useState } from 'react'

const QUIET_MS = 200

/** Calls back once the coming frame is on screen. Returns a function that cancels. */
export function afterPaint(callback, delay = 0) {
  let timer
  const frame = requestAnimationFrame(() => (timer = setTimeout(callback, delay)))
  return () => {
    cancelAnimationFrame(frame)
    clearTimeout(timer)
  }
}

/** Follows `value` a frame late, and waits out a quick run of changes. For work that must not slow the change itself. */
export function useSettled(value) {
  const [settled, setSettled] = useState(value)
  const changedAt = useRef(-Infinity)
  useEffect(() => {
    const inARun = performance.now() - changedAt.current < QUIET_MS
    changedAt.current = performance.now()
    return afterPaint(() => setSettled(value), inARun ? QUIET_MS : 0)
  }, [value])
  return settled
}
