import { useEffect, useState } from 'react'
import { AccessibilityInfo } from 'react-native'

/** Follows the system's setting. Reanimated's hook of this name reads it only at launch. */
export function useReducedMotion() {
  const [reduced, setReduced] = useState(false)
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setReduced)
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced)
    return () => subscription?.remove()
  }, [])
  return reduced
}
