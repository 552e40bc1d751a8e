import { describe, expect, test } from 'vitest'
import {
  describeSeries,
  expiryTag,
  midPrice,
  pairByStrike,
  parityAt,
  parseContractSymbol,
  pricingInputs,
  seriesTotals,
  valueContract,
} from '../../../shared/index.js'
import { createTestClock } from '../../testing/app.js'
import { chainsOf, feedAt } from '../../testing/simulated.js'
import { createSimulatedFeed } from './index.js'

const NOON = '2026-07-15T16:00:00Z'
const AUGUST = { root: 'AAPL', expiry: '2026-08-21' }
const rootsOn = async (feed, symbol, date) =>
  (await feed.listing(symbol)).series.filter(({ expiry }) => expiry === date).map(({ root }) => root)

test('two servers agree whatever each has seen before, and another seed differs', async () => {
  const clock = createTestClock('2026-07-10T14:00:00Z')
  const veteran = createSimulatedFeed({ seed: 7, clock })
  await chainsOf(veteran, 'AAPL')
  clock.set('2026-07-15T16:00:04Z')
  const chain = await veteran.chain('AAPL', AUGUST)
  expect(await veteran.chain('AAPL', AUGUST)).toBe(chain)
  expect(await feedAt(NOON, 7).chain('AAPL', AUGUST)).toEqual(chain)
  expect((await feedAt(NOON, 8).chain('AAPL', AUGUST)).underlyingPrice).not.toBe(chain.underlyingPrice)
})

describe('expiries', () => {
  test('SPX has about 20,000 contracts, from 0DTE to LEAPS', async () => {
    const chains = await chainsOf(feedAt(NOON), 'SPX')
    const count = chains.reduce((sum, { contracts }) => sum + contracts.length, 0)
    expect(count).toBeGreaterThan(17_000)
    expect(count).toBeLessThan(25_000)
    const tags = new Set(chains.map((chain) => expiryTag(chain, Date.parse(NOON))))
    expect(tags).toEqual(new Set(['0DTE', 'weekly', 'monthly', 'quarterly', 'LEAPS']))
  })

  test('on a third Friday SPX settles at the open and SPXW at the close', async () => {
    const at = (time) => rootsOn(feedAt(`2026-07-17T${time}Z`), 'SPX', '2026-07-17')
    expect([await at('13:29:55'), await at('16:00:00'), await at('20:00:00')]).toEqual([
      ['SPX', 'SPXW'],
      ['SPXW'],
      [],
    ])
    // It stays as it settled for the rest of that day, for the scanners.
    const settled = (time) => feedAt(time).chain('SPX', { root: 'SPX', expiry: '2026-07-17' })
    expect((await settled('2026-07-17T16:00:00Z')).time).toBe('2026-07-17T13:30:00.000Z')
    expect(await settled('2026-07-20T16:00:00Z')).toBeNull()
  })

  test('Good Friday moves an expiry to the day before, and VIX with it', async () => {
    const feed = feedAt('2025-03-10T16:00:00Z')
    expect([await rootsOn(feed, 'BRK.B', '2025-04-17'), await rootsOn(feed, 'BRK.B', '2025-04-18')]).toEqual([
      ['BRKB'],
      [],
    ])
    expect((await feed.listing('VIX')).series.slice(0, 3)).toEqual([
      { root: 'VIXW', expiry: '2025-03-12' },
      { root: 'VIX', expiry: '2025-03-18' },
      { root: 'VIXW', expiry: '2025-03-26' },
    ])
  })
})

