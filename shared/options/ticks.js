export const TICKS_PER_DOLLAR = 10_000

/** A price in whole hundredths of a cent. Thresholds compare these, since (0.1 + 0.7) / 2 is less than 0.4 in floating point. */
export const toTicks = (price) => Math.round(price * TICKS_PER_DOLLAR)
