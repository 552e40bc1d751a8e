// The `volumes` record: a column for each of a series' last few finished days, so that a scan reads one record.
import { aligned, unionOfIds } from '../../snapshots/columns.js'
import { standing } from './givenFigures.js'
import { keyOf, under } from './layout.js'

const BASELINE_DAYS = 20
// A contract missing from partial files finds its twenty days further back, as far as this.
const BASELINE_REACH = 60
/** `days` are `{ date, values }`, newest first. */
const NO_VOLUMES = { ids: new Float64Array(), days: [] }

/** For each row, how many of `days` have its volume, up to `limit`, and their total; and how many days that took. */
function tally(ids, days, limit) {
  const [counts, totals] = [new Uint8Array(ids.length), new Float64Array(ids.length)]
  let daysUsed = 0
  days.forEach(({ values }, index) => {
    for (let row = 0; row < ids.length; row++) {
      if (counts[row] === limit || Number.isNaN(values[row])) continue
      counts[row]++
      totals[row] += values[row]
      daysUsed = index + 1
    }
  })
  return { counts, totals, daysUsed }
}

// Before the open, the newest finished day is still the one being scanned, so one more is kept.
function withDay(volumes, date, given) {
  const ids = unionOfIds(volumes.ids, given.ids)
  const days = volumes.days
    .filter((day) => day.date !== date)
    .map((day) => ({ ...day, values: aligned(day.values, volumes.ids, ids) }))
    .concat({ date, values: standing(given, 'volume', ids) })
    .sort((a, b) => (a.date < b.date ? 1 : -1))
    .slice(0, BASELINE_REACH + 1)
  return { ids, days: days.slice(0, tally(ids, days, BASELINE_DAYS + 1).daysUsed) }
}

/** Takes in a day's volume once a later day has begun, and says whether there was any to take. */
export async function updateVolumes(draft, head, { date, series }) {
  const stale = Object.values(series).filter(
    (entry) => entry.volumeDate === date && entry.volumeInputs !== entry.volumeRevision,
  )
  if (date === head.dates.at(-1) || stale.length === 0) return false
  const stored = await draft.get(stale.map(keyOf.volumes))
  const givens = await draft.get(stale.map((entry) => keyOf.given(entry, date)))
  for (const [index, entry] of stale.entries()) {
    draft.set(keyOf.volumes(entry), withDay(stored[index] ?? NO_VOLUMES, date, givens[index]))
    entry.volumeInputs = entry.volumeRevision
  }
  return true
}

/** Takes a date out of a series' record, and lets the next older day back in. */
export async function forgetVolume(draft, series, date) {
  const [stored] = await draft.get([keyOf.volumes(series)])
  if (!stored?.days.some((day) => day.date === date)) return
  const volumes = { ...stored, days: stored.days.filter((day) => day.date !== date) }
  const prefix = keyOf.given(series)
  const [older] = await draft.list(under(prefix, { to: stored.days.at(-1).date }), 1)
  draft.set(
    keyOf.volumes(series),
    older ? withDay(volumes, older.key.slice(prefix.length), older.value) : volumes,
  )
}

/** For each of `ids`, its last twenty days on record from `from` and before `before`: `{ counts, totals }`. */
export function volumeBaselines(stored, ids, { from, before }) {
  const volumes = stored ?? NO_VOLUMES
  const days = volumes.days.filter(({ date }) => date < before && !(date < from)).slice(0, BASELINE_REACH)
  const { counts, totals } = tally(volumes.ids, days, BASELINE_DAYS)
  return { counts: aligned(counts, volumes.ids, ids), totals: aligned(totals, volumes.ids, ids) }
}
