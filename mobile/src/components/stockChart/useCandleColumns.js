import { candleColumns } from '@ovc/shared'
import { useMemo } from 'react'
import { useCandles } from '@/src/hooks/market'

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
