import { candleColumns, INTERVALS } from '@ovc/shared'
import { useMemo } from 'react'
import { useCandles } from '@/src/hooks/market'
import { usePreference } from '@/src/hooks/usePreference'

export const DEFAULT_INTERVAL = '1D'
export const INTERVAL_OPTIONS = INTERVALS.map((value) => ({ value, label: value }))

const DEFAULTS = { interval: DEFAULT_INTERVAL, indicators: [] }

/** A symbol's `{ symbol, interval, indicators }`, and a function that saves changed fields. */
export function useChartPrefs(symbol) {
  const [prefs, setPrefs] = usePreference(`chartPrefs:${symbol}`, DEFAULTS)
  return [prefs, (changes) => setPrefs({ ...prefs, symbol, ...changes })]
}

/** The polled query, and its candles as `columns`, which is null until there are some. */
export function useCandleColumns(symbol, interval) {
  const query = useCandles(symbol, interval)
  const candles = query.data?.candles
  const columns = useMemo(
    () => (candles?.length ? candleColumns(candles, interval) : null),
    [candles, interval],
  )
  return { query, columns }
}
