import { expect, test } from 'vitest'
import { newerReply } from './newerReply'

const NOON = Date.parse('2026-03-10T16:00:00Z')
const reply = (seconds, source = 'real', bid = 1) => ({
  source,
  time: new Date(NOON + seconds * 1000).toISOString(),
  contracts: [{ bid }],
})

test.each(['real', 'simulated'])('on the %s feed, only a newer snapshot replaces the one held', (source) => {
  const [older, held, newer] = [-5, 0, 5].map((seconds) => reply(seconds, source))
  expect(newerReply(held, newer, NOON + 5000)).toBe(newer)
  expect(newerReply(held, older, NOON - 5000)).toBe(held)
  expect(newerReply(undefined, older, NOON)).toBe(older)
})

test('the same snapshot keeps its identity, unless it was corrected', () => {
  const held = reply(0)
  expect(newerReply(held, reply(0), NOON)).toBe(held)
  expect(newerReply(held, reply(0, 'real', 2), NOON).contracts).toEqual([{ bid: 2 }])
})

test('another feed, or a simulated clock that was set back, starts afresh', () => {
  const earlier = reply(-3600, 'simulated')
  expect(newerReply(reply(0), earlier, NOON)).toBe(earlier)
  expect(newerReply(reply(0, 'simulated'), earlier, NOON - 3_600_000)).toBe(earlier)
})
