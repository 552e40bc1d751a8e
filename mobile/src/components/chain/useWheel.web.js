import { useEffect } from 'react'

const WHEEL_REST_MS = 120

/** A trackpad, or a wheel with Shift, moves the columns as a finger would. */
export function useWheel(tableRef, { drag, settle }) {
  useEffect(() => {
    const table = tableRef.current
    let resting
    function wheel(event) {
      const sideways = event.shiftKey ? event.deltaX || event.deltaY : event.deltaX
      if (!event.shiftKey && Math.abs(sideways) <= Math.abs(event.deltaY)) return
      event.preventDefault()
      drag(event.clientX - table.getBoundingClientRect().left, -sideways)
      clearTimeout(resting)
      resting = setTimeout(() => settle(0), WHEEL_REST_MS)
    }
    table.addEventListener('wheel', wheel, { passive: false })
    return () => {
      table.removeEventListener('wheel', wheel)
      clearTimeout(resting)
    }
  }, [tableRef, drag, settle])
}
