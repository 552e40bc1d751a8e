import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation'
import pLimit from 'p-limit'
import { Dimensions } from 'react-native'

// Requests go in order. One that is refused, as in a tablet's split view, leaves a chart that still works upright.
const inOrder = pLimit(1)
const request = (turn) => void inOrder(turn).catch(() => {})

/** Turns the screen sideways. Returns a function that turns it back, and lets it follow the phone again. */
export function holdLandscape() {
  const { width, height } = Dimensions.get('window')
  request(() => lockAsync(OrientationLock.LANDSCAPE))
  return () => {
    // Unlocking alone would leave a phone that lies flat sideways.
    if (height > width) request(() => lockAsync(OrientationLock.PORTRAIT_UP))
    request(unlockAsync)
  }
}
