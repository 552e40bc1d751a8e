import { barPath, px } from '@/src/components/charts/paths'

const NARROWEST_BAR = 2
const NARROWEST_BODY = 3
const BODY_SHARE = 0.7

/**
 * The candles `[first, end)` as columns of bars. Zoomed far out, neighbours merge, so that what is drawn depends on the
 * screen's width alone. They merge by x, which keeps the same ones together during a pan. `last` is each bar's last index.
 */
export function mergeIntoBars({ columns, origin }, [first, end], frame) {
  const size = Math.ceil(NARROWEST_BAR / frame.pixelsPerUnit)
  const bars = { x: [], last: [], open: [], high: [], low: [], close: [], volume: [] }
  for (let start = Math.floor((origin + first) / size) * size - origin; start < end; start += size) {
    const from = Math.max(start, 0)
    const last = Math.min(start + size, columns.count) - 1
    let high = -Infinity
    let low = Infinity
    let volume = 0
    for (let index = from; index <= last; index++) {
      if (columns.high[index] > high) high = columns.high[index]
      if (columns.low[index] < low) low = columns.low[index]
      volume += columns.volume[index]
    }
    bars.x.push(frame.x(origin + (from + last) / 2))
    bars.last.push(last)
    bars.open.push(columns.open[from])
    bars.high.push(high)
    bars.low.push(low)
    bars.close.push(columns.close[last])
    bars.volume.push(volume)
  }
  return { ...bars, width: size * frame.pixelsPerUnit * BODY_SHARE }
}

const centredBar = (x, width, base, top) => barPath(x - width / 2, px(width), base, top)

/** `{ up, down }`, each with a path of `candles` and one of `volume`. */
export function barPaths(bars, y, volumeY) {
  const paths = { up: { candles: '', volume: '' }, down: { candles: '', volume: '' } }
  const hasBody = bars.width >= NARROWEST_BODY * BODY_SHARE
  bars.x.forEach((x, index) => {
    const [open, close] = [bars.open[index], bars.close[index]]
    const side = close >= open ? paths.up : paths.down
    const span = (width, low, high) => centredBar(x, width, Math.max(y(low), y(high) + 1), y(high))
    side.candles += span(hasBody ? 1 : bars.width, bars.low[index], bars.high[index])
    if (hasBody) side.candles += span(bars.width, Math.min(open, close), Math.max(open, close))
    if (bars.volume[index] > 0)
      side.volume += centredBar(x, bars.width, volumeY(0), volumeY(bars.volume[index]))
  })
  return paths
}
