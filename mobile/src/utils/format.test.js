import { expect, test } from 'vitest'
import { formatCompact, formatIv, formatNumber, formatPrice, formatSigned, formatStrike } from './format'
import { formatMarketTime } from './formatDates'

test('shortens counts without ever writing 1000K', () => {
  expect(
    [0, 999, 1000, 1249, 34_560, 99_960, 999_499, 999_500, 3_400_000]
      .map((count) => formatCompact(count))
      .join(' '),
  ).toBe('0 999 1K 1.2K 34.6K 100K 999K 1M 3.4M')
})

test('groups thousands, and drops the sign of what rounds to zero', () => {
  expect([
    formatNumber(1234567.891, 2),
    formatNumber(-0.001, 2),
    formatSigned(0.001),
    formatSigned(1.2),
    formatSigned(-1.2),
  ]).toEqual(['1,234,567.89', '0.00', '0.00', '+1.20', '−1.20'])
})

test('a price under a dollar keeps its hundredths of a cent', () => {
  const prices = [0, 0.05, 0.0042, 0.431, 0.43126, 0.99999, 1.2345].map(formatPrice)
  expect(prices.join(' ')).toBe('0.00 0.05 0.0042 0.431 0.4313 1.00 1.23')
})

test('a missing figure is a dash, never zero or NaN', () => {
  const formats = [formatCompact, formatIv, formatNumber, formatPrice, formatSigned, formatStrike]
  expect(
    new Set(formats.flatMap((format) => [null, undefined, NaN, Infinity].map((value) => format(value)))),
  ).toEqual(new Set(['—']))
})

test("times are New York's", () => {
  expect(formatMarketTime('2023-08-21T02:42:07Z', { seconds: true })).toBe('Aug 20, 2023 22:42:07 ET')
})
