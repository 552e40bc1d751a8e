import {
  compareSeries,
  isAdjustedRoot,
  isSameSeries,
  parseContractSymbol,
  settlementOf,
} from '../../shared/index.js'
import { contractVersionOn } from './history.js'

// An AM series settles on opening prices, and an adjusted one on more than the share price: the close judges neither.
const settlesAtTheClose = ({ root }) => settlementOf(root) === 'pm' && !isAdjustedRoot(root)

/** What a feed has kept across days. */
export function createDailyRecordService({ feed }) {
  const expiredOf = async (symbol, options) => [...(await feed.expired(symbol, options))].sort(compareSeries)

  async function oiStats({ symbol, expiry, root }) {
    const stats = await feed.dailyStats(symbol, root && expiry ? { root, expiry } : undefined)
    const isWanted = (stat) => (!expiry || stat.expiry === expiry) && (!root || stat.root === root)
    return { symbol, stats: stats.filter(isWanted) }
  }

  async function record({ symbol }) {
    // A day's candle can come while the newest chain is still that morning's.
    const settled = (await expiredOf(symbol, { orClosed: true })).filter(settlesAtTheClose)
    const withMaxPain = settled.filter(({ maxPain }) => maxPain !== null)
    const expiries = withMaxPain
      .filter(({ close }) => close !== null)
      .map(({ root, expiry, maxPain, close, previousClose }) => ({
        root,
        expiry,
        maxPain,
        close,
        previousClose,
      }))
    return {
      symbol,
      expiries,
      withoutClose: withMaxPain.length - expiries.length,
      withoutMaxPain: settled.length - withMaxPain.length,
      estimates: await feed.estimateRecord(symbol),
    }
  }

  /** `liveDate` is the day that the live chain shows, or null once the contract's series is no longer in it. */
  async function contractDays({ contract }) {
    const series = parseContractSymbol(contract)
    const listing = await feed.listing(await feed.ownerOf(series))
    return {
      contractSymbol: contract,
      liveDate: listing?.series.some((live) => isSameSeries(live, series)) ? listing.oiDate : null,
      days: await feed.contractDays(contract),
    }
  }

  return {
    oiStats,
    record,
    days: async ({ symbol }) => ({ symbol, days: await feed.days(symbol) }),
    expired: async ({ symbol }) => ({ symbol, series: await expiredOf(symbol) }),
    contractVersion: contractVersionOn(feed),
    contractDays,
  }
}
