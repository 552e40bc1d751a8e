import { memo, useCallback, useEffect, useRef } from 'react'
import { IconButton } from '@/src/components/common/Button'

const HOLD_MS = 350
const FIRST_REPEAT_MS = 260
const FASTEST_REPEAT_MS = 60
const SPEED_UP = 0.82

const ARROWS = {
  expiry: {
    '-1': { testID: 'expiry-prev', icon: 'chevron-back', size: 24, label: 'Previous expiry' },
    1: { testID: 'expiry-next', icon: 'chevron-forward', size: 24, label: 'Next expiry' },
  },
  day: {
    '-1': { testID: 'day-prev', icon: 'caret-back', size: 20, label: 'Previous day' },
    1: { testID: 'day-next', icon: 'caret-forward', size: 20, label: 'Next day' },
  },
}

/** Steps `over` expiries or days on a tap, and faster and faster while held. */
export const StepArrow = memo(function StepArrow({ over, direction, tone, disabled, onStep }) {
  const timer = useRef(null)
  const stop = useCallback(() => clearTimeout(timer.current), [])
  // An arrow that is disabled or removed under the finger never hears it lift.
  useEffect(() => stop, [stop, disabled])

  function repeat(delay) {
    timer.current = setTimeout(() => repeat(Math.max(FASTEST_REPEAT_MS, delay * SPEED_UP)), delay)
    onStep(direction)
  }

  return (
    <IconButton
      {...ARROWS[over][direction]}
      rapid
      tone={tone}
      disabled={disabled}
      delayLongPress={HOLD_MS}
      onPress={() => onStep(direction)}
      onLongPress={() => repeat(FIRST_REPEAT_MS)}
      onPressOut={stop}
    />
  )
})
