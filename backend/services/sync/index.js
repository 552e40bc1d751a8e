import { cleanRecord, isRecordId, LIMITS, RECORD_KINDS, syncedRecordProblem } from '../../../shared/index.js'
import { Refusal } from '../../errors.js'
import { signInAgain } from '../accounts/sessions.js'
import { digest } from '../digest.js'
import { mergeRecords } from './merge.js'

export const PAGE = { records: 500, bytes: 512 * 1024 }

const CURSOR = /^([\w-]{32})\.(\d{1,15})$/

// The user is part of it, so that a cursor from a deleted account means nothing to a new one with its email.
const tagOf = (text) => digest(text).slice(0, 16)
const cursorPrefix = (epoch, user) => tagOf(epoch) + tagOf(user.id)

/** The counter in a cursor that this database gave to this user; null for any other. */
function readCursor(cursor, prefix, latest) {
  const [, given, counter] = CURSOR.exec(cursor) ?? []
  return given === prefix && Number(counter) <= latest ? Number(counter) : null
}

function cutToPage(rows) {
  let bytes = 0
  const end = rows.findIndex(
    ({ record }) => (bytes += Buffer.byteLength(JSON.stringify(record))) > PAGE.bytes,
  )
  return end === -1 ? rows : rows.slice(0, end)
}

const ownedBy = (user, record) => ({ ...record, userId: user.id })

function readEntry(kind, input) {
  const problem = syncedRecordProblem(kind, input)
  const id = isRecordId(input?.id) ? input.id : null
  if (problem)
    return { kind, id, refusal: { status: 'refused', reason: 'invalid', message: problem.message } }
  return { kind, id, record: cleanRecord(kind, input), basedOn: input.basedOn }
}

export function createSyncService({ store, clock }) {
  const serverTime = () => new Date(clock()).toISOString()

  /** One page of what changed after the cursor. `reset` says that the cursor is unknown, and this is everything. */
  async function pull(user, since) {
    const position = await store.records.position(user.id)
    if (!position) throw signInAgain()
    const prefix = cursorPrefix(position.epoch, user)
    const known = since ? readCursor(since, prefix, position.counter) : 0
    const range = { after: known ?? 0, upTo: position.counter, limit: PAGE.records }

    const rows = range.after < range.upTo ? await store.records.changes(user.id, range) : []
    const page = cutToPage(rows)
    const isCut = page.length < rows.length || page.length === PAGE.records
    const reached = isCut ? page.at(-1).counter : position.counter
    const recordsOf = (kind) =>
      page.filter((row) => row.kind === kind).map(({ record }) => ownedBy(user, record))
    return {
      ...Object.fromEntries(RECORD_KINDS.map((kind) => [kind, recordsOf(kind)])),
      cursor: `${prefix}.${reached}`,
      hasMore: reached < position.counter,
      reset: known === null,
      // This database gave the cursor to another user: the account that had this email, and was deleted.
      replaced: known === null && since.startsWith(tagOf(position.epoch)) && !since.startsWith(prefix),
      serverTime: serverTime(),
    }
  }

  /** Gives a result for each record: the watchlists in the order sent, then the notes, then the alerts. */
  async function push(user, batch) {
    if (RECORD_KINDS.reduce((sum, kind) => sum + batch[kind].length, 0) > LIMITS.pushRecords) {
      throw new Refusal(413, `A push holds at most ${LIMITS.pushRecords} records.`)
    }
    const entries = RECORD_KINDS.flatMap((kind) => batch[kind].map((input) => readEntry(kind, input)))
    const groups = RECORD_KINDS.map((kind) => ({
      kind,
      pushed: entries.filter((entry) => entry.kind === kind && entry.record),
    })).filter(({ pushed }) => pushed.length > 0)

    function decide(rows, usage) {
      const merges = groups.map(({ kind, pushed }) =>
        mergeRecords(
          kind,
          pushed,
          rows.filter((row) => row.kind === kind),
          { now: clock(), usage },
        ),
      )
      return {
        usage,
        writes: merges.flatMap(({ writes }) => writes),
        results: merges.flatMap(({ results }) => results),
      }
    }
    const idsByKind = Object.fromEntries(groups.map(({ kind, pushed }) => [kind, pushed.map(({ id }) => id)]))
    const merged = await store.records.update(user.id, idsByKind, decide)
    if (!merged) throw signInAgain()

    const results = entries.map(({ kind, id, refusal }) => {
      const { record, message = null, ...result } = refusal ?? merged.results.shift()
      return { kind, id, ...result, record: record ? ownedBy(user, record) : null, message }
    })
    return { results, serverTime: serverTime() }
  }

  return { pull, push }
}
