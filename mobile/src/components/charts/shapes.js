// The SVG elements that a chart redraws at every step and pan.
export { G, Path, Text as SvgText } from 'react-native-svg'
