import { isDate } from '@ovc/shared'
import { useLocalSearchParams } from 'expo-router'
import { useLayoutEffect, useMemo, useState } from 'react'
import { useListedDay } from '@/src/components/days/useListedDay'
import { KeepSelection, linkOf, recallSeries } from '@/src/components/expiry/KeepSelection'
import { askedByLink, createSelection } from '@/src/components/expiry/selection'
import { useStore } from '@/src/hooks/useStore'
import { createRequiredContext } from '@/src/utils/createRequiredContext'
import { createStore } from '@/src/utils/createStore'

// It holds a store, since React answers a new context value by searching everything under it for readers.
const [ExpiryContext, useExpiryStore] = createRequiredContext('Expiry')

export { useExpiryStore }

/** The selection and its actions. With `select`, only a change of that part renders. */
export const useExpiry = (select) => useStore(useExpiryStore(), select)

/**
 * One selected `series` and one `date` (null for now) for all of a symbol's tabs, out of that day's `list`; the
 * arrows visit the `stops`. With `through`, and perhaps `from`, several series are added up. It starts as the link
 * says, else where the trader left this symbol. `missing` is the series that was asked for, when another stands in.
 * While a day's list loads, `list` is empty, and `series` and `stops` are names without figures.
 */
export function ExpiryProvider({ symbol, children }) {
  const params = useLocalSearchParams()
  const link = linkOf(params)
  const [asked] = useState(() => {
    const fallback = isDate(params.near) ? { near: params.near } : recallSeries(symbol)
    return createStore({ ...askedByLink(link, fallback), filter: 'all', isStripOpen: false })
  })
  const day = useListedDay(symbol, asked)
  // Only the chart can show a sum; the other tabs show its last series.
  const showsSums = (params.tab ?? 'volume') === 'volume'
  const selection = useMemo(
    () => createSelection({ symbol, asked, day, showsSums }),
    [symbol, asked, day, showsSums],
  )
  const hasQuietStandIn = useStore(selection, (selected) => selected.hasQuietStandIn)
  useLayoutEffect(() => {
    if (hasQuietStandIn) selection.get().adoptStandIn()
  }, [selection, hasQuietStandIn])

  return (
    <ExpiryContext value={selection}>
      <KeepSelection asked={asked} selection={selection} link={link} />
      {children}
    </ExpiryContext>
  )
}
