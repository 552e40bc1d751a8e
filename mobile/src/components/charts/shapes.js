// The SVG elements that a chart redraws at every step and pan.
export { G, Path, Text as SvgText } from 'react-native-svg'
// A row of labels with one font.
export { G as LabelGroup, Text as GroupedLabel } from 'react-native-svg'
