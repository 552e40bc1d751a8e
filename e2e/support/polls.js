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

/** An init script that runs the app's polls, which are its only intervals of 5 s or more, eight times as often. */
export function quickenPolls() {
  const { setInterval } = window
  window.setInterval = (task, ms) => setInterval(task, ms >= 5000 ? ms / 8 : ms)
}
