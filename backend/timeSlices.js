import { setImmediate as nextTurn } from 'node:timers/promises'

const SLICE_MS = 5

/** Like `map` with each result awaited in turn, letting other requests in every few milliseconds. */
export async function mapInSlices(items, task) {
  const results = []
  let sliceEnd = performance.now() + SLICE_MS
  for (const item of items) {
    results.push(await task(item))
    if (performance.now() > sliceEnd) {
      await nextTurn()
      sliceEnd = performance.now() + SLICE_MS
    }
  }
  return results
}
