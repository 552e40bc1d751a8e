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

/** Like `inTurn(action)`, but calls made while it waits for its turn share that turn. */
export function shareTurn(inTurn, action) {
  let waiting = null
  const run = inTurn(() => {
    waiting = null
    return action()
  })
  return () => (waiting ??= run())
}
