/** `options` may hold `tab`, `expiry` and `root`. */
export const symbolLink = (symbol, options) => ({
  pathname: '/symbol/[symbol]',
  params: { symbol, ...options },
})

/** With a `date`, the contract as it stood on that day. */
export const contractLink = (contract, date) => ({
  pathname: '/contract/[contract]',
  params: { contract, ...(date && { date }) },
})
