import { expect, test } from 'vitest'
import { feedAt } from '../../testing/simulated.js'

test.each([
  ['late that evening', '2026-03-14T03:30:00.000Z'],
  ['on Sunday', '2026-03-15T18:00:00.000Z'],
  ['before the next open', '2026-03-16T12:00:00.000Z'],
])('intraday IV has every minute of the last session %s', async (_, now) => {
  const { points } = await feedAt(now).ivHistory('AAPL')
  const session = points.filter(({ time }) => time >= '2026-03-13T13:30' && time < '2026-03-13T20:01')
  expect(session.filter(({ both }) => both > 0)).toHaveLength(391)
  expect(points.at(-1).time).toBe(now)
})
