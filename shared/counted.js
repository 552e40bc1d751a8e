export const withThousands = (digits) => String(digits).replace(/\B(?=(\d{3})+$)/g, ',')

/** 1 strike, 1,200 strikes, 2 expiries. */
export const counted = (count, noun, plural = `${noun}s`) =>
  `${withThousands(count)} ${count === 1 ? noun : plural}`
