// A small market for screen tests: ACME at 100, with three expiries.
import { atTheMoney, pairByStrike, pricingInputs, settlementOf, summarizeChain } from '@ovc/shared'
import { ladder, snapshot, SNAPSHOT_TIME } from '../../e2e/support/snapshots.js'

export const NOW = SNAPSHOT_TIME

/** A chain reply. Its open interest is heaped on `heapedAt`, which is therefore its max pain. */
export function testChain({
  symbol = 'ACME',
  root = symbol,
  expiry,
  strikes = ladder(80, 5, 9),
  heapedAt = 100,
  figures,
}) {
  const heap = (contract) => ({
    openInterest: contract.strike === heapedAt ? 5000 : 100,
    ...figures?.(contract),
  })
  const pushed = snapshot({ symbol, series: [{ root, expiry, strikes, figures: heap }] })
  return {
    ...pushed,
    root,
    expiry,
    settlement: settlementOf(root),
    previousClose: 99,
    pricedAt: NOW,
    oiDate: NOW.slice(0, 10),
  }
}

export const testQuote = (symbol, fields) => ({
  symbol,
  name: `${symbol} Corp.`,
  type: 'stock',
  sector: 'Industrials',
  marketValue: null,
  last: 100,
  previousClose: 99,
  change: 1,
  changePct: 1.01,
  session: 'regular',
  extPrice: null,
  volume: 512_000,
  time: NOW,
  ...fields,
})

const CHAINS = [
  testChain({ expiry: '2026-03-13', heapedAt: 95 }),
  testChain({ expiry: '2026-03-20', heapedAt: 100 }),
  testChain({ expiry: '2026-04-17', heapedAt: 110 }),
]

function listed(chain) {
  const rows = pairByStrike(chain.contracts)
  const { time, oiDate } = chain
  return {
    ...summarizeChain(chain),
    time,
    oiDate,
    strikeCount: rows.length,
    atTheMoney: atTheMoney(rows, pricingInputs(chain, rows)),
  }
}

export const marketRoutes = (chains = CHAINS) => ({
  'GET /symbols': () => ({ symbols: [testQuote('ACME')] }),
  'GET /quotes': ({ symbols }) => ({ quotes: symbols.split(',').map((symbol) => testQuote(symbol)) }),
  'GET /options/expiries': ({ symbol }) => ({
    symbol,
    time: NOW,
    pricedAt: NOW,
    underlyingPrice: 100,
    series: chains.filter((chain) => chain.symbol === symbol).map(listed),
  }),
  'GET /options/chain': ({ root, expiry }) =>
    chains.find((chain) => chain.root === root && chain.expiry === expiry),
  'GET /oi-stats': () => ({ stats: [] }),
})
