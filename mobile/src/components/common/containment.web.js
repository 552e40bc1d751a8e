// `overflow: hidden` would make a scroller of each side of each row, which the browser paints apart.
export const CLIPPED = { contain: 'strict' }
// A change inside such a box lays out nothing around it, provided that it has an inset on each axis.
export const SELF_CONTAINED = { position: 'absolute', contain: 'size layout' }
// A change beside such a box does not record its drawing again.
export const PAINTED_APART = { willChange: 'transform' }

// For TIGHT text that each step changes. With its usual clip, words of a new width make the browser sort the whole page
// into layers again. UNBOXED text always has room. ELIDED text may not, so it or its row is CUT_TO_BOX, of a steady size.
export const UNBOXED = { position: 'static', overflow: 'visible' }
export const ELIDED = {
  ...UNBOXED,
  display: '-webkit-box',
  WebkitBoxOrient: 'vertical',
  WebkitLineClamp: 1,
  whiteSpace: 'normal',
}
export const CUT_TO_BOX = { clipPath: 'inset(0)' }
