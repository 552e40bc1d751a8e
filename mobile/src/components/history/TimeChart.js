import { useMemo } from 'react'
import { LineChart } from '@/src/components/charts/LineChart'
import { formatMarketDate, formatMarketTime } from '@/src/utils/formatDates'
import { placeInTime, timeTicks } from './timeAxis'

/** A LineChart of `points` that have a `time`. With `datesOnly` it gives no time of day. */
export function TimeChart({ points, datesOnly = false, ...chart }) {
  const placed = useMemo(() => placeInTime(points.map(({ time }) => time)), [points])
  return (
    <LineChart
      xs={placed.map(({ x }) => x)}
      ticksFor={(pixelsAMinute) => timeTicks(placed, pixelsAMinute, !datesOnly)}
      titleAt={(index) => (datesOnly ? formatMarketDate : formatMarketTime)(points[index].time)}
      {...chart}
    />
  )
}
