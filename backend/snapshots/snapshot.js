// Files and pushes both become snapshots here.
import { marketSession, oiDateOf, pricedAtOf, volumeDateOf } from '../../shared/market/calendar.js'
import { newYorkDate } from '../../shared/market/newYork.js'
import { isAdjustedRoot, isIndex, settlementOf } from '../../shared/market/symbols.js'
import { formatContractSymbol } from '../../shared/options/contractSymbol.js'
import { impliedForward } from '../../shared/options/forward.js'
import { compareSeries, seriesKey, yearsToExpiry } from '../../shared/options/series.js'
import { pairByStrike } from '../../shared/options/strikes.js'
import { Refusal } from '../errors.js'
import { toIso } from '../times.js'
import { MIN_PRICE } from './limits.js'

const FIGURES = ['bid', 'ask', 'last', 'volume', 'openInterest']

export const roundPrice = (price) => Math.round(price * 1e4) / 1e4
export const compareContracts = (a, b) => a.strike - b.strike || (a.type === 'put') - (b.type === 'put')

// Vendors write -1 for no quote, and 0 for a contract that has never traded or has no IV.
const quotedPrice = (value) => (value != null && value >= 0 ? value : null)
const positive = (value) => (value >= MIN_PRICE ? value : null)

const toContract = (given, underlying) => ({
  contractSymbol: formatContractSymbol(given),
  underlying,
  expiry: given.expiry,
  strike: Math.round(given.strike * 1000) / 1000,
  type: given.type,
  bid: quotedPrice(given.bid),
  ask: quotedPrice(given.ask),
  last: positive(given.last),
  volume: given.volume ?? 0,
  openInterest: given.openInterest ?? 0,
  iv: positive(given.iv),
})

function withoutRepeats(contracts) {
  return contracts.sort(compareContracts).filter((contract, index) => {
    const previous = contracts[index - 1]
    if (!previous || compareContracts(previous, contract) !== 0) return true
    const field = FIGURES.find((name) => previous[name] !== contract[name])
    if (!field) return false
    const { strike, type, expiry } = contract
    throw new Refusal(
      400,
      `contracts has the ${expiry} ${strike} ${type} twice, with ${field} ${previous[field]} and ${contract[field]}`,
    )
  })
}

function groupBySeries(contracts, symbol) {
  const groups = new Map()
  let group
  for (const contract of contracts) {
    const { root, expiry } = contract
    if (group?.root !== root || group.expiry !== expiry) {
      const key = seriesKey(contract)
      if (!groups.has(key)) groups.set(key, { root, expiry, contracts: [] })
      group = groups.get(key)
    }
    group.contracts.push(toContract(contract, symbol))
  }
  return [...groups.values()]
    .sort(compareSeries)
    .map((series) => ({ ...series, contracts: withoutRepeats(series.contracts) }))
}

function priceImpliedBy(seriesList, pricedAt, rate) {
  for (const series of seriesList) {
    const years = yearsToExpiry(series, pricedAt)
    if (years <= 0 || isAdjustedRoot(series.root)) continue
    const forward = impliedForward(pairByStrike(series.contracts), rate, years)
    if (forward !== null) return positive(roundPrice(forward * Math.exp(-rate * years)))
  }
  return null
}

/**
 * One symbol as observed at `time` (ms). `contracts` have a root, expiry, type and strike, and any figures.
 * Of `underlying`, all optional: `last` is the latest trade, after hours too; `close` is the price at which
 * the options were quoted; `change` is that of regular hours. Gives the chains and the quote.
 */
export function buildSnapshot({ symbol, time, rate, contracts, underlying = {} }) {
  const pricedAt = pricedAtOf(time)
  const seriesList = groupBySeries(contracts, symbol)
  const last = positive(underlying.last)
  const lastIsRegular = time === pricedAt || isIndex(symbol)
  const stated = (lastIsRegular ? last : null) ?? positive(underlying.close)
  const underlyingPrice = stated ?? priceImpliedBy(seriesList, pricedAt, rate)
  const priceIsImplied = stated !== underlyingPrice
  const times = {
    time: toIso(time),
    pricedAt: toIso(pricedAt),
    oiDate: oiDateOf(time),
    volumeDate: volumeDateOf(pricedAt),
    hasClockTime: true,
    priceIsImplied,
  }
  // Before the open, a file's change has been reset for the new day, while its price is still yesterday's.
  const change = times.oiDate === newYorkDate(pricedAt) ? underlying.change : null
  const previousClose =
    positive(underlying.previousClose) ??
    (underlyingPrice && change != null ? positive(roundPrice(underlyingPrice - change)) : null)

  return {
    symbol,
    name: underlying.name ?? null,
    ...times,
    underlyingPrice,
    changesOnly: false,
    quote: underlyingPrice && {
      priceIsImplied,
      last: underlyingPrice,
      previousClose,
      extPrice: marketSession(time) === 'regular' || isIndex(symbol) ? null : last,
      volume: underlying.volume ?? null,
      time: times.time,
    },
    chains: seriesList.map(({ root, expiry, contracts }) => ({
      symbol,
      root,
      expiry,
      settlement: settlementOf(root),
      underlyingPrice,
      previousClose,
      rate,
      ...times,
      contracts,
    })),
  }
}
