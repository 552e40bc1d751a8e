import { useCallback, useLayoutEffect, useRef } from 'react'

/** A function that never changes, and calls the newest `callback`. For timers and gestures that outlive a render. */
export function useLatest(callback) {
  const latest = useRef(callback)
  useLayoutEffect(() => void (latest.current = callback))
  return useCallback((...args) => latest.current?.(...args), [])
}
