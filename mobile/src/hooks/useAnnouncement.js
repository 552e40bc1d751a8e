import { useEffect, useEffectEvent } from 'react'
import { AccessibilityInfo } from 'react-native'

// Each screen in the stack shows the same notice, and a screen reader needs it once.
const showing = new Map()

/**
 * Has a phone's screen reader say `message` when it appears: `role="alert"` does that only in a browser.
 * A message whose figures alone change, such as a countdown, is not said again.
 */
export function useAnnouncement(message) {
  const wording = message.replace(/\d+/g, '')
  const say = useEffectEvent(() => AccessibilityInfo.announceForAccessibility(message))
  useEffect(() => {
    const copies = showing.get(wording) ?? 0
    if (copies === 0) say()
    showing.set(wording, copies + 1)
    return () => {
      if (showing.get(wording) === 1) showing.delete(wording)
      else showing.set(wording, showing.get(wording) - 1)
    }
  }, [wording])
}
