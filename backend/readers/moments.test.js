import { expect, test } from 'vitest'
import { parseMoment, tradeTime } from './moments.js'

test.each([
  ['2026-03-02 15:30:00', '2026-03-02T20:30:00Z'],
  ['2026-07-02 15:30:00', '2026-07-02T19:30:00Z'],
  ['2026-03-02T15:30:00Z', '2026-03-02T15:30:00Z'],
  ['2026-03-02T15:30:07.250-05:00', '2026-03-02T20:30:07.250Z'],
  ['2026-03-03T02:00:00+05:30', '2026-03-02T20:30:00Z'],
  ['2026-03-02T17:00:00-03:30', '2026-03-02T20:30:00Z'],
  ['03/02/2026 17:00 -0330', '2026-03-02T20:30:00Z'],
])('%s is %s, as a stamp and as a trade', (text, instant) => {
  expect([parseMoment(text).time, tradeTime(text)]).toEqual([Date.parse(instant), Date.parse(instant)])
})
