// `overflow: hidden` would make a scroller of each side of each row, which the browser paints apart.
export const CLIPPED = { contain: 'strict' }
// A change inside such a box lays out nothing around it, provided that it has an inset on each axis.
export const SELF_CONTAINED = { position: 'absolute', contain: 'size layout' }
