import fc from 'fast-check'
import { expect, test } from 'vitest'
import { decode, encode, Grid } from './codec.js'

const decimal = (digits, max) => fc.integer({ min: -max, max }).map((units) => units / 10 ** digits)
const number = fc.oneof(
  { weight: 6, arbitrary: decimal(2, 400).map((price) => price * 5) },
  { weight: 6, arbitrary: decimal(2, 5) },
  decimal(4, 2e9),
  decimal(8, 2e9),
  fc.maxSafeInteger(),
  fc.double().filter((value) => !Object.is(value, -0)),
  fc.constantFrom(NaN, 0, 0.1 + 0.2, 2 ** 48 - 1, 1 - 2 ** 48, Date.parse('2026-07-17T15:30:00.123Z')),
)
const numbers = (constraints) => fc.array(number, constraints).map((values) => Float64Array.from(values))
const grid = fc
  .tuple(fc.integer({ min: 1, max: 6 }), fc.nat(6))
  .chain(([width, rows]) =>
    numbers({ minLength: width * rows, maxLength: width * rows }).map(
      (values) => new Grid({ values, width }),
    ),
  )

test('any record comes back exactly as it went in', () => {
  const record = fc.record({
    name: fc.option(fc.string({ unit: 'grapheme' })),
    price: decimal(4, 2e9),
    series: fc.array(fc.record({ column: numbers({ maxLength: 40, size: 'max' }), grid }), { maxLength: 3 }),
  })
  fc.assert(
    fc.property(record, (value) => void expect(decode(encode(value))).toEqual(value)),
    { seed: 12, numRuns: 1500 },
  )
})

test('a ladder of prices takes under a byte each, and one odd value does not spoil it', () => {
  const prices = Float64Array.from({ length: 1000 }, (_, n) => (n * 500 + ((n * n) % 7) * 5) / 100)
  prices[500] = Math.PI
  expect(encode(prices).length).toBeLessThan(1000)
})

test('bytes written by this version of the codec stay readable, and a later version is refused', () => {
  const value = {
    root: 'SPXW',
    bid: Float64Array.of(1.05, NaN, Math.PI),
    ask: new Grid({ values: Float64Array.of(10, 20, 30, 14, 24.5, 30), width: 3 }),
  }
  const bytes = encode(value)
  expect(decode(bytes)).toEqual(value)
  bytes[0]++
  expect(() => decode(bytes)).toThrow('has encoding 2')
})
