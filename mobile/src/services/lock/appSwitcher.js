import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture'
import { Platform } from 'react-native'

const FULL_BLUR = 1

/** iOS blurs the app's card. Android has only the secure-window flag, which also stops screenshots. */
export function hideInAppSwitcher(hidden) {
  if (Platform.OS === 'ios')
    return hidden ? enableAppSwitcherProtectionAsync(FULL_BLUR) : disableAppSwitcherProtectionAsync()
  return hidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync()
}
