// Each contract's prices by the minute, for the last few trading days. In the symbol's scope, by volumeDate:
//
//   minutes/<date>/push/<series>/<time>     what one snapshot said, until its half hour is sealed
//   minutes/<date>/block/<series>/<start>   a sealed half hour
//   minutes/<date>/range/<series>           each contract's high and low in each of the day's blocks
//   minutes/<date>/span/<series>            its high and low over all of those
//   minutes/head                            the days that are kept, and those still to be deleted
import { MINUTE, seriesKey } from '../../../../shared/index.js'

export const BLOCK_MINUTES = 30
export const BLOCK_MS = BLOCK_MINUTES * MINUTE

export const MINUTES_HEAD = 'minutes/head'
/** `days` has the first time of each date. `backfillMark` changes whenever the past does. */
export const NO_MINUTES = { newestTime: 0, days: {}, dropped: [], backfillMark: null }

// A lane is one series on one date: `{ date, root, expiry }`. Times in keys are ms, padded so that they sort.
export const timeInKey = (ms) => String(Math.max(0, Math.ceil(ms))).padStart(14, '0')
export const prefixOf = {
  day: (date) => `minutes/${date}/`,
  dayPushes: (date) => `minutes/${date}/push/`,
  pushes: (lane) => `minutes/${lane.date}/push/${seriesKey(lane)}/`,
  blocks: (lane) => `minutes/${lane.date}/block/${seriesKey(lane)}/`,
}
export const pushKey = (lane, time) => prefixOf.pushes(lane) + timeInKey(time)
export const blockKey = (lane, time) => prefixOf.blocks(lane) + timeInKey(blockStart(lane, time))
export const rangeKey = (lane) => `minutes/${lane.date}/range/${seriesKey(lane)}`
export const spanKey = (lane) => `minutes/${lane.date}/span/${seriesKey(lane)}`

export function parsePushKey(key) {
  const [, date, , root, expiry, time] = key.split(/[/ ]/)
  return { key, lane: { date, root, expiry }, time: Number(time) }
}

/** Each series' half hours start at a minute of its own, so that sealing is spread evenly over the day. */
export function blockStart(series, time) {
  const hash = [...seriesKey(series)].reduce((sum, letter) => (sum * 37 + letter.charCodeAt(0)) % 1009, 0)
  return time - ((time + (hash % BLOCK_MINUTES) * MINUTE) % BLOCK_MS)
}
