import { previousTradingDay } from '@ovc/shared'
import { isSameSeries } from './seriesList'

/**
 * One series' daily max pain, oldest first, and its latest `change` from the day on record before.
 * `consecutive` is false when trading days are missing between the two.
 */
export function maxPainByDay(stats, series) {
  const days = stats.filter((stat) => isSameSeries(stat, series) && stat.maxPain !== null)
  if (days.length < 2) return { days, change: null }
  const [before, latest] = days.slice(-2)
  return {
    days,
    change: {
      amount: latest.maxPain - before.maxPain,
      since: before.date,
      consecutive: before.date === previousTradingDay(latest.date),
    },
  }
}
