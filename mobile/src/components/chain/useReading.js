import { useCallback, useEffect, useState } from 'react'
import { useLatest } from '@/src/hooks/useLatest'

/** Leaves `read()` under `name` in the symbol screen's `place` store, for when the trader comes back to this tab. */
export function useKeep(place, name, read) {
  const keep = useLatest(() => place.set({ ...place.get(), [name]: read() }))
  useEffect(() => keep, [keep])
}

/**
 * What the trader has asked of the chain on this visit to the symbol, and a function that changes some of it.
 * None of it is a saved preference.
 *
 * - `request` is the last place asked for: `{ strike, type? }`, `{ delta, type }`, or `{}` for the spot.
 * - `marked` is false once the request's strike is no longer the chosen one.
 * - `bothSides` shows a hidden side, and `wholeSeries` names a series shown with all its strikes.
 */
export function useReading(place, strike) {
  const [reading, setReading] = useState(
    () => place.get()?.reading ?? { request: { strike }, marked: true, given: strike },
  )
  const change = useCallback((fields) => setReading((last) => ({ ...last, ...fields })), [])
  useKeep(place, 'reading', () => reading)

  // The screen hands back a strike that the chain chose, which is then no new request.
  if (strike !== reading.given) {
    const isNew = strike && strike !== reading.told
    change({
      given: strike,
      told: null,
      marked: Boolean(strike),
      ...(isNew && { request: { strike, mayStay: true } }),
    })
  }
  return [reading, change]
}
