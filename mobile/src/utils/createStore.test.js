import { expect, test, vi } from 'vitest'
import { createStore, deriveStore } from './createStore'

test('a derived store is worked out once for each change of its own sources', () => {
  const [strike, other] = [createStore(100), createStore(0)]
  const derive = vi.fn((value) => ({ isAbove: value > 150 }))
  const side = deriveStore([strike], derive)
  const below = side.get()
  other.set(1)
  expect(side.get()).toBe(below)
  expect(derive).toHaveBeenCalledTimes(1)

  strike.set(120)
  expect(side.get()).toBe(below)
  strike.set(200)
  expect(side.get()).toEqual({ isAbove: true })
  expect(derive).toHaveBeenCalledTimes(3)
})

test('a listener hears once of a change that comes by two ways, and never sees one way behind the other', () => {
  const spot = createStore(100)
  const low = deriveStore([spot], (value) => ({ value: value - 5 }))
  const high = deriveStore([spot], (value) => ({ value: value + 5 }))
  const range = deriveStore([low, high], (from, to) => ({ text: `${from.value}-${to.value}` }))
  const heard = []
  const stop = range.subscribe(() => heard.push(range.get().text))
  spot.set(200)
  stop()
  spot.set(300)
  expect(heard).toEqual(['195-205'])
  expect(range.get().text).toBe('295-305')
})
