/** Runs `action` through the p-limit queue `inTurn`. Calls made while it waits for its turn share that turn. */
export function shareTurn(inTurn, action) {
  let waiting = null
  function run() {
    waiting = null
    return action()
  }
  return () => (waiting ??= inTurn(run))
}
