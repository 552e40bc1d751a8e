import { Path, testProps } from './shapes'

const DASHES = [4, 4]

/** `dashed` is true, or a pattern of dash and gap lengths. */
export function Line({ d, color, width = 2, dashed = false, testID }) {
  return (
    <Path
      {...testProps(testID)}
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinejoin="round"
      strokeLinecap={dashed ? 'butt' : 'round'}
      strokeDasharray={dashed === true ? DASHES : dashed || undefined}
    />
  )
}
