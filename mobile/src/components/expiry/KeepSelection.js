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

/** Writes the selection to the address and remembers its series, once it rests. It follows a `link` that something else changes. */
export function KeepSelection({ asked, selection, link }) {
  const navigation = useNavigation()
  const linkText = JSON.stringify(link)
  const written = useRef(linkText)

  function linkTo({ series, isOwn, date }) {
    const { from, through } = asked.get()
    return series && linkOf({ ...((isOwn || date) && series), date, from, through })
  }
  const remember = useLatest(() => {
    const { symbol, toRemember } = selection.get()
    if (toRemember) rememberSeries(symbol, identify(toRemember))
  })
  const write = useLatest(() => {
    remember()
    const shown = linkTo(selection.get())
    if (!shown || JSON.stringify(shown) === written.current) return
    written.current = JSON.stringify(shown)
    // Changing the parameters adds no history, so Back leaves the symbol.
    navigation.setParams({ ...shown, near: undefined })
  })
  const settled = JSON.stringify(linkTo(useSettled(selection)))
  useEffect(() => write(), [write, settled])

  const follow = useLatest(() => {
    if (linkText === written.current) return
    written.current = linkText
    selection.get().followLink(link)
  })
  useEffect(() => follow(), [follow, linkText])

  useEffect(() => () => void remember(), [remember])
  return null
}
