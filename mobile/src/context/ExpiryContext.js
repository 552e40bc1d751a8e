import { isDate } from '@ovc/shared'
import { useNavigation } from 'expo-router'
import { useCallback, useEffect, useMemo, useRef, useState } from 'react'
import { recallSeries, rememberSeries } from '@/src/components/expiry/seriesMemory'
import {
  filterSeries,
  isSameSeries,
  neighbours,
  resolveSeries,
  standardSeries,
} from '@/src/components/expiry/seriesList'
import { useExpiries } from '@/src/hooks/market'
import { useLatest } from '@/src/hooks/useLatest'
import { useSettled } from '@/src/hooks/useSettled'
import { createRequiredContext } from '@/src/utils/createRequiredContext'

const NONE = []
const [ExpiryContext, useExpiry] = createRequiredContext('Expiry')
export { useExpiry }

const identify = ({ root, expiry }) => ({ root, expiry })

// In a component of its own, so that catching up with the selection renders nothing else.
function KeepSelection({ symbol, series, link, onLink }) {
  const navigation = useNavigation()
  const root = series?.root
  const expiry = series?.expiry
  const settled = useSettled(useMemo(() => expiry && { root, expiry }, [root, expiry]))
  const written = useRef(link)

  useEffect(() => {
    if (!settled) return
    written.current = settled
    rememberSeries(symbol, settled)
    // Changing the parameters adds no history, so Back leaves the symbol.
    navigation.setParams(settled)
  }, [navigation, symbol, settled])

  useEffect(() => {
    if (link && !isSameSeries(link, written.current)) onLink(link)
  }, [link, onLink])

  const remember = useLatest(() => series && rememberSeries(symbol, identify(series)))
  useEffect(() => remember, [remember])
  return null
}

/**
 * One selected series for all of a symbol's tabs. It starts at the link's `expiry` and `root`, else where the
 * trader left this symbol. `missing` is the series that was asked for, when another had to stand in.
 */
export function ExpiryProvider({ symbol, expiry, root, children }) {
  const listing = useExpiries(symbol)
  const link = useMemo(() => (expiry ? { expiry: isDate(expiry) ? expiry : '', root } : null), [expiry, root])
  const [{ wanted, direction }, setChoice] = useState(() => ({
    wanted: link ?? recallSeries(symbol),
    direction: 1,
  }))
  const [filter, setFilter] = useState('all')

  const { data, error, refetch } = listing
  const list = data?.series ?? NONE
  const time = data?.time ? Date.parse(data.time) : null
  const stops = useMemo(() => filterSeries(standardSeries(list), filter, time), [list, filter, time])
  const { series, missing } = resolveSeries(list, wanted)
  // Pinned, so that its passing is noticed.
  if (series && !wanted) setChoice({ wanted: identify(series), direction })

  const select = useCallback((next) => setChoice({ wanted: identify(next), direction: 1 }), [])
  // From the latest choice rather than the rendered one, so that no tap is lost however fast they come.
  const step = useLatest((towards) =>
    setChoice((choice) => {
      const [next] = neighbours(stops, resolveSeries(list, choice.wanted).series, towards)
      return next ? { wanted: identify(next), direction: towards } : choice
    }),
  )

  const value = useMemo(
    () => ({
      symbol,
      listing: { data, error, refetch },
      list,
      time,
      stops,
      series,
      missing: missing ? wanted : null,
      direction,
      filter,
      setFilter,
      select,
      step,
    }),
    [
      symbol,
      data,
      error,
      refetch,
      list,
      time,
      stops,
      series,
      missing,
      wanted,
      direction,
      filter,
      select,
      step,
    ],
  )
  return (
    <ExpiryContext value={value}>
      <KeepSelection symbol={symbol} series={series} link={link} onLink={select} />
      {children}
    </ExpiryContext>
  )
}
