// `overflow: hidden` would make a scroller of each side of each row, which the browser paints apart.
export const CLIPPED = { contain: 'strict' }
// New figures then lay out their own row, and not the page.
export const SELF_CONTAINED = { contain: 'size layout' }
