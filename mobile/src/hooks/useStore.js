import { useSyncExternalStore } from 'react'

/** A store's value. With `select`, which must give a stable result, only a change of that part renders. */
export const useStore = (store, select = (value) => value) =>
  useSyncExternalStore(store.subscribe, () => select(store.get()))
