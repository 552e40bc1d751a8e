/** Remembers `compute`'s result for as long as the object that it was given lives. */
export function memoizeByObject(compute) {
  const results = new WeakMap()
  return (object) => {
    let result = results.get(object)
    if (result === undefined) results.set(object, (result = compute(object)))
    return result
  }
}
