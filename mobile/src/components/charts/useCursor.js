import { useMemo } from 'react'
import { useSharedValue } from 'react-native-reanimated'
import { createStore } from '@/src/utils/createStore'

/**
 * The x value under the crosshair, or null. The crosshair follows `held` on the UI thread; `store` mirrors it for
 * the tooltip, and changes only when the snapped value does.
 */
export function useCursor() {
  const held = useSharedValue(null)
  return useMemo(() => {
    const store = createStore(null)
    function set(value) {
      held.set(value)
      store.set(value)
    }
    return { held, store, set }
  }, [held])
}
