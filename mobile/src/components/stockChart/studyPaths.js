import { linePath, px } from '@/src/components/charts/paths'

export const CHARACTER_WIDTH = 6
const LABEL_HEIGHT = 12

// One value for each bar: that of its last candle.
const atBars = (values, bars) => bars.last.map((index) => values[index])

/** A line that starts afresh at each of `starts`. */
function brokenLine({ values, starts = [] }, bars, y) {
  const points = atBars(values, bars)
  const xAt = (bar) => bars.x[bar]
  let path = ''
  let first = 0
  let next = 0
  bars.last.forEach((index, bar) => {
    if (!(starts[next] <= index)) return
    while (starts[next] <= index) next++
    path += linePath([first, bar], xAt, points, y)
    first = bar
  })
  return path + linePath([first, points.length], xAt, points, y)
}

const pointsOf = ({ values }, bars, y) =>
  atBars(values, bars).flatMap((value, bar) =>
    Number.isNaN(value) ? [] : `${px(bars.x[bar])} ${px(y(value))}`,
  )

function band([upper, middle, lower], { bars, y }) {
  const [top, bottom] = [pointsOf(upper, bars, y), pointsOf(lower, bars, y)]
  if (top.length === 0) return {}
  return {
    line: `M${top.join('L')}M${bottom.join('L')}`,
    area: `M${top.join('L')}L${bottom.reverse().join('L')}z`,
    dashed: brokenLine(middle, bars, y),
  }
}

/** The stretches over which a level holds one value, as `[{ value, left, right }]`. */
function stretchesOf({ values }, bars) {
  const stretches = []
  atBars(values, bars).forEach((value, bar, all) => {
    if (Number.isNaN(value)) return
    if (value !== all[bar - 1]) stretches.push({ value, left: bars.x[bar] - bars.width / 2 })
    stretches.at(-1).right = bars.x[bar] + bars.width / 2
  })
  return stretches
}

const overlap = (a, b) => Math.abs(a.y - b.y) < LABEL_HEIGHT && a.x < b.x + b.width && b.x < a.x + a.width

/** Adds a label that starts near `x` and stays in the frame, unless one of the `labels` is there already. */
export function placeLabel(labels, frame, { text, x, y }) {
  const width = text.length * CHARACTER_WIDTH
  const label = { text, width, x: Math.max(Math.min(x, frame.width - width), 0), y }
  if (!labels.some((other) => overlap(label, other))) labels.push(label)
}

// Each level is labelled on its last stretch in view.
function levels(lines, { bars, y, floor, frame, format, labels }) {
  let line = ''
  for (const level of lines) {
    const stretches = stretchesOf(level, bars)
    const shows = ({ value }) => y(value) >= 0 && y(value) <= floor
    for (const { value, left, right } of stretches.filter(shows))
      line += `M${px(left)} ${px(y(value))}H${px(right)}`

    const last = stretches.filter(({ left, right }) => left < frame.width && right > 0).at(-1)
    if (!last || !shows(last)) continue
    placeLabel(labels, frame, {
      text: `${level.name} ${format(last.value)}`,
      x: last.left,
      y: y(last.value) + (y(last.value) < LABEL_HEIGHT ? LABEL_HEIGHT - 1 : -3),
    })
  }
  return { level: line }
}

const SHAPES = {
  line: ([line], { bars, y }) => ({ line: brokenLine(line, bars, y) }),
  dots: ([line], { bars, y }) => ({
    dots: pointsOf(line, bars, y)
      .map((point) => `M${point}h0.1`)
      .join(''),
  }),
  band,
  levels,
}

/** For each study, some of the paths `line`, `dashed`, `area`, `dots` and `level`. Levels add to `canvas.labels`. */
export const studyPaths = (studies, canvas) => studies.map(({ shape, lines }) => SHAPES[shape](lines, canvas))
