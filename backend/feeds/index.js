// The interface of both feeds. Every call but `now` is async, and takes symbols in their one spelling. An unknown
// symbol gives null or an empty list. A series is `{ root, expiry }`. docs/api.md has the records' fields.
//
//   source                     'simulated' or 'real'
//   now(), ready(), close()    the feed's clock in ms; whether its files are read
//   directory()                [{ symbol, name, type, sector, marketValue }]
//   ownerOf({ root })          the symbol that a root's options are on
//   optionSymbols()            the symbols that have chains
//   version(symbol)            a cheap string that changes whenever anything about the symbol does: the cache key
//   quotes(symbols)            Quotes, without the unknown symbols
//   days(symbol)               the days of open interest on record, oldest first
//   listing(symbol, date?)     the stamps and `series`: those live now or on that day, in order of settlement
//   chain(symbol, series, date?)   a Chain
//   candles(symbol, interval)  oldest first, as are the histories below
//   dailyStats(symbol, wanted) each series' max pain and open interest, by day
//   expired(symbol), estimateRecord(symbol), contractDays(contractSymbol)   as their routes give them
//   contractHistory(contractSymbol, sinceMs, wanted)   [{ time, bid, ask, last, volume }]: by day, then by minute.
//                              `wanted` is the last `days`, or the first price `above` or `below` and the newest.
//   ivHistory(symbol, sinceMs) { points: [{ time, call, put, both }], previousClose }, ending with the newest
//   scanSheets(symbol, seriesList, scan)   `scan(sheet)` of each that was priced on the newest day; see shared/options/scans.js
//
// The real feed also has:
//
//   take({ bytes, origin, name, symbol, asOf, fetchedAt })   stores a file, poll or push; gives `{ imported }`
//   checkRoom()                refuses with a 429 while too much waits to be stored
//   holdings(), receipts()     what it holds, and what became of recent files
//   backfillMark(symbol)       changes whenever prices arrive for a time already passed
//   forget(symbol, date?)
//
// `wanted` and the `sinceMs` of `ivHistory` only let a feed save work, so it may give more. The directory and each
// chain stay the same object until they change: callers cache by that, and never alter them.

/** Opens the feed that `source` names. */
export async function openFeed({ source, seed, startAt, ...options }) {
  if (source === 'real') {
    const { openRealFeed } = await import('./real/index.js')
    return openRealFeed(options)
  }
  const { createSimulatedFeed } = await import('./simulated/index.js')
  const shift = startAt === undefined ? 0 : startAt - Date.now()
  return createSimulatedFeed({ seed, rate: options.fileOptions.rate, clock: () => Date.now() + shift })
}
