// The SVG elements that a chart redraws at every step and pan.
export { G, Path, Text as SvgText } from 'react-native-svg'

// A box whose contents cannot affect the layout around it. Only a browser needs telling.
export const SELF_CONTAINED = {}
