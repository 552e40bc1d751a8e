import { useQuery } from '@tanstack/react-query'
import { useMemo } from 'react'
import { accountOf } from '@/src/services/createSession'
import {
  RECORDS_KEY,
  recordStore,
  removeRecord,
  saveRecord,
  saveRecords,
  session,
} from '@/src/services/device'
import { useStore } from './useStore'

/** Reads from the device for the current account, and again whenever a write makes `name` stale. */
export function useAccountQuery(name, read) {
  const ready = useStore(session.state, (state) => state.ready)
  const account = useStore(session.state, accountOf)
  return useQuery({
    queryKey: [RECORDS_KEY, name, account],
    queryFn: () => read(account),
    enabled: ready,
    staleTime: Infinity,
    refetchOnWindowFocus: false,
  })
}

/**
 * The current account's live 'watchlists', 'notes' or 'alerts', oldest first; undefined until they are read.
 * `save` takes a new record, an id with the fields that change, or `{ id, update: (stored) => fields }`. It resolves
 * to the stored record, or rejects with an error that is fit to show and may name a `field`.
 */
export function useRecords(kind) {
  const { data, error } = useAccountQuery(kind, (account) => recordStore.list(account, kind))
  const actions = useMemo(
    () => ({
      save: (record) => saveRecord(kind, record),
      saveMany: (records) => saveRecords(kind, records),
      remove: (id) => removeRecord(kind, id),
    }),
    [kind],
  )
  return { records: data, error, ...actions }
}
