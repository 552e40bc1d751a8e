import { describe, expect, test } from 'vitest'
import { plotFrame } from './frame'
import { barAtPoint, barSlots, pairedBarPaths } from './pairedBars'
import { linePath } from './paths'
import { layerTransform, needsRedraw, panned, rangeIn, snapAtPixel, valueAtPixel, zoomed } from './viewport'

const WINDOW = { from: 100, to: 200 }
const LIMITS = { from: 0, to: 1000, minSpan: 20 }
const frameOf = (window) => plotFrame({ width: 440, height: 120, window })

describe('the viewport', () => {
  test('follows the finger, and stops at the limits', () => {
    expect(panned(WINDOW, 400, -100, LIMITS)).toEqual({ from: 125, to: 225 })
    expect(panned(WINDOW, 400, 9999, LIMITS)).toEqual({ from: 0, to: 100 })
  })

  test('does not jump when a window kept from another series lies past the limits', () => {
    expect(panned(WINDOW, 400, -4, { ...LIMITS, from: 150 })).toEqual({ from: 101, to: 201 })
  })

  test('zooms about the fingers, between the narrowest and widest views', () => {
    expect(valueAtPixel(zoomed(WINDOW, 400, 100, 2, LIMITS), 400, 100)).toBe(125)
    expect(zoomed(WINDOW, 400, 200, 99, LIMITS)).toEqual({ from: 140, to: 160 })
    expect(zoomed(WINDOW, 400, 200, 0.001, LIMITS)).toEqual({ from: 0, to: 1000 })
  })

  test('a transformed layer puts a value where a redraw would', () => {
    const live = { from: 130, to: 210 }
    const [{ translateX }, { scaleX }] = layerTransform(WINDOW, live, 400)
    expect((frameOf(WINDOW).x(170) - 200) * scaleX + 200 + translateX).toBeCloseTo(frameOf(live).x(170))
  })

  test('asks for a redraw only as the margin runs low or the bars stretch', () => {
    const views = [
      { from: 110, to: 210 },
      { from: 140, to: 240 },
      { from: 120, to: 180 },
    ]
    expect(views.map((live) => needsRedraw(WINDOW, live, 400, 200))).toEqual([false, true, true])
  })

  test('the range in view includes the values on both its edges', () => {
    expect(rangeIn([99, 100, 150, 200, 201], WINDOW)).toEqual([1, 4])
    expect(snapAtPixel([100, 150, 200], WINDOW, 400, 400)).toBe(200)
  })

  test('snaps to the nearest value that is in view', () => {
    expect([0, 260, 400].map((x) => snapAtPixel([99, 150, 170, 201], WINDOW, 400, x))).toEqual([
      150, 170, 170,
    ])
    expect(snapAtPixel([99, 201], WINDOW, 400, 0)).toBeNull()
  })
})

describe('bars', () => {
  const SCALE = { y: (count) => 100 - count, bottom: 100 }
  const SLOT = [{ x: 50, width: 12, first: 0, end: 1 }]
  const draw = (style, call, put) => pairedBarPaths(SLOT, { calls: [call], puts: [put] }, style, SCALE, 0)

  test('stand at their strike on an uneven ladder, and do not overlap', () => {
    const slots = barSlots(frameOf(WINDOW), [110, 120, 122.5, 190], [0, 4], 10)
    expect(slots.map(({ x }) => x)).toEqual([40, 80, 90, 360])
    expect(slots.map(({ width }) => Math.round(width))).toEqual([33, 8, 8, 33])
  })

  test('are side by side when grouped, and puts on calls when stacked', () => {
    expect(draw('grouped', 30, 50)).toMatchObject({ calls: 'M44 100V70h6V100z', puts: 'M50 100V50h6V100z' })
    expect(draw('stacked', 30, 50)).toMatchObject({ calls: 'M44 100V70h12V100z', puts: 'M44 70V20h12V70z' })
  })

  test('are wide for calls and narrow for puts when mixed, whichever is taller', () => {
    expect(draw('mixed', 30, 50)).toMatchObject({ calls: 'M44 100V70h12V100z', puts: 'M47 100V50h6V100z' })
    expect(draw('mixed', 50, 30)).toMatchObject({ calls: 'M44 100V50h12V100z', puts: 'M47 100V70h6V100z' })
  })

  test('grow either way from zero, and stack only on their own side', () => {
    const signed = (style, call, put) =>
      pairedBarPaths(SLOT, { calls: [call], puts: [put] }, style, { y: (n) => 50 - n, bottom: 100 }, 0)
    expect(signed('grouped', -30, 20)).toMatchObject({ calls: 'M44 50V80h6V50z', puts: 'M50 50V30h6V50z' })
    expect(signed('stacked', 30, -20)).toMatchObject({ calls: 'M44 50V20h12V50z', puts: 'M44 50V70h12V50z' })
    expect(signed('stacked', -10, -20)).toMatchObject({ calls: 'M44 50V60h12V50z', puts: 'M44 60V80h12V60z' })
    expect(signed('grouped', null, -500)).toMatchObject({ calls: '', puts: 'M50 50V100h6V50z' })
  })

  test('keep both sides, in proportion, when a stack overflows', () => {
    expect(draw('stacked', 300, 100)).toMatchObject({ calls: 'M44 100V25h12V100z', puts: 'M44 25V0h12V25z' })
    expect(draw('stacked', 1e6, 1).puts).toBe('M44 1V0h12V1z')
  })

  test('are found in the pane under the finger, and only within reach', () => {
    const panes = [
      { bottom: 100, boxes: [10, 13, 20, 100, 7] },
      { bottom: 200, boxes: [10, 13, 198, 200, 8, 13, 16, 120, 200, 9] },
    ]
    const at = (x, y) => barAtPoint({ panes, reach: 6 }, x, y)
    expect([at(11, 90), at(11, 105), at(11, 199), at(23, 150), at(11, 215)]).toEqual([7, 9, 8, -1, 8])
  })

  test('show a tiny count, hide a zero, and stop at the ceiling', () => {
    expect(draw('grouped', 0.01, 0)).toMatchObject({ calls: 'M44 100V99h6V100z', puts: '' })
    expect(draw('grouped', 500, 0).calls).toBe('M44 100V0h6V100z')
  })

  test('too close to tell apart show their tallest, not their sum', () => {
    const slots = barSlots(frameOf(WINDOW), [150, 150.1], [0, 2], 0.1)
    expect(pairedBarPaths(slots, { calls: [10, 40], puts: [35, 20] }, 'stacked', SCALE, 0)).toMatchObject({
      calls: 'M198.5 100V60h3V100z',
      puts: 'M198.5 60V40h3V60z',
    })
  })
})

test('a line breaks where a value is missing', () => {
  expect(
    linePath(
      [0, 4],
      (index) => index * 10,
      [1, 2, null, 4],
      (value) => value,
    ),
  ).toBe('M0 1h0L10 2M30 4h0')
})
