import { useMemo } from 'react'
import { usePreference } from '@/src/hooks/usePreference'
import { choiceOfStoredKeys, PRESETS } from './columns'

export const useSides = () => usePreference('chainSides', 'both')
export const useStrikeCount = () => usePreference('chainStrikes', 'all')
export const useEarlyExercise = () => usePreference('chainEarlyExercise', false)

/** The `keys` shown, and the `preset` that they are among the `presets`. The trader's own are one of those. */
export function useColumnChoice() {
  const [stored, store] = usePreference('chainColumnChoice')
  const [storedKeys] = usePreference('chainColumns')
  return useMemo(() => {
    const { preset, mine } = stored ?? choiceOfStoredKeys(storedKeys)
    const presets = mine ? [{ value: 'mine', label: 'Mine', keys: mine }, ...PRESETS] : PRESETS
    return {
      preset,
      presets,
      mine,
      keys: presets.find(({ value }) => value === preset).keys,
      setPreset: (next) => store({ preset: next, mine }),
      setMine: (keys) => store({ preset: 'mine', mine: keys }),
    }
  }, [stored, storedKeys, store])
}
