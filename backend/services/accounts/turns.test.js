import { expect, test } from 'vitest'
import { createTurns } from './turns.js'

test('tasks take turns in order, a failure passes the turn on, and a full line is refused', async () => {
  const inTurn = createTurns({ atOnce: 1, maxWaiting: 2 })
  const started = []
  let fail
  const first = inTurn(() => new Promise((resolve, reject) => (fail = reject)))
  const waiting = ['second', 'third'].map((name) => inTurn(() => started.push(name)))
  await expect(inTurn(() => started.push('fourth'))).rejects.toMatchObject({ status: 429 })
  expect(started).toEqual([])

  fail(new Error('failed'))
  await expect(first).rejects.toThrow('failed')
  await Promise.all(waiting)
  await inTurn(() => started.push('fifth'))
  expect(started).toEqual(['second', 'third', 'fifth'])
})
