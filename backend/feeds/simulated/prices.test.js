import { describe, expect, test } from 'vitest'
import { INTERVALS, resampleCandles } from '../../../shared/index.js'
import { createTestClock } from '../../testing/app.js'
import { feedAt } from '../../testing/simulated.js'
import { createSimulatedFeed } from './index.js'

const NOON = '2026-07-15T16:02:20Z'
const quoteAt = async (time, symbol = 'AAPL') => (await feedAt(time).quotes([symbol]))[0]

test('about 100 symbols cover every sector, and some have no options', async () => {
  const feed = feedAt(NOON)
  const directory = await feed.directory()
  expect(directory.length).toBeGreaterThanOrEqual(100)
  expect(new Set(directory.map(({ sector }) => sector)).size).toBe(11 + ['ETF', 'Index'].length)
  expect(directory.filter(({ type }) => type === 'index').map(({ symbol }) => symbol)).toEqual([
    'SPX',
    'NDX',
    'RUT',
    'VIX',
  ])
  expect(await feed.optionSymbols()).not.toContain('NVR')
  expect(await feed.listing('NVR')).toBeNull()
  expect(await feed.quotes(['NVR', 'NOPE'])).toMatchObject([{ symbol: 'NVR' }])
  expect([await feed.version('NOPE'), await feed.candles('NOPE', '1D')]).toEqual([null, []])
})

describe('quotes', () => {
  test.each([
    ['2026-07-15T12:00:00Z', 'pre'],
    ['2026-07-15T13:30:00Z', 'regular'],
    ['2026-07-15T20:00:00Z', 'post'],
    ['2026-07-19T16:00:00Z', 'post'],
    ['2026-11-27T18:30:00Z', 'post'],
  ])('at %s the session is %s, and the price ticks', async (time, session) => {
    const clock = createTestClock(time)
    const feed = createSimulatedFeed({ clock })
    const quotes = []
    for (let tick = 0; tick < 12; tick++, clock.advance(5000)) quotes.push(...(await feed.quotes(['AAPL'])))
    const regular = session === 'regular'
    expect(quotes[0]).toMatchObject({ session, extPrice: regular ? null : expect.any(Number) })
    expect(new Set(quotes.map(({ last, extPrice }) => extPrice ?? last)).size).toBeGreaterThan(2)
    expect(new Set(quotes.map(({ last }) => last)).size > 1).toBe(regular)
  })

  test("the change is against the last session's close", async () => {
    const [friday, monday] = [await quoteAt('2026-07-17T22:00:00Z'), await quoteAt('2026-07-20T15:00:00Z')]
    expect(monday.previousClose).toBe(friday.last)
    expect(monday.change).toBeCloseTo(monday.last - friday.last, 8)
    expect(monday.changePct).toBeCloseTo((monday.last / friday.last - 1) * 100, 1)
  })

  test('the night joins the close to the next open without a jump', async () => {
    const [before, open] = [await quoteAt('2026-07-20T13:29:55Z'), await quoteAt('2026-07-20T13:30:00Z')]
    expect(Math.abs(before.extPrice / open.last - 1)).toBeLessThan(0.001)
  })
})

describe.each(['AAPL', 'VIX', 'F'])('%s candles', (symbol) => {
  test.each([NOON, '2026-07-13T13:30:00Z', '2026-11-28T12:00:00Z'])(
    'agree with the quote and each other at %s',
    async (time) => {
      const feed = feedAt(time)
      const [quote] = await feed.quotes([symbol])
      let shorter = null
      for (const interval of INTERVALS) {
        const candles = await feed.candles(symbol, interval)
        expect(candles.length).toBeGreaterThanOrEqual(300)
        expect(candles.at(-1).close).toBe(quote.last)
        const isSound = ({ time: start, open, high, low, close, volume }, index) =>
          low > 0 &&
          low <= Math.min(open, close) &&
          high >= Math.max(open, close) &&
          volume >= 0 &&
          !(start <= candles[index - 1]?.time)
        expect(candles.every(isSound)).toBe(true)
        if (shorter) {
          const rebuilt = resampleCandles(shorter, interval).slice(1)
          expect(candles.slice(-rebuilt.length)).toEqual(rebuilt)
        }
        if (interval === '1D')
          expect([candles.at(-1).volume, candles.at(-2).close]).toEqual([quote.volume, quote.previousClose])
        shorter = candles
      }
    },
  )
})

test('funds track their index, VIX mirrors SPX, and prices move about as their IV implies', async () => {
  const feed = feedAt(NOON)
  async function returnsOf(symbol) {
    const closes = (await feed.candles(symbol, '1D')).map(({ close }) => Math.log(close))
    return closes.slice(1).map((close, index) => close - closes[index])
  }
  const dot = (a, b) => a.reduce((sum, value, index) => sum + value * b[index], 0)
  const correlation = (a, b) => dot(a, b) / Math.sqrt(dot(a, a) * dot(b, b))
  const [spx, spy, vix, tsla] = await Promise.all(['SPX', 'SPY', 'VIX', 'TSLA'].map(returnsOf))
  expect(correlation(spx, spy)).toBeGreaterThan(0.999)
  expect(correlation(spx, vix)).toBeLessThan(-0.7)
  expect(Math.sqrt((dot(tsla, tsla) / tsla.length) * 252)).toBeCloseTo(0.49, 1)
})
