import { useWindowDimensions } from 'react-native'

/** How many times its usual size the user wants text. */
export const useFontScale = () => useWindowDimensions().fontScale

// A phone scales text itself.
export const withTextScale = (Component) => Component
