import { describe, expect, test } from 'vitest'
import { judgeMaxPain, NO_ESTIMATES, scoreEstimates } from './trackRecord.js'

const row = (maxPain, previousClose, close = 100) => ({ maxPain, previousClose, close })

describe('max pain against "the price stays put"', () => {
  test('can lose', () => {
    expect(judgeMaxPain([row(104, 99), row(98, 101), row(100, 103), row(90, 100)])).toEqual({
      count: 4,
      compared: 4,
      wins: 1,
      medianMiss: 0.03,
      medianStayPutMiss: 0.01,
    })
  })

  test('does not win a draw, even one that binary cannot hold', () => {
    expect(judgeMaxPain([row(102, 98), row(100.1, 100.3, 100.2), row(100.3, 100.1, 100.2)]).wins).toBe(0)
  })

  test('is compared only where there is a previous close', () => {
    expect(judgeMaxPain([row(101, null), row(102, 105), row(103, null)])).toEqual({
      count: 3,
      compared: 1,
      wins: 1,
      medianMiss: 0.02,
      medianStayPutMiss: 0.05,
    })
  })

  test('has no medians without expiries', () => {
    expect(judgeMaxPain([])).toMatchObject({ count: 0, medianMiss: null, medianStayPutMiss: null })
  })
})

describe('the next-max-pain estimate', () => {
  const day = (date, maxPain, [low, strike, high] = []) => ({
    date,
    maxPain,
    nextMaxPain: strike ? { low, strike, high } : null,
  })

  test("is scored on the next trading day's figure, across a holiday, with its range's ends included", () => {
    const stats = [
      day('2026-07-01', 90, [90, 95, 100]),
      day('2026-07-02', 100, [95, 110, 120]),
      day('2026-07-06', 125, [120, 125, 130]),
    ]
    expect(scoreEstimates(stats)).toEqual({
      count: 2,
      inRange: 1,
      estimateError: expect.closeTo(0.05 + 0.12, 12),
      noChangeError: expect.closeTo(0.1 + 0.2, 12),
    })
    expect(scoreEstimates(stats, scoreEstimates(stats)).count).toBe(4)
  })

  test('is not scored across a missing day, or without an estimate or a next figure', () => {
    const range = [90, 100, 110]
    const stats = [
      day('2026-07-07', 100, range),
      day('2026-07-09', 100),
      day('2026-07-10', 100, range),
      day('2026-07-13', null),
    ]
    expect(scoreEstimates(stats)).toEqual(NO_ESTIMATES)
  })
})
