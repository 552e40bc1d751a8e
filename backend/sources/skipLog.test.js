import { expect, onTestFinished, test, vi } from 'vitest'
import { Refusal } from '../errors.js'
import { createSkipLog } from './skipLog.js'

/** A started log. `lines()` lets a second pass, and gives what was logged since the last call. */
function startLog() {
  vi.useFakeTimers()
  onTestFinished(() => vi.useRealTimers())
  const logs = []
  const skipped = createSkipLog((line) => logs.push(line), new Set(['named.txt']))
  skipped.start()
  return { ...skipped, lines: () => vi.advanceTimersByTime(1000) && logs.splice(0) }
}

test('a file that keeps changing is named once, until it has been read or removed', () => {
  const { add, forget, lines } = startLog()
  const afterChange = () => {
    add('app.txt', new Refusal(400, 'no header', { isUnrelated: true }))
    return lines()
  }
  expect(afterChange()).toEqual(['Skipped app.txt: no header'])
  expect(afterChange()).toEqual([])
  forget('app.txt')
  expect(afterChange()).toEqual(['Skipped app.txt: no header'])
})

test('of an unzipped heap, twenty bad files are named and the rest are counted', () => {
  const { add, lines } = startLog()
  add('named.txt', new Refusal(400, 'no header', { isUnrelated: true }))
  for (let index = 0; index < 500; index++) {
    add(`note-${index}.txt`, new Refusal(400, 'no header', { isUnrelated: true }))
    add(`empty-${index}.csv`, new Error('it is empty'))
  }
  const logged = lines()
  expect(logged.slice(0, 2)).toEqual(['Skipped named.txt: no header', 'Skipped empty-0.csv: it is empty'])
  expect(logged.slice(20)).toEqual([
    'Skipped 481 more bad files; `inspect FILE` says why.',
    'Passed over 500 files without market data; `inspect FILE` says why.',
  ])
})
