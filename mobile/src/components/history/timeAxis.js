import {
  groupBy,
  marketClose,
  marketOpen,
  memoizeByObject,
  MINUTE,
  newYorkDate,
  newYorkMinutes,
  nextTradingDay,
  tradingDayOnOrBefore,
} from '@ovc/shared'
import { formatDate, formatMarketClock, formatMarketDate, formatMarketTime } from '@/src/utils/formatDates'

const NIGHT_MINUTES = 30
const CLOCK_STEPS = [1, 2, 5, 10, 15, 30, 60, 120, 180, 240, 360, 720]
const LABEL_SPACING = 52
// Beyond this many days only dates fit.
const DAYS_WITH_CLOCKS = 2

function openMinutes(from, to) {
  let open = 0
  for (let day = tradingDayOnOrBefore(from.date); day <= to.date; day = nextTradingDay(day))
    open += Math.max(0, Math.min(to.ms, marketClose(day)) - Math.max(from.ms, marketOpen(day)))
  return open / MINUTE
}

/**
 * Where each of some ISO times sits, as `[{ ms, date, x }]` with `x` in minutes. Time runs evenly, except that the
 * closed hours between one day's last point and another day's first count for half an hour at most.
 */
export function placeInTime(times) {
  let last = null
  return times.map((time) => {
    const ms = Date.parse(time)
    const point = { ms, date: newYorkDate(ms), x: 0 }
    if (last) {
      const minutes = (ms - last.ms) / MINUTE
      point.x =
        last.x +
        (point.date === last.date ? minutes : Math.min(minutes, openMinutes(last, point) + NIGHT_MINUTES))
    }
    return (last = point)
  })
}

function clockTicks(day, step) {
  const [first] = day
  const ticks = []
  const toRound = (step - (newYorkMinutes(first.ms) % step)) % step
  for (let minutes = toRound; first.x + minutes <= day.at(-1).x; minutes += step)
    ticks.push({
      value: first.x + minutes,
      label: formatMarketClock(Math.round(first.ms + minutes * MINUTE)),
    })
  return ticks
}

/** Labels for points from `placeInTime`, as `[{ value, label }]`: each day's start, then round times where there is room. */
export function timeTicks(points, pixelsAMinute, withClocks) {
  const days = [...groupBy(points, ({ date }) => date).values()]
  const step = CLOCK_STEPS.find((minutes) => minutes * pixelsAMinute >= LABEL_SPACING)
  const clocks =
    withClocks && step && days.length <= DAYS_WITH_CLOCKS ? days.flatMap((day) => clockTicks(day, step)) : []
  const dates = days.map(([{ x, date }]) => ({ value: x, label: formatDate(date, 'MMM d') }))
  const ticks = []
  for (const tick of days.length === 1 && clocks.length > 0 ? clocks : [...dates, ...clocks]) {
    if (ticks.every(({ value }) => Math.abs(value - tick.value) * pixelsAMinute >= LABEL_SPACING - 1))
      ticks.push(tick)
  }
  return ticks
}

const placePoints = memoizeByObject((points) => placeInTime(points.map(({ time }) => time)))

/** A LineChart's props for `points` that have a `time`. With `datesOnly` it gives no time of day. */
export function timeAxis(points, datesOnly = false) {
  const placed = placePoints(points)
  return {
    xs: placed.map(({ x }) => x),
    ticksFor: (pixelsAMinute) => timeTicks(placed, pixelsAMinute, !datesOnly),
    titleAt: (index) => (datesOnly ? formatMarketDate : formatMarketTime)(points[index].time),
  }
}
