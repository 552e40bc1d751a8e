import { createSession } from '@/src/services/createSession'
import { createAccountStore } from '@/src/services/storage/accountStore'
import { createAlertMarks } from '@/src/services/storage/alertMarks'
import { createRecordStore } from '@/src/services/storage/recordStore'
import { createSyncEngine } from './syncEngine'
import { createSyncQueue } from './syncQueue'
import { createSyncSchedule } from './syncSchedule'

/**
 * A device's session, records and sync, put together from the platform's parts: the app passes Expo's, and tests
 * pass their own. `onChange(kinds)` is awaited after each write, be it an edit or a sync.
 */
export function createDevice({ client, secrets, database, drafts, newId, now, onChange = () => {} }) {
  function onEdit(kinds) {
    schedule.afterEdit()
    return onChange(kinds)
  }
  const recordStore = createRecordStore({ database, newId, now, onChange: onEdit })
  const syncQueue = createSyncQueue({ database, newId, now, onChange })
  const accountStore = createAccountStore({ database, drafts, onChange: onEdit })
  const session = createSession({ client, secrets, accountStore })
  const engine = createSyncEngine({ http: client.http, session, queue: syncQueue })
  const schedule = createSyncSchedule({ sync: engine.sync })
  return {
    session,
    accountStore,
    recordStore,
    alertMarks: createAlertMarks({ database, onChange }),
    syncQueue,
    schedule,
    sync: engine.sync,
    syncFailure: engine.failure,
  }
}
