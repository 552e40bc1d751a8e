/** Gives `inTurn`, which wraps async actions so that they run one at a time, in the order called. */
export function createQueue() {
  let tail = Promise.resolve()
  return (action) =>
    (...input) => {
      const result = tail.then(() => action(...input))
      tail = result.catch(() => {})
      return result
    }
}
