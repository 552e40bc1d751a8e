import { useEffect } from 'react'

const WHEEL_REST_MS = 120
const ZOOM_PER_PIXEL = 0.0025

/** The wheel zooms, or pans when it moves sideways, and hovering shows the crosshair. */
export function useMouse(plotRef, { motion, actions, movable }) {
  useEffect(() => {
    const plot = plotRef.current
    const box = plot.parentElement
    const xOf = (event) => event.clientX - plot.getBoundingClientRect().left
    let resting
    let hovering = false

    function wheel(event) {
      event.preventDefault()
      if (Math.abs(event.deltaX) > Math.abs(event.deltaY)) actions.pan(-event.deltaX)
      else actions.zoom(xOf(event), Math.exp(-event.deltaY * ZOOM_PER_PIXEL))
      clearTimeout(resting)
      resting = setTimeout(motion.rest, WHEEL_REST_MS)
    }
    function hover(event) {
      hovering = event.pointerType === 'mouse' && event.buttons === 0
      if (hovering) actions.hold(actions.snapAt(xOf(event), event.clientY - plot.getBoundingClientRect().top))
    }

    const listening = new AbortController()
    const { signal } = listening
    if (movable) plot.addEventListener('wheel', wheel, { signal, passive: false })
    plot.addEventListener('pointermove', hover, { signal })
    box.addEventListener('pointerleave', () => hovering && actions.hold(null), { signal })
    return () => {
      listening.abort()
      clearTimeout(resting)
    }
  }, [plotRef, motion, actions, movable])
}
