import { RECORD_KINDS } from '@ovc/shared'
import pLimit from 'p-limit'
import { syncApi } from '@/src/api/sync'
import { accountOf, canSync } from '@/src/services/createSession'
import { shareTurn } from '@/src/utils/shareTurn'
import { createStore } from '@/src/utils/createStore'

const ofKind = (rows, kind) => rows.filter((row) => row.kind === kind)

// With `basedOn`, an edit that another device pushed since our pull comes back to be merged, and is not overwritten.
const toPushed = ({ kind, record, base }) =>
  kind === 'alerts' ? record : { ...record, basedOn: base?.updatedAt }

/** `sync()` pulls and then pushes everything for the signed-in account. `failure` holds why the last one failed. */
export function createSyncEngine({ http, session, queue }) {
  const failure = createStore(null)

  // Pulling first gives every push a cursor, by which a later restore of the server is noticed.
  async function exchange(account, api, isCurrent) {
    for (let hasMore = true; hasMore;) {
      const page = await api.pull(await queue.cursor(account))
      if (!isCurrent()) return
      await queue.applyPage(account, page)
      hasMore = page.hasMore
    }
    for (let rows; (rows = await queue.takeBatch(account)).length > 0;) {
      if (!isCurrent()) return
      const batch = RECORD_KINDS.map((kind) => [kind, ofKind(rows, kind).map(toPushed)])
      const results = await api.push(Object.fromEntries(batch))
      const sent = RECORD_KINDS.flatMap((kind) =>
        ofKind(rows, kind).map(({ record }) => ({ kind, id: record.id, sent: record })),
      )
      if (results.length !== sent.length) throw new Error('The server did not answer for every record.')
      await queue.applyResults(
        account,
        sent.map((item, index) => ({ ...results[index], ...item })),
      )
    }
    await queue.markSynced(account)
  }

  async function run() {
    await session.load()
    const start = session.state.get()
    const isCurrent = () => session.state.get().token === start.token
    try {
      if (canSync(start)) await exchange(accountOf(start), syncApi(http, start.token), isCurrent)
      failure.set(null)
    } catch (error) {
      failure.set(isCurrent() ? error : null)
    }
    return failure.get()
  }

  /** One at a time: calls during a sync share the next one. Resolves to the error, or null; never rejects. */
  const sync = shareTurn(pLimit(1), run)

  return { sync, failure }
}
