import { useMemo } from 'react'
import { inListOrder } from '@/src/services/watchlists'
import { useRecords } from './useRecords'

/** The watchlists in the user's order; undefined until they are read. Edits are in services/watchlists. */
export function useWatchlists() {
  const { records, error } = useRecords('watchlists')
  return { lists: useMemo(() => records && inListOrder(records), [records]), error }
}
