import { once } from 'node:events'
import { createServer } from 'node:http'

export const EXPIRY = '2035-01-19'

/** A chain of three strikes as CSV, with max pain 100. Leave out `symbol` or `time` for a file that omits it. */
export function chainCsv({ symbol, time, mid = 1.5, expiry = EXPIRY }) {
  const row = (...cells) => cells.filter((cell) => cell !== undefined).join()
  const prices = [mid - 0.05, mid + 0.05].map((price) => price.toFixed(2))
  return [
    row(
      symbol && 'Underlying',
      time && 'Quote Date',
      'Expiration,Strike,Type,Bid,Ask,Volume,Open Interest,Underlying Price',
    ),
    ...[95, 100, 105].flatMap((strike) =>
      ['call', 'put'].map((type) =>
        row(symbol, time, expiry, strike, type, ...prices, 10, strike === 100 ? 900 : 100, 100),
      ),
    ),
  ].join('\n')
}

/**
 * A vendor on loopback. It answers with `source.answer(res, request)`, which a test may replace, and notes each
 * request as `{ symbol, url, headers, at }`. The symbol is the last part of the path.
 */
export async function startStandInSource(answer) {
  const source = { answer, requests: [] }
  const server = createServer((req, res) => {
    const url = new URL(req.url, source.url)
    const request = { symbol: url.pathname.split('/').at(-1), url, headers: req.headers, at: Date.now() }
    source.requests.push(request)
    source.answer(res, request)
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  return Object.assign(source, {
    url: `http://127.0.0.1:${server.address().port}`,
    stop: () => server.close().closeAllConnections(),
  })
}
