import { expect, test } from 'vitest'
import { placeInTime, timeTicks } from './timeAxis'

const placed = (...times) => placeInTime(times.map((time) => `2026-${time}:00-04:00`))
const xs = (...times) => placed(...times).map(({ x }) => x)
const labels = (points, withClocks = true) =>
  timeTicks(points, 300 / points.at(-1).x, withClocks).map(({ label }) => label)

test('six hours are 360 times as wide as a minute', () => {
  expect(xs('03-10T09:59', '03-10T10:00', '03-10T16:00')).toEqual([0, 1, 361])
})

test('a night, or a weekend with a holiday, takes half an hour, and a missing day its whole session', () => {
  expect(xs('04-01T16:00', '04-02T09:30', '04-02T16:00', '04-06T09:30', '04-08T09:30')).toEqual([
    0, 30, 420, 450, 1260,
  ])
})

test('one day is labelled with round times, and several with dates', () => {
  expect(labels(placed('03-10T09:31', '03-10T16:00'))).toEqual(['10:00', '12:00', '14:00', '16:00'])
  expect(labels(placed('03-10T09:31', '03-10T16:00'), false)).toEqual(['Mar 10'])
  expect(labels(placed('03-10T09:30', '03-11T09:30', '03-12T09:30'))).toEqual(['Mar 10', 'Mar 11', 'Mar 12'])
})
