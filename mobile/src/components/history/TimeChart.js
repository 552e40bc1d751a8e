import { LineChart } from '@/src/components/charts/LineChart'
import { formatMarketClock, formatMarketDate, formatMarketTime } from '@/src/utils/formatDates'

/** A LineChart of `points` that have a `time`. They are evenly spaced, so nights and weekends take no room. */
export function TimeChart({ points, byDate = false, ...chart }) {
  const timeAt = (index) => points[index].time
  return (
    <LineChart
      formatX={(index) =>
        byDate ? formatMarketDate(timeAt(index), 'MMM d') : formatMarketClock(timeAt(index))
      }
      titleAt={(index) => formatMarketTime(timeAt(index))}
      {...chart}
    />
  )
}
