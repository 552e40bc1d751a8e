import { StyleSheet } from 'react-native'

// react-native-web sets text in pixels, which ignore the font size that the user chose in the browser.
const USUAL_SIZE = 16
const fontScale = Math.max(1, parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_SIZE)

export const useFontScale = () => fontScale

export function withTextScale(Component) {
  if (fontScale === 1) return Component
  return function Scaled({ maxFontSizeMultiplier, style, ...props }) {
    const scale = props.allowFontScaling === false ? 1 : Math.min(fontScale, maxFontSizeMultiplier)
    const { fontSize, lineHeight } = StyleSheet.flatten(style)
    const sizes = { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale }
    return <Component {...props} style={[style, sizes]} />
  }
}
