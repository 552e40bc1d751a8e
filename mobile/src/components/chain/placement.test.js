import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { ladder } from '../../../../e2e/support/snapshots.js'
import { mountedRows, placeList, rowAt, rowsOnScreen } from './placement'
import { hasLeft, rangeAround, strikesWithin } from './strikeRange'
import { ROW_HEIGHT } from './tableLayout'

const HEIGHT = 440
const TO_SPOT = {}
const list = (fields) => ({
  strikes: ladder(1, 1, 200),
  money: 100.4,
  height: HEIGHT,
  listKey: 'a',
  request: TO_SPOT,
  ...fields,
})
const topOf = ({ list: { strikes }, offset }, strike) => strikes.indexOf(strike) * ROW_HEIGHT - offset
const CENTRED = (HEIGHT - ROW_HEIGHT) / 2

describe('placing the list', () => {
  test('it opens with the spot divider mid-screen, or else the requested strike', () => {
    expect(topOf(placeList(list()), 101)).toBe(HEIGHT / 2)
    expect(topOf(placeList(list({ request: { strike: 150.2 } })), 150)).toBe(CENTRED)
  })

  test('it stops at either end', () => {
    expect(placeList(list({ request: { strike: 1 } })).offset).toBe(0)
    expect(placeList(list({ request: { strike: 900 } })).offset).toBe(200 * ROW_HEIGHT - HEIGHT)
  })

  test('a moving spot scrolls nothing', () => {
    const opened = placeList(list())
    expect(placeList(list({ money: 130 }), opened, opened.offset)).toMatchObject({
      offset: opened.offset,
      jump: opened.jump,
    })
  })

  test('strikes added or dropped above leave the rows on screen in place, and in their slots', () => {
    const opened = placeList(list())
    const before = { ...opened, offset: 3007 }
    const slotOf = (placement) =>
      mountedRows(placement, rowAt(placement.offset)).find(
        ({ index }) => placement.list.strikes[index] === 73,
      ).slot
    for (const strikes of [[0.25, 0.5, ...ladder(1, 1, 200)], ladder(31, 1, 170)]) {
      const after = placeList(list({ strikes }), opened, before.offset)
      expect(topOf(after, 73)).toBe(topOf(before, 73))
      expect(after.drift * ROW_HEIGHT).toBe(after.offset - before.offset)
      expect(after.jump).toBe(opened.jump)
      expect(slotOf(after)).toBe(slotOf(before))
    }
  })

  test('a list shorter than the screen makes room to stay in place too', () => {
    const opened = placeList(list({ strikes: [99, 100, 101] }))
    const after = placeList(list({ strikes: [97, 98, 99, 100, 101] }), opened, 0)
    expect(topOf(after, 99)).toBe(0)
    expect(after.leastHeight).toBe(after.offset + HEIGHT)
  })

  test('the centre strike comes back after a coarser series and one that is still loading', () => {
    const opened = placeList(list())
    const scrolledTo = 142 * ROW_HEIGHT - CENTRED
    const coarse = placeList(list({ listKey: 'b', strikes: ladder(5, 5, 60) }), opened, scrolledTo)
    expect(topOf(coarse, 145)).toBe(CENTRED)
    const loading = placeList(list({ listKey: undefined, strikes: [] }), coarse, coarse.offset)
    expect(topOf(placeList(list({ listKey: 'c' }), loading, 0), 143)).toBe(CENTRED)
  })

  test('turning the phone keeps the centre', () => {
    const opened = placeList(list({ request: { strike: 60 } }))
    const turned = placeList({ ...opened.list, height: 220 }, opened, opened.offset)
    expect(topOf(turned, 60)).toBe((220 - ROW_HEIGHT) / 2)
  })

  test('every row on screen is mounted once, with few others, wherever the list is', () => {
    fc.assert(
      fc.property(
        fc.nat(700),
        fc.integer({ min: -3, max: 703 }),
        fc.integer({ min: -50, max: 750 }),
        (count, top, origin) => {
          const placed = list({ strikes: ladder(1, 1, count) })
          const mounted = mountedRows({ list: placed, origin }, top).map(({ index }) => index)
          const { first, end } = rowsOnScreen(placed, top)
          expect(mounted).toEqual(expect.arrayContaining(ladder(first, 1, Math.max(0, end - first))))
          expect(new Set(mounted).size).toBe(Math.min(count, 23))
        },
      ),
      { seed: 4 },
    )
  })
})

describe('the strikes around the money', () => {
  const strikes = ladder(1, 1, 100)
  const shown = (...choice) => strikesWithin(strikes, rangeAround(strikes, ...choice))

  test('are half below and half above, and the full count at an end', () => {
    expect(shown(50.5, 10)).toEqual(ladder(46, 1, 10))
    expect(shown(2, 10)).toEqual(ladder(1, 1, 10))
    expect(shown(500, 20)).toEqual(ladder(81, 1, 20))
    expect(shown(50.5, 'all')).toEqual(strikes)
  })

  test('stretch to a strike that was asked for', () => {
    expect(shown(50.5, 10, 70)).toEqual(ladder(46, 1, 27))
    expect(shown(50.5, 10, 1)).toEqual(ladder(1, 1, 55))
  })

  test('are left only for strikes that exist', () => {
    expect(hasLeft({ low: 46, high: 55 }, strikes, 54)).toBe(false)
    expect(hasLeft({ low: 46, high: 55 }, strikes, 55.5)).toBe(true)
    expect(hasLeft({ low: 81, high: 100 }, strikes, 500)).toBe(false)
  })
})
