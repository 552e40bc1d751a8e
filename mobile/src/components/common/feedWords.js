import { DAY, MINUTE } from '@ovc/shared'
import { formatDate, formatMarketDate, formatMarketTime } from '@/src/utils/formatDates'

const AGE_UNITS = [
  ['yr', 365 * DAY],
  ['mo', 30 * DAY],
  ['d', DAY],
  ['h', 60 * MINUTE],
  ['min', MINUTE],
]

/** 15 min, 2 h, 3 yr. The age must be a minute or more. */
export function formatAge(ms) {
  const [unit, size] = AGE_UNITS.find(([, length]) => ms >= length)
  return `${Math.floor(ms / size)} ${unit}`
}

/** When a reply's figures are from: both dates where they differ, and a clock time only if the source gave one. */
export function formatAsOf({ time, hasClockTime = true, oiDate, volumeDate }, { seconds }) {
  if (oiDate && volumeDate && oiDate !== volumeDate)
    return `Volume ${formatDate(volumeDate, 'MMM d')} · OI ${formatDate(oiDate, 'MMM d')}`
  if (!time) return oiDate && `OI ${formatDate(oiDate)}`
  return hasClockTime ? formatMarketTime(time, { seconds }) : formatMarketDate(time)
}
