import {
  compareVersions,
  freeName,
  isSameName,
  nextStamp,
  roomProblem,
  takesSlot,
} from '../../../shared/index.js'
import { digest } from '../digest.js'
import { chargeStorage } from './storageLimit.js'

// A push that was stored with another stamp or name no longer equals its record, so a retry would look like a new
// edit. Each row remembers the last few such pushes.
const AMENDMENTS_KEPT = 32

const fingerprintOf = (record) => digest(JSON.stringify(record)).slice(0, 16)

function amendmentOf(pushed, { amended }) {
  const fingerprint = amended.length > 0 && fingerprintOf(pushed)
  return amended.find(({ sent }) => sent === fingerprint)
}

function newestOfEach(pushed) {
  const newest = new Map()
  for (const entry of pushed) {
    const rival = newest.get(entry.record.id)
    if (!rival || compareVersions(entry.record, rival.record) > 0) newest.set(entry.record.id, entry)
  }
  return newest.values()
}

/** The pushed records that beat what is stored, by id, with future stamps clamped. */
function pickWinners(pushed, stored, now) {
  const winners = new Map()
  for (const { record: original, basedOn } of newestOfEach(pushed)) {
    const current = stored.get(original.id)
    if (current && amendmentOf(original, current)) continue
    if (current && basedOn && basedOn !== current.record.updatedAt) continue
    const latestAllowed = nextStamp(now, current?.record)
    const record = original.updatedAt > latestAllowed ? { ...original, updatedAt: latestAllowed } : original
    if (current && compareVersions(record, current.record) <= 0) continue
    winners.set(record.id, { original, record, amended: current?.amended ?? [] })
  }
  return winners
}

/** Fits the winners into the user's quota and names, judged by what the whole batch leaves. Gives those that fail. */
function applyUserRules(kind, winners, stored) {
  const inSlots = [...stored.values()]
    .map((row) => row.record)
    .filter((record) => takesSlot(kind, record) && !winners.has(record.id))

  // A record that keeps its slot and its name goes first, so a newcomer can take neither.
  function seniority({ record }) {
    const before = stored.get(record.id)?.record
    if (!takesSlot(kind, before)) return 0
    return kind === 'watchlists' && !isSameName(before.name, record.name) ? 1 : 2
  }
  const claims = [...winners.values()]
    .filter(({ record }) => takesSlot(kind, record))
    .sort(
      (a, b) =>
        seniority(b) - seniority(a) || Date.parse(a.record.updatedAt) - Date.parse(b.record.updatedAt),
    )

  const withoutRoom = new Map()
  for (const claim of claims) {
    const problem = roomProblem(kind, inSlots)
    if (problem) {
      withoutRoom.set(claim.record.id, problem.message)
      continue
    }
    if (kind === 'watchlists') claim.record = { ...claim.record, name: freeName(claim.record.name, inSlots) }
    inSlots.push(claim.record)
  }
  return withoutRoom
}

function toWrite(kind, { original, record, amended }) {
  const amendment = compareVersions(original, record) !== 0 && {
    sent: fingerprintOf(original),
    kept: fingerprintOf(record),
  }
  return {
    kind,
    record,
    takesSlot: takesSlot(kind, record),
    amended: amendment ? [amendment, ...amended].slice(0, AMENDMENTS_KEPT) : amended,
  }
}

const isStoredAs = (pushed, row) =>
  compareVersions(pushed, row.record) === 0 || amendmentOf(pushed, row)?.kept === fingerprintOf(row.record)

/**
 * Merges `pushed`, a list of `{ record, basedOn }` of one kind, into the stored `rows`, which must include every
 * row that takes a slot. Gives the rows to write, which it adds to `usage`, and a result for each pushed record.
 */
export function mergeRecords(kind, pushed, rows, { now, usage }) {
  const stored = new Map(rows.map((row) => [row.record.id, row]))
  const winners = pickWinners(pushed, stored, now)
  const withoutRoom = applyUserRules(kind, winners, stored)
  const writes = []
  for (const [id, winner] of winners) {
    const row = toWrite(kind, winner)
    const refusal = withoutRoom.get(id) ?? chargeStorage(usage, row, stored.get(id))
    if (refusal) withoutRoom.set(id, refusal)
    else writes.push(row)
  }
  for (const row of writes) stored.set(row.record.id, row)

  const results = pushed.map(({ record }) => {
    if (withoutRoom.has(record.id))
      return { status: 'refused', reason: 'limit', message: withoutRoom.get(record.id) }
    const row = stored.get(record.id)
    return { status: isStoredAs(record, row) ? 'saved' : 'superseded', record: row.record }
  })
  return { writes, results }
}
