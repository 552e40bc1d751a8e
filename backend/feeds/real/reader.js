// The feed's reads. Every call asks the store for the version, so that each server sees the others' writes at once;
// what is already in memory at that version is not read again.
import { INDEXES, seriesKey, symbolType } from '../../../shared/index.js'
import { createCache } from '../../cache.js'
import { mapInSlices } from '../../timeSlices.js'
import { createCandleReader } from './candles.js'
import { findChain, openDay } from './chains.js'
import { createHistoryReader } from './history.js'
import { CATALOG, EMPTY_HEAD, HEAD, keyOf, PREFIXES, under } from './layout.js'
import { readQuote } from './prices.js'
import { createSheetReader } from './scanSheets.js'

const INDEX_RECORDS_IN_MEMORY = 5000
const CONTRACTS_IN_MEMORY = 150_000

const isIndexRecord = (key) => key === HEAD || key.startsWith(PREFIXES.day) || key.startsWith(PREFIXES.prices)

const toListing = (symbol, { name, sector, marketValue }) => ({
  symbol,
  name: INDEXES[symbol]?.name ?? name ?? symbol,
  type: symbolType(symbol),
  sector,
  marketValue,
})

/** `market` gives values, not bytes. */
export function createReader(market) {
  const recall = createCache(INDEX_RECORDS_IN_MEMORY)
  const recallChain = createCache(CONTRACTS_IN_MEMORY, (chain) => chain.contracts.length)

  /** A symbol at one version: its `head`, its `records`, and `day(date?)`, which opens that day or the newest. */
  async function symbolAt(symbol, version) {
    const remembered = (key) =>
      recall(`${symbol} ${key}`, version, async () => (await market.get(symbol, [key]))[0])
    const records = {
      get: (keys, fields) =>
        keys.every(isIndexRecord) ? Promise.all(keys.map(remembered)) : market.get(symbol, keys, fields),
      keys: (range) => market.keys(symbol, range),
      list: (range) => market.list(symbol, range),
    }
    const head = (version && (await remembered(HEAD))) ?? EMPTY_HEAD
    const day = (date) => recall(`${symbol} opened ${date}`, version, () => openDay(records, head, date))
    return { symbol, head, records, day }
  }
  const openSymbol = async (symbol) => symbolAt(symbol, (await market.versions([symbol])).get(symbol))

  async function chainOf({ symbol, head, records, day }, series, date) {
    const opened = await day(date)
    const found = opened && (await findChain(records, head, symbol, opened, series))
    return found && recallChain(`${symbol} ${seriesKey(series)} ${date}`, found.revision(), found.load)
  }

  const catalogAt = (version) =>
    recall(CATALOG, version, async () => {
      const records = await market.list(CATALOG, under(''))
      const listings = records.map(({ key, value }) => toListing(key, value))
      return {
        listings,
        bySymbol: new Map(listings.map((listing) => [listing.symbol, listing])),
        withChains: records.filter(({ value }) => value.hasChains).map(({ key }) => key),
      }
    })
  const catalog = async () => catalogAt((await market.versions([CATALOG])).get(CATALOG))
  const optionSymbols = async () => (await catalog()).withChains

  async function version(symbol) {
    const versions = await market.versions([symbol, CATALOG])
    return versions.has(symbol) ? `${versions.get(symbol)} ${versions.get(CATALOG)}` : null
  }

  async function quotes(symbols) {
    const versions = await market.versions([...symbols, CATALOG])
    const { bySymbol } = await catalogAt(versions.get(CATALOG))
    const quoteOf = (symbol) =>
      recall(`${symbol} quote`, versions.get(symbol), async () => {
        const { records, head, day } = await symbolAt(symbol, versions.get(symbol))
        return readQuote(records, head, () => day(null))
      })
    const known = symbols.filter((symbol) => bySymbol.has(symbol) && versions.has(symbol))
    const figures = await Promise.all(known.map(quoteOf))
    return known.flatMap((symbol, index) =>
      figures[index] ? [{ ...bySymbol.get(symbol), ...figures[index] }] : [],
    )
  }

  async function listing(symbol, date) {
    const { head, day } = await openSymbol(symbol)
    return date && !head.days.includes(date) ? null : ((await day(date ?? null))?.listing ?? null)
  }

  async function chain(symbol, series, date) {
    const opened = await openSymbol(symbol)
    return date && !opened.head.days.includes(date) ? null : chainOf(opened, series, date ?? null)
  }

  const sizesOfDays = ({ symbol, head }) =>
    recall(`${symbol} sizes`, `${head.pastRevision} ${head.days.length}`, () =>
      mapInSlices(head.days, async (date) => {
        const [day] = await market.get(symbol, [keyOf.day(date)])
        const listed = Object.values(day?.series ?? {}).filter(({ oiDate }) => oiDate === date)
        return {
          date,
          series: listed.length,
          contracts: listed.reduce((sum, { contracts }) => sum + contracts, 0),
        }
      }),
    )

  async function holdings() {
    const { listings } = await catalog()
    const versions = await market.versions(listings.map(({ symbol }) => symbol))
    const withRecords = listings.filter(({ symbol }) => versions.has(symbol))
    const rows = await mapInSlices(withRecords, async ({ symbol, name }) => {
      const opened = await symbolAt(symbol, versions.get(symbol))
      if (opened.head === EMPTY_HEAD) return []
      return {
        symbol,
        name,
        days: await sizesOfDays(opened),
        hasCandles: opened.head.candleRevision !== null,
      }
    })
    return rows.flat()
  }

  return {
    directory: async () => (await catalog()).listings,
    optionSymbols,
    version,
    quotes,
    days: async (symbol) => (await openSymbol(symbol)).head.days,
    listing,
    chain,
    holdings,
    scanSheets: createSheetReader(openSymbol),
    candles: createCandleReader(market, openSymbol),
    ...createHistoryReader({ openSymbol, chainOf, optionSymbols }),
  }
}
