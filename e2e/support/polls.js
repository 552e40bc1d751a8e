/** An init script that stops the app's 5 s timers. `window.poll()` then runs each of them once. */
export function pollByHand() {
  const { setInterval, clearInterval } = window
  const polls = new Map()
  window.setInterval = (task, ms) => {
    if (ms !== 5000) return setInterval(task, ms)
    const id = setInterval(task, 2 ** 30)
    polls.set(id, task)
    return id
  }
  window.clearInterval = (id) => {
    polls.delete(id)
    clearInterval(id)
  }
  window.poll = () => [...polls.values()].forEach((task) => task())
}
