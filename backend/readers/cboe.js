// Cboe's delayed quotes: `{ timestamp, data: { symbol, current_price, close, options: [...] } }`.
import { QUOTE_DELAY } from '../snapshots/dating.js'
import { absentCount, checkOptions, figure, instant, symbolIn } from './jsonFields.js'
import { parseIsoMoment } from './moments.js'

// The timestamp is UTC, though it does not say so. Trade times are New York's.
const stampOf = ({ timestamp }) =>
  typeof timestamp === 'string' ? (parseIsoMoment(`${timestamp}Z`) ?? parseIsoMoment(timestamp)) : null

export const cboe = {
  matches({ json }) {
    const data = json?.data ?? json
    return (
      Array.isArray(data?.options) &&
      (data.options.length > 0 ? data.options[0]?.option : 'current_price' in data)
    )
  },

  read({ json }) {
    const data = json.data ?? json
    const { options } = data
    checkOptions(json, options, 'open_interest')
    const noVolume = absentCount(options, 'volume')
    const stamp = stampOf(json)
    const observation = {
      symbol: symbolIn(data.symbol ?? json.symbol),
      time: stamp?.time && stamp.time - QUOTE_DELAY,
      date: stamp?.date,
      contracts: options.map((option) => ({
        contractSymbol: option.option ?? '',
        bid: figure(option.bid),
        ask: figure(option.ask),
        last: figure(option.last_trade_price),
        volume: figure(option.volume) ?? noVolume,
        openInterest: figure(option.open_interest) ?? 0,
        iv: figure(option.iv),
      })),
      trades: options.map((option) => instant(option.last_trade_time)),
      // Overnight, prev_day_close is rolled forward to equal the close, so the change is the one to trust.
      underlying: {
        last: figure(data.current_price),
        close: figure(data.close),
        change: figure(data.price_change),
        volume: figure(data.volume),
      },
    }
    return { observations: [observation] }
  },
}
