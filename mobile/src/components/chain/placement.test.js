import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { ladder } from '../../../../e2e/support/snapshots.js'
import { mountedRows, placeList, rowAt, rowsOnScreen } from './placement'
import { ROW_HEIGHT } from './tableLayout'

const HEIGHT = 440
const TO_SPOT = {}
const list = (fields) => ({
  strikes: ladder(1, 1, 200),
  money: 100.4,
  height: HEIGHT,
  count: 'all',
  series: 'a',
  request: TO_SPOT,
  target: fields?.request?.strike,
  ...fields,
})
const topOf = ({ strikes, offset }, strike) => strikes.indexOf(strike) * ROW_HEIGHT - offset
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
      mountedRows(placement, rowAt(placement.offset)).find(({ index }) => placement.strikes[index] === 73)
        .slot
    for (const strikes of [[0.25, 0.5, ...ladder(1, 1, 200)], ladder(31, 1, 170)]) {
      const after = placeList(list({ strikes }), opened, before.offset)
      expect(topOf(after, 73)).toBe(topOf(before, 73))
      expect(after.drift * ROW_HEIGHT).toBe(after.offset - before.offset)
      expect(after.jump).toBe(opened.jump)
      expect(slotOf(after)).toBe(slotOf(before))
    }
  })

  test('when more strikes go from above than were scrolled past, it drifts only as far as the top', () => {
    const opened = placeList(list())
    // Strike 8 is mid-screen, two rows down. The ladder then starts at it, seven rows further on.
    const after = placeList(list({ strikes: ladder(8, 1, 193) }), opened, 2 * ROW_HEIGHT)
    expect(after).toMatchObject({ offset: 0, drift: -2 })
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
    const coarse = placeList(list({ series: 'b', strikes: ladder(5, 5, 60) }), opened, scrolledTo)
    expect(topOf(coarse, 145)).toBe(CENTRED)
    const loading = placeList(list({ series: undefined, strikes: [] }), coarse, coarse.offset)
    expect(topOf(placeList(list({ series: 'c' }), loading, 0), 143)).toBe(CENTRED)
  })

  test('another day holds the rows still, however far its spot is', () => {
    const opened = placeList(list())
    const loading = placeList(list({ series: undefined, strikes: [] }), opened, opened.offset)
    const past = placeList(list({ day: '2026-03-02', money: 80 }), loading, 0)
    expect(past.offset).toBe(opened.offset)
    expect(past.jump).not.toBe(loading.jump)
  })

  test('a delta is centred again in each series, but not by a refresh', () => {
    const request = { delta: 0.3, type: 'put' }
    const opened = placeList(list({ request, target: 95 }))
    const refreshed = placeList(list({ request, target: 96 }), opened, 1000)
    expect(refreshed.offset).toBe(1000)
    expect(topOf(placeList(list({ request, target: 88, series: 'b' }), refreshed, 1000), 88)).toBe(CENTRED)
  })

  test('a delta is centred again on another day of the same series', () => {
    const request = { delta: 0.3, type: 'put' }
    const opened = placeList(list({ request, target: 95 }))
    const past = placeList(list({ request, target: 70, day: '2026-03-02' }), opened, opened.offset)
    expect(topOf(past, 70)).toBe(CENTRED)
  })

  test('a strike chosen beside the chain scrolls it only when out of view', () => {
    const opened = placeList(list())
    const chosen = (strike) => placeList(list({ request: { strike, mayStay: true } }), opened, opened.offset)
    expect(chosen(104).offset).toBe(opened.offset)
    expect(topOf(chosen(106), 106)).toBe(CENTRED)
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
          const placed = placeList(list({ strikes: ladder(1, 1, count) }))
          const mounted = mountedRows({ ...placed, origin }, top).map(({ index }) => index)
          const { first, end } = rowsOnScreen(placed, top)
          expect(mounted).toEqual(expect.arrayContaining(ladder(first, 1, Math.max(0, end - first))))
          expect(new Set(mounted).size).toBe(Math.min(count, 23))
        },
      ),
      { seed: 4 },
    )
  })
})

describe('a limited number of strikes', () => {
  const twenty = (fields) => list({ count: 20, ...fields })

  test('is half below and half above the money, and the full count at an end', () => {
    const shown = (money) => placeList(twenty({ money })).strikes
    expect([100.4, 2, 500].map(shown)).toEqual([ladder(91, 1, 20), ladder(1, 1, 20), ladder(181, 1, 20)])
  })

  test('stays that number at a far strike, in later series too', () => {
    const request = { strike: 180 }
    const far = placeList(twenty({ request }), placeList(twenty()), 0)
    const later = placeList(twenty({ request, series: 'b' }), far, far.offset)
    expect([far.strikes, later.strikes]).toEqual([ladder(170, 1, 20), ladder(170, 1, 20)])
    expect(placeList({ ...later.list, money: 120 }, later, later.offset).strikes).toEqual(later.strikes)
  })

  test.each([
    [111.2, ladder(91, 1, 31)],
    [90.5, ladder(81, 1, 30)],
  ])('grows when the spot leaves it for %d, and no row moves', (money, strikes) => {
    const grown = placeList(twenty({ money }), placeList(twenty()), 0)
    expect(grown.strikes).toEqual(strikes)
    expect(topOf(grown, 91)).toBe(0)
  })
})
