import fc from 'fast-check'
import { expect, test } from 'vitest'
import { decode, decodeLazily, encode, Grid } from './codec.js'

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

// Cells often repeat the one above, and each column has a tick of its own.
function tableOf(width, rows) {
  const cell = fc.oneof(fc.constant(null), fc.integer({ min: -50, max: 5000 }), fc.tuple(number))
  const exactly = (arbitrary, length) => fc.array(arbitrary, { minLength: length, maxLength: length })
  return fc
    .tuple(exactly(cell, width * rows), exactly(fc.constantFrom(1, 5, 10, 100), width), fc.boolean())
    .map(([cells, ticks, isTidy]) => {
      const values = new Float64Array(cells.length)
      cells.forEach((given, index) => {
        if (typeof given === 'number') values[index] = (given * ticks[index % width] + 0) / 100
        else values[index] = given && !isTidy ? given[0] : (values[index - width] ?? NaN)
      })
      return values
    })
}

test('any record comes back exactly as it went in', () => {
  const record = fc.record({
    name: fc.option(fc.string({ unit: 'grapheme' })),
    // Long enough to be deflated, or not.
    padding: fc.constantFrom('', 'x'.repeat(2000)),
    price: decimal(4, 2e9),
    series: fc.array(fc.record({ column: numbers({ maxLength: 40, size: 'max' }) }), { maxLength: 3 }),
  })
  fc.assert(
    fc.property(record, (value) => void expect(decode(encode(value))).toEqual(value)),
    { seed: 12, numRuns: 1000 },
  )
})

test('any grid comes back exactly as it went in: whole, by column or by cell', () => {
  const grids = fc
    .tuple(fc.integer({ min: 1, max: 4 }), fc.nat(30))
    .chain(([width, rows]) =>
      fc.tuple(fc.array(tableOf(width, rows), { minLength: 1, maxLength: 3 }), fc.constant(width)),
    )
  fc.assert(
    fc.property(grids, ([tables, width]) => {
      const grid = decode(encode(Grid.of(tables, width)))
      expect(grid.unpack()).toEqual(tables)
      for (let column = 0; column < width; column++)
        expect(grid.column(column)).toEqual(
          tables.map((cells) => [...cells].filter((_, cell) => cell % width === column)),
        )
      expect(tables.map((cells, table) => cells.map((_, cell) => grid.cell(table, cell)))).toEqual(tables)
    }),
    { seed: 12, numRuns: 400 },
  )
})

test('one row of a column reads the same without the rest', () => {
  const property = fc.property(numbers({ maxLength: 40, size: 'max' }), (column) => {
    const packed = decodeLazily(encode(column))
    expect(column.map((_, row) => packed.at(row))).toEqual(column)
  })
  fc.assert(property, { seed: 12, numRuns: 200 })
})

test('the largest series fits', () => {
  const column = Float64Array.from({ length: 40_000 }, (_, n) => (n % 3 ? Math.sin(n) : n / 20))
  expect(decode(encode(column))).toEqual(column)
})

test('an ask that moves with its bid costs far less than the bid', () => {
  const cents = Array.from({ length: 64 * 30 }, (_, n) => 1000 + Math.round(200 * Math.sin(n * n)))
  const [bid, ask] = [0, 10].map((spread) => Float64Array.from(cents, (price) => (price + spread) / 100))
  const sizeOf = (...tables) => encode(Grid.of(tables, 64)).length
  expect(sizeOf(bid, ask)).toBeLessThan(1.25 * sizeOf(bid))
})

test('a ladder of prices takes under a byte each, and one odd value does not spoil it', () => {
  const prices = Float64Array.from({ length: 1000 }, (_, n) => (n * 500 + ((n * n) % 7) * 5) / 100)
  prices[500] = Math.PI
  expect(encode(prices).length).toBeLessThan(1000)
})

test('bytes written by this version of the codec stay readable, and a later version is refused', () => {
  const bytes = Buffer.from(
    'AQCDpHJvb3SkU1BYV6Zjb2x1bW7HDwAgGVWxACSH7VEQtGIGqiCkZ3JpZMc8AWClgZUQBOtTNgTADmESEEnEEBbxCCBqzKZK/RFPtjBLxCCHdqAZXmbAmAHcIkIJOIIC3iEEDVxESSqr/g==',
    'base64',
  )
  const { root, column, grid } = decode(bytes)
  expect([root, column]).toEqual(['SPXW', Float64Array.of(1.05, NaN, Math.PI)])
  const bid = Float64Array.from({ length: 40 }, (_, n) => (300 + ((n * n) % 11) * (n % 2 ? 5 : 10)) / 100)
  expect(grid.unpack()).toEqual([bid, bid.map((price) => Math.round(price * 100 + 10) / 100)])
  bytes[0]++
  expect(() => decode(bytes)).toThrow('has encoding 2')
})
