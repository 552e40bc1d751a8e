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
} from '@/src/services/records'
import { useStore } from './useStore'

/**
 * The current account's live 'watchlists', 'notes' or 'alerts', oldest first; undefined until they are read.
 * `save` takes a new record, an id with the fields that change, or `{ id, update: (stored) => fields }`. It resolves
 * to the stored record, or rejects with an error that is fit to show and may name a `field`.
 */
export function useRecords(kind) {
  const ready = useStore(session.state, (state) => state.ready)
  const account = useStore(session.state, accountOf)
  const { data, error } = useQuery({
    queryKey: [RECORDS_KEY, kind, account],
    queryFn: () => recordStore.list(account, kind),
    enabled: ready,
    staleTime: Infinity,
    refetchOnWindowFocus: false,
  })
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
