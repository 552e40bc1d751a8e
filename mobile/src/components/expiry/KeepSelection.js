import { isDate } from '@ovc/shared'
import { useNavigation } from 'expo-router'
import { useEffect, useRef } from 'react'
import { useLatest } from '@/src/hooks/useLatest'
import { useSettled } from '@/src/hooks/useSettled'
import { preferences, setPreference } from '@/src/services/storage/preferences'
import { identify } from './seriesList'

const PREFERENCE = 'seriesBySymbol'
const SYMBOLS_KEPT = 200

const remembered = () => preferences.get()[PREFERENCE] ?? {}

export const recallSeries = (symbol) => remembered()[symbol] ?? null

function rememberSeries(symbol, series) {
  const others = Object.entries(remembered()).filter(([other]) => other !== symbol)
  setPreference(PREFERENCE, Object.fromEntries([...others, [symbol, series]].slice(-SYMBOLS_KEPT)))
}

const dateIn = (text) => (isDate(text) ? text : undefined)

/** The selection's part of a route's params. An `expiry` that is no date reads as '', so that it can be reported. */
export function linkOf({ expiry, root, date, from, through }) {
  return {
    expiry: expiry ? (dateIn(expiry) ?? '') : undefined,
    root: expiry && root ? String(root).toUpperCase() : undefined,
    date: dateIn(date),
    from: dateIn(from),
    through: through === 'all' ? through : dateIn(through),
  }
}

/**
 * Writes what is `shown` to the address, remembers the series `toRemember`, and calls `onLink` when something else
 * changes the address's `link`. A component of its own, so that catching up with a step renders nothing else.
 */
export function KeepSelection({ symbol, shown, toRemember, link, onLink }) {
  const navigation = useNavigation()
  const linkText = JSON.stringify(link)
  const written = useRef(linkText)
  const remember = useLatest(() => toRemember && rememberSeries(symbol, identify(toRemember)))

  const write = useLatest(() => {
    remember()
    if (!shown || JSON.stringify(shown) === written.current) return
    written.current = JSON.stringify(shown)
    // Changing the parameters adds no history, so Back leaves the symbol.
    navigation.setParams({ ...shown, near: undefined })
  })
  const settled = useSettled(JSON.stringify(shown))
  useEffect(() => write(), [write, settled])

  const follow = useLatest(() => {
    if (linkText === written.current) return
    written.current = linkText
    onLink(link)
  })
  useEffect(() => follow(), [follow, linkText])

  useEffect(() => () => void remember(), [remember])
  return null
}
