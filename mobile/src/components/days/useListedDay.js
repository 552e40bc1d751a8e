import { marketOpen } from '@ovc/shared'
import { useEffect, useRef, useState } from 'react'
import { expiriesQuery, refreshSymbol } from '@/src/api/market'
import { hashOf, heldFor, prefetch } from '@/src/api/prefetch'
import { useFeedSource } from '@/src/hooks/feedStatus'
import { useDays, useExpiries } from '@/src/hooks/market'
import { usePainted, useSettled } from '@/src/hooks/useSettled'
import { useAsStore } from '@/src/hooks/useStore'
import { deriveStore } from '@/src/utils/createStore'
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

function resolveDate(askedDate, onRecord, liveSeries) {
  const days = onRecord ?? NONE
  const lostDate = askedDate && onRecord && !days.includes(askedDate) ? askedDate : null
  const pastDate = lostDate ? null : askedDate
  const date = pastDate ?? (liveSeries?.length === 0 ? (days.at(-1) ?? null) : null)
  return { days, date, lostDate, liveSeries }
}

function createDay(symbol, asked, fetched) {
  const dates = deriveStore([asked, fetched], ({ date }, { onRecord, live }) =>
    resolveDate(date, onRecord, live.data?.series),
  )
  const listings = deriveStore([dates, fetched], ({ date }, { live, past, pastDate }) => {
    const { data, error, refetch } = date ? past : live
    if (!date || date === pastDate) return { data, error, refetch }
    return { data: heldFor(hashOf(expiriesQuery(symbol, date))), error: null, refetch }
  })
  return deriveStore([dates, listings, fetched], (resolved, listing, { lastLoaded, feed }) => {
    const known = listing.data ?? lastLoaded
    return {
      ...resolved,
      // Another feed makes another day, so that its views get their own cache keys.
      feed,
      listing,
      list: listing.data?.series ?? NONE,
      lastList: known?.series ?? NONE,
      // A day's volume can come with the next morning's file, whose time would count days to expiry one short.
      time: resolved.date ? marketOpen(resolved.date) : known?.time ? Date.parse(known.time) : null,
    }
  })
}

const dateIn = ({ date }) => date
const isBrowsing = ({ date, isStripOpen }) => isStripOpen || date !== null

/**
 * A store of a symbol's `days`, the `date` on show (null for now) and that day's expiry `listing`, for the store of
 * what is `asked`. A date that is not on record is `lostDate`, and gives now. A symbol whose series have all expired
 * shows its last day. A step first paints the list that is held, and polling follows.
 */
export function useListedDay(symbol, asked) {
  const onRecord = useDays(symbol).data?.days
  const askedDate = usePainted(asked, dateIn)
  const live = useExpiries(symbol, null, { enabled: !resolveDate(askedDate, onRecord).date })
  const { days, date } = resolveDate(askedDate, onRecord, live.data?.series)

  // A list costs the server every series of its day, so days that are only scrubbed past ask for none.
  const restingDate = resolveDate(useSettled(asked, dateIn), onRecord, live.data?.series).date
  const past = useExpiries(symbol, date, { enabled: date !== null && date === restingDate })
  const fetchesAhead = usePainted(asked, isBrowsing)
  useEffect(() => {
    if (!fetchesAhead) return
    const around = [-1, 1].flatMap((direction) => neighbourDays(days, restingDate, direction, LISTS_AHEAD))
    for (const day of around) prefetch(expiriesQuery(symbol, day))
  }, [symbol, days, restingDate, fetchesAhead])

  useRefreshOnChange(symbol, onRecord)
  useRefreshOnChange(symbol, live.data?.oiDate)

  const { data } = date ? past : live
  const [lastLoaded, setLastLoaded] = useState(data)
  if (data && data !== lastLoaded) setLastLoaded(data)

  const fetched = useAsStore({ onRecord, live, past, pastDate: date, lastLoaded, feed: useFeedSource() })
  const [day] = useState(() => createDay(symbol, asked, fetched))
  return day
}
