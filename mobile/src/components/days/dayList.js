// Rules over a symbol's days on record, oldest first. A `date` of null is now, which has the newest day's place.

export const placeOfDay = (days, date) => (date ? days.indexOf(date) : days.length - 1)

/** Up to `count` stops after `date` (direction 1) or before it (-1), nearest first. */
export function neighbourDays(days, date, direction, count = 1) {
  const place = placeOfDay(days, date)
  if (place < 0) return []
  if (direction < 0) return days.slice(0, place).reverse().slice(0, count)
  return date ? [...days.slice(place + 1, -1), null].slice(0, count) : []
}

/** Where a step leads. With `stopsAtNewest`, the way to now passes through the newest day as a day of its own. */
export function dayAfterStep(days, date, direction, stopsAtNewest) {
  const start = days.includes(date) ? date : null
  const [next = start] = neighbourDays(days, start, direction)
  return !next && start && start !== days.at(-1) && stopsAtNewest ? days.at(-1) : next
}
