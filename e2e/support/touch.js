const FRAME_MS = 16
const SLOP = 18

/** Real touch events, through the DevTools protocol. Points are `{ x, y }` on the page. */
export async function fingers(page) {
  const session = await page.context().newCDPSession(page)
  const send = (type, points) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({ ...point, id })),
    })
  const down = (...points) => send('touchStart', points)
  const up = () => send('touchEnd', [])

  async function slide(starts, ends, steps = 12) {
    for (let step = 1; step <= steps; step++) {
      const along = (from, to) => from + ((to - from) * step) / steps
      await send(
        'touchMove',
        starts.map(({ x, y }, index) => ({ x: along(x, ends[index].x), y: along(y, ends[index].y) })),
      )
      await page.waitForTimeout(FRAME_MS)
    }
  }

  return {
    down,
    up,
    slide: (from, to, steps) => slide([from], [to], steps),
    /** Leaves the finger down. */
    async hold(point) {
      await down(point)
      await page.waitForTimeout(700)
    },
    /** Rests before lifting, so that there is no momentum, unless it is a `fling`. */
    async drag(from, to, { fling = false, steps } = {}) {
      // The first move goes with the touch, or a busy machine would turn the drag into a hold.
      const started = {
        ...from,
        x: from.x + Math.sign(to.x - from.x) * SLOP,
        y: from.y + Math.sign(to.y - from.y) * SLOP,
      }
      await Promise.all([down(from), send('touchMove', [started])])
      await slide([started], [to], steps)
      if (!fling) await slide([to], [{ ...to, y: to.y + 2 }], 12)
      await up()
    },
    async pinch({ x, y }, startGap, endGap) {
      const apart = (gap) => [
        { x: x - gap / 2, y },
        { x: x + gap / 2, y },
      ]
      await down(...apart(startGap))
      await slide(apart(startGap), apart(endGap))
      await up()
    },
    doubleTap: (point) => Promise.all([down(point), up(), down(point), up()]),
  }
}

/** A point inside an element, by shares of its width and height. */
export async function pointIn(locator, across = 0.5, down = 0.5) {
  const { x, y, width, height } = await locator.boundingBox()
  return { x: x + width * across, y: y + height * down }
}
