import { formatContractSymbol, optionPrice, yearsToExpiry } from '../../shared/index.js'

export const FEED_TOKEN = 'a-token-for-tests-only'
export const SNAPSHOT_TIME = '2026-03-10T15:00:00Z'
const RATE = 0.04

export const ladder = (first, step, count) =>
  Array.from({ length: count }, (_, index) => first + step * index)

const cents = (price) => Math.max(0, Math.round(price * 100) / 100)

/**
 * A body for POST /feed, priced at 25% volatility. Each series is `{ expiry, strikes, root?, figures? }`,
 * where `figures({ strike, type })` gives fields that replace a contract's own.
 */
export function snapshot({ symbol = 'ACME', time = SNAPSHOT_TIME, underlyingPrice = 100, series, ...rest }) {
  const contracts = series.flatMap(({ root = symbol, expiry, strikes, figures }) => {
    const years = Math.max(1e-6, yearsToExpiry({ root, expiry }, Date.parse(time)))
    const market = { forward: underlyingPrice * Math.exp(RATE * years), years, rate: RATE, iv: 0.25 }
    return strikes.flatMap((strike) =>
      ['call', 'put'].map((type) => {
        const fair = optionPrice({ ...market, type, strike })
        return {
          contractSymbol: formatContractSymbol({ root, expiry, type, strike }),
          underlying: symbol,
          expiry,
          strike,
          type,
          bid: cents(fair - 0.05),
          ask: cents(fair + 0.05),
          last: cents(fair),
          volume: 10,
          openInterest: 100,
          ...figures?.({ strike, type }),
        }
      }),
    )
  })
  return { symbol, time, underlyingPrice, rate: RATE, contracts, ...rest }
}

export async function pushSnapshot(url, body) {
  const reply = await fetch(`${url}/feed`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${FEED_TOKEN}`, 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  })
  if (!reply.ok) throw new Error(`POST /feed answered ${reply.status}: ${await reply.text()}`)
}
