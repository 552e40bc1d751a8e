// The browser's own elements. react-native-svg's wrappers around them cost more than the drawing does.
export const Path = 'path'
// One text with placed parts is laid out once, and not once for each label.
export const LabelGroup = 'text'
export const GroupedLabel = 'tspan'

export const testProps = (testID) => ({ 'data-testid': testID })
