import { expect, test } from 'vitest'
import { resampleCandles } from './candles.js'

const bar = (time, open, high, low, close, volume = 1) => ({
  time: new Date(time).toISOString(),
  open,
  high,
  low,
  close,
  volume,
})
const flat = (time, price = 10) => bar(time, price, price, price, price)
const startsOf = (times, interval) =>
  resampleCandles(
    times.map((time) => flat(time)),
    interval,
  ).map(({ time }) => time.slice(0, 16))

test('a longer bar takes the first open, the extremes, the last close and the sum of volume', () => {
  const minutes = [
    bar('2026-07-15T13:30Z', 10, 12, 9, 11, 100),
    bar('2026-07-15T13:31Z', 11, 15, 11, 14, 20),
    bar('2026-07-15T13:34Z', 14, 14, 8, 13, 3),
    bar('2026-07-15T13:35Z', 13, 13, 13, 13, 7),
  ]
  const before = structuredClone(minutes)
  expect(resampleCandles(minutes, '5m')).toEqual([bar('2026-07-15T13:30Z', 10, 15, 8, 13, 123), minutes[3]])
  expect(minutes).toEqual(before)
  expect(resampleCandles([], '1W')).toEqual([])
})

test('hours count from the open, in summer and winter, and never straddle the open or the close', () => {
  const summer = ['13:29', '13:30', '14:29', '14:30', '19:59', '20:00'].map((time) => `2026-07-15T${time}Z`)
  expect(startsOf(summer, '1h').map((time) => time.slice(11))).toEqual([
    '13:00',
    '13:30',
    '14:30',
    '19:30',
    '20:00',
  ])
  expect(startsOf(['2026-01-15T15:10Z'], '1h')).toEqual(['2026-01-15T14:30'])
})

test('a half-day closes at 13:00', () => {
  expect(startsOf(['2026-11-27T17:59Z', '2026-11-27T18:05Z'], '1h')).toEqual([
    '2026-11-27T17:30',
    '2026-11-27T18:00',
  ])
})

test("a day is New York's, and leaves out extended hours", () => {
  const minutes = [flat('2026-01-15T13:00Z', 5), flat('2026-01-15T15:00Z', 10), flat('2026-01-16T00:30Z', 20)]
  expect(resampleCandles(minutes, '1D')).toEqual([flat('2026-01-15T05:00Z', 10)])
})

test.each([
  ['2026-01-15', 21],
  ['2026-11-27', 18],
])('%s takes its closing minute, but not the rest of the hour after the bell', (date, bell) => {
  const minutes = [
    bar(`${date}T${bell - 1}:59Z`, 10, 11, 9, 10, 100),
    bar(`${date}T${bell}:00Z`, 10, 12, 10, 11, 900),
    bar(`${date}T${bell}:01Z`, 11, 50, 1, 40, 7),
  ]
  const hours = resampleCandles(minutes, '1h')
  expect(resampleCandles(hours, '1D', minutes)).toEqual([bar(`${date}T05:00Z`, 10, 12, 9, 11, 1000)])
  expect(resampleCandles(hours, '1D')).toEqual([bar(`${date}T05:00Z`, 10, 11, 9, 10, 100)])
})

test('weeks start on Monday, across a holiday, a new year and a clock change', () => {
  const days = [
    '2025-12-31T05:00Z',
    '2026-01-02T05:00Z',
    '2026-01-20T05:00Z',
    '2026-03-06T05:00Z',
    '2026-03-09T04:00Z',
  ]
  expect(startsOf(days, '1W')).toEqual([
    '2025-12-29T05:00',
    '2026-01-19T05:00',
    '2026-03-02T05:00',
    '2026-03-09T04:00',
  ])
})
