import fc from 'fast-check'
import { expect, test } from 'vitest'
import { maxPain } from './maxPain.js'

const chain = (strikes, calls, puts) =>
  strikes.flatMap((strike, index) => [
    { strike, type: 'put', openInterest: puts[index] },
    { strike, type: 'call', openInterest: calls[index] },
  ])
const STRIKES = [90, 100, 110]

test('is the strike of least pain, with calls and puts on their own sides', () => {
  expect(maxPain(chain(STRIKES, [10, 20, 100], [0, 10, 20]), 110)).toMatchObject({
    strike: 100,
    pain: 300,
    curve: [500, 300, 400],
  })
})

test.each([
  [108, 110],
  [105, 100],
  [20, 90],
  [null, 90],
])('a tie near %s goes to %s', (reference, strike) => {
  expect(maxPain(chain(STRIKES, [0, 0, 5], [5, 0, 0]), reference).strike).toBe(strike)
})

test('a tie is exact on strikes that binary cannot hold', () => {
  expect(maxPain(chain([0.1, 0.2, 0.3], [3, 0, 0], [0, 0, 3]), 0.25).strike).toBe(0.2)
})

test('there is none without open interest', () => {
  expect([maxPain(chain(STRIKES, [0, 0, 0], [0, 0, 0]), 100), maxPain([], 100)]).toEqual([null, null])
})

test('the zone takes in exactly 1% more pain, and no more', () => {
  expect(maxPain(chain(STRIKES, [101, 0, 0], [0, 1, 100]), 100)).toMatchObject({
    curve: [2010, 2010, 2020],
    zone: { low: 90, high: 110 },
  })
  expect(maxPain(chain([90, 100], [101, 0], [0, 100]), 100).zone).toEqual({ low: 90, high: 100 })
  expect(maxPain(chain([90, 100], [10_101, 0], [0, 10_000]), 100).zone).toEqual({ low: 90, high: 90 })
})

test('agrees with its definition on any series', () => {
  const contract = fc.record({
    strike: fc.integer({ min: 1, max: 80 }).map((halves) => halves / 2),
    type: fc.constantFrom('call', 'put'),
    openInterest: fc.oneof(fc.integer({ min: 1, max: 3 }), fc.integer({ min: 1, max: 2_000_000 })),
  })
  const property = fc.property(
    fc.array(contract, { minLength: 1, maxLength: 60 }),
    fc.integer({ min: 1, max: 40 }),
    (contracts, reference) => {
      fc.pre(new Set(contracts.map(({ type }) => type)).size === 2)
      const painAt = (price) =>
        contracts.reduce(
          (sum, { strike, type, openInterest }) =>
            sum + openInterest * Math.max(0, type === 'call' ? price - strike : strike - price),
          0,
        )
      const strikes = [...new Set(contracts.map(({ strike }) => strike))].sort((a, b) => a - b)
      const [best] = [...strikes].sort(
        (a, b) => painAt(a) - painAt(b) || Math.abs(a - reference) - Math.abs(b - reference) || a - b,
      )
      expect(maxPain(contracts, reference)).toMatchObject({ strike: best, curve: strikes.map(painAt) })
    },
  )
  fc.assert(property, { seed: 7, numRuns: 1000 })
})
