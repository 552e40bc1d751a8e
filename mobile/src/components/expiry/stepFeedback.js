import { selectionAsync } from 'expo-haptics'
import { AccessibilityInfo } from 'react-native'

export function stepFeedback(announcement) {
  // A phone without a haptic engine refuses, which is no fault.
  selectionAsync().catch(() => {})
  AccessibilityInfo.announceForAccessibility(announcement)
}
