import { lowerBound, nearestIndex } from '@ovc/shared'
import { memo } from 'react'
import { Platform, View } from 'react-native'
import { useLatest } from '@/src/hooks/useLatest'
import { useStore } from '@/src/hooks/useStore'
import { middleOf } from './viewport'

// iOS gives the swipe-to-adjust trait only for the older name, and `role` would override it.
const SLIDER = Platform.OS === 'web' ? { role: 'slider' } : { accessibilityRole: 'adjustable' }
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }, { name: 'activate' }]
const STEPS = { increment: 1, decrement: -1, ArrowUp: 1, ArrowDown: -1 }

const spoken = ({ title, rows }) =>
  [title, ...rows.map(({ label, value }) => `${label} ${value}`.trim())].join(', ')

/** The props of a slider that a screen reader or the up and down keys move: `onStep` gets 1 or -1. Enter activates it. */
export const sliderProps = (onStep, onActivate) => ({
  accessible: true,
  collapsable: false,
  tabIndex: 0,
  ...SLIDER,
  'aria-valuemin': 0,
  accessibilityActions: ACTIONS,
  onAccessibilityAction: ({ nativeEvent: { actionName } }) =>
    STEPS[actionName] ? onStep(STEPS[actionName]) : onActivate?.(),
  onKeyDown(event) {
    if (event.key === 'Enter') onActivate?.()
    if (!STEPS[event.key]) return
    event.preventDefault()
    onStep(STEPS[event.key])
  },
})

/** The index of the value under the crosshair, or -1. */
export function useHeldIndex(cursor, snaps) {
  return useStore(cursor.store, (value) => {
    const index = value === null ? -1 : lowerBound(snaps, value)
    return snaps[index] === value ? index : -1
  })
}

const Slider = memo(function Slider({ onStep, onActivate, ...props }) {
  return <View {...sliderProps(onStep, onActivate)} {...props} />
})

/** The plot as a screen reader or a keyboard meets it: a slider that steps through the tooltip's figures. */
export function PlotSurface({ cursor, snaps, window, label, tooltipAt, onStep, onTap, ...props }) {
  const index = useHeldIndex(cursor, snaps)
  const step = useLatest((direction) => {
    if (snaps.length === 0) return
    const next = index < 0 ? nearestIndex(snaps, middleOf(window)) : index + direction
    onStep(snaps[Math.min(Math.max(next, 0), snaps.length - 1)])
  })
  const activate = useLatest(() => index >= 0 && onTap?.(index))

  return (
    <Slider
      onStep={step}
      onActivate={activate}
      aria-label={label}
      aria-valuemax={snaps.length}
      aria-valuenow={index + 1}
      aria-valuetext={index < 0 ? 'Step up or down to read the figures' : spoken(tooltipAt(index))}
      {...props}
    />
  )
}
