// The browser's own elements. react-native-svg's wrappers around them cost more than the drawing does.
export const G = 'g'
export const SvgText = 'text'
export const Path = ({ testID, ...props }) => <path data-testid={testID} {...props} />

// With `position: absolute`, a change inside such a box lays out nothing around it.
export const SELF_CONTAINED = { contain: 'size layout' }
