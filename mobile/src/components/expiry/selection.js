// What the trader has asked to see of a symbol, and what that comes to on the day's list of series.
import { isDate, isSameSeries, seriesKey } from '@ovc/shared'
import { dayAfterStep } from '@/src/components/days/dayList'
import { deriveStore } from '@/src/utils/createStore'
import { guessSeries, identify, neighbourViews, resolveView, stopsOf } from './seriesList'

// A choice that `isOwn` is the trader's: it goes in the link and is remembered. One that `warns` says when it is missing.
const choiceOf = ({ series, from, through }, direction = 1) => ({
  wanted: series && identify(series),
  from,
  through,
  isOwn: true,
  warns: true,
  lastStep: { axis: 'expiry', direction },
})

/** What a link asks for. One that names no expiry leaves it to the `fallback`. */
export function askedByLink(link, fallback) {
  const date = link.date ?? null
  const expiry = link.expiry ?? (isDate(link.through) ? link.through : undefined)
  if (expiry !== undefined) return { ...choiceOf({ ...link, series: { root: link.root, expiry } }), date }
  return { ...choiceOf(link), wanted: fallback, isOwn: false, warns: false, date }
}

/**
 * Gives one object for each view of a day, so that what is worked out for a neighbour is still there after the step
 * to it. `steps` has the views that the arrows lead to, by direction.
 */
function createViews({ symbol, date, list, time, stops }) {
  const views = new Map()
  return function viewOf({ series, from = null, through = null }) {
    const key = `${seriesKey(series)} ${from} ${through}`
    if (!views.has(key)) {
      const stepTo = (direction) => neighbourViews(stops, { series, from, through }, direction)[0]
      const steps = { '-1': stepTo(-1), 1: stepTo(1) }
      const neighbours = () => [steps[-1], steps[1]].filter(Boolean).map(viewOf)
      views.set(key, { symbol, date, list, time, stops, series, from, through, steps, neighbours })
    }
    return views.get(key)
  }
}

// Each starts from the latest state rather than the rendered one, so that no tap is lost however fast they come.
function createActions(asked, selected) {
  const amend = (changes) => asked.set({ ...asked.get(), ...changes })
  const moveInTime = (date, direction) =>
    amend({ date, isStripOpen: true, warns: true, lastStep: { axis: 'day', direction } })
  const setDate = (next) => moveInTime(next, !next || next > selected().date ? 1 : -1)
  // The newest day is now, except for a series that expired on it.
  function endedToday() {
    const { days, liveSeries, series } = selected()
    return (
      asked.get().wanted?.expiry === days.at(-1) && liveSeries?.every((live) => !isSameSeries(live, series))
    )
  }

  return {
    step(direction) {
      const next = selected().view?.steps[direction]
      if (next) amend(choiceOf(next, direction))
    },
    select(series, date = selected().date) {
      amend({ ...choiceOf({ series }), ...(date !== selected().date && { date }) })
    },
    setThrough(through, from) {
      const series = isDate(through) ? { expiry: through } : selected().series
      amend({ ...choiceOf({ series, from, through }), warns: false })
    },
    setDate,
    openDay: (next) => setDate(next === selected().days.at(-1) && !endedToday() ? null : next),
    stepDay: (direction) =>
      moveInTime(dayAfterStep(selected().days, asked.get().date, direction, endedToday()), direction),
    setFilter: (filter) => amend({ filter }),
    setBrowsingDays: (isStripOpen) => amend({ isStripOpen }),
    dismissNotice: () => amend(selected().lostDate ? { date: null } : { warns: false }),
    followLink: (link) => amend(askedByLink(link, asked.get().wanted)),
    adoptStandIn: () => amend({ wanted: identify(selected().series), isOwn: false }),
  }
}

/** A store of the selection and its actions, from the stores of what is `asked` and of the `day`. */
export function createSelection({ symbol, asked, day, showsSums }) {
  const narrowing = deriveStore([asked, day], ({ wanted, filter }, { listing }) => ({
    guessed: listing.data ? null : wanted,
    filter,
  }))
  const listed = deriveStore(
    [narrowing, day],
    ({ guessed, filter }, { listing, list, lastList, date, time }) => {
      const known = listing.data ? list : guessSeries(lastList, date, guessed)
      const narrowed = stopsOf(known, filter, time)
      return { known, ...narrowed, viewOf: createViews({ symbol, date, list, time, stops: narrowed.stops }) }
    },
  )
  const actions = createActions(asked, () => selection.get())

  const selection = deriveStore(
    [asked, day, listed],
    (choice, shownDay, { known, stops, filter, viewOf }) => {
      const { wanted, isOwn, lastStep } = choice
      const { date, listing } = shownDay
      const { series, from, through, isMissing } = resolveView(known, showsSums ? choice : { wanted })
      const isListed = Boolean(listing.data && series)
      const isBrowsingDays = choice.isStripOpen || date !== null
      // That a past day's series has since expired is no news on coming back to now.
      const warns = choice.warns && (date !== null || lastStep.axis === 'expiry')
      return {
        ...shownDay,
        ...actions,
        symbol,
        series,
        from,
        through,
        view: series && viewOf({ series, from, through }),
        viewKey: through ? `${from ?? ''}..${through}` : series && seriesKey(series),
        missing: isMissing && warns && listing.data && !through ? wanted : null,
        stops,
        filter,
        isOwn,
        lastStep,
        isBrowsingDays,
        toRemember: isListed && isOwn && !isMissing && !date ? series : null,
        // A stand-in that nobody need hear of becomes the series, so that day steps keep to it.
        hasQuietStandIn:
          isListed && Boolean(!wanted || wanted.near || (isMissing && !warns && !isBrowsingDays)),
      }
    },
  )
  return selection
}
