import { randomUUID } from 'expo-crypto'
import { client } from '@/src/api/client'
import { queryClient } from '@/src/api/queryClient'
import { accountOf, createSession } from './createSession'
import { database } from './storage/database'
import { createRecordStore } from './storage/recordStore'
import * as secrets from './storage/secrets'

export const RECORDS_KEY = 'records'

async function showChanges(kinds) {
  const filter = { queryKey: [RECORDS_KEY], predicate: ({ queryKey }) => kinds.includes(queryKey[1]) }
  // A first read that is still under way would otherwise be taken for the fresh one.
  await queryClient.cancelQueries(filter)
  await queryClient.invalidateQueries(filter)
}

export const recordStore = createRecordStore({ database, newId: randomUUID, onChange: showChanges })
export const session = createSession({ client, secrets, recordStore })

const forCurrentAccount =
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
