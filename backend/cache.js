import { LRUCache } from 'lru-cache'

/**
 * Gives `recall(key, revision, load)`, which loads a key once per revision, however many callers wait for it.
 * `sizeOf(value, key)` weighs an entry against `maxSize`.
 */
export function createCache(maxSize, sizeOf = () => 1) {
  const entries = new LRUCache({ maxSize })

  return function recall(key, revision, load) {
    const cached = entries.get(key)
    if (cached && cached.revision === revision) return cached.loading
    const loading = load()
    const isCurrent = () => entries.peek(key)?.loading === loading
    entries.set(key, { revision, loading }, { size: 1 })
    loading.then(
      (value) => isCurrent() && entries.set(key, { revision, loading }, { size: 1 + sizeOf(value, key) }),
      () => isCurrent() && entries.delete(key),
    )
    return loading
  }
}

/** Remembers the `max` most recently used results of `compute`, by the key that `keyOf` makes of its arguments. */
export function memoize(max, keyOf, compute) {
  const results = new LRUCache({ max })
  return (...args) => {
    const key = keyOf(...args)
    let result = results.get(key)
    if (result === undefined) results.set(key, (result = compute(...args)))
    return result
  }
}
