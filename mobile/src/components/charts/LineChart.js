import { usePinnedScale } from '@/src/components/common/Text'
import { MISSING } from '@/src/utils/format'
import { ChartBox } from './ChartBox'
import { extentOf, linearTicks, plotFrame, valueScale } from './frame'
import { Legend } from './Legend'
import { Line } from './Line'
import { linePath, px, verticalPath } from './paths'
import { Plot } from './Plot'

const DOTS_UP_TO = 40
const CHARACTER_WIDTH = 6.6
const TOP = 8
const INDEX_LABEL_SPACING = 76
const TOOLTIP = { least: 150, padding: 28, character: 7.4 }

function paddedWindow(xs) {
  const pad = (xs.at(-1) - xs[0]) * 0.03 || 1
  return { from: xs[0] - pad, to: xs.at(-1) + pad }
}

/** The first and last index, and as many evenly spaced ones between as fit. */
function endToEndTicks(count, pixelsAnIndex, formatX) {
  const every = Math.ceil(INDEX_LABEL_SPACING / pixelsAnIndex)
  const indexes = new Set([0, count - 1])
  for (let index = every; index <= count - 1 - every; index += every) indexes.add(index)
  return [...indexes].map((value) => ({ value, label: formatX(value) }))
}

/** A label at either end moves in until it is whole. */
function keptWhole({ value, label }, frame) {
  const half = (label.length * CHARACTER_WIDTH) / 2
  return { x: Math.max(half, Math.min(frame.x(value), frame.width - half)), label }
}

function tooltipWidthFor({ title, rows }, textScale) {
  const longest = Math.max(title.length, ...rows.map(({ label, value }) => label.length + value.length))
  return Math.max(TOOLTIP.least, TOOLTIP.padding + (longest + 1) * TOOLTIP.character * textScale)
}

function Lines({
  size,
  xs: given,
  lines,
  marks = [],
  formatX,
  ticksFor,
  titleAt,
  formatY,
  formatAxis = formatY,
  ...plot
}) {
  const textScale = usePinnedScale()
  const xs = given ?? lines[0].values.map((_, index) => index)
  const extent = extentOf(lines.map(({ values }) => values)) ?? { low: 0, high: 0 }
  const { height } = plotFrame({ ...size, window: paddedWindow(xs) })
  const { y, ticks } = valueScale({ ...extent, top: TOP, bottom: height, format: formatAxis })
  const axisWidth = 8 + CHARACTER_WIDTH * Math.max(...ticks.map(({ label }) => label.length))
  const frame = plotFrame({ ...size, window: paddedWindow(xs), axisWidth, movable: false })
  const xAt = (index) => frame.x(xs[index])
  const dots = (values) =>
    values
      .map((value, index) => (Number.isFinite(value) ? `M${px(xAt(index))} ${px(y(value))}h0` : ''))
      .join('')
  const figuresAt = (index) =>
    lines.map(({ label, values }) => ({
      label,
      value: Number.isFinite(values[index]) ? formatY(values[index]) : MISSING,
    }))
  const tooltipAt = (index) => ({ title: titleAt(index), rows: figuresAt(index) })
  // A long line's tooltips are all much of a length.
  const samples = xs.length <= DOTS_UP_TO * 2 ? [...xs.keys()] : [0, xs.length - 1]
  const ownTicks = given
    ? ticksFor?.(frame.pixelsPerUnit)
    : endToEndTicks(xs.length, frame.pixelsPerUnit, formatX)

  return (
    <Plot
      frame={frame}
      snaps={xs}
      xTicks={ownTicks?.map((tick) => keptWhole(tick, frame)) ?? linearTicks(frame, formatX)}
      yTicks={ticks}
      tooltipAt={tooltipAt}
      tooltipWidth={Math.max(...samples.map((index) => tooltipWidthFor(tooltipAt(index), textScale)))}
      {...plot}
    >
      {marks.map(({ label, x, color }) => (
        <Line key={label} d={verticalPath(frame.x(x), 0, height)} color={color} width={1.25} dashed />
      ))}
      {lines.map(({ label, values, color, dashed }) => (
        <Line key={label} d={linePath([0, xs.length], xAt, values, y)} color={color} dashed={dashed} />
      ))}
      {xs.length <= DOTS_UP_TO &&
        lines.map(({ label, values, color }) => (
          <Line key={label} d={dots(values)} color={color} width={5} />
        ))}
    </Plot>
  )
}

/**
 * A still chart of `lines` (`[{ label, values, color, dashed? }]`, at least one point) with a crosshair.
 *
 * - With sorted `xs`, points sit by value and `formatX` gets a value; without, they are evenly spaced and it gets an index.
 * - `ticksFor(pixelsPerUnit)` may give the labels of `xs` instead, as `[{ value, label }]`.
 * - `titleAt(index)` heads the tooltip; `formatY` writes its figures, and `formatAxis` the axis's if that differs.
 * - `marks` (`[{ label, x, color }]`) are upright lines. `label` names the chart to a screen reader.
 */
export function LineChart({ height = 180, ...props }) {
  const { lines, marks = [] } = props
  const legend = [
    ...lines.map((line) => ({ ...line, mark: line.dashed ? 'dashed' : 'line' })),
    ...marks.map((mark) => ({ ...mark, mark: 'dashed' })),
  ]
  return (
    <>
      <ChartBox style={{ height }}>{(size) => <Lines size={size} {...props} />}</ChartBox>
      {legend.length > 1 && <Legend items={legend} />}
    </>
  )
}
