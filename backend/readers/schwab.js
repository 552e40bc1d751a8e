// Schwab, and TD Ameritrade before it: `callExpDateMap` and `putExpDateMap`, by expiry and then by strike.
import { MINUTE } from '../../shared/market/dates.js'
import { newest } from '../snapshots/dating.js'
import { checkOptions, figure, instant, symbolIn } from './jsonFields.js'

const MISSING = -999

function number(value) {
  const given = figure(value)
  return given === MISSING ? null : given
}
const fraction = (percent) => (typeof percent === 'number' ? Math.round(percent * 1e4) / 1e6 : percent)

// Plain loops: flatMap and flat take a fifth of the time on an index's chain.
function optionsIn(maps) {
  const options = []
  for (const map of maps)
    for (const byStrike of Object.values(map ?? {}))
      for (const listed of Object.values(byStrike ?? {}))
        for (const option of Array.isArray(listed) ? listed : [listed]) options.push(option)
  return options
}

export const schwab = {
  matches: ({ json }) => json?.callExpDateMap || json?.putExpDateMap,

  read({ json }, { fetchedAt }) {
    const options = optionsIn([json.callExpDateMap, json.putExpDateMap])
    checkOptions(json, options, 'openInterest')
    const time = newest(options.map((option) => instant(option.quoteTimeInLong)))
    const quote = json.underlying ?? {}
    const observation = {
      symbol: symbolIn(json.symbol),
      time,
      contracts: options.map((option) => ({
        contractSymbol: option.symbol ?? '',
        bid: number(option.bid ?? option.bidPrice),
        ask: number(option.ask ?? option.askPrice),
        last: number(option.last ?? option.lastPrice),
        volume: number(option.totalVolume),
        openInterest: number(option.openInterest),
        iv: fraction(number(option.volatility)),
      })),
      trades: options.map((option) => instant(option.tradeTimeInLong)),
      underlying: {
        name: quote.description,
        last: number(json.underlyingPrice),
        // Option quotes stop at the close and the stock does not, so a reply from the last minute may be the evening's.
        time: instant(quote.quoteTime) ?? fetchedAt ?? (time && time + MINUTE),
        // In the evening the close is rolled forward, and the change reads 0.
        previousClose: number(quote.change) ? number(quote.close) : null,
        volume: number(quote.totalVolume),
      },
    }
    return { observations: [observation] }
  },
}
