import { describe, expect, test } from 'vitest'
import { analyzeChain } from './analyzeChain.js'
import { describeSeries } from './summary.js'
import { putCallRatio, sumKnown } from './totals.js'

const TODAY = '2026-03-10'

/** `calls` and `puts` map a strike to `[openInterest, volume, oiChange]`. */
function chainOf({ calls = {}, puts = {}, ...fields }) {
  const side = (type, rows) =>
    Object.entries(rows).map(([strike, [openInterest, volume = null, oiChange = null]]) => ({
      strike: Number(strike),
      type,
      openInterest,
      volume,
      oiChange,
    }))
  return {
    symbol: 'ACME',
    root: 'ACME',
    expiry: '2026-03-20',
    oiDate: TODAY,
    volumeDate: TODAY,
    pricedAt: `${TODAY}T18:00:00Z`,
    rate: 0,
    underlyingPrice: 100,
    previousClose: 100,
    contracts: [...side('put', puts), ...side('call', calls)],
    ...fields,
  }
}
const analyze = (spec) => analyzeChain(chainOf(spec))

test('a chain is analysed once, and only in the parts that are read', () => {
  const chain = chainOf({ calls: { 100: [5] }, puts: { 100: [5] } })
  Object.defineProperty(chain, 'rate', { get: () => expect.unreachable('Max pain needs no prices.') })
  expect(analyzeChain(chain).maxPain.strike).toBe(100)
  expect(analyzeChain(chain).maxPain).toBe(analyzeChain(chain).maxPain)
})

describe('totals', () => {
  test('add what is known, and are null for a side or figure that is not', () => {
    expect(analyze({ calls: { 90: [10, 0, -4], 100: [null, 0], 110: [7, null, 1] } }).totals).toEqual({
      callVolume: 0,
      totalCallOI: 17,
      callOIChange: -3,
      putVolume: null,
      totalPutOI: null,
      putOIChange: null,
    })
    expect([sumKnown([]), sumKnown([null, undefined]), sumKnown([null, 0])]).toEqual([null, null, 0])
  })

  test.each([
    [30, 20, 1.5],
    [0, 20, 0],
    [30, 0, null],
    [null, 20, null],
    [30, null, null],
  ])('%s puts to %s calls is a ratio of %s', (puts, calls, ratio) => {
    expect(putCallRatio(puts, calls)).toBe(ratio)
  })
})

describe('walls and busiest strikes', () => {
  test("are each side's own, and the lower of a tie", () => {
    const { walls, busiest } = analyze({
      calls: { 90: [10, 80], 100: [500, 3], 110: [500, 9] },
      puts: { 90: [900, 1], 100: [20, 2], 110: [null, 40] },
    })
    expect(walls).toEqual({ call: { strike: 100, count: 500 }, put: { strike: 90, count: 900 } })
    expect(busiest).toEqual({ call: { strike: 90, count: 80 }, put: { strike: 110, count: 40 } })
  })

  test('do not exist on a side that is empty or unknown', () => {
    expect(analyze({ calls: { 100: [0] }, puts: { 100: [null] } }).walls).toEqual({ call: null, put: null })
  })
})

describe('max pain', () => {
  const FLAT = { calls: { 90: [0], 100: [0], 110: [5] }, puts: { 90: [5], 100: [0], 110: [0] } }

  test('in a tie goes by the previous close, and by the spot only without one', () => {
    expect(analyze({ ...FLAT, previousClose: 91, underlyingPrice: 109 }).maxPain.strike).toBe(90)
    expect(analyze({ ...FLAT, previousClose: null, underlyingPrice: 109 }).maxPain.strike).toBe(110)
  })

  test.each([
    ['No open interest', { calls: { 100: [0] }, puts: { 100: [null] } }],
    ['No puts listed', { calls: { 100: [5], 110: [5] } }],
    ['No calls listed', { puts: { 100: [5] } }],
    ['No OI for the puts', { calls: { 100: [5] }, puts: { 100: [null] } }],
  ])('is missing with "%s"', (reason, spec) => {
    expect(analyze(spec)).toMatchObject({ maxPain: null, noMaxPainReason: reason, nextMaxPain: null })
  })
})

describe('why max pain moved', () => {
  // From 110 down to 90: a call at 90 pays 20 less, one at 100 pays 10 less, and a put at 110 pays 20 more.
  const MOVED = {
    calls: { 80: [5, 0, 1], 90: [400, 0, 300], 100: [900, 0, 700], 110: [5000, 0, 5000] },
    puts: { 80: [1000, 0, 0], 90: [1000, 0, null], 100: [60, 0, 50], 110: [10, 0, -200] },
  }

  test('ranks OI change times the fall in payout, and leaves out what pulled the other way or not at all', () => {
    const { from, to, causes } = analyze({ ...MOVED, previousMaxPain: 110 }).painMove
    expect([from, to]).toEqual([110, 90])
    expect(causes.map(({ contract, part }) => [contract.type, contract.strike, part])).toEqual([
      ['call', 100, 7000],
      ['call', 90, 6000],
      ['put', 110, 4000],
    ])
  })

  test('has no causes when it stayed put, and is unknown without a day before', () => {
    expect(analyze({ ...MOVED, previousMaxPain: 90 }).painMove).toEqual({ from: 90, to: 90, causes: [] })
    expect(analyze({ ...MOVED, previousMaxPain: null }).painMove).toBeNull()
  })
})

describe('the next max pain', () => {
  // Max pain leaves 100 for 110 once the puts at 110 outnumber the 200 calls at and below 100.
  const traded = (putVolume, callVolume = 0) => ({
    calls: { 90: [100, callVolume], 100: [100, 0], 110: [100, 0] },
    puts: { 90: [100, 0], 100: [100, 0], 110: [100, putVolume] },
  })

  test('takes in a quarter of the volume, and its range all of it', () => {
    expect(analyze(traded(396)).nextMaxPain).toEqual({ strike: 100, low: 90, high: 110 })
    expect(analyze(traded(404)).nextMaxPain).toEqual({ strike: 110, low: 90, high: 110 })
    expect(analyze(traded(50)).nextMaxPain).toEqual({ strike: 100, low: 100, high: 100 })
  })

  test('closes no more contracts than are open', () => {
    // Closing all 100 calls at 90 ties 100 with 110; closing 5,000 would make their payout negative.
    expect(analyze(traded(0, 5000)).nextMaxPain).toEqual({ strike: 90, low: 90, high: 110 })
    const calls = { 90: [100, 5000], 100: [500, 0], 110: [100, 0] }
    expect(analyze({ ...traded(0), calls }).nextMaxPain.high).toBe(100)
  })

  test.each([
    ['OI has taken the volume in', { ...traded(404), volumeDate: '2026-03-09' }],
    ['the series ends that day', { ...traded(404), expiry: TODAY }],
    ['the volume is unknown', { calls: { 100: [5] }, puts: { 100: [5] } }],
  ])('is not estimated when %s', (_, spec) => {
    expect(analyze(spec).nextMaxPain).toBeNull()
  })

  test('never takes the place of max pain in the expiry list', () => {
    expect(describeSeries(chainOf(traded(404)))).toMatchObject({ maxPain: 100, nextMaxPain: { strike: 110 } })
  })
})
