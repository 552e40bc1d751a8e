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

function Selection({ listed, link, children }) {
  const { symbol, list, stops } = listed
  const [choice, setChoice] = useState(() => ({ wanted: link ?? recallSeries(symbol), direction: 1 }))
  const { wanted, direction } = choice
  const { series, missing } = resolveSeries(list, wanted)
  // Pinned, so that its passing is noticed.
  if (series && !wanted) setChoice({ wanted: identify(series), direction })

  const select = useCallback((next) => setChoice({ wanted: identify(next), direction: 1 }), [])
  // From the latest choice rather than the rendered one, so that no tap is lost however fast they come.
  const step = useLatest((towards) =>
    setChoice((latest) => {
      const [next] = neighbours(stops, resolveSeries(list, latest.wanted).series, towards)
      return next ? { wanted: identify(next), direction: towards } : latest
    }),
  )

  const value = useMemo(
    () => ({ ...listed, series, missing: missing ? wanted : null, direction, select, step }),
    [listed, series, missing, wanted, direction, select, step],
  )
  return (
    <ExpiryContext value={value}>
      <KeepSelection symbol={symbol} series={series} link={link} onLink={select} />
      {children}
    </ExpiryContext>
  )
}

/**
 * One selected `series` for all of a symbol's tabs, out of its live `list`; the arrows visit the `stops`.
 * It starts at the link's `expiry` and `root`, else where the trader left this symbol. `missing` is the series
 * that was asked for, when another had to stand in.
 */
export function ExpiryProvider({ symbol, expiry, root, children }) {
  const { data, error, refetch } = useExpiries(symbol)
  const [filter, setFilter] = useState('all')
  const link = useMemo(() => (expiry ? { expiry: isDate(expiry) ? expiry : '', root } : null), [expiry, root])

  const listed = useMemo(() => {
    const list = data?.series ?? NONE
    const time = data?.time ? Date.parse(data.time) : null
    const stops = filterSeries(standardSeries(list), filter, time)
    return { symbol, listing: { data, error, refetch }, list, time, stops, filter, setFilter }
  }, [symbol, data, error, refetch, filter])

  return (
    <Selection listed={listed} link={link}>
      {children}
    </Selection>
  )
}
