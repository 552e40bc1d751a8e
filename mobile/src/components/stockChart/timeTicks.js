import { CALENDAR_PERIODS, INTERVAL_MINUTES, MINUTE } from '@ovc/shared'
import { formatMarketClock, formatMarketDate } from '@/src/utils/formatDates'

const STEP_PIXELS = 56
const LABEL_PIXELS = 40
const SESSION_MINUTES = 390
const { day, week, month, year } = CALENDAR_PERIODS

const everyMinutes = (minutes) => ({
  minutes,
  numberAt: ({ clocks }, index) => Math.floor(clocks[index] / (minutes * MINUTE)),
})
const everyMonths = (count) => ({
  days: 21 * count,
  numberAt: ({ months }, index) => Math.floor(months[index] / count),
})

// What ticks may stand apart by, shortest first, with its length in minutes or in trading days.
const STEPS = [
  ...[5, 15, 30, 60, 120, 240].map(everyMinutes),
  { days: 1, ...day },
  { days: 2, numberAt: (columns, index) => Math.floor(day.numberAt(columns, index) / 2) },
  { days: 5, ...week },
  ...[1, 3, 6, 12, 24, 60, 120, 600].map(everyMonths),
]

function candlesPerStep({ minutes, days }, { interval, count, dayCount }) {
  if (minutes) return minutes / INTERVAL_MINUTES[interval]
  if (interval === '1W') return days / 5
  // A day with extended hours has more candles than a session.
  return days * Math.max(SESSION_MINUTES / INTERVAL_MINUTES[interval], count / dayCount)
}

// A tick is named for the longest period that it starts.
const NAMES = [
  { period: year, label: (time) => formatMarketDate(time, 'yyyy') },
  { period: month, label: (time) => formatMarketDate(time, 'MMM') },
  { period: day, label: (time) => formatMarketDate(time, 'MMM d') },
  { label: formatMarketClock },
]

/** `[{ x, label }]` at round New York times among the candles `[first, end)`. Of two too close, the longer period's stays. */
export function timeTicks(columns, [first, end], xAt, { pixelsPerUnit, width }) {
  // A mini chart packs them closer, or it might show none.
  const spacing = width < 3 * STEP_PIXELS ? LABEL_PIXELS : STEP_PIXELS
  const step = STEPS.find((each) => candlesPerStep(each, columns) * pixelsPerUnit >= spacing) ?? STEPS.at(-1)
  const starts = ({ numberAt }, index) => numberAt(columns, index) !== numberAt(columns, index - 1)

  const ticks = []
  for (let index = Math.max(first, 1); index < end; index++) {
    if (!starts(step, index)) continue
    const rank = NAMES.findIndex(({ period }) => !period || starts(period, index))
    const tick = { index, rank, x: xAt(index) }
    const crowded = ticks.length > 0 && tick.x - ticks.at(-1).x < LABEL_PIXELS
    if (!crowded) ticks.push(tick)
    else if (rank < ticks.at(-1).rank) ticks[ticks.length - 1] = tick
  }
  return ticks.map(({ x, index, rank }) => ({ x, label: NAMES[rank].label(columns.times[index]) }))
}
