import { counted } from '../counted.js'
import { LIMITS, withSuffix } from './limits.js'

const QUOTAS = {
  watchlists: {
    limit: LIMITS.watchlists,
    counts: () => true,
    message: `You can have at most ${LIMITS.watchlists} watchlists. Delete one to make room.`,
  },
  alerts: {
    limit: LIMITS.activeAlerts,
    counts: (alert) => alert.state === 'active',
    message: `You can have at most ${LIMITS.activeAlerts} active alerts. Cancel one to make room.`,
  },
}

/** Whether the record is one of a user's 20 watchlists or 50 active alerts. */
export const takesSlot = (kind, record) => Boolean(record && !record.deleted && QUOTAS[kind]?.counts(record))

/** Why the user's `records` leave no room for one more of this kind, or null. */
export function roomProblem(kind, records) {
  const taken = records.filter((record) => takesSlot(kind, record)).length
  return taken >= QUOTAS[kind]?.limit ? { field: null, message: QUOTAS[kind].message } : null
}

/** Like `roomProblem`, from the number of notes alone, since they are too many to read. */
export const noteRoomProblem = (count) =>
  count >= LIMITS.notes
    ? {
        field: null,
        message: `You can have at most ${counted(LIMITS.notes, 'note')}. Delete one to make room.`,
      }
    : null

const nameKey = (name) => name.trim().normalize().toLowerCase()
export const isSameName = (a, b) => nameKey(a) === nameKey(b)
const isNameTaken = (name, lists) => lists.some((list) => isSameName(list.name, name))

/** `name`, or else the first of "name (2)", "name (3)" and so on that none of `lists` has. */
export function freeName(name, lists) {
  let candidate = name
  for (let number = 2; isNameTaken(candidate, lists); number++) {
    candidate = withSuffix(name, ` (${number})`, LIMITS.watchlistName)
  }
  return candidate
}

const isSameAlert = (a, b) =>
  ['contractSymbol', 'condition', 'price', 'source', 'state'].every((field) => a[field] === b[field])

/**
 * Why `record` cannot be saved among the user's live `records`, as `{ field, message }`, or null. Only what the
 * edit changes is judged, so lists that a merge left over the limit stay editable.
 */
export function userRuleProblem(kind, record, records) {
  if (record.deleted) return null
  const previous = records.find(({ id }) => id === record.id)
  const others = records.filter((other) => other !== previous)

  if (kind === 'alerts' && previous && previous.state !== 'active') {
    return { field: 'state', message: `This alert is already ${previous.state}.` }
  }
  const isNewAlert = kind === 'alerts' && !previous && record.state === 'active'
  if (isNewAlert && others.some((other) => isSameAlert(other, record))) {
    return { field: 'price', message: 'You already have this alert.' }
  }
  const renamed = kind === 'watchlists' && !(previous && isSameName(previous.name, record.name))
  if (renamed && isNameTaken(record.name, others)) {
    return { field: 'name', message: `You already have a watchlist named "${record.name.trim()}".` }
  }
  return takesSlot(kind, record) && !takesSlot(kind, previous) ? roomProblem(kind, others) : null
}
