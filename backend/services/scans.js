import {
  analyzeChain,
  IV_TYPES,
  marketOpen,
  nearestThirtyDaysFirst,
  scanDateField,
  scanSeries,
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

const latest = (values) => values.reduce((last, value) => (value && !(last > value) ? value : last), null)

/** Scans on demand. A symbol is scanned once per version, whatever the filters and however many ask. */
export function createScanService({ feed }) {
  const recall = createCache(SCANS_IN_MEMORY)

  const scanContracts = (symbol, { expiredToday, series }) =>
    feed.scanSheets(symbol, [...expiredToday, ...series], scanSeries)

  async function moneyStrike(symbol, { series, pricedAt }) {
    for (const candidate of nearestThirtyDaysFirst(series, Date.parse(pricedAt))) {
      const chain = await feed.chain(symbol, candidate)
      const strike = chain && !chain.isOld && analyzeChain(chain).atTheMoney?.strike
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
        ivDays: now.days,
        ivBefore: previousClose?.[ivType],
      })
    })
    return [{ topIV: { hits, scanned: 1, shortHistory: previousClose ? 0 : 1 } }]
  }

  // A night's prices belong to a day that has not opened yet.
  async function lastRegularDay(symbol, { pricedAt, volumeDate }) {
    if (Date.parse(pricedAt) >= marketOpen(volumeDate)) return volumeDate
    return (await feed.days(symbol)).findLast((date) => date < volumeDate)
  }

  async function openSymbol(symbol) {
    const version = await feed.version(symbol)
    return recall(`listing ${symbol}`, version, async () => {
      const listing = await feed.listing(symbol)
      return listing ? [{ symbol, version, listing, regularDay: await lastRegularDay(symbol, listing) }] : []
    })
  }

  // The three scans of contracts share one pass. Top IV needs a single chain, so it does not wait for that pass.
  async function scanSymbol({ symbol, version, listing }, kind) {
    const scanner = kind === 'topIV' ? scanIv : scanContracts
    const scans = await recall(`${scanner.name} ${symbol}`, version, () => scanner(symbol, listing))
    return mergeTallies(scans.map((scan) => scan[kind]))
  }

  /** Changes whenever any symbol with chains does. */
  async function version() {
    const symbols = await feed.optionSymbols()
    return (await mapInSlices(symbols, (symbol) => feed.version(symbol))).join()
  }

  /** Covers the feed's newest day with regular-hours data, and anything later. Older symbols are `leftOut`. */
  async function run(query) {
    const { kind } = query
    const symbols = (await mapInSlices(await feed.optionSymbols(), openSymbol)).flat()
    const firstDay = latest(symbols.map(({ regularDay }) => regularDay)) ?? ''
    const dateOf = ({ listing }) => listing[scanDateField(kind)]
    const covered = symbols.filter((opened) => dateOf(opened) >= firstDay)

    const { hits, ...counts } = mergeTallies(await mapInSlices(covered, (opened) => scanSymbol(opened, kind)))
    const matches = selectHits(hits, query)
    const time = latest(covered.map(({ listing }) => listing.time))
    return {
      kind,
      time,
      hasClockTime: covered.find(({ listing }) => listing.time === time)?.listing.hasClockTime,
      [scanDateField(kind)]: latest(covered.map(dateOf)),
      ...counts,
      leftOut: symbols.length - covered.length,
      total: matches.length,
      hits: matches.slice(0, MAX_HITS),
    }
  }

  return { version, run }
}
