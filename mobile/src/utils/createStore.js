import { hasSameFields } from './hasSameFields'

// Counts every store's changes, so that a derived store can tell at once that nothing has happened.
let changes = 0

/** A value that lives outside React; `useStore` subscribes a component to it. */
export function createStore(initial) {
  let value = initial
  const listeners = new Set()
  return {
    get: () => value,
    set(next) {
      if (Object.is(next, value)) return
      value = next
      changes++
      listeners.forEach((listener) => listener(value))
    },
    subscribe(listener) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
  }
}

export const subscribeToAll = (sources) => (listener) => {
  const stops = sources.map((source) => source.subscribe(listener))
  return () => stops.forEach((stop) => stop())
}

/**
 * A read-only store of the object that `derive` makes of its sources' values, worked out when it is read.
 * It stays the same object for as long as its fields do.
 */
export function deriveStore(sources, derive) {
  let checkedAt, inputs, result
  return {
    get() {
      if (checkedAt === changes) return result
      const latest = sources.map((source) => source.get())
      if (!hasSameFields(latest, inputs)) {
        const next = derive(...latest)
        if (!hasSameFields(next, result)) result = next
        inputs = latest
      }
      checkedAt = changes
      return result
    },
    subscribe: subscribeToAll(sources),
  }
}
