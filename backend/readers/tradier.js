// Tradier: `{ options: { option: [...] } }`, with no price of the underlying.
import { newest } from '../snapshots/dating.js'
import { absentCount, checkOptions, figure, instant, listOf, symbolIn } from './jsonFields.js'

export const tradier = {
  // Client libraries save the inner list alone.
  matches: ({ json }) => json?.options === null || json?.options?.option || json?.[0]?.bid_date !== undefined,

  read({ json }) {
    const options = Array.isArray(json) ? json : listOf(json.options?.option)
    checkOptions(json, options, 'open_interest')
    const noVolume = absentCount(options, 'volume')
    const observation = {
      symbol: symbolIn(options[0].underlying),
      time: newest(options.map((option) => Math.max(instant(option.bid_date), instant(option.ask_date)))),
      contracts: options.map((option) => ({
        contractSymbol: option.symbol ?? '',
        bid: figure(option.bid),
        ask: figure(option.ask),
        last: figure(option.last),
        volume: figure(option.volume) ?? noVolume,
        openInterest: figure(option.open_interest) ?? 0,
        iv: figure(option.greeks?.mid_iv),
      })),
      trades: options.map((option) => instant(option.trade_date)),
    }
    return { observations: [observation] }
  },
}
