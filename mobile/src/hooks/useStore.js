import { useLayoutEffect, useState, useSyncExternalStore } from 'react'
import { createStore } from '@/src/utils/createStore'

/** A store's value. With `select`, which must give a stable result, only a change of that part renders. */
export const useStore = (store, select = (value) => value) =>
  useSyncExternalStore(store.subscribe, () => select(store.get()))

/** A store of what this component last rendered as `value`. */
export function useAsStore(value) {
  const [store] = useState(() => createStore(value))
  useLayoutEffect(() => store.set(value), [store, value])
  return store
}
