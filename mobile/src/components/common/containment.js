export const CLIPPED = { overflow: 'hidden' }
export const SELF_CONTAINED = { position: 'absolute' }
