import { extentOf, plotFrame, valueScale } from '@/src/components/charts/frame'
import { verticalPath } from '@/src/components/charts/paths'
import { barPaths, mergeIntoBars } from './candleBars'
import { gapsOf } from './candleCoverage'
import { candlesIn } from './candleView'
import { priceFormat } from './studies'
import { CHARACTER_WIDTH, placeLabel, studyPaths } from './studyPaths'
import { timeTicks } from './timeTicks'

export const TAG_HEIGHT = 16
const TOP = 16
const VOLUME_SHARE = 0.15
const GAP = 8
const WIDTH_FOR_GAP_LENGTH = 180

function volumeScale(bars, frame) {
  const inView = bars.volume.filter(
    (_, bar) => bars.x[bar] >= -bars.width && bars.x[bar] <= frame.width + bars.width,
  )
  const most = Math.max(0, ...inView)
  const height = most > 0 ? frame.height * VOLUME_SHARE : 0
  return { height, y: (volume) => frame.height - Math.min(volume / (most || 1), 1) * height }
}

// Pivots can lie far from the price, so levels do not stretch the axis.
function priceScale({ columns }, studies, range, bottom, format) {
  const followed = studies.flatMap(({ shape, lines }) =>
    shape === 'levels' ? [] : lines.map(({ values }) => values),
  )
  const extent = extentOf([columns.high, columns.low, ...followed], range) ?? extentOf([columns.close])
  // Ticks closer than the last digit would all read the same.
  const pad = Math.max(0, (extent.low < 1 ? 0.001 : 0.1) - (extent.high - extent.low)) / 2
  return valueScale({ low: extent.low - pad, high: extent.high + pad, top: TOP, bottom, format, nice: false })
}

// Candles stand side by side however far apart they are in time, so a line marks where some are missing.
function gapPath({ columns, origin }, [first, end], frame, labels) {
  const lines = new Set()
  for (const [index, length] of gapsOf(columns)) {
    if (index < first || index >= end) continue
    const x = Math.round(frame.x(origin + index - 0.5))
    lines.add(verticalPath(x, 0, frame.height))
    const text = frame.width < WIDTH_FOR_GAP_LENGTH ? 'Gap' : `Gap: ${length}`
    if (x >= 0 && x <= frame.width) placeLabel(labels, frame, { text, x: x + 2, y: TOP - 5 })
  }
  return [...lines].join('')
}

/** All the geometry of a candle chart. Its cost follows the candles in view, not those loaded. */
export function candleScene({ view, studies, size }) {
  const { columns, origin, window } = view
  const format = priceFormat(columns)
  const newest = columns.count - 1
  const price = columns.close[newest]
  // Room for one more digit than the newest price has, which older ones may need.
  const axisWidth = (format(price).length + 1) * CHARACTER_WIDTH + 6
  const frame = plotFrame({ ...size, window, axisWidth })

  const drawn = candlesIn(view, frame.drawn)
  const bars = mergeIntoBars(view, drawn, frame)
  const volume = volumeScale(bars, frame)
  const floor = frame.height - volume.height
  const { y, ticks } = priceScale(view, studies, candlesIn(view, window), floor - GAP, format)

  const tagged = y(price) >= TAG_HEIGHT / 2 && y(price) <= frame.height
  const labels = []
  return {
    frame,
    xTicks: timeTicks(columns, drawn, (index) => frame.x(origin + index), frame),
    yTicks: ticks.map((tick) =>
      tagged && Math.abs(tick.y - y(price)) < TAG_HEIGHT - 2 ? { ...tick, label: '' } : tick,
    ),
    paths: barPaths(bars, y, volume.y),
    gaps: gapPath(view, drawn, frame, labels),
    marks: studyPaths(studies, { bars, y, floor, frame, format, labels }),
    labels,
    lastPrice: tagged ? { y: y(price), label: format(price), rising: price >= columns.open[newest] } : null,
  }
}
