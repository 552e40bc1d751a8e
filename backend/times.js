import { previousTradingDay } from '../shared/market/calendar.js'
import { newYorkInstant } from '../shared/market/newYork.js'

export const toIso = (ms) => new Date(ms).toISOString()

/** When the `count` trading days that end with `lastDate` begin: New York's midnight, in ms. */
export function startOfTradingDays(lastDate, count) {
  let date = lastDate
  for (let day = 1; day < count; day++) date = previousTradingDay(date)
  return newYorkInstant(date, 0)
}
