import { isDate, isSameSeries, seriesKey } from '@ovc/shared'
import { useLocalSearchParams } from 'expo-router'
import { useMemo, useState } from 'react'
import { dayAfterStep } from '@/src/components/days/dayList'
import { useListedDay } from '@/src/components/days/useListedDay'
import { KeepSelection, linkOf, recallSeries } from '@/src/components/expiry/KeepSelection'
import {
  guessSeries,
  identify,
  neighbourViews,
  resolveView,
  stopsOf,
} from '@/src/components/expiry/seriesList'
import { useLatest } from '@/src/hooks/useLatest'
import { createRequiredContext } from '@/src/utils/createRequiredContext'

const [ExpiryContext, useExpiry] = createRequiredContext('Expiry')
const [MatchContext, useExpiryToMatch] = createRequiredContext('ExpiryToMatch')

/** `useExpiryToMatch` gives a function for the expiry that another symbol should open near. A step renders no user of it. */
export { useExpiry, useExpiryToMatch }

// A choice that `isOwn` is the trader's: it goes in the link and is remembered. One that `warns` says when it is missing.
const choiceOf = ({ series, from, through }, direction = 1) => ({
  wanted: series && identify(series),
  from,
  through,
  isOwn: true,
  warns: true,
  lastStep: { axis: 'expiry', direction },
})

function openingChoice(link, fallback) {
  const expiry = link.expiry ?? (isDate(link.through) ? link.through : undefined)
  if (expiry !== undefined) return choiceOf({ ...link, series: { root: link.root, expiry } })
  return { ...choiceOf(link), wanted: fallback, isOwn: false, warns: false }
}

function Selection({ symbol, params, day, askForDate, isBrowsingDays, setBrowsingDays, children }) {
  const { days, date, listing, list, lastList, liveSeries, time } = day
  const link = linkOf(params)
  const near = isDate(params.near) ? params.near : null
  const [chosenFilter, setFilter] = useState('all')
  const [choice, setChoice] = useState(() => openingChoice(link, near ? { near } : recallSeries(symbol)))
  const amend = (changes) => setChoice((latest) => ({ ...latest, ...changes }))
  const { wanted, isOwn, lastStep } = choice
  // That a past day's series has since expired is no news on coming back to now.
  const warns = choice.warns && (date !== null || lastStep.axis === 'expiry')

  const guessed = listing.data ? null : wanted
  const known = useMemo(
    () => (listing.data ? list : guessSeries(lastList, date, guessed)),
    [listing.data, list, lastList, date, guessed],
  )
  const { stops, filter } = useMemo(() => stopsOf(known, chosenFilter, time), [known, chosenFilter, time])
  // Only the chart can show a sum; the other tabs show its last series.
  const viewOf = (one) =>
    resolveView(known, (params.tab ?? 'volume') === 'volume' ? one : { wanted: one.wanted })
  const { series, from, through, isMissing } = viewOf(choice)
  // A stand-in that nobody need hear of becomes the series, so that day steps keep to it.
  if (listing.data && series && (!wanted || wanted.near || (isMissing && !warns && !isBrowsingDays))) {
    amend({ wanted: identify(series), isOwn: false })
  }

  // Steps start from the latest choice rather than the rendered one, so that no tap is lost however fast they come.
  const step = useLatest((direction) =>
    setChoice((latest) => {
      const [next] = neighbourViews(stops, viewOf(latest), direction)
      return next ? choiceOf(next, direction) : latest
    }),
  )
  const select = useLatest((next, onDate = date) => {
    setChoice(choiceOf({ series: next }))
    if (onDate !== date) askForDate(onDate)
  })
  const setThrough = useLatest((last, first) =>
    setChoice({
      ...choiceOf({ series: isDate(last) ? { expiry: last } : series, from: first, through: last }),
      warns: false,
    }),
  )

  function moveInTime(toDate, direction) {
    askForDate(toDate)
    setBrowsingDays(true)
    amend({ warns: true, lastStep: { axis: 'day', direction } })
  }
  // The newest day is now, except for a series that expired on it.
  const endedToday =
    wanted?.expiry === days.at(-1) && liveSeries?.every((live) => !isSameSeries(live, series))
  const setDate = useLatest((next) => moveInTime(next, !next || next > date ? 1 : -1))
  const openDay = useLatest((next) => setDate(next === days.at(-1) && !endedToday ? null : next))
  const stepDay = useLatest((direction) =>
    moveInTime((latest) => dayAfterStep(days, latest, direction, endedToday), direction),
  )
  const dismissNotice = useLatest(() => (day.lostDate ? askForDate(null) : amend({ warns: false })))
  const expiryToMatch = useLatest(() => (!isOwn && near) || series?.expiry)

  function followLink(next) {
    askForDate(next.date ?? null)
    setChoice((latest) => openingChoice(next, latest.wanted))
  }

  const missing = isMissing && warns && listing.data && !through ? wanted : null
  const [actions] = useState({
    select,
    step,
    setThrough,
    setDate,
    openDay,
    stepDay,
    setFilter,
    setBrowsingDays,
    dismissNotice,
  })
  const value = useMemo(() => {
    const viewKey = through ? `${from ?? ''}..${through}` : series && seriesKey(series)
    const view = { symbol, series, from, through, viewKey, missing, stops, filter }
    return { ...day, ...view, ...actions, lastStep, isBrowsingDays }
  }, [day, symbol, series, from, through, missing, stops, filter, actions, lastStep, isBrowsingDays])

  return (
    <ExpiryContext value={value}>
      <KeepSelection
        symbol={symbol}
        shown={
          series &&
          linkOf({ ...((isOwn || date) && series), date, from: choice.from, through: choice.through })
        }
        toRemember={isOwn && !isMissing && !date && listing.data ? series : null}
        link={link}
        onLink={followLink}
      />
      <MatchContext value={expiryToMatch}>{children}</MatchContext>
    </ExpiryContext>
  )
}

/**
 * One selected `series` and one `date` (null for now) for all of a symbol's tabs, out of that day's `list`; the
 * arrows visit the `stops`. With `through`, and perhaps `from`, several series are added up. It starts as the link
 * says, else where the trader left this symbol. `missing` is the series that was asked for, when another stands in.
 * While a day's list loads, `list` is empty, and `series` and `stops` are names without figures.
 */
export function ExpiryProvider({ symbol, children }) {
  const params = useLocalSearchParams()
  const [askedDate, askForDate] = useState(() => linkOf(params).date ?? null)
  const [isStripOpen, setBrowsingDays] = useState(false)
  const day = useListedDay(symbol, askedDate, isStripOpen || askedDate !== null)
  return (
    <Selection
      symbol={symbol}
      params={params}
      day={day}
      askForDate={askForDate}
      isBrowsingDays={isStripOpen || day.date !== null}
      setBrowsingDays={setBrowsingDays}
    >
      {children}
    </Selection>
  )
}
