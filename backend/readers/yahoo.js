// Yahoo: `{ optionChain: { result: [{ quote, options: [{ calls, puts }] }] } }`, one expiry a reply.
import { newest, QUOTE_DELAY } from '../snapshots/dating.js'
import { roundPrice } from '../snapshots/snapshot.js'
import { checkOptions, figure, instant, listOf, symbolIn } from './jsonFields.js'

// With formatted=true, each value comes as { raw, fmt }.
const number = (value) => figure(value?.raw ?? value)
const time = (value) => instant(value?.raw ?? value)

const optionsOf = (expiry) => [
  ...listOf(expiry?.calls),
  ...listOf(expiry?.puts),
  ...listOf(expiry?.straddles).flatMap((pair) => [pair?.call, pair?.put].filter(Boolean)),
]

function readResult(json, result) {
  const options = listOf(result?.options).flatMap(optionsOf)
  checkOptions(json, options)
  const quote = result.quote ?? {}
  const [pre, regular, post] = [quote.preMarketTime, quote.regularMarketTime, quote.postMarketTime].map(time)
  const stamp = newest([pre, regular, post])
  const [close, change] = [quote.regularMarketPrice, quote.regularMarketChange].map(number)
  return {
    symbol: symbolIn(result.underlyingSymbol ?? quote.symbol),
    time: stamp && stamp - QUOTE_DELAY,
    contracts: options.map((option) => ({
      contractSymbol: option.contractSymbol ?? '',
      bid: number(option.bid),
      ask: number(option.ask),
      last: number(option.lastPrice),
      volume: number(option.volume) ?? 0,
      openInterest: number(option.openInterest) ?? 0,
      iv: number(option.impliedVolatility),
    })),
    trades: options.map((option) => time(option.lastTradeDate)),
    underlying: {
      name: quote.longName ?? quote.shortName,
      last: stamp === regular ? null : number(stamp === pre ? quote.preMarketPrice : quote.postMarketPrice),
      time: stamp,
      close,
      previousClose: [close, change].every(Number.isFinite)
        ? roundPrice(close - change)
        : number(quote.regularMarketPreviousClose),
      volume: number(quote.regularMarketVolume),
    },
  }
}

export const yahoo = {
  matches: ({ json }) => json?.optionChain?.result !== undefined,
  read: ({ json }) => ({ observations: [readResult(json, listOf(json.optionChain.result)[0])] }),
}
