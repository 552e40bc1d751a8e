import { MISSING } from '@/src/utils/format'
import { ChartBox } from './ChartBox'
import { extentOf, indexTicks, linearTicks, plotFrame, valueScale } from './frame'
import { Legend } from './Legend'
import { Line } from './Line'
import { linePath, px, verticalPath } from './paths'
import { Plot } from './Plot'

const DOTS_UP_TO = 40
const CHARACTER_WIDTH = 6.6
const TOP = 8

function paddedWindow(xs) {
  const pad = (xs.at(-1) - xs[0]) * 0.03 || 1
  return { from: xs[0] - pad, to: xs.at(-1) + pad }
}

function Lines({
  size,
  xs: given,
  lines,
  marks = [],
  formatX,
  titleAt,
  formatY,
  formatAxis = formatY,
  ...plot
}) {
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

  return (
    <Plot
      frame={frame}
      snaps={xs}
      xTicks={given ? linearTicks(frame, formatX) : indexTicks(frame, xs.length, formatX)}
      yTicks={ticks}
      tooltipAt={(index) => ({ title: titleAt(index), rows: figuresAt(index) })}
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
