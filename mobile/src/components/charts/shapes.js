// The SVG elements that a chart redraws at every step and pan. A `LabelGroup` holds labels of one font.
export { G as LabelGroup, Text as GroupedLabel, Path } from 'react-native-svg'

export const testProps = (testID) => ({ testID })
