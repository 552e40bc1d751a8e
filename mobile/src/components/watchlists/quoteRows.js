import { DELAYED_AFTER_MS } from '@/src/config/freshness'
import { extendedPriceOf, shownChangePct } from '@/src/utils/formatQuote'

export const newestTime = (quotes) =>
  quotes.reduce(
    (newest, { time }) => (newest && Date.parse(newest) >= Date.parse(time) ? newest : time),
    null,
  )

/**
 * What each symbol's row shows, and nothing else, so that a row whose figures stand still need not render.
 * `missing` is said of a symbol without a quote. A quote well behind the others carries its own `staleTime`.
 */
export function quoteRows(symbols, quotes, missing) {
  const quoteOf = new Map(quotes.map((quote) => [quote.symbol, quote]))
  const newest = Date.parse(newestTime(quotes))
  return symbols.map((symbol) => {
    if (!quoteOf.has(symbol)) return { symbol, missing }
    const quote = quoteOf.get(symbol)
    const { name, last, priceIsImplied, time, hasClockTime } = quote
    return {
      symbol,
      name: name === symbol ? null : name,
      last,
      changePct: shownChangePct(quote),
      priceIsImplied,
      hasClockTime,
      extended: extendedPriceOf(quote),
      staleTime: newest - Date.parse(time) > DELAYED_AFTER_MS ? time : null,
    }
  })
}
