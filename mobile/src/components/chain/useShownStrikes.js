import { useMemo, useState } from 'react'
import { hasLeft, rangeAround, strikesWithin } from './strikeRange'

const NONE = []

/**
 * The strikes that the table lists. The range is fixed for each `listKey` and `request`: if it followed the spot,
 * rows would move under the trader's finger.
 */
export function useShownStrikes(model, count, listKey, request) {
  const [pinned, setPinned] = useState(null)
  let range = pinned?.listKey === listKey && pinned?.request === request ? pinned.range : null
  if (model && (!range || hasLeft(range, model.strikes, model.money))) {
    range = rangeAround(model.strikes, model.money, count, request.strike)
    setPinned({ listKey, request, range })
  }
  return useMemo(() => (model ? strikesWithin(model.strikes, range) : NONE), [model, range])
}
