/** `options` may hold `tab`, `expiry` and `root`. */
export const symbolLink = (symbol, options) => ({
  pathname: '/symbol/[symbol]',
  params: { symbol, ...options },
})

export const contractLink = (contract) => ({ pathname: '/contract/[contract]', params: { contract } })
