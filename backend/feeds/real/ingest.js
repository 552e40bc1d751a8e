// The one way in, for files, polls and pushes alike. `content` is `{ snapshots, candleSets, listings }`.
import { groupBy } from '../../../shared/index.js'
import { Refusal } from '../../errors.js'
import { withContracts } from '../../snapshots/columns.js'
import { findChain, openDay } from './chains.js'
import { deriveDays } from './deriveDays.js'
import { forgetUpgradedCopy } from './forget.js'
import { aroundThirtyDays, dropOldIv, ifNearTheMoney, recordIv } from './ivHistory.js'
import { CATALOG, EMPTY_HEAD, HEAD } from './layout.js'
import { mergeCandles } from './mergeCandles.js'
import { mergeSnapshot } from './mergeSnapshot.js'
import { mergePrices, quoteChange } from './prices.js'

const UNLISTED = { name: null, sector: null, marketValue: null, hasChains: false }

const symbolsIn = (...lists) => [...new Set(lists.flat().map(({ symbol }) => symbol))]
const hasChains = ({ chains }) => chains.length > 0

export const scopesOf = ({ snapshots, candleSets }) => [CATALOG, ...symbolsIn(snapshots, candleSets)]

// Only a push of changes speaks for the quotes that it leaves out, and only while it is the newest.
async function termStructureOf(draft, head, snapshot) {
  const pricedAt = Date.parse(snapshot.pricedAt)
  const today = snapshot.changesOnly ? await openDay(draft, head) : null
  if (today?.listing.time !== snapshot.time)
    return aroundThirtyDays(snapshot.chains, pricedAt, (chain) => ifNearTheMoney(withContracts(chain)))
  const chainOf = async (series) => (await findChain(draft, head, snapshot.symbol, today, series)).load()
  return aroundThirtyDays(today.listing.series, pricedAt, chainOf)
}

/** Writes one symbol's share of the content into its draft. `prices` are more changes for `mergePrices`. */
export async function mergeSymbol(draft, { snapshots = [], candleSets = [], prices = [] }) {
  const oldHead = (await draft.get([HEAD]))[0] ?? EMPTY_HEAD
  const ofOptions = snapshots.filter((snapshot) => hasChains(snapshot) || snapshot.changesOnly)
  const priceChanges = [...prices]
  let head = oldHead

  for (const snapshot of ofOptions.filter(hasChains)) head = await forgetUpgradedCopy(draft, head, snapshot)
  for (const candleSet of candleSets) {
    const merged = await mergeCandles(draft, head, candleSet)
    head = merged.head
    for (const change of merged.prices) priceChanges.push(change)
  }
  for (const { quote, time, pricedAt } of snapshots)
    if (quote) priceChanges.push(quoteChange(quote, quote.time === time ? pricedAt : quote.time))
  head = await mergePrices(draft, head, priceChanges)

  for (const snapshot of ofOptions) head = await mergeSnapshot(draft, head, snapshot)
  const touched = [
    ...priceChanges.map(({ date }) => date),
    ...ofOptions.flatMap(({ oiDate, volumeDate }) => [oiDate, volumeDate]),
  ]
  const lastDate = oldHead.dates.at(-1)
  if (lastDate < head.dates.at(-1)) {
    touched.push(lastDate)
    dropOldIv(draft, head)
  }
  head = await deriveDays(draft, head, touched)
  for (const snapshot of ofOptions)
    await recordIv(draft, head, snapshot, await termStructureOf(draft, head, snapshot))
  draft.set(HEAD, head)
}

// A symbol list outranks the name in a chain file's title.
async function mergeCatalog(draft, { snapshots, candleSets, listings }) {
  const symbols = symbolsIn(snapshots, candleSets, listings)
  const stored = await draft.get(symbols)
  const records = new Map(symbols.map((symbol, index) => [symbol, { ...(stored[index] ?? UNLISTED) }]))
  for (const snapshot of snapshots) {
    records.get(snapshot.symbol).name ??= snapshot.name
    records.get(snapshot.symbol).hasChains ||= hasChains(snapshot)
  }
  for (const { symbol, ...facts } of listings) {
    for (const [field, value] of Object.entries(facts)) if (value != null) records.get(symbol)[field] = value
  }
  for (const [symbol, record] of records) draft.set(symbol, record)
}

/** A watched folder also holds private files, and a statement or a budget can pass for a symbol list or candles. */
async function withoutPrivateData(catalog, content) {
  const snapshots = content.snapshots.filter(hasChains)
  const candleSymbols = symbolsIn(content.candleSets)
  const records = await catalog.get(candleSymbols)
  const known = new Set([
    ...symbolsIn(snapshots),
    ...candleSymbols.filter((_, index) => records[index]?.hasChains),
  ])
  const candleSets = content.candleSets.filter(({ symbol }) => known.has(symbol))
  if (snapshots.length + candleSets.length > 0) return { snapshots, candleSets, listings: [] }

  const refusal = new Refusal(400, 'it holds no option chain, nor candles of a symbol that has one', {
    isUnrelated: true,
  })
  throw Object.assign(refusal, candleSymbols.length > 0 && { awaitsChainOf: candleSymbols })
}

/** Writes `content` into the drafts of its `scopesOf`. Gives a row for each snapshot or set of candles that it took. */
export async function mergeContent(drafts, given, { origin } = {}) {
  const catalog = drafts.get(CATALOG)
  const content = origin === 'watched' ? await withoutPrivateData(catalog, given) : given
  await mergeCatalog(catalog, content)

  const [snapshots, candleSets] = [content.snapshots, content.candleSets].map((list) =>
    groupBy(list, ({ symbol }) => symbol),
  )
  for (const symbol of symbolsIn(content.snapshots, content.candleSets))
    await mergeSymbol(drafts.get(symbol), {
      snapshots: snapshots.get(symbol),
      candleSets: candleSets.get(symbol),
    })

  return [
    ...content.snapshots.map(({ symbol, time, oiDate, chains }) => {
      const contracts = chains.reduce((sum, chain) => sum + chain.columns.ids.length, 0)
      return { symbol, time, oiDate, series: chains.length, contracts }
    }),
    ...content.candleSets
      .filter(({ symbol }) => !snapshots.has(symbol))
      .map(({ symbol, candles }) => {
        return {
          symbol,
          time: candles.at(-1).time,
          oiDate: null,
          series: 0,
          contracts: 0,
          candles: candles.length,
        }
      }),
  ]
}
