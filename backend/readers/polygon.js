// Polygon's chain snapshot: `{ results: [{ details, day, last_quote, underlying_asset }], next_url }`.
import { newest } from '../snapshots/dating.js'
import { absentCount, checkOptions, figure, instant, listOf, symbolIn } from './jsonFields.js'

// Client libraries save the inner list alone.
const optionsOf = (json) => (Array.isArray(json) ? json : listOf(json?.results))

function underlyingOf(options) {
  // An index has a value where a stock has a price.
  const priceOf = (asset) => figure(asset?.price ?? asset?.value)
  const asset = options.findLast((option) => priceOf(option.underlying_asset))?.underlying_asset
  return { last: priceOf(asset), time: instant(asset?.last_updated) }
}

export const polygon = {
  matches({ json }) {
    const [first] = optionsOf(json)
    return first ? first.details?.ticker : json?.request_id && ['OK', 'DELAYED'].includes(json.status)
  },
  nextUrl: ({ json }) => (typeof json.next_url === 'string' ? json.next_url : undefined),
  join: (pages) => ({ json: pages.flatMap(({ json }) => optionsOf(json)) }),

  read({ json }) {
    const options = optionsOf(json)
    checkOptions(json, options, 'open_interest')
    const noVolume = absentCount(options, 'day')
    const observation = {
      symbol: symbolIn(options[0].underlying_asset?.ticker),
      time: newest(options.map((option) => instant(option.last_quote?.last_updated))),
      contracts: options.map((option) => ({
        contractSymbol: option.details?.ticker ?? '',
        bid: figure(option.last_quote?.bid),
        ask: figure(option.last_quote?.ask),
        last: figure(option.last_trade?.price ?? option.day?.close),
        volume: figure(option.day?.volume) ?? noVolume,
        openInterest: figure(option.open_interest) ?? 0,
        iv: figure(option.implied_volatility),
      })),
      // `day` is that of the last trade, however long ago. The time in `last_trade` can lie after the quotes.
      trades: options.map((option) => instant(option.day?.last_updated)),
      underlying: underlyingOf(options),
    }
    return { observations: [observation] }
  },
}
