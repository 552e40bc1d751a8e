import { useWindowDimensions } from 'react-native'

const SHORT_SCREEN = 500

/** True on a phone held sideways. A tablet or a desktop is wide too, but has height to spare. */
export function useLandscape() {
  const { width, height } = useWindowDimensions()
  return width > height && height < SHORT_SCREEN
}
