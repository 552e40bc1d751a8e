import { randomUUID } from 'expo-crypto'
import { client } from '@/src/api/client'
import { queryClient } from '@/src/api/queryClient'
import { accountOf } from './createSession'
import { database } from './storage/database'
import { draftStore } from './storage/draftStore'
import * as secrets from './storage/secrets'
import { createDevice } from './sync/createDevice'

export const RECORDS_KEY = 'records'
export const SYNC_SUMMARY = 'syncSummary'
export const STRAYS = 'strays'

async function showChanges(kinds) {
  const stale = [...kinds, SYNC_SUMMARY, STRAYS]
  const filter = { queryKey: [RECORDS_KEY], predicate: ({ queryKey }) => stale.includes(queryKey[1]) }
  // A first read that is still under way would otherwise be taken for the fresh one.
  await queryClient.cancelQueries(filter)
  // What no screen shows now would otherwise flash by later, though it may have moved to another account.
  queryClient.removeQueries({
    ...filter,
    predicate: (query) => filter.predicate(query) && query.getObserversCount() === 0,
  })
  await queryClient.invalidateQueries(filter)
}

export const { session, accountStore, recordStore, alertMarks, syncQueue, schedule, sync, syncFailure } =
  createDevice({
    client,
    secrets,
    database,
    drafts: draftStore,
    newId: randomUUID,
    onChange: showChanges,
  })

/** `action`, with the current account as its first argument. */
export const forCurrentAccount =
  (action) =>
  async (...args) => {
    await session.load()
    return action(accountOf(session.state.get()), ...args)
  }

// `useRecords` without React. Each takes the kind first.
export const listRecords = forCurrentAccount(recordStore.list)
export const saveRecords = forCurrentAccount(recordStore.save)
export const removeRecord = forCurrentAccount(recordStore.remove)
export const saveRecord = async (kind, record) => (await saveRecords(kind, [record]))[0]
