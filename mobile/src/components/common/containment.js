export const CLIPPED = { overflow: 'hidden' }
export const SELF_CONTAINED = { position: 'absolute' }

// Only a browser needs these.
export const PAINTED_APART = {}
export const UNBOXED = {}
export const ELIDED = {}
export const CUT_TO_BOX = {}
