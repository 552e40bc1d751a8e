import { useCallback, useLayoutEffect, useMemo, useState } from 'react'
import {
  cancelAnimation,
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets'
import { useLatest } from '@/src/hooks/useLatest'
import { needsRedraw } from './viewport'

/**
 * Moves a plot without rendering. While it moves, `live` is the window in view and the drawn layer is only
 * transformed; React is asked for a new window when the layer's margin runs low, and once more at rest.
 */
export function useViewport({ frame, limits, snaps, bars, sharedLive, onWindowChange }) {
  const { window, width, margin } = frame
  const geometry = useSharedValue(null)
  const ownLive = useSharedValue(null)
  const live = sharedLive ?? ownLive
  const requested = useSharedValue(null)
  const flight = useSharedValue(null)
  const progress = useSharedValue(0)
  const [redraws, setRedraws] = useState({ count: 0, atRest: true })

  const report = useLatest(onWindowChange)
  const redraw = useCallback(
    (next, atRest) => {
      setRedraws(({ count }) => ({ count: count + 1, atRest }))
      report(next)
    },
    [report],
  )

  const motion = useMemo(() => {
    function current() {
      'worklet'
      return live.get() ?? geometry.get().window
    }
    function move(next) {
      'worklet'
      const { window, width, margin } = geometry.get()
      live.set(next)
      if (!requested.get()) requested.set(window)
      if (!needsRedraw(requested.get(), next, width, margin)) return
      requested.set(next)
      scheduleOnRN(redraw, next, false)
    }
    function rest() {
      'worklet'
      if (!requested.get()) return
      flight.set(null)
      requested.set(null)
      scheduleOnRN(redraw, live.get(), true)
    }
    function halt() {
      'worklet'
      flight.set(null)
      cancelAnimation(progress)
      rest()
    }
    function glide(to, duration) {
      'worklet'
      progress.set(0)
      flight.set({ from: current(), to })
      const easing = Easing.out(Easing.cubic)
      progress.set(
        withTiming(1, { duration, easing }, (finished) => {
          if (!finished) return
          move(to)
          rest()
        }),
      )
    }
    function release() {
      'worklet'
      if (!requested.get()) live.set(null)
    }
    return { geometry, live, current, move, rest, halt, glide, release }
  }, [flight, geometry, live, progress, redraw, requested])

  const { move, release } = motion
  useAnimatedReaction(
    () => progress.get(),
    (share) => {
      if (!flight.get()) return
      const { from: start, to: end } = flight.get()
      move({ from: start.from + (end.from - start.from) * share, to: start.to + (end.to - start.to) * share })
    },
  )

  useLayoutEffect(
    () => geometry.set({ window, width, margin, limits, snaps, bars }),
    [geometry, window, width, margin, limits, snaps, bars],
  )

  useLayoutEffect(() => {
    if (redraws.atRest) scheduleOnUI(release)
  }, [redraws, release])

  return { motion, redrawCount: redraws.count }
}
