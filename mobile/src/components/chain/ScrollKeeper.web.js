import { useLayoutEffect, useRef } from 'react'

export const KEEPS_POSITION = { style: { overflowAnchor: 'none' } }

/** Scrolls its list by each change in `drift`, before the moved rows are painted. */
export function ScrollKeeper({ scroller, drift }) {
  const applied = useRef(drift)
  // Read before the commit: a list that gets shorter has already been scrolled back by the browser after it.
  const from = drift === applied.current ? null : scroller.current.getScrollableNode().scrollTop
  useLayoutEffect(() => {
    if (from !== null) scroller.current.getScrollableNode().scrollTop = from + drift - applied.current
    applied.current = drift
  }, [scroller, drift, from])
  return null
}
