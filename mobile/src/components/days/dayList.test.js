import { expect, test } from 'vitest'
import { dayAfterStep, neighbourDays, placeOfDay } from './dayList'

const [MON, TUE, WED, THU] = ['2026-03-09', '2026-03-10', '2026-03-11', '2026-03-12']
const DAYS = [MON, TUE, WED, THU]
const NOW = null

test("now has the newest day's place", () => {
  expect([NOW, THU, MON, '2026-03-06'].map((date) => placeOfDay(DAYS, date))).toEqual([3, 3, 0, -1])
})

test('the neighbours come nearest first, and now stands for the newest day', () => {
  expect(neighbourDays(DAYS, MON, 1, 5)).toEqual([TUE, WED, NOW])
  expect(neighbourDays(DAYS, NOW, -1, 2)).toEqual([WED, TUE])
  expect(neighbourDays(DAYS, NOW, 1)).toEqual([])
  expect(neighbourDays(DAYS, '2026-03-06', 1)).toEqual([])
})

test.each([
  [NOW, -1, false, WED],
  [NOW, 1, false, NOW],
  [MON, -1, false, MON],
  [TUE, 1, false, WED],
  [WED, 1, false, NOW],
  ['2026-03-06', -1, false, WED],
  [WED, 1, true, THU],
  [THU, 1, true, NOW],
  [NOW, 1, true, NOW],
])('a step from %s by %i, stopping at the newest day: %s, leads to %s', (date, direction, stops, next) => {
  expect(dayAfterStep(DAYS, date, direction, stops)).toBe(next)
})
