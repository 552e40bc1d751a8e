/** Tenths of a pixel are finer than any screen shows, and keep paths short. */
export const px = (value) => Math.round(value * 10) / 10

/** One bar, for joining into a path. */
export const barPath = (left, width, base, top) =>
  `M${px(left)} ${px(base)}V${px(top)}h${px(width)}V${px(base)}z`

export const verticalPath = (x, top, bottom) => `M${px(x)} ${px(top)}V${px(bottom)}`
export const horizontalPath = (frame, y) => `M${-frame.margin} ${px(y)}H${frame.width + frame.margin}`

/** A line through the points `[first, end)`, broken where a value is missing. Round caps show a lone point as a dot. */
export function linePath([first, end], xAt, values, y) {
  let path = ''
  let joined = false
  for (let index = first; index < end; index++) {
    const known = Number.isFinite(values[index])
    if (known) {
      const point = `${px(xAt(index))} ${px(y(values[index]))}`
      path += joined ? `L${point}` : `M${point}h0`
    }
    joined = known
  }
  return path
}
