import { expect, test } from 'vitest'
import { createFeedClock } from './createFeedClock'

function clockAt(time) {
  const phone = { steady: 50, wall: 9_000_000 }
  const clock = createFeedClock({ steady: () => phone.steady, wall: () => phone.wall })
  expect(clock.now()).toBeNull()
  clock.set(time)
  return { phone, clock }
}

test("counts on from the reply, whatever is done to the phone's clock", () => {
  const { phone, clock } = clockAt(1000)
  phone.steady += 300
  phone.wall += 86_400_000
  expect(clock.now()).toBe(1300)
})

test('counts the time that the phone slept, once', () => {
  const { phone, clock } = clockAt(1000)
  clock.setInFront(false)
  phone.steady += 10
  phone.wall += 3_600_000
  expect(clock.now()).toBe(3_601_000)
  clock.setInFront(true)
  expect(clock.now()).toBe(3_601_000)
})

test('a reply in the background stands, and a clock turned back there takes nothing off', () => {
  const { phone, clock } = clockAt(1000)
  clock.setInFront(false)
  phone.wall += 5000
  clock.set(7000)
  clock.setInFront(true)
  clock.setInFront(false)
  phone.wall -= 99_000
  expect(clock.now()).toBe(7000)
})
