import { onTestFinished } from 'vitest'
import { describeSeries, formatContractSymbol, optionPrice, yearsToExpiry } from '../../shared/index.js'
import { openRealFeed } from '../feeds/real/index.js'
import { openTestStore } from './stores.js'

export const JUNE = { root: 'ACME', expiry: '2025-06-20' }
export const JULY = { root: 'ACME', expiry: '2025-07-18' }

export const sheetOf = async (feed, symbol, series) =>
  (await feed.scanSheets(symbol, [series], (sheet) => sheet))[0] ?? null

/** What either feed's scan sheet has on record before today, by contract symbol. */
export async function baselinesOf(feed, symbol, series) {
  const sheet = await sheetOf(feed, symbol, series)
  return new Map(
    sheet?.contracts.map(({ type, strike, days, previousOpenInterest }, row) => [
      formatContractSymbol({ ...series, type, strike }),
      { days, totalVolume: sheet.totalVolumeOf(row), previousOpenInterest },
    ]),
  )
}

/** A real feed for one test. `logs` collects its lines. */
export async function openTestFeed(store, options) {
  const logs = []
  const feed = await openRealFeed({ store, log: (line) => logs.push(line), ...options })
  onTestFinished(() => feed.close())
  return Object.assign(feed, { logs })
}

/** A pushed contract: by default ACME's June 100 call. */
export const contract = (fields) => ({
  expiry: JUNE.expiry,
  strike: 100,
  type: 'call',
  bid: 2,
  ask: 2.1,
  last: 2.05,
  volume: 10,
  openInterest: 50,
  ...fields,
})

/** A body for POST /feed. */
export const snapshot = (time, contracts = [contract()], fields) => ({
  symbol: 'ACME',
  time,
  underlyingPrice: 100,
  rate: 0,
  contracts,
  ...fields,
})

/** The 100 call and put of a series, both priced at `iv` on a forward of 100. */
export const straddleAt = (time, iv, series = JUNE) =>
  ['call', 'put'].map((type) => {
    const years = yearsToExpiry(series, Date.parse(time))
    const price = optionPrice({ type, forward: 100, strike: 100, years, rate: 0, iv })
    return contract({ expiry: series.expiry, type, bid: price, ask: price })
  })

export const STRIKES = [90, 95, 100, 105, 110]
const INTERESTS = [200, 500, 1000, 500, 200]

/** June's whole chain: five strikes, 2,400 OI and 25 volume a side, max pain 100. `change` gives each one's own fields. */
export const wholeChain = (change = () => {}) =>
  STRIKES.flatMap((strike, index) =>
    ['call', 'put'].map((type) => {
      const usual = contract({ strike, type, volume: 5, openInterest: INTERESTS[index] })
      return { ...usual, ...change(usual) }
    }),
  )

/** A feed with short ways to read June. Each of `bodies` is the arguments of `snapshot`. */
export async function feedOf(...bodies) {
  const feed = await openTestFeed(await openTestStore())
  const push = (...body) => feed.push(snapshot(...body))
  for (const body of bodies) await push(...body)
  const june = (date) => feed.chain('ACME', JUNE, date)
  return {
    feed,
    push,
    june,
    row: async (date) => describeSeries(await june(date)),
    column: async (field, date) => (await june(date)).contracts.map((item) => item[field]),
    statDates: async () => (await feed.dailyStats('ACME', JUNE)).map(({ date }) => date),
  }
}

/** Everything that the feed can say about a symbol's days. */
export async function everythingAbout(feed, symbol = 'ACME') {
  const days = await feed.days(symbol)
  const dayOf = async (date) => {
    const listing = await feed.listing(symbol, date)
    const chains = await Promise.all(
      (listing?.series ?? []).map((series) => feed.chain(symbol, series, date)),
    )
    return { listing, chains }
  }
  return {
    days,
    now: await dayOf(),
    past: await Promise.all(days.map(dayOf)),
    quotes: await feed.quotes([symbol]),
    stats: await feed.dailyStats(symbol),
    expired: await feed.expired(symbol),
    estimates: await feed.estimateRecord(symbol),
    baselines: await Promise.all([JUNE, JULY].map((series) => baselinesOf(feed, symbol, series))),
    iv: await feed.ivHistory(symbol),
    contractDays: await feed.contractDays(`${symbol}250620C00100000`),
    holdings: (await feed.holdings()).filter((holding) => holding.symbol === symbol),
  }
}
