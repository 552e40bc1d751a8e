// The feed's present: symbols, quotes and chains. Every call asks the store for the version, so that each
// server sees the others' writes at once; what is already in memory at that version is not read again.
import { INDEXES, seriesKey, symbolType } from '../../../shared/index.js'
import { createCache } from '../../cache.js'
import { sessionOf } from './mergeQuote.js'
import { CATALOG, closeBefore, EMPTY_HEAD, HEAD, liveSeries, prefixes, toChain, under } from './records.js'
import { roundPrice } from './snapshot.js'

const SYMBOLS_IN_MEMORY = 20_000
const CONTRACTS_IN_MEMORY = 500_000

const toListing = (symbol, { name, sector, marketValue }) => ({
  symbol,
  name: INDEXES[symbol]?.name ?? name ?? symbol,
  type: symbolType(symbol),
  sector,
  marketValue,
})

function toQuote(listing, { quote, closes }) {
  const { last, time, date, volume } = quote
  const session = sessionOf(quote)
  const previousClose = closeBefore(closes, date)
  return {
    ...listing,
    last,
    change: previousClose && roundPrice(last - previousClose),
    changePct: previousClose && roundPrice((last / previousClose - 1) * 100),
    previousClose,
    session,
    extPrice: session === 'regular' ? null : quote.extPrice,
    volume,
    time,
  }
}

export function createCurrentReader(market) {
  const recallHead = createCache(SYMBOLS_IN_MEMORY)
  const recallChain = createCache(CONTRACTS_IN_MEMORY, (chain) => chain.contracts.length)

  const headAt = (symbol, version) =>
    version ? recallHead(symbol, version, async () => (await market.get(symbol, [HEAD]))[0]) : EMPTY_HEAD
  const headOf = async (symbol) => headAt(symbol, (await market.versions([symbol])).get(symbol))

  const catalogAt = (version) =>
    recallHead(CATALOG, version, async () => {
      const records = await market.list(CATALOG, under(''))
      const listings = records.map(({ key, value }) => toListing(key, value))
      return {
        listings,
        bySymbol: new Map(listings.map((listing) => [listing.symbol, listing])),
        withChains: records.filter(({ value }) => value.hasChains).map(({ key }) => key),
      }
    })
  const catalog = async () => catalogAt((await market.versions([CATALOG])).get(CATALOG))

  async function version(symbol) {
    const versions = await market.versions([symbol, CATALOG])
    return versions.has(symbol) ? `${versions.get(symbol)} ${versions.get(CATALOG)}` : null
  }

  async function quotes(symbols) {
    const versions = await market.versions([...symbols, CATALOG])
    const { bySymbol } = await catalogAt(versions.get(CATALOG))
    const heads = await Promise.all(symbols.map((symbol) => headAt(symbol, versions.get(symbol))))
    return symbols.flatMap((symbol, index) =>
      heads[index].quote && bySymbol.has(symbol) ? [toQuote(bySymbol.get(symbol), heads[index])] : [],
    )
  }

  async function listing(symbol) {
    const head = await headOf(symbol)
    if (!head.newest) return null
    const { time, pricedAt, underlyingPrice } = head.newest
    return {
      time,
      pricedAt,
      underlyingPrice,
      series: liveSeries(head).map(({ root, expiry }) => ({ root, expiry })),
    }
  }

  async function chain(symbol, series) {
    const head = await headOf(symbol)
    const entry = head.series[seriesKey(series)]
    if (!entry) return null
    const revision = `${entry.revision} ${closeBefore(head.closes, entry.pricedDate)}`
    return recallChain(`${symbol} ${seriesKey(series)}`, revision, async () => {
      const [day] = await market.get(symbol, [prefixes.day(series) + entry.oiDate])
      return toChain(symbol, head, day)
    })
  }

  return {
    headOf,
    directory: async () => (await catalog()).listings,
    optionSymbols: async () => (await catalog()).withChains,
    version,
    quotes,
    listing,
    chain,
  }
}
