import {
  analyzeChain,
  IV_TYPES,
  nearestThirtyDaysFirst,
  scanChain,
  selectHits,
  topIvHit,
} from '../../shared/index.js'
import { createCache } from '../cache.js'
import { mapInSlices } from '../timeSlices.js'

export const MAX_HITS = 200
const SCANS_IN_MEMORY = 50_000

const sum = (tallies, field) => tallies.reduce((total, tally) => total + tally[field], 0)

const mergeTallies = (tallies) => ({
  hits: tallies.flatMap(({ hits }) => hits),
  scanned: sum(tallies, 'scanned'),
  shortHistory: sum(tallies, 'shortHistory'),
})

/** Scans on demand. A symbol is scanned once per version, whatever the filters and however many ask. */
export function createScanService({ feed }) {
  const recall = createCache(SCANS_IN_MEMORY)

  async function scanContracts(symbol, listing) {
    const scans = await mapInSlices(listing.series, async (series) => {
      const chain = await feed.chain(symbol, series)
      return chain && scanChain(chain, await feed.baselines(symbol, series))
    })
    return scans.filter(Boolean)
  }

  async function moneyStrike(symbol, { series, pricedAt }) {
    for (const candidate of nearestThirtyDaysFirst(series, Date.parse(pricedAt))) {
      const chain = await feed.chain(symbol, candidate)
      const strike = chain && analyzeChain(chain).atTheMoney?.strike
      if (strike)
        return { chain, contracts: chain.contracts.filter((contract) => contract.strike === strike) }
    }
    return null
  }

  async function scanIv(symbol, listing) {
    const { points, previousClose } = await feed.ivHistory(symbol, feed.now())
    const now = points.at(-1)
    const money = now && (await moneyStrike(symbol, listing))
    if (!money) return []
    const hits = IV_TYPES.filter((ivType) => now[ivType] !== null).map((ivType) => {
      const contract = money.contracts.find(({ type }) => type === ivType) ?? money.contracts[0]
      return topIvHit(money.chain, contract, {
        ivType,
        ivNow: now[ivType],
        ivBefore: previousClose?.[ivType],
      })
    })
    return [{ topIV: { hits, scanned: 1, shortHistory: previousClose ? 0 : 1 } }]
  }

  // The three scans of contracts share one pass. Top IV needs a single chain, so it does not wait for that pass.
  async function scanSymbol(symbol, kind) {
    const scanner = kind === 'topIV' ? scanIv : scanContracts
    const { time, scans } = await recall(
      `${scanner.name} ${symbol}`,
      await feed.version(symbol),
      async () => {
        const listing = await feed.listing(symbol)
        return { time: listing?.time, scans: listing ? await scanner(symbol, listing) : [] }
      },
    )
    return { time, ...mergeTallies(scans.map((scan) => scan[kind])) }
  }

  /** Changes whenever any symbol with chains does. */
  async function version() {
    const symbols = await feed.optionSymbols()
    return (await mapInSlices(symbols, (symbol) => feed.version(symbol))).join()
  }

  async function run(query) {
    const { kind } = query
    const bySymbol = await mapInSlices(await feed.optionSymbols(), (symbol) => scanSymbol(symbol, kind))
    const { hits, ...counts } = mergeTallies(bySymbol)
    const matches = selectHits(hits, query)
    const time = bySymbol.reduce((newest, scan) => (!newest || scan.time > newest ? scan.time : newest), null)
    return { kind, time: time ?? null, ...counts, total: matches.length, hits: matches.slice(0, MAX_HITS) }
  }

  return { version, run }
}
