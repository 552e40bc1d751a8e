import { describe, expect, test } from 'vitest'
import { abnormalityOf, nearestThirtyDaysFirst, scanSeries, selectHits, topIvHit } from './scans.js'

const CHAIN = { symbol: 'ACME', root: 'ACME', expiry: '2026-03-20', time: '2026-03-10T15:00:00.000Z' }
const CONTRACT = {
  contractSymbol: 'ACME260320C00100000',
  type: 'call',
  strike: 100,
  last: 1,
  volume: 0,
  openInterest: 0,
}

function scan(kind, figures, record) {
  const { totalVolume, ...baseline } =
    record === null
      ? { days: 0, totalVolume: 0, previousOpenInterest: null }
      : { days: 20, totalVolume: 0, previousOpenInterest: 0, ...record }
  const contracts = [{ ...CONTRACT, ...baseline, ...figures }]
  return scanSeries({ ...CHAIN, contracts, totalVolumeOf: () => totalVolume })[kind]
}

describe('unusual volume', () => {
  test.each([
    ['499 contracts', 499, { totalVolume: 200 }, undefined],
    ['500 contracts', 500, { totalVolume: 200 }, 50],
    ['1.99×', 1990, { totalVolume: 20_000 }, undefined],
    ['2×', 2000, { totalVolume: 20_000 }, 2],
    ['just under 2×, where a rounded average would pass', 500, { totalVolume: 5001 }, undefined],
    ['3× of an average of 333⅓', 1000, { days: 6, totalVolume: 2000 }, 3],
    ['an average under 1, floored at 1', 600, { totalVolume: 3 }, 600],
    ['a contract that never traded', 600, { totalVolume: 0 }, 600],
    ['5 days on record', 1000, { days: 5, totalVolume: 500 }, 10],
  ])('%s', (_, volume, record, multiplier) => {
    expect(scan('unusualVolume', { volume }, record).hits[0]?.multiplier).toBe(multiplier)
  })

  test.each([{ days: 4, totalVolume: 4 }, null])('history of %j is short', (record) => {
    expect(scan('unusualVolume', { volume: 9000 }, record)).toEqual({ hits: [], scanned: 1, shortHistory: 1 })
  })

  test('a hit carries its contract, volume detail and abnormality', () => {
    expect(scan('unusualVolume', { volume: 700, last: 2.5 }, { totalVolume: 2010 }).hits).toEqual([
      {
        ...CHAIN,
        ...CONTRACT,
        kind: 'unusualVolume',
        volume: 700,
        last: 2.5,
        avgVolume: 101,
        exactAvgVolume: 100.5,
        multiplier: 700 / 100.5,
        abnormality: 5,
        premium: 175_000,
        ivNow: null,
        ivChange: null,
        ivChangePct: null,
      },
    ])
  })
})

describe('unusual OI', () => {
  test.each([
    ['a rise of 499', 599, 100, undefined],
    ['a rise of 500', 600, 100, 6],
    ['1.99×', 1990, 1000, undefined],
    ['2×', 2000, 1000, 2],
    ['none the day before, floored at 1', 500, 0, 500],
    ['a fall', 100, 5000, undefined],
  ])('%s', (_, openInterest, previousOpenInterest, multiplier) => {
    const { hits } = scan('unusualOI', { openInterest }, { days: 1, previousOpenInterest })
    expect(hits[0]?.multiplier).toBe(multiplier)
  })

  test('without the previous trading day, history is short', () => {
    const result = scan('unusualOI', { openInterest: 9000 }, { previousOpenInterest: null })
    expect(result).toEqual({ hits: [], scanned: 1, shortHistory: 1 })
  })
})

describe('big money', () => {
  test.each([
    [999_999, 0.01, undefined],
    [1_000_000, 0.01, 1_000_000],
    [1001, 9.99, undefined],
    [1000, 10, 1_000_000],
    // A file's single-precision 0.08.
    [125_000, 0.0799999982, 1_000_000],
    [1_000_000, null, undefined],
  ])('%i contracts at %s', (volume, last, premium) => {
    expect(scan('bigMoney', { volume, last }).hits[0]?.premium).toBe(premium)
  })

  test('needs no history', () => {
    expect(scan('bigMoney', { volume: 5000, last: 4 }, null)).toMatchObject({
      hits: [{ premium: 2_000_000, multiplier: null, avgVolume: null, abnormality: null }],
      shortHistory: 0,
    })
  })
})

test('abnormality is the highest level reached', () => {
  const multipliers = [null, 1.99, 2, 2.99, 3, 4.99, 5, 9.99, 10, 400]
  expect(multipliers.map(abnormalityOf)).toEqual([null, null, 2, 2, 3, 3, 5, 5, 10, 10])
})

describe('top IV', () => {
  const row = (symbol, ivNow, ivBefore, ivType = 'both') =>
    topIvHit({ ...CHAIN, symbol }, CONTRACT, { ivType, ivNow, ivBefore })
  const rows = [
    row('NEW', 0.9, null),
    row('UP', 0.33, 0.3),
    row('DOWN', 0.4, 0.5),
    row('FLAT', 0.2, 0.2),
    row('PUTS', 0.6, 0.3, 'put'),
  ]
  const symbols = (filters) => selectHits(rows, { kind: 'topIV', ...filters }).map(({ symbol }) => symbol)

  test('the change is against the previous close', () => {
    expect(rows[1]).toMatchObject({ ivChange: expect.closeTo(0.03), ivChangePct: expect.closeTo(10) })
    expect(rows[0]).toMatchObject({ ivNow: 0.9, ivChange: null, ivChangePct: null })
  })

  test.each([
    [{}, ['DOWN', 'UP', 'FLAT', 'NEW']],
    [{ order: 'asc' }, ['FLAT', 'UP', 'DOWN', 'NEW']],
    [{ sort: 'ivChangePct' }, ['UP', 'FLAT', 'DOWN', 'NEW']],
    [{ sort: 'ivNow' }, ['NEW', 'DOWN', 'UP', 'FLAT']],
    [{ sort: 'symbol' }, ['DOWN', 'FLAT', 'NEW', 'UP']],
    [{ direction: 'up' }, ['UP']],
    [{ direction: 'down' }, ['DOWN']],
    [{ ivType: 'put' }, ['PUTS']],
    [{ type: 'put' }, ['PUTS']],
  ])('%j lists %j', (filters, expected) => expect(symbols(filters)).toEqual(expected))

  test('its contract comes from the standard series nearest 30 days', () => {
    const listed = [
      { root: 'ACME', expiry: '2026-03-20' },
      { root: 'ACME1', expiry: '2026-04-09' },
      { root: 'ACME', expiry: '2026-04-17' },
    ]
    expect(nearestThirtyDaysFirst(listed, Date.parse(CHAIN.time))).toEqual([listed[2], listed[0]])
  })
})

test('puts at 5× keeps only puts that reach 5×, the largest first', () => {
  const hits = [
    { contractSymbol: 'A', type: 'put', multiplier: 4.99 },
    { contractSymbol: 'B', type: 'put', multiplier: 5 },
    { contractSymbol: 'C', type: 'call', multiplier: 50 },
    { contractSymbol: 'D', type: 'put', multiplier: 12 },
  ]
  expect(selectHits(hits, { kind: 'unusualVolume', type: 'put', minMultiplier: 5 })).toEqual([
    hits[3],
    hits[1],
  ])
})