test.each([NOON, '2026-07-17T19:59:55Z', '2031-03-02T08:00:00Z'])(
  'every chain is sound at %s',
  async (time) => {
    const feed = feedAt(time)
    const faults = []
    for (const symbol of await feed.optionSymbols()) {
      for (const chain of await chainsOf(feed, symbol)) {
        const rows = pairByStrike(chain.contracts)
        const inputs = pricingInputs(chain, rows)
        const check = (holds, what) => holds || faults.push(`${chain.root} ${chain.expiry}: ${what}`)
        check(describeSeries(chain).maxPain !== null, 'no max pain')
        check(
          rows[0].strike < chain.underlyingPrice && chain.underlyingPrice < rows.at(-1).strike,
          'spot off the ladder',
        )
        rows.forEach((row, index) => {
          const lower = rows[index - 1] ?? row
          check(
            chain.contracts[2 * index] === row.call && chain.contracts[2 * index + 1] === row.put,
            'order',
          )
          check(row.call.bid <= lower.call.ask && lower.put.bid <= row.put.ask, `arbitrage at ${row.strike}`)
          check(!parityAt(row, inputs)?.beyondSpread, `parity at ${row.strike}`)
        })
        for (const { bid, ask, last, volume, openInterest, iv, contractSymbol } of chain.contracts) {
          check(bid >= 0 && ask >= bid && ask > 0 && iv > 0 && (last === null || last > 0), contractSymbol)
          check(
            [volume, openInterest].every((count) => Number.isInteger(count) && count >= 0),
            contractSymbol,
          )
        }
      }
    }
    expect(faults.slice(0, 10), `${faults.length} faults`).toEqual([])
  },
)

test('a chain has skew, zero bids, tight and wide spreads, and open interest heaped on round strikes', async () => {
  const feed = feedAt(NOON)
  const chain = await feed.chain('SPY', { root: 'SPY', expiry: '2026-07-17' })
  const rows = pairByStrike(chain.contracts)
  const inputs = pricingInputs(chain, rows)
  const near = (share) => rows.find(({ strike }) => strike >= share * chain.underlyingPrice)
  const [low, middle] = [near(0.98).put, near(1).put].map((put) => valueContract(put, inputs).iv)
  expect(low).toBeGreaterThan(middle + 0.02)
  expect(middle).toBeCloseTo(near(1).put.iv, 2)
  expect(midPrice(rows.at(-1).call)).toBeNull()
  expect(near(1.01).call.ask - near(1.01).call.bid).toBeLessThan(0.025)
  expect(rows[0].call.ask - rows[0].call.bid).toBeGreaterThan(0.5)
  expect(parseContractSymbol(near(1).put.contractSymbol)).toEqual({
    root: 'SPY',
    expiry: '2026-07-17',
    type: 'put',
    strike: near(1).strike,
  })

  const central = chain.contracts.filter(({ strike }) => Math.abs(strike / chain.underlyingPrice - 1) < 0.05)
  const meanHeld = (list) => list.reduce((sum, { openInterest }) => sum + openInterest, 0) / list.length
  const onRound = central.filter(({ strike }) => strike % 10 === 0)
  expect(meanHeld(onRound)).toBeGreaterThan(2 * meanHeld(central.filter(({ strike }) => strike % 5 !== 0)))
})

test('through a day volume only grows, while open interest and max pain stand still', async () => {
  const chains = await Promise.all(
    ['04:00', '13:00', '16:00', '20:00'].map((time) =>
      feedAt(`2026-07-15T${time}:00Z`).chain('AAPL', AUGUST),
    ),
  )
  chains.slice(1).forEach((chain, index) => {
    const earlier = chains[index]
    expect(chain.contracts.every(({ volume }, place) => volume >= earlier.contracts[place].volume)).toBe(true)
    expect(seriesTotals(chain.contracts).callVolume).toBeGreaterThan(
      seriesTotals(earlier.contracts).callVolume,
    )
    expect(chain.contracts.map(({ openInterest }) => openInterest)).toEqual(
      earlier.contracts.map(({ openInterest }) => openInterest),
    )
    expect(describeSeries(chain).maxPain).toBe(describeSeries(earlier).maxPain)
  })
})

test("on a Sunday it is priced now, with Friday's open interest", async () => {
  const time = '2026-07-19T16:00:00.000Z'
  expect(await feedAt(time).chain('AAPL', AUGUST)).toMatchObject({
    time,
    pricedAt: time,
    oiDate: '2026-07-17',
  })
})
