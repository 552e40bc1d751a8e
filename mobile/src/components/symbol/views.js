import { useNavigation } from 'expo-router'
import { useCallback } from 'react'

// A view with `ownBar` takes the whole of a sideways screen, and brings the way back itself.
export const VIEWS = [
  { value: 'volume', label: 'Options Volume', needsOptions: true, ownBar: true },
  { value: 'chain', label: 'Chain', needsOptions: true, ownBar: true },
  { value: 'chart', label: 'Chart' },
  { value: 'notes', label: 'Notes' },
  { value: 'iv', label: 'IV', needsOptions: true },
]

/** Gives `open(tab, strike)`, which turns the symbol screen to that tab. */
export function useOpenTab() {
  const navigation = useNavigation()
  return useCallback((tab, strike) => navigation.setParams({ tab, strike }), [navigation])
}
