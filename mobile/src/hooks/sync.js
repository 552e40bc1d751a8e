import { addNetworkStateListener } from 'expo-network'
import { useEffect } from 'react'
import { AppState } from 'react-native'
import { client } from '@/src/api/client'
import { schedule, sync, SYNC_SUMMARY, syncFailure, syncQueue } from '@/src/services/device'
import { useAccountQuery } from './useRecords'
import { useStore } from './useStore'

function followAppState(state) {
  if (state === 'active') return schedule.start()
  schedule.stop()
  // The last edit may still be waiting for its turn.
  if (state === 'background') sync()
}

/** Keeps the account in sync for as long as there is a `token`. */
export function useAutoSync(token) {
  useEffect(() => {
    if (!token) return
    syncFailure.set(null)
    schedule.start()
    const appState = AppState.addEventListener('change', followAppState)
    const network = addNetworkStateListener(({ isConnected }) => isConnected && schedule.now())
    // The network may have been up all along, and the server back only now: any other reply shows it.
    const stopWatching = client.offline.subscribe((offline) => {
      if (!offline && syncFailure.get()?.status === null) schedule.now()
    })
    return () => {
      schedule.stop()
      appState?.remove()
      network.remove()
      stopWatching()
    }
  }, [token])
}

/** The queue's `summary` (undefined until read) and the last sync's `failure`, or null. */
export function useSyncStatus() {
  const { data, error } = useAccountQuery(SYNC_SUMMARY, syncQueue.summary)
  return { summary: data, failure: useStore(syncFailure) ?? error }
}
