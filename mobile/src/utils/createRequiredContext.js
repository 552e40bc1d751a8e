import { createContext, use } from 'react'

/** A context, and a hook that throws outside its provider. */
export function createRequiredContext(name) {
  const Context = createContext(null)
  function useRequired() {
    const value = use(Context)
    if (value === null) throw new Error(`use${name} needs a ${name}Provider above it.`)
    return value
  }
  return [Context, useRequired]
}
