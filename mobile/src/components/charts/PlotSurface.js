import { lowerBound, nearestIndex } from '@ovc/shared'
import { useStore } from '@/src/hooks/useStore'
import { Platform, View } from 'react-native'
import { middleOf } from './viewport'

// iOS gives the swipe-to-adjust trait only for the older name, and `role` would override it.
const SLIDER = Platform.OS === 'web' ? { role: 'slider' } : { accessibilityRole: 'adjustable' }
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]
const STEPS = { increment: 1, decrement: -1, ArrowUp: 1, ArrowDown: -1 }

const spoken = ({ title, rows }) => [title, ...rows.map(({ label, value }) => `${label} ${value}`)].join(', ')

/** The index of the value under the crosshair, or -1. */
export function useHeldIndex(cursor, snaps) {
  return useStore(cursor.store, (value) => {
    const index = value === null ? -1 : lowerBound(snaps, value)
    return snaps[index] === value ? index : -1
  })
}

/** The plot as a screen reader or a keyboard meets it: a slider that steps through the tooltip's figures. */
export function PlotSurface({ cursor, snaps, window, label, tooltipAt, onStep, ...props }) {
  const index = useHeldIndex(cursor, snaps)

  function step(direction) {
    if (!direction || snaps.length === 0) return
    const next = index < 0 ? nearestIndex(snaps, middleOf(window)) : index + direction
    onStep(snaps[Math.min(Math.max(next, 0), snaps.length - 1)])
  }
  function stepByKey(event) {
    if (STEPS[event.key]) event.preventDefault()
    step(STEPS[event.key])
  }

  return (
    <View
      accessible
      collapsable={false}
      tabIndex={0}
      {...SLIDER}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={snaps.length}
      aria-valuenow={index + 1}
      aria-valuetext={index < 0 ? 'Step up or down to read the figures' : spoken(tooltipAt(index))}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => step(STEPS[nativeEvent.actionName])}
      onKeyDown={stepByKey}
      {...props}
    />
  )
}
