import { Refusal } from '../../errors.js'

/** Gives `inTurn(task)`, which runs `atOnce` tasks at a time, in order, and refuses when `maxWaiting` wait. */
export function createTurns({ atOnce, maxWaiting }) {
  const waiting = []
  let running = 0

  return async function inTurn(task) {
    if (running < atOnce) running++
    else if (waiting.length < maxWaiting) await new Promise((start) => waiting.push(start))
    else throw new Refusal(429, 'The server is busy with sign-ins. Try again in a moment.')
    try {
      return await task()
    } finally {
      const startNext = waiting.shift()
      if (startNext) startNext()
      else running--
    }
  }
}
