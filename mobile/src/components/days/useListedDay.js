import { marketOpen } from '@ovc/shared'
import { useEffect, useMemo, useRef, useState } from 'react'
import { expiriesQuery, refreshSymbol } from '@/src/api/market'
import { prefetch } from '@/src/api/prefetch'
import { useDays, useExpiries } from '@/src/hooks/market'
import { useSettled } from '@/src/hooks/useSettled'
import { neighbourDays } from './dayList'

const NONE = []
const LISTS_AHEAD = 2

// A day that comes or is forgotten changes its neighbours' OI change too, and neither they nor held chains are polled.
function useRefreshOnChange(symbol, state) {
  const known = useRef(state)
  useEffect(() => {
    if (state === undefined) return
    if (known.current !== undefined && known.current !== state) refreshSymbol(symbol)
    known.current = state
  }, [symbol, state])
}

/**
 * A symbol's `days`, the `date` on show (null for now) and that day's expiry `listing`. An `askedDate` that is not
 * on record is `lostDate`, and gives now. A symbol whose series have all expired shows its last day.
 */
export function useListedDay(symbol, askedDate, fetchesAhead) {
  const onRecord = useDays(symbol).data?.days
  const days = onRecord ?? NONE
  const lostDate = askedDate && onRecord && !days.includes(askedDate) ? askedDate : null
  const pastDate = lostDate ? null : askedDate
  const live = useExpiries(symbol, null, { enabled: !pastDate })
  const liveSeries = live.data?.series
  const date = pastDate ?? (liveSeries?.length === 0 ? (days.at(-1) ?? null) : null)

  // A list costs the server every series of its day, so days that are only scrubbed past ask for none.
  const restingDate = useSettled(date)
  const past = useExpiries(symbol, date, { enabled: date !== null && date === restingDate })
  useEffect(() => {
    if (!fetchesAhead) return
    const around = [-1, 1].flatMap((direction) => neighbourDays(days, restingDate, direction, LISTS_AHEAD))
    for (const day of around) prefetch(expiriesQuery(symbol, day))
  }, [symbol, days, restingDate, fetchesAhead])

  useRefreshOnChange(symbol, onRecord)
  useRefreshOnChange(symbol, live.data?.oiDate)

  const { data, error, refetch } = date ? past : live
  const [lastLoaded, setLastLoaded] = useState(data)
  if (data && data !== lastLoaded) setLastLoaded(data)
  const known = data ?? lastLoaded

  return useMemo(
    () => ({
      days,
      date,
      lostDate,
      liveSeries,
      listing: { data, error, refetch },
      list: data?.series ?? NONE,
      lastList: known?.series ?? NONE,
      // A day's volume can come with the next morning's file, whose time would count days to expiry one short.
      time: date ? marketOpen(date) : known?.time ? Date.parse(known.time) : null,
    }),
    [days, date, lostDate, liveSeries, data, error, refetch, known],
  )
}
