import { DAY, MINUTE } from '@ovc/shared'
import { expect, test } from 'vitest'
import { formatAge, formatAsOf } from './feedWords'

test('an age is given in its largest whole unit', () => {
  const ages = [61_000, 59.9 * MINUTE, 60 * MINUTE, 2.5 * DAY, 45 * DAY, 1100 * DAY]
  expect(ages.map(formatAge)).toEqual(['1 min', '59 min', '1 h', '2 d', '1 mo', '3 yr'])
})

const reply = { time: '2026-03-04T13:00:05Z', oiDate: '2026-03-04', volumeDate: '2026-03-04' }

test.each([
  ['Mar 4, 2026 08:00:05 ET', {}],
  ['Mar 4, 2026', { hasClockTime: false }],
  ['Volume Mar 3 · OI Mar 4', { volumeDate: '2026-03-03' }],
  ['OI Mar 4, 2026', { time: null, volumeDate: null }],
])('a reply reads %s', (words, change) => {
  expect(formatAsOf({ ...reply, ...change }, { seconds: true })).toBe(words)
})
