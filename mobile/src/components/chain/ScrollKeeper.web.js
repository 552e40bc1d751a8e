import { useLayoutEffect } from 'react'
import { useLatest } from '@/src/hooks/useLatest'

export const KEEPS_POSITION = { style: { overflowAnchor: 'none' } }

/** Scrolls its list to `offset` at each change in `drift`, before the moved rows are painted. */
export function ScrollKeeper({ scroller, drift, offset }) {
  const follow = useLatest(() => scroller.current?.scrollTo({ y: offset, animated: false }))
  useLayoutEffect(() => void follow(), [follow, drift])
  return null
}
