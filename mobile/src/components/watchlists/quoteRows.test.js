import { expect, test } from 'vitest'
import { newestTime, quoteRows } from './quoteRows'

const TIME = '2026-03-10T15:00:00Z'
const quote = (symbol, fields) => ({
  symbol,
  last: 10,
  session: 'regular',
  extPrice: null,
  time: TIME,
  ...fields,
})
const rowOf = (fields) => quoteRows(['A'], [quote('A', fields)])[0]

test('rows follow the list, and a symbol without a quote says so', () => {
  const rows = quoteRows(['B', 'GONE', 'A'], [quote('A'), quote('B')], 'No data')
  expect(rows.map(({ symbol, missing }) => missing ?? symbol)).toEqual(['B', 'No data', 'A'])
})

test('the extended price shows only outside regular hours', () => {
  expect(rowOf({ extPrice: 11 }).extended).toBeNull()
  expect(rowOf({ session: 'post' }).extended).toBeNull()
  expect(rowOf({ session: 'pre', extPrice: 11 }).extended).toBe('Pre-market 11.00')
})

test('a change that rounds to nothing has no direction, and an implied price has no change', () => {
  expect(Math.abs(rowOf({ changePct: -0.0021 }).changePct)).toBe(0)
  expect(rowOf({ changePct: 1.5, priceIsImplied: true }).changePct).toBeNull()
})

test('a later quote with the same prices gives the same row', () => {
  expect(rowOf({ time: '2026-03-10T15:00:05Z', volume: 9 })).toEqual(rowOf())
})

test('a quote over a minute behind the newest carries its own time', () => {
  const quotes = [
    quote('A', { time: '2026-03-10T14:58:59Z' }),
    quote('B'),
    quote('C', { time: '2026-03-10T14:59:00Z' }),
  ]
  expect(newestTime(quotes)).toBe(TIME)
  expect(quoteRows(['A', 'B', 'C'], quotes).map((row) => row.staleTime)).toEqual([quotes[0].time, null, null])
})
