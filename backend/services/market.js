import {
  analyzeChain,
  defaultSeriesOn,
  describeSeries,
  isAdjustedRoot,
  seriesToAdd,
  standardSeries,
  sumByStrike,
  underlyingOfRoot,
} from '../../shared/index.js'
import { Refusal } from '../errors.js'
import { mapInSlices } from '../timeSlices.js'
import { createDailyRecordService } from './dailyRecord.js'
import { searchSymbols, suggestSymbols } from './symbolSearch.js'

const NO_LISTING = { time: null, pricedAt: null, oiDate: null, underlyingPrice: null, series: [] }

/** A client that has only a contract symbol takes CMCS1 for an option on CMCS. */
export const symbolOfChain = (feed, { symbol, root }) =>
  typeof root === 'string' && isAdjustedRoot(root) && underlyingOfRoot(root) === symbol
    ? feed.ownerOf({ root })
    : symbol

/** What a feed shows now or, given a `date`, on that day. A reply repeats the date that it was asked for. */
export function createMarketService({ feed }) {
  async function search({ q }) {
    const directory = await feed.directory()
    return {
      symbols: q ? searchSymbols(directory, q) : suggestSymbols(directory, await feed.optionSymbols()),
    }
  }

  async function listingOn(symbol, date) {
    const listing = await feed.listing(symbol, date)
    if (date && !listing) throw new Refusal(404, `"date" ${date} is not on record for ${symbol}`)
    return listing ?? NO_LISTING
  }

  async function mapChains({ symbol, date }, seriesList, task) {
    const results = await mapInSlices(seriesList, async (series) => {
      const found = await feed.chain(symbol, series, date)
      return found && task(found)
    })
    return results.filter(Boolean)
  }

  async function expiries({ symbol, date }) {
    const listing = await listingOn(symbol, date)
    return {
      symbol,
      ...listing,
      date,
      series: await mapChains({ symbol, date }, listing.series, describeSeries),
    }
  }

  async function chain(input) {
    const { expiry, root, date } = input
    const symbol = await symbolOfChain(feed, input)
    const { series: listed } = await listingOn(symbol, date)
    if (listed.length === 0) throw new Refusal(404, `"symbol" ${symbol} has no options on this feed`)
    const onDate = listed.filter((series) => series.expiry === expiry)
    const series = root ? onDate.find((item) => item.root === root) : defaultSeriesOn(onDate, expiry)
    const found = series && (await feed.chain(symbol, series, date))
    if (found) return { ...found, date }
    if (onDate.length > 0 && !series) throw new Refusal(404, `"root" ${root} has no series on ${expiry}`)
    const fault = date ? `was not listed for ${symbol} on ${date}` : `is not a live expiry of ${symbol}`
    throw new Refusal(404, `"expiry" ${expiry} ${fault}`)
  }

  async function strikes({ symbol, from, through, date }) {
    if (from > through) throw new Refusal(400, `"from" ${from} is after "through" ${through}`)
    const { series, ...listing } = await listingOn(symbol, date)
    // Gamma is nearly all of the work, so each series' is read here, between other requests' turns.
    const chains = await mapChains(
      { symbol, date },
      seriesToAdd(series, { from, through }),
      (found) => analyzeChain(found).gamma && found,
    )
    const previousOiDates = chains
      .filter(({ oiDate }) => oiDate === listing.oiDate)
      .flatMap((one) => one.previousOiDate ?? [])
    return {
      symbol,
      ...listing,
      date,
      from,
      through,
      previousOiDate: previousOiDates.sort().at(-1) ?? null,
      ...sumByStrike(chains, listing.underlyingPrice, listing.oiDate),
    }
  }

  async function nearestMaxPainOf(symbol) {
    const listing = await listingOn(symbol)
    const [nearest] = standardSeries(listing.series)
    const found = nearest && (await feed.chain(symbol, nearest))
    if (!found) return null
    const { root, expiry, time, hasClockTime, oiDate, volumeDate, previousOiDate, previousMaxPain } = found
    return {
      symbol,
      root,
      expiry,
      time,
      hasClockTime,
      oiDate,
      volumeDate,
      underlyingPrice: listing.underlyingPrice,
      priceIsImplied: listing.priceIsImplied,
      maxPain: analyzeChain(found).maxPain?.strike ?? null,
      previousOiDate,
      previousMaxPain,
    }
  }

  const version = (symbol) => feed.version(symbol)

  return {
    ...createDailyRecordService({ feed }),
    search,
    expiries,
    chain,
    strikes,
    version,
    chainVersion: async (input) => version(await symbolOfChain(feed, input)),
    listVersion: async ({ symbols }) => (await Promise.all(symbols.map(version))).join(),
    quotes: async ({ symbols }) => ({ quotes: await feed.quotes(symbols) }),
    nearestMaxPain: async ({ symbols }) => ({
      series: (await mapInSlices(symbols, nearestMaxPainOf)).filter(Boolean),
    }),
    candles: async ({ symbol, interval }) => ({
      symbol,
      interval,
      candles: await feed.candles(symbol, interval),
    }),
  }
}
