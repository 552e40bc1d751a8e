// Alpha Vantage: `{ endpoint, message, data: [...] }`. Every value is text, and the time is a bare date.
import { groupBy } from '../../shared/groupBy.js'
import { newYorkDate } from '../../shared/market/newYork.js'
import { checkNoComplaint } from './document.js'
import { absentCount, checkOptions, figure, instant, symbolIn } from './jsonFields.js'

function readDay([date, options]) {
  const noVolume = absentCount(options, 'volume')
  const midnight = instant(date)
  return {
    symbol: symbolIn(options[0].symbol),
    date: midnight && newYorkDate(midnight),
    contracts: options.map((option) => ({
      contractSymbol: option.contractID ?? '',
      bid: figure(option.bid),
      ask: figure(option.ask),
      last: figure(option.last),
      volume: figure(option.volume) ?? noVolume,
      openInterest: figure(option.open_interest) ?? 0,
      iv: figure(option.implied_volatility),
    })),
  }
}

export const alphaVantage = {
  matches: ({ json }) =>
    typeof json?.endpoint === 'string' && json.endpoint.endsWith(' Options') && Array.isArray(json.data),

  read({ json }) {
    // Without a paid plan the reply has made-up contracts, and only its message says so.
    checkNoComplaint(json)
    checkOptions(json, json.data, 'open_interest')
    return { observations: [...groupBy(json.data, ({ date }) => date)].map(readDay) }
  },
}
