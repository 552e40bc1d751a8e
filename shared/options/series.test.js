import { expect, test } from 'vitest'
import { formatContractSymbol, parseContractSymbol } from './contractSymbol.js'
import {
  compareSeries,
  daysToExpiry,
  defaultSeriesOn,
  expiryTag,
  isExpired,
  seriesKey,
  yearsToExpiry,
} from './series.js'

const at = Date.parse
const series = (key) => ({ root: key.split(' ')[0], expiry: key.split(' ')[1] })

test.each([
  ['BABA2251017C00145000', { root: 'BABA2', expiry: '2025-10-17', type: 'call', strike: 145 }],
  ['SPXW230825P04352500', { root: 'SPXW', expiry: '2023-08-25', type: 'put', strike: 4352.5 }],
  ['F260116P00004670', { root: 'F', expiry: '2026-01-16', type: 'put', strike: 4.67 }],
])('reads and writes %s', (symbol, contract) => {
  expect(parseContractSymbol(symbol)).toEqual(contract)
  expect(formatContractSymbol(contract)).toBe(symbol)
})

test("reads the OCC's padded form, and refuses what is no contract", () => {
  expect(parseContractSymbol('aapl  250613c00110000').root).toBe('AAPL')
  expect(
    ['AAPL', 'AAPL250230C00110000', 'AAPL250613X00110000', 'AAPL250613C00000000'].map(parseContractSymbol),
  ).toEqual([null, null, null, null])
})

test('at noon on a third Friday SPXW has four hours left and SPX has expired', () => {
  const noon = at('2023-09-15T16:00Z')
  expect(yearsToExpiry(series('SPXW 2023-09-15'), noon) * 365 * 24).toBeCloseTo(4, 10)
  expect(['SPX 2023-09-15', 'SPXW 2023-09-15'].map((key) => isExpired(series(key), noon))).toEqual([
    true,
    false,
  ])
})

test("days to expiry count from New York's date", () => {
  expect(daysToExpiry(series('MOD 2026-07-31'), at('2026-07-28T01:30Z'))).toBe(4)
})

test.each([
  ['SPXW 2025-03-10', '0DTE'],
  ['SPXW 2025-03-14', 'weekly'],
  ['SPX 2025-03-21', 'monthly'],
  ['SPXW 2025-03-31', 'quarterly'],
  ['SPXW 2025-04-30', 'weekly'],
  ['AAPL 2025-04-17', 'monthly'],
  ['VIX 2025-04-16', 'monthly'],
  ['VIXW 2025-03-21', 'weekly'],
  ['SPXW 2026-03-10', 'weekly'],
  ['SPX 2026-03-20', 'LEAPS'],
])('on 10 March 2025, %s is tagged %s', (key, tag) => {
  expect(expiryTag(series(key), at('2025-03-10T15:00Z'))).toBe(tag)
})

test('series sort by settlement, and a bare date means the standard PM one', () => {
  const keys = ['SPXW 2023-09-14', 'SPX 2023-09-15', 'SPXW 2023-09-15']
  const list = keys.map(series)
  expect([...list].reverse().sort(compareSeries).map(seriesKey)).toEqual(keys)
  expect(defaultSeriesOn(list, '2023-09-15').root).toBe('SPXW')
  expect(defaultSeriesOn(['AMD1 2024-01-19', 'AMD 2024-01-19'].map(series), '2024-01-19').root).toBe('AMD')
  expect(defaultSeriesOn(list, '2023-09-18')).toBeNull()
})
