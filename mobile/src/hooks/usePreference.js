import { useCallback } from 'react'
import { useStore } from '@/src/hooks/useStore'
import { preferences, setPreference } from '@/src/services/storage/preferences'

/** Like `useState`, but shared by name and kept across restarts. */
export function usePreference(name, fallback) {
  const value = useStore(preferences, (all) => all[name])
  return [value ?? fallback, useCallback((next) => setPreference(name, next), [name])]
}
