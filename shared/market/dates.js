// Dates are 'YYYY-MM-DD' strings, so they read the same in every time zone and sort as text.
export const MINUTE = 60_000
export const DAY = 86_400_000
export const WEEKDAY = { sunday: 0, monday: 1, tuesday: 2, wednesday: 3, thursday: 4, friday: 5, saturday: 6 }

export const dateToUtc = (date) => Date.parse(`${date}T00:00:00Z`)
export const utcToDate = (ms) => new Date(ms).toISOString().slice(0, 10)
export const makeDate = (year, month, day) => utcToDate(Date.UTC(year, month - 1, day))
export const dateParts = (date) => date.split('-').map(Number)

export const addDays = (date, days) => utcToDate(dateToUtc(date) + days * DAY)
export const daysBetween = (from, to) => (dateToUtc(to) - dateToUtc(from)) / DAY
export const weekdayOf = (date) => new Date(dateToUtc(date)).getUTCDay()

/** True only for a day that exists, so not for 2023-02-30. */
export function isDate(text) {
  if (typeof text !== 'string' || !/^\d{4}-\d{2}-\d{2}$/.test(text)) return false
  // Every month has these days, and readers ask once for each contract.
  if (/-(0[1-9]|1[0-2])-(0[1-9]|1\d|2[0-8])$/.test(text)) return true
  const ms = dateToUtc(text)
  return !Number.isNaN(ms) && utcToDate(ms) === text
}

export function nthWeekday(year, month, weekday, n) {
  const first = new Date(Date.UTC(year, month - 1, 1)).getUTCDay()
  return makeDate(year, month, 1 + ((weekday - first + 7) % 7) + 7 * (n - 1))
}

export const lastWeekday = (year, month, weekday) => addDays(nthWeekday(year, month + 1, weekday, 1), -7)
