import { expect, test } from 'vitest'
import { Grid } from '../codec.js'
import { gatherPoints, pointsOfBlock } from './blocks.js'

test('a stored block opens whatever the width of its strips', () => {
  const time = Date.parse('2025-06-09T15:00:00Z')
  const ids = Float64Array.from({ length: 70 }, (_, index) => 2000 * (index + 1))
  const stripOf = (own) => [
    Grid.of([Float64Array.of(time)], 1),
    Grid.of([own.map(() => 0), own, own, own, own], own.length),
  ]
  const block = { ids, strips: [stripOf(ids.slice(0, 64)), stripOf(ids.slice(64))] }

  const expected = Array.from(ids, (id) => [{ time, bid: id, ask: id, last: id, volume: id }])
  expect(expected.map((_, index) => pointsOfBlock(block, index))).toEqual(expected)
  expect([...gatherPoints(block, []).values()]).toEqual(expected)
})
