// A small market for screen tests: ACME at 100, with three expiries.
import { describeSeries, NO_ESTIMATES, seriesToAdd, settlementOf, sumByStrike } from '@ovc/shared'
import { ladder, snapshot, SNAPSHOT_TIME } from '../../e2e/support/snapshots.js'

export const NOW = SNAPSHOT_TIME
const TODAY = NOW.slice(0, 10)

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
    oiDate: TODAY,
    volumeDate: TODAY,
    hasClockTime: true,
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

const LISTING = {
  time: NOW,
  pricedAt: NOW,
  oiDate: TODAY,
  volumeDate: TODAY,
  hasClockTime: true,
  underlyingPrice: 100,
}

export const marketRoutes = (chains = CHAINS) => ({
  'GET /symbols': () => ({ symbols: [testQuote('ACME')] }),
  'GET /quotes': ({ symbols }) => ({ quotes: symbols.split(',').map((symbol) => testQuote(symbol)) }),
  'GET /options/expiries': ({ symbol }) => ({
    symbol,
    ...LISTING,
    series: chains.filter((chain) => chain.symbol === symbol).map(describeSeries),
  }),
  'GET /options/strikes': ({ symbol, from, through }) => {
    const ofSymbol = chains.filter((chain) => chain.symbol === symbol)
    return {
      symbol,
      ...LISTING,
      from,
      through,
      ...sumByStrike(seriesToAdd(ofSymbol, { from, through }), 100),
    }
  },
  'GET /options/chain': ({ root, expiry }) =>
    chains.find((chain) => chain.root === root && chain.expiry === expiry),
  'GET /oi-stats': () => ({ stats: [] }),
  'GET /options/days': ({ symbol }) => ({
    days: chains.some((chain) => chain.symbol === symbol) ? [TODAY] : [],
  }),
  'GET /options/expired': () => ({ series: [] }),
  'GET /options/record': () => ({
    expiries: [],
    withoutClose: 0,
    withoutMaxPain: 0,
    estimates: NO_ESTIMATES,
  }),
  'GET /options/contract-days': () => ({ liveDate: TODAY, days: [] }),
})
