/** The risk-free rate, as a fraction: what stands in for a missing one, and what is believable. */
export const RATE = { fallback: 0.04, min: -0.05, max: 0.5 }

/** An option root: AAPL, SPXW, or an adjusted one such as AMC2. */
export const ROOT = /^[A-Z][A-Z0-9]{0,5}$/

/** How many trading days keep their prices and IV by the minute. */
export const DAYS_WITH_MINUTES = 5

/** The defaults of --poll. */
export const POLLING = {
  seconds: 15,
  secondsWhenClosed: 900,
  maxSymbols: 25,
  maxRequests: 60,
  timeoutSeconds: 15,
}
