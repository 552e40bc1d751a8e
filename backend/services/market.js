import {
  atTheMoney,
  defaultSeriesOn,
  memoizeByObject,
  pairByStrike,
  pricingInputs,
  summarizeChain,
} from '../../shared/index.js'
import { Refusal } from '../errors.js'
import { mapInSlices } from '../timeSlices.js'
import { searchSymbols, suggestSymbols } from './symbolSearch.js'

const NO_LISTING = { time: null, pricedAt: null, underlyingPrice: null, series: [] }

/** One row of the expiry list. A chain stays one object until it changes, so a push costs other series nothing. */
export const describeSeries = memoizeByObject((chain) => {
  const rows = pairByStrike(chain.contracts)
  return {
    ...summarizeChain(chain),
    time: chain.time,
    oiDate: chain.oiDate,
    strikeCount: rows.length,
    atTheMoney: atTheMoney(rows, pricingInputs(chain, rows)),
  }
})

export function createMarketService({ feed }) {
  async function search({ q }) {
    const directory = await feed.directory()
    return {
      symbols: q ? searchSymbols(directory, q) : suggestSymbols(directory, await feed.optionSymbols()),
    }
  }

  async function expiries({ symbol }) {
    const listing = (await feed.listing(symbol)) ?? NO_LISTING
    const rows = await mapInSlices(listing.series, async (series) => {
      const found = await feed.chain(symbol, series)
      return found && describeSeries(found)
    })
    return { symbol, ...listing, series: rows.filter(Boolean) }
  }

  async function chain({ symbol, expiry, root }) {
    const { series: live } = (await feed.listing(symbol)) ?? NO_LISTING
    if (live.length === 0) throw new Refusal(404, `"symbol" ${symbol} has no options on this feed`)
    const onDate = live.filter((series) => series.expiry === expiry)
    const series = root ? onDate.find((item) => item.root === root) : defaultSeriesOn(onDate, expiry)
    const found = series && (await feed.chain(symbol, series))
    if (found) return found
    if (onDate.length > 0 && !series) throw new Refusal(404, `"root" ${root} has no series on ${expiry}`)
    throw new Refusal(404, `"expiry" ${expiry} is not a live expiry of ${symbol}`)
  }

  async function oiStats({ symbol, expiry, root }) {
    const wanted = (stat) => (!expiry || stat.expiry === expiry) && (!root || stat.root === root)
    // A feed may use the filter to save itself work.
    return { symbol, stats: (await feed.dailyStats(symbol, wanted)).filter(wanted) }
  }

  const version = (symbol) => feed.version(symbol)

  return {
    search,
    expiries,
    chain,
    oiStats,
    version,
    quotesVersion: async ({ symbols }) => (await Promise.all(symbols.map(version))).join(),
    quotes: async ({ symbols }) => ({ quotes: await feed.quotes(symbols) }),
    candles: async ({ symbol, interval }) => ({
      symbol,
      interval,
      candles: await feed.candles(symbol, interval),
    }),
  }
}
