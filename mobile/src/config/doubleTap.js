/** A second tap this soon, and within this many points, belongs to the first. */
export const DOUBLE_TAP = { ms: 350, radius: 24 }
