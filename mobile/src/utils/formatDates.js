import { newYorkDate, newYorkMinutes } from '@ovc/shared'
import { format } from 'date-fns/format'
import { parseISO } from 'date-fns/parseISO'

// Axes and labels write the same few dates again at each redraw.
const written = new Map()
const DATES_KEPT = 2000

/** A 'YYYY-MM-DD' date in a date-fns pattern. It reads the same in every time zone. */
export function formatDate(date, pattern = 'MMM d, yyyy') {
  const key = date + pattern
  if (written.size >= DATES_KEPT) written.clear()
  if (!written.has(key)) written.set(key, format(parseISO(date), pattern))
  return written.get(key)
}

const toMs = (time) => (typeof time === 'string' ? Date.parse(time) : time)
const pad = (number) => String(Math.floor(number)).padStart(2, '0')

/** New York's clock at an ISO time or ms: 15:30, or 15:30:05. */
export function formatMarketClock(time, { seconds = false } = {}) {
  const minutes = newYorkMinutes(toMs(time))
  const clock = `${pad(minutes / 60)}:${pad(minutes % 60)}`
  return seconds ? `${clock}:${pad((toMs(time) / 1000) % 60)}` : clock
}

export const formatMarketDate = (time, pattern) => formatDate(newYorkDate(toMs(time)), pattern)

/** Aug 18, 2023 16:00 ET */
export const formatMarketTime = (time, options) =>
  `${formatMarketDate(time)} ${formatMarketClock(time, options)} ET`

/** For the user's own events, such as a note's last edit. */
export const formatLocalTime = (time) => format(toMs(time), 'MMM d, yyyy HH:mm')
